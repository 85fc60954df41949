// Takes the garden and not the state, so that a form and its commit work out the same thing.
import { recordsIn, withId, type Garden } from '@/db/garden';
import { growthStartFor } from '@/rules/crops/growthStart';
import type { PlanChoice } from '@/rules/plans/planChoice';
import { calendarFor, type Calendar, type PlanPeriods } from '@/rules/plans/planFit';
import { findSpecies } from './guide';
import { settingsIn } from './records';

interface ChosenPlan extends PlanPeriods {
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
export function calendarWith(
  garden: Garden,
  calendar: Calendar,
  plan: ChosenPlan,
  lastChoice: PlanChoice,
) {
  const last = chosenPlan(garden, lastChoice);
  const species = findSpecies(plan.sourceSpeciesKey);
  if (!species) return calendarFor(plan.rows, calendar.phases, calendar.growthStart, last.rows);
  // The crop's own day holds only for a plan of the same half of the year.
  const isSameSeason = species.growth === (findSpecies(last.sourceSpeciesKey)?.growth ?? 'spring');
  const ownStart = isSameSeason ? calendar.growthStart : null;
  const start =
    plan.growthStart ?? ownStart ?? growthStartFor(species.growth, settingsIn(garden).growthStart);
  return calendarFor(plan.rows, calendar.phases, species.growth && start, last.rows);
}
