import type { Settings } from '@/types/records';

export type SortOrder = Settings['sortOrder'];

/** Crops that were never watered go last in both orders. */
export const sortByLastWatering = <Item extends { lastWateredAt: number | null }>(
  crops: readonly Item[],
  order: SortOrder,
) =>
  [...crops].sort(({ lastWateredAt: a }, { lastWateredAt: b }) => {
    if (a === null || b === null) return Number(a === null) - Number(b === null);
    return order === 'oldest' ? a - b : b - a;
  });
