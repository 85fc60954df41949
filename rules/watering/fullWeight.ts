// How much a pot holds, and how much of a visit's water it kept.
import { GRAM_TOLERANCE } from './entries';
import type { Visit } from './visits';

const FULL_VISITS = 3;
const USUAL_VISITS = 10;
const VISITS_BEFORE_FLOODS = 3;

/** A pot's watered visits, oldest first. */
export interface Fillings {
  /** The water of each, but for those heavier than the full weight. */
  poursMl: number[];
  /** The weight after each that had a weight and ended above the threshold. */
  fullsG: number[];
}

/** The largest of the last few, or 0. */
export const largestOfLast = (values: readonly number[], count: number) =>
  Math.max(0, ...values.slice(-count));

export const fullWeight = ({ fullsG }: Fillings) => largestOfLast(fullsG, FULL_VISITS) || null;

const usualAmount = (poursMl: readonly number[]) => largestOfLast(poursMl, USUAL_VISITS);

export function isUnusual({ poursMl }: Fillings, waterMl: number) {
  // The visit before is enough to clear nearly all of them.
  if (poursMl.length < VISITS_BEFORE_FLOODS || waterMl <= 2 * poursMl[poursMl.length - 1]!)
    return false;
  return waterMl - GRAM_TOLERANCE > 2 * usualAmount(poursMl);
}

const outweighsPot = ({ fullsG }: Fillings, waterMl: number) =>
  waterMl > fullsG[fullsG.length - 1]! &&
  waterMl - GRAM_TOLERANCE > largestOfLast(fullsG, FULL_VISITS);

/** A flood is a flush or a typo. Gives the largest usual amount for one, and else null. */
export function usualIfFlood(fillings: Fillings, waterMl: number) {
  const { poursMl, fullsG } = fillings;
  if (fullsG.length === 0 || poursMl.length < VISITS_BEFORE_FLOODS) return null;
  return isUnusual(fillings, waterMl) || outweighsPot(fillings, waterMl)
    ? usualAmount(poursMl)
    : null;
}

/** A flood, with only the water that counts: the usual amount, or what fills the pot. */
export function drained(flood: Visit, usualMl: number, fullG: number): Visit {
  if (!flood.weighing) return { ...flood, waterMl: Math.min(flood.waterMl, usualMl) };
  const aheadMl = Math.min(flood.aheadMl, usualMl);
  const beforeG = flood.firstG! - aheadMl;
  const waterMl = Math.min(flood.waterMl, Math.max(usualMl, fullG - beforeG));
  // What the scale read stands, so only water since the last weighing can be left out.
  const roomMl = Math.max(beforeG + waterMl - flood.weighing.weightBeforeG!, 0);
  return { ...flood, aheadMl, waterMl, sinceMl: Math.min(flood.sinceMl, roomMl) };
}
