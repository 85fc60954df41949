import { Label } from '@/components/ui/Label';
import { layout, Stack } from '@/components/ui/layout';
import { NamedValue } from '@/components/ui/NamedValue';
import { useNotation } from '@/hooks/useNotation';
import { useSelect } from '@/hooks/useStore';
import { selectDosesPer } from '@/redux/selectors/feeding';
import { selectFedCrop } from '@/redux/selectors/given';
import { selectToday } from '@/redux/selectors/records';
import { doseText } from '@/rules/plans/doseUnits';
import { doseKey } from '@/rules/plans/dosing';
import { plannedIn } from '@/rules/plans/fedChart';
import { givenIn, givenText } from '@/rules/plans/given';
import { stageText, weekDaysText } from '@/rules/plans/planWeek';
import { weeksFrom } from '@/rules/plans/weekRuns';
import type { Crop } from '@/types/records';
import { addDays } from '@/utils/days';
import { textList } from '@/utils/wording';

/** The week that holds `day`, and any short one before the week after. */
export function PastDoses({ crop, day }: { crop: Crop; day: string }) {
  const notation = useNotation();
  const today = useSelect(selectToday);
  const per = useSelect(selectDosesPer, crop.id);
  const fed = useSelect(selectFedCrop, crop);
  const { rows, season, plants, products } = fed;
  const weeks = weeksFrom(rows, season, day, addDays(day, 7));
  if (weeks.length === 0) return <Label kind="caption">{stageText(season, day)}</Label>;

  return weeks.map((week, at) => {
    const given = givenIn(plants, week, products);
    const planned = plannedIn(fed, week).map(
      (dose) => `${dose.product} ${doseText(dose, notation, per)}`,
    );
    const days = weekDaysText(week, today);
    return (
      <Stack key={week.start} style={at > 0 && layout.divided}>
        <Label kind="caption">
          {stageText(season, week.start > day ? week.start : day, week)} · {days}
        </Label>
        {given.length === 0 && <Label kind="small">No feed was logged.</Label>}
        {given.map((dose) => (
          <NamedValue
            key={doseKey(dose)}
            name={dose.product}
            value={givenText(dose, notation, per)}
          />
        ))}
        {planned[0] && (
          <Label kind="small">The plan now says: {textList([...new Set(planned)])}</Label>
        )}
      </Stack>
    );
  });
}
