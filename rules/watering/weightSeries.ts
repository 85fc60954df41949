import type { WateringEvent } from '@/types/records';
import { addDays, DAY_MS, dayOf, instantOf } from '@/utils/days';
import { groupBy } from '@/utils/lists';
import { firstIndex } from '@/utils/order';
import { within, type TimeRange } from '@/utils/timeRange';
import { weighingBefore } from './dailyLoss';
import { followReading, type Pot, type WeightPoint } from './status';

const SHORTEST_RANGE_MS = 2 * DAY_MS;

/** The last `days`, from no earlier than the first weighing, and on to the suggested date. */
export function recentRange(pot: Pot, firstAt: number, now: number, days: number): TimeRange {
  const present = Math.max(now, pot.latest?.at ?? 0);
  const from = Math.max(firstAt, present - days * DAY_MS);
  // A pot that barely dries must not squeeze its history into a corner.
  const farthest = present + Math.max(present - from, 14 * DAY_MS);
  const to = Math.max(present, Math.min(pot.dueAt ?? 0, farthest));
  const margin = Math.max((SHORTEST_RANGE_MS - (to - from)) / 2, (to - from) / 40);
  return { from: from - margin, to: to + margin };
}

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

/** The saw-tooth of drying and watering, and its dashed continuation to the suggested date. */
export function weightSeries(entries: readonly WateringEvent[], pot: Pot, range: TimeRange) {
  const firstInRange = firstIndex(entries, ({ at }) => at >= range.from);
  const line: WeightPoint[] = [];
  for (let index = Math.max(weighingBefore(entries, firstInRange), 0); entries[index]; index++) {
    if (entries[index]!.weightBeforeG === null) continue;
    for (const point of followReading(entries, index, pot.drying)) line.push(point);
    if (entries[index]!.at > range.to) break;
  }
  const { latest, dueAt, drying } = pot;
  const isDrying = latest && drying && dueAt !== null && dueAt > latest.at;
  const projection = isDrying ? [latest, { at: dueAt, weightG: drying.thresholdG }] : [];
  return { line: clip(line, range), projection: clip(projection, range) };
}

/** Keeps each slice's lightest and heaviest point, which is all that a pixel column can show. */
export function thin(line: readonly WeightPoint[], { from, to }: TimeRange, slices: number) {
  if (line.length <= 2 * slices) return line;
  const bySlice = groupBy(line, ({ at }) => Math.floor(((at - from) / (to - from)) * slices));
  return [...bySlice.values()].flatMap((points) => {
    const low = points.reduce((a, b) => (b.weightG < a.weightG ? b : a));
    const high = points.reduce((a, b) => (b.weightG > a.weightG ? b : a));
    return points.filter((point) => point === low || point === high || point === line.at(-1));
  });
}

/** Round axis values that enclose `low` and `high` in about four steps. */
export function axisTicks(low: number, high: number) {
  const rough = Math.max(high - low, high / 10) / 4;
  const power = 10 ** Math.floor(Math.log10(rough));
  const step = power * [1, 2, 5, 10].find((factor) => factor * power >= rough)!;
  const first = Math.max(Math.ceil(low / step) - 1, 0);
  const last = Math.floor(high / step) + 1;
  return Array.from({ length: last - first + 1 }, (_, index) => (first + index) * step);
}

/** At most `most` midnights inside the range, whole days apart. */
export function dayTicks({ from, to }: TimeRange, most: number) {
  const step = Math.ceil((to - from) / DAY_MS / most);
  const first = addDays(dayOf(from - 1), 1);
  const days = Array.from({ length: most }, (_, index) => addDays(first, index * step));
  return days.filter((day) => instantOf(day) <= to);
}

export function nearest<Timed extends { at: number }>(sorted: readonly Timed[], time: number) {
  const index = firstIndex(sorted, ({ at }) => at >= time);
  const [before, after] = [sorted[index - 1], sorted[index]];
  return before && (!after || time - before.at < after.at - time) ? before : after;
}
