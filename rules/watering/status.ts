import { withoutFloatNoise } from '@/rules/input/numberText';
import type { WateringEvent } from '@/types/records';
import { DAY_MS } from '@/utils/days';
import { GRAM_TOLERANCE, measureLoss, weighingBefore } from './dailyLoss';

const WORST_FIRST = ['now', 'soon', 'ok', 'unknown'] as const;
export type Status = (typeof WORST_FIRST)[number];

export const STATUS_WORDS: Record<Status, string> = {
  now: 'Water now',
  soon: 'Water soon',
  ok: 'OK',
  unknown: 'Unknown',
};

export const SOON_FACTOR = 1.15;
const STALE_AFTER_MS = 7 * DAY_MS;
// A pot that loses next to nothing must still get a date that a calendar can show.
const LONGEST_DRYING_DAYS = 36_500;

export function statusOfWeight(weightG: number | null, thresholdG: number | null): Status {
  if (weightG === null || thresholdG === null) return 'unknown';
  if (weightG <= thresholdG + GRAM_TOLERANCE) return 'now';
  return weightG <= thresholdG * SOON_FACTOR + GRAM_TOLERANCE ? 'soon' : 'ok';
}

export const worstStatus = (statuses: readonly Status[]) =>
  WORST_FIRST.find((status) => statuses.includes(status)) ?? 'unknown';

interface Drying {
  dailyLossG: number;
  thresholdG: number;
}

export interface WeightPoint {
  at: number;
  weightG: number;
}

/** When a pot that weighed this much reaches the threshold. */
function timeDry({ at, weightG }: WeightPoint, { thresholdG, dailyLossG }: Drying) {
  if (statusOfWeight(weightG, thresholdG) === 'now') return at;
  const days = Math.min((weightG - thresholdG) / dailyLossG, LONGEST_DRYING_DAYS);
  return at + Math.round(days * DAY_MS);
}

function weightAt(time: number, from: WeightPoint, drying: Drying | null) {
  if (!drying) return from.weightG;
  if (time >= timeDry(from, drying)) return Math.min(from.weightG, drying.thresholdG);
  return from.weightG - (drying.dailyLossG * (time - from.at)) / DAY_MS;
}

/** The weight before and after each entry, from the weighing at `first` up to the next one. */
export function followReading(
  entries: readonly WateringEvent[],
  first: number,
  drying: Drying | null,
) {
  const readingG = entries[first]!.weightBeforeG!;
  const points: WeightPoint[] = [];
  let point = { at: entries[first]!.at, weightG: readingG };
  let largestMl = 0;
  for (let index = first; index === first || entries[index]?.weightBeforeG === null; index++) {
    const { at, waterMl } = entries[index]!;
    const beforeG = weightAt(at, point, drying);
    largestMl = Math.max(largestMl, waterMl ?? 0);
    point = { at, weightG: Math.min(beforeG + (waterMl ?? 0), readingG + largestMl) };
    points.push({ at, weightG: beforeG }, point);
  }
  return points;
}

/** All that the entries say about a pot, up to the last of them. It does not depend on the clock. */
export function readPot(entries: readonly WateringEvent[], thresholdG: number | null) {
  const { dailyLossG, weighingsNeeded } = measureLoss(entries);
  const drying = dailyLossG !== null && thresholdG !== null ? { dailyLossG, thresholdG } : null;
  const reading = weighingBefore(entries, entries.length);
  const latest = reading < 0 ? null : followReading(entries, reading, drying).at(-1)!;
  return {
    thresholdG,
    dailyLossG,
    weighingsNeeded,
    drying,
    /** The estimate just after the last entry. */
    latest,
    lastWeighing: entries[reading] ?? null,
    lastWatering: entries.findLast((entry) => entry.waterMl !== null) ?? null,
    dueAt: latest && drying ? timeDry(latest, drying) : null,
  };
}

export type Pot = ReturnType<typeof readPot>;

export interface Outlook {
  status: Status;
  estimateG: number | null;
  /** Whether the estimate was read, worked out, or has stopped falling at the threshold. */
  basis: 'read' | 'estimated' | 'floor';
  /** Why the status is unknown. */
  missing: 'threshold' | 'weight' | 'recentWeight' | null;
}

export function outlookOf(pot: Pot, clock: number): Outlook {
  const { latest, drying, thresholdG, dueAt, lastWeighing } = pot;
  if (!latest) {
    const missing = thresholdG === null ? 'threshold' : 'weight';
    return { status: 'unknown', estimateG: null, basis: 'read', missing };
  }
  // The clock ticks by the minute, so it can be behind an entry that was just saved.
  const now = Math.max(clock, latest.at);
  const estimateG = withoutFloatNoise(weightAt(now, latest, drying));
  const isDue = dueAt !== null && now >= dueAt;
  const isAsRead =
    latest.at === lastWeighing?.at &&
    estimateG === (lastWeighing.weightAfterG ?? lastWeighing.weightBeforeG);
  const hasDried = isDue && now > latest.at && estimateG === withoutFloatNoise(thresholdG!);
  const basis = hasDried ? 'floor' : isAsRead ? 'read' : 'estimated';

  let status = statusOfWeight(estimateG, thresholdG);
  // The gram tolerance must not turn the icon before the suggested time.
  if (dueAt !== null && !isDue && status === 'now') status = 'soon';
  if (status === 'ok' && !drying && now - latest.at > STALE_AFTER_MS) {
    return { status: 'unknown', estimateG, basis, missing: 'recentWeight' };
  }
  return { status, estimateG, basis, missing: thresholdG === null ? 'threshold' : null };
}

/** The status that a logged reading had, by the threshold of its day. */
export const statusOfEntry = (entry: WateringEvent, presentThresholdG: number | null) =>
  statusOfWeight(entry.weightBeforeG, entry.thresholdG ?? presentThresholdG);
