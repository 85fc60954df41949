// Puts a grower's own feed in place of a standard one, taking a millilitre to weigh a gram.
import { LIMITS } from '@/rules/input/limits';
import { withoutFloatNoise } from '@/rules/input/numberText';
import type { DoseRow, Product } from '@/types/records';
import { sum } from '@/utils/lists';
import { measureOf } from './doseUnits';

export type Npk = NonNullable<Product['npk']>;

/** What a feed's label says. */
export type Bottle = { npk: Npk } & Pick<
  Product,
  'name' | 'unit' | 'inTeaspoons' | 'labelDosePerL' | 'dosesPer'
>;

export function bottleOf(product: Product | undefined): Bottle | null {
  if (!product?.npk) return null;
  const { name, npk, labelDosePerL, dosesPer } = product;
  return { name, npk, labelDosePerL, dosesPer, ...measureOf(product) };
}

/** A standard product's name ends in its numbers. Epsom salt's are 0-0-0, so it is no feed. */
export function npkOfStandard(name: string): Npk | undefined {
  const [, n = 0, p = 0, k = 0] = / (\d+)-(\d+)-(\d+)$/.exec(name)?.map(Number) ?? [];
  return n + p + k > 0 ? [n, p, k] : undefined;
}

/** As much as gives the same nitrogen or the same total, whichever is less. */
function ownDose(dosePerL: number, from: Npk, { npk, labelDosePerL }: Bottle) {
  const sameTotal = sum(from) / sum(npk);
  const sameNitrogen = npk[0] > 0 && from[0] > 0 ? from[0] / npk[0] : Infinity;
  const dose = withoutFloatNoise(dosePerL * Math.min(sameNitrogen, sameTotal));
  return Math.min(dose, labelDosePerL ?? LIMITS.dosePerL);
}

/** Converting twice can only lose strength, so it starts from the dose that the row stands for. */
export function inOwnFeed<Row extends DoseRow>(row: Row, bottle: Bottle): Row {
  const { standsFor } = row;
  if (!standsFor?.npk) return row;
  const standardDose = withoutFloatNoise(row.dosePerL * standsFor.times);
  const dosePerL = ownDose(standardDose, standsFor.npk, bottle);
  return {
    ...row,
    ...measureOf(bottle),
    product: bottle.name,
    dosePerL,
    standsFor: { ...standsFor, times: standardDose / dosePerL },
  };
}

/** A row that the grower has dosed for this bottle: later conversions start from its own numbers. */
export const asDosedFor = <Row extends DoseRow>(row: Row, { npk }: Bottle): Row =>
  row.standsFor?.npk ? { ...row, standsFor: { ...row.standsFor, npk, times: 1 } } : row;

function nitrogenHint(standardPlan: readonly DoseRow[], bottle: Bottle) {
  const isShort = standardPlan.flatMap(({ product, dosePerL }) => {
    const from = npkOfStandard(product);
    if (!from) return [];
    const given = ownDose(dosePerL, from, bottle) * bottle.npk[0];
    return withoutFloatNoise(given / (dosePerL * from[0])) < 0.5;
  });
  if (!isShort.includes(true)) return undefined;
  const when = isShort.includes(false) ? ' in some weeks' : '';
  return `${bottle.name} gives under half the nitrogen of the standard plan${when}. Watch for pale lower leaves.`;
}

/** Where the bottle falls short of the standard feed, or its three numbers cannot tell. */
export function ownFeedHint(standardPlan: readonly DoseRow[], bottle: Bottle) {
  const needsAcid = standardPlan.some(({ product }) => product.startsWith('Ericaceous'));
  const acidHint = needsAcid && 'This plant needs a feed for acid-loving plants: check the label.';
  return [nitrogenHint(standardPlan, bottle), acidHint].filter(Boolean).join(' ') || undefined;
}
