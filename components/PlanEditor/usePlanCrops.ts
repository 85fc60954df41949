import { useMemo } from 'react';
import { useSelect } from '@/hooks/useStore';
import { selectToday } from '@/redux/selectors/records';
import { selectCropsInSeason } from '@/redux/selectors/seasons';
import { positionOn } from '@/rules/crops/phases';
import { distinctNames } from '@/rules/plans/dosing';

export type PlanCrops = ReturnType<typeof usePlanCrops>;

/** A plan's crops, with the one that the grower came from first, and where each stands today. */
export function usePlanCrops(cropIds: readonly string[], firstCropId: string | undefined) {
  const today = useSelect(selectToday);
  const attached = useSelect(selectCropsInSeason, cropIds);
  return useMemo(() => {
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
  }, [attached, firstCropId, today]);
}
