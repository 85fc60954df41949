import type { Checked } from '@/rules/input/checked';
import { readDay } from '@/rules/input/fields';
import { withoutFloatNoise } from '@/rules/input/numberText';
import { byProduct } from '@/rules/plans/feed';
import type { FedProduct } from '@/types/planRecords';
import type { Feeding, WateringEvent } from '@/types/records';
import { addDays } from '@/utils/days';
import { sum } from '@/utils/lists';
import { daysUpTo, within, type TimeRange } from '@/utils/timeRange';

/** Both end days count in full. */
export function readDayRange(firstDay: string, lastDay: string): Checked<TimeRange> {
  const error = readDay(firstDay).error ?? readDay(lastDay).error;
  if (error) return { error };
  if (firstDay > lastDay) return { error: 'The first day is after the last.' };
  return { value: daysUpTo(firstDay, addDays(lastDay, 1)) };
}

export const waterTotal = (entries: readonly WateringEvent[], range: TimeRange) =>
  withoutFloatNoise(sum(within(entries, range).map((entry) => entry.waterMl ?? 0)));

/** What was watered comes first, and what is archived last among its like. */
export function wateredFirst<Total extends { ml: number; isArchived: boolean }>(
  totals: readonly Total[],
) {
  const rank = ({ ml, isArchived }: Total) => (ml > 0 ? 0 : 2) + Number(isArchived);
  return [...totals].sort((a, b) => rank(a) - rank(b));
}

export const hasWeighing = (entries: readonly WateringEvent[], range: TimeRange) =>
  within(entries, range).some((entry) => entry.weightBeforeG !== null);

/** One total for each product and unit. It is in teaspoons if all of it was. */
export function productTotals(feedingsByPlant: readonly (readonly Feeding[])[], range: TimeRange) {
  const inRange = feedingsByPlant.flatMap((feedings) =>
    within(feedings, range).flatMap(({ products }) => products),
  );
  return byProduct(inRange).map((same): FedProduct => ({
    productId: same[0]!.productId,
    unit: same[0]!.unit,
    inTeaspoons: same.every((fed) => fed.inTeaspoons),
    amount: withoutFloatNoise(sum(same.map((fed) => fed.amount))),
  }));
}
