import type { PastPot, Plant, WateringEvent } from '@/types/records';
import { firstIndex } from '@/utils/order';
import { GRAM_TOLERANCE } from './entries';

/** One of the pots that a plant has lived in, from `from` up to just before `until`. */
export interface Pot {
  from: number;
  until: number;
  thresholdG: number | null;
}

/** A plant's entries and pots, each in order of time. The pots cover all of time. */
export interface PlantLog {
  entries: readonly WateringEvent[];
  pots: readonly Pot[];
}

export function potsOf(plant: Pick<Plant, 'dryThresholdG'>, pastPots: readonly PastPot[]) {
  const pots: Pot[] = [];
  let from = -Infinity;
  for (const { until, dryThresholdG } of pastPots) {
    pots.push({ from, until, thresholdG: dryThresholdG });
    from = until;
  }
  pots.push({ from, until: Infinity, thresholdG: plant.dryThresholdG });
  return pots;
}

export const potAt = (pots: readonly Pot[], at: number) => pots.find((pot) => at < pot.until)!;

/** How many entries there are up to and including this instant. */
export const countUntil = (entries: readonly WateringEvent[], at: number) =>
  (entries.at(-1)?.at ?? at) <= at ? entries.length : firstIndex(entries, (entry) => entry.at > at);

/** So large a change on a pot with readings may mean a new pot, which leaves the past alone. */
export function mayBeNewPot({ entries, pots }: PlantLog, at: number, thresholdG: number | null) {
  const { from, until, thresholdG: oldG } = potAt(pots, at);
  if (oldG === null || thresholdG === null) return false;
  return (
    Math.abs(thresholdG - oldG) > oldG / 10 + GRAM_TOLERANCE &&
    entries.some((entry) => entry.at >= from && entry.at < until && entry.weightBeforeG !== null)
  );
}
