// A standard plan names its products as the guide does. A grower may call them something else.
import { findByName, sameName } from '@/rules/input/fields';
import type { DoseRow, Product } from '@/types/records';
import { groupBy, sum } from '@/utils/lists';
import { bottleOf, inOwnFeed, npkOfStandard, ownDose, type Bottle } from './ownFeed';

type Rows = readonly DoseRow[];

/** A plan's rows, beside those of the standard plan that it was copied from. */
interface StandardCopy {
  rows: Rows;
  standardPlan: Rows;
}

/** The grower's name for each standard product. */
type GrowersNames = ReadonlyMap<string, string>;

const byProduct = (rows: Rows) => [...groupBy(rows, (row) => row.product)];

/** The products that have, or had, this name. */
const standingFor = (products: readonly Product[], name: string) => [
  ...products.filter((product) => sameName(product.name, name)),
  ...products.filter(({ formerNames }) => formerNames.some((former) => sameName(former, name))),
];

const weeksIn = (row: DoseRow) => (row.weekTo ?? Infinity) - row.weekFrom;

/** Above 0 only for rows in the same unit and of the same lengths, which scaling and shifting keep. */
const likeness = (standard: Rows, own: Rows) =>
  sum(
    standard.map((row) => {
      const alike = own.filter((mine) => mine.unit === row.unit && weeksIn(mine) === weeksIn(row));
      return (
        Number(alike.length > 0) +
        Number(alike.some((mine) => mine.weekFrom === row.weekFrom)) +
        Number(alike.some((mine) => mine.dosePerL === row.dosePerL))
      );
    }),
  );

/** A rename that left no former name is told from the rows that it kept. */
export function namesIn({ rows, standardPlan }: StandardCopy, products: readonly Product[]) {
  const names = new Map<string, string>();
  const own = byProduct(rows);
  const standard = byProduct(standardPlan);
  for (const [name] of standard) {
    const known = [{ name }, ...standingFor(products, name)];
    const [used] = own.find(([product]) => findByName(known, product)) ?? [];
    if (used) names.set(name, used);
  }
  const guesses = standard
    .flatMap(([name, its]) =>
      own
        .filter(([product]) => !findByName(products, product)?.npk && !npkOfStandard(product))
        .map(([product, mine]) => ({ name, product, score: likeness(its, mine) })),
    )
    .sort((a, b) => b.score - a.score);
  for (const { name, product, score } of guesses) {
    const isFree = !names.has(name) && ![...names.values()].includes(product);
    if (score > 0 && isFree) names.set(name, product);
  }
  return names;
}

export function growersNames(
  standardPlan: Rows,
  products: readonly Product[],
  copies: readonly StandardCopy[],
): GrowersNames {
  // A guess about one plan reaches another only from rows that still have a standard dose.
  const guessed = copies.map((copy) => {
    const doses = copy.standardPlan.map((row) => row.dosePerL);
    const rows = copy.rows.filter((row) => doses.includes(row.dosePerL));
    return namesIn({ ...copy, rows }, products);
  });
  const nameFor = (name: string) =>
    standingFor(products, name)[0]?.name ??
    guessed.find((names) => names.has(name))?.get(name) ??
    name;
  return new Map(byProduct(standardPlan).map(([name]) => [name, nameFor(name)]));
}

/** A standard feed that was merged into a labelled one among `products` is converted to it. */
export const standardRows = (
  standardPlan: Rows,
  names: GrowersNames,
  ownFeed: Bottle | null,
  products: readonly Product[] = [],
) =>
  standardPlan.map((row) => {
    const npk = npkOfStandard(row.product);
    const product = names.get(row.product) ?? row.product;
    const bottle = ownFeed ?? bottleOf(findByName(products, product));
    return bottle && npk ? inOwnFeed(row, npk, bottle) : { ...row, product };
  });

/**
 * What a row of a copy is converted from, if it holds a standard feed or the grower's previous one.
 * Converting twice can only lose strength, so a row goes back to its share of the standard dose.
 */
export function feedIn(
  row: DoseRow,
  standardPlan: Rows,
  names: GrowersNames,
  previous: Bottle | null,
) {
  const feeds = standardPlan.flatMap((standard) => {
    const npk = npkOfStandard(standard.product);
    return npk ? { ...standard, npk } : [];
  });
  const { dosePerL } = row;
  if (previous && sameName(row.product, previous.name)) {
    const distance = (feed: DoseRow) => Math.abs(feed.weekFrom - row.weekFrom);
    const [origin] = feeds
      .filter((feed) => weeksIn(feed) === weeksIn(row))
      .sort((a, b) => distance(a) - distance(b));
    const share = origin ? dosePerL / ownDose(origin.dosePerL, origin.npk, previous) : Infinity;
    return origin && share <= 1
      ? { dosePerL: origin.dosePerL * share, npk: origin.npk }
      : { dosePerL, npk: previous.npk };
  }
  const alike = feeds.filter(
    ({ product, unit }) =>
      unit === row.unit && sameName(names.get(product) ?? product, row.product),
  );
  const feed = alike.find(({ weekFrom }) => weekFrom === row.weekFrom) ?? alike[0];
  return feed && { dosePerL, npk: feed.npk };
}
