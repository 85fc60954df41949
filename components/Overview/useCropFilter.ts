import { useState } from 'react';
import { useSelect } from '@/hooks/useStore';
import { selectCrops } from '@/redux/selectors/records';
import { ALL, filterKeyOf } from './CropFilters';

/** The chosen chip. It gives way to All when it goes, or when it would hide a new crop. */
export function useCropFilter() {
  const crops = useSelect(selectCrops);
  const [filter, setFilter] = useState(ALL);
  const [seen, setSeen] = useState(crops);
  const keys = new Set(crops.map(filterKeyOf));
  if (seen !== crops) {
    setSeen(crops);
    const hidesNew = crops.some(
      (crop) => filterKeyOf(crop) !== filter && !seen.some(({ id }) => id === crop.id),
    );
    if (hidesNew || !keys.has(filter)) setFilter(ALL);
  }
  return { keys, filter, setFilter };
}
