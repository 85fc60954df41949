// A full browser has no room for the pages that a deletion writes before it frees the old ones.
// They wait in a place with a quota of its own, and move in as soon as they fit.
import { HEAD_KEY, type KeyValueStore } from './format';
import type { Disk } from './state';

export interface OverflowPlace {
  read(): Promise<Map<string, string> | undefined>;
  write(values: Map<string, string>): Promise<void>;
}

type Pairs = readonly [string, string][];

export async function openOverflow(store: KeyValueStore, place: OverflowPlace): Promise<Disk> {
  let waiting = (await place.read()) ?? new Map<string, string>();
  let mayOverflow = false;

  /** Drops `keys` from the waiting values and adds `pairs`. Only what does not fit goes on waiting. */
  async function moveIn(keys: readonly string[], pairs: Pairs = []) {
    if (waiting.size + pairs.length === 0) return;
    const next = new Map(waiting);
    keys.forEach((key) => next.delete(key));
    for (const [key, text] of [...next, ...pairs]) {
      await store.setItem(key, text).then(
        () => next.delete(key),
        () => next.set(key, text),
      );
    }
    await place.write(next);
    waiting = next;
  }

  async function multiSet(pairs: Pairs) {
    const keys = pairs.map(([key]) => key);
    if (mayOverflow) return moveIn(keys, pairs);
    await store.multiSet(pairs);
    await moveIn(keys);
  }

  return {
    store: {
      getAllKeys: async () => [...new Set([...(await store.getAllKeys()), ...waiting.keys()])],
      getItem: async (key) => waiting.get(key) ?? store.getItem(key),
      multiGet: async (keys) =>
        (await store.multiGet(keys)).map(([key, text]) => [key, waiting.get(key) ?? text] as const),
      // The head never grows, so it always fits.
      setItem: (key, text) =>
        key === HEAD_KEY ? store.setItem(key, text) : multiSet([[key, text]]),
      multiSet,
      async multiRemove(keys) {
        await store.multiRemove(keys);
        await moveIn(keys);
      },
    },
    withReserve(task) {
      mayOverflow = true;
      return task().finally(() => (mayOverflow = false));
    },
  };
}
