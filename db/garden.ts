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

interface ListOrder<Item> {
  /** The field that holds the owner's id. */
  owner?: keyof Item;
  /** Lists rise by this number, then by `compare`, then by id. */
  rank?: keyof Item;
  compare?(a: Item, b: Item): number;
}

const NO_OWNER = 'all';
const byName = (a: { name: string }, b: { name: string }) => compareNames(a.name, b.name);

const listOrders: { [C in Collection]: ListOrder<RecordOf<C>> } = {
  locations: { compare: byName },
  crops: { rank: 'createdAt' },
  phases: { owner: 'cropId', rank: 'order' },
  plants: { rank: 'createdAt' },
  pastPots: { owner: 'plantId', rank: 'until' },
  waterings: { owner: 'plantId', rank: 'at', compare: compareEntries },
  feedings: { owner: 'plantId', rank: 'at' },
  products: { compare: byName },
  plans: { compare: byName },
  planRows: { owner: 'planId', rank: 'order' },
  photos: { owner: 'plantId', rank: 'takenAt' },
  looseFiles: {},
  settings: {},
};

const listOrderOf = (collection: Collection) => listOrders[collection] as ListOrder<AnyRecord>;

export const collections = Object.keys(shapes) as Collection[];

export function ownerOf(collection: Collection, record: AnyRecord) {
  const { owner } = listOrderOf(collection);
  return owner ? record[owner] : NO_OWNER;
}

function orderOf(collection: Collection) {
  const { rank, compare } = listOrderOf(collection);
  return (a: AnyRecord, b: AnyRecord) =>
    (rank && +a[rank] - +b[rank]) || compare?.(a, b) || compareText(a.id, b.id);
}

// The next two see every stored record at each start, where a call for each would take most of the time.

export function haveOneOwner(collection: Collection, records: readonly AnyRecord[]) {
  const { owner } = listOrderOf(collection);
  if (!owner) return true;
  const first = records[0]?.[owner];
  for (let index = records.length; --index > 0;) if (records[index]![owner] !== first) return false;
  return true;
}

export function sortInPlace(collection: Collection, records: AnyRecord[]) {
  const { rank } = listOrderOf(collection);
  for (let index = records.length, later = Infinity; --index >= 0;) {
    const value = rank ? +records[index]![rank] : later;
    if (value >= later) return records.sort(orderOf(collection));
    later = value;
  }
  return records;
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

/** One commit made of steps, each of which sees the garden as those before it leave it. */
export function inSteps(garden: Garden, steps: ((garden: Garden) => Change[])[]) {
  const changes = steps.flatMap((step) => {
    const made = step(garden);
    garden = withChanges(garden, made);
    return made;
  });
  return { changes, garden };
}
