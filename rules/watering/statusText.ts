import { roughWeightText, weightText, type Notation } from '@/rules/input/units';
import { capitalise, count, relativeDayText } from '@/utils/wording';
import { dailyLoss, INTERVALS_NEEDED } from './dailyLoss';
import type { Estimate } from './estimate';
import type { LogSummary } from './logSummary';
import type { Need, PlantStatus } from './plantStatus';

export const NEED_WORDS: Record<Need, string> = {
  now: 'Water now',
  soon: 'Water soon',
  check: 'To check',
  ok: 'OK',
  unknown: 'Unknown',
  archived: 'Archived',
};

export const THRESHOLD_HELP =
  'Weigh the pot when its soil is dry enough to water: that weight is the dry threshold.';

export const MISSING_ACTIONS = {
  threshold: 'Set dry threshold',
  weight: 'Weigh the pot',
  recentWeight: 'Weigh again',
};

export const dotted = (...parts: (string | null | undefined | false)[]) =>
  parts.filter(Boolean).join(' · ');

export function estimateText({ estimateG, basis }: Estimate, notation: Notation) {
  if (estimateG === null) return 'Not known';
  if (basis === 'estimated') return `≈ ${roughWeightText(estimateG, notation)}`;
  return weightText(estimateG, notation) + (basis === 'floor' ? ' or less' : '');
}

export const inDaysText = (days: number) =>
  days === 0 ? 'today' : days === 1 ? 'tomorrow' : `in ${days} days`;

const overdueText = (days: number) => `${count(-days, 'day')} overdue`;

function dueText({ dryness, dueInDays }: PlantStatus) {
  if (dueInDays === null) return null;
  if (dueInDays < 0) return overdueText(dueInDays);
  return dryness === 'now' ? 'due now' : `due ${inDaysText(dueInDays)}`;
}

/** The check day, where it is what the plant goes by. */
export function checkText({ need, checkInDays, dueInDays }: PlantStatus) {
  if (checkInDays === null) return null;
  if (need === 'check') return checkInDays < 0 ? overdueText(checkInDays) : null;
  const comesFirst = need === 'ok' && dueInDays !== null && checkInDays < dueInDays;
  return need === 'unknown' || comesFirst ? `check ${inDaysText(checkInDays)}` : null;
}

/** When the plant is due or, with no suggestion, how old the reading is. */
export const timingText = (status: PlantStatus, today: string) => {
  const { weighing } = status.summary;
  return dueText(status) ?? (weighing && `weighed ${relativeDayText(weighing.at, today)}`);
};

/** "≈ 850 g · due tomorrow". Empty for a pot that was never weighed. */
export const weightLine = (status: PlantStatus, notation: Notation, today: string) =>
  capitalise(
    dotted(status.estimateG !== null && estimateText(status, notation), timingText(status, today)),
  );

/** The one day that matters, for a card. */
export function nextText(status: PlantStatus) {
  const { need, dueInDays } = status;
  const isSaid = need === 'check' || (need === 'now' && dueInDays === 0);
  return checkText(status) ?? (isSaid ? null : dueText(status));
}

/** "Watered 9 days ago · usually every 7". A suggested date says more than the rhythm does. */
export function wateredText(status: PlantStatus, today: string) {
  const { lastWatering, count: entries } = status.summary;
  if (!lastWatering) return 'Not watered yet';
  const { rhythmDays, dueAt, need } = status;
  const watered = `Watered ${relativeDayText(lastWatering.at, today)}`;
  // Nothing is usual yet on the day of the first entry.
  if (entries === 1 && watered.endsWith('today')) return watered;
  if (rhythmDays === null || (dueAt !== null && need !== 'check')) return watered;
  const days = watered.endsWith('days ago') ? rhythmDays : `${rhythmDays} days`;
  return dotted(watered, `usually every ${rhythmDays === 1 ? 'day' : days}`);
}

export function whyNoSuggestion(summary: LogSummary) {
  const needed = INTERVALS_NEEDED - summary.counted.length;
  if (needed > 0) {
    const weighings = count(needed + (summary.weighing ? 0 : 1), 'more weighing');
    return `A suggested date needs ${weighings}, at least 12 hours apart.`;
  }
  if (!dailyLoss(summary)) {
    return 'The pot lost no weight between its last weighings, so there is no suggested date.';
  }
  if (summary.pot.thresholdG === null) return 'A suggested date needs a dry threshold.';
  return summary.weighing
    ? 'Pots dry faster or slower with the seasons, so a suggested date needs a new weighing.'
    : 'One weighing of the new pot brings the suggested date back.';
}

/** What a pot's icon lacks. Nothing is asked of a plant that has neither a weight nor a threshold. */
export const offerText = ({ missing, estimateG }: PlantStatus) =>
  missing && (missing !== 'threshold' || estimateG !== null) ? MISSING_ACTIONS[missing] : null;

export const rhythmText = (days: number | null) =>
  days === null ? 'never' : days === 1 ? 'every day' : `every ${days} days`;
