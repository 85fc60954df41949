// A plan's weeks in a row. They are uneven where it counts from each phase's first day.
import type { Season } from '@/rules/crops/phases';
import { addDays } from '@/utils/days';
import type { Period } from './dosing';
import { planWeekOn, type PlanWeek } from './planWeek';

/** The first day of each phase, and the day after the last. */
const phaseChanges = ({ phases }: Season) => [
  ...phases.map(({ startDate }) => startDate),
  ...phases.slice(-1).map(({ endDate }) => addDays(endDate, 1)),
];

/** From the week that holds `first` up to the one that holds `end`, with each day in one week. */
export function weeksFrom(rows: readonly Period[], season: Season, first: string, end: string) {
  const changes = phaseChanges(season);
  const weeks: PlanWeek[] = [];
  for (let day = first < season.startDate ? season.startDate : first; day < end;) {
    const week = planWeekOn(rows, season, day);
    const isOther = (near: string) => planWeekOn(rows, season, near).phaseName !== week.phaseName;
    const inside = changes.filter((change) => week.start < change && change < week.next);
    const start = inside.findLast((change) => change <= day && isOther(addDays(change, -1)));
    const next = inside.find((change) => change > day && isOther(change)) ?? week.next;
    if (next <= end)
      weeks.push({ ...week, start: weeks.at(-1)?.next ?? start ?? week.start, next });
    day = next;
  }
  return weeks;
}

/** The days after `day` that a step of seven would hide: a change of phase, or a short week. */
export function changesWithin(rows: readonly Period[], season: Season, day: string) {
  const end = addDays(day, 7);
  const starts = weeksFrom(rows, season, day, end).map(({ start }) => start);
  const days = new Set([...phaseChanges(season), ...starts]);
  return [...days].filter((change) => day < change && change < end).sort();
}
