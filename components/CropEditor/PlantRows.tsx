import { useCallback, useState } from 'react';
import { PlantPicker } from '@/components/shared/plants/PlantPicker';
import { Button } from '@/components/ui/Button';
import { Heading, Label } from '@/components/ui/Label';
import { layout, Wrap } from '@/components/ui/layout';
import { colors } from '@/components/ui/theme';
import type { FieldRef } from '@/components/ui/useListFocus';
import type { EditDraft } from '@/hooks/useDraft';
import { useLatest } from '@/hooks/useLatest';
import { useNotation } from '@/hooks/useNotation';
import { useSelect } from '@/hooks/useStore';
import { speciesNamed } from '@/redux/selectors/guide';
import { selectPlants } from '@/redux/selectors/records';
import { type CropDraft } from '@/rules/crops/cropForm';
import {
  blankPlant,
  checkPlant,
  isUnusedRow,
  plantDraft,
  rowPerLine,
  withName,
  type PlantDraft,
} from '@/rules/crops/plantForm';
import { valuesOf } from '@/rules/input/checked';
import { THRESHOLD_HELP } from '@/rules/watering/statusText';
import type { Plant } from '@/types/records';
import { newId } from '@/utils/newId';
import { PlantFields } from './PlantFields';

// More plants than this open as one line each, which is quick to draw and to look through.
const MOST_UNFOLDED = 3;

/** The plants' part of the Crop Editor's list: its rows, and what stands above and below them. */
export function usePlantRows(draft: CropDraft, edit: EditDraft<CropDraft>, fieldRef: FieldRef) {
  const notation = useNotation();
  const storedPlants = useSelect(selectPlants);
  const [addedId, setAddedId] = useState<string>();
  const [isPicking, setIsPicking] = useState(false);
  const listedIds = draft.plants.map((plant) => plant.id);
  const [foldedIds, setFoldedIds] = useState(listedIds.length > MOST_UNFOLDED ? listedIds : []);
  const unfold = useCallback(
    (id: string) => setFoldedIds((ids) => ids.filter((other) => other !== id)),
    [],
  );

  function add() {
    const id = newId();
    setAddedId(id);
    // A plant that shows the crop's name and its species is not dropped for the next one.
    const kept = draft.plants.map((row) =>
      row.standIn === undefined
        ? row
        : withName(row, row.speciesKey ? row.standIn : '', speciesNamed),
    );
    edit({ plants: [...kept, blankPlant(id)] });
  }

  const typeNames = useLatest((plant: PlantDraft, text: string) => {
    const rows = rowPerLine(plant, text, speciesNamed, newId);
    const done = rows.slice(0, -1).filter((row) => valuesOf(checkPlant(row, notation)));
    if (plant.storedIn && rows.length > 1) setAddedId(rows.at(-1)!.id);
    if (done.length > 0) setFoldedIds([...foldedIds, ...done.map(({ id }) => id)]);
    edit(({ plants }) => ({ plants: plants.flatMap((row) => (row.id === plant.id ? rows : row)) }));
  });

  const moveIn = (plant: Plant) =>
    edit(({ plants }) => ({
      plants: [...plants.filter((row) => !isUnusedRow(row)), plantDraft(plant, notation)],
    }));

  const renderPlant = useCallback(
    ({ item }: { item: PlantDraft }) => (
      <PlantFields
        plant={item}
        cropId={draft.id}
        edit={edit}
        fieldRef={fieldRef}
        autoFocus={item.id === addedId && isUnusedRow(item)}
        onUnfold={foldedIds.includes(item.id) ? unfold : undefined}
        onNames={typeNames}
      />
    ),
    [draft.id, edit, fieldRef, addedId, foldedIds, unfold, typeNames],
  );

  const plantsFooter = (
    <>
      {foldedIds.length < listedIds.length && (
        <Label kind="small" color={colors.ink}>
          {THRESHOLD_HELP} You can set it later, or do without a scale.
        </Label>
      )}
      <Wrap>
        <Button label="Add plant" icon="plus" onPress={add} style={layout.grow} />
        {storedPlants.some(({ id }) => !listedIds.includes(id)) && (
          <Button
            label="Pick existing"
            icon="swap-horizontal"
            onPress={() => setIsPicking(true)}
            style={layout.grow}
          />
        )}
      </Wrap>
      {isPicking && (
        <PlantPicker
          title="Move a plant here"
          hiddenIds={listedIds}
          onPick={moveIn}
          onClose={() => setIsPicking(false)}
        />
      )}
    </>
  );

  return { renderPlant, plantsHeading: <Heading>Plants</Heading>, plantsFooter };
}
