import type { PhaseLength } from '@/rules/crops/phases';
import type { PlanChoice } from '@/rules/plans/planChoice';
import { newId } from '@/utils/newId';
import { chosenPlan } from '../selectors/chosenPlan';
import { attachChanges, cropChanges, phaseChanges, type Attachment } from './attachChanges';
import { standardCopyChanges } from './planChanges';
import { commitWithUndo } from './undo';

export const choosePlan = (attachment: Attachment, choice: PlanChoice) =>
  commitWithUndo((garden) => {
    const copyId = newId();
    const id = choice.standard ? copyId : choice.planId;
    const { rows, sourceSpeciesKey, growthStart } = chosenPlan(garden, choice);
    return [
      ...(choice.standard ? standardCopyChanges(garden, copyId, choice.standard) : []),
      ...attachChanges(garden, attachment, { id, sourceSpeciesKey }, rows, growthStart),
    ];
  });

export const setPhases = (cropId: string, phases: readonly PhaseLength[]) =>
  commitWithUndo((garden) => phaseChanges(garden, cropId, phases));

export const repeatEachYear = (cropId: string, growthStart: string) =>
  commitWithUndo((garden) => cropChanges(garden, cropId, { growthStart }));
