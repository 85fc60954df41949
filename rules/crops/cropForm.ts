import { allPresent, valuesOf } from '@/rules/input/checked';
import { readDay, readName } from '@/rules/input/fields';
import { LIMITS } from '@/rules/input/limits';
import { numberDraft, type Notation } from '@/rules/input/units';
import type { PlanChoice } from '@/rules/plans/planChoice';
import type { Crop, Location, Phase, Plant } from '@/types/records';
import { checkPhase, phaseDrafts, type PhaseDraft } from './phaseForm';
import { DEFAULT_PHASE, type PhaseLength } from './phases';
import {
  blankPlant,
  checkPlant,
  isUnusedRow,
  plantDraft,
  type PlantDraft,
  type PlantInput,
} from './plantForm';

export interface CropDraft {
  id: string;
  name: string;
  locationName: string;
  startDate: string;
  plants: readonly PlantDraft[];
  /** Only these can be removed: a plant that joins the crop meanwhile stays. */
  openingPlantIds: readonly string[];
  phases: readonly PhaseDraft[];
  plan: PlanChoice;
  growthStart: string | null;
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
  openingPlantIds: [],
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
  openingPlantIds: parts.plants.map((plant) => plant.id),
  phases: parts.phases.map(({ id, name, durationDays }) => ({
    id,
    name,
    days: numberDraft(durationDays, notation),
  })),
  plan: { planId: crop.planId },
  growthStart: crop.growthStart,
});

export function checkCrop(draft: CropDraft, notation: Notation) {
  const fields = {
    name: readName(draft.name),
    locationName: readName(draft.locationName),
    startDate: readDay(draft.startDate),
  };
  const values = valuesOf(fields);
  const usedRows = draft.plants.filter((plant) => !isUnusedRow(plant));
  const plants: readonly PlantInput[] | undefined = allPresent(
    usedRows.map((plant) => valuesOf(checkPlant(plant, notation))),
  );
  const phases: readonly PhaseLength[] | undefined = allPresent(
    draft.phases.map((phase) => valuesOf(checkPhase(phase, notation))),
  );
  const removedPlantIds = draft.openingPlantIds.filter(
    (id) => !draft.plants.some((plant) => plant.id === id),
  );
  const input =
    values && plants && phases && phases.length >= 1 && phases.length <= LIMITS.phases
      ? {
          ...values,
          id: draft.id,
          plan: draft.plan,
          growthStart: draft.growthStart,
          plants,
          removedPlantIds,
          phases,
        }
      : undefined;
  return { fields, input };
}

export type CropInput = NonNullable<ReturnType<typeof checkCrop>['input']>;
