import { memo } from 'react';
import { DayDoses } from '@/components/shared/feeding/DoseList';
import { FeedLabel } from '@/components/shared/feeding/FeedLabel';
import { Label } from '@/components/ui/Label';
import { layout, Wrap } from '@/components/ui/layout';
import { Tap } from '@/components/ui/Tap';
import { useSelect } from '@/hooks/useStore';
import { selectCropDay } from '@/redux/selectors/feeding';
import { selectToday } from '@/redux/selectors/records';
import { selectSeason } from '@/redux/selectors/seasons';
import { stageText } from '@/rules/plans/planWeek';
import type { Crop } from '@/types/records';
import { openCrop } from '@/utils/routes';

export const CropDoses = memo(function CropDoses({ crop, day }: { crop: Crop; day: string }) {
  const today = useSelect(selectToday);
  const cropDay = useSelect(selectCropDay, crop, day);
  const stage = stageText(useSelect(selectSeason, crop), day, cropDay?.week);
  return (
    <Tap onPress={() => openCrop(crop.id)} style={layout.card}>
      <Wrap>
        <Label kind="name" style={layout.grow}>
          {crop.name}
        </Label>
        {day === today && <FeedLabel crop={crop} />}
      </Wrap>
      <Label kind="caption">{cropDay ? `${stage} · ${cropDay.plan.name}` : stage}</Label>
      {cropDay ? (
        <DayDoses day={cropDay} />
      ) : (
        <Label kind="small">No plan. Open the crop to choose one.</Label>
      )}
    </Tap>
  );
});
