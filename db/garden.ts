import { newRecord, shapes, type Collection, type NewRecord, type RecordOf } from '@/types/records';
import { NONE } from '@/utils/lists';
import { compareEntries, compareNames, compareText, firstIndex } from '@/utils/order';

/** Every record in memory: by collection, then by owner, each list sorted. Never mutated. */
export type Garden = {
  readonly [C in Collection]: Readonly<Record<string, readonly RecordOf<C>[]>>;
};

export type AnyRecord = RecordOf<Collection>;

export interface Change {
  action: 'put' | 'remove';
  collection: Collection;
  record: AnyRecord;
}

/** The changes that fall on one owner's list: each touched id, with its new record or null. */
export interface ListEdit {
  collection: Collection;
  owner: string;
  records: Map<string, AnyRecord | null>;
}

interface Filing<Item> {
  owner?(record: Item): string;
  compare?(a: Item, b: Item): number;
}

const NO_OWNER = 'all';
const byAge = (a: { createdAt: number }, b: { createdAt: number }) => a.createdAt - b.createdAt;
const byOrder = (a: { order: number }, b: { order: number }) => a.order - b.order;
const byName = (a: { name: string }, b: { name: string }) => compareNames(a.name, b.name);
const ofPlant = (record: { plantId: string }) => record.plantId;

const filings: { [C in Collection]: Filing<RecordOf<C>> } = {
  locations: { compare: byName },
  crops: { compare: byAge },
  phases: { owner: (phase) => phase.cropId, compare: byOrder },
  plants: { compare: byAge },
  pastPots: { owner: ofPlant, compare: (a, b) => a.until - b.until },
  waterings: { owner: ofPlant, compare: compareEntries },
  feedings: { owner: ofPlant, compare: (a, b) => a.at - b.at },
  products: { compare: byName },
  plans: { compare: byName },
  planRows: { owner: (row) => row.planId, compare: byOrder },
  photos: { owner: ofPlant, compare: (a, b) => a.takenAt - b.takenAt },
  looseFiles: {},
  settings: {},
};

const filingOf = (collection: Collection): Filing<AnyRecord> => filings[collection];

export const collections = Object.keys(shapes) as Collection[];

export const ownerOf = (collection: Collection, record: AnyRecord) =>
  filingOf(collection).owner?.(record) ?? NO_OWNER;

export function orderOf(collection: Collection) {
  const { compare = () => 0 } = filingOf(collection);
  return (a: AnyRecord, b: AnyRecord) => compare(a, b) || compareText(a.id, b.id);
}

export const buildGarden = (listsOf: (collection: Collection) => Record<string, AnyRecord[]>) =>
  Object.fromEntries(collections.map((name) => [name, listsOf(name)])) as unknown as Garden;

export const emptyGarden = buildGarden(() => ({}));

/** One owner's records, or all of a collection that has no owners. */
export function recordsIn<C extends Collection>(garden: Garden, collection: C, owner = NO_OWNER) {
  const lists: Garden[C] = garden[collection];
  return (Object.hasOwn(lists, owner) ? lists[owner] : NONE) as readonly RecordOf<C>[];
}

export const everyRecordIn = <C extends Collection>(garden: Garden, collection: C) =>
  Object.values(garden[collection]).flat() as RecordOf<C>[];

export const withId = <Item>(records: readonly Item[], id: string) =>
  records.find((record) => (record as AnyRecord).id === id);

const changeOf =
  (action: Change['action']) =>
  <C extends Collection>(collection: C, record: RecordOf<C>): Change => ({
    action,
    collection,
    record: record as AnyRecord,
  });

export const put = changeOf('put');
export const remove = changeOf('remove');

/** Puts a record that is not stored yet. Fields that it leaves out take their defaults. */
export const add = <C extends Collection>(collection: C, fields: NewRecord<C>) =>
  put(collection, newRecord(collection, fields));

export function toEdits(changes: readonly Change[]): ListEdit[] {
  const edits = new Map<string, ListEdit>();
  for (const { action, collection, record } of changes) {
    const owner = ownerOf(collection, record);
    const key = `${collection}:${owner}`;
    const edit = edits.get(key) ?? { collection, owner, records: new Map() };
    edit.records.set(record.id, action === 'put' ? record : null);
    edits.set(key, edit);
  }
  return [...edits.values()];
}

// Each insertion moves the rest of its list, so past this many it is quicker to sort.
const MOST_INSERTIONS = 100;

export function applyEdits(garden: Garden, edits: readonly ListEdit[]): Garden {
  const copies: Partial<Record<Collection, Record<string, readonly AnyRecord[]>>> = {};
  for (const { collection, owner, records } of edits) {
    const compare = orderOf(collection);
    const added = [...records.values()].filter((record) => record !== null);
    let list = recordsIn(garden, collection, owner).filter(({ id }) => !records.has(id));
    if (added.length > MOST_INSERTIONS) list = list.concat(added).sort(compare);
    else {
      for (const record of added) {
        const place = firstIndex(list, (other) => compare(other, record) > 0);
        list.splice(place, 0, record);
      }
    }
    const lists = (copies[collection] ??= { ...garden[collection] });
    if (list.length > 0) lists[owner] = list;
    else delete lists[owner];
  }
  return { ...garden, ...copies } as Garden;
}

export const withChanges = (garden: Garden, changes: readonly Change[]) =>
  applyEdits(garden, toEdits(changes));
