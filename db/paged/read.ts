// The store is the truth. The replica is opened only if the store has gaps, and gives only what is
// lost or damaged there. Nothing here writes.
import { groupBy } from '@/utils/lists';
import {
  HEAD_KEY,
  indexKey,
  lists,
  listsOnly,
  pageKey,
  pageName,
  parseIndex,
  type PageAddress,
} from './format';
import { currentVersions, findHead, headText, type FoundHead } from './head';
import type { Listing } from './listing';
import { parsePages } from './parsePages';
import { openReplica, type Folder, type Replica } from './replica';

export type Stored = Awaited<ReturnType<typeof readStored>>;

export async function readStored(listing: Listing, folder?: Folder) {
  const { addresses, indexTexts } = listing;
  const head = findHead(listing.headText, addresses, indexTexts);
  const isHeadSure = head.isSound && listing.headText !== null;
  const current = currentVersions(addresses, head);
  const own = inspect(listing, head, current, await listing.readTexts(current));

  // An index is never removed, so a store with none is new or has been emptied.
  const isWhole = own.damage.length === 0 && isHeadSure && indexTexts.size > 0;
  const found =
    isWhole || !folder
      ? { ...own, putBack: new Map<string, string>() }
      : await fillGaps(listing, isHeadSure ? head : undefined, await openReplica(folder));

  const kept = new Set(found.pages.map(pageKey));
  return {
    ...found,
    indexTexts,
    isHeadSure,
    isRestored: found.putBack.size > 0 || found.damage.length < own.damage.length,
    /** Pages that a commit replaced, and pages of a commit that never finished. */
    leftoverKeys: addresses.map(pageKey).filter((key) => !kept.has(key)),
  };
}

/** The pages that these texts hold, and the keys that could not be read whole. */
function inspect(
  listing: Listing,
  head: FoundHead,
  current: PageAddress[],
  texts: Map<string, string | null>,
) {
  const { pages, damaged, unsaved } = parsePages(head.version, current, texts);
  const byCollection = groupBy(pages, (page) => page.collection);
  const damage = [
    ...(head.isSound ? [] : [{ key: HEAD_KEY, text: listing.headText }]),
    ...[...listing.indexTexts].flatMap(([collection, text]) =>
      listsOnly(text, byCollection.get(collection)) ? [] : { key: indexKey(collection), text },
    ),
    ...damaged.map(pageKey).map((key) => ({ key, text: texts.get(key) ?? null })),
  ];
  return { head, pages, unsaved, damage };
}

/** The replica's pages that the store has not deleted, and of which it has no version as old. */
function lostPages({ addresses, indexTexts }: Listing, replica: Replica) {
  const versions = groupBy(addresses, pageName);
  return replica.pages.filter(
    (page) =>
      (!indexTexts.has(page.collection) || lists(indexTexts.get(page.collection), page)) &&
      !versions.get(pageName(page))?.some(({ commit }) => commit <= page.commit),
  );
}

const headWith = ({ addresses, indexTexts, ...own }: Listing, { head, pages }: Replica) =>
  head
    ? findHead(headText(head), addresses, indexTexts)
    : findHead(own.headText, [...addresses, ...pages], indexTexts);

async function fillGaps(own: Listing, ownHead: FoundHead | undefined, replica: Replica) {
  const head = ownHead ?? headWith(own, replica);

  // A replica can stand in for a damaged index, unless it is behind and may hold deleted pages.
  const isBehind = !replica.head || replica.head.commit < head.commit;
  const indexes = [...own.indexTexts].filter(([, text]) => isBehind || parseIndex(text));
  const listing = { ...own, indexTexts: new Map(indexes) };

  const current = currentVersions([...own.addresses, ...lostPages(listing, replica)], head);
  const texts = await own.readTexts(current);

  // Only the same version of a damaged page will do: an older one could hold deleted records.
  const { damaged } = parsePages(head.version, current, texts);
  const putBack = await replica.read(damaged.map(pageKey));
  for (const key of parsePages(head.version, damaged, putBack).damaged.map(pageKey)) {
    if (texts.get(key)) putBack.delete(key);
  }
  return { ...inspect(listing, head, current, new Map([...texts, ...putBack])), putBack };
}
