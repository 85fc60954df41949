import { router } from 'expo-router';
import { useEffect, useMemo } from 'react';
import { IconButton } from '@/components/ui/Button';
import { Field } from '@/components/ui/Field';
import { Card } from '@/components/ui/layout';
import { ListPage } from '@/components/ui/Page';
import { SaveBar } from '@/components/ui/SaveBar';
import { Screen } from '@/components/ui/Screen';
import { useListFocus } from '@/components/ui/useListFocus';
import { useCropActions } from '@/hooks/useCropActions';
import { useDraft } from '@/hooks/useDraft';
import { useFormExit } from '@/hooks/useFormExit';
import { useNotation } from '@/hooks/useNotation';
import { useSpring } from '@/hooks/useSpring';
import { useOpeningState } from '@/hooks/useStore';
import { useThresholdReview } from '@/hooks/useThresholdReview';
import { useUndoable } from '@/hooks/useUndoable';
import { findSpecies, speciesNamed } from '@/redux/selectors/guide';
import { saveCrop } from '@/redux/thunks/crops';
import { checkCrop, cropFault, type CropInput } from '@/rules/crops/cropForm';
import { settleCrop } from '@/rules/crops/newCrop';
import { goBack, goHome } from '@/utils/routes';
import { hideToast } from '@/utils/toast';
import { openingDraft, type EditedCrop } from './openingDraft';
import { PhaseRows } from './PhaseRows';
import { PlaceAndStart } from './PlaceAndStart';
import { PlanFields } from './PlanFields';
import { usePlantRows } from './PlantRows';
import { usePlanFit } from './usePlanFit';

const FOLDED_ROW_HEIGHT = 46;
const PART_ROWS = (['addPlants', 'place', 'phases', 'plan'] as const).map((id) => ({ id }));

export function CropEditor(edited: EditedCrop) {
  const { crop } = edited;
  const notation = useNotation();
  const opening = useOpeningState((state) => openingDraft(state, edited, notation));
  const { draft: typed, edit, isDirty } = useDraft(() => opening);
  const spring = useSpring();
  const draft = useMemo(
    () => settleCrop(typed, { speciesNamed, findSpecies }, spring),
    [typed, spring],
  );
  const undoable = useUndoable();
  const finish = useFormExit(isDirty);
  const { askToDelete } = useCropActions();
  const { choosePlan, askBeforeSaving } = usePlanFit(draft, edit);
  const rows = useMemo(() => [...draft.plants, ...PART_ROWS], [draft.plants]);
  const { listProps, fieldRef, focus } = useListFocus(rows, FOLDED_ROW_HEIGHT);
  const { renderPlant, plantsHeading, plantsFooter } = usePlantRows(draft, edit, fieldRef);
  const review = useThresholdReview();
  const { fields, input } = checkCrop(draft, notation);
  // Only changed plants are saved, so an earlier save must not be undone under this form.
  useEffect(hideToast, []);

  async function save(checked: CropInput) {
    const reviewed = await review(checked.plants);
    if (!reviewed) return;
    const fit = await askBeforeSaving();
    if (!fit) return;
    const { renames, ...calendar } = fit;
    await finish(
      () =>
        undoable(
          saveCrop({ ...checked, ...calendar, plants: reviewed.plants }, renames),
          reviewed.naming('Crop saved'),
        ),
      crop ? goBack : () => router.replace({ pathname: '/crop/[id]', params: { id: checked.id } }),
    );
  }

  const parts = {
    addPlants: <Card>{plantsFooter}</Card>,
    place: (
      <PlaceAndStart
        locationName={draft.locationName}
        locationError={fields.locationName.error}
        startDate={draft.startDate}
        startError={fields.startDate.error}
        edit={edit}
        fieldRef={fieldRef}
      />
    ),
    phases: (
      <PhaseRows
        startDate={draft.startDate}
        phases={draft.phases}
        edit={edit}
        fieldRef={fieldRef}
      />
    ),
    plan: (
      <PlanFields
        plan={draft.plan}
        plants={draft.plants}
        growthStart={draft.growthStart}
        edit={edit}
        onChoose={choosePlan}
      />
    ),
  };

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
          blocker="Name the crop to save it."
          fault={input || !isDirty ? undefined : cropFault(draft, notation)}
          onFault={focus}
        />
      }
    >
      <ListPage
        {...listProps}
        data={rows}
        renderItem={({ item }) => ('name' in item ? renderPlant({ item }) : parts[item.id])}
        ListHeaderComponent={
          <>
            <Card>
              <Field
                ref={fieldRef('top', 'name')}
                label="Crop name"
                placeholder="Balcony tomatoes"
                autoFocus={!opening.name}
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
