import { shapes, type Collection, type RecordOf } from '@/types/records';
import { keepWellFormed } from '@/types/shape';
import { cropRemoval } from './cascade';
import {
  applyEdits,
  emptyGarden,
  everyRecordIn,
  put,
  remove,
  toEdits,
  withId,
  type Change,
  type ListEdit,
  type Garden,
} from './garden';

export interface Opened {
  garden: Garden;
  /** Some stored text could not be read. The rest has loaded. */
  damaged: boolean;
  /** Stores all of the edits or none. */
  write(edits: readonly ListEdit[]): Promise<void>;
}

export type Repository = ReturnType<typeof createRepository>;

/** A record that the next start would set aside, as one with NaN in it, must not pass for saved. */
function checkReadsBack({ collection, records }: ListEdit) {
  const readBack: unknown[] = JSON.parse(JSON.stringify([...records.values()].filter(Boolean)));
  if (keepWellFormed(shapes[collection], readBack).length < readBack.length) {
    throw new Error(`A record does not fit the shape of ${collection}.`);
  }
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

  /** `describe` runs when its turn comes, so it sees every earlier commit. */
  const commit = (describe: (garden: Garden) => readonly Change[]) =>
    inTurn(async () => {
      if (!storage) throw new Error('The repository is not open.');
      const edits = toEdits(describe(garden));
      if (edits.length === 0) return;
      edits.forEach(checkReadsBack);
      await storage.write(edits);
      publish(applyEdits(garden, edits));
    });

  const list = <C extends Collection>(collection: C) => everyRecordIn(garden, collection);

  const get = <C extends Collection>(collection: C, id: string) => withId(list(collection), id);

  function removal(collection: Collection, id: string) {
    const record = get(collection, id);
    return record ? [remove(collection, record)] : [];
  }

  return {
    open: () =>
      inTurn(async () => {
        storage = undefined;
        storage = await openStorage();
        publish(storage.garden);
        return { damaged: storage.damaged };
      }),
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
