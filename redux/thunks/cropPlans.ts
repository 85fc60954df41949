import { recordsIn, withId, type Garden } from '@/db/garden';
import type { PhaseLength } from '@/rules/crops/phases';
import { shiftedRows } from '@/rules/plans/planAdapt';
import type { PlanChoice } from '@/rules/plans/planChoice';
import { copyName } from '@/rules/plans/planForm';
import { newId } from '@/utils/newId';
import { attachChanges, cropChanges, phaseChanges, type Attachment } from '../changes/crops';
import { planChanges, standardCopyChanges } from '../changes/plans';
import { chosenPlan } from '../selectors/chosenPlan';
import { commitWithUndo } from './undo';

export const choosePlan = (attachment: Attachment, choice: PlanChoice) =>
  commitWithUndo((garden) => {
    const copyId = newId();
    const id = choice.standard ? copyId : choice.planId;
    return [
      ...(choice.standard ? standardCopyChanges(garden, copyId, choice.standard) : []),
      ...attachChanges(garden, attachment, id, chosenPlan(garden, choice).rows),
    ];
  });

/** Other crops on the plan keep their weeks, so this one then gets a copy. */
function delayChanges(garden: Garden, cropId: string, weeks: number) {
  const [crops, plans] = [recordsIn(garden, 'crops'), recordsIn(garden, 'plans')];
  const plan = withId(plans, withId(crops, cropId)?.planId ?? '');
  if (!plan) return [];
  const isShared = crops.some((crop) => crop.planId === plan.id && crop.id !== cropId);
  const own = isShared ? { ...plan, id: newId(), name: copyName(plan.name, plans) } : plan;
  return [
    ...planChanges(garden, own, shiftedRows(recordsIn(garden, 'planRows', plan.id), weeks)),
    ...cropChanges(garden, cropId, { planId: own.id }),
  ];
}

/** `delayWeeks` moves the crop weeks of its plan along. */
export const setPhases = (cropId: string, phases: readonly PhaseLength[], delayWeeks = 0) =>
  commitWithUndo((garden) => [
    ...phaseChanges(garden, cropId, phases),
    ...(delayWeeks ? delayChanges(garden, cropId, delayWeeks) : []),
  ]);

export const repeatEachYear = (cropId: string, growthStart: string) =>
  commitWithUndo((garden) => cropChanges(garden, cropId, { growthStart }));
