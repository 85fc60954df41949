import { put, recordsIn, remove, withId } from '@/db/garden';
import type { ProductEdit } from '@/rules/plans/products';
import type { Feed, PlantFeed, Pour } from '@/rules/plans/weekFeed';
import type { NutrientEvent } from '@/types/records';
import { storedPlant } from './changes';
import { feedingChanges } from './feedingChanges';
import { productChanges } from './productChanges';
import { commitWithUndo } from './undo';
import { entryChanges } from './waterings';

interface FeedingInput {
  feedings: readonly PlantFeed[];
  /** The water that is logged as waterings too. */
  pours: readonly Pour[];
  at: number | null;
  productEdits?: readonly ProductEdit[];
}

export const saveFeeding = ({ feedings, pours, productEdits, ...input }: FeedingInput) =>
  commitWithUndo((garden) => {
    const at = input.at ?? Date.now();
    return [
      ...feedingChanges(garden, feedings, at, productEdits),
      ...pours.flatMap(({ plant, waterMl }) =>
        entryChanges(garden, { plant, amounts: { weightBeforeG: null, waterMl } }, at),
      ),
    ];
  });

export const correctFeeding = (
  event: NutrientEvent,
  feed: Feed,
  at: number | null,
  productEdits: readonly ProductEdit[] = [],
) =>
  commitWithUndo((garden) => {
    const { product, ...measured } = feed;
    const own = recordsIn(garden, 'feedings', storedPlant(garden, event.plantId).id);
    const stored = withId(own, event.id) ?? event;
    const { changes, productFor } = productChanges(garden, [feed], productEdits);
    const productId = productFor(product).id;
    return [
      ...changes,
      put('feedings', { ...stored, ...measured, productId, at: at ?? stored.at }),
    ];
  });

export const deleteFeeding = (event: NutrientEvent) =>
  commitWithUndo(() => [remove('feedings', event)]);
