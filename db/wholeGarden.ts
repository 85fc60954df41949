// A garden that comes from outside the store, as from a saved copy.
import { shapes, type Collection } from '@/types/records';
import { keepWellFormed } from '@/types/shape';
import { sum } from '@/utils/lists';
import {
  collections,
  emptyGarden,
  everyRecordIn,
  ownerOf,
  put,
  remove,
  withChanges,
  type AnyRecord,
  type Change,
  type Garden,
} from './garden';
import { migrate } from './migrations';
import { isMerged, type PlainRecords } from './migrations/migration';
import { standInChanges } from './standIns';

// Loose files are about this device's folder, and do not travel with a garden.
const TRAVELLING: Collection[] = collections.filter((collection) => collection !== 'looseFiles');

/**
 * Takes records of any version up to the present one the way that stored ones go: migrations, the
 * shape check, defaults and stand-in owners. `refused` counts those that had to be left out.
 */
export function gardenFrom(version: number, records: PlainRecords, now: number) {
  const migrated = migrate(version, records);
  const listOf = (name: Collection) => (migrated[name] ?? []).filter((record) => !isMerged(record));
  const sound = TRAVELLING.flatMap((collection) =>
    (keepWellFormed(shapes[collection], listOf(collection)) as AnyRecord[])
      // An object cannot hold a list under this name.
      .filter((record) => ownerOf(collection, record) !== '__proto__')
      .map((record) => put(collection, record)),
  );
  const garden = withChanges(emptyGarden, sound);
  const refused = sum(
    TRAVELLING.map((name) => listOf(name).length - everyRecordIn(garden, name).length),
  );
  return { garden: withChanges(garden, standInChanges(garden, now)), refused };
}

/** Turns `garden` into `next`. Photo files, and their marks as loose, are the caller's to see to. */
export const replacementChanges = (garden: Garden, next: Garden): Change[] =>
  TRAVELLING.flatMap((collection) => {
    const byText = (from: Garden) =>
      new Map(everyRecordIn(from, collection).map((record) => [JSON.stringify(record), record]));
    const [old, wanted] = [byText(garden), byText(next)];
    // What both hold stays on its page, so it needs no room for a second version.
    for (const text of old.keys()) if (wanted.delete(text)) old.delete(text);
    return [
      ...Array.from(old.values(), (record) => remove(collection, record)),
      ...Array.from(wanted.values(), (record) => put(collection, record)),
    ];
  });
