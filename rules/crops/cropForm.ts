import { allPresent, faultIn, valuesOf } from '@/rules/input/checked';
import { readDay, readName } from '@/rules/input/fields';
import { LIMITS } from '@/rules/input/limits';
import { numberDraft, type Notation } from '@/rules/input/units';
import type { PlanChoice } from '@/rules/plans/planChoice';
import type { Crop, Location, Phase, Plant } from '@/types/records';
import { checkPhase, type PhaseDraft } from './phaseForm';
import type { PhaseLength } from './phases';
import { checkPlant, isUnusedRow, plantDraft, type PlantDraft, type PlantInput } from './plantForm';

export interface CropDraft {
  id: string;
  isNew: boolean;
  name: string;
  locationName: string;
  startDate: string;
  plants: readonly PlantDraft[];
  /** Only changes to these are saved, so what happens to the crop's plants meanwhile stays. */
  openingPlants: readonly PlantDraft[];
  phases: readonly PhaseDraft[];
  plan: PlanChoice;
  /** Undefined until the grower or a plan has said, and the plants decide. */
  growthStart: string | null | undefined;
}

/** A draft with what follows from the rest filled in. */
export type SettledCrop = CropDraft & Pick<Crop, 'growthStart'>;

export function cropDraft(
  crop: Crop,
  parts: { location?: Location; plants: readonly Plant[]; phases: readonly Phase[] },
  notation: Notation,
): SettledCrop {
  const plants = parts.plants.map((plant) => plantDraft(plant, notation));
  return {
    id: crop.id,
    isNew: false,
    name: crop.name,
    locationName: parts.location?.name ?? '',
    startDate: crop.startDate,
    plants,
    openingPlants: plants,
    phases: parts.phases.map(({ id, name, durationDays, ownDays }) => ({
      id,
      name,
      ownDays,
      days: numberDraft(durationDays, notation),
    })),
    plan: { planId: crop.planId },
    growthStart: crop.growthStart,
  };
}

const rowName = ({ name }: { name: string }, otherwise: string) =>
  readName(name).value ?? otherwise;

export function checkCrop(draft: SettledCrop, notation: Notation) {
  const fields = {
    name: readName(draft.name),
    locationName: readName(draft.locationName),
    startDate: readDay(draft.startDate),
  };
  const values = valuesOf(fields);
  const editedRows = draft.plants.filter(
    (plant) => !isUnusedRow(plant) && !draft.openingPlants.includes(plant),
  );
  const plants: readonly PlantInput[] | undefined = allPresent(
    editedRows.map((plant) => valuesOf(checkPlant(plant, notation))),
  );
  const phases: readonly PhaseLength[] | undefined = allPresent(
    draft.phases.map((phase) => valuesOf(checkPhase(phase, notation))),
  );
  const removedPlantIds = draft.openingPlants
    .map(({ id }) => id)
    .filter((id) => !draft.plants.some((plant) => plant.id === id));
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

/** The first error from the top of the editor, whose rows are the plants, "place" and "phases". */
export function cropFault(draft: SettledCrop, notation: Notation) {
  const { name, locationName, startDate } = checkCrop(draft, notation).fields;
  const plants = draft.plants.map((plant, index) =>
    isUnusedRow(plant)
      ? undefined
      : faultIn(checkPlant(plant, notation), plant.id, rowName(plant, `Plant ${index + 1}`)),
  );
  const phases = draft.phases.map((phase, index) => {
    const fault = faultIn(
      checkPhase(phase, notation),
      'phases',
      rowName(phase, `Phase ${index + 1}`),
    );
    return fault && { ...fault, field: `${phase.id} ${fault.field}` };
  });
  return [
    faultIn({ name }, 'top', 'Crop name'),
    ...plants,
    faultIn({ locationName }, 'place', 'Location'),
    faultIn({ startDate }, 'place', 'Start date'),
    ...phases,
  ].find(Boolean);
}

export type CropInput = NonNullable<ReturnType<typeof checkCrop>['input']>;
