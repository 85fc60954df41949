import { sameName } from '@/rules/input/fields';
import type { Product } from '@/types/records';
import type { Measure } from './doseUnits';
import type { Bottle } from './ownFeed';

/** A form's use of a product, which it knows by name. */
export type ProductLine = Measure & { product: string };

/**
 * A change that waits for its form's Save. An unknown `name` adds a product,
 * another product's name in `to` merges the two, and null deletes.
 */
export interface ProductEdit {
  name: string;
  to: (Partial<Omit<Product, 'id' | 'formerNames'>> & { name: string }) | null;
}

export const bottleEdit = (bottle: Bottle): ProductEdit => ({ name: bottle.name, to: bottle });

const withProductRenamed = <Line extends { product: string }>(
  lines: readonly Line[],
  from: string,
  to: string,
) => lines.map((line) => (sameName(line.product, from) ? { ...line, product: to } : line));

export const afterProductEdit = <Line extends { product: string }>(
  lines: readonly Line[],
  { name, to }: ProductEdit,
) => (to ? withProductRenamed(lines, name, to.name) : lines);
