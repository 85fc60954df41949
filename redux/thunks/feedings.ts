import { add, put, remove } from '@/db/garden';
import type { Feed } from '@/rules/plans/feedForm';
import type { NutrientEvent, Plant } from '@/types/records';
import { newId } from '@/utils/newId';
import { storedPlant } from './changes';
import { productsNamed } from './planChanges';
import { commitWithUndo } from './undo';
import { entryChanges } from './waterings';

interface FeedingInput {
  plants: readonly Plant[];
  /** Amounts are per plant. */
  feeds: readonly Feed[];
  at: number | null;
  /** The plants whose water is logged as a watering too. */
  watering: { plants: readonly Plant[]; waterMl: number } | null;
}

export const saveFeeding = ({ plants, feeds, watering, ...input }: FeedingInput) =>
  commitWithUndo((garden) => {
    const at = input.at ?? Date.now();
    const { changes, productFor } = productsNamed(
      garden,
      feeds.map((feed) => feed.product),
    );
    const events = feeds.flatMap(({ product, amount, unit }) => {
      const productId = productFor(product).id;
      return plants.map((plant) =>
        add('feedings', {
          id: newId(),
          plantId: storedPlant(garden, plant.id).id,
          at,
          productId,
          amount,
          unit,
        }),
      );
    });
    const entries = watering?.plants.flatMap((plant) =>
      entryChanges(
        garden,
        { plant, amounts: { weightBeforeG: null, waterMl: watering.waterMl } },
        at,
      ),
    );
    return [...changes, ...events, ...(entries ?? [])];
  });

export const correctFeeding = (event: NutrientEvent, feed: Feed, at: number | null) =>
  commitWithUndo((garden) => {
    const { product, amount, unit } = feed;
    storedPlant(garden, event.plantId);
    const { changes, productFor } = productsNamed(garden, [product]);
    const productId = productFor(product).id;
    return [...changes, put('feedings', { ...event, productId, amount, unit, at: at ?? event.at })];
  });

export const deleteFeeding = (event: NutrientEvent) =>
  commitWithUndo(() => [remove('feedings', event)]);
