import { addDays, DAY_MS, dayOf, instantOf } from '@/utils/days';
import { groupBy } from '@/utils/lists';
import type { TimeRange } from '@/utils/timeRange';
import type { WeightPoint } from './dailyLoss';

const SHORTEST_RANGE_MS = 2 * DAY_MS;

/** The last `days`, from no earlier than the first weighing, and on to the suggested date. */
export function recentRange(
  dueAt: number | null,
  firstAt: number,
  now: number,
  days: number,
): TimeRange {
  const from = Math.max(firstAt, now - days * DAY_MS);
  // A pot that barely dries must not squeeze its history into a corner.
  const farthest = now + Math.max(now - from, 14 * DAY_MS);
  const to = Math.max(now, Math.min(dueAt ?? 0, farthest));
  const margin = Math.max((SHORTEST_RANGE_MS - (to - from)) / 2, (to - from) / 40);
  return { from: from - margin, to: to + margin };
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
