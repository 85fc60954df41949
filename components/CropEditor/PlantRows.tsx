import { useState } from 'react';
import { PlantPicker } from '@/components/shared/plants/PlantPicker';
import { Button } from '@/components/ui/Button';
import { Heading, Label } from '@/components/ui/Label';
import { Card, layout, Wrap } from '@/components/ui/layout';
import type { EditDraft } from '@/hooks/useDraft';
import { useNotation } from '@/hooks/useNotation';
import { useSelect } from '@/hooks/useStore';
import { selectPlants } from '@/redux/selectors/records';
import { type CropDraft } from '@/rules/crops/cropForm';
import { blankPlant, isUnusedRow, plantDraft } from '@/rules/crops/plantForm';
import { THRESHOLD_HELP } from '@/rules/watering/statusText';
import type { Plant } from '@/types/records';
import { newId } from '@/utils/newId';
import { PlantFields } from './PlantFields';

export function PlantRows({ draft, edit }: { draft: CropDraft; edit: EditDraft<CropDraft> }) {
  const notation = useNotation();
  const storedPlants = useSelect(selectPlants);
  const [addedId, setAddedId] = useState<string>();
  const [isPicking, setIsPicking] = useState(false);
  const listedIds = draft.plants.map((plant) => plant.id);

  function add() {
    const id = newId();
    setAddedId(id);
    edit({ plants: [...draft.plants, blankPlant(id)] });
  }

  const moveIn = (plant: Plant) =>
    edit(({ plants }) => ({
      plants: [...plants.filter((row) => !isUnusedRow(row)), plantDraft(plant, notation)],
    }));

  return (
    <Card>
      <Heading>Plants</Heading>
      {draft.plants.map((plant) => (
        <PlantFields
          key={plant.id}
          plant={plant}
          cropId={draft.id}
          edit={edit}
          autoFocus={plant.id === addedId}
        />
      ))}
      <Label kind="small">{THRESHOLD_HELP} You can set it later.</Label>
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
    </Card>
  );
}
