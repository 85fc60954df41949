import type { Crop, Plant } from '@/types/records';
import { checkDay, dayNumber, respiteDays, rhythmOf } from './checkDay';
import type { History } from './history';
import { weightOutlook, type WeightOutlook } from './status';

export const WORST_FIRST = ['now', 'soon', 'check', 'ok', 'unknown', 'archived'] as const;

/** The status by weight, unless the plant is to check or archived. */
export type Need = (typeof WORST_FIRST)[number];

export const isDue = (need: Need) => need === 'now' || need === 'soon' || need === 'check';

/** All that the icon, the cards and the banner say of a plant. Days are counted from today. */
export interface Outlook extends WeightOutlook {
  need: Need;
  rhythmDays: number | null;
  dueInDays: number | null;
  checkInDays: number | null;
}

const ARCHIVED: Outlook = {
  status: 'unknown',
  estimateG: null,
  basis: 'read',
  missing: null,
  dueAt: null,
  need: 'archived',
  rhythmDays: null,
  dueInDays: null,
  checkInDays: null,
};

export function outlookOf(
  plant: Plant,
  crop: Crop | undefined,
  history: History,
  now: number,
): Outlook {
  if (plant.archived || crop?.archived) return ARCHIVED;
  const { status, estimateG, basis, missing, dueAt } = weightOutlook(history.tally, now);
  const today = dayNumber(now);
  const rhythmDays = rhythmOf(plant, history);
  const hasSuggestion = dueAt !== null;
  const dueInDays = hasSuggestion ? dayNumber(dueAt) - today : null;
  const checkInDays =
    rhythmDays === null
      ? null
      : checkDay(plant, crop, history, { rhythmDays, hasSuggestion, now }) - today;
  const need = checkInDays !== null && checkInDays <= 0 && !isDue(status) ? 'check' : status;
  return { status, estimateG, basis, missing, dueAt, need, rhythmDays, dueInDays, checkInDays };
}

/** In how many days the plant wants water or a look, whichever comes first. */
export const nextInDays = ({ dueInDays, checkInDays }: Outlook) =>
  Math.min(dueInDays ?? Infinity, checkInDays ?? Infinity);

/** Worst first, and among equals the one whose day comes first. */
export function compareOutlooks(a: Outlook, b: Outlook) {
  if (a.need !== b.need) return WORST_FIRST.indexOf(a.need) - WORST_FIRST.indexOf(b.need);
  return nextInDays(a) - nextInDays(b) || 0;
}

/** Whether "Still moist" would move the plant's next day. */
export const canPutOff = ({ need, status, dueAt, rhythmDays, checkInDays }: Outlook) =>
  need === 'check' ||
  (!isDue(status) &&
    dueAt === null &&
    rhythmDays !== null &&
    checkInDays! < respiteDays(rhythmDays));
