import { useState } from 'react';
import { Picker } from '@/components/ui/Picker';
import { SelectField } from '@/components/ui/SelectField';
import type { Plant } from '@/types/records';
import { count } from '@/utils/wording';

interface FeedTargetProps {
  plants: readonly Plant[];
  /** Null for the whole crop. */
  plantId: string | null;
  onChange(plantId: string | null): void;
}

export function FeedTarget({ plants, plantId, onChange }: FeedTargetProps) {
  const [isPicking, setIsPicking] = useState(false);
  const growing = plants.filter((plant) => !plant.archived);
  const wholeCrop = { id: null, name: `Whole crop (${count(growing.length, 'plant')})` };
  const options = [wholeCrop, ...plants].map(({ id, name }) => ({
    key: id ?? 'crop',
    title: name,
    isSelected: id === plantId,
    onPick: () => onChange(id),
  }));
  return (
    <>
      <SelectField
        label="Feed"
        value={options.find((option) => option.isSelected)?.title}
        onPress={() => setIsPicking(true)}
      />
      {isPicking && (
        <Picker title="What was fed" options={options} onClose={() => setIsPicking(false)} />
      )}
    </>
  );
}
