import type { KeyValueStore } from './paged/format';
import { openPages } from './paged/open';
import { createRepository } from './repository';

export const createStorageRepository = (store: KeyValueStore) =>
  createRepository(() => openPages(store));
