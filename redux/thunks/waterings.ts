import { put, remove, type Garden } from '@/db/garden';
import type { PlantFeed } from '@/rules/plans/weekFeed';
import { buildEntry, type Amounts } from '@/rules/watering/entries';
import type { PotChange } from '@/rules/watering/potForm';
import type { Plant, WateringEvent } from '@/types/records';
import { newId } from '@/utils/newId';
import { storedPlant } from './changes';
import { feedingChanges } from './feedingChanges';
import { potChanges } from './pots';
import { commitWithUndo } from './undo';

/** An entry, a change to the pot of its time, or both. */
export interface EntryInput extends Partial<PotChange> {
  plant: Plant;
  amounts?: Amounts;
  note?: string;
  /** The entry that this one corrects. */
  replaces?: WateringEvent;
}

export function entryChanges(garden: Garden, input: EntryInput, at: number) {
  const { amounts, note, replaces, thresholdG, isNewPot } = input;
  const plant = storedPlant(garden, input.plant.id);
  const entry = amounts && buildEntry(replaces?.id ?? newId(), plant, at, amounts, note);
  return [
    ...(thresholdG === undefined ? [] : potChanges(garden, plant, at, { thresholdG, isNewPot })),
    ...(replaces ? [remove('waterings', replaces)] : []),
    ...(entry ? [put('waterings', { ...replaces, ...entry })] : []),
  ];
}

/** Stores all of the entries and their feed, or nothing. With no `at`, a new entry is logged now. */
export const saveEntries = (
  inputs: readonly EntryInput[],
  at: number | null = null,
  feedings: readonly PlantFeed[] = [],
) =>
  commitWithUndo((garden) => {
    const now = Date.now();
    return [
      ...inputs.flatMap((input) => entryChanges(garden, input, at ?? input.replaces?.at ?? now)),
      ...feedingChanges(garden, feedings, at ?? now),
    ];
  });

export const deleteEntry = (entry: WateringEvent) =>
  commitWithUndo(() => [remove('waterings', entry)]);
