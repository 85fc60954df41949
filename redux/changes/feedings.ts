import { put, remove, type Garden } from '@/db/garden';
import { withoutFloatNoise } from '@/rules/input/numberText';
import { measureOf } from '@/rules/plans/doseUnits';
import { tooMuchText, type Feed } from '@/rules/plans/feed';
import type { ProductEdit } from '@/rules/plans/products';
import type { FedProduct } from '@/types/planRecords';
import type { WateringEvent } from '@/types/records';
import { Refusal } from '@/utils/refusal';
import { feedLoggedWith } from '../selectors/records';
import { productChanges } from './products';

/** Stores the products of these feeds, and gives each feed as a feeding holds it. */
export function feedProducts(
  garden: Garden,
  feeds: readonly Feed[],
  edits?: readonly ProductEdit[],
) {
  const { productFor, ...edited } = productChanges(garden, feeds, edits);
  const asStored = (feed: Feed): FedProduct => ({
    productId: productFor(feed.product).id,
    amount: feed.amount,
    ...measureOf(feed),
  });
  return { ...edited, asStored };
}

/** What a feeding shares with the watering that it went in with. */
export const inWaterOf = ({ id, plantId, at, waterMl }: WateringEvent) => ({
  plantId,
  at,
  waterMl,
  wateringId: id,
});

/**
 * An entry's feed follows it to another plant or time. `withFeed` keeps its strength in other water,
 * and deletes it with the water. Without that, its amounts stay.
 */
export const followingFeedChanges = (
  garden: Garden,
  old: WateringEvent,
  next: WateringEvent | undefined,
  withFeed = false,
) =>
  feedLoggedWith(garden, old).flatMap((feeding) => {
    const removal = remove('feedings', feeding);
    if (!next?.waterMl)
      return withFeed ? removal : put('feedings', { ...feeding, wateringId: null });
    const factor = withFeed ? next.waterMl / old.waterMl! : 1;
    const products = feeding.products.map((fed) =>
      factor === 1 ? fed : { ...fed, amount: withoutFloatNoise(fed.amount * factor) },
    );
    const tooMuch = tooMuchText(products);
    if (tooMuch) throw new Refusal(tooMuch);
    return [removal, put('feedings', { ...feeding, ...inWaterOf(next), products })];
  });
