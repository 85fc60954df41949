import { memo, useState } from 'react';
import { QuantityField } from '@/components/shared/fields/QuantityField';
import { SpeciesList } from '@/components/shared/guide/SpeciesList';
import { Button } from '@/components/ui/Button';
import { Field } from '@/components/ui/Field';
import { Fields, layout, Stack } from '@/components/ui/layout';
import { Hint } from '@/components/ui/Notice';
import { RemoveButton } from '@/components/ui/RemoveButton';
import { SelectField } from '@/components/ui/SelectField';
import { Sheet } from '@/components/ui/Sheet';
import type { EditDraft } from '@/hooks/useDraft';
import { useNotation } from '@/hooks/useNotation';
import { useSelect } from '@/hooks/useStore';
import { findSpecies } from '@/redux/selectors/guide';
import { selectCrop } from '@/redux/selectors/records';
import { type CropDraft } from '@/rules/crops/cropForm';
import { checkPlant, isUnusedRow, type PlantDraft } from '@/rules/crops/plantForm';
import type { GuideSpecies } from '@/types/guide';
import { confirm } from '@/utils/dialog';
import { patchById, withoutId } from '@/utils/lists';

interface PlantFieldsProps {
  plant: PlantDraft;
  cropId: string;
  autoFocus: boolean;
  edit: EditDraft<CropDraft>;
}

export const PlantFields = memo(function PlantFields({
  plant,
  cropId,
  autoFocus,
  edit,
}: PlantFieldsProps) {
  const notation = useNotation();
  const storedIn = useSelect(selectCrop, plant.storedIn);
  const [isPicking, setIsPicking] = useState(false);
  const fields = checkPlant(plant, notation);
  const change = (patch: Partial<PlantDraft>) =>
    edit(({ plants }) => ({ plants: patchById(plants, plant.id, patch) }));

  async function remove() {
    const question = {
      title: `Remove ${plant.name.trim() || 'this plant'}?`,
      message:
        plant.storedIn === cropId
          ? 'Its logs and photos are deleted when you save.'
          : storedIn && `It stays in ${storedIn.name}.`,
    };
    if (isUnusedRow(plant) || (await confirm('Remove', question))) {
      edit(({ plants }) => ({ plants: withoutId(plants, plant.id) }));
    }
  }

  function setSpecies(species?: GuideSpecies) {
    setIsPicking(false);
    change({ speciesKey: species?.key ?? null, name: plant.name || (species?.commonName ?? '') });
  }

  return (
    <Stack style={layout.divided}>
      <Fields>
        <Field
          label="Plant name"
          autoFocus={autoFocus}
          value={plant.name}
          onChange={(name) => change({ name })}
          error={isUnusedRow(plant) ? undefined : fields.name.error}
          style={layout.fill}
        />
        <RemoveButton label={`Remove ${plant.name.trim() || 'plant'}`} onPress={remove} />
      </Fields>
      <Fields>
        <SelectField
          label="Species"
          value={findSpecies(plant.speciesKey)?.commonName}
          placeholder="Optional"
          onPress={() => setIsPicking(true)}
          style={layout.fill}
        />
        <QuantityField
          label="Dry threshold"
          quantity="weight"
          placeholder="Optional"
          value={plant.threshold}
          onChange={(threshold) => change({ threshold })}
          error={fields.dryThresholdG.error}
          style={layout.fill}
        />
      </Fields>
      {storedIn && storedIn.id !== cropId && (
        <Hint text={`Moves here from ${storedIn.name}, with its history, when you save.`} />
      )}
      {isPicking && (
        <Sheet title="Choose a species" onClose={() => setIsPicking(false)}>
          <SpeciesList
            onPick={setSpecies}
            header={
              plant.speciesKey ? <Button label="No species" onPress={() => setSpecies()} /> : null
            }
          />
        </Sheet>
      )}
    </Stack>
  );
});
