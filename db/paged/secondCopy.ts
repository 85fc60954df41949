// Android deletes a database that it cannot open, and iOS a manifest that it cannot parse. So a phone
// also keeps each page as a file, named by its key. A head file makes them count together.
import { pageKey, parseJson, type Page } from './format';
import { parseHead, type Head } from './head';

export interface Folder {
  list(): Promise<string[]>;
  read(name: string): Promise<string>;
  /** The file appears whole or not at all. */
  write(name: string, text: string): Promise<void>;
  /** Does nothing when the file is already gone. */
  erase(name: string): Promise<void>;
}

export type SecondCopy = Awaited<ReturnType<typeof openSecondCopy>>;

const HEAD = 'head:';
const CHECKED_PAGES = 4;
const RESERVE = 'reserve';
const RESERVE_BYTES = 1024 * 1024;

/** A head also names the files that it ends, in case the app is killed before they are erased. */
async function readHead(folder: Folder, names: string[]) {
  const heads = names.filter((name) => name.startsWith(HEAD));
  if (heads.length === 0) return { ended: new Set<string>() };
  const commit = Math.max(...heads.map((name) => Number(name.slice(HEAD.length))));
  // Its name says what matters most, so a damaged one keeps no garden shut.
  const text = await folder.read(HEAD + commit).catch(() => '');
  const { ended } = Object(parseJson(text));
  return {
    head: { version: parseHead(text)?.version ?? 1, commit },
    ended: new Set<string>(Array.isArray(ended) ? ended : []),
  };
}

export async function openSecondCopy(folder: Folder) {
  const files = new Set(await folder.list());
  let needsReserve = !files.delete(RESERVE);
  const { head, ended } = await readHead(folder, [...files]);
  let headName = HEAD + (head?.commit ?? 0);
  const toWrite = new Map<string, string>();
  let toErase = new Set<string>();

  return {
    head,
    /** Every file that counted at the start. */
    keys: [...files].filter((name) => !ended.has(name)),

    async read(keys: string[]) {
      const texts = new Map<string, string>();
      for (const key of keys) if (files.has(key)) texts.set(key, await folder.read(key));
      return texts;
    },

    /** These pages are all that it should hold. */
    expectPages(pages: readonly Page[]) {
      toErase = new Set(files);
      toErase.delete(headName);
      for (const page of pages) {
        const key = pageKey(page);
        if (page.records[0] && !toErase.delete(key)) toWrite.set(key, JSON.stringify(page.records));
      }
    },

    /** Reading every file would double a start, so the newest are checked, and a few others in turn. */
    async checkSome(pages: readonly Page[], commit: number) {
      const from = (commit * CHECKED_PAGES) % pages.length;
      const newest = pages.filter((page) => page.commit === commit).slice(0, CHECKED_PAGES);
      for (const page of [...newest, ...pages.slice(from, from + CHECKED_PAGES)]) {
        const key = pageKey(page);
        if (!page.records[0] || toWrite.has(key)) continue;
        // Writes are not synced, so a power cut can leave a file short.
        const text = await folder.read(key).catch(() => '');
        if (!text.endsWith('}]')) toWrite.set(key, JSON.stringify(page.records));
      }
    },

    expectCommit(written: [key: string, text: string][], replacedKeys: string[]) {
      for (const key of replacedKeys) {
        toWrite.delete(key);
        toErase.add(key);
      }
      for (const [key, text] of written) {
        if (text === '[]') continue;
        toErase.delete(key);
        toWrite.set(key, text);
      }
    },

    async catchUp({ version, commit }: Head) {
      for (const [key, text] of toWrite) {
        await folder.write(key, text);
        toWrite.delete(key);
      }
      if (headName !== HEAD + commit) {
        await folder.write(HEAD + commit, JSON.stringify({ version, commit, ended: [...toErase] }));
        toErase.add(headName);
        headName = HEAD + commit;
      }
      for (const name of toErase) {
        await folder.erase(name);
        toErase.delete(name);
      }
      if (needsReserve && commit > 0) {
        // Tried once, as a nearly full phone would otherwise try with every save.
        needsReserve = false;
        await folder.write(RESERVE, ' '.repeat(RESERVE_BYTES)).catch(() => {});
      }
    },

    async withReserve(task: () => Promise<void>) {
      needsReserve = true;
      await folder.erase(RESERVE).catch(() => {});
      await task();
    },
  };
}
