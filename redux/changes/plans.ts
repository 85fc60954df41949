import { put, recordsIn, withId, type Garden } from '@/db/garden';
import type { StandardChoice } from '@/rules/plans/planChoice';
import { copyName, doseRowOf } from '@/rules/plans/planForm';
import { bottleEdit, type ProductEdit } from '@/rules/plans/products';
import { standardRows } from '@/rules/plans/standardCopy';
import { newRecord, type DoseRow, type NewRecord } from '@/types/records';
import { newId } from '@/utils/newId';
import { settingsIn } from '../selectors/records';
import { refuseTakenName, replaceAll } from './common';
import { productChanges } from './products';

/** What is saved along with a plan. */
export interface PlanExtras {
  productEdits?: readonly ProductEdit[];
  /** The name of the plan's own feed. One whose label is among the edits is remembered. */
  ownFeed?: string | null;
  /** The grower's day for new growth, to remember. */
  spring?: string;
}

/** Stores a plan with exactly these rows. They get new ids, so they are never shared. */
export function planChanges(
  garden: Garden,
  fields: NewRecord<'plans'>,
  rows: readonly DoseRow[],
  { productEdits, ownFeed, spring }: PlanExtras = {},
) {
  const { changes, productFor, garden: edited } = productChanges(garden, rows, productEdits);
  const plans = recordsIn(edited, 'plans');
  refuseTakenName(plans, fields);
  const ownFeedId = ownFeed && productFor(ownFeed).id;
  const plan = newRecord('plans', {
    ...withId(plans, fields.id),
    ...fields,
    ...(ownFeedId !== undefined && { ownFeedId }),
  });
  const planRows = rows.map((row, order) => ({
    ...doseRowOf(row),
    id: newId(),
    planId: plan.id,
    order,
    product: productFor(row.product).name,
  }));
  const isNewFeed = ownFeedId && productEdits?.some(({ to }) => to?.npk);
  const remembered = { ...(isNewFeed && { ownFeedId }), ...(spring && { spring }) };
  return [
    ...changes,
    put('plans', plan),
    ...replaceAll(edited, 'planRows', plan.id, planRows),
    ...(isNewFeed || spring ? [put('settings', { ...settingsIn(edited), ...remembered })] : []),
  ];
}

/** A copy of a standard plan, in the grower's own product names and feed. It is not yet stored. */
export function standardCopyOf(garden: Garden, id: string, choice: StandardChoice) {
  const { standardPlan, ownFeed, spring } = choice;
  const extras: PlanExtras = {
    ...(ownFeed && { ownFeed: ownFeed.name, productEdits: [bottleEdit(ownFeed)] }),
    spring,
  };
  const plan = newRecord('plans', {
    id,
    name: copyName(choice.commonName, recordsIn(garden, 'plans')),
    source: 'custom',
    sourceSpeciesKey: choice.key,
    dosesPer: ownFeed?.dosesPer ?? 'litre',
  });
  const rows = standardRows(standardPlan, ownFeed, recordsIn(garden, 'products'));
  return { plan, rows, extras };
}

export function standardCopyChanges(garden: Garden, id: string, choice: StandardChoice) {
  const { plan, rows, extras } = standardCopyOf(garden, id, choice);
  return planChanges(garden, plan, rows, extras);
}
