// Pieces of commits that several thunks share.
import { put, recordsIn, remove, withId, type Garden } from '@/db/garden';
import { distinctNames } from '@/rules/dosing';
import { findByName } from '@/rules/fields';
import { copyName } from '@/rules/planForm';
import type {
  Collection,
  DoseRow,
  FertPlan,
  GuideSpecies,
  Product,
  RecordOf,
} from '@/types/records';
import { withoutId } from '@/utils/lists';
import { newId } from '@/utils/newId';
import { Refusal } from '@/utils/refusal';
import type { AppThunk } from '../store';

/** Takes back the commit that returned it. */
export type Undo = AppThunk;

/** The plant as it is stored now: a form's own copy can be older. */
export function storedPlant(garden: Garden, id: string) {
  const plant = withId(recordsIn(garden, 'plants'), id);
  if (!plant) throw new Refusal('That plant has been deleted.');
  return plant;
}

export function refuseTakenName(
  records: readonly { id: string; name: string }[],
  { id, name }: { id: string; name: string },
) {
  if (findByName(withoutId(records, id), name)) throw new Refusal('That name is taken.');
}

/** Replaces all of one owner's records. Later changes win, so a kept id is simply rewritten. */
export const replaceAll = <C extends Collection>(
  garden: Garden,
  collection: C,
  ownerId: string,
  records: RecordOf<C>[],
) => [
  ...recordsIn(garden, collection, ownerId).map((record) => remove(collection, record)),
  ...records.map((record) => put(collection, record)),
];

/** Finds the named products, and creates those that do not exist yet. */
export function productsNamed(garden: Garden, names: string[]) {
  const known = recordsIn(garden, 'products');
  const added = distinctNames(names)
    .filter((name) => !findByName(known, name))
    .map((name): Product => ({ id: newId(), name, kind: 'fertilizer' }));
  const products = [...known, ...added];
  return {
    changes: added.map((product) => put('products', product)),
    productFor: (name: string) => findByName(products, name)!,
  };
}

/** Stores a plan with exactly these rows. They get new ids, so they are never shared. */
export function planChanges(garden: Garden, plan: FertPlan, rows: readonly DoseRow[]) {
  const { changes, productFor } = productsNamed(
    garden,
    rows.map((row) => row.product),
  );
  const planRows = rows.map(({ product, phaseName, weekFrom, weekTo, dosePerL, unit }, order) => ({
    id: newId(),
    planId: plan.id,
    order,
    product: productFor(product).name,
    phaseName,
    weekFrom,
    weekTo,
    dosePerL,
    unit,
  }));
  return [...changes, put('plans', plan), ...replaceAll(garden, 'planRows', plan.id, planRows)];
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
  const plan: FertPlan = {
    id,
    name: copyName(name, recordsIn(garden, 'plans')),
    source: 'custom',
    sourceSpeciesKey,
  };
  return planChanges(garden, plan, rows);
}

export const standardPlanOf = (species: GuideSpecies): Original => ({
  name: species.commonName,
  sourceSpeciesKey: species.key,
  rows: species.standardPlan,
});
