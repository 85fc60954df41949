import { useRef } from 'react';
import { useStore } from 'react-redux';
import { askForPhases } from '@/components/shared/feeding/phaseQuestions';
import { useCalendarQuestion } from '@/components/shared/feeding/useCalendarQuestion';
import type { EditDraft } from '@/hooks/useDraft';
import { useLatest } from '@/hooks/useLatest';
import { useNotation } from '@/hooks/useNotation';
import { chosenPlan } from '@/redux/selectors/chosenPlan';
import { selectCropsOnPlan, selectToday } from '@/redux/selectors/records';
import type { RootState } from '@/redux/store';
import type { CropDraft, SettledCrop } from '@/rules/crops/cropForm';
import { phaseDrafts, phaseLengths } from '@/rules/crops/phaseForm';
import type { PlanChoice } from '@/rules/plans/planChoice';
import { lostPhases, phasesHolding } from '@/rules/plans/planFit';
import { withoutId } from '@/utils/lists';
import { newId } from '@/utils/newId';

/** Keeps the form's phases and its plan in step, when a plan is chosen and when it is saved. */
export function usePlanFit(draft: SettledCrop, edit: EditDraft<CropDraft>) {
  const store = useStore<RootState>();
  const notation = useNotation();
  const askForCalendar = useCalendarQuestion();
  // The phases that the grower last agreed to for this plan.
  const agreed = useRef(draft.phases);
  // A perennial that is grown again brings last time's day of growth.
  const unconfirmed = useRef(draft.isNew && draft.plan.planId ? draft.growthStart : null);
  const crop = () => ({ ...draft, phases: phaseLengths(draft.phases, notation) });

  const choosePlan = useLatest(async (choice: PlanChoice) => {
    if (!choice.standard && !draft.plan.standard && choice.planId === draft.plan.planId) return;
    const { garden } = store.getState();
    const plan = chosenPlan(garden, choice);
    const answer = await askForCalendar(crop(), plan);
    if (!answer) return;
    const phases = phasesHolding(plan.rows, answer, chosenPlan(garden, draft.plan).rows);
    unconfirmed.current = null;
    agreed.current = phaseDrafts(phases, newId);
    edit({ plan: choice, growthStart: answer.growthStart, phases: agreed.current });
  });

  /** Undefined if the grower cancels. */
  async function askBeforeSaving() {
    const state = store.getState();
    const plan = chosenPlan(state.garden, draft.plan);
    const others = withoutId(selectCropsOnPlan(state, draft.plan.planId ?? undefined), draft.id);
    const { lost, offers } = lostPhases(plan, agreed.current, draft.phases, others);
    const isOpen = draft.growthStart && draft.growthStart === unconfirmed.current;
    const calendar = isOpen ? await askForCalendar(crop(), plan, []) : draft;
    if (!calendar) return undefined;
    const { growthStart } = calendar;
    const today = selectToday(state);
    return {
      growthStart,
      ...(await askForPhases({ ...crop(), growthStart }, plan, today, lost, offers)),
    };
  }

  return { choosePlan, askBeforeSaving };
}
