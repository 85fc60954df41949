// The replica follows the store, whatever it held before.
import { pageKey, type Page } from './format';
import type { Head } from './head';
import { headName, isHeadName, isWhole, type Folder } from './replica';

const CHECKED = { newest: 16, inTurn: 4 };
const RESERVE = 'reserve';
const RESERVE_BYTES = 1024 * 1024;

interface FileChanges {
  written: [key: string, text: string][];
  ended: string[];
}

export type ReplicaWriter = ReturnType<typeof createReplicaWriter>;

/** Reading every file would double a start, so the newest are checked, and a few others in turn. */
function pagesToCheck(pages: readonly Page[], commit: number) {
  const from = (commit * CHECKED.inTurn) % pages.length;
  const newest = [...pages].sort((a, b) => b.commit - a.commit).slice(0, CHECKED.newest);
  return [...newest, ...pages.slice(from, from + CHECKED.inTurn)];
}

export function createReplicaWriter(folder: Folder) {
  /** Known only while the replica is level with the store. */
  let lastHead: string | undefined;
  let needsReserve = false;

  async function differences(head: Head, pages: readonly Page[]) {
    const files = new Set(await folder.list());
    needsReserve = !files.delete(RESERVE);
    for (const key of pagesToCheck(pages, head.commit).map(pageKey)) {
      if (files.has(key) && !isWhole(await folder.read(key).catch(() => ''))) files.delete(key);
    }
    const written: FileChanges['written'] = [];
    for (const page of pages) {
      const key = pageKey(page);
      if (!files.delete(key)) written.push([key, JSON.stringify(page.records)]);
    }
    const hasHead = files.delete(headName(head));
    return { written, ended: [...files], hasHead };
  }

  return {
    /** `changes` are those of the commit that led to `head`. Without them, all `pages` are compared. */
    async follow(head: Head, pages: () => Page[], changes?: FileChanges) {
      const level = lastHead;
      lastHead = undefined;
      const { written, ended, hasHead } =
        level && changes
          ? { ...changes, ended: [level, ...changes.ended], hasHead: false }
          : await differences(head, pages());
      // A file of the same name can be left from a commit that the store has lost.
      for (const [key, text] of new Map([...written, ...(changes?.written ?? [])])) {
        await folder.write(key, text);
      }
      if (!hasHead) await folder.write(headName(head), JSON.stringify({ ended }));
      // Heads first, since one that is ahead of the store would count while its pages are erased.
      for (const name of new Set([...ended.filter(isHeadName), ...ended])) await folder.erase(name);
      lastHead = headName(head);

      if (!needsReserve) return;
      // Tried once, as a nearly full phone would otherwise try with every save.
      needsReserve = false;
      await folder.write(RESERVE, ' '.repeat(RESERVE_BYTES)).catch(() => {});
    },

    async withReserve<Result>(task: () => Promise<Result>) {
      needsReserve = true;
      await folder.erase(RESERVE).catch(() => {});
      return task();
    },
  };
}
