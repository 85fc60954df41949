import { LAST_INSTANT, MOST_AMOUNT } from './shape';

/**
 * An entry's one definition, which gives its type too. Entries are nine tenths of a garden, and with
 * no JIT one function checks them three times as fast as a guard for each field would.
 */
export function watering(record: Record<string, unknown>) {
  const { id, plantId, at, weightBeforeG, waterMl, weightAfterG, note } = record;
  return (
    typeof id === 'string' &&
    typeof plantId === 'string' &&
    typeof at === 'number' &&
    at >= 0 &&
    at <= LAST_INSTANT &&
    (weightBeforeG === null ||
      (typeof weightBeforeG === 'number' && weightBeforeG >= 0 && weightBeforeG <= MOST_AMOUNT)) &&
    (waterMl === null || (typeof waterMl === 'number' && waterMl >= 0 && waterMl <= MOST_AMOUNT)) &&
    (weightAfterG === null ||
      (typeof weightAfterG === 'number' && weightAfterG >= 0 && weightAfterG <= MOST_AMOUNT)) &&
    typeof note === 'string' &&
    (record as {
      id: typeof id;
      plantId: typeof plantId;
      at: typeof at;
      weightBeforeG: typeof weightBeforeG;
      waterMl: typeof waterMl;
      weightAfterG: typeof weightAfterG;
      note: typeof note;
    })
  );
}
