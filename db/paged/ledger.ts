import type { Collection } from '@/types/records';
import { newId } from '@/utils/newId';
import { collections, type Change } from '../garden';
import { HEAD_KEY, pageKey, type KeyValueStore } from './format';
import { headText, WRITER_LENGTH, type Head } from './head';
import type { Stored } from './read';
import type { SecondCopy } from './secondCopy';
import { createShelves, type Shelves } from './shelves';

/** Where the pages are kept. */
export interface Disk {
  store: KeyValueStore;
  copy?: SecondCopy;
  /** Runs a task with room that is held back for deletions, which write before they free any. */
  withReserve?(task: () => Promise<void>): Promise<void>;
}

/** What this run knows of the disk, and what it still has to do there. */
export interface Ledger extends Disk {
  /** Tells this run's head from another tab's. */
  writer: string;
  head: Head;
  /** False when the stored head may differ from `head`: on iOS even a failed write can show. */
  isHeadSure: boolean;
  shelves: Shelves;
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

export const createLedger = (disk: Disk, stored: Stored): Ledger => ({
  ...disk,
  writer: newId().slice(0, WRITER_LENGTH),
  head: stored.head,
  isHeadSure: false,
  shelves: createShelves(stored.pages),
  unsaved: stored.unsaved,
  damage: [...stored.damage],
  putBack: stored.putBack,
  leftoverKeys: stored.leftoverKeys,
  emptyPageKeys: stored.pages.filter((page) => page.records.length === 0).map(pageKey),
  indexTexts: stored.indexTexts,
  staleIndexes: new Set(collections),
});

export async function writeHead(ledger: Ledger, head: Head) {
  ledger.isHeadSure = false;
  await ledger.store.setItem(HEAD_KEY, headText(head, ledger.writer));
  ledger.head = head;
  ledger.isHeadSure = true;
}
