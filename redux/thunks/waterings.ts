import { put, remove, type Garden } from '@/db/garden';
import { buildEntry, type Amounts } from '@/rules/watering/entries';
import type { Plant, WateringEvent } from '@/types/records';
import { newId } from '@/utils/newId';
import type { AppThunk } from '../store';
import { storedPlant } from './changes';
import { commitWithUndo } from './undo';

interface EntryInput {
  plant: Plant;
  amounts: Amounts;
  note?: string;
  /** Given when the threshold was set along with the entry. */
  thresholdG?: number | null;
  /** The entry that this one corrects. */
  replaces?: WateringEvent;
}

export function entryChanges(garden: Garden, input: EntryInput, at: number) {
  const { amounts, note, replaces, thresholdG = input.plant.dryThresholdG } = input;
  const setsThreshold = thresholdG !== input.plant.dryThresholdG;
  const stored = storedPlant(garden, input.plant.id);
  const plant = setsThreshold ? { ...stored, dryThresholdG: thresholdG } : stored;
  const entry = buildEntry(replaces?.id ?? newId(), plant, at, amounts, note);
  const keepsThreshold = replaces?.plantId === plant.id && !setsThreshold;
  return [
    ...(setsThreshold ? [put('plants', plant)] : []),
    ...(replaces ? [remove('waterings', replaces)] : []),
    put('waterings', keepsThreshold ? { ...entry, thresholdG: replaces.thresholdG } : entry),
  ];
}

/** Stores all of the entries or none. With no `at`, a new entry is logged now. */
export const saveEntries = (inputs: readonly EntryInput[], at: number | null = null) =>
  commitWithUndo((garden) => {
    const now = Date.now();
    return inputs.flatMap((input) => entryChanges(garden, input, at ?? input.replaces?.at ?? now));
  });

export const deleteEntry = (entry: WateringEvent) =>
  commitWithUndo(() => [remove('waterings', entry)]);

export const setThreshold =
  (plant: Plant, dryThresholdG: number | null): AppThunk =>
  (_, __, { repository }) =>
    repository.commit((garden) => [
      put('plants', { ...storedPlant(garden, plant.id), dryThresholdG }),
    ]);
