import { useMemo } from 'react';
import { askForPhases } from '@/components/shared/feeding/phaseQuestions';
import { Button } from '@/components/ui/Button';
import { Hint } from '@/components/ui/Notice';
import { useCropPlan } from '@/hooks/useCropPlan';
import { useSingleRun } from '@/hooks/useSingleRun';
import { useUndoable } from '@/hooks/useUndoable';
import { setPhases } from '@/redux/thunks/cropPlans';
import { missingPhases, unusedRowsText } from '@/rules/plans/rowDays';
import type { Crop } from '@/types/records';

/** Points out the plan's doses that this crop never gets. */
export function UnusedRows({ crop }: { crop: Crop }) {
  const run = useSingleRun();
  const undoable = useUndoable();
  const { plan, rows, season, today } = useCropPlan(crop);
  const text = useMemo(() => unusedRowsText(rows, season), [rows, season]);
  if (!text) return null;

  const addOrMatch = () =>
    run(async () => {
      const { phases } = await askForPhases({ ...crop, ...season }, { ...plan, rows }, today);
      if (phases !== season.phases) await undoable(setPhases(crop.id, phases), 'Phases changed');
    });

  return (
    <Hint text={text}>
      {missingPhases(rows, season.phases).length > 0 && (
        <Button label="Add or match the phase" onPress={addOrMatch} />
      )}
    </Hint>
  );
}
