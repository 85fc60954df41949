import { useDeferredValue, useMemo } from 'react';
import { useSelect } from '@/hooks/useStore';
import { selectToday } from '@/redux/selectors/records';
import { selectCropsInSeason } from '@/redux/selectors/seasons';
import { positionOn } from '@/rules/crops/phases';
import { distinctNames } from '@/rules/plans/dosing';
import { planWarnings } from '@/rules/plans/planWarnings';
import { NONE } from '@/utils/lists';
import type { PlanDraft } from './usePlanDraft';

/** The draft's crops, with the one that the grower came from first, and what they mean for it. */
export function usePlanCrops({ fields, rows }: PlanDraft, firstCropId: string | undefined) {
  const today = useSelect(selectToday);
  const attached = useSelect(selectCropsInSeason, fields.cropIds);
  const { growing, ...about } = useMemo(() => {
    const isFirst = ({ id }: { id: string }) => Number(id === firstCropId);
    const crops = [...attached].sort((a, b) => isFirst(b) - isFirst(a));
    const active = crops.filter((crop) => !crop.archived);
    return {
      crops,
      growing: active,
      phaseNames: distinctNames(
        active.flatMap(({ season }) => season.phases.map(({ name }) => name)),
      ),
      positions: active
        .map(({ name, season }) => ({ name, ...positionOn(season, today) }))
        .filter(({ week }) => week >= 1),
    };
  }, [attached, firstCropId, today]);
  // Opening and typing come first: the warnings catch up when there is time.
  const settledRows = useDeferredValue<readonly (typeof rows)[number][]>(rows, NONE);
  const warnings = useMemo(() => planWarnings(settledRows, growing), [settledRows, growing]);
  return { ...about, warnings };
}
