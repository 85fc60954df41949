import type { WateringEvent } from '@/types/records';
import { DAY_MS, HOUR_MS } from '@/utils/days';
import { sum } from '@/utils/lists';

const INTERVALS_NEEDED = 3;
const SHORTEST_INTERVAL_MS = 12 * HOUR_MS;

/** Far below any scale's last digit, and far above floating-point noise. */
export const GRAM_TOLERANCE = 1e-7;

type Entries = readonly WateringEvent[];

/** The index of the last weighing before `end`, or -1. */
export function weighingBefore(entries: Entries, end: number) {
  let index = end - 1;
  while (index >= 0 && entries[index]!.weightBeforeG === null) index--;
  return index;
}

/**
 * Intervals chain forward from the first weighing. But a weighing that follows 12 hours with
 * none always starts one, so the chain can be picked up there without reading earlier history.
 */
function chainStartFor(entries: Entries, weighing: number) {
  for (let start = weighing; ;) {
    const previous = weighingBefore(entries, start);
    if (previous < 0 || entries[start]!.at - entries[previous]!.at >= SHORTEST_INTERVAL_MS) {
      return start;
    }
    start = previous;
  }
}

function intervalsBetween(entries: Entries, first: number, last: number) {
  const intervals: { lossG: number; ms: number }[] = [];
  let start = entries[first]!;
  let waterMl = start.waterMl ?? 0;
  for (let index = first + 1; index <= last; index++) {
    const entry = entries[index]!;
    if (entry.weightBeforeG !== null && entry.at - start.at >= SHORTEST_INTERVAL_MS) {
      const lossG = start.weightBeforeG! + waterMl - entry.weightBeforeG;
      if (lossG > -GRAM_TOLERANCE) intervals.push({ lossG, ms: entry.at - start.at });
      start = entry;
      waterMl = 0;
    }
    waterMl += entry.waterMl ?? 0;
  }
  return intervals;
}

/** `entries` are sorted by time. A pot that lost nothing has no daily loss. */
export function measureLoss(entries: Entries) {
  let intervals: ReturnType<typeof intervalsBetween> = [];
  let last = weighingBefore(entries, entries.length);
  const hasWeighing = last >= 0;
  while (intervals.length < INTERVALS_NEEDED) {
    const previous = weighingBefore(entries, last);
    if (previous < 0) break;
    const first = chainStartFor(entries, previous);
    intervals = [...intervalsBetween(entries, first, last), ...intervals].slice(-INTERVALS_NEEDED);
    last = first;
  }
  const weighingsNeeded = INTERVALS_NEEDED - intervals.length + (hasWeighing ? 0 : 1);
  const lossG = sum(intervals.map((interval) => interval.lossG));
  const days = sum(intervals.map((interval) => interval.ms)) / DAY_MS;
  const isKnown = weighingsNeeded === 0 && lossG > GRAM_TOLERANCE;
  return { dailyLossG: isKnown ? lossG / days : null, weighingsNeeded };
}
