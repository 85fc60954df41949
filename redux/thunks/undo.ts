import {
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
import type { Product } from '@/types/records';
import { Refusal } from '@/utils/refusal';
import { usesOf } from '../changes/products';
import type { AppThunk } from '../store';

/** Takes back the commit that returned it. */
export type Undo = AppThunk;

// By value, as a later save may have put the same record again.
const isSame = (a?: AnyRecord | null, b?: AnyRecord | null) =>
  JSON.stringify(a ?? null) === JSON.stringify(b ?? null);

function isInUse(garden: Garden, product: Product, exceptBy: Set<string>) {
  const { rows, feedings } = usesOf(garden, product);
  return [...rows, ...feedings].some(({ id }) => !exceptBy.has(id));
}

/** How many of these plants' feedings and repots are not where their entry is. */
function countAdrift(garden: Garden, plantIds: readonly string[]) {
  return plantIds.flatMap((plantId) => {
    const entries = new Map(recordsIn(garden, 'waterings', plantId).map((one) => [one.id, one]));
    return [
      ...recordsIn(garden, 'feedings', plantId).filter(({ wateringId, at, waterMl }) => {
        const entry = entries.get(wateringId ?? '');
        return wateringId && (entry?.at !== at || entry.waterMl !== waterMl);
      }),
      ...recordsIn(garden, 'pastPots', plantId).filter(
        ({ entryId, until }) => entryId && entries.get(entryId)?.at !== until,
      ),
    ];
  }).length;
}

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
  const after = withChanges(garden, reversed);
  if (standInChanges(after, Date.now()).length > 0) {
    throw new Refusal('Too late to undo: its plant, crop, plan or product has been deleted.');
  }
  const plantIds = [
    ...new Set(reversed.flatMap(({ record }) => ('plantId' in record ? record.plantId : []))),
  ];
  if (countAdrift(after, plantIds) > countAdrift(garden, plantIds)) {
    throw new Refusal('Too late to undo: its watering or its feed has changed since.');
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
