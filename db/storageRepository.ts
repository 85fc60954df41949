import type { KeyValueStore } from './paged/format';
import { openPages } from './paged/open';
import { readStored } from './paged/read';
import { createRepository } from './repository';

export function createStorageRepository(store: KeyValueStore) {
  const unread = new Set<string>();
  return createRepository(async () => openPages(store, await readStored(store, unread)));
}
