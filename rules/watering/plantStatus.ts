import type { Crop, Plant } from '@/types/records';
import { checkDay, dayNumber, learnedRhythm, respiteDays } from './checkDay';
import { estimateAt, type Estimate } from './estimate';
import type { LogSummary } from './logSummary';

const WORST_FIRST = ['now', 'soon', 'check', 'ok', 'unknown', 'archived'] as const;

/** The dryness, unless the plant is to check or archived. */
export type Need = (typeof WORST_FIRST)[number];

export const isDue = (need: Need) => need === 'now' || need === 'soon' || need === 'check';

/** All that the icon, the cards and the banner say of a plant. Days are counted from today. */
export interface PlantStatus extends Estimate {
  plant: Plant;
  summary: LogSummary;
  need: Need;
  /** Null for a plant that is never to be checked. */
  rhythmDays: number | null;
  /** Whether that is what the grower has been seen to do. */
  isUsual: boolean;
  dueInDays: number | null;
  checkInDays: number | null;
  /** From 0 on the day of its last watering to 1 on its check day. */
  towardCheck: number | null;
}

const ARCHIVED: Omit<PlantStatus, 'plant' | 'summary'> = {
  dryness: 'unknown',
  estimateG: null,
  basis: 'read',
  missing: null,
  dueAt: null,
  need: 'archived',
  rhythmDays: null,
  isUsual: false,
  dueInDays: null,
  checkInDays: null,
  towardCheck: null,
};

export function statusOf(
  plant: Plant,
  crop: Crop | undefined,
  summary: LogSummary,
  now: number,
  firstCheckDays: number | undefined,
): PlantStatus {
  if (plant.archived || crop?.archived) return { plant, summary, ...ARCHIVED };
  const estimate = estimateAt(summary, now);
  const { dryness, dueAt } = estimate;
  const today = dayNumber(now);
  const { days: rhythmDays, isUsual } = plant.rhythm
    ? { days: plant.rhythm === 'never' ? null : plant.rhythm, isUsual: false }
    : learnedRhythm(summary, firstCheckDays);
  const hasSuggestion = dueAt !== null;
  const dueInDays = hasSuggestion ? dayNumber(dueAt) - today : null;
  const checkInDays =
    rhythmDays === null
      ? null
      : checkDay(plant, crop, summary, { rhythmDays, hasSuggestion, now }) - today;
  const need = checkInDays !== null && checkInDays <= 0 && !isDue(dryness) ? 'check' : dryness;
  const dryDays = summary.lastWatering && today - dayNumber(summary.lastWatering.at);
  const towardCheck =
    dryDays === null || checkInDays === null
      ? null
      : dryDays / (dryDays + Math.max(checkInDays, 0));
  const days = { rhythmDays, isUsual, dueInDays, checkInDays, towardCheck };
  return { plant, summary, ...estimate, need, ...days };
}

/** In how many days the plant wants water or a look, whichever comes first. */
export const nextInDays = ({ dueInDays, checkInDays }: PlantStatus) =>
  Math.min(dueInDays ?? Infinity, checkInDays ?? Infinity);

/** Worst first, and among equals the one whose day comes first. */
export function compareStatuses(a: PlantStatus, b: PlantStatus) {
  if (a.need !== b.need) return WORST_FIRST.indexOf(a.need) - WORST_FIRST.indexOf(b.need);
  return nextInDays(a) - nextInDays(b) || 0;
}

/** Whether "Still moist" would move the plant's next day. */
export const canPutOff = ({ need, dryness, dueAt, rhythmDays, checkInDays }: PlantStatus) =>
  need === 'check' ||
  (!isDue(dryness) &&
    dueAt === null &&
    rhythmDays !== null &&
    checkInDays! < respiteDays(rhythmDays));
