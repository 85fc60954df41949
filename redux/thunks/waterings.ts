import { put, remove, withChanges, type Garden } from '@/db/garden';
import type { PlantFeed } from '@/rules/plans/weekFeed';
import { buildEntry, type Amounts } from '@/rules/watering/entries';
import type { PotChange } from '@/rules/watering/potForm';
import type { Plant, WateringEvent } from '@/types/records';
import { newId } from '@/utils/newId';
import { storedPlant } from './changes';
import { feedingChanges, followingFeedChanges } from './feedingChanges';
import { movedRepotChanges, potChanges } from './pots';
import { commitWithUndo } from './undo';

/** An entry, a change to the pot of its time, or both. */
export interface EntryInput extends Partial<PotChange> {
  plant: Plant;
  amounts?: Amounts;
  note?: string;
  /** The entry that this one corrects. */
  replaces?: WateringEvent;
  /** Whether the feed that was logged with that entry is corrected too. */
  withFeed?: boolean;
}

export function entryChanges(garden: Garden, input: EntryInput, at: number) {
  const { amounts, note, replaces, withFeed, thresholdG } = input;
  const plant = storedPlant(garden, input.plant.id);
  const entry = amounts && buildEntry(replaces?.id ?? newId(), plant, at, amounts, note);
  const moved = replaces?.plantId === plant.id ? movedRepotChanges(garden, replaces, at) : [];
  return [
    ...moved,
    ...(thresholdG === undefined
      ? []
      : potChanges(withChanges(garden, moved), plant, at, { ...input, thresholdG })),
    ...(replaces && withFeed ? followingFeedChanges(garden, replaces, entry) : []),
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

export const deleteEntry = (entry: WateringEvent, withFeed = false) =>
  commitWithUndo((garden) => [
    remove('waterings', entry),
    ...(withFeed ? followingFeedChanges(garden, entry) : []),
  ]);
