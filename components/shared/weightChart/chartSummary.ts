import { weightText, type Notation } from '@/rules/input/units';
import type { WeightSeries } from '@/rules/watering/weightSeries';
import { instantText } from '@/utils/timeText';
import { count } from '@/utils/wording';

/** The chart in words, for screen readers. */
export function chartSummary(
  { entries, stretches }: WeightSeries,
  dueAt: number | null,
  notation: Notation,
  today: string,
) {
  const readings = entries.flatMap((entry) => entry.weightBeforeG ?? []);
  const latestG = readings.at(-1);
  const text = (grams: number) => weightText(grams, notation);
  const extreme = (pick: typeof Math.min) => text(readings.reduce((a, b) => pick(a, b)));
  const thresholds = stretches.flatMap(({ band }) => (band ? text(band.dryG) : []));
  return [
    `Weight chart: ${count(readings.length, 'weighing')}.`,
    latestG &&
      `Lightest ${extreme(Math.min)}, heaviest ${extreme(Math.max)}, latest ${text(latestG)}.`,
    thresholds.length > 0 && `Dry at ${thresholds.join(', then in a new pot at ')}.`,
    dueAt && `Next watering suggested for ${instantText(dueAt, today)}.`,
  ]
    .filter(Boolean)
    .join(' ');
}
