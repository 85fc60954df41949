// A standard plan names its products as the guide does. A grower may call them something else.
import { findByName, sameName } from '@/rules/input/fields';
import type { DoseRow, Product } from '@/types/records';
import { bottleOf, inOwnFeed, npkOfStandard, type Bottle } from './ownFeed';

/** A name that is measured in another unit, with no label to convert by, is another product. */
function growersName(
  { product: name, unit }: DoseRow,
  products: readonly Product[],
  copied: readonly DoseRow[],
) {
  const inCopy = copied.find(
    (row) =>
      row.standsFor?.product === name &&
      row.unit === unit &&
      !findByName(products, row.product)?.npk,
  );
  const stored =
    findByName(products, name) ??
    products.find(
      (one) =>
        (one.npk || one.unit === unit) && one.formerNames.some((former) => sameName(former, name)),
    );
  return inCopy?.product ?? stored?.name ?? name;
}

/**
 * A standard plan's rows in the grower's names and feed. `copied` are the rows that they replace.
 * A standard feed that was merged into a labelled one is converted to it.
 */
export const standardRows = (
  standardPlan: readonly DoseRow[],
  ownFeed: Bottle | null,
  products: readonly Product[],
  copied: readonly DoseRow[] = [],
) =>
  standardPlan.map((row): DoseRow => {
    const product = growersName(row, products, copied);
    const standsFor = { product: row.product, npk: npkOfStandard(row.product) ?? null, times: 1 };
    const bottle = ownFeed ?? bottleOf(findByName(products, product));
    const copy = { ...row, product, standsFor };
    return bottle ? inOwnFeed(copy, bottle) : copy;
  });
