import { Label } from '@/components/ui/Label';
import { NamedValue } from '@/components/ui/NamedValue';
import { useNotation } from '@/hooks/useNotation';
import { doseText, type DosesPer } from '@/rules/plans/doseUnits';
import { doseKey, type Dose } from '@/rules/plans/dosing';
import type { PlanDay } from '@/rules/plans/planWeek';
import type { FertPlan } from '@/types/records';

export function DoseList({ doses, dosesPer }: { doses: readonly Dose[]; dosesPer: DosesPer }) {
  const notation = useNotation();
  return doses.map((dose) => (
    <NamedValue
      key={doseKey(dose)}
      name={dose.product}
      value={doseText(dose, notation, dosesPer)}
    />
  ));
}

/** A day's doses, or why it has none. */
export const DayDoses = ({ day }: { day: PlanDay & { plan: FertPlan } }) => (
  <>
    {day.note && <Label kind="small">{day.note}</Label>}
    <DoseList doses={day.coming ?? day.doses} dosesPer={day.plan.dosesPer} />
  </>
);
