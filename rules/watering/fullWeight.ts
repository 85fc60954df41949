// How much a pot holds, and whether a visit's water was more than that.
import { HOUR_MS } from '@/utils/days';
import { GRAM_TOLERANCE } from './entries';
import type { Visit } from './visits';

const FULL_VISITS = 3;
const USUAL_VISITS = 10;
const VISITS_BEFORE_SUSPICION = 2;
const UNUSUAL_FACTOR = 1.5;
const HABIT_AFTER_MS = 12 * HOUR_MS;

/** A pot's watered visits that were no flush, oldest first. */
export interface Fillings {
  poursMl: number[];
  /** The weight after each that had a weight and ended above the threshold. */
  fullsG: number[];
  /** The time of the last watered visit, if that was a flush with no answer. */
  suspectedAt: number | null;
}

/** A flush that the grower named, one that is suspected, or a second such that counts in full. */
export type Overflow = 'answered' | 'suspected' | 'habit' | null;

export const countsAsFlush = (overflow: Overflow) => overflow !== null && overflow !== 'habit';

/** The largest of the last few, or 0. */
export const largestOfLast = (values: readonly number[], count: number) =>
  Math.max(0, ...values.slice(-count));

export const fullWeight = ({ fullsG }: Fillings) => largestOfLast(fullsG, FULL_VISITS) || null;

/** What the pot weighed ahead of all of the visit's water, if it was weighed then. */
export const weighedFirst = ({ firstG, aheadMl }: Visit) => (aheadMl === 0 ? firstG : null);

function isUnusual({ poursMl }: Fillings, waterMl: number) {
  const usualAtLeast = (waterMl - GRAM_TOLERANCE) / UNUSUAL_FACTOR;
  return (
    poursMl.length >= VISITS_BEFORE_SUSPICION &&
    // The visit before is enough to clear nearly all of them.
    poursMl[poursMl.length - 1]! < usualAtLeast &&
    largestOfLast(poursMl, USUAL_VISITS) < usualAtLeast
  );
}

/** It goes by what was known when the water was poured: weighing the drained pot clears no flush. */
export function overflowOf(fillings: Fillings, visit: Visit): Overflow {
  const { at, waterMl, isFlush } = visit;
  if (isFlush !== undefined) return isFlush ? 'answered' : null;
  if (!isUnusual(fillings, waterMl)) return null;
  const [beforeG, fullG] = [weighedFirst(visit), fullWeight(fillings)];
  if (beforeG && fullG && beforeG + waterMl <= fullG + GRAM_TOLERANCE) return null;
  const isRepeated = at - (fillings.suspectedAt ?? at) >= HABIT_AFTER_MS;
  return isRepeated && waterMl <= (fullG ?? Infinity) + GRAM_TOLERANCE ? 'habit' : 'suspected';
}
