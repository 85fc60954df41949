import { memo } from 'react';
import { WaterButton } from '@/components/ui/Button';
import { Label } from '@/components/ui/Label';
import { SwipeRow } from '@/components/ui/SwipeRow';
import { colors } from '@/components/ui/theme';
import { useNotation } from '@/hooks/useNotation';
import { useSingleRun } from '@/hooks/useSingleRun';
import { useSelect } from '@/hooks/useStore';
import { useUndoable } from '@/hooks/useUndoable';
import { selectCrop, selectToday } from '@/redux/selectors/records';
import { selectOutlook, selectPot } from '@/redux/selectors/status';
import { saveEntries } from '@/redux/thunks/waterings';
import { waterText } from '@/rules/input/units';
import { estimateText, timingText } from '@/rules/watering/statusText';
import type { Plant } from '@/types/records';
import { offerActions } from '@/utils/dialog';
import { openGallery, openNutrientLog, openPlant, openWateringLog } from '@/utils/routes';
import { capitalise } from '@/utils/wording';
import { StatusCard, StatusOrMissing } from './StatusCard';

function useRepeat(plant: Plant, waterMl: number | null | undefined) {
  const notation = useNotation();
  const run = useSingleRun();
  const undoable = useUndoable();
  if (!waterMl) return null;
  const amount = waterText(waterMl, notation);
  const save = saveEntries([{ plant, amounts: { weightBeforeG: null, waterMl } }]);
  return {
    label: `Repeat ${amount}`,
    icon: 'watering-can',
    color: colors.leafDark,
    run: () => run(() => undoable(save, `${plant.name}: ${amount} logged`)),
  } as const;
}

export const PlantRow = memo(function PlantRow({
  plant,
  showsCrop,
}: {
  plant: Plant;
  showsCrop?: boolean;
}) {
  const notation = useNotation();
  const today = useSelect(selectToday);
  const crop = useSelect(selectCrop, plant.cropId);
  const pot = useSelect(selectPot, plant);
  const outlook = useSelect(selectOutlook, plant);
  const timing = timingText(pot, outlook, today);
  const repeat = useRepeat(plant, pot.lastWatering?.waterMl);

  const offerMore = () =>
    offerActions(plant.name, [
      ...(repeat ? [repeat] : []),
      { label: 'Feed', run: () => openNutrientLog({ plant: plant.id }) },
      { label: 'Gallery', run: () => openGallery(plant.id) },
    ]);

  return (
    <SwipeRow action={repeat}>
      {(unlessSwiped) => (
        <StatusCard
          status={outlook.status}
          onPress={unlessSwiped(() => openPlant(plant.id))}
          onLongPress={unlessSwiped(offerMore)}
          button={
            <WaterButton
              name={plant.name}
              onPress={unlessSwiped(() => openWateringLog(plant.id))}
            />
          }
        >
          <Label kind="name">{plant.name}</Label>
          {showsCrop && <Label kind="caption">{crop?.name}</Label>}
          <StatusOrMissing {...outlook} />
          <Label kind="small">
            {outlook.estimateG === null
              ? capitalise(timing)
              : `${estimateText(outlook, notation)} · ${timing}`}
          </Label>
        </StatusCard>
      )}
    </SwipeRow>
  );
});
