// The reads of the store. Each rejects when it fails, which must never pass for an empty garden.
import { Refusal } from '@/utils/refusal';
import { collections } from '../garden';
import {
  HEAD_KEY,
  indexKey,
  pageAddresses,
  pageKey,
  type KeyValueStore,
  type PageAddress,
} from './format';
import { openReplica, type Folder } from './replica';

export type Listing = Awaited<ReturnType<typeof listStore>>;

/**
 * iOS stops listing a key whose file it could not read, and the next write would drop that key for
 * good. So `unread` carries the keys of a failed read to the retry.
 */
export async function listStore(store: KeyValueStore, unread: Set<string>, folder?: Folder) {
  const headText = await store.getItem(HEAD_KEY);
  const keys = await store.getAllKeys();
  if (keys.filter((key) => unread.has(key)).length < unread.size) {
    throw new Refusal('Your data could not be read. Close the app fully and open it again.');
  }
  unread.clear();
  const indexes = new Map(await store.multiGet(collections.map(indexKey)));
  const indexTexts = new Map(
    collections.flatMap((collection) => {
      const text = indexes.get(indexKey(collection));
      return typeof text === 'string' ? [[collection, text] as const] : [];
    }),
  );

  /** Keys that iOS has just dropped may pass for lost, if the replica has them all. */
  async function readAgain(wanted: string[], error: unknown) {
    const listed = new Set(await store.getAllKeys());
    const dropped = wanted.filter((key) => !listed.has(key));
    const held = folder && (await (await openReplica(folder)).read(dropped));
    if (dropped.length === 0 || held?.size !== dropped.length) throw error;
    return store.multiGet(wanted);
  }

  async function readTexts(pages: readonly PageAddress[]) {
    const wanted = pages.map(pageKey);
    try {
      return new Map(await store.multiGet(wanted).catch((error) => readAgain(wanted, error)));
    } catch (error) {
      keys.forEach((key) => unread.add(key));
      throw error;
    }
  }

  return { headText, indexTexts, addresses: pageAddresses(keys), readTexts };
}
