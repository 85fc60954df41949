import { readHistory } from '@/rules/watering/history';
import { outlookOf } from '@/rules/watering/outlook';
import { potsOf } from '@/rules/watering/pots';
import { estimateText, NEED_WORDS, timingText, wateredText } from '@/rules/watering/statusText';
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

export const historyOn = (entries, day, fields) => readHistory(logOf(entries, fields), onDay(day));

/** All that a plant shows on a day. */
export function seen(entries, day, { crop, notation = ENGLISH, ...fields } = {}) {
  const history = historyOn(entries, day, fields);
  const plant = newRecord('plants', { ...PLANT, createdAt: onDay(0), ...fields });
  const outlook = outlookOf(plant, crop, history, onDay(day));
  const today = dayOf(onDay(day));
  return {
    ...outlook,
    word: NEED_WORDS[outlook.status],
    estimate: estimateText(outlook, notation),
    timing: timingText(history, outlook, today),
    watered: wateredText(history, outlook, today),
  };
}
