import type { Collection } from '@/types/records';
import { newId } from '@/utils/newId';
import { notEnoughSpace, Refusal } from '@/utils/refusal';
import {
  buildGarden,
  collections,
  orderOf,
  ownerOf,
  put,
  toEdits,
  type AnyRecord,
  type ListEdit,
} from '../garden';
import type { Opened } from '../repository';
import {
  HEAD_KEY,
  headText,
  indexKey,
  indexText,
  pageAddresses,
  pageKey,
  parseHead,
  setAsideKey,
  type KeyValueStore,
  type Page,
} from './format';
import type { Stored } from './read';
import { repage } from './repage';

const ignore = () => {};

/**
 * A commit writes its pages under new keys and then moves the head, one small write that makes
 * them all count at once. Everything after that is tidying, which any later call can finish.
 */
export async function openPages(store: KeyValueStore, stored: Stored): Promise<Opened> {
  const { damage, indexTexts } = stored;
  const openedAt = Date.now();
  const writer = newId();
  let { commit, leftoverKeys } = stored;
  let emptyPageKeys: string[] = [];
  const lastNumbers = new Map(stored.pages.map((page) => [page.collection, page.number]));
  // False when the stored head may differ from `commit`: on iOS even a failed write can show.
  let headIsSure = false;
  const staleIndexes = new Set(collections);

  const shelves = new Map(collections.map((name) => [name, new Map<string, readonly Page[]>()]));
  const shelf = (collection: Collection) => shelves.get(collection)!;
  for (const page of stored.pages) {
    if (page.records[0]) {
      const owner = ownerOf(page.collection, page.records[0]);
      shelf(page.collection).set(owner, [...(shelf(page.collection).get(owner) ?? []), page]);
    } else emptyPageKeys.push(pageKey(page));
  }

  function newNumber(collection: Collection) {
    const number = (lastNumbers.get(collection) ?? 0) + 1;
    lastNumbers.set(collection, number);
    return number;
  }

  /** In a browser, a second tab shares the storage but not this memory. */
  async function refuseIfOvertaken() {
    const text = await store.getItem(HEAD_KEY);
    if (text !== stored.headText && parseHead(text).writer !== writer) {
      throw new Refusal('Your data changed in another window. Reload this one.');
    }
  }

  async function writeHead(next: number) {
    headIsSure = false;
    await store.setItem(HEAD_KEY, headText(next, writer));
    commit = next;
    headIsSure = true;
  }

  async function tidy() {
    for (; damage[0]; damage.shift()) {
      const { key, text } = damage[0];
      if (text !== null) await store.setItem(setAsideKey(key, openedAt), text);
    }
    if (!headIsSure) {
      // Listed anew, as another tab may have left some since. The next commit would adopt them.
      const unfinished = pageAddresses(await store.getAllKeys()).filter(
        (page) => page.commit > commit,
      );
      leftoverKeys = [...new Set([...leftoverKeys, ...unfinished.map(pageKey)])];
      await writeHead(commit);
    }
    if (leftoverKeys.length > 0) await store.multiRemove(leftoverKeys);
    leftoverKeys = [];
    for (const collection of staleIndexes) {
      const text = indexText([...shelf(collection).values()].flat().map((page) => page.number));
      if (text !== indexTexts.get(collection)) {
        indexTexts.delete(collection);
        await store.setItem(indexKey(collection), text);
        indexTexts.set(collection, text);
      }
      staleIndexes.delete(collection);
    }
    // Last, since an empty page is all that hides its older versions and explains its absence.
    if (emptyPageKeys.length > 0) await store.multiRemove(emptyPageKeys);
    emptyPageKeys = [];
  }

  async function write(edits: readonly ListEdit[]) {
    await refuseIfOvertaken();
    const next = commit + 1;
    const results = edits.map((edit) => ({
      edit,
      ...repage(shelf(edit.collection).get(edit.owner) ?? [], edit, next, newNumber),
    }));
    const written = results.flatMap((result) => result.written);
    if (written.length === 0) return;

    try {
      await tidy();
      leftoverKeys = written.map(({ page }) => pageKey(page));
      await store.multiSet(written.map(({ page, text }) => [pageKey(page), text]));
      await writeHead(next);
    } catch (cause) {
      await tidy().catch(ignore);
      throw notEnoughSpace(cause);
    }

    leftoverKeys = results.flatMap(({ replaced }) => replaced.map(pageKey));
    emptyPageKeys = written.flatMap(({ page }) => (page.records[0] ? [] : pageKey(page)));
    for (const { edit, after, written: pages, replaced } of results) {
      shelf(edit.collection).set(edit.owner, after);
      const keptItsNumbers = pages.length === replaced.length && emptyPageKeys.length === 0;
      if (!keptItsNumbers) staleIndexes.add(edit.collection);
    }
    await tidy().catch(ignore);
  }

  /** Saving one of its records again replaces a damaged page as safely as any other commit. */
  async function repair() {
    const survivors = damage.flatMap(({ page }) =>
      page?.records[0] ? [put(page.collection, page.records[0])] : [],
    );
    await tidy();
    await write(toEdits(survivors));
  }

  const garden = buildGarden((collection) => {
    const lists: Record<string, AnyRecord[]> = {};
    for (const [owner, pages] of shelf(collection)) {
      const records = ([] as AnyRecord[]).concat(...pages.map((page) => page.records));
      lists[owner] = records.sort(orderOf(collection));
    }
    return lists;
  });

  const damaged = damage.length > 0;
  if (damaged) await repair().catch(ignore);
  return { garden, damaged, write };
}
