import { weightText, type Notation } from '@/rules/input/units';
import type { Pot } from '@/rules/watering/status';
import type { WateringEvent } from '@/types/records';
import { instantText } from '@/utils/timeText';
import { count } from '@/utils/wording';

/** The chart in words, for screen readers. */
export function chartSummary(
  entries: readonly WateringEvent[],
  pot: Pot,
  notation: Notation,
  today: string,
) {
  const readings = entries.flatMap((entry) => entry.weightBeforeG ?? []);
  const latestG = readings.at(-1);
  const text = (grams: number) => weightText(grams, notation);
  const extreme = (pick: typeof Math.min) => text(readings.reduce((a, b) => pick(a, b)));
  return [
    `Weight chart: ${count(readings.length, 'weighing')}.`,
    latestG &&
      `Lightest ${extreme(Math.min)}, heaviest ${extreme(Math.max)}, latest ${text(latestG)}.`,
    pot.thresholdG && `Dry at ${text(pot.thresholdG)}.`,
    pot.dueAt && `Next watering suggested for ${instantText(pot.dueAt, today)}.`,
  ]
    .filter(Boolean)
    .join(' ');
}
