import { allPresent, valuesOf } from '@/rules/input/checked';
import { readDay, readName, readPhaseDays } from '@/rules/input/fields';
import { LIMITS } from '@/rules/input/limits';
import { numberDraft, type Notation, type NumberDraft } from '@/rules/input/units';
import type { PlanChoice } from '@/rules/plans/planChoice';
import type { Crop, Location, Phase, Plant } from '@/types/records';
import { withoutId } from '@/utils/lists';
import { DEFAULT_PHASE, seasonOf, type PhaseLength } from './phases';
import { blankPlant, checkPlant, isUnusedRow, plantDraft, type PlantDraft } from './plantForm';

export interface PhaseDraft {
  id: string;
  name: string;
  days: NumberDraft;
}

export interface CropDraft {
  id: string;
  name: string;
  locationName: string;
  startDate: string;
  plants: readonly PlantDraft[];
  phases: readonly PhaseDraft[];
  plan: PlanChoice;
  growthStart: string | null;
}

/** The phases as a plan sees them. Each keeps its draft, and `phaseDrafts` gets that back. */
export const phaseLengths = (phases: readonly PhaseDraft[], notation: Notation) =>
  phases.map((phase) => ({
    ...phase,
    durationDays: readPhaseDays(phase.days, notation).value ?? NaN,
  }));

export const phaseDrafts = (
  phases: readonly (PhaseLength & Partial<PhaseDraft>)[],
  newId: () => string,
) =>
  phases.map(({ id = newId(), name, durationDays, days = { text: String(durationDays) } }) => ({
    id,
    name,
    days,
  }));

export function withPhaseAt(phases: readonly PhaseDraft[], phase: PhaseDraft, index: number) {
  const others = withoutId(phases, phase.id);
  return [...others.slice(0, index), phase, ...others.slice(index)];
}

export const newCropDraft = (
  newId: () => string,
  today: string,
  location?: Location,
): CropDraft => ({
  id: newId(),
  name: '',
  locationName: location?.name ?? 'Home',
  startDate: today,
  plants: [blankPlant(newId())],
  phases: phaseDrafts([DEFAULT_PHASE], newId),
  plan: { planId: null },
  growthStart: null,
});

export const cropDraft = (
  crop: Crop,
  parts: { location?: Location; plants: readonly Plant[]; phases: readonly Phase[] },
  notation: Notation,
): CropDraft => ({
  id: crop.id,
  name: crop.name,
  locationName: parts.location?.name ?? '',
  startDate: crop.startDate,
  plants: parts.plants.map((plant) => plantDraft(plant, notation)),
  phases: parts.phases.map(({ id, name, durationDays }) => ({
    id,
    name,
    days: numberDraft(durationDays, notation),
  })),
  plan: { planId: crop.planId },
  growthStart: crop.growthStart,
});

export const checkPhase = (phase: PhaseDraft, notation: Notation) => ({
  id: { value: phase.id },
  name: readName(phase.name),
  durationDays: readPhaseDays(phase.days, notation),
});

/** Dates for the phases, as far as the start and the durations can be read. */
export function draftPhaseDates(
  { startDate, phases }: Pick<CropDraft, 'startDate' | 'phases'>,
  notation: Notation,
) {
  if (readDay(startDate).error) return [];
  const lengths = [];
  for (const { name, days } of phases) {
    const durationDays = readPhaseDays(days, notation).value;
    if (durationDays === undefined) break;
    lengths.push({ name, durationDays });
  }
  return seasonOf(startDate, lengths).phases;
}

export function checkCrop(draft: CropDraft, notation: Notation) {
  const fields = {
    name: readName(draft.name),
    locationName: readName(draft.locationName),
    startDate: readDay(draft.startDate),
  };
  const values = valuesOf(fields);
  const usedRows = draft.plants.filter((plant) => !isUnusedRow(plant));
  const plants = allPresent(usedRows.map((plant) => valuesOf(checkPlant(plant, notation))));
  const phases: readonly PhaseLength[] | undefined = allPresent(
    draft.phases.map((phase) => valuesOf(checkPhase(phase, notation))),
  );
  const input =
    values && plants && phases && phases.length >= 1 && phases.length <= LIMITS.phases
      ? {
          ...values,
          id: draft.id,
          plan: draft.plan,
          growthStart: draft.growthStart,
          plants,
          phases,
        }
      : undefined;
  return { fields, input };
}

export type CropInput = NonNullable<ReturnType<typeof checkCrop>['input']>;
