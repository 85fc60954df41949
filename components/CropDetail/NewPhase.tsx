import { Button } from '@/components/ui/Button';
import { Label } from '@/components/ui/Label';
import { Card, layout } from '@/components/ui/layout';
import { useCropPlan } from '@/hooks/useCropPlan';
import { isInFirstWeek } from '@/rules/crops/phases';
import type { Crop } from '@/types/records';
import { instantOf } from '@/utils/days';
import { relativeDayText } from '@/utils/wording';
import { usePhaseStart } from './usePhaseStart';

/** The calendar moves on by itself, so for a week it says so where the grower can stop it. */
export function NewPhase({ crop }: { crop: Crop }) {
  const { season, today } = useCropPlan(crop);
  const index = season.phases.findIndex((phase) => isInFirstWeek(phase, today));
  const notYet = usePhaseStart(crop)(index, 'later');
  const phase = season.phases[index];
  if (!phase || !notYet) return null;
  return (
    <Card style={layout.row}>
      <Label kind="strong" style={layout.fill}>
        {phase.name} began {relativeDayText(instantOf(phase.startDate), today)}
      </Label>
      <Button {...notYet} />
    </Card>
  );
}
