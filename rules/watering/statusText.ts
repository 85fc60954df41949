import { roughWeightText, weightText, type Notation } from '@/rules/input/units';
import { count, relativeDayText } from '@/utils/wording';
import type { Outlook, Pot } from './status';

export const THRESHOLD_HELP =
  'Weigh the pot when its soil is dry enough to water: that weight is the dry threshold.';

export const MISSING_ACTIONS = {
  threshold: 'Set dry threshold',
  weight: 'Weigh the pot',
  recentWeight: 'Weigh again',
};

export const MISSING_REASONS = {
  threshold: 'This plant has no dry threshold yet.',
  weight: 'This pot has not been weighed yet.',
  recentWeight: 'Its last entry is more than seven days old.',
};

export function estimateText({ estimateG, basis }: Outlook, notation: Notation) {
  if (estimateG === null) return 'Not weighed';
  if (basis === 'estimated') return `≈ ${roughWeightText(estimateG, notation)}`;
  return weightText(estimateG, notation) + (basis === 'floor' ? ' or less' : '');
}

/** When the plant is due or, with no suggestion, how old the reading is. */
export function timingText(pot: Pot, outlook: Outlook, today: string) {
  if (pot.dueAt !== null) {
    return outlook.status === 'now' ? 'due now' : `due ${relativeDayText(pot.dueAt, today)}`;
  }
  if (pot.lastWeighing) return `weighed ${relativeDayText(pot.lastWeighing.at, today)}`;
  if (pot.lastWatering) return `watered ${relativeDayText(pot.lastWatering.at, today)}`;
  return 'nothing logged yet';
}

export function whyNoSuggestion({ weighingsNeeded, dailyLossG }: Pot) {
  if (weighingsNeeded > 0) {
    return `A suggested date needs ${count(weighingsNeeded, 'more weighing')}, at least 12 hours apart.`;
  }
  return dailyLossG === null
    ? 'The pot lost no weight between its last weighings, so there is no suggested date.'
    : 'A suggested date needs a dry threshold.';
}
