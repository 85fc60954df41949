import { FeedLabel } from '@/components/shared/feeding/FeedLabel';
import { StillGrowing } from '@/components/shared/feeding/StillGrowing';
import { PlantRow } from '@/components/shared/plants/PlantRow';
import { WaterAndFeed } from '@/components/shared/plants/WaterAndFeed';
import { Button, IconButton } from '@/components/ui/Button';
import { Heading, Label } from '@/components/ui/Label';
import { layout, Wrap } from '@/components/ui/layout';
import { MessageCard } from '@/components/ui/Notice';
import { ListPage } from '@/components/ui/Page';
import { Screen } from '@/components/ui/Screen';
import { colors } from '@/components/ui/theme';
import { useCropActions } from '@/hooks/useCropActions';
import { useAppSelector, useSelect } from '@/hooks/useStore';
import { selectProgress } from '@/redux/selectors/feeding';
import { selectLocation, selectPlantsOfCrop } from '@/redux/selectors/records';
import { selectSeason } from '@/redux/selectors/seasons';
import { selectGrowingPlants, selectLastAmount } from '@/redux/selectors/status';
import { isEndless } from '@/rules/crops/phases';
import type { Crop } from '@/types/records';
import { growAgain, openCropEditor, openNutrientLog, openWatering } from '@/utils/routes';
import { dotted } from '@/utils/wording';
import { CropPlan } from './CropPlan';
import { NewPhase } from './NewPhase';
import { PhaseTimeline } from './PhaseTimeline';

export function CropDetail({ crop }: { crop: Crop }) {
  const location = useSelect(selectLocation, crop.locationId);
  const progress = useSelect(selectProgress, crop);
  const season = useSelect(selectSeason, crop);
  const plants = useSelect(selectGrowingPlants, crop.id);
  const archived = useSelect(selectPlantsOfCrop, crop.id).filter((plant) => plant.archived);
  const canRepeat = useAppSelector((state) =>
    plants.some((plant) => selectLastAmount(state, plant)),
  );
  const { toggleArchive } = useCropActions();
  const edit = () => openCropEditor(crop.id);

  const parts = {
    noPlants: (
      <MessageCard
        icon="sprout"
        title={archived.length > 0 ? 'Every plant is archived' : 'No plants yet'}
        text="Add a plant to log its water and weight."
      >
        <Button label="Add plant" tone="primary" onPress={edit} />
      </MessageCard>
    ),
    swipeHint: (
      <Label kind="caption" color={colors.ink}>
        Swipe a plant to the left to repeat its last watering.
      </Label>
    ),
    plan: <CropPlan crop={crop} plants={plants} />,
    phases: <PhaseTimeline crop={crop} />,
    archivedPlants: <Heading>Archived plants</Heading>,
  };
  const part = (name: keyof typeof parts, isShown = true) => (isShown ? [{ id: name }] : []);
  // The cards lie between the growing plants and the archived ones, so they are items too.
  const items = [
    ...part('noPlants', plants.length === 0),
    ...plants,
    ...part('swipeHint', canRepeat && !crop.archived),
    ...part('plan'),
    ...part('phases', !isEndless(season)),
    ...part('archivedPlants', archived.length > 0),
    ...archived,
  ];

  return (
    <Screen
      title={crop.name}
      context={dotted(crop.archived && 'Archived', location?.name, progress)}
      actions={<IconButton label="Edit" icon="pencil-outline" onPress={edit} />}
      footer={
        plants.length > 0 &&
        !crop.archived && (
          <>
            <FeedLabel crop={crop} />
            <WaterAndFeed
              onWater={() => openWatering(plants, crop.id)}
              onFeed={() => openNutrientLog({ crop: crop.id })}
            />
          </>
        )
      }
    >
      <ListPage
        data={items}
        rowHeight={105}
        renderItem={({ item }) => ('cropId' in item ? <PlantRow plant={item} /> : parts[item.id])}
        ListHeaderComponent={
          <>
            <StillGrowing crop={crop} />
            <NewPhase crop={crop} />
          </>
        }
        ListFooterComponent={
          <Wrap>
            <Button
              label="Grow again"
              icon="sprout-outline"
              onPress={() => growAgain(crop.id)}
              style={layout.grow}
            />
            <Button
              label={crop.archived ? 'Bring back' : 'Archive'}
              icon="archive-outline"
              onPress={() => toggleArchive(crop)}
              style={layout.grow}
            />
          </Wrap>
        }
      />
    </Screen>
  );
}
