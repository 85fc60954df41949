import { useDeferredValue, useMemo } from 'react';
import type { RowDraft } from '@/rules/plans/planForm';
import { planWarnings } from '@/rules/plans/planWarnings';
import { NONE } from '@/utils/lists';
import type { PlanCrops } from './usePlanCrops';

/** Opening and typing come first: the warnings catch up when there is time. */
export function usePlanWarnings(rows: readonly RowDraft[], { growing }: PlanCrops) {
  const settled = useDeferredValue(rows, NONE);
  return useMemo(() => planWarnings(settled, growing), [settled, growing]);
}
