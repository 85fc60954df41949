// From which day a crop counts the weeks of a plan that it takes.
import { growthStartFor, growthStartText } from '@/rules/crops/growthStart';
import type { GuideSpecies } from '@/types/guide';
import type { Crop } from '@/types/records';
import { dayText } from '@/utils/wording';

interface TakenPlan {
  hasRows: boolean;
  /** Set on a perennial's standard copy. */
  growth?: GuideSpecies['growth'];
  /** The day that was picked along with that copy. */
  growthStart?: string | null;
}

const each = (growthStart: string) => ({
  label: `Each ${growthStartText(growthStart)}`,
  growthStart,
});

/** The crop's possible days of growth. With more than one, only the grower can say. */
export function weekOneChoices(
  { startDate, growthStart: own }: Pick<Crop, 'startDate' | 'growthStart'>,
  plan: TakenPlan,
  spring: string,
  today: string,
): { label: string; growthStart: string | null }[] {
  if (plan.growth) {
    const usual = growthStartFor(plan.growth, spring);
    return [...new Set(plan.growthStart ? [plan.growthStart] : [usual, own ?? usual])].map(each);
  }
  const once = { label: `Once, from its start on ${dayText(startDate, today)}`, growthStart: null };
  if (!own) return [once];
  if (!plan.hasRows) return [each(own)];
  // Most years have no 29 February, and from 1 March today would lie before week 1.
  const growthStart = today.slice(5).replace('02-29', '02-28');
  const now = { label: `Today, and each ${growthStartText(growthStart)}`, growthStart };
  return [...(today >= startDate && growthStart !== own ? [now] : []), each(own), once];
}
