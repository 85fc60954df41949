import { memo } from 'react';
import { StyleSheet } from 'react-native';
import { DryHint } from '@/components/shared/guide/DryHint';
import { Button, WaterButton } from '@/components/ui/Button';
import { Label } from '@/components/ui/Label';
import { layout, Row } from '@/components/ui/layout';
import { SwipeRow } from '@/components/ui/SwipeRow';
import { colors, space } from '@/components/ui/theme';
import { useNotation } from '@/hooks/useNotation';
import { usePlantActions } from '@/hooks/usePlantActions';
import { useSelect } from '@/hooks/useStore';
import { selectCrop, selectToday } from '@/redux/selectors/records';
import { selectLastAmount, selectStatus } from '@/redux/selectors/status';
import { waterText } from '@/rules/input/units';
import { detailText, nextText } from '@/rules/watering/statusText';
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
              <WaterButton
                name={plant.name}
                onPress={unlessSwiped(() => openWateringLog(plant.id))}
              />
            )
          }
          foot={
            status.need === 'check' && (
              <Row style={styles.foot}>
                <DryHint speciesKey={plant.speciesKey} kind="caption" style={layout.fill} />
                <Button
                  label="Still moist"
                  aria-label={`Still moist, ${plant.name}`}
                  icon="water-check"
                  tone="quiet"
                  onPress={unlessSwiped(markMoist)}
                />
              </Row>
            )
          }
        >
          <Label>
            <Label kind="name">{plant.name}</Label>
            {showsCrop && crop?.name !== plant.name && (
              <Label kind="caption"> · {crop?.name}</Label>
            )}
          </Label>
          <NeedLine status={status} when={nextText(status)} />
          <Label kind="caption">{detailText(status, notation, today)}</Label>
        </StatusCard>
      )}
    </SwipeRow>
  );
});

const styles = StyleSheet.create({
  foot: {
    justifyContent: 'flex-end',
    marginLeft: space.m,
    borderTopWidth: 1,
    borderTopColor: colors.border,
  },
});
