import { DoseList } from '@/components/shared/feeding/DoseList';
import { Label } from '@/components/ui/Label';
import { layout } from '@/components/ui/layout';
import { Tap } from '@/components/ui/Tap';
import { useCropPlan } from '@/hooks/useCropPlan';
import { positionOn } from '@/rules/crops/phases';
import { dosesOn } from '@/rules/plans/dosing';
import type { Crop } from '@/types/records';
import { openCrop } from '@/utils/routes';

export function CropDoses({ crop, day }: { crop: Crop; day: string }) {
  const { plan, rows, season } = useCropPlan(crop);
  const { week, phaseName = 'Finished' } = positionOn(season, day);
  const stage = week >= 1 ? `Week ${week} · ${phaseName}` : 'Not started';
  return (
    <Tap onPress={() => openCrop(crop.id)} style={layout.card}>
      <Label kind="name">{crop.name}</Label>
      <Label kind="caption">{plan ? `${stage} · ${plan.name}` : stage}</Label>
      {plan ? (
        <DoseList doses={dosesOn(rows, season, day)} />
      ) : (
        <Label kind="small">No plan. Open the crop to choose one.</Label>
      )}
    </Tap>
  );
}
