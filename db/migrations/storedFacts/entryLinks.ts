// Version 2 had a record for each product fed, and tied it, like a repot, to an entry by its time.
import { doseUnit } from '@/types/planRecords';
import { amount, instant, text } from '@/types/shape';
import { groupBy } from '@/utils/lists';
import { fieldsOf, keyOfName, rowsByPlan, type Fields, type PlainRecords } from '../migration';

const momentOf = (plantId: unknown, at: unknown) => `${at} ${plantId}`;

const largestFirst = (records: Fields[], field: string) =>
  [...records].sort((a, b) => Number(b[field]) - Number(a[field]));

/** The entries at these instants, by plant and time. */
function entriesAt({ waterings = [] }: PlainRecords, instants: unknown[]) {
  const wanted = new Set(instants);
  const entries = (waterings as (Fields | null)[]).filter((entry) => wanted.has(entry?.at));
  return groupBy(entries.map(fieldsOf), ({ plantId, at }) => momentOf(plantId, at));
}

export function withEntryIds(records: PlainRecords) {
  const instants = (records.pastPots ?? []).map((pot) => fieldsOf(pot).until);
  const entries = entriesAt(records, instants);
  return records.pastPots?.map((record) => {
    const pot = fieldsOf(record);
    const [entry] = largestFirst(
      entries.get(momentOf(pot.plantId, pot.until)) ?? [],
      'weightBeforeG',
    );
    return pot.entryId === undefined && text(entry?.id) ? { ...pot, entryId: entry.id } : record;
  });
}

/** Gives a product's place in the plan that its plant is on. A saved copy kept no other order. */
function placeFinder(records: PlainRecords) {
  const lookUp = (collection: string, field: string) =>
    new Map((records[collection] ?? []).map(fieldsOf).map((one) => [one.id, one[field]]));
  const [crops, plans] = [lookUp('plants', 'cropId'), lookUp('crops', 'planId')];
  const names = lookUp('products', 'name');
  const orders = new Map(
    [...rowsByPlan(records)].map(([id, rows]) => [id, rows.map((row) => keyOfName(row.product))]),
  );
  return ({ plantId, productId }: Fields) => {
    const order = orders.get(plans.get(crops.get(plantId))) ?? [];
    const place = order.indexOf(keyOfName(names.get(productId)));
    return place < 0 ? order.length : place;
  };
}

/** A product that was given twice at one time was in two feedings. The larger amounts go together. */
function setsIn(fed: Fields[]) {
  const sets: Fields[][] = [];
  for (const same of groupBy(fed, ({ productId, unit }) => `${unit} ${productId}`).values()) {
    largestFirst(same, 'amount').forEach((one, index) => (sets[index] ??= []).push(one));
  }
  return sets;
}

const isOldAndSound = (fed: Fields) =>
  text(fed.id) &&
  instant(fed.at) &&
  text(fed.productId) &&
  amount(fed.amount) &&
  doseUnit(fed.unit);

export function asWholeFeedings(records: PlainRecords) {
  const old = (records.feedings ?? []).map(fieldsOf).filter(isOldAndSound);
  const entries = entriesAt(
    records,
    old.map(({ at }) => at),
  );
  const placeOf = placeFinder(records);
  const migrated = new Map<unknown, Fields>();
  for (const [moment, fed] of groupBy(old, ({ plantId, at }) => momentOf(plantId, at))) {
    const poured = (entries.get(moment) ?? []).filter(
      ({ id, waterMl }) => text(id) && amount(waterMl),
    );
    const sets = setsIn(fed);
    // Of unlike waterings, nothing tells which went without feed.
    const isKnown =
      sets.length >= poured.length || new Set(poured.map(({ waterMl }) => waterMl)).size === 1;
    const waterings = isKnown ? largestFirst(poured, 'waterMl') : [];
    sets.forEach((set, index) => {
      const { id: wateringId = null, waterMl = null } = waterings[index] ?? {};
      const products = set
        .sort((a, b) => placeOf(a) - placeOf(b))
        .map(({ productId, amount, unit, inTeaspoons = false }) => ({
          productId,
          amount,
          unit,
          inTeaspoons,
        }));
      set.forEach((record, place) => {
        const { id, plantId, at } = record;
        const feeding = { id, plantId, at, products, waterMl, wateringId };
        migrated.set(record, place === 0 ? feeding : { ...feeding, isMerged: true });
      });
    });
  }
  return records.feedings?.map((record) => migrated.get(record) ?? record);
}
