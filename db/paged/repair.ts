import { collections } from '../garden';
import { indexKey, pageKey, setAsideKey } from './format';
import type { Ledger } from './ledger';

/** Android closes a database that it finds corrupt, and any call may then open an empty one. */
async function wasEmptied({ store, copy, indexTexts }: Ledger) {
  const witness = collections.find((collection) => indexTexts.get(collection));
  return copy && witness && (await store.getItem(indexKey(witness))) === null;
}

function putEverythingBack(ledger: Ledger) {
  for (const page of collections.flatMap(ledger.shelves.pagesIn)) {
    ledger.putBack.set(pageKey(page), JSON.stringify(page.records));
  }
  ledger.isHeadSure = false;
  ledger.indexTexts.clear();
  ledger.staleIndexes = new Set(collections);
}

/** Sets damaged text aside, and puts back the pages that the store has lost. */
export async function repair(ledger: Ledger) {
  const { store, damage, putBack } = ledger;
  for (; damage[0]; damage.shift()) {
    const { key, text } = damage[0];
    if (text !== null) await store.setItem(setAsideKey(key, Date.now()), text);
  }
  if (await wasEmptied(ledger)) putEverythingBack(ledger);
  if (putBack.size > 0) await store.multiSet([...putBack]);
  putBack.clear();
}
