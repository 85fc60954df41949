import { notEnoughSpace } from '@/utils/refusal';
import { toEdits, type Change } from '../garden';
import { FORMAT_VERSION } from '../migrations';
import { cleanUp } from './cleanUp';
import { pageKey } from './format';
import { writeHead, type Ledger } from './ledger';
import { repage } from './repage';
import { repair } from './repair';

const ignore = () => {};

async function settle(ledger: Ledger) {
  await repair(ledger);
  await cleanUp(ledger);
}

/**
 * Writes the changed pages under new keys and then moves the head, one small write that makes them
 * all count at once. Any later commit can finish what comes after that.
 */
async function writePages(ledger: Ledger, changes: readonly Change[]) {
  const { store, shelves, copy } = ledger;
  const next = { version: FORMAT_VERSION, commit: ledger.head.commit + 1 };
  const results = toEdits(ledger.unsaved.concat(changes)).map((edit) => ({
    edit,
    ...repage(shelves.get(edit.collection, edit.owner), edit, next.commit, shelves.newNumber),
  }));
  const written = results.flatMap((result) => result.written);
  const pairs = written.map(({ page, text }): [string, string] => [pageKey(page), text]);

  try {
    await settle(ledger);
    ledger.leftoverKeys = pairs.map(([key]) => key);
    if (pairs.length > 0) await store.multiSet(pairs);
    await writeHead(ledger, next);
  } catch (cause) {
    await settle(ledger).catch(ignore);
    throw notEnoughSpace(cause);
  }

  ledger.unsaved = [];
  ledger.leftoverKeys = results.flatMap(({ replaced }) => replaced.map(pageKey));
  ledger.emptyPageKeys = written.flatMap(({ page }) => (page.records[0] ? [] : pageKey(page)));
  for (const { edit, after, written: pages, replaced } of results) {
    shelves.set(edit.collection, edit.owner, after);
    const keptItsNumbers = pages.length === replaced.length && ledger.emptyPageKeys.length === 0;
    if (!keptItsNumbers) ledger.staleIndexes.add(edit.collection);
  }
  copy?.expectCommit(pairs, ledger.leftoverKeys);
  await settle(ledger).catch(ignore);
}

export async function commit(ledger: Ledger, changes: readonly Change[], isDeletion = false) {
  const attempt = (task: () => Promise<void>) =>
    task().catch((cause) =>
      isDeletion && ledger.withReserve ? ledger.withReserve(task) : Promise.reject(cause),
    );

  await attempt(() => writePages(ledger, changes));
  // The change is stored. A copy that cannot follow now does so with the next commit or start.
  await attempt(async () => ledger.copy?.catchUp(ledger.head)).catch(ignore);
}
