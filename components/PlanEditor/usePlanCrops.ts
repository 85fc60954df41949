import { useMemo } from 'react';
import { recordsIn } from '@/db/garden';
import { useAppSelector, useSelect } from '@/hooks/useStore';
import { calendarWith } from '@/redux/selectors/chosenPlan';
import { selectToday } from '@/redux/selectors/records';
import { positionOn, seasonOf } from '@/rules/crops/phases';
import { distinctNames } from '@/rules/plans/dosing';
import type { PlanDraft } from './usePlanDraft';

export type PlanCrops = ReturnType<typeof usePlanCrops>;

/** A plan's crops, with the one that the grower came from first, and where each stands today. */
export function usePlanCrops(planId: string, draft: PlanDraft, firstCropId: string | undefined) {
  const { cropIds } = draft.fields;
  const { sourceSpeciesKey } = draft.doses;
  const today = useSelect(selectToday);
  const garden = useAppSelector((state) => state.garden);
  return useMemo(() => {
    const attached = recordsIn(garden, 'crops')
      .filter(({ id }) => cropIds.includes(id))
      .map((crop) => {
        const phases = recordsIn(garden, 'phases', crop.id);
        // Saving may make a newly attached crop a perennial, which changes its week.
        const { growthStart } =
          crop.planId === planId
            ? crop
            : calendarWith(garden, { ...crop, phases }, { rows: [], sourceSpeciesKey }, crop);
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
  }, [garden, cropIds, planId, sourceSpeciesKey, firstCropId, today]);
}
