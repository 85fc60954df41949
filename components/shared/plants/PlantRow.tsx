import { memo } from 'react';
import { StyleSheet, View } from 'react-native';
import { WaterButton } from '@/components/ui/Button';
import { Label } from '@/components/ui/Label';
import { SwipeRow } from '@/components/ui/SwipeRow';
import { Tap } from '@/components/ui/Tap';
import { colors, size, space } from '@/components/ui/theme';
import { useNotation } from '@/hooks/useNotation';
import { usePlantActions } from '@/hooks/usePlantActions';
import { useSelect } from '@/hooks/useStore';
import { selectCrop, selectToday } from '@/redux/selectors/records';
import { selectLastAmount, selectStatus } from '@/redux/selectors/status';
import { waterText } from '@/rules/input/units';
import { checkText, wateredText, weightLine } from '@/rules/watering/statusText';
import type { Plant } from '@/types/records';
import { offerActions } from '@/utils/dialog';
import { openGallery, openNutrientLog, openPlant, openWateringLog } from '@/utils/routes';
import { NeedLine, StatusCard } from './StatusCard';

interface PlantRowProps {
  plant: Plant;
  showsCrop?: boolean;
}

export const PlantRow = memo(function PlantRow({ plant, showsCrop }: PlantRowProps) {
  const notation = useNotation();
  const today = useSelect(selectToday);
  const crop = useSelect(selectCrop, plant.cropId);
  const status = useSelect(selectStatus, plant);
  const lastMl = useSelect(selectLastAmount, plant);
  const { water, markMoist, toggleArchive } = usePlantActions(plant);
  const isGrowing = status.need !== 'archived';
  const isToCheck = status.need === 'check';
  const weight = isGrowing && weightLine(status, notation, today);
  const repeat =
    isGrowing && lastMl
      ? ({
          label: `Repeat ${waterText(lastMl, notation)}`,
          icon: 'watering-can',
          color: colors.leafDark,
          run: () => water(lastMl),
        } as const)
      : null;

  const offerMore = () =>
    offerActions(plant.name, [
      ...(repeat ? [repeat] : []),
      ...(isGrowing ? [{ label: 'Feed', run: () => openNutrientLog({ plant: plant.id }) }] : []),
      { label: 'Gallery', run: () => openGallery(plant.id) },
      { label: plant.archived ? 'Bring back' : 'Archive', run: toggleArchive },
    ]);

  return (
    <SwipeRow action={repeat}>
      {(unlessSwiped) => (
        <StatusCard
          status={status}
          onPress={unlessSwiped(() => openPlant(plant.id))}
          onLongPress={unlessSwiped(offerMore)}
          button={
            isGrowing && (
              <View style={isToCheck && styles.twoActions}>
                <WaterButton
                  name={plant.name}
                  onPress={unlessSwiped(() => openWateringLog(plant.id))}
                />
                {isToCheck && (
                  <Tap aria-label={`Still moist, ${plant.name}`} onPress={unlessSwiped(markMoist)}>
                    <Label kind="caption" color={colors.water} style={styles.moist}>
                      {'Still\nmoist'}
                    </Label>
                  </Tap>
                )}
              </View>
            )
          }
        >
          <Label kind="name">{plant.name}</Label>
          {showsCrop && crop?.name !== plant.name && <Label kind="caption">{crop?.name}</Label>}
          <NeedLine status={status} when={checkText(status)} />
          {weight ? <Label kind="small">{weight}</Label> : null}
          <Label kind="small">{wateredText(status, today)}</Label>
        </StatusCard>
      )}
    </SwipeRow>
  );
});

const styles = StyleSheet.create({
  twoActions: { paddingTop: space.m, alignItems: 'center' },
  moist: { minWidth: size.target, textAlign: 'center', fontWeight: '600' },
});
