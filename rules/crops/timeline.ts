import type { DosesPer } from '@/rules/plans/doseUnits';
import type { Dose } from '@/rules/plans/dosing';
import type { PlantFeed } from '@/rules/plans/feedDue';
import { scheduleFeedings, weekText } from '@/rules/plans/planWeek';
import type { DoseRow, Feeding, WateringEvent } from '@/types/records';
import { addDays } from '@/utils/days';
import { compareText } from '@/utils/order';
import { capitalise } from '@/utils/wording';
import type { Season } from './phases';

export type Logged = WateringEvent | Feeding;

export const isFeeding = (logged: Logged) => 'products' in logged;

/** The latest `most` logs of both kinds, oldest first. */
export const latestLogs = (
  waterings: readonly WateringEvent[],
  feedings: readonly Feeding[],
  most = Infinity,
): Logged[] =>
  [...waterings.slice(-most), ...feedings.slice(-most)].sort((a, b) => a.at - b.at).slice(-most);

export interface Upcoming {
  day: string;
  title: string;
  /** Set on a scheduled feeding. */
  feeding?: { doses: readonly Dose[]; dosesPer: DosesPer; isGiven: boolean };
}

export function upcomingEvents(
  season: Season,
  rows: readonly DoseRow[],
  today: string,
  { dosesPer = 'litre', fed }: { dosesPer?: DosesPer; fed?: PlantFeed } = {},
): Upcoming[] {
  const last = season.growthStart ? undefined : season.phases.at(-1);
  const changes = [
    ...season.phases.map(({ name, startDate }) => ({
      day: startDate,
      title: `${name} phase starts`,
    })),
    ...(last ? [{ day: addDays(last.endDate, 1), title: 'Crop is finished' }] : []),
  ];
  const feedings = scheduleFeedings(rows, season, today).map(({ day, week, doses }) => {
    const { owed = doses, nextDay = day } = (day === today && fed) || {};
    const isGiven = owed.length === 0;
    return {
      day: nextDay,
      title: `${capitalise(weekText(week))} feeding`,
      feeding: { doses: isGiven ? doses : owed, dosesPer, isGiven },
    };
  });
  return [...changes.filter(({ day }) => day >= today), ...feedings].sort((a, b) =>
    compareText(a.day, b.day),
  );
}
