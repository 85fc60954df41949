import { fieldsOf, keyOfName, type Fields, type PlainRecords } from '../migration';

// The guide's products, as versions 1 and 2 copied them.
const STANDARD = [
  { product: 'Balanced feed 20-20-20', npk: [20, 20, 20] },
  { product: 'High-potash feed 15-15-30', npk: [15, 15, 30] },
  { product: 'Leaf feed 24-8-16', npk: [24, 8, 16] },
  { product: 'Ericaceous feed 30-10-10', npk: [30, 10, 10] },
  { product: 'Citrus feed 20-10-20', npk: [20, 10, 20] },
  { product: 'Epsom salt 0-0-0', npk: null },
];

function originOf(row: Fields, plan: Fields, { id, npk, unit, formerNames }: Fields) {
  const named = (names: unknown[]) =>
    STANDARD.filter(({ product }) => names.map(keyOfName).includes(keyOfName(product)));
  const [own] = named([row.product]);
  const [former, another] = named(Array.isArray(formerNames) ? formerNames : []);
  // What it was converted from is not known, so it stands for itself.
  const isConverted = npk && (id === plan.ownFeedId || (former && row.unit === unit));
  if (isConverted) return { product: row.product, npk };
  // A product into which two standard ones were merged does not say which of them a row was.
  return own ?? (another ? undefined : former);
}

export function withOrigins({ plans = [], products = [], planRows }: PlainRecords) {
  const copies = new Map(plans.map(fieldsOf).map((plan) => [plan.id, plan]));
  const byName = new Map(products.map(fieldsOf).map((one) => [keyOfName(one.name), one]));
  return planRows?.map((record) => {
    const row = fieldsOf(record);
    const plan = copies.get(row.planId);
    if (!plan?.sourceSpeciesKey || row.standsFor !== undefined) return record;
    const origin = originOf(row, plan, byName.get(keyOfName(row.product)) ?? {});
    return origin ? { ...row, standsFor: { ...origin, times: 1 } } : record;
  });
}
