// What the log says about an entry while it is typed. `earlier` is the history before it.
import { LIMITS } from '@/rules/input/limits';
import { withoutFloatNoise } from '@/rules/input/numberText';
import type { WateringEvent } from '@/types/records';
import { fullWeight } from './fullWeight';
import { readHistory, tallyWith, wateringBefore, type History } from './history';
import { withPotChange, type PotChange } from './potForm';
import { countUntil, logWithout, type PlantLog } from './pots';
import { statusOfWeight } from './status';
import { VISIT_MS } from './visits';

/** The water of the last visit that was no flood or, while that visit lasts, of its last pour. */
export function lastAmount({ log, tally: { lastPour } }: History, at: number) {
  if (!lastPour) return null;
  if (at - lastPour.startedAt <= VISIT_MS) {
    return log.entries[wateringBefore(log.entries, lastPour.end)]!.waterMl;
  }
  return Math.min(withoutFloatNoise(lastPour.waterMl), LIMITS.waterMl);
}

/** The water that brings the pot back to its full weight. */
export function refillAmount(earlier: History, weightG: number) {
  const ml = Number(((fullWeight(earlier.tally) ?? 0) - weightG).toFixed(9));
  return ml >= 1 && ml <= LIMITS.waterMl ? ml : null;
}

/** What the icon would have shown for the entry's weighing, before its water. */
export function statusOfReading(earlier: History, entry: WateringEvent) {
  if (entry.weightBeforeG === null) return 'unknown';
  return statusOfWeight(entry.weightBeforeG, tallyWith(earlier, { ...entry, waterMl: null }));
}

/** The history ahead of an entry at `at`, in the pot that its form describes. */
export function historyBefore(
  present: History,
  at: number,
  potChange?: PotChange,
  replaces?: WateringEvent,
) {
  const { entries, pots } = logWithout(present.log, replaces);
  const log = { entries, pots: potChange ? withPotChange(pots, at, potChange) : pots };
  return readHistory(log, at, undefined, present);
}

/** How a stored entry looked in its own time and pot. */
export function judgeEntry(log: PlantLog, entry: WateringEvent) {
  const place = log.entries.lastIndexOf(entry, countUntil(log.entries, entry.at));
  const earlier = readHistory(log, entry.at, Math.max(place, 0));
  const flood = entry.waterMl === null ? null : tallyWith(earlier, entry).flood;
  return { status: statusOfReading(earlier, entry), flood };
}

/** Whether a form should start on the weight: the pot has a threshold, or was weighed last time. */
export const isWeighed = ({ tally: { pot, weighing }, lastWatering }: History) =>
  pot.thresholdG !== null ||
  (weighing !== null && weighing.at >= (lastWatering?.at ?? 0) - VISIT_MS);
