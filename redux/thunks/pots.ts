import { put, recordsIn, remove, withId } from '@/db/garden';
import type { PastPot, Plant } from '@/types/records';
import { storedPlant } from '../changes/common';
import { joinChanges } from '../changes/pots';
import type { AppThunk } from '../store';
import { commitWithUndo } from './undo';

/** Joins a past pot to the one after it, under one threshold. */
export const deleteRepot = (repot: PastPot, thresholdG: number | null) =>
  commitWithUndo((garden) => joinChanges(garden, repot, thresholdG));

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
