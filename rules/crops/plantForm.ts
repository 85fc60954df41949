import { readName, readWeight } from '@/rules/input/fields';
import {
  BLANK,
  isBlank,
  quantityDraft,
  type Notation,
  type NumberDraft,
} from '@/rules/input/units';
import type { PotChange } from '@/rules/watering/potForm';
import type { GuideSpecies } from '@/types/guide';
import type { Plant } from '@/types/records';

export interface PlantDraft {
  id: string;
  name: string;
  speciesKey: string | null;
  threshold: NumberDraft;
  /** The crop that holds this plant in storage; null for a new plant. */
  storedIn: string | null;
}

export const blankPlant = (id: string): PlantDraft => ({
  id,
  name: '',
  speciesKey: null,
  threshold: BLANK,
  storedIn: null,
});

export const plantDraft = (plant: Plant, notation: Notation): PlantDraft => ({
  id: plant.id,
  name: plant.name,
  speciesKey: plant.speciesKey,
  threshold: quantityDraft(plant.dryThresholdG, 'weight', notation),
  storedIn: plant.cropId,
});

export const isUnusedRow = (plant: PlantDraft) =>
  !plant.storedIn && plant.name.trim() === '' && !plant.speciesKey && isBlank(plant.threshold);

export const checkPlant = (plant: PlantDraft, notation: Notation) => ({
  id: { value: plant.id },
  name: readName(plant.name),
  speciesKey: { value: plant.speciesKey },
  dryThresholdG: readWeight(plant.threshold, notation),
});

/** A checked plant. With `isNewPot`, its threshold is that of a pot that starts now. */
export type PlantInput = Pick<Plant, 'id' | 'name' | 'speciesKey' | 'dryThresholdG'> &
  Omit<PotChange, 'thresholdG'> &
  Partial<ReturnType<typeof archiving>>;

/** Archives a plant, or brings it back. */
export const archiving = ({ archived }: Plant, now: number) => ({
  archived: !archived,
  archivedAt: archived ? null : now,
});

/** For the toast after a plant is archived or brought back. */
export const archivingText = (before: Plant) =>
  `${before.name} is ${before.archived ? 'back' : 'archived'}`;

type Species = Pick<GuideSpecies, 'key' | 'commonName'> | undefined;

/** A name that only came from the last species follows the new one. */
export function withSpecies({ name }: PlantDraft, last: Species, picked: Species) {
  const isOwnName = name.trim() !== '' && name !== last?.commonName;
  return { speciesKey: picked?.key ?? null, name: picked && !isOwnName ? picked.commonName : name };
}
