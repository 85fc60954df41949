import { memo } from 'react';
import { DayDoses } from '@/components/shared/feeding/DoseList';
import { FeedLabel } from '@/components/shared/feeding/FeedLabel';
import { Label } from '@/components/ui/Label';
import { layout, Stack, Wrap } from '@/components/ui/layout';
import { Tap } from '@/components/ui/Tap';
import { useSelect } from '@/hooks/useStore';
import { selectCropDay } from '@/redux/selectors/feeding';
import { selectToday } from '@/redux/selectors/records';
import { selectSeason } from '@/redux/selectors/seasons';
import { stageText } from '@/rules/plans/planWeek';
import { changesWithin } from '@/rules/plans/weekRuns';
import type { Crop } from '@/types/records';
import { openCrop } from '@/utils/routes';
import { dayText } from '@/utils/wording';
import { PastDoses } from './PastDoses';

interface CropDayProps {
  crop: Crop;
  day: string;
}

/** A later day of the week, on which the phase changes or a short week begins. */
function Change({ crop, day, before }: CropDayProps & { before: string }) {
  const today = useSelect(selectToday);
  const cropDay = useSelect(selectCropDay, crop, day);
  const earlier = useSelect(selectCropDay, crop, before);
  const stage = stageText(useSelect(selectSeason, crop), day, cropDay?.week);
  const shown = (one: typeof cropDay) => JSON.stringify(one?.coming ?? one?.doses);
  return (
    <Stack style={layout.divided}>
      <Label kind="caption">
        From {dayText(day, today)}: {stage}
      </Label>
      {cropDay && shown(cropDay) !== shown(earlier) && <DayDoses day={cropDay} />}
    </Stack>
  );
}

function PlannedDoses({ crop, day }: CropDayProps) {
  const season = useSelect(selectSeason, crop);
  const cropDay = useSelect(selectCropDay, crop, day);
  const stage = stageText(season, day, cropDay?.week);
  const changes = changesWithin(cropDay?.rows ?? [], season, day);
  return (
    <>
      <Label kind="caption">{cropDay ? `${stage} · ${cropDay.plan.name}` : stage}</Label>
      {cropDay ? (
        <DayDoses day={cropDay} />
      ) : (
        <Label kind="small">No plan. Open the crop to choose one.</Label>
      )}
      {changes.map((change, at) => (
        <Change key={change} crop={crop} day={change} before={changes[at - 1] ?? day} />
      ))}
    </>
  );
}

export const CropDoses = memo(function CropDoses({ crop, day }: CropDayProps) {
  const today = useSelect(selectToday);
  return (
    <Tap onPress={() => openCrop(crop.id)} style={layout.card}>
      <Wrap>
        <Label kind="name" style={layout.grow}>
          {crop.name}
        </Label>
        {day === today && <FeedLabel crop={crop} />}
      </Wrap>
      {day < today ? <PastDoses crop={crop} day={day} /> : <PlannedDoses crop={crop} day={day} />}
    </Tap>
  );
});
