import { format } from 'date-fns/format';
import { addDays, dayOf, instantOf } from '@/utils/days';
import { within, type TimeRange } from '@/utils/timeRange';
import { dayText } from '@/utils/wording';
import type { PlanDay } from './planWeek';

// A new week, or a new phase, asks for nothing this soon after the last feed.
const DAYS_OF_REST = 2;

/** The time in which a feeding settles what the plan asks on `day`. Null if it asks nothing. */
export function feedWindow({ week, doses }: PlanDay, day: string) {
  if (!week || doses.length === 0) return null;
  return {
    from: Math.min(instantOf(week.start), instantOf(addDays(day, -DAYS_OF_REST))),
    to: instantOf(addDays(day, 1)) - 1,
  };
}

function fedText(at: number, today: string) {
  const day = dayOf(at);
  if (day === today) return 'Fed today';
  return `Fed on ${day > addDays(today, -7) ? format(at, 'EEEE') : dayText(day, today)}`;
}

/** `feedings` holds each plant's own. */
export function feedState(
  window: TimeRange,
  feedings: readonly (readonly { at: number }[])[],
  today: string,
) {
  if (feedings.length === 0) return null;
  const fedAt = feedings.flatMap((own) => within(own, window).at(-1)?.at ?? []);
  const due = feedings.length - fedAt.length;
  if (due === 0) return { isDue: false, text: fedText(Math.max(...fedAt), today) };
  const text = fedAt.length === 0 ? 'Feed due' : `Feed due for ${due} of ${feedings.length}`;
  return { isDue: true, text };
}
