import { put, recordsIn, withId, type Garden } from '@/db/garden';
import { findByName } from '@/rules/input/fields';
import { distinctNames } from '@/rules/plans/dosing';
import type { Bottle } from '@/rules/plans/ownFeed';
import { movedSpring, type StandardChoice } from '@/rules/plans/planChoice';
import { copyName } from '@/rules/plans/planForm';
import type { ProductEdit } from '@/rules/plans/products';
import { standardRows } from '@/rules/plans/standardCopy';
import type { GuideSpecies } from '@/types/guide';
import { newRecord, type DoseRow, type NewRecord } from '@/types/records';
import { newId } from '@/utils/newId';
import { DEFAULT_SETTINGS } from '../selectors/records';
import { growersNamesIn } from '../selectors/standardPlans';
import { refuseTakenName, replaceAll } from './changes';
import { productChanges } from './productChanges';

/** Finds the named products, and creates those that do not exist yet. */
export function productsNamed(garden: Garden, names: string[]) {
  const known = recordsIn(garden, 'products');
  const added = distinctNames(names)
    .filter((name) => !findByName(known, name))
    .map((name) => newRecord('products', { id: newId(), name, kind: 'fertilizer' }));
  const products = [...known, ...added];
  return {
    changes: added.map((product) => put('products', product)),
    productFor: (name: string) => findByName(products, name)!,
  };
}

/** What is saved along with a plan. */
export interface PlanExtras {
  productEdits?: readonly ProductEdit[];
  /** A newly chosen own feed, by name, or null for none. It is remembered for the next plan. */
  ownFeed?: string | null;
  /** The grower's day for new growth, to remember. */
  spring?: string;
}

const settingsIn = (garden: Garden) => recordsIn(garden, 'settings')[0] ?? DEFAULT_SETTINGS;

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
    ...row,
    id: newId(),
    planId: plan.id,
    order,
    product: productFor(row.product).name,
  }));
  const remembered = { ...(ownFeedId && { ownFeedId }), ...(spring && { growthStart: spring }) };
  return [
    ...changes,
    put('plans', plan),
    ...replaceAll(edited, 'planRows', plan.id, planRows),
    ...(ownFeedId || spring ? [put('settings', { ...settingsIn(edited), ...remembered })] : []),
  ];
}

export const bottleEdit = (bottle: Bottle): ProductEdit => ({ name: bottle.name, to: bottle });

/** A copy of a standard plan, in the grower's own product names and feed. It is not yet stored. */
export function standardCopyOf(garden: Garden, id: string, choice: StandardChoice) {
  const { standardPlan, ownFeed } = choice;
  const extras: PlanExtras = {
    ...(ownFeed && { ownFeed: ownFeed.name, productEdits: [bottleEdit(ownFeed)] }),
    spring: movedSpring(choice, settingsIn(garden).growthStart),
  };
  const plan = newRecord('plans', {
    id,
    name: copyName(choice.commonName, recordsIn(garden, 'plans')),
    source: 'custom',
    sourceSpeciesKey: choice.key,
    dosesPer: ownFeed?.dosesPer ?? 'litre',
  });
  const rows = standardRows(standardPlan, growersNamesIn(garden, standardPlan), ownFeed);
  return { plan, rows, extras };
}

export function standardCopyChanges(garden: Garden, id: string, choice: StandardChoice) {
  const { plan, rows, extras } = standardCopyOf(garden, id, choice);
  return planChanges(garden, plan, rows, extras);
}

export interface Original {
  name: string;
  sourceSpeciesKey: string | null;
  rows: readonly DoseRow[];
}

export function copyChanges(
  garden: Garden,
  id: string,
  { name, sourceSpeciesKey, rows }: Original,
) {
  const plan = newRecord('plans', {
    id,
    name: copyName(name, recordsIn(garden, 'plans')),
    source: 'custom',
    sourceSpeciesKey,
  });
  return planChanges(garden, plan, rows);
}

export const standardPlanOf = (species: GuideSpecies): Original => ({
  name: species.commonName,
  sourceSpeciesKey: species.key,
  rows: species.standardPlan,
});
