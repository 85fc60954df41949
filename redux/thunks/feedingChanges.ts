import { add, type Garden } from '@/db/garden';
import type { ProductEdit } from '@/rules/plans/products';
import type { PlantFeed } from '@/rules/plans/weekFeed';
import { newId } from '@/utils/newId';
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
