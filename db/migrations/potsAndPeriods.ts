// Version 1 kept a threshold on every entry, and marked a whole-phase row by the weeks 1 to 1043.
import { amount, instant, keepWellFormed, text, type Infer } from '@/types/shape';
import { groupBy } from '@/utils/lists';
import { fieldsOf, type Fields, type Migration, type PlainRecords } from './migration';

// An entry from before a threshold was set holds null, and says nothing about its pot.
const weighingShape = {
  thresholdG: amount,
  weightBeforeG: amount,
  id: text,
  plantId: text,
  at: instant,
};

type Weighing = Infer<typeof weighingShape>;

/** The last pot needs no record: it is the present one, with the plant's threshold. */
function potsLeft(weighings: Weighing[]) {
  const pots = [];
  let [first] = weighings as [Weighing];
  for (const weighing of weighings) {
    if (weighing.thresholdG === first.thresholdG) continue;
    const { id, plantId, at } = weighing;
    if (at > first.at) {
      pots.push({ id: `before-${id}`, plantId, until: at, dryThresholdG: first.thresholdG });
    }
    first = weighing;
  }
  return pots;
}

/** No entry shows a threshold that was set after the last weighing. So large a change is a repot. */
function potLeftSince({ id, plantId, thresholdG }: Weighing, plant: Fields, entries: Fields[]) {
  const presentG = plant.dryThresholdG;
  // A plant with a rhythm was saved by a later version, which asked about its threshold.
  if ('rhythm' in plant || !amount(presentG) || Math.abs(presentG - thresholdG) <= thresholdG / 4) {
    return [];
  }
  const lastAt = entries
    .filter((entry) => entry.thresholdG === thresholdG)
    .reduce((latest, { at }) => (instant(at) ? Math.max(latest, at) : latest), 0);
  return [{ id: `after-${id}`, plantId, until: lastAt + 1, dryThresholdG: thresholdG }];
}

function pastPotsOf({ waterings = [], plants = [] }: PlainRecords) {
  const weighings = keepWellFormed(weighingShape, waterings) as Weighing[];
  const byId = new Map(plants.map(fieldsOf).map((plant) => [plant.id, plant]));
  const entries = groupBy(waterings.map(fieldsOf), ({ plantId }) => plantId);
  return [...groupBy(weighings, ({ plantId }) => plantId)].flatMap(([plantId, own]) => {
    own.sort((a, b) => a.at - b.at);
    return [
      ...potsLeft(own),
      ...potLeftSince(own.at(-1)!, byId.get(plantId) ?? {}, entries.get(plantId)!),
    ];
  });
}

function withPeriod(record: unknown) {
  const row = fieldsOf(record);
  if (row.period !== undefined) return record;
  const isWholePhase = text(row.phaseName) && row.weekFrom === 1 && row.weekTo === 1043;
  return isWholePhase
    ? { ...row, period: 'phaseWeeks', weekTo: null }
    : { ...row, period: 'cropWeeks' };
}

/** Products had no unit, so each takes that of its first plan row or else its last feeding. */
function withUnits({ products, planRows = [], feedings = [] }: PlainRecords) {
  const lastUnits = (uses: readonly unknown[], field: string) =>
    new Map(uses.map(fieldsOf).map((use) => [use[field], use.unit]));
  const byName = lastUnits([...planRows].reverse(), 'product');
  const byId = lastUnits(feedings, 'productId');
  return products?.map((record) => {
    const product = fieldsOf(record);
    const unit = byName.get(product.name) ?? byId.get(product.id);
    return product.unit === undefined && unit === 'g' ? { ...product, unit } : record;
  });
}

/** Entries keep their unused `thresholdG`: a browser has no room to write them all again. */
export const potsAndPeriods: Migration = (records) => ({
  ...records,
  products: withUnits(records),
  planRows: records.planRows?.map(withPeriod),
  pastPots: records.pastPots?.length ? records.pastPots : pastPotsOf(records),
});
