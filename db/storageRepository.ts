import type { KeyValueStore } from './paged/format';
import { listStore } from './paged/listing';
import { openPages } from './paged/open';
import { openOverflow, type OverflowPlace } from './paged/overflow';
import { readStored } from './paged/read';
import type { Folder } from './paged/replica';
import { createReplicaWriter } from './paged/replicaWriter';
import { createRepository } from './repository';

/** A phone has the first, and a browser the second. */
interface Safeguards {
  replicaFolder?: Folder;
  overflowPlace?: OverflowPlace;
}

export function createStorageRepository(
  store: KeyValueStore,
  { replicaFolder, overflowPlace }: Safeguards = {},
) {
  const unread = new Set<string>();
  return createRepository(async () => {
    const replica = replicaFolder && createReplicaWriter(replicaFolder);
    const disk = overflowPlace
      ? await openOverflow(store, overflowPlace)
      : { store, replica, withReserve: replica?.withReserve };
    const listing = await listStore(disk.store, unread, replicaFolder);
    return openPages(disk, await readStored(listing, replicaFolder));
  });
}
