import { Label } from '@/components/ui/Label';
import { NamedValue } from '@/components/ui/NamedValue';
import { useNotation } from '@/hooks/useNotation';
import { doseText } from '@/rules/plans/doseUnits';
import type { Dose } from '@/rules/plans/dosing';

export const NO_FEED = 'No feed in this week: plain water only.';

export function DoseList({ doses }: { doses: readonly Dose[] }) {
  const notation = useNotation();
  if (doses.length === 0) return <Label kind="small">{NO_FEED}</Label>;
  return doses.map((dose) => (
    <NamedValue
      key={dose.unit + dose.product}
      name={dose.product}
      value={doseText(dose, notation)}
    />
  ));
}
