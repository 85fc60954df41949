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
  parseJson,
  type KeyValueStore,
  type PageAddress,
} from './format';
import { currentVersions, findHead } from './head';
import { parsePages } from './parsePages';
import type { SecondCopy } from './secondCopy';

export type Stored = Awaited<ReturnType<typeof readStored>>;

type Texts = Map<string, string | null>;

async function readIndexes(store: KeyValueStore) {
  const texts: Texts = new Map(await store.multiGet(collections.map(indexKey)));
  return new Map(
    collections.flatMap((collection) => {
      const text = texts.get(indexKey(collection));
      return typeof text === 'string' ? [[collection, text] as const] : [];
    }),
  );
}

/** The head and the pages to go by. A second copy has a say unless it has fallen behind. */
function survey(
  headText: string | null,
  keys: readonly string[],
  indexTexts: Map<Collection, string>,
  copy?: SecondCopy,
) {
  const own = pageAddresses(keys);
  const head = findHead(headText, own, indexTexts);
  // Index keys are never removed. With none, any head was written after the store was emptied.
  const isEmptied = indexTexts.size === 0;
  const lead = (copy?.head?.commit ?? -1) - head.commit;
  if (!copy || (lead < 0 && !isEmptied)) return { own, head, addresses: own };

  const listed = new Set(keys);
  const addresses =
    lead > 0
      ? pageAddresses(copy.keys)
      : [...own, ...pageAddresses(copy.keys.filter((key) => !listed.has(key)))];
  if (!copy.head) return { own, head: findHead(headText, addresses, indexTexts), addresses };
  const isSound = head.isSound && lead === 0;
  return { own, head: { ...copy.head, isSound }, addresses, isVouchedFor: true };
}

/** iOS fails once on a file that it cannot read, and then takes it for lost. A copy can make that good. */
const readPages = (store: KeyValueStore, keys: string[], copy?: SecondCopy) =>
  store.multiGet(keys).catch(async (error) => {
    const listed = new Set(await store.getAllKeys());
    const dropped = keys.filter((key) => !listed.has(key));
    const copied = [...((await copy?.read(dropped)) ?? [])].filter(([, text]) => parseJson(text));
    if (dropped.length === 0 || copied.length < dropped.length) throw error;
    return store.multiGet(keys);
  });

/** Only the same version of a page will do: an older one could hold deleted records. */
async function parseWithCopy(
  version: number,
  addresses: PageAddress[],
  texts: Texts,
  copy?: SecondCopy,
) {
  const parsed = parsePages(version, addresses, texts);
  const putBack = (await copy?.read(parsed.damaged.map(pageKey))) ?? new Map<string, string>();
  if (putBack.size === 0) return { ...parsed, putBack };
  for (const key of parsePages(version, parsed.damaged, putBack).damaged.map(pageKey)) {
    if (texts.get(key)) putBack.delete(key);
  }
  putBack.forEach((text, key) => texts.set(key, text));
  return { ...parsePages(version, addresses, texts), putBack };
}

function brokenIndexes(indexTexts: Map<Collection, string>, pages: PageAddress[]) {
  const byCollection = groupBy(pages, (page) => page.collection);
  return [...indexTexts].flatMap(([collection, text]) => {
    const numbers = new Set(byCollection.get(collection)?.map((page) => page.number));
    return indexHolds(text, (n) => numbers.has(n)) ? [] : { key: indexKey(collection), text };
  });
}

/**
 * Only reads. It rejects when a read fails, which must never pass for an empty garden.
 * `unread` carries the keys of a failed read to the retry: iOS stops listing a key whose file it
 * could not read, and the next write would drop that key for good.
 */
export async function readStored(store: KeyValueStore, unread: Set<string>, copy?: SecondCopy) {
  const headText = await store.getItem(HEAD_KEY);
  const keys = await store.getAllKeys();
  if (keys.filter((key) => unread.has(key)).length < unread.size) {
    throw new Refusal('Your data could not be read. Close the app fully and open it again.');
  }
  const indexTexts = await readIndexes(store);
  const { own, head, addresses, isVouchedFor } = survey(headText, keys, indexTexts, copy);
  const current = currentVersions(addresses, head);
  const currentKeys = current.map(pageKey);
  const texts: Texts = new Map(
    await readPages(store, currentKeys, copy).catch((error) => {
      keys.forEach((key) => unread.add(key));
      throw error;
    }),
  );
  unread.clear();

  const { pages, damaged, unsaved, putBack } = await parseWithCopy(
    head.version,
    current,
    texts,
    copy,
  );
  const faults = [
    ...(head.isSound ? [] : [{ key: HEAD_KEY, text: headText }]),
    ...brokenIndexes(indexTexts, pages),
  ];
  const kept = new Set(currentKeys);
  return {
    headText,
    head,
    /** The current version of each page, by rising number. */
    pages,
    indexTexts,
    /** Pages that a commit replaced, and pages of a commit that never finished. */
    leftoverKeys: own.map(pageKey).filter((key) => !kept.has(key)),
    unsaved,
    putBack,
    isRestored: putBack.size > 0 || (isVouchedFor && faults.length > 0),
    /** Keys that could not be read whole, and that no copy makes good. */
    damage: [
      ...(isVouchedFor ? [] : faults),
      ...damaged.map(pageKey).map((key) => ({ key, text: texts.get(key) ?? null })),
    ],
  };
}
