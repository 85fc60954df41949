import type { KeyValueStore } from './paged/format';
import { openPages } from './paged/open';
import { openOverflow, type OverflowPlace } from './paged/overflow';
import { readStored } from './paged/read';
import { openSecondCopy, type Folder } from './paged/secondCopy';
import { createRepository, type Lock } from './repository';

/** A phone has the first, and a browser the other two. */
interface Safeguards {
  copyFolder?: Folder;
  overflowPlace?: OverflowPlace;
  lock?: Lock;
}

export function createStorageRepository(
  store: KeyValueStore,
  { copyFolder, overflowPlace, lock }: Safeguards = {},
) {
  const unread = new Set<string>();

  async function openInBrowser(place: OverflowPlace) {
    const disk = await openOverflow(store, place);
    return openPages(disk, await readStored(disk.store, unread));
  }

  async function openOnPhone() {
    const copy = copyFolder && (await openSecondCopy(copyFolder).catch(() => undefined));
    const stored = await readStored(store, unread, copy);
    const needsCopy = stored.indexTexts.size === 0 || stored.damage.length > 0;
    if (copyFolder && !copy && needsCopy) throw new Error('The second copy could not be read.');
    return openPages({ store, copy, withReserve: copy?.withReserve }, stored);
  }

  return createRepository(overflowPlace ? () => openInBrowser(overflowPlace) : openOnPhone, lock);
}
