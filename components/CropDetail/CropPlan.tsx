import { DoseList } from '@/components/shared/feeding/DoseList';
import { MixButton } from '@/components/shared/feeding/MixButton';
import { PlanChooser } from '@/components/shared/plans/PlanChooser';
import { Button } from '@/components/ui/Button';
import { Heading, Label } from '@/components/ui/Label';
import { Card, layout, Wrap } from '@/components/ui/layout';
import { useCropPlan } from '@/hooks/useCropPlan';
import { useSingleRun } from '@/hooks/useSingleRun';
import { useAppDispatch } from '@/hooks/useStore';
import { changeCrop } from '@/redux/thunks/crops';
import { copyStandardPlan } from '@/redux/thunks/plans';
import { positionOn, progressText } from '@/rules/crops/phases';
import { dosesOn } from '@/rules/plans/dosing';
import type { PlanChoice } from '@/rules/plans/planChoice';
import type { Crop, Plant } from '@/types/records';
import { openPlanEditor } from '@/utils/planRoutes';

export function CropPlan({ crop, plants }: { crop: Crop; plants: readonly Plant[] }) {
  const dispatch = useAppDispatch();
  const run = useSingleRun();
  const { plan, rows, season, today } = useCropPlan(crop);
  const position = positionOn(season, today);

  const attach = ({ planId, standard }: PlanChoice) =>
    run(async () => {
      if (standard) await dispatch(copyStandardPlan(standard, [crop.id]));
      else await dispatch(changeCrop(crop.id, { planId }));
    });

  return (
    <Card>
      <Heading>Fertilizer plan</Heading>
      <PlanChooser choice={crop} plants={plants} onChoose={attach} />
      {plan && (
        <>
          <Label kind="caption" style={layout.divided}>
            {position.week >= 1 ? `This week (week ${position.week})` : progressText(season, today)}
          </Label>
          <DoseList doses={dosesOn(rows, season, today)} dosesPer={plan.dosesPer} />
          <Wrap>
            <MixButton rows={rows} dosesPer={plan.dosesPer} crops={[{ ...crop, season }]} />
            <Button
              label="Edit plan"
              icon="pencil-outline"
              onPress={() => openPlanEditor(plan.id)}
              style={layout.grow}
            />
          </Wrap>
        </>
      )}
    </Card>
  );
}
