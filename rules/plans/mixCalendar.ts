import { growthYearOn } from '@/rules/crops/growthStart';
import { firstDayOfWeek, phaseOn, planStartOn, weekOn, type Season } from '@/rules/crops/phases';
import { addDays, daysBetween } from '@/utils/days';
import { groupBy } from '@/utils/lists';
import { isPhaseRow, type Period } from './dosing';

/**
 * A mix for a crop is always for one of its days, so its week and its phase cannot disagree.
 * Weeks are counted as the plan's chart counts them, around a day `near`.
 */
export function mixCalendar(rows: readonly Period[], season: Season, today: string) {
  const firstDay = today < season.startDate ? season.startDate : today;
  const countedPhase = (near: string) =>
    rows.every(isPhaseRow) ? phaseOn(season, near) : undefined;
  const weekOne = (near: string) => countedPhase(near)?.startDate ?? planStartOn(season, near);
  return {
    firstDay,
    weekOf: (day: string) => weekOn(weekOne(day), day),
    dayIn(week: number, near: string) {
      const day = addDays(
        firstDayOfWeek(weekOne(near), week),
        daysBetween(weekOne(near), near) % 7,
      );
      // A perennial that was started later in the year first has that week in the next.
      return season.growthStart && day < season.startDate
        ? firstDayOfWeek(growthYearOn(season.growthStart, near).next, week)
        : day;
    },
    caption(near: string) {
      const phase = countedPhase(near);
      return phase && `Week of ${phase.name}`;
    },
    /** Each phase with a day in it: `day` or today if it holds one, or else its first. */
    phaseDays: (day: string) =>
      [...groupBy(season.phases, ({ name }) => name)].map(([label, [first]]) => ({
        label,
        value:
          [day, firstDay].find((held) => phaseOn(season, held)?.name === label) ?? first!.startDate,
      })),
  };
}
