import { applyEdits, emptyGarden } from './garden';
import { createRepository } from './repository';

export function createMemoryRepository(garden = emptyGarden) {
  return createRepository(async () => ({
    garden,
    damaged: false,
    async write(edits) {
      garden = applyEdits(garden, edits);
    },
  }));
}
