import { roughWeightText, weightText, type Notation } from '@/rules/input/units';
import { amountsText } from '@/rules/watering/entries';
import { judgeEntry } from '@/rules/watering/entryAdvice';
import type { PlantLog } from '@/rules/watering/pots';
import type { WeightSeries } from '@/rules/watering/weightSeries';
import type { WateringEvent } from '@/types/records';
import { instantText } from '@/utils/timeText';
import { count } from '@/utils/wording';

/** An entry, and the weight that the line shows for it. */
export function touchedText(log: PlantLog, entry: WateringEvent, notation: Notation) {
  const { isFlush, drainedG } = judgeEntry(log, entry);
  const amounts = amountsText(entry, notation);
  if (drainedG) return `${amounts}, a flush: ≈ ${roughWeightText(drainedG, notation)}`;
  if (isFlush) return `${amounts}, a flush`;
  return entry.weightAfterG ? `${amounts} = ${weightText(entry.weightAfterG, notation)}` : amounts;
}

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
