import { createStore, get, set } from 'idb-keyval';
import type { OverflowPlace } from './paged/overflow';

const shared = createStore('garden', 'shared');

const overflowPlace: OverflowPlace = {
  read: () => get('overflow', shared),
  write: (values) => set('overflow', values, shared),
};

export const safeguards = { overflowPlace };
