import { Button } from '@/components/ui/Button';
import { Hint } from '@/components/ui/Notice';
import { useCropPlan } from '@/hooks/useCropPlan';
import { useSingleRun } from '@/hooks/useSingleRun';
import { useSelect } from '@/hooks/useStore';
import { useUndoable } from '@/hooks/useUndoable';
import { selectIsPutAway } from '@/redux/selectors/records';
import { setPhases } from '@/redux/thunks/cropPlans';
import { withLastPhaseLonger } from '@/rules/crops/phaseMoves';
import { sameName } from '@/rules/input/fields';
import { weekSpan } from '@/rules/plans/dosing';
import type { Crop } from '@/types/records';
import { addDays } from '@/utils/days';
import { ask } from '@/utils/dialog';
import { count, dayText } from '@/utils/wording';
import { useRepeatEachYear } from './useRepeatEachYear';

const MORE_WEEKS = [1, 2, 4];
const ALL_YEAR = { label: 'It grows all year', phases: null };

interface StillGrowingProps {
  crop: Crop;
  /** Given in a log, which brings it up only if the feed ended with the phase. */
  loggedDay?: string;
}

/** Past a crop's last phase, offers to lengthen it or to make it a perennial. */
export function StillGrowing({ crop, loggedDay }: StillGrowingProps) {
  const { rows, season, today } = useCropPlan(crop);
  const run = useSingleRun();
  const undoable = useUndoable();
  const repeat = useRepeatEachYear(crop);
  const isPutAway = useSelect(selectIsPutAway, crop);
  const last = season.phases.at(-1);
  if (!last || isPutAway || (loggedDay ?? today) <= last.endDate) return null;

  const hadFeed = rows.some((row) => sameName(row.phaseName ?? '', last.name));
  const longer = MORE_WEEKS.flatMap((weeks) => {
    const phases = withLastPhaseLonger(season, today, weeks);
    const until = dayText(addDays(today, 7 * weeks - 1), today);
    return phases ? { label: count(weeks, 'more week'), until, phases } : [];
  });
  const choices = [...longer, ...(crop.growthStart ? [] : [ALL_YEAR])];
  if (choices.length === 0 || (!hadFeed && (loggedDay || crop.growthStart))) return null;

  const lengthen = async () => {
    const stays = weekSpan(rows) && !hadFeed ? ' The plan’s own weeks stay as they are.' : '';
    const message = longer[0] && `${last.name} goes on from the week that it has reached.${stays}`;
    const answer = await ask({ title: 'For how long?', message, choices });
    if (!answer) return;
    if (answer.phases === null) return repeat();
    await undoable(setPhases(crop.id, answer.phases), `${last.name} lasts until ${answer.until}`);
  };
  const ended = `${last.name} ended on ${dayText(last.endDate, today)}`;
  return (
    <Hint
      text={`${loggedDay ? `${crop.name}: ` : ''}${ended}${hadFeed ? ', so its doses no longer apply' : ''}.`}
    >
      <Button label="Still growing?" accessibilityHint={crop.name} onPress={() => run(lengthen)} />
    </Hint>
  );
}
