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
  return createRepository(async () => {
    const copy = copyFolder && (await openSecondCopy(copyFolder));
    const disk = overflowPlace
      ? await openOverflow(store, overflowPlace)
      : { store, copy, withReserve: copy?.withReserve };
    return openPages(disk, await readStored(disk.store, unread, copy));
  }, lock);
}
