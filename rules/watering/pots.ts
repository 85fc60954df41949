import type { PastPot, Plant, WateringEvent } from '@/types/records';
import { withoutId } from '@/utils/lists';
import { firstIndex } from '@/utils/order';
import { within } from '@/utils/timeRange';
import { GRAM_TOLERANCE } from './entries';
import { VISIT_MS } from './visits';

// No pot dries to much less than its threshold.
const LIGHTEST_SHARE = 0.8;

/** One of the pots that a plant has lived in, from `from` up to just before `until`. */
export interface Pot {
  from: number;
  until: number;
  thresholdG: number | null;
  /** The entry that it was logged with. */
  entryId?: string | null;
}

/** A plant's entries and pots, each in order of time. The pots cover all of time. */
export interface PlantLog {
  entries: readonly WateringEvent[];
  pots: readonly Pot[];
}

export function potsOf(plant: Pick<Plant, 'dryThresholdG'>, pastPots: readonly PastPot[]) {
  const pots: Pot[] = [];
  let start: Pick<Pot, 'from' | 'entryId'> = { from: -Infinity };
  for (const { until, dryThresholdG, entryId } of pastPots) {
    pots.push({ ...start, until, thresholdG: dryThresholdG });
    start = { from: until, entryId };
  }
  pots.push({ ...start, until: Infinity, thresholdG: plant.dryThresholdG });
  return pots;
}

export const potStartedBy = (pots: readonly Pot[], entry: WateringEvent | undefined) =>
  entry && pots.find(({ entryId }) => entryId === entry.id);

/** A form corrects an entry together with its repot, so it starts from the pots without that. */
export function potsWithout(pots: readonly Pot[], entry: WateringEvent | undefined) {
  const started = potStartedBy(pots, entry);
  if (!started) return pots;
  return pots.flatMap((pot, index) =>
    pot === started ? [] : pots[index + 1] === started ? { ...pot, until: started.until } : pot,
  );
}

export const logWithout = (log: PlantLog, entry: WateringEvent | undefined): PlantLog =>
  entry ? { entries: withoutId(log.entries, entry.id), pots: potsWithout(log.pots, entry) } : log;

export const potAt = (pots: readonly Pot[], at: number) => pots.find((pot) => at < pot.until)!;

/** How many entries there are up to and including this instant. */
export const countUntil = (entries: readonly WateringEvent[], at: number) =>
  (entries.at(-1)?.at ?? at) <= at ? entries.length : firstIndex(entries, (entry) => entry.at > at);

const readingsIn = ({ entries }: PlantLog, { from, until }: Pot) =>
  within(entries, { from, to: until - 1 }).filter((entry) => entry.weightBeforeG !== null);

/** A grower may weigh a new pot first, and say that it is new only then. */
export function readingJustBefore(log: PlantLog, at: number, newThresholdG: number | null) {
  const reading = readingsIn(log, potAt(log.pots, at)).findLast((entry) => entry.at < at);
  if (!reading || at - reading.at > VISIT_MS) return undefined;
  return reading.weightBeforeG! >= LIGHTEST_SHARE * (newThresholdG ?? 0) ? reading : undefined;
}

/** For the pots on both sides of a repot, once joined. One that was never weighed has no say. */
export function joinedThreshold(log: PlantLog, repot: PastPot) {
  const later = potAt(log.pots, repot.until);
  const [earlierG, laterG] = [repot.dryThresholdG, later.thresholdG];
  return readingsIn(log, later).length > 0 ? (laterG ?? earlierG) : (earlierG ?? laterG);
}

/** So large a change on a pot with readings may mean a new pot, which leaves the past alone. */
export function mayBeNewPot(log: PlantLog, at: number, thresholdG: number | null) {
  const pot = potAt(log.pots, at);
  const oldG = pot.thresholdG;
  if (oldG === null || thresholdG === null) return false;
  return (
    Math.abs(thresholdG - oldG) > oldG / 10 + GRAM_TOLERANCE && readingsIn(log, pot).length > 0
  );
}
