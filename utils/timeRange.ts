import { firstIndex } from './order';

export interface TimeRange {
  from: number;
  to: number;
}

export const within = <Timed extends { at: number }>(
  sorted: readonly Timed[],
  { from, to }: TimeRange,
) =>
  sorted.slice(
    firstIndex(sorted, ({ at }) => at >= from),
    firstIndex(sorted, ({ at }) => at > to),
  );
