// The head says which commit is the last whole one, and so which version of each page counts.
import type { Collection } from '@/types/records';
import { countUpTo } from '@/types/shape';
import { groupBy } from '@/utils/lists';
import { Refusal } from '@/utils/refusal';
import { FORMAT_VERSION } from '../migrations';
import { lists, pageName, parseJson, type PageAddress } from './format';

export interface Head {
  version: number;
  commit: number;
}

export type FoundHead = Head & { isSound: boolean };

/** Always as long as the shortest head of version 1, so that a full browser can still replace it. */
export const headText = ({ version, commit }: Head) =>
  JSON.stringify({ version, commit }).padEnd(48);

function parseHead(text: string | null) {
  const { version, commit } = Object(parseJson(text)) as Record<string, unknown>;
  if (typeof version === 'number' && version > FORMAT_VERSION) {
    throw new Refusal(
      'Your data was saved by a newer version of the app. Update the app to open it.',
    );
  }
  const isSound =
    countUpTo(FORMAT_VERSION)(version) && Number.isSafeInteger(commit) && Number(commit) >= 0;
  return isSound ? { version, commit: Number(commit) } : undefined;
}

/**
 * Only a finished commit loses the pages that it replaced, or gets its new ones into an index.
 * Until then, each of its pages has an older version or a number that no index lists.
 */
function wasFinished(commit: number, pages: PageAddress[], indexTexts: Map<Collection, string>) {
  return [...groupBy(pages, (page) => page.collection)].some(([collection, own]) => {
    const older = new Set(own.filter((page) => page.commit < commit).map((page) => page.number));
    // A collection gets its index only after its first page.
    if (older.size === 0 && !indexTexts.has(collection)) return false;
    return own.some(
      (page) => !older.has(page.number) && (lists(indexTexts.get(collection), page) ?? true),
    );
  });
}

/** The stored head if the pages bear it out, and else the one that they point to. */
export function findHead(
  text: string | null,
  pages: PageAddress[],
  indexTexts: Map<Collection, string>,
): FoundHead {
  const head = parseHead(text);
  const newest = pages.reduce((most, { commit }) => Math.max(most, commit), 0);
  if (!head) {
    const isNew = text === null && pages.length === 0;
    // Migrating twice would bring back pots that the grower has deleted since.
    const version = indexTexts.has('pastPots') ? 2 : 1;
    return { version: isNew ? FORMAT_VERSION : version, commit: newest, isSound: isNew };
  }
  // At most one commit is ever unfinished.
  const isSound =
    newest <= head.commit ||
    (newest === head.commit + 1 && !wasFinished(newest, pages, indexTexts));
  return { version: head.version, commit: isSound ? head.commit : newest, isSound };
}

/** Of each page, the newest version that is not past the head, by rising number. */
export function currentVersions(pages: PageAddress[], { commit }: Head) {
  const current = new Map<string, PageAddress>();
  for (const page of pages) {
    const name = pageName(page);
    if (page.commit <= commit && page.commit > (current.get(name)?.commit ?? -1)) {
      current.set(name, page);
    }
  }
  return [...current.values()].sort((a, b) => a.number - b.number);
}
