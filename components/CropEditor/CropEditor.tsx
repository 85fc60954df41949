import { router } from 'expo-router';
import { IconButton } from '@/components/ui/Button';
import { Field } from '@/components/ui/Field';
import { Card } from '@/components/ui/layout';
import { Page } from '@/components/ui/Page';
import { SaveBar } from '@/components/ui/SaveBar';
import { Screen } from '@/components/ui/Screen';
import { useCropActions } from '@/hooks/useCropActions';
import { useDraft } from '@/hooks/useDraft';
import { useFormExit } from '@/hooks/useFormExit';
import { useNotation } from '@/hooks/useNotation';
import { useAppDispatch, useOpeningState } from '@/hooks/useStore';
import {
  selectCrops,
  selectLocation,
  selectLocations,
  selectPhases,
  selectPlantsOfCrop,
  selectToday,
} from '@/redux/selectors/records';
import type { RootState } from '@/redux/store';
import { saveCrop } from '@/redux/thunks/crops';
import { checkCrop, cropDraft, newCropDraft, type CropInput } from '@/rules/crops/cropForm';
import type { Notation } from '@/rules/input/units';
import type { Crop } from '@/types/records';
import { hapticSaved } from '@/utils/haptics';
import { newId } from '@/utils/newId';
import { goBack, goHome } from '@/utils/routes';
import { showDone } from '@/utils/toast';
import { PhaseRows } from './PhaseRows';
import { PlaceAndStart } from './PlaceAndStart';
import { PlanFields } from './PlanFields';
import { PlantRows } from './PlantRows';
import { usePlanFit } from './usePlanFit';

interface CropEditorProps {
  crop?: Crop;
  /** Where a new crop goes. */
  locationId?: string;
}

function openingDraft(state: RootState, { crop, locationId }: CropEditorProps, notation: Notation) {
  const location = selectLocation(
    state,
    crop?.locationId ?? locationId ?? selectCrops(state).at(-1)?.locationId,
  );
  if (!crop) return newCropDraft(newId, selectToday(state), location ?? selectLocations(state)[0]);
  const parts = {
    location,
    plants: selectPlantsOfCrop(state, crop.id),
    phases: selectPhases(state, crop.id),
  };
  return cropDraft(crop, parts, notation);
}

export function CropEditor({ crop, locationId }: CropEditorProps) {
  const dispatch = useAppDispatch();
  const notation = useNotation();
  const opening = useOpeningState((state) => openingDraft(state, { crop, locationId }, notation));
  const { draft, edit, isDirty } = useDraft(() => opening);
  const finish = useFormExit(isDirty);
  const { askToDelete } = useCropActions();
  const { choosePlan, askAboutLostPhases } = usePlanFit(draft, edit);
  const { fields, input } = checkCrop(draft, notation);

  async function save(checked: CropInput) {
    const { phases, renames } = await askAboutLostPhases();
    await finish(
      async () => {
        await dispatch(saveCrop({ ...checked, phases }, renames));
        hapticSaved();
        showDone('Crop saved');
      },
      crop ? goBack : () => router.replace({ pathname: '/crop/[id]', params: { id: checked.id } }),
    );
  }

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
      <Page>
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
        <PlantRows draft={draft} edit={edit} />
        <PlaceAndStart
          locationName={draft.locationName}
          locationError={fields.locationName.error}
          startDate={draft.startDate}
          startError={fields.startDate.error}
          edit={edit}
        />
        <PhaseRows startDate={draft.startDate} phases={draft.phases} edit={edit} />
        <PlanFields
          plan={draft.plan}
          plants={draft.plants}
          growthStart={draft.growthStart}
          edit={edit}
          onChoose={choosePlan}
        />
      </Page>
    </Screen>
  );
}
