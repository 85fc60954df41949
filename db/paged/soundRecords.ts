import { shapes, type Collection, type WateringEvent } from '@/types/records';
import { keepWellFormed } from '@/types/shape';
import { groupBy } from '@/utils/lists';
import { ownerOf, type AnyRecord } from '../garden';

/**
 * `shapes.waterings` spelled out, and a test keeps the two alike. Entries are most of a garden,
 * and with no JIT a named field is read several times faster than `record[field]`.
 */
function areEntriesOfOnePlant(candidates: (Partial<WateringEvent> | null)[]) {
  const plantId = candidates[0]?.plantId;
  if (typeof plantId !== 'string') return false;
  for (let index = 0; index < candidates.length; index++) {
    const entry = candidates[index];
    const isSound =
      entry?.plantId === plantId &&
      typeof entry.id === 'string' &&
      typeof entry.at === 'number' &&
      (typeof entry.weightBeforeG === 'number' || entry.weightBeforeG === null) &&
      (typeof entry.waterMl === 'number' || entry.waterMl === null) &&
      (typeof entry.weightAfterG === 'number' || entry.weightAfterG === null) &&
      (typeof entry.thresholdG === 'number' || entry.thresholdG === null) &&
      typeof entry.note === 'string';
    if (!isSound) return false;
  }
  return true;
}

/** The records of a parsed page that are well formed and have the owner that most of them have. */
export function soundRecords(collection: Collection, candidates: unknown[]) {
  if (collection === 'waterings' && areEntriesOfOnePlant(candidates as WateringEvent[])) {
    return candidates as AnyRecord[];
  }
  const records = keepWellFormed(shapes[collection], candidates) as AnyRecord[];
  const byOwner = groupBy(records, (record) => ownerOf(collection, record));
  return [...byOwner.values()].sort((a, b) => b.length - a.length)[0] ?? [];
}
