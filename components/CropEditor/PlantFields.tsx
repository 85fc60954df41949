import { memo } from 'react';
import { PlantForm } from '@/components/shared/plants/PlantForm';
import { Icon } from '@/components/ui/Icon';
import { Label } from '@/components/ui/Label';
import { Card, layout } from '@/components/ui/layout';
import { Hint } from '@/components/ui/Notice';
import { RemoveButton } from '@/components/ui/RemoveButton';
import { Tap } from '@/components/ui/Tap';
import type { FieldRef } from '@/components/ui/useListFocus';
import type { EditDraft } from '@/hooks/useDraft';
import { useSelect } from '@/hooks/useStore';
import { findSpecies } from '@/redux/selectors/guide';
import { selectCrop, selectPlant } from '@/redux/selectors/records';
import { type CropDraft } from '@/rules/crops/cropForm';
import { blankPlant, isUnusedRow, type PlantDraft } from '@/rules/crops/plantForm';
import { confirm } from '@/utils/dialog';
import { patchById, withoutId } from '@/utils/lists';
import { newId } from '@/utils/newId';

interface PlantFieldsProps {
  plant: PlantDraft;
  cropId: string;
  autoFocus: boolean;
  edit: EditDraft<CropDraft>;
  fieldRef: FieldRef;
  /** Given while the plant is one line, with no fields. */
  onUnfold?(id: string): void;
  onNames(plant: PlantDraft, text: string): void;
}

export const PlantFields = memo(function PlantFields(props: PlantFieldsProps) {
  const { plant, cropId, autoFocus, edit, fieldRef, onUnfold, onNames } = props;
  const storedIn = useSelect(selectCrop, plant.storedIn);
  const mark = useSelect(selectPlant, plant.id)?.archived && <Label kind="caption">Archived</Label>;

  async function remove() {
    const question = {
      title: `Remove ${plant.name.trim() || 'this plant'}?`,
      message:
        plant.storedIn === cropId
          ? 'Its logs and photos are deleted when you save.'
          : storedIn && `It stays in ${storedIn.name}.`,
    };
    if (isUnusedRow(plant) || (await confirm('Remove', question))) {
      const blank = blankPlant(newId());
      edit(({ isNew, plants }) => ({
        plants: isNew && plants.length === 1 ? [blank] : withoutId(plants, plant.id),
      }));
    }
  }

  if (onUnfold) {
    const { commonName = 'No species', scientificName } = findSpecies(plant.speciesKey) ?? {};
    return (
      <Tap
        aria-label={`Edit ${plant.name}`}
        onPress={() => onUnfold(plant.id)}
        style={[layout.card, layout.row]}
      >
        <Label style={layout.fill}>
          <Label kind="name">{plant.name}</Label>
          <Label kind="caption"> · {commonName === plant.name ? scientificName : commonName}</Label>
        </Label>
        {mark}
        <Icon name="chevron-down" />
      </Tap>
    );
  }
  return (
    <Card>
      {mark}
      <PlantForm
        plant={plant}
        autoFocus={autoFocus}
        fieldRef={fieldRef}
        besideName={
          plant.standIn === undefined && (
            <RemoveButton label={`Remove ${plant.name.trim() || 'plant'}`} onPress={remove} />
          )
        }
        onNames={(text) => onNames(plant, text)}
        onChange={(patch) => edit(({ plants }) => ({ plants: patchById(plants, plant.id, patch) }))}
      />
      {storedIn && storedIn.id !== cropId && (
        <Hint text={`Moves here from ${storedIn.name}, with its history, when you save.`} />
      )}
    </Card>
  );
});
