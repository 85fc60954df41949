import { emptyGarden, withChanges } from './garden';
import { createRepository } from './repository';

export function createMemoryRepository(garden = emptyGarden) {
  return createRepository(async () => ({
    garden,
    finding: null,
    isOvertaken: async () => false,
    async write(changes) {
      garden = withChanges(garden, changes);
    },
  }));
}
