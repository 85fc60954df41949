import { useStore } from 'react-redux';
import { selectCrop, selectPhases, selectPlanRows } from '@/redux/selectors/records';
import type { RootState } from '@/redux/store';
import type { Attachment } from '@/redux/thunks/attachChanges';
import type { PhaseLength } from '@/rules/crops/phases';
import {
  phaseOffers,
  withPhaseRenamed,
  type PhaseOffer,
  type PhaseRename,
  type PlanPeriods,
} from '@/rules/plans/planFit';
import { missingPhases } from '@/rules/plans/rowDays';
import { ask } from '@/utils/dialog';

/** Offers to add or match each of the `wanted` phases, and gives what the grower chose. */
export async function askForPhases(
  crop: { name: string; phases: readonly PhaseLength[] },
  plan: PlanPeriods,
  wanted = missingPhases(plan.rows, crop.phases),
  renameOffers: readonly PhaseOffer[] = [],
) {
  let { phases } = crop;
  const renames: PhaseRename[] = [];
  for (const missing of wanted) {
    const rows = renames.reduce(withPhaseRenamed, plan.rows);
    // One answer can bring several phases.
    if (!missingPhases(rows, phases).includes(missing)) continue;
    const offer = await ask({
      title: `${crop.name.trim() || 'This crop'} has no phase ${missing}`,
      message: `The plan’s doses for ${missing} are given only in a phase of that name.`,
      choices: [
        ...renameOffers.filter(({ rename }) => rename?.from === missing),
        ...phaseOffers(rows, phases, missing, plan.unfedPhases),
      ],
      cancelLabel: 'Not now',
    });
    phases = offer?.phases ?? phases;
    if (offer?.rename) renames.push(offer.rename);
  }
  return { phases, renames };
}

/** Asks about the phases that these crops lack, but not again about one they already go without. */
export function useAttachQuestion() {
  const store = useStore<RootState>();
  return async (cropIds: readonly string[], plan: PlanPeriods) => {
    const state = store.getState();
    const attachments: Attachment[] = [];
    for (const crop of cropIds.flatMap((id) => selectCrop(state, id) ?? [])) {
      const stored = selectPhases(state, crop.id);
      const declined = missingPhases(selectPlanRows(state, crop.planId), stored);
      const wanted = missingPhases(plan.rows, stored).filter((name) => !declined.includes(name));
      const { phases } = await askForPhases(
        { ...crop, phases: stored },
        plan,
        crop.archived ? [] : wanted,
      );
      attachments.push({ cropId: crop.id, phases: phases === stored ? undefined : phases });
    }
    return attachments;
  };
}
