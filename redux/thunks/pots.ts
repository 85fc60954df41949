import { put, recordsIn, remove, withId, type Change, type Garden } from '@/db/garden';
import type { PotChange } from '@/rules/watering/potForm';
import { potAt, potsOf } from '@/rules/watering/pots';
import type { PastPot, Plant } from '@/types/records';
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
  const left = { id: newId(), plantId: plant.id, until: at, dryThresholdG: oldG };
  const leaves = change.isNewPot && !pastPots.some(({ until }) => until === at);
  const corrected = past
    ? put('pastPots', { ...past, dryThresholdG })
    : put('plants', { ...plant, dryThresholdG });
  return [
    ...(leaves ? [put('pastPots', left)] : []),
    ...(dryThresholdG === oldG ? [] : [corrected]),
  ];
}

/** Joins a past pot to the one after it, whose threshold holds if it has one. */
export const deleteRepot = (pot: PastPot) =>
  commitWithUndo((garden) => {
    const plant = storedPlant(garden, pot.plantId);
    const next = potAt(potsOf(plant, recordsIn(garden, 'pastPots', plant.id)), pot.until);
    const thresholdG = next.thresholdG ?? pot.dryThresholdG;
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
