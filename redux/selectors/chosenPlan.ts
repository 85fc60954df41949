// Takes the garden and not the state, so that a form and its commit work out the same thing.
import { recordsIn, withId, type Garden } from '@/db/garden';
import type { PlanChoice } from '@/rules/plans/planChoice';
import type { PlanPeriods } from '@/rules/plans/planFit';

export interface ChosenPlan extends PlanPeriods {
  sourceSpeciesKey?: string | null;
  /** Given when it was picked along with the plan. */
  growthStart?: string | null;
}

export function chosenPlan(garden: Garden, { planId, standard }: PlanChoice): ChosenPlan {
  if (standard) {
    return {
      rows: standard.standardPlan,
      sourceSpeciesKey: standard.key,
      growthStart: standard.growthStart,
    };
  }
  if (!planId) return { rows: [] };
  return {
    ...withId(recordsIn(garden, 'plans'), planId),
    rows: recordsIn(garden, 'planRows', planId),
  };
}
