import { put, recordsIn, withId, type Garden } from '@/db/garden';
import type { PhaseLength } from '@/rules/crops/phases';
import type { Period } from '@/rules/plans/dosing';
import { phasesHolding } from '@/rules/plans/planFit';
import type { Crop } from '@/types/records';
import { newId } from '@/utils/newId';
import { chosenPlan } from '../selectors/chosenPlan';
import { replaceAll } from './common';

export interface Attachment {
  cropId: string;
  /** Each is given when it changes for the plan. */
  phases?: readonly PhaseLength[];
  growthStart?: string | null;
}

export function cropChanges(garden: Garden, cropId: string, patch: Partial<Crop>) {
  const crop = withId(recordsIn(garden, 'crops'), cropId);
  return crop ? [put('crops', { ...crop, ...patch })] : [];
}

/** Nothing refers to a phase by its id, so each place in the list keeps the one it has. */
export function phaseChanges(garden: Garden, cropId: string, phases: readonly PhaseLength[]) {
  const stored = recordsIn(garden, 'phases', cropId);
  const records = phases.map(({ name, durationDays, ownDays = null }, order) => ({
    id: stored[order]?.id ?? newId(),
    cropId,
    order,
    name,
    durationDays,
    ownDays,
  }));
  return phases === stored ? [] : replaceAll(garden, 'phases', cropId, records);
}

/** Puts a plan on a crop. */
export function attachChanges(
  garden: Garden,
  attachment: Attachment,
  planId: string | null,
  rows: readonly Period[],
) {
  const crop = withId(recordsIn(garden, 'crops'), attachment.cropId);
  if (!crop) return [];
  const { phases = recordsIn(garden, 'phases', crop.id), growthStart = crop.growthStart } =
    attachment;
  const isNew = crop.planId !== planId;
  const lastRows = chosenPlan(garden, crop).rows;
  return [
    ...(isNew || growthStart !== crop.growthStart
      ? [put('crops', { ...crop, planId, growthStart })]
      : []),
    ...phaseChanges(
      garden,
      crop.id,
      isNew ? phasesHolding(rows, { phases, growthStart }, lastRows) : phases,
    ),
  ];
}
