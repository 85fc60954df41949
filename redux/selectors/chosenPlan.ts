// Takes the garden and not the state, so that a form and its commit work out the same thing.
import { recordsIn, withId, type Garden } from '@/db/garden';
import { growthStartFor } from '@/rules/crops/growthStart';
import type { Period } from '@/rules/plans/dosing';
import type { PlanChoice } from '@/rules/plans/planChoice';
import { calendarFor, type Calendar } from '@/rules/plans/planFit';
import { findSpecies } from './guide';
import { settingsIn } from './records';

interface ChosenPlan {
  rows: readonly Period[];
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

/** A crop's calendar once it takes a plan. A standard one decides whether it is a perennial. */
export function calendarWith(garden: Garden, calendar: Calendar, plan: ChosenPlan) {
  const species = findSpecies(plan.sourceSpeciesKey);
  if (!species) return calendarFor(plan.rows, calendar.phases, calendar.growthStart);
  const spring = settingsIn(garden).growthStart;
  const start = plan.growthStart ?? calendar.growthStart ?? growthStartFor(species.growth, spring);
  return calendarFor(plan.rows, calendar.phases, species.growth && start);
}
