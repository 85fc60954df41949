import {
  add,
  everyRecordIn,
  inSteps,
  put,
  recordsIn,
  remove,
  type Change,
  type Garden,
} from '@/db/garden';
import { findByName, nameKey, sameName } from '@/rules/input/fields';
import { measureLabel, measureOf } from '@/rules/plans/doseUnits';
import { distinctNames } from '@/rules/plans/dosing';
import type { ProductEdit, ProductLine } from '@/rules/plans/products';
import type { FedProduct } from '@/types/planRecords';
import { newRecord, type Product } from '@/types/records';
import { newId } from '@/utils/newId';

// The earliest are kept, as a standard product's own name is its first.
const MOST_FORMER_NAMES = 20;

export const newProduct = (name: string) =>
  newRecord('products', { id: newId(), name, kind: 'fertilizer' });

export const usesOf = (garden: Garden, { id, name }: Product) => ({
  rows: everyRecordIn(garden, 'planRows').filter((row) => sameName(row.product, name)),
  feedings: everyRecordIn(garden, 'feedings').filter((feeding) =>
    feeding.products.some(({ productId }) => productId === id),
  ),
});

function editChanges(garden: Garden, { name, to }: ProductEdit): Change[] {
  const products = recordsIn(garden, 'products');
  const old = findByName(products, name) ?? newProduct(name);
  if (to?.name === old.name) return [put('products', { ...old, ...to })];
  const { rows, feedings } = usesOf(garden, old);
  if (!to) return rows.length + feedings.length > 0 ? [] : [remove('products', old)];

  const kept = findByName(products, to.name) ?? old;
  const formerNames = distinctNames([...kept.formerNames, ...old.formerNames, old.name])
    .filter((former) => !sameName(former, to.name))
    .slice(0, MOST_FORMER_NAMES);
  const renaming = [
    put('products', { ...kept, ...to, formerNames }),
    ...rows.map((row) => put('planRows', { ...row, product: to.name })),
  ];
  if (kept === old) return renaming;

  const merged = (fed: FedProduct) =>
    fed.productId === old.id ? { ...fed, productId: kept.id } : fed;
  const { npk, labelDosePerL, dosesPer } = kept.npk ? kept : old;
  return [
    ...renaming,
    remove('products', old),
    put('products', { ...kept, npk, labelDosePerL, dosesPer, ...to, formerNames }),
    ...feedings.map((feeding) =>
      put('feedings', { ...feeding, products: feeding.products.map(merged) }),
    ),
    ...(['plans', 'settings'] as const).flatMap((collection) =>
      recordsIn(garden, collection)
        .filter(({ ownFeedId }) => ownFeedId === old.id)
        .map((record) => put(collection, { ...record, ownFeedId: kept.id })),
    ),
  ];
}

function lineChanges(garden: Garden, lines: readonly ProductLine[], edits: readonly ProductEdit[]) {
  const firstLines = new Map([...lines].reverse().map((line) => [nameKey(line.product), line]));
  return [...firstLines.values()].flatMap((line) => {
    const known = findByName(recordsIn(garden, 'products'), line.product);
    // A label's unit is what its doses are converted to.
    const isUnitChosen =
      known?.npk || edits.some(({ to }) => to?.unit && sameName(to.name, line.product));
    if (known && (isUnitChosen || measureLabel(known) === measureLabel(line))) return [];
    return add('products', { ...(known ?? newProduct(line.product)), ...measureOf(line) });
  });
}

/** Makes a form's edits, adds the products of its lines that are new, and notes each one's unit. */
export function productChanges(
  before: Garden,
  lines: readonly ProductLine[],
  edits: readonly ProductEdit[] = [],
) {
  const { changes, garden } = inSteps(before, [
    ...edits.map((edit) => (current: Garden) => editChanges(current, edit)),
    (current) => lineChanges(current, lines, edits),
  ]);
  const byName = new Map(recordsIn(garden, 'products').map((one) => [nameKey(one.name), one]));
  return { changes, garden, productFor: (name: string) => byName.get(nameKey(name))! };
}
