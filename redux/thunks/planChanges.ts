import { put, recordsIn, type Garden } from '@/db/garden';
import { findByName } from '@/rules/input/fields';
import { distinctNames } from '@/rules/plans/dosing';
import { copyName } from '@/rules/plans/planForm';
import type { GuideSpecies } from '@/types/guide';
import { newRecord, type DoseRow, type FertPlan } from '@/types/records';
import { newId } from '@/utils/newId';
import { replaceAll } from './changes';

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

/** Stores a plan with exactly these rows. They get new ids, so they are never shared. */
export function planChanges(garden: Garden, plan: FertPlan, rows: readonly DoseRow[]) {
  const { changes, productFor } = productsNamed(
    garden,
    rows.map((row) => row.product),
  );
  const planRows = rows.map((row, order) => ({
    ...row,
    id: newId(),
    planId: plan.id,
    order,
    product: productFor(row.product).name,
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
