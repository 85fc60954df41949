import { instantOf } from './days';
import { firstIndex } from './order';

export interface TimeRange {
  from: number;
  to: number;
}

/** From the start of one day to just before the start of another. */
export const daysUpTo = (first: string, next: string): TimeRange => ({
  from: instantOf(first),
  to: instantOf(next) - 1,
});

export const within = <Timed extends { at: number }>(
  sorted: readonly Timed[],
  { from, to }: TimeRange,
) =>
  sorted.slice(
    firstIndex(sorted, ({ at }) => at >= from),
    firstIndex(sorted, ({ at }) => at > to),
  );

export function nearest<Timed extends { at: number }>(sorted: readonly Timed[], time: number) {
  const index = firstIndex(sorted, ({ at }) => at >= time);
  const [before, after] = [sorted[index - 1], sorted[index]];
  return before && (!after || time - before.at < after.at - time) ? before : after;
}
