import { add, put, remove } from '@/db/garden';
import type { Feed } from '@/rules/plans/feed';
import type { PlantFeeding } from '@/rules/plans/feedForm';
import type { ProductEdit } from '@/rules/plans/products';
import type { Feeding } from '@/types/records';
import { newId } from '@/utils/newId';
import { Refusal } from '@/utils/refusal';
import { storedPlant } from '../changes/common';
import { feedProducts, inWaterOf } from '../changes/feedings';
import { entryChanges } from '../changes/waterings';
import { wateringOf } from '../selectors/records';
import { commitWithUndo } from './undo';

interface FeedingInput {
  feedings: readonly PlantFeeding[];
  /** Whether water that is not logged yet becomes a watering. */
  logsWater: boolean;
  at: number | null;
  productEdits?: readonly ProductEdit[];
}

export const saveFeeding = ({ feedings, logsWater, productEdits, ...input }: FeedingInput) =>
  commitWithUndo((garden) => {
    const at = input.at ?? Date.now();
    const feeds = feedings.flatMap(({ feed }) => feed);
    const { changes, asStored } = feedProducts(garden, feeds, productEdits);
    const logged = feedings.flatMap(({ plant, feed, waterMl, wateringId = null }) => {
      const products = feed.map(asStored);
      const plantId = storedPlant(garden, plant.id).id;
      if (wateringId) {
        const watering = wateringOf(garden, { plantId, wateringId });
        if (!watering?.waterMl) throw new Refusal('That watering has been deleted.');
        return add('feedings', { id: newId(), products, ...inWaterOf(watering) });
      }
      return logsWater && waterMl
        ? entryChanges(garden, { plant, amounts: { weightBeforeG: null, waterMl } }, at, products)
        : add('feedings', { id: newId(), products, plantId, at, waterMl });
    });
    return [...changes, ...logged];
  });

interface Correction {
  feed: readonly Feed[];
  waterMl: number | null;
  at: number | null;
  productEdits?: readonly ProductEdit[];
}

/** The watering that it went in with takes the same time and water. */
export const correctFeeding = (
  feeding: Feeding,
  { feed, waterMl, productEdits, ...input }: Correction,
) =>
  commitWithUndo((before) => {
    const at = input.at ?? feeding.at;
    const plant = storedPlant(before, feeding.plantId);
    const { changes, garden, asStored } = feedProducts(before, feed, productEdits);
    const replaces = wateringOf(garden, feeding);
    const follows = replaces && (replaces.at !== at || replaces.waterMl !== waterMl);
    return [
      ...changes,
      ...(follows
        ? entryChanges(
            garden,
            { plant, replaces, amounts: { ...replaces, waterMl }, note: replaces.note },
            at,
          )
        : []),
      put('feedings', { ...feeding, at, waterMl, products: feed.map(asStored) }),
    ];
  });

export const deleteFeeding = (feeding: Feeding) =>
  commitWithUndo(() => [remove('feedings', feeding)]);
