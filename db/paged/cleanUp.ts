import { indexKey, indexText } from './format';
import { writeHead, type StoreState } from './state';

async function updateIndexes({ store, byOwner, indexTexts, staleIndexes }: StoreState) {
  for (const collection of staleIndexes) {
    const text = indexText(byOwner.pagesIn(collection).map((page) => page.number));
    if (text !== (indexTexts.get(collection) ?? '[]')) {
      indexTexts.set(collection, '');
      await store.setItem(indexKey(collection), text);
      indexTexts.set(collection, text);
    }
    staleIndexes.delete(collection);
  }
}

/** Leaves only the pages that count. Stopped at any write, it goes on from there the next time. */
export async function cleanUp(state: StoreState) {
  if (!state.isHeadSure) await writeHead(state, state.head);
  if (state.leftoverKeys.length > 0) await state.store.multiRemove(state.leftoverKeys);
  state.leftoverKeys = [];
  await updateIndexes(state);
  // Last, since an empty page is all that hides its older versions and explains its absence.
  if (state.emptyPageKeys.length > 0) await state.store.multiRemove(state.emptyPageKeys);
  state.emptyPageKeys = [];
}
