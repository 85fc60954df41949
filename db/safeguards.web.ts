import { createStore, get, set } from 'idb-keyval';
import { HEAD_KEY } from './paged/format';
import type { OverflowPlace } from './paged/overflow';
import type { Lock } from './repository';

const LONGEST_WAIT_MS = 1000;

const shared = createStore('garden', 'shared');
const visibleHead = () => localStorage.getItem(HEAD_KEY) ?? '';

/** It never comes if the site's data was cleared, or a tab was closed in the middle of its turn. */
const headArrives = (head: string) =>
  new Promise<void>((resolve) => {
    const signal = AbortSignal.timeout(LONGEST_WAIT_MS);
    signal.addEventListener('abort', () => resolve());
    addEventListener('storage', () => visibleHead() === head && resolve(), { signal });
  });

/**
 * A tab can get the lock before it sees what the last holder wrote to localStorage. IndexedDB has no
 * such delay, so each holder leaves its head there for the next to wait for.
 */
async function takeTurn(task: () => Promise<void>) {
  const handed = await get<string>('head', shared);
  if (handed && handed !== visibleHead()) await headArrives(handed);
  await task();
  if (handed !== visibleHead()) await set('head', visibleHead(), shared);
}

const lock: Lock = (task) =>
  new Promise((resolve, reject) => {
    // The caller goes on as soon as its task is done, while the turn is still being handed over.
    const turn = () => takeTurn(() => task().then(resolve, reject));
    // A page on plain http has no locks.
    (navigator.locks?.request('garden', turn) ?? turn()).catch(reject);
  });

const overflowPlace: OverflowPlace = {
  read: () => get('overflow', shared),
  write: (values) => set('overflow', values, shared),
};

export const safeguards = { lock, overflowPlace };
