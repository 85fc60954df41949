// What the log says about an entry while it is typed. `earlier` is the summary before it.
import { LIMITS } from '@/rules/input/limits';
import { withoutFloatNoise } from '@/rules/input/numberText';
import type { WateringEvent } from '@/types/records';
import { drynessOf } from './estimate';
import { countsAsFlush, fullWeight } from './fullWeight';
import {
  summariseLog,
  summaryWith,
  wateringBefore,
  type LogSoFar,
  type LogSummary,
} from './logSummary';
import { withPotChange, type PotChange } from './potForm';
import { countUntil, logWithout, type PlantLog } from './pots';
import { VISIT_MS } from './visits';

/** The water of the last visit that was no flush or, while that visit lasts, of its last pour. */
export function lastAmount({ log, lastPour }: LogSummary, at: number) {
  if (!lastPour) return null;
  if (at - lastPour.startedAt <= VISIT_MS) {
    return log.entries[wateringBefore(log.entries, lastPour.end)]!.waterMl;
  }
  return Math.min(withoutFloatNoise(lastPour.waterMl), LIMITS.waterMl);
}

/** The water that brings the pot back to its full weight. */
export function refillAmount(earlier: LogSummary, weightG: number) {
  const ml = Number(((fullWeight(earlier) ?? 0) - weightG).toFixed(9));
  return ml >= 1 && ml <= LIMITS.waterMl ? ml : null;
}

/** What the icon would have shown for the entry's weighing, before its water. */
export function drynessOfReading(earlier: LogSoFar, entry: WateringEvent) {
  if (entry.weightBeforeG === null) return 'unknown';
  return drynessOf(entry.weightBeforeG, summaryWith(earlier, { ...entry, waterMl: null }));
}

/** The summary ahead of an entry at `at`, in the pot that its form describes. */
export function summaryBefore(
  present: LogSummary,
  at: number,
  potChange?: PotChange,
  replaces?: WateringEvent,
) {
  const { entries, pots } = logWithout(present.log, replaces);
  const log = { entries, pots: potChange ? withPotChange(pots, at, potChange) : pots };
  return summariseLog(log, at);
}

/** How a stored entry looked in its own time and pot. */
export function judgeEntry(log: PlantLog, entry: WateringEvent) {
  const place = log.entries.lastIndexOf(entry, countUntil(log.entries, entry.at));
  const earlier = { log, count: Math.max(place, 0) };
  const after = entry.waterMl === null ? null : summaryWith(earlier, entry);
  const isFlush = after !== null && countsAsFlush(after.overflow);
  const drainedG = isFlush ? after.latest?.weightG : undefined;
  return { dryness: drynessOfReading(earlier, entry), isFlush, drainedG };
}

/** How the water of an entry counts, where that is not as usual. `after` is the summary with it. */
export function flushText({ overflow, weighing, latest }: LogSummary, isFlush?: boolean) {
  const next = weighing && !latest ? ' Weigh it once it has drained.' : '';
  if (overflow === 'answered') return `A flush: what the pot cannot hold runs off.${next}`;
  if (overflow === 'suspected') {
    return `Typo, or a flush? Far more than usual, so it counts as a flush.${next}`;
  }
  if (overflow === 'habit') {
    return 'Far more than usual again, so it counts in full, as the plant’s new amount.';
  }
  return isFlush === false ? 'It stayed in, so it is no flush.' : null;
}

/** Whether a form should start on the weight: the pot has a threshold, or was weighed last time. */
export const isWeighed = ({ pot, weighing, lastWatering }: LogSummary) =>
  pot.thresholdG !== null ||
  (weighing !== null && weighing.at >= (lastWatering?.at ?? 0) - VISIT_MS);
