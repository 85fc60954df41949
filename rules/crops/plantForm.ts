import { isNamed, readName, readWeight } from '@/rules/input/fields';
import { LIMITS } from '@/rules/input/limits';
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
  /** The name that it gets if none is typed. */
  standIn?: string;
  speciesKey: string | null;
  /** Until it is picked or cleared, the species follows the name. */
  isSpeciesSet: boolean;
  threshold: NumberDraft;
  /** The crop that holds this plant in storage; null for a new plant. */
  storedIn: string | null;
}

export const blankPlant = (id: string): PlantDraft => ({
  id,
  name: '',
  speciesKey: null,
  isSpeciesSet: false,
  threshold: BLANK,
  storedIn: null,
});

export const plantDraft = (plant: Plant, notation: Notation): PlantDraft => ({
  id: plant.id,
  name: plant.name,
  speciesKey: plant.speciesKey,
  isSpeciesSet: plant.speciesKey !== null,
  threshold: quantityDraft(plant.dryThresholdG, 'weight', notation),
  storedIn: plant.cropId,
});

export const isUnusedRow = (plant: PlantDraft) =>
  !plant.storedIn &&
  !isNamed(plant.standIn ?? plant.name) &&
  !plant.speciesKey &&
  isBlank(plant.threshold);

const LINE_END = /[\r\n\u2028]/;
const LIST_MARKS = /^\s*(([-–*•·☐☑✓]|\[[ x]?\]|\d+[.)])\s+)+|[,;]\s*$/gi;

/** The names of a list, and its last line, which may still be typed in. */
function splitNames(text: string) {
  const lines = text.split(LINE_END).map((line) => line.replace(LIST_MARKS, ''));
  const [ended, last] = [lines.slice(0, -1).filter(isNamed), lines.at(-1)!];
  return { ended, last, isTooMany: ended.length + Number(isNamed(last)) > LIMITS.namesAtOnce };
}

export const checkPlant = (plant: PlantDraft, notation: Notation) => ({
  id: { value: plant.id },
  name: splitNames(plant.name).isTooMany
    ? { error: `Add at most ${LIMITS.namesAtOnce} plants at a time.` }
    : readName(plant.standIn ?? plant.name),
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
  return {
    speciesKey: picked?.key ?? null,
    isSpeciesSet: true,
    name: picked && !isOwnName ? picked.commonName : name,
  };
}

export type SpeciesNamed = (name: string) => Species;

export const withName = (
  plant: PlantDraft,
  name: string,
  speciesNamed: SpeciesNamed,
): PlantDraft => ({
  ...plant,
  name,
  standIn: undefined,
  speciesKey: plant.isSpeciesSet ? plant.speciesKey : (speciesNamed(name)?.key ?? null),
});

/** A row for each line. A new plant's id goes to the last, so that the cursor stays in its field. */
export function rowPerLine(
  plant: PlantDraft,
  text: string,
  speciesNamed: SpeciesNamed,
  newId: () => string,
) {
  const { ended, last, isTooMany } = splitNames(text);
  if (isTooMany || !LINE_END.test(text)) return [withName(plant, text, speciesNamed)];
  const own = plant.storedIn ? 0 : ended.length;
  return [...ended, last].map((name, index) => {
    const id = index === own ? plant.id : newId();
    return withName(index === 0 ? { ...plant, id } : blankPlant(id), name, speciesNamed);
  });
}
