import { Button } from '@/components/ui/Button';
import { Label } from '@/components/ui/Label';
import { layout, Stack } from '@/components/ui/layout';
import { useCropPlan } from '@/hooks/useCropPlan';
import { useSingleRun } from '@/hooks/useSingleRun';
import { useUndoable } from '@/hooks/useUndoable';
import { setPhases } from '@/redux/thunks/cropPlans';
import { atPlanLengths } from '@/rules/plans/planFit';
import type { Crop } from '@/types/records';

/** The crop's own lengths decide its doses, so it says where the plan has others. */
export function PlanLengths({ crop }: { crop: Crop }) {
  const run = useSingleRun();
  const undoable = useUndoable();
  const { plan, rows, season } = useCropPlan(crop);
  const planned = atPlanLengths({ ...plan, rows }, season.phases);
  if (!planned) return null;
  return (
    <Stack style={layout.divided}>
      <Label kind="small">{planned.text}</Label>
      <Button
        label="Use the plan’s lengths"
        onPress={() => run(() => undoable(setPhases(crop.id, planned.phases), 'Phases changed'))}
      />
    </Stack>
  );
}
