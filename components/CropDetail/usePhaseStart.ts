import { useCropPlan } from '@/hooks/useCropPlan';
import { useNotation } from '@/hooks/useNotation';
import { useSingleRun } from '@/hooks/useSingleRun';
import { useSelect } from '@/hooks/useStore';
import { useUndoable } from '@/hooks/useUndoable';
import { selectCropsOnPlan } from '@/redux/selectors/records';
import { setPhases } from '@/redux/thunks/cropPlans';
import { cropList } from '@/rules/crops/cropNames';
import { withPhaseStarted } from '@/rules/crops/phaseMoves';
import { weekSpan } from '@/rules/plans/dosing';
import { shiftWeeks } from '@/rules/plans/planAdapt';
import type { Crop } from '@/types/records';
import { addDays, daysBetween } from '@/utils/days';
import { ask } from '@/utils/dialog';
import { withoutId } from '@/utils/lists';
import { count } from '@/utils/wording';

const STARTS = {
  today: { label: 'Start this phase today', when: 'today', inDays: 0 },
  later: { label: 'Not yet', when: 'in a week', inDays: 7 },
};

/** Gives the props of a button that moves a phase's start, or null where it cannot move there. */
export function usePhaseStart(crop: Crop) {
  const { plan, rows, season, today } = useCropPlan(crop);
  const others = withoutId(useSelect(selectCropsOnPlan, plan?.id), crop.id);
  const notation = useNotation();
  const run = useSingleRun();
  const undoable = useUndoable();

  /** Undefined if the grower cancels. A perennial's weeks follow the year, and not its phases. */
  function askAboutPlan(phaseName: string, days: number) {
    const weeks = Math.round(days / 7);
    if (!plan || !weeks || !weekSpan(rows) || crop.growthStart) return { weeks: 0, said: '' };
    if (shiftWeeks(rows, weeks, notation).error) {
      return { weeks: 0, said: '. The plan keeps its weeks' };
    }
    const by = count(Math.abs(weeks), 'week');
    const way = weeks > 0 ? 'later' : 'earlier';
    const inCopy = others.length > 0;
    return ask({
      title: 'Move the plan too?',
      message:
        `${phaseName} starts ${count(Math.abs(days), 'day')} ${way}, but ${plan.name} counts weeks from the crop’s start.` +
        (inCopy ? ` It would move in a copy, and stay as it is for ${cropList(others)}.` : ''),
      choices: [
        {
          label: weeks > 0 ? `Delay the plan by ${by}` : `Bring the plan forward by ${by}`,
          weeks,
          said: `. ${inCopy ? 'A copy of the plan' : 'The plan'} runs ${by} ${way}`,
        },
        { label: 'Leave the plan as it is', weeks: 0, said: '' },
      ],
    });
  }

  return (index: number, start: keyof typeof STARTS) => {
    const { label, when, inDays } = STARTS[start];
    const day = addDays(today, inDays);
    const phases = !crop.archived && withPhaseStarted(season, index, day);
    if (!phases) return null;
    const [before, { name, startDate }] = [phases[index - 1]!, season.phases[index]!];
    const message = `${name} starts ${when}, after ${count(before.durationDays, 'day')} of ${before.name}`;
    const move = async () => {
      const answer = await askAboutPlan(name, daysBetween(startDate, day));
      if (answer) await undoable(setPhases(crop.id, phases, answer.weeks), message + answer.said);
    };
    return { label, accessibilityHint: name, onPress: () => run(move) };
  };
}
