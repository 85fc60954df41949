import { firstIndex } from '@/utils/order';
import { within, type TimeRange } from '@/utils/timeRange';
import { addVisit, emptyPot } from './addVisit';
import type { WeightPoint } from './dailyLoss';
import { soonLimit, estimateAt } from './estimate';
import { emptySummary, firstLookedAt, type LogSummary } from './logSummary';
import { countUntil, type Pot } from './pots';

/** The part of a line inside the range, cut where it crosses the edges. */
function clip(line: readonly WeightPoint[], range: TimeRange): WeightPoint[] {
  const crossing = (at: number) => {
    const index = firstIndex(line, (point) => point.at >= at);
    const [a, b] = [line[index - 1], line[index]];
    if (!a || !b || b.at === at) return [];
    return [{ at, weightG: a.weightG + ((b.weightG - a.weightG) * (at - a.at)) / (b.at - a.at) }];
  };
  return [...crossing(range.from), ...within(line, range), ...crossing(range.to)];
}

/** Each pot's saw-tooth of drying and watering, up to the visit after the range. */
function traceVisits({ log, count }: LogSummary, range: TimeRange) {
  const before = Math.min(countUntil(log.entries, range.from - 1), count);
  const summary = emptySummary(log, count);
  const traces = new Map<Pot, { lines: WeightPoint[][]; soonG: number | null }>();
  const readings: WeightPoint[] = [];
  for (let index = firstLookedAt(before); index < count;) {
    const { at, end, firstG, weighing } = addVisit(summary, index);
    const { pot, latest, beforeG } = summary;
    const lines = traces.get(pot)?.lines ?? [[]];
    const isTraced = weighing || estimateAt(summary, at).estimateG !== null;
    if (isTraced) {
      lines.at(-1)!.push({ at, weightG: Math.max(beforeG!, 0) }, ...(latest ? [latest] : []));
      traces.set(pot, { lines, soonG: pot.thresholdG && soonLimit(summary, pot.thresholdG) });
    }
    // A line across months of waterings with no weight would say that the pot never dried.
    if (!(isTraced && latest) && lines.at(-1)!.length > 0) lines.push([]);
    if (weighing) {
      for (const weightG of new Set([firstG!, weighing.weightBeforeG!]))
        readings.push({ at, weightG });
    }
    index = at > range.to ? count : end;
  }
  return { traces, readings: within(readings, range) };
}

/** What the chart draws: each pot's stretch, and a dashed line on to the suggested date. */
export function weightSeries(summary: LogSummary, dueAt: number | null, range: TimeRange) {
  const { traces, readings } = traceVisits(summary, range);
  const { latest, pot: present } = summary;
  const stretches = summary.log.pots
    .filter((pot) => pot.from <= range.to && pot.until > range.from)
    .map((pot) => ({
      from: Math.max(pot.from, range.from),
      to: Math.min(pot.until, range.to),
      lines: (traces.get(pot)?.lines ?? [])
        .map((line) => clip(line, range))
        .filter((line) => line.length > 0),
      band:
        pot.thresholdG === null
          ? null
          : {
              dryG: pot.thresholdG,
              soonG: traces.get(pot)?.soonG ?? soonLimit(emptyPot(pot), pot.thresholdG),
            },
    }));
  const isDrying = latest && dueAt !== null && dueAt > latest.at;
  const projection = isDrying ? [latest, { at: dueAt, weightG: present.thresholdG! }] : [];
  const lastAt = summary.log.entries[summary.count - 1]?.at ?? -Infinity;
  const entries = within(summary.log.entries, { ...range, to: Math.min(range.to, lastAt) });
  return { stretches, projection: clip(projection, range), readings, entries };
}

export type WeightSeries = ReturnType<typeof weightSeries>;
