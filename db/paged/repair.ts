import { collections } from '../garden';
import { indexKey, pageKey, setAsideKey } from './format';
import type { StoreState } from './state';

/** Android closes a database that it finds corrupt, and any call may then open an empty one. */
async function wasEmptied({ store, indexTexts }: StoreState) {
  const witness = collections.find((collection) => indexTexts.get(collection));
  return witness && (await store.getItem(indexKey(witness))) === null;
}

function putEverythingBack(state: StoreState) {
  for (const page of state.byOwner.all()) {
    state.putBack.set(pageKey(page), JSON.stringify(page.records));
  }
  state.isHeadSure = false;
  state.indexTexts.clear();
  state.staleIndexes = new Set(collections);
}

/** Sets damaged text aside, and puts back the pages that the store has lost. */
export async function repair(state: StoreState) {
  const { store, damage, putBack } = state;
  for (; damage[0]; damage.shift()) {
    const { key, text } = damage[0];
    if (text !== null) await store.setItem(setAsideKey(key, Date.now()), text);
  }
  if (await wasEmptied(state)) putEverythingBack(state);
  if (putBack.size > 0) await store.multiSet([...putBack]);
  putBack.clear();
}
