import type { Collection } from '@/types/records';
import { notEnoughSpace, Refusal } from '@/utils/refusal';
import { buildGarden, collections, orderOf, ownerOf, type AnyRecord, type Edit } from '../garden';
import type { Opened } from '../repository';
import {
  HEAD_KEY,
  headText,
  indexKey,
  indexText,
  pageKey,
  parseHead,
  setAsideKey,
  type KeyValueStore,
  type Page,
} from './format';
import { readStored } from './read';
import { repage } from './repage';

const ignore = () => {};

/**
 * A commit writes its pages under new keys and then moves the head, one small write that makes
 * them all count at once. Everything after that is tidying, which any later call can finish.
 */
export async function openPages(store: KeyValueStore): Promise<Opened> {
  const stored = await readStored(store);
  const { damage, indexTexts } = stored;
  const openedAt = Date.now();
  let { commit, leftoverKeys } = stored;
  let emptyPageKeys: string[] = [];
  let lastNumber = stored.pages.at(-1)?.number ?? 0;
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

  async function writeHead(next: number) {
    headIsSure = false;
    await store.setItem(HEAD_KEY, headText(next));
    commit = next;
    headIsSure = true;
  }

  async function tidy() {
    for (; damage[0]; damage.shift()) {
      const { key, text, salvage } = damage[0];
      if (text !== null) await store.setItem(setAsideKey(key, openedAt), text);
      if (salvage) await store.setItem(key, salvage);
    }
    if (!headIsSure) await writeHead(commit);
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

  let attempted = commit;

  async function write(edits: readonly Edit[]) {
    // In a browser, a second tab shares the storage but not this memory.
    const seen = parseHead(await store.getItem(HEAD_KEY)).commit ?? 0;
    if (seen > (headIsSure ? commit : attempted)) {
      throw new Refusal('Your data changed in another window. Reload this one.');
    }

    const next = commit + 1;
    const results = edits.map((edit) => ({
      edit,
      ...repage(shelf(edit.collection).get(edit.owner) ?? [], edit, next, () => ++lastNumber),
    }));
    const written = results.flatMap((result) => result.written);
    if (written.length === 0) return;

    try {
      await tidy();
      leftoverKeys = written.map(({ page }) => pageKey(page));
      await store.multiSet(written.map(({ page, text }) => [pageKey(page), text]));
      attempted = next;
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

  const garden = buildGarden((collection) => {
    const lists: Record<string, AnyRecord[]> = {};
    for (const [owner, pages] of shelf(collection)) {
      const records = ([] as AnyRecord[]).concat(...pages.map((page) => page.records));
      lists[owner] = records.sort(orderOf(collection));
    }
    return lists;
  });

  const damaged = damage.length > 0;
  if (damaged) await tidy().catch(ignore);
  return { garden, damaged, write };
}
