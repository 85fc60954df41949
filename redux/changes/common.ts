// Pieces of commits that several thunks share.
import { put, recordsIn, remove, withId, type Garden } from '@/db/garden';
import { findByName } from '@/rules/input/fields';
import type { Collection, RecordOf } from '@/types/records';
import { withoutId } from '@/utils/lists';
import { Refusal } from '@/utils/refusal';

/** The plant as it is stored now: a form's own copy can be older. */
export function storedPlant(garden: Garden, id: string) {
  const plant = withId(recordsIn(garden, 'plants'), id);
  if (!plant) throw new Refusal('That plant has been deleted.');
  return plant;
}

export function refuseTakenName(
  records: readonly { id: string; name: string }[],
  { id, name }: { id: string; name: string },
) {
  if (findByName(withoutId(records, id), name)) throw new Refusal('That name is taken.');
}

/** Replaces all of one owner's records. Later changes win, so a kept id is simply rewritten. */
export const replaceAll = <C extends Collection>(
  garden: Garden,
  collection: C,
  ownerId: string,
  records: RecordOf<C>[],
) => [
  ...recordsIn(garden, collection, ownerId).map((record) => remove(collection, record)),
  ...records.map((record) => put(collection, record)),
];
