import { readName, readWeight } from '@/rules/input/fields';
import {
  BLANK,
  isBlank,
  quantityDraft,
  type Notation,
  type NumberDraft,
} from '@/rules/input/units';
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
