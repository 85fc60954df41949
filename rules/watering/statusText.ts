import { roughWeightText, weightText, type Notation } from '@/rules/input/units';
import { capitalise, count, dotted, relativeDayText } from '@/utils/wording';
import { dailyLoss, INTERVALS_NEEDED } from './dailyLoss';
import type { Estimate } from './estimate';
import type { LogSummary } from './logSummary';
import { isDue, nextInDays, type Need, type PlantStatus } from './plantStatus';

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
  drainedWeight: 'Weigh it once it has drained',
};

export function estimateText({ estimateG, basis }: Estimate, notation: Notation) {
  if (estimateG === null) return 'Not known';
  if (basis === 'estimated') return `≈ ${roughWeightText(estimateG, notation)}`;
  return weightText(estimateG, notation) + (basis === 'floor' ? ' or less' : '');
}

export const inDaysText = (days: number) =>
  days === 0 ? 'today' : days === 1 ? 'tomorrow' : `in ${days} days`;

/** The earlier of the suggested date and the check day, unless the need's own word says it. */
export function nextText(status: PlantStatus) {
  const { need, dueInDays } = status;
  const days = nextInDays(status);
  if (days < 0) return `${count(-days, 'day')} overdue`;
  if (days === Infinity || need === 'now' || need === 'check') return null;
  if (isDue(need) && dueInDays === null) return null;
  return `${days === dueInDays ? 'due' : 'check'} ${inDaysText(days)}`;
}

const lastWatered = ({ lastWatering }: LogSummary, today: string) =>
  lastWatering ? `watered ${relativeDayText(lastWatering.at, today)}` : 'not watered yet';

export const lastWeighed = ({ weighing }: LogSummary, today: string) =>
  weighing && `weighed ${relativeDayText(weighing.at, today)}`;

/** "Watered 9 days ago · usually every 7". A suggested date says more than the rhythm does. */
export function wateredText(status: PlantStatus, today: string) {
  const { summary, rhythmDays, isUsual, dueAt, need } = status;
  const watered = capitalise(lastWatered(summary, today));
  if (!isUsual || (dueAt !== null && need !== 'check')) return watered;
  const days = watered.endsWith('days ago') ? rhythmDays : `${rhythmDays} days`;
  return dotted(watered, `usually every ${rhythmDays === 1 ? 'day' : days}`);
}

/** A row's last line: what its status goes by, and what that lacks. */
export function detailText(status: PlantStatus, notation: Notation, today: string) {
  const { summary, estimateG, dueAt, missing } = status;
  const offer = offerText(status);
  if (estimateG !== null) {
    const since = dueAt === null ? lastWeighed(summary, today) : lastWatered(summary, today);
    return dotted(estimateText(status, notation), offer ?? since);
  }
  if (!offer) return wateredText(status, today);
  return dotted(missing !== 'drainedWeight' && capitalise(lastWatered(summary, today)), offer);
}

export function whyNoSuggestion(summary: LogSummary) {
  const needed = INTERVALS_NEEDED - summary.counted.length;
  if (needed > 0) {
    const weighings = count(
      needed + (summary.weighing && !summary.isSpoilt ? 0 : 1),
      'more weighing',
    );
    return `A suggested date needs ${weighings}, at least 12 hours apart.`;
  }
  if (!dailyLoss(summary)) {
    return 'The pot lost no weight between its last weighings, so there is no suggested date.';
  }
  if (summary.pot.thresholdG === null) return 'A suggested date needs a dry threshold.';
  if (summary.weighing && !summary.latest) return 'One weighing brings the suggested date back.';
  return summary.weighing
    ? 'Pots dry faster or slower with the seasons, so a suggested date needs a new weighing.'
    : 'One weighing of the new pot brings the suggested date back.';
}

const HEAVY_STARTS = 3;

/** A pot that is always watered far above its threshold has likely been changed. */
export const doubtsThreshold = ({ summary, need }: PlantStatus) =>
  summary.heavyStarts >= HEAVY_STARTS && need !== 'archived';

export const THRESHOLD_DOUBT = 'Check the dry threshold';

/** What a pot's icon lacks. Nothing is asked of a plant that has neither a weight nor a threshold. */
export function offerText(status: PlantStatus) {
  const { missing, estimateG } = status;
  if (doubtsThreshold(status)) return THRESHOLD_DOUBT;
  return missing && (missing !== 'threshold' || estimateG !== null)
    ? MISSING_ACTIONS[missing]
    : null;
}

export const rhythmText = (days: number | null) =>
  days === null ? 'never' : days === 1 ? 'every day' : `every ${days} days`;
