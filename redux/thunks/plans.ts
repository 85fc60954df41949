import { inSteps, put, recordsIn, remove, type Garden } from '@/db/garden';
import type { ProductEdit } from '@/rules/plans/products';
import type { DoseRow, FertPlan, NewRecord } from '@/types/records';
import { replaceAll } from '../changes/common';
import { attachChanges, type Attachment } from '../changes/crops';
import { planChanges, type PlanExtras } from '../changes/plans';
import { productChanges } from '../changes/products';
import type { AppThunk } from '../store';
import { commitWithUndo } from './undo';

const detachments = (garden: Garden, planId: string, kept: readonly Attachment[] = []) =>
  recordsIn(garden, 'crops')
    .filter((crop) => crop.planId === planId && !kept.some(({ cropId }) => cropId === crop.id))
    .map((crop) => put('crops', { ...crop, planId: null }));

/** Stores a plan, and puts it on exactly these crops. */
export const savePlan =
  (
    plan: NewRecord<'plans'>,
    rows: readonly DoseRow[],
    crops: readonly Attachment[],
    extras?: PlanExtras,
  ): AppThunk =>
  (_, __, { repository }) =>
    repository.commit(
      (before) =>
        inSteps(before, [
          (garden) => planChanges(garden, plan, rows, extras),
          (garden) => detachments(garden, plan.id, crops),
          (garden) => crops.flatMap((crop) => attachChanges(garden, crop, plan.id, rows)),
        ]).changes,
    );

export const deletePlan =
  (plan: FertPlan): AppThunk =>
  (_, __, { repository }) =>
    repository.commit((garden) => [
      remove('plans', plan),
      ...replaceAll(garden, 'planRows', plan.id, []),
      ...detachments(garden, plan.id),
    ]);

/** For the list of products by itself. In a form, an edit waits for that form's Save. */
export const editProduct = (edit: ProductEdit) =>
  commitWithUndo((garden) => productChanges(garden, [], [edit]).changes);
