import { router } from 'expo-router';
import { DateField } from '@/components/shared/fields/DateField';
import { PlanChooser } from '@/components/shared/plans/PlanChooser';
import { IconButton } from '@/components/ui/Button';
import { Chip } from '@/components/ui/Chip';
import { Field } from '@/components/ui/Field';
import { Heading } from '@/components/ui/Label';
import { Card, Wrap } from '@/components/ui/layout';
import { Page } from '@/components/ui/Page';
import { SaveBar } from '@/components/ui/SaveBar';
import { Screen } from '@/components/ui/Screen';
import { useCropActions } from '@/hooks/useCropActions';
import { useDraft } from '@/hooks/useDraft';
import { useFormExit } from '@/hooks/useFormExit';
import { useNotation } from '@/hooks/useNotation';
import { useAppDispatch, useOpeningState, useSelect } from '@/hooks/useStore';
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
import { sameName } from '@/rules/input/fields';
import type { Notation } from '@/rules/input/units';
import type { Crop } from '@/types/records';
import { hapticSaved } from '@/utils/haptics';
import { newId } from '@/utils/newId';
import { goBack, goHome } from '@/utils/routes';
import { showDone } from '@/utils/toast';
import { PhaseRows } from './PhaseRows';
import { PlantRows } from './PlantRows';

function openingDraft(state: RootState, crop: Crop | undefined, notation: Notation) {
  const location = selectLocation(state, (crop ?? selectCrops(state).at(-1))?.locationId);
  if (!crop) return newCropDraft(newId, selectToday(state), location ?? selectLocations(state)[0]);
  const parts = {
    location,
    plants: selectPlantsOfCrop(state, crop.id),
    phases: selectPhases(state, crop.id),
  };
  return cropDraft(crop, parts, notation);
}

export function CropEditor({ crop }: { crop?: Crop }) {
  const dispatch = useAppDispatch();
  const notation = useNotation();
  const locations = useSelect(selectLocations);
  const opening = useOpeningState((state) => openingDraft(state, crop, notation));
  const { draft, edit, isDirty } = useDraft(() => opening);
  const finish = useFormExit(isDirty);
  const { askToDelete } = useCropActions();
  const { fields, input } = checkCrop(draft, notation);

  const save = (checked: CropInput) =>
    finish(
      async () => {
        await dispatch(saveCrop(checked));
        hapticSaved();
        showDone('Crop saved');
      },
      crop ? goBack : () => router.replace({ pathname: '/crop/[id]', params: { id: checked.id } }),
    );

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
        <Card>
          <Field
            label="Location"
            caption="Location: pick one or type a new one"
            value={draft.locationName}
            onChange={(locationName) => edit({ locationName })}
            error={fields.locationName.error}
          />
          {locations.length > 0 && (
            <Wrap role="radiogroup" aria-label="Known places">
              {locations.map(({ id, name }) => (
                <Chip
                  key={id}
                  label={name}
                  isSelected={sameName(name, draft.locationName)}
                  onPress={() => edit({ locationName: name })}
                />
              ))}
            </Wrap>
          )}
          <DateField
            label="Start date"
            mode="date"
            value={draft.startDate}
            onChange={(startDate) => edit({ startDate })}
            error={fields.startDate.error}
          />
        </Card>
        <PhaseRows draft={draft} edit={edit} />
        <Card>
          <Heading>Fertilizer plan (optional)</Heading>
          <PlanChooser
            choice={draft.plan}
            plants={draft.plants}
            onChoose={(plan) => edit({ plan })}
          />
        </Card>
      </Page>
    </Screen>
  );
}
