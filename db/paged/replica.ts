// Android deletes a database that it cannot open, and iOS a manifest that it cannot parse. So a phone
// keeps a replica, the manual's "second copy": a file for each page, named by its key, and a head.
import { pageAddresses, parseJson } from './format';
import type { Head } from './head';

export interface Folder {
  list(): Promise<string[]>;
  read(name: string): Promise<string>;
  /** Writes are not synced, so a power cut can leave the file empty or cut short. */
  write(name: string, text: string): Promise<void>;
  /** Does nothing when the file is already gone. */
  erase(name: string): Promise<void>;
}

export type Replica = Awaited<ReturnType<typeof openReplica>>;

/** The name says it all, as a name cannot be torn. */
export const headName = ({ commit, version }: Head) => `head:${commit}:${version}`;

export const isHeadName = (name: string) => name.startsWith('head:');

export const isWhole = (pageText: string) => Array.isArray(parseJson(pageText));

function headNamed(name: string) {
  // Format 2 left the version out.
  const [, commit, version = 2] = name.split(':');
  return { name, commit: Number(commit), version: Number(version) };
}

export async function openReplica(folder: Folder) {
  const names = new Set(await folder.list());
  const heads = [...names].filter(isHeadName).map(headNamed);
  const [head] = heads.sort((a, b) => b.commit - a.commit);
  // A head lists the files that it ends, in case the app is killed before they are erased.
  const { ended } = Object(head && parseJson(await folder.read(head.name)));
  if (Array.isArray(ended)) ended.forEach((name) => names.delete(name));

  return {
    head,
    pages: pageAddresses([...names]),
    /** The text of each of these pages that it holds whole. */
    async read(keys: readonly string[]) {
      const texts = new Map<string, string>();
      for (const key of keys) {
        const text = names.has(key) ? await folder.read(key) : '';
        if (isWhole(text)) texts.set(key, text);
      }
      return texts;
    },
  };
}
