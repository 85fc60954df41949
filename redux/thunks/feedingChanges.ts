import { add, put, remove, type Garden } from '@/db/garden';
import { withoutFloatNoise } from '@/rules/input/numberText';
import type { ProductEdit } from '@/rules/plans/products';
import type { PlantFeed } from '@/rules/plans/weekFeed';
import type { WateringEvent } from '@/types/records';
import { newId } from '@/utils/newId';
import { feedLoggedWith } from '../selectors/records';
import { storedPlant } from './changes';
import { productChanges } from './productChanges';

/** One event for each plant and product, and the products that are new. */
export function feedingChanges(
  garden: Garden,
  feedings: readonly PlantFeed[],
  at: number,
  productEdits: readonly ProductEdit[] = [],
) {
  const { changes, productFor } = productChanges(garden, feedings, productEdits);
  const events = feedings.map(({ product, plantId, ...measured }) =>
    add('feedings', {
      ...measured,
      id: newId(),
      plantId: storedPlant(garden, plantId).id,
      at,
      productId: productFor(product).id,
    }),
  );
  return [...changes, ...events];
}

/** An entry's feed follows its correction, at the same strength. With no water left, it goes. */
export const followingFeedChanges = (garden: Garden, old: WateringEvent, next?: WateringEvent) =>
  feedLoggedWith(garden, old).flatMap((feeding) => {
    if (!next?.waterMl) return remove('feedings', feeding);
    const amount = withoutFloatNoise((feeding.amount * next.waterMl) / old.waterMl!);
    return [
      remove('feedings', feeding),
      put('feedings', { ...feeding, amount, plantId: next.plantId, at: next.at }),
    ];
  });
