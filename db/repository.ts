import { shapes, type Collection, type RecordOf } from '@/types/records';
import { keepWellFormed } from '@/types/shape';
import { sum } from '@/utils/lists';
import { cropRemoval } from './cascade';
import {
  applyEdits,
  emptyGarden,
  everyRecordIn,
  put,
  recordsIn,
  remove,
  toEdits,
  withId,
  type Change,
  type ListEdit,
  type Garden,
} from './garden';

/** What the grower should hear of after a start. */
export type StartupNotice = 'restored' | 'damaged' | 'ownersLost' | 'full';

export interface Opened {
  garden: Garden;
  notice: StartupNotice | null;
  /** Stores all of the changes or none. */
  write(changes: readonly Change[], isDeletion: boolean): Promise<void>;
}

export type Repository = ReturnType<typeof createRepository>;

/** A record that the next start would set aside, as one with NaN in it, must not pass for saved. */
function checkShapes({ collection, records }: ListEdit) {
  const added = [...records.values()].filter(Boolean);
  if (keepWellFormed(shapes[collection], added).length < added.length) {
    throw new Error(`A record does not fit the shape of ${collection}.`);
  }
}

/** It takes records away, and adds no more than it takes. */
function isDeletion(edits: readonly ListEdit[], before: Garden, after: Garden) {
  const count = (garden: Garden) =>
    sum(edits.map(({ collection, owner }) => recordsIn(garden, collection, owner).length));
  const removes = edits.some(({ records }) => [...records.values()].includes(null));
  return removes && count(after) <= count(before);
}

export function createRepository(openStorage: () => Promise<Opened>) {
  let garden = emptyGarden;
  let storage: Opened | undefined;
  let queue: Promise<unknown> = Promise.resolve();
  let listener: ((garden: Garden) => void) | undefined;

  function inTurn<Result>(task: () => Promise<Result>) {
    const result = queue.then(task);
    queue = result.catch(() => {});
    return result;
  }

  function publish(next: Garden) {
    garden = next;
    listener?.(next);
  }

  async function load() {
    storage = undefined;
    storage = await openStorage();
    publish(storage.garden);
    return storage.notice;
  }

  /** `describe` runs when its turn comes, so it sees every earlier commit. */
  const commit = (describe: (garden: Garden) => readonly Change[]) =>
    inTurn(async () => {
      if (!storage) throw new Error('The repository is not open.');
      const changes = describe(garden);
      if (changes.length === 0) return;
      const edits = toEdits(changes);
      edits.forEach(checkShapes);
      const next = applyEdits(garden, edits);
      await storage.write(changes, isDeletion(edits, garden, next));
      publish(next);
    });

  const list = <C extends Collection>(collection: C) => everyRecordIn(garden, collection);

  const get = <C extends Collection>(collection: C, id: string) => withId(list(collection), id);

  function removal(collection: Collection, id: string) {
    const record = get(collection, id);
    return record ? [remove(collection, record)] : [];
  }

  return {
    open: () => inTurn(load),
    onChange(next: (garden: Garden) => void) {
      listener = next;
    },
    list,
    get,
    put: <C extends Collection>(collection: C, record: RecordOf<C> & { id: string }) =>
      commit(() => [...removal(collection, record.id), put(collection, record)]),
    remove: (collection: Collection, id: string) => commit(() => removal(collection, id)),
    removeWhere: (cropId: string) => commit((current) => cropRemoval(current, cropId)),
    commit,
  };
}
