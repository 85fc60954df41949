import { planStartOn, seasonOf, type PhaseLength } from '@/rules/crops/phases';
import {
  daysOf,
  phaseOffers,
  withPhaseRenamed,
  type OfferedPhase,
  type PhaseOffer,
  type PhaseRename,
  type PlanPeriods,
} from '@/rules/plans/planFit';
import { missingPhases } from '@/rules/plans/rowDays';
import type { Crop } from '@/types/records';
import { daysBetween } from '@/utils/days';
import { ask } from '@/utils/dialog';
import { count } from '@/utils/wording';

export type CropCalendar = Pick<Crop, 'name' | 'startDate' | 'growthStart'> & {
  phases: readonly PhaseLength[];
};

const WEEKS = [1, 2, 3, 4, 5, 6, 7, 8, 9, 10, 11, 12, 16, 26, 52];

/** Undefined if the grower backs out. */
async function askForLengths(offered: readonly OfferedPhase[]) {
  const phases: PhaseLength[] = [];
  for (const phase of offered) {
    const known =
      phase.durationDays !== null
        ? phase
        : await ask({
            title: `How long is ${phase.name}?`,
            message: 'The plan gives it no length. You can change it on the crop later.',
            choices: WEEKS.map((weeks) => ({
              label: count(weeks, 'week'),
              durationDays: daysOf(weeks),
            })),
            isCompact: true,
          });
    if (!known) return undefined;
    phases.push({ ...phase, durationDays: known.durationDays });
  }
  return phases;
}

/** Offers to add or match each of the `wanted` phases, and gives what the grower chose. */
export async function askForPhases(
  crop: CropCalendar,
  plan: PlanPeriods,
  today: string,
  wanted = missingPhases(plan.rows, crop.phases),
  renameOffers: readonly PhaseOffer[] = [],
) {
  let { phases } = crop;
  const renames: PhaseRename[] = [];
  const weekOne = planStartOn(seasonOf(crop.startDate, [], crop.growthStart), today);
  for (const missing of wanted) {
    const renamed = renames.reduce<PlanPeriods>(withPhaseRenamed, plan);
    // One answer can bring several phases.
    if (!missingPhases(renamed.rows, phases).includes(missing)) continue;
    const offer = await ask({
      title: `${crop.name.trim() || 'This crop'} has no phase ${missing}`,
      message: `The plan’s doses for ${missing} are given only in a phase of that name.`,
      choices: [
        ...renameOffers.filter(({ rename }) => rename?.from === missing),
        ...phaseOffers(renamed, phases, missing, daysBetween(crop.startDate, weekOne)),
      ],
      cancelLabel: 'Not now',
    });
    phases = (offer?.phases && (await askForLengths(offer.phases))) ?? phases;
    if (offer?.rename) renames.push(offer.rename);
  }
  return { phases, renames };
}
