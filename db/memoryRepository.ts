import { emptyGarden, withChanges } from './garden';
import { createRepository } from './repository';

export function createMemoryRepository(garden = emptyGarden) {
  return createRepository(async () => ({
    garden,
    notice: null,
    async write(changes) {
      garden = withChanges(garden, changes);
    },
  }));
}
