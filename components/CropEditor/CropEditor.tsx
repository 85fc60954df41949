import { router } from 'expo-router';
import { IconButton } from '@/components/ui/Button';
import { Field } from '@/components/ui/Field';
import { Card } from '@/components/ui/layout';
import { ListPage } from '@/components/ui/Page';
import { SaveBar } from '@/components/ui/SaveBar';
import { Screen } from '@/components/ui/Screen';
import { useCropActions } from '@/hooks/useCropActions';
import { useDraft } from '@/hooks/useDraft';
import { useFormExit } from '@/hooks/useFormExit';
import { useNotation } from '@/hooks/useNotation';
import { useAppDispatch, useOpeningState } from '@/hooks/useStore';
import { useThresholdReview } from '@/hooks/useThresholdReview';
import { saveCrop } from '@/redux/thunks/crops';
import { checkCrop, type CropInput } from '@/rules/crops/cropForm';
import { hapticSaved } from '@/utils/haptics';
import { goBack, goHome } from '@/utils/routes';
import { openingDraft, type EditedCrop } from './openingDraft';
import { PhaseRows } from './PhaseRows';
import { PlaceAndStart } from './PlaceAndStart';
import { PlanFields } from './PlanFields';
import { usePlantRows } from './PlantRows';
import { usePlanFit } from './usePlanFit';

export function CropEditor({ crop, locationId }: EditedCrop) {
  const dispatch = useAppDispatch();
  const notation = useNotation();
  const opening = useOpeningState((state) => openingDraft(state, { crop, locationId }, notation));
  const { draft, edit, isDirty } = useDraft(() => opening);
  const finish = useFormExit(isDirty);
  const { askToDelete } = useCropActions();
  const { choosePlan, askAboutLostPhases } = usePlanFit(draft, edit);
  const { renderPlant, plantsHeading, plantsFooter } = usePlantRows(draft, edit);
  const review = useThresholdReview();
  const { fields, input } = checkCrop(draft, notation);

  async function save(checked: CropInput) {
    const reviewed = await review(checked.plants);
    if (!reviewed) return;
    const { phases, renames } = await askAboutLostPhases();
    await finish(
      async () => {
        await dispatch(saveCrop({ ...checked, plants: reviewed.plants, phases }, renames));
        hapticSaved();
        reviewed.announce('Crop saved');
      },
      crop ? goBack : () => router.replace({ pathname: '/crop/[id]', params: { id: checked.id } }),
    );
  }

  const parts = [
    { id: 'addPlants', part: <Card>{plantsFooter}</Card> },
    {
      id: 'place',
      part: (
        <PlaceAndStart
          locationName={draft.locationName}
          locationError={fields.locationName.error}
          startDate={draft.startDate}
          startError={fields.startDate.error}
          edit={edit}
        />
      ),
    },
    {
      id: 'phases',
      part: <PhaseRows startDate={draft.startDate} phases={draft.phases} edit={edit} />,
    },
    {
      id: 'plan',
      part: (
        <PlanFields
          plan={draft.plan}
          plants={draft.plants}
          growthStart={draft.growthStart}
          edit={edit}
          onChoose={choosePlan}
        />
      ),
    },
  ];

  return (
    <Screen
      title={crop ? 'Edit crop' : 'New crop'}
      context={crop?.name}
      actions={
        crop && (
          <IconButton
            label="Delete crop"
            icon="trash-can-outline"
            tone="danger"
            onPress={() => askToDelete(crop, (write) => finish(write, goHome))}
          />
        )
      }
      footer={
        <SaveBar
          onSave={input && (() => save(input))}
          blocker={
            draft.name.trim()
              ? 'Name each plant and phase, and fix any marked field.'
              : 'Name the crop to save it.'
          }
        />
      }
    >
      <ListPage
        data={[...draft.plants, ...parts]}
        rowHeight={54}
        renderItem={({ item }) => ('part' in item ? item.part : renderPlant({ item }))}
        ListHeaderComponent={
          <>
            <Card>
              <Field
                label="Crop name"
                placeholder="Balcony tomatoes"
                autoFocus={!crop}
                value={draft.name}
                onChange={(name) => edit({ name })}
                error={fields.name.error}
              />
            </Card>
            {plantsHeading}
          </>
        }
      />
    </Screen>
  );
}
