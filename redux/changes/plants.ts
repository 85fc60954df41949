import { plantRemoval } from '@/db/cascade';
import { add, put, recordsIn, withId, type Change, type Garden } from '@/db/garden';
import type { CropInput } from '@/rules/crops/cropForm';
import type { PlantInput } from '@/rules/crops/plantForm';
import type { Plant } from '@/types/records';
import { MINUTE_MS } from '@/utils/days';
import { potChanges } from './pots';

export function editedPlant(
  garden: Garden,
  stored: Plant,
  { isNewPot, newPotFrom, ...fields }: PlantInput,
) {
  const newPot = { isNewPot, newPotFrom, thresholdG: fields.dryThresholdG };
  return [
    ...(isNewPot ? potChanges(garden, { plantId: stored.id, at: Date.now() }, newPot) : []),
    put('plants', { ...stored, ...fields }),
  ];
}

export function plantChanges(
  garden: Garden,
  { id: cropId, plants, removedPlantIds }: CropInput,
): Change[] {
  const stored = recordsIn(garden, 'plants');
  const dropped = stored.filter(
    (plant) => plant.cropId === cropId && removedPlantIds.includes(plant.id),
  );
  // Plants are listed by age, so new ones are a millisecond apart in the order typed.
  // One that was added under a wrong clock must not put off the first check of all later ones.
  const now = Date.now();
  const youngest = stored.findLast(({ createdAt }) => createdAt < now + MINUTE_MS);
  const firstNewAt = Math.max(now, (youngest?.createdAt ?? 0) + 1);
  return [
    ...dropped.flatMap((plant) => plantRemoval(garden, plant)),
    ...plants.flatMap((plant, index) => {
      const kept = withId(stored, plant.id);
      return kept
        ? editedPlant(garden, { ...kept, cropId }, plant)
        : add('plants', { ...plant, cropId, createdAt: firstNewAt + index });
    }),
  ];
}
