import { add, type Garden } from '@/db/garden';
import type { PlantFeed } from '@/rules/plans/weekFeed';
import { newId } from '@/utils/newId';
import { storedPlant } from './changes';
import { productsNamed } from './planChanges';

/** One event for each plant and product, and the products that are new. */
export function feedingChanges(garden: Garden, feedings: readonly PlantFeed[], at: number) {
  const { changes, productFor } = productsNamed(
    garden,
    feedings.map((feeding) => feeding.product),
  );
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
