import { add, put, remove, withChanges, type Garden } from '@/db/garden';
import type { Feed } from '@/rules/plans/feed';
import { buildEntry, type Amounts } from '@/rules/watering/entries';
import type { PotChange } from '@/rules/watering/potForm';
import type { FedProduct } from '@/types/planRecords';
import type { Plant, WateringEvent } from '@/types/records';
import { newId } from '@/utils/newId';
import { repotLoggedWith } from '../selectors/records';
import { storedPlant } from './common';
import { followingFeedChanges, inWaterOf } from './feedings';
import { movedRepotChanges, potChanges } from './pots';

/** Any of an entry, a change to the pot of its time, and "Still moist". */
export interface EntryInput extends Partial<PotChange> {
  plant: Plant;
  amounts?: Amounts;
  note?: string;
  isMoist?: boolean;
  /** What goes in with its water. */
  feed?: readonly Feed[];
  /** The entry that this one corrects. Its feed follows, and so does its repot unless `isNewPot` is false. */
  replaces?: WateringEvent;
  /** Whether that feed keeps its strength, and not its amounts. */
  withFeed?: boolean;
  dropsFeed?: boolean;
}

const moistChange = (plant: Plant, at: number) => put('plants', { ...plant, stillMoistAt: at });

export function entryChanges(
  garden: Garden,
  input: EntryInput,
  at: number,
  products: readonly FedProduct[] = [],
) {
  const { amounts, note, replaces, withFeed, dropsFeed } = input;
  const plant = storedPlant(garden, input.plant.id);
  const entry = amounts && buildEntry(replaces?.id ?? newId(), plant, at, amounts, note);
  const place = { plantId: plant.id, at, entryId: entry?.id };
  const repot = replaces && repotLoggedWith(garden, replaces);
  const pots = repot
    ? movedRepotChanges(garden, repot, place, input)
    : potChanges(garden, place, input);
  return [
    ...pots,
    ...(input.isMoist ? [moistChange(storedPlant(withChanges(garden, pots), plant.id), at)] : []),
    ...(replaces
      ? followingFeedChanges(garden, replaces, dropsFeed ? undefined : entry, withFeed || dropsFeed)
      : []),
    ...(replaces ? [remove('waterings', replaces)] : []),
    ...(entry ? [put('waterings', { ...replaces, ...entry })] : []),
    ...(entry && products[0]
      ? [add('feedings', { id: newId(), products, ...inWaterOf(entry) })]
      : []),
  ];
}
