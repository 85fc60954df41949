import { LIMITS } from '@/rules/input/limits';
import type { FedProduct } from '@/types/planRecords';
import type { Product } from '@/types/records';
import { groupBy } from '@/utils/lists';
import { amountFor, type Dose } from './dosing';

/** An amount of a product for one plant, as a form knows it: by name. */
export type Feed = Omit<FedProduct, 'productId'> & { product: string };

export const productName = (products: readonly Product[], { productId }: FedProduct) =>
  products.find(({ id }) => id === productId)?.name ?? 'Unknown product';

/** Millilitres and grams of one product are kept apart. */
export const byProduct = <Fed extends FedProduct>(fed: readonly Fed[]) => [
  ...groupBy(fed, ({ unit, productId }) => unit + productId).values(),
];

export const feedFor = (doses: readonly Dose[], waterMl: number): Feed[] =>
  doses.map(({ dosePerL, ...dose }) => ({ ...dose, amount: amountFor(dosePerL, waterMl) }));

/** The dose that an amount made in its water. */
export const strengthOf = <Fed extends { amount: number }>(fed: Fed, waterMl: number) => ({
  ...fed,
  dosePerL: (1000 * fed.amount) / waterMl,
});

export function tooMuchText(feeds: readonly { amount: number; product?: string }[]) {
  const most = feeds.find(({ amount }) => amount > LIMITS.nutrientAmount);
  return (
    most &&
    `That is too much ${most.product ?? 'feed'} for one plant. Check its dose and the water.`
  );
}
