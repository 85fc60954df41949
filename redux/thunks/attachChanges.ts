import { put, recordsIn, withId, type Garden } from '@/db/garden';
import type { PhaseLength } from '@/rules/crops/phases';
import type { Period } from '@/rules/plans/dosing';
import type { Crop } from '@/types/records';
import { newId } from '@/utils/newId';
import { calendarWith } from '../selectors/chosenPlan';
import { replaceAll } from './changes';

export interface Attachment {
  cropId: string;
  /** Given when the grower chose to change them for the plan. */
  phases?: readonly PhaseLength[];
}

export function cropChanges(garden: Garden, cropId: string, patch: Partial<Crop>) {
  const crop = withId(recordsIn(garden, 'crops'), cropId);
  return crop ? [put('crops', { ...crop, ...patch })] : [];
}

/** Nothing refers to a phase by its id, so each place in the list keeps the one it has. */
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

/** Puts a plan on a crop. One that already has it keeps its calendar. */
export function attachChanges(
  garden: Garden,
  { cropId, phases = recordsIn(garden, 'phases', cropId) }: Attachment,
  plan: { id: string | null; sourceSpeciesKey?: string | null },
  rows: readonly Period[],
  growthStart?: string | null,
) {
  const crop = withId(recordsIn(garden, 'crops'), cropId);
  if (!crop) return [];
  if (crop.planId === plan.id) return phaseChanges(garden, cropId, phases);
  const calendar = calendarWith(garden, { ...crop, phases }, { ...plan, rows, growthStart }, crop);
  return [
    put('crops', { ...crop, planId: plan.id, growthStart: calendar.growthStart }),
    ...phaseChanges(garden, cropId, calendar.phases),
  ];
}
