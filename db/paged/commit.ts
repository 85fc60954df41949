import { notEnoughSpace } from '@/utils/refusal';
import { toEdits, type Change } from '../garden';
import { FORMAT_VERSION } from '../migrations';
import { cleanUp } from './cleanUp';
import { pageKey } from './format';
import { repage } from './repage';
import { repair } from './repair';
import { writeHead, type StoreState } from './state';

const ignore = () => {};

async function settle(state: StoreState) {
  await repair(state);
  await cleanUp(state);
}

/**
 * Writes the changed pages under new keys and then moves the head, one small write that makes them
 * all count at once. Any later commit can finish what comes after that.
 */
async function writePages(state: StoreState, changes: readonly Change[]) {
  const { store, byOwner } = state;
  const next = { version: FORMAT_VERSION, commit: state.head.commit + 1 };
  const results = toEdits(state.unsaved.concat(changes)).map((edit) => ({
    edit,
    ...repage(byOwner.get(edit.collection, edit.owner), edit, next.commit, byOwner.newNumber),
  }));
  const written = results.flatMap((result) => result.written);
  const pairs = written.map(({ page, text }): [string, string] => [pageKey(page), text]);

  try {
    await settle(state);
    state.leftoverKeys = pairs.map(([key]) => key);
    if (pairs.length > 0) await store.multiSet(pairs);
    await writeHead(state, next);
  } catch (cause) {
    await settle(state).catch(ignore);
    throw notEnoughSpace(cause);
  }

  state.unsaved = [];
  state.leftoverKeys = results.flatMap(({ replaced }) => replaced.map(pageKey));
  state.emptyPageKeys = written.flatMap(({ page }) => (page.records[0] ? [] : pageKey(page)));
  for (const { edit, after, written: pages, replaced } of results) {
    byOwner.set(edit.collection, edit.owner, after);
    const keptItsNumbers = pages.length === replaced.length && state.emptyPageKeys.length === 0;
    if (!keptItsNumbers) state.staleIndexes.add(edit.collection);
  }
  const files = { written: pairs.filter(([, text]) => text !== '[]'), ended: state.leftoverKeys };
  await settle(state).catch(ignore);
  return files;
}

export async function commit(state: StoreState, changes: readonly Change[], isDeletion = false) {
  const attempt = <Result>(task: () => Promise<Result>) =>
    task().catch((cause) =>
      isDeletion && state.withReserve ? state.withReserve(task) : Promise.reject(cause),
    );

  const files = await attempt(() => writePages(state, changes));
  // The change is stored. A replica that cannot follow now does so with the next commit or start.
  await attempt(async () => state.replica?.follow(state.head, state.byOwner.all, files)).catch(
    ignore,
  );
}
