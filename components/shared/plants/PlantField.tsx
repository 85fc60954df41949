import { useState } from 'react';
import { SelectField } from '@/components/ui/SelectField';
import type { Plant } from '@/types/records';
import { PlantPicker } from './PlantPicker';

export function PlantField({ plant, onChange }: { plant: Plant; onChange(plant: Plant): void }) {
  const [isPicking, setIsPicking] = useState(false);
  return (
    <>
      <SelectField label="Plant" value={plant.name} onPress={() => setIsPicking(true)} />
      {isPicking && (
        <PlantPicker
          title="Choose a plant"
          selectedId={plant.id}
          onPick={onChange}
          onClose={() => setIsPicking(false)}
        />
      )}
    </>
  );
}
