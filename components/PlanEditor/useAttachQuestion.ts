import { useStore } from 'react-redux';
import { askForPhases } from '@/components/shared/feeding/phaseQuestions';
import { useCalendarQuestion } from '@/components/shared/feeding/useCalendarQuestion';
import type { Attachment } from '@/redux/changes/crops';
import type { ChosenPlan } from '@/redux/selectors/chosenPlan';
import { selectCrop, selectPhases, selectPlanRows, selectToday } from '@/redux/selectors/records';
import type { RootState } from '@/redux/store';
import { missingPhases } from '@/rules/plans/rowDays';

/**
 * Asks what the plan's crops need, but not again about a phase that one already goes without.
 * Undefined if the grower cancels.
 */
export function useAttachQuestion() {
  const store = useStore<RootState>();
  const askForCalendar = useCalendarQuestion();
  return async (
    cropIds: readonly string[],
    plan: ChosenPlan & { id: string; isPasted: boolean },
  ) => {
    const state = store.getState();
    const attachments: Attachment[] = [];
    for (const stored of cropIds.flatMap((id) => selectCrop(state, id) ?? [])) {
      const crop = { ...stored, phases: selectPhases(state, stored.id) };
      const declined = missingPhases(selectPlanRows(state, crop.planId), crop.phases);
      const wanted = missingPhases(plan.rows, crop.phases).filter(
        (name) => !declined.includes(name),
      );
      const answer = crop.archived
        ? crop
        : crop.planId === plan.id && !plan.isPasted
          ? { ...crop, ...(await askForPhases(crop, plan, selectToday(state), wanted)) }
          : await askForCalendar(crop, plan, wanted);
      if (!answer) return undefined;
      const { growthStart, phases } = answer;
      attachments.push({ cropId: crop.id, growthStart, ...(phases !== crop.phases && { phases }) });
    }
    return attachments;
  };
}
