import { PlantRow } from '@/components/shared/plants/PlantRow';
import { WaterAndFeed } from '@/components/shared/plants/WaterAndFeed';
import { Button, IconButton } from '@/components/ui/Button';
import { Label } from '@/components/ui/Label';
import { MessageCard } from '@/components/ui/Notice';
import { ListPage } from '@/components/ui/Page';
import { Screen } from '@/components/ui/Screen';
import { colors } from '@/components/ui/theme';
import { useCropActions } from '@/hooks/useCropActions';
import { useAppSelector, useSelect } from '@/hooks/useStore';
import { selectLocation, selectPlantsOfCrop, selectToday } from '@/redux/selectors/records';
import { selectSeason } from '@/redux/selectors/seasons';
import { selectPot } from '@/redux/selectors/status';
import { progressText } from '@/rules/crops/phases';
import type { Crop } from '@/types/records';
import { openCropEditor, openNutrientLog, openWatering } from '@/utils/routes';
import { CropPlan } from './CropPlan';
import { PhaseTimeline } from './PhaseTimeline';

export function CropDetail({ crop }: { crop: Crop }) {
  const today = useSelect(selectToday);
  const location = useSelect(selectLocation, crop.locationId);
  const plants = useSelect(selectPlantsOfCrop, crop.id);
  const season = useSelect(selectSeason, crop);
  const canRepeat = useAppSelector((state) =>
    plants.some((plant) => selectPot(state, plant).lastWatering),
  );
  const { toggleArchive } = useCropActions();
  const context = [crop.archived && 'Archived', location?.name, progressText(season, today)];
  const edit = () => openCropEditor(crop.id);

  return (
    <Screen
      title={crop.name}
      context={context.filter(Boolean).join(' · ')}
      actions={<IconButton label="Edit" icon="pencil-outline" onPress={edit} />}
      footer={
        plants.length > 0 && (
          <WaterAndFeed
            onWater={() => openWatering(plants, crop.id)}
            onFeed={() => openNutrientLog({ crop: crop.id })}
          />
        )
      }
    >
      <ListPage
        data={plants}
        renderItem={({ item }) => <PlantRow plant={item} />}
        ListEmptyComponent={
          <MessageCard
            icon="sprout"
            title="No plants yet"
            text="Add a plant to log its water and weight."
          >
            <Button label="Add plant" tone="primary" onPress={edit} />
          </MessageCard>
        }
        ListFooterComponent={
          <>
            {canRepeat && (
              <Label kind="caption" color={colors.ink}>
                Swipe a plant to the left to repeat its last watering.
              </Label>
            )}
            <CropPlan crop={crop} plants={plants} />
            <PhaseTimeline season={season} today={today} />
            <Button
              label={crop.archived ? 'Bring back' : 'Archive'}
              icon="archive-outline"
              onPress={() => toggleArchive(crop)}
            />
          </>
        }
      />
    </Screen>
  );
}
