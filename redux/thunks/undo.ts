import {
  everyRecordIn,
  put,
  recordsIn,
  remove,
  toEdits,
  withChanges,
  withId,
  type AnyRecord,
  type Change,
  type Garden,
} from '@/db/garden';
import { standInChanges } from '@/db/standIns';
import { sameName } from '@/rules/input/fields';
import type { Product } from '@/types/records';
import { Refusal } from '@/utils/refusal';
import type { AppThunk } from '../store';
import type { Undo } from './changes';

// By value, as every record is read anew after another browser tab has saved.
const isSame = (a?: AnyRecord | null, b?: AnyRecord | null) =>
  JSON.stringify(a ?? null) === JSON.stringify(b ?? null);

const isInUse = (garden: Garden, product: Product, exceptBy: Set<string>) =>
  everyRecordIn(garden, 'planRows').some((row) => sameName(row.product, product.name)) ||
  everyRecordIn(garden, 'feedings').some(
    (feeding) => feeding.productId === product.id && !exceptBy.has(feeding.id),
  );

/** What brings the records that `changes` touched back to how they were `before`. */
function reversal(garden: Garden, before: Garden, changes: readonly Change[]) {
  const made = new Set(changes.map((change) => change.record.id));
  const reversed = toEdits(changes).flatMap(({ collection, owner, records }) =>
    [...records].flatMap(([id, left]) => {
      const previous = withId(recordsIn(before, collection, owner), id);
      const present = withId(recordsIn(garden, collection, owner), id);
      if (isSame(present, previous)) return [];
      if (!isSame(present, left)) {
        throw new Refusal(`Too late to undo: it has been ${present ? 'edited' : 'deleted'} since.`);
      }
      if (previous) return [put(collection, previous)];
      const isNeeded = collection === 'products' && isInUse(garden, left as Product, made);
      return isNeeded ? [] : [remove(collection, left!)];
    }),
  );
  if (standInChanges(withChanges(garden, reversed), Date.now()).length > 0) {
    throw new Refusal('Too late to undo: its plant, crop, plan or product has been deleted.');
  }
  return reversed;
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
