import { DAY_MS, HOUR_MS } from '@/utils/days';
import { GRAM_TOLERANCE } from './entries';
import { largestOfLast } from './fullWeight';

export const INTERVALS_NEEDED = 3;
export const SHORTEST_INTERVAL_MS = 12 * HOUR_MS;
const SHORTEST_BREAK_MS = 7 * DAY_MS;
export const SHORTEST_SEASON_MS = 30 * DAY_MS;
// A pot that loses next to nothing must still get a date that a calendar can show.
const LONGEST_DRYING_DAYS = 36_500;

export interface WeightPoint {
  at: number;
  weightG: number;
}

/** A plant's intervals between weighed visits, through all of its pots, oldest first. */
export interface Intervals {
  /** The length of each, counted or not. */
  spansMs: number[];
  counted: { lossG: number; ms: number }[];
}

/** `lossG` is null where it cannot be told. */
export function addInterval({ spansMs, counted }: Intervals, lossG: number | null, ms: number) {
  const isBreak =
    ms > SHORTEST_BREAK_MS &&
    spansMs.length > 0 &&
    ms > 2 * largestOfLast(spansMs, INTERVALS_NEEDED);
  if (!isBreak && lossG !== null && lossG > -GRAM_TOLERANCE) counted.push({ lossG, ms });
  spansMs.push(ms);
}

/** Null with too few intervals, and for a pot that lost nothing in them. */
export function dailyLoss({ counted }: Intervals) {
  if (counted.length < INTERVALS_NEEDED) return null;
  let lossG = 0;
  let totalMs = 0;
  let lastsMs = SHORTEST_SEASON_MS;
  for (let index = counted.length - INTERVALS_NEEDED; index < counted.length; index++) {
    const interval = counted[index]!;
    lossG += interval.lossG;
    totalMs += interval.ms;
    lastsMs = Math.max(lastsMs, 2 * interval.ms);
  }
  // `lastsMs` is how long after the last weighing it can be trusted.
  return lossG > GRAM_TOLERANCE ? { gramsADay: lossG / (totalMs / DAY_MS), lastsMs } : null;
}

/** When a pot that weighed this much reaches the threshold. */
export function timeDry({ at, weightG }: WeightPoint, thresholdG: number, gramsADay: number) {
  if (weightG <= thresholdG + GRAM_TOLERANCE) return at;
  const days = Math.min((weightG - thresholdG) / gramsADay, LONGEST_DRYING_DAYS);
  return at + Math.round(days * DAY_MS);
}

/** Drying stops at the threshold, and a lighter reading stays as read. */
export const weightAt = (time: number, from: WeightPoint, thresholdG: number, gramsADay: number) =>
  time >= timeDry(from, thresholdG, gramsADay)
    ? Math.min(from.weightG, thresholdG)
    : from.weightG - (gramsADay * (time - from.at)) / DAY_MS;
