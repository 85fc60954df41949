import {
  everyRecordIn,
  put,
  recordsIn,
  remove,
  toEdits,
  withId,
  type AnyRecord,
  type Change,
  type Garden,
} from '@/db/garden';
import { sameName } from '@/rules/input/fields';
import type { Product } from '@/types/records';
import { Refusal } from '@/utils/refusal';
import type { AppThunk } from '../store';
import { storedPlant, type Undo } from './changes';

const isInUse = (garden: Garden, product: Product, exceptBy: Set<AnyRecord>) =>
  everyRecordIn(garden, 'planRows').some((row) => sameName(row.product, product.name)) ||
  everyRecordIn(garden, 'feedings').some(
    (feeding) => feeding.productId === product.id && !exceptBy.has(feeding),
  );

/** What brings the records that `changes` touched back to how they were `before`. */
function reversal(garden: Garden, before: Garden, changes: readonly Change[]) {
  const made = new Set(changes.map((change) => change.record));
  return toEdits(changes).flatMap(({ collection, owner, records }) =>
    [...records].flatMap(([id, left]) => {
      const previous = withId(recordsIn(before, collection, owner), id);
      const present = withId(recordsIn(garden, collection, owner), id);
      if (present === previous) return [];
      if ((present ?? null) !== left) throw new Refusal('That has changed since, so it stays.');
      if (previous && 'plantId' in previous) storedPlant(garden, previous.plantId);
      if (previous) return [put(collection, previous)];
      const isNeeded = collection === 'products' && isInUse(garden, left as Product, made);
      return isNeeded ? [] : [remove(collection, left!)];
    }),
  );
}

export const commitWithUndo =
  (describe: (garden: Garden) => Change[]): AppThunk<Undo> =>
  async (_, __, { repository }) => {
    let reverse: (garden: Garden) => Change[];
    await repository.commit((before) => {
      const changes = describe(before);
      reverse = (garden) => reversal(garden, before, changes);
      return changes;
    });
    return () => repository.commit(reverse);
  };
