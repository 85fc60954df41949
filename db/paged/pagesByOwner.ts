import type { Collection } from '@/types/records';
import { buildGarden, collections, ownerOf, sortInPlace, type AnyRecord } from '../garden';
import type { Page } from './format';

export type PagesByOwner = ReturnType<typeof sortByOwner>;

/** The pages that hold records, by collection and owner. They must come by rising number. */
export function sortByOwner(pages: readonly Page[]) {
  const lastNumbers = new Map<Collection, number>();
  const byOwner = new Map(collections.map((name) => [name, new Map<string, readonly Page[]>()]));
  const ownersIn = (collection: Collection) => byOwner.get(collection)!;
  const get = (collection: Collection, owner: string) => ownersIn(collection).get(owner) ?? [];
  const pagesIn = (collection: Collection) => [...ownersIn(collection).values()].flat();

  for (const page of pages) {
    const { collection, number, records } = page;
    lastNumbers.set(collection, number);
    if (!records[0]) continue;
    const owner = ownerOf(collection, records[0]);
    ownersIn(collection).set(owner, get(collection, owner).concat(page));
  }

  return {
    get,
    set(collection: Collection, owner: string, ownPages: readonly Page[]) {
      ownersIn(collection).set(owner, ownPages);
    },
    pagesIn,
    all: () => collections.flatMap(pagesIn),
    newNumber(collection: Collection) {
      const number = (lastNumbers.get(collection) ?? 0) + 1;
      lastNumbers.set(collection, number);
      return number;
    },
    toGarden: () =>
      buildGarden((collection) => {
        const lists: Record<string, AnyRecord[]> = {};
        ownersIn(collection).forEach((ownPages, owner) => {
          const records = ([] as AnyRecord[]).concat(...ownPages.map((page) => page.records));
          lists[owner] = sortInPlace(collection, records);
        });
        return lists;
      }),
  };
}
