import { put, recordsIn, withId, type Garden } from '@/db/garden';
import { findSpecies } from '@/db/guide';
import { growthStartFor } from '@/rules/crops/growthStart';
import type { PhaseLength } from '@/rules/crops/phases';
import type { Period } from '@/rules/plans/dosing';
import { standardCalendar, type Calendar } from '@/rules/plans/planFit';
import type { FertPlan } from '@/types/records';
import { newId } from '@/utils/newId';
import { DEFAULT_SETTINGS } from '../selectors/records';
import { replaceAll } from './changes';

export interface Attachment {
  cropId: string;
  /** Given when the grower chose to change them for the plan. */
  phases?: readonly PhaseLength[];
}

export function phaseChanges(garden: Garden, cropId: string, phases: readonly PhaseLength[]) {
  const stored = recordsIn(garden, 'phases', cropId);
  const records = phases.map(({ name, durationDays }, order) => ({
    id: stored[order]?.id ?? newId(),
    cropId,
    order,
    name,
    durationDays,
  }));
  return phases === stored ? [] : replaceAll(garden, 'phases', cropId, records);
}

/** A crop's calendar once it takes a plan. Only one that began as a standard plan changes it. */
export function calendarFor(
  garden: Garden,
  calendar: Calendar,
  { sourceSpeciesKey }: Pick<FertPlan, 'sourceSpeciesKey'>,
  rows: readonly Period[],
  chosenStart?: string | null,
) {
  const species = findSpecies(sourceSpeciesKey);
  if (!species) return calendar;
  const spring = (recordsIn(garden, 'settings')[0] ?? DEFAULT_SETTINGS).growthStart;
  const start = chosenStart ?? calendar.growthStart ?? growthStartFor(species.growth, spring);
  return standardCalendar(rows, calendar.phases, species.growth && start);
}

/** Puts a plan on a crop. One that already has it keeps its calendar. */
export function attachChanges(
  garden: Garden,
  { cropId, phases = recordsIn(garden, 'phases', cropId) }: Attachment,
  plan: Pick<FertPlan, 'id' | 'sourceSpeciesKey'>,
  rows: readonly Period[],
  growthStart?: string | null,
) {
  const crop = withId(recordsIn(garden, 'crops'), cropId);
  if (!crop) return [];
  if (crop.planId === plan.id) return phaseChanges(garden, cropId, phases);
  const calendar = calendarFor(garden, { ...crop, phases }, plan, rows, growthStart);
  return [
    put('crops', { ...crop, planId: plan.id, growthStart: calendar.growthStart }),
    ...phaseChanges(garden, cropId, calendar.phases),
  ];
}
