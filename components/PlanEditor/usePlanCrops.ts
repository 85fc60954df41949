import { useMemo } from 'react';
import { recordsIn } from '@/db/garden';
import { useSpring } from '@/hooks/useSpring';
import { useAppSelector, useSelect } from '@/hooks/useStore';
import { findSpecies } from '@/redux/selectors/guide';
import { selectToday } from '@/redux/selectors/records';
import { positionOn, seasonOf } from '@/rules/crops/phases';
import { distinctNames } from '@/rules/plans/dosing';
import { weekOneChoices } from '@/rules/plans/weekOne';
import type { OpeningPlan } from './openingPlan';
import type { PlanDraft } from './usePlanDraft';

export type PlanCrops = ReturnType<typeof usePlanCrops>;

/** A plan's crops, with the one that the grower came from first, and where each stands today. */
export function usePlanCrops(
  opening: OpeningPlan,
  draft: PlanDraft,
  firstCropId: string | undefined,
) {
  const { cropIds } = draft.fields;
  const growth = findSpecies(draft.doses.sourceSpeciesKey)?.growth;
  const spring = useSpring();
  const today = useSelect(selectToday);
  const garden = useAppSelector((state) => state.garden);
  return useMemo(() => {
    const attached = recordsIn(garden, 'crops')
      .filter(({ id }) => cropIds.includes(id))
      .map((crop) => {
        // Saving may make a newly attached crop a perennial, which changes its week.
        const plan = { hasRows: false, growth, growthStart: opening.growthStart };
        const { growthStart } =
          crop.planId === opening.plan.id ? crop : weekOneChoices(crop, plan, spring, today)[0]!;
        const phases = recordsIn(garden, 'phases', crop.id);
        return { ...crop, season: seasonOf(crop.startDate, phases, growthStart) };
      });
    const isFirst = ({ id }: { id: string }) => Number(id === firstCropId);
    const all = [...attached].sort((a, b) => isFirst(b) - isFirst(a));
    const growing = all.filter((crop) => !crop.archived);
    const phases = growing.flatMap(({ season }) => season.phases);
    return {
      all,
      growing,
      phaseNames: distinctNames(phases.map(({ name }) => name)),
      positions: growing
        .map(({ name, season }) => ({ name, ...positionOn(season, today) }))
        .filter(({ week }) => week >= 1),
    };
  }, [garden, cropIds, opening, growth, spring, firstCropId, today]);
}
