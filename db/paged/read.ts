import type { Collection } from '@/types/records';
import { groupBy } from '@/utils/lists';
import { Refusal } from '@/utils/refusal';
import { collections } from '../garden';
import {
  HEAD_KEY,
  indexHolds,
  indexKey,
  pageAddresses,
  pageKey,
  parseHead,
  parseJson,
  type KeyValueStore,
  type Page,
  type PageAddress,
} from './format';
import { soundRecords } from './soundRecords';

export interface Stored {
  headText: string | null;
  commit: number;
  /** The current version of each page, by rising number. */
  pages: Page[];
  /** Pages that a commit replaced, and pages of a commit that never finished. */
  leftoverKeys: string[];
  indexTexts: Map<Collection, string | undefined>;
  /** Keys that could not be read whole: their text, and what is left of a page. */
  damage: { key: string; text: string | null; page?: Page }[];
}

function findCommit(headText: string | null, addresses: PageAddress[]) {
  const head = parseHead(headText);
  if (head.isNewer) {
    throw new Refusal(
      'Your data was saved by a newer version of the app. Update the app to open it.',
    );
  }
  const newest = addresses.reduce((most, { commit }) => Math.max(most, commit), 0);
  // At most one commit is ever unfinished, so a head that is further behind is wrong.
  if (head.commit !== undefined && newest <= head.commit + 1) {
    return { commit: head.commit, isSound: true };
  }
  return { commit: newest, isSound: headText === null && addresses.length === 0 };
}

function currentVersions(addresses: PageAddress[], commit: number) {
  const current = new Map<string, PageAddress>();
  for (const address of addresses) {
    const name = `${address.collection}:${address.number}`;
    const isBest = address.commit <= commit && address.commit > (current.get(name)?.commit ?? -1);
    if (isBest) current.set(name, address);
  }
  return [...current.values()].sort((a, b) => a.number - b.number);
}

/**
 * Only reads. It rejects when a read fails, which must never pass for an empty garden.
 * `unread` carries the keys of a failed read to the retry: iOS stops listing a key whose file it
 * could not read, and the next write would drop that key for good.
 */
export async function readStored(store: KeyValueStore, unread: Set<string>): Promise<Stored> {
  const headText = await store.getItem(HEAD_KEY);
  const keys = await store.getAllKeys();
  if (keys.filter((key) => unread.has(key)).length < unread.size) {
    throw new Refusal('Your data could not be read. Close the app fully and open it again.');
  }
  const addresses = pageAddresses(keys);
  const { commit, isSound } = findCommit(headText, addresses);
  const current = currentVersions(addresses, commit);
  const pageKeys = current.map(pageKey);
  const texts = new Map(
    await store.multiGet([...collections.map(indexKey), ...pageKeys]).catch((error) => {
      pageKeys.forEach((key) => unread.add(key));
      throw error;
    }),
  );
  unread.clear();
  const damage: Stored['damage'] = isSound ? [] : [{ key: HEAD_KEY, text: headText }];

  const pages = current.map((address, index): Page => {
    const key = pageKeys[index]!;
    const text = texts.get(key) ?? null;
    const parsed = parseJson(text);
    const candidates = Array.isArray(parsed) ? parsed : [null];
    const records = soundRecords(address.collection, candidates);
    const page = { ...address, records };
    if (records.length < candidates.length) damage.push({ key, text, page });
    return page;
  });

  const indexTexts: Stored['indexTexts'] = new Map();
  const pagesByCollection = groupBy(pages, (page) => page.collection);
  for (const collection of collections) {
    const text = texts.get(indexKey(collection)) ?? '[]';
    const numbers = new Set(pagesByCollection.get(collection)?.map((page) => page.number));
    const holds = indexHolds(text, (number) => numbers.has(number));
    if (!holds) damage.push({ key: indexKey(collection), text });
    indexTexts.set(collection, holds ? text : undefined);
  }

  const kept = new Set(current);
  const leftoverKeys = addresses.filter((address) => !kept.has(address)).map(pageKey);
  return { headText, commit, pages, leftoverKeys, indexTexts, damage };
}
