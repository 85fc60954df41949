import { useMemo } from 'react';
import type { RowDraft } from '@/rules/plans/planForm';
import { planWarnings } from '@/rules/plans/planWarnings';
import type { PlanCrops } from './usePlanCrops';

export const usePlanWarnings = (rows: readonly RowDraft[], { growing }: PlanCrops) =>
  useMemo(() => planWarnings(rows, growing), [rows, growing]);
