import { shapes, type Collection } from '@/types/records';
import { keepWellFormed } from '@/types/shape';
import { groupBy } from '@/utils/lists';
import { Refusal } from '@/utils/refusal';
import { collections, type AnyRecord } from '../garden';
import {
  HEAD_KEY,
  indexHolds,
  indexKey,
  pageKey,
  parseHead,
  parseJson,
  parsePageKey,
  type KeyValueStore,
  type Page,
  type PageAddress,
} from './format';

export interface Stored {
  commit: number;
  /** The current version of each page, by rising number. */
  pages: Page[];
  /** Pages that a commit replaced, and pages of a commit that never finished. */
  leftoverKeys: string[];
  indexTexts: Map<Collection, string | undefined>;
  /** Keys that could not be read whole: their text, and what is left of it for a page. */
  damage: { key: string; text: string | null; salvage?: string }[];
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

/** Only reads. It rejects when a read fails, which must never pass for an empty garden. */
export async function readStored(store: KeyValueStore): Promise<Stored> {
  const headText = await store.getItem(HEAD_KEY);
  const addresses = (await store.getAllKeys())
    .map(parsePageKey)
    .filter((address): address is PageAddress => collections.includes(address?.collection!));
  const { commit, isSound } = findCommit(headText, addresses);
  const current = currentVersions(addresses, commit);
  const texts = new Map(
    await store.multiGet([...collections.map(indexKey), ...current.map(pageKey)]),
  );
  const damage: Stored['damage'] = isSound ? [] : [{ key: HEAD_KEY, text: headText }];

  const pages = current.map((address): Page => {
    const key = pageKey(address);
    const text = texts.get(key) ?? null;
    const parsed = parseJson(text);
    const candidates = Array.isArray(parsed) ? parsed : [null];
    const records = keepWellFormed(shapes[address.collection], candidates) as AnyRecord[];
    if (records.length < candidates.length) {
      damage.push({ key, text, salvage: JSON.stringify(records) });
    }
    return { ...address, records };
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
  return { commit, pages, leftoverKeys, indexTexts, damage };
}
