import { firstCheckDays } from '@/db/guide';
import { summariseLog } from '@/rules/watering/logSummary';
import { statusOf } from '@/rules/watering/plantStatus';
import { potsOf } from '@/rules/watering/pots';
import {
  detailText,
  estimateText,
  NEED_WORDS,
  nextText,
  wateredText,
} from '@/rules/watering/statusText';
import { newRecord } from '@/types/records';
import { dayOf } from '@/utils/days';
import { compareEntries } from '@/utils/order';
import { ENGLISH, entry, onDay, PLANT } from './fixtures';

export const MINUTE = 1 / 24 / 60;

export const onDays = (days, weightG, waterMl) => days.map((day) => entry(day, weightG, waterMl));

export const everyThirdDay = (from, to) =>
  Array.from({ length: (to - from) / 3 + 1 }, (_, index) => from + 3 * index);

/** `left` lists the pots that the plant has left, as [day, threshold]. */
export const logOf = (entries, { dryThresholdG = 800, left = [] } = {}) => ({
  entries: [...entries].sort(compareEntries),
  pots: potsOf(
    { dryThresholdG },
    left.map(([day, grams]) => ({ until: onDay(day), dryThresholdG: grams })),
  ),
});

export const summaryOn = (entries, day, fields) => summariseLog(logOf(entries, fields), onDay(day));

/** All that a plant shows on a day. */
export function seen(entries, day, { crop, notation = ENGLISH, ...fields } = {}) {
  const summary = summaryOn(entries, day, fields);
  const plant = newRecord('plants', { ...PLANT, createdAt: onDay(0), ...fields });
  const status = statusOf(plant, crop, summary, onDay(day), firstCheckDays(plant.speciesKey));
  const today = dayOf(onDay(day));
  return {
    ...status,
    word: NEED_WORDS[status.dryness],
    estimate: estimateText(status, notation),
    next: nextText(status),
    detail: detailText(status, notation, today),
    watered: wateredText(status, today),
  };
}
