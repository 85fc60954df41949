import type { Collection } from '@/types/records';
import { collections, type Change } from '../garden';
import { HEAD_KEY, pageKey, type KeyValueStore } from './format';
import { headText, type Head } from './head';
import { sortByOwner, type PagesByOwner } from './pagesByOwner';
import type { Stored } from './read';
import type { ReplicaWriter } from './replicaWriter';

/** Where the pages are kept. */
export interface Disk {
  store: KeyValueStore;
  replica?: ReplicaWriter;
  /** Runs a task with room that is held back for deletions, which write before they free any. */
  withReserve?<Result>(task: () => Promise<Result>): Promise<Result>;
}

/** What this run knows of the disk, and what it still has to do there. */
export interface StoreState extends Disk {
  head: Head;
  /** False when the stored head may differ from `head`: on iOS even a failed write can show. */
  isHeadSure: boolean;
  byOwner: PagesByOwner;
  /** Migrated, mended and stand-in records. The next commit takes them along. */
  unsaved: readonly Change[];
  damage: Stored['damage'];
  /** Current pages that the store lacks, by key. */
  putBack: Map<string, string>;
  leftoverKeys: string[];
  emptyPageKeys: string[];
  /** As stored. An empty text is one that is not known. */
  indexTexts: Map<Collection, string>;
  staleIndexes: Set<Collection>;
}

export const createState = (disk: Disk, stored: Stored): StoreState => ({
  ...disk,
  head: stored.head,
  isHeadSure: stored.isHeadSure,
  byOwner: sortByOwner(stored.pages),
  unsaved: stored.unsaved,
  damage: [...stored.damage],
  putBack: stored.putBack,
  leftoverKeys: stored.leftoverKeys,
  emptyPageKeys: stored.pages.filter((page) => page.records.length === 0).map(pageKey),
  indexTexts: stored.indexTexts,
  staleIndexes: new Set(collections),
});

export async function writeHead(state: StoreState, head: Head) {
  state.isHeadSure = false;
  await state.store.setItem(HEAD_KEY, headText(head));
  state.head = head;
  state.isHeadSure = true;
}
