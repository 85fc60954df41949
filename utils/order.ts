import type { WateringEvent } from '@/types/records';

/** By code unit: Hermes hands `localeCompare` to the platform, which is slow in a sort. */
export const compareText = (a: string, b: string) => (a < b ? -1 : a > b ? 1 : 0);

// Letters that Unicode does not split into a plain one and an accent.
const PLAIN_LETTERS: Record<string, string> = { ß: 'ss', æ: 'ae', œ: 'oe', ø: 'o', đ: 'd', ł: 'l' };

const sortKey = (name: string) =>
  name
    .toLowerCase()
    .normalize('NFD')
    .replace(/[\u0300-\u036fßæœøđł]/g, (character) => PLAIN_LETTERS[character] ?? '')
    .replace(/\d+/g, (digits) => digits.padStart(20, '0'));

/** As people expect: Äpfel, Beans, Shelf 2, Shelf 10. */
export const compareNames = (a: string, b: string) => compareText(sortKey(a), sortKey(b));

const stepInWatering = (entry: WateringEvent) =>
  entry.waterMl === null ? 0 : entry.weightBeforeG === null ? 2 : 1;

/**
 * Entries of one instant fall in the order a grower works in: weigh, then pour.
 * No tie depends on which entry was saved first.
 */
export const compareEntries = (a: WateringEvent, b: WateringEvent) =>
  a.at - b.at ||
  stepInWatering(a) - stepInWatering(b) ||
  (b.weightBeforeG ?? 0) - (a.weightBeforeG ?? 0) ||
  (a.waterMl ?? 0) - (b.waterMl ?? 0);

/** The first index whose item is past the point looked for, or the length if none is. */
export function firstIndex<Item>(sorted: readonly Item[], isPast: (item: Item) => boolean) {
  let low = 0;
  let high = sorted.length;
  while (low < high) {
    const middle = (low + high) >>> 1;
    if (isPast(sorted[middle]!)) high = middle;
    else low = middle + 1;
  }
  return low;
}
