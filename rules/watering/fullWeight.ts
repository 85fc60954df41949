// How much a pot holds, and how much of a visit's water it kept.
import { GRAM_TOLERANCE } from './entries';
import type { Visit } from './visits';

export const FULL_VISITS = 3;
export const USUAL_VISITS = 10;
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

export const isUnusual = ({ poursMl }: Fillings, waterMl: number) =>
  poursMl.length >= VISITS_BEFORE_FLOODS &&
  waterMl - GRAM_TOLERANCE > 2 * largestOfLast(poursMl, USUAL_VISITS);

/** A flood is a flush or a typo. Gives the largest usual amount for one, and else null. */
export function usualIfFlood({ poursMl, fullsG }: Fillings, waterMl: number) {
  if (fullsG.length === 0 || poursMl.length < VISITS_BEFORE_FLOODS) return null;
  // The visit before is enough to clear nearly all of them.
  if (waterMl <= 2 * poursMl[poursMl.length - 1]! && waterMl <= fullsG[fullsG.length - 1]!)
    return null;
  const usualMl = largestOfLast(poursMl, USUAL_VISITS);
  const mostMl = Math.min(2 * usualMl, largestOfLast(fullsG, FULL_VISITS));
  return waterMl > mostMl + GRAM_TOLERANCE ? usualMl : null;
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
