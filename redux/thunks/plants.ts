import { plantRemoval } from '@/db/cascade';
import { add, recordsIn, withId, type Change, type Garden } from '@/db/garden';
import type { CropInput } from '@/rules/crops/cropForm';

export function plantChanges(garden: Garden, { id: cropId, plants }: CropInput): Change[] {
  const stored = recordsIn(garden, 'plants');
  const dropped = stored.filter(
    (plant) => plant.cropId === cropId && !plants.some(({ id }) => id === plant.id),
  );
  // Plants are listed by age, so new ones are a millisecond apart in the order typed.
  const firstNewAt = Math.max(Date.now(), (stored.at(-1)?.createdAt ?? 0) + 1);
  return [
    ...dropped.flatMap((plant) => plantRemoval(garden, plant)),
    ...plants.map((plant, index) => {
      const kept = { createdAt: firstNewAt + index, ...withId(stored, plant.id) };
      return add('plants', { ...kept, ...plant, cropId });
    }),
  ];
}
