import { shapes, type Collection } from '@/types/records';
import { keepWellFormed } from '@/types/shape';
import { groupBy } from '@/utils/lists';
import {
  collections,
  haveOneOwner,
  ownerOf,
  put,
  remove,
  type AnyRecord,
  type Change,
} from '../garden';
import { FORMAT_VERSION, migrate } from '../migrations';
import { isMerged } from '../migrations/migration';
import { pageKey, parseJson, type Page, type PageAddress } from './format';

interface Parsed {
  address: PageAddress;
  candidates: readonly unknown[];
  isMigrated?: boolean;
}

const wellFormed = (collection: Collection, candidates: readonly unknown[]) =>
  keepWellFormed(shapes[collection], candidates) as AnyRecord[];

/** The records of a page that are well formed and have the owner that most of them have. */
function soundRecords(collection: Collection, candidates: readonly unknown[]) {
  const records = wellFormed(collection, candidates);
  if (haveOneOwner(collection, records)) return records;
  const byOwner = groupBy(records, (record) => ownerOf(collection, record));
  return [...byOwner.values()].sort((a, b) => b.length - a.length)[0] ?? [];
}

/** Migrates all records together, and deals them back onto their pages. Those left over are new. */
function migratePages(version: number, parsed: Parsed[]) {
  const lists = [...groupBy(parsed, ({ address }) => address.collection)].map(
    ([collection, pages]) => [collection, pages.flatMap((page) => page.candidates)] as const,
  );
  const migrated = migrate(version, Object.fromEntries(lists));
  const dealt = new Map<Collection, number>();
  function deal(collection: Collection, count = Infinity) {
    const start = dealt.get(collection) ?? 0;
    dealt.set(collection, start + count);
    return migrated[collection]?.slice(start, start + count) ?? [];
  }
  return {
    parsed: parsed.map(({ address, candidates: older }): Parsed => {
      const candidates = deal(address.collection, older.length);
      return { address, candidates, isMigrated: older.some((old, at) => old !== candidates[at]) };
    }),
    unsaved: collections.flatMap((name) =>
      wellFormed(name, deal(name)).map((record) => put(name, record)),
    ),
  };
}

/** `unsaved` is what a commit must hold for the store to agree with these pages. */
export function parsePages(
  version: number,
  addresses: readonly PageAddress[],
  texts: ReadonlyMap<string, string | null>,
) {
  const asStored = addresses.map((address): Parsed => {
    const content = parseJson(texts.get(pageKey(address)));
    return { address, candidates: Array.isArray(content) ? content : [null] };
  });
  const { parsed, unsaved } =
    version < FORMAT_VERSION
      ? migratePages(version, asStored)
      : { parsed: asStored, unsaved: [] as Change[] };

  const damaged: Page[] = [];
  const pages = parsed.map(({ address, candidates, isMigrated }) => {
    const { collection, number, commit } = address;
    const records = soundRecords(collection, candidates);
    const page: Page = { collection, number, commit, records };
    const isDamaged = records.length < candidates.length;
    if (isDamaged) damaged.push(page);
    // Saving one of its records again writes the whole page as it now is.
    if ((isDamaged || isMigrated) && records[0]) unsaved.push(put(collection, records[0]));
    return page;
  });
  for (const { collection, records } of version < FORMAT_VERSION ? pages : []) {
    for (const record of records) if (isMerged(record)) unsaved.push(remove(collection, record));
  }
  return { pages, damaged, unsaved };
}
