import { put, recordsIn, remove, withId, type Change, type Garden } from '@/db/garden';
import type { PotChange } from '@/rules/watering/potForm';
import type { PastPot, Plant, WateringEvent } from '@/types/records';
import { newId } from '@/utils/newId';
import type { AppThunk } from '../store';
import { storedPlant } from './changes';
import { commitWithUndo } from './undo';

/** Corrects the pot that the stored `plant` was in at `at`, or starts a new one then. */
export function potChanges(garden: Garden, plant: Plant, at: number, change: PotChange): Change[] {
  const pastPots = recordsIn(garden, 'pastPots', plant.id);
  const past = pastPots.find(({ until }) => at < until);
  const oldG = (past ?? plant).dryThresholdG;
  const dryThresholdG = change.thresholdG;
  const left = {
    id: newId(),
    plantId: plant.id,
    until: change.newPotFrom ?? at,
    dryThresholdG: oldG,
  };
  const leaves = change.isNewPot && !pastPots.some(({ until }) => until === left.until);
  const corrected = past
    ? put('pastPots', { ...past, dryThresholdG })
    : put('plants', { ...plant, dryThresholdG });
  return [
    ...(leaves ? [put('pastPots', left)] : []),
    ...(dryThresholdG === oldG ? [] : [corrected]),
  ];
}

/** A repot goes with the entry that it was logged with, unless that would pass another. */
export function movedRepotChanges(garden: Garden, entry: WateringEvent, to: number) {
  const pots = recordsIn(garden, 'pastPots', entry.plantId);
  const place = pots.findIndex(({ until }) => until === entry.at);
  const [before, repot, after] = [pots[place - 1], pots[place], pots[place + 1]];
  const isBetween = to > (before?.until ?? -Infinity) && to < (after?.until ?? Infinity);
  return repot && isBetween && to !== entry.at ? [put('pastPots', { ...repot, until: to })] : [];
}

/** Joins a past pot to the one after it, under one threshold. */
export const deleteRepot = (pot: PastPot, thresholdG: number | null) =>
  commitWithUndo((garden) => {
    const plant = storedPlant(garden, pot.plantId);
    return [remove('pastPots', pot), ...potChanges(garden, plant, pot.until, { thresholdG })];
  });

/** Puts back thresholds and pots that were saved with other edits, and leaves those edits. */
export const restorePots =
  (earlier: readonly { plant: Plant; pastPots: readonly PastPot[] }[]): AppThunk =>
  (_, __, { repository }) =>
    repository.commit((garden) =>
      earlier.flatMap(({ plant: { id, dryThresholdG }, pastPots }) => [
        put('plants', { ...storedPlant(garden, id), dryThresholdG }),
        ...recordsIn(garden, 'pastPots', id)
          .filter((pot) => !withId(pastPots, pot.id))
          .map((pot) => remove('pastPots', pot)),
      ]),
    );
