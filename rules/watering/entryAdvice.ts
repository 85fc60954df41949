// What the log says about a weight while it is typed. `earlier` holds the entries before it.
import { LIMITS } from '@/rules/input/limits';
import { withoutFloatNoise } from '@/rules/input/numberText';
import type { WateringEvent } from '@/types/records';
import { compareEntries, firstIndex } from '@/utils/order';
import { GRAM_TOLERANCE, weighingBefore } from './dailyLoss';
import { followReading, outlookOf, readPot } from './status';

type Entries = readonly WateringEvent[];

const REPOTTED_FACTOR = 1.25;

/** A new entry with no time of its own follows all the others. */
export const entriesBefore = (entries: Entries, at: number | undefined, ownId?: string) =>
  at === undefined ? entries : entries.filter((entry) => entry.at <= at && entry.id !== ownId);

/** The pot's weight just after it was last watered, if it had been weighed by then. */
function lastWeightAfterWatering(earlier: Entries) {
  const watering = earlier.findLastIndex((entry) => entry.waterMl !== null);
  const reading = weighingBefore(earlier, watering + 1);
  if (reading < 0) return null;
  return withoutFloatNoise(
    Math.max(...followReading(earlier, reading, null).map((point) => point.weightG)),
  );
}

/** The water that brings the pot back to its last weight after watering. */
export function refillAmount(earlier: Entries, weightG: number) {
  const ml = withoutFloatNoise(
    Number(((lastWeightAfterWatering(earlier) ?? 0) - weightG).toFixed(9)),
  );
  return ml >= 1 && ml <= LIMITS.waterMl ? ml : null;
}

export function doubtAbout(earlier: Entries, weightG: number) {
  const lastG = earlier[weighingBefore(earlier, earlier.length)]?.weightBeforeG;
  if (!lastG) return null;
  if (weightG < lastG / 2 - GRAM_TOLERANCE) return { kind: 'light', comparedG: lastG } as const;
  // A repotted plant that was only weighed since should not be doubted a second time.
  const fullG = Math.max(lastWeightAfterWatering(earlier) ?? 0, lastG);
  const isHeavy = weightG > fullG * REPOTTED_FACTOR + GRAM_TOLERANCE;
  return isHeavy ? ({ kind: 'heavy', comparedG: fullG } as const) : null;
}

export type Doubt = NonNullable<ReturnType<typeof doubtAbout>>;

export function outlookAfter(earlier: Entries, entry: WateringEvent, thresholdG: number | null) {
  // Among entries of the same instant, it takes the place that it will have once saved.
  const place = firstIndex(earlier, (other) => compareEntries(other, entry) > 0);
  const entries = [...earlier.slice(0, place), entry, ...earlier.slice(place)];
  return outlookOf(readPot(entries, thresholdG), entry.at);
}
