// The stored keys and values. docs/storage.md describes them.
import type { Collection } from '@/types/records';
import { collections, type AnyRecord } from '../garden';

/** The part of AsyncStorage in use. */
export interface KeyValueStore {
  getAllKeys(): Promise<readonly string[]>;
  getItem(key: string): Promise<string | null>;
  multiGet(keys: readonly string[]): Promise<readonly (readonly [string, string | null])[]>;
  setItem(key: string, value: string): Promise<void>;
  multiSet(pairs: readonly [string, string][]): Promise<void>;
  multiRemove(keys: readonly string[]): Promise<void>;
}

export interface PageAddress {
  collection: Collection;
  number: number;
  commit: number;
}

/** Records of one owner. A page with none marks its number as deleted. */
export interface Page extends PageAddress {
  records: readonly AnyRecord[];
}

export const HEAD_KEY = 'garden:schema';
export const indexKey = (collection: Collection) => `garden:${collection}`;
/** The same for all versions of a page. */
export const pageName = (page: PageAddress) => `${page.collection}:${page.number}`;
export const pageKey = (page: PageAddress) => `garden:${pageName(page)}:${page.commit}`;
export const setAsideKey = (key: string, now: number) => `damaged:${now}:${key}`;

/** The pages among these keys. Other keys are not ours to touch. */
export const pageAddresses = (keys: readonly string[]) =>
  keys.flatMap((key): PageAddress[] => {
    const match = /^garden:(\w+):(\d+):(\d+)$/.exec(key);
    const collection = match?.[1] as Collection;
    if (!match || !collections.includes(collection)) return [];
    return [{ collection, number: Number(match[2]), commit: Number(match[3]) }];
  });

export function parseJson(text: string | null | undefined): unknown {
  try {
    return JSON.parse(text ?? '');
  } catch {
    return undefined;
  }
}

type Run = [first: number, last: number];

// An index only reveals lost pages, so one that deletions have riddled with gaps can stop short.
const MOST_RUNS = 500;

/** Page numbers as runs, which keeps the index small however long the history. */
export function indexText(pageNumbers: number[]) {
  const runs: Run[] = [];
  for (const number of pageNumbers.sort((a, b) => a - b)) {
    const run = runs.at(-1);
    if (run?.[1] === number - 1) run[1] = number;
    else runs.push([number, number]);
  }
  return JSON.stringify(runs.slice(-MOST_RUNS));
}

const isRun = (run: unknown): run is Run =>
  Array.isArray(run) && run.length === 2 && run.every(Number.isInteger) && run[0] <= run[1];

/** Undefined for an index that is lost or damaged. */
export function parseIndex(text: string | undefined) {
  const runs = parseJson(text);
  return Array.isArray(runs) && runs.every(isRun) ? runs : undefined;
}

/** Whether the index is readable, and every page that it lists is among these. */
export function listsOnly(text: string, pages: readonly PageAddress[] = []) {
  const numbers = new Set(pages.map((page) => page.number));
  return parseIndex(text)?.every(([first, last]) => {
    while (first <= last && numbers.has(first)) first++;
    return first > last;
  });
}

/** Undefined if the index is lost or damaged. */
export const lists = (text: string | undefined, { number }: PageAddress) =>
  parseIndex(text)?.some(([first, last]) => first <= number && number <= last);
