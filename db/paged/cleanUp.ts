import { indexKey, indexText, pageAddresses, pageKey } from './format';
import { writeHead, type Ledger } from './ledger';

/** Also tells other tabs that this one may leave pages behind. */
async function claimHead(ledger: Ledger) {
  // Listed anew, as another tab may have left some since. The next commit would adopt them.
  const unfinished = pageAddresses(await ledger.store.getAllKeys()).filter(
    (page) => page.commit > ledger.head.commit,
  );
  ledger.leftoverKeys = [...new Set([...ledger.leftoverKeys, ...unfinished.map(pageKey)])];
  await writeHead(ledger, ledger.head);
}

async function updateIndexes({ store, shelves, indexTexts, staleIndexes }: Ledger) {
  for (const collection of staleIndexes) {
    const text = indexText(shelves.pagesIn(collection).map((page) => page.number));
    if (text !== (indexTexts.get(collection) ?? '[]')) {
      indexTexts.set(collection, '');
      await store.setItem(indexKey(collection), text);
      indexTexts.set(collection, text);
    }
    staleIndexes.delete(collection);
  }
}

/** Leaves only the pages that count. Stopped at any write, it goes on from there the next time. */
export async function cleanUp(ledger: Ledger) {
  if (!ledger.isHeadSure) await claimHead(ledger);
  if (ledger.leftoverKeys.length > 0) await ledger.store.multiRemove(ledger.leftoverKeys);
  ledger.leftoverKeys = [];
  await updateIndexes(ledger);
  // Last, since an empty page is all that hides its older versions and explains its absence.
  if (ledger.emptyPageKeys.length > 0) await ledger.store.multiRemove(ledger.emptyPageKeys);
  ledger.emptyPageKeys = [];
}
