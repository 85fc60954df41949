// The days on which a plan's rows apply to one crop. Inside, a day is a count from the crop's start.
import { growthYearOn } from '@/rules/crops/growthStart';
import { weekOn, type Season } from '@/rules/crops/phases';
import { findByName, nameKey } from '@/rules/input/fields';
import type { DoseRow } from '@/types/records';
import { addDays, daysBetween } from '@/utils/days';
import { groupBy } from '@/utils/lists';
import { count, textList, weekSpanText } from '@/utils/wording';
import {
  distinctNames,
  isPhaseRow,
  lastWeekOf,
  periodText,
  phaseNamesIn,
  type Period,
} from './dosing';

interface Run {
  from: number;
  to: number;
}

const WHOLE_LIFE: Run = { from: 0, to: Infinity };

/** Each stretch in which crop weeks count from 1, from `day` until the years are all alike. */
function planYears({ startDate, phases, growthStart }: Season, day: string) {
  if (!growthStart) return [WHOLE_LIFE];
  const lastPhaseEnd = phases.at(-1)?.endDate ?? startDate;
  const years = [growthYearOn(growthStart, day)];
  do years.push(growthYearOn(growthStart, years.at(-1)!.next));
  while (years.at(-1)!.start <= lastPhaseEnd);
  return years.map(({ start, next }) => ({
    from: daysBetween(startDate, start),
    to: daysBetween(startDate, next) - 1,
  }));
}

function runFinder(season: Season, day: string) {
  const years = planYears(season, day);
  const phases = groupBy(
    season.phases.map(({ name, startDate, durationDays }) => {
      const from = daysBetween(season.startDate, startDate);
      return { name, from, to: from + durationDays - 1 };
    }),
    ({ name }) => nameKey(name),
  );
  return (row: Period) => {
    const scopes: Run[] =
      row.phaseName === null ? [WHOLE_LIFE] : (phases.get(nameKey(row.phaseName)) ?? []);
    return scopes
      .flatMap((scope) =>
        (isPhaseRow(row) ? [scope] : years).map((counted) => ({
          from: Math.max(scope.from, counted.from + (row.weekFrom - 1) * 7),
          to: Math.min(scope.to, counted.to, counted.from + lastWeekOf(row) * 7 - 1),
        })),
      )
      .filter(({ from, to }) => from <= to);
  };
}

/** Finds the nearest days with a dose, for days in the plan year of `from` or after it. */
export function doseDays(rows: readonly Period[], season: Season, from: string) {
  const runs = rows.flatMap(runFinder(season, from));
  const toDay = (days: number) =>
    Number.isFinite(days) ? addDays(season.startDate, days) : undefined;
  return {
    firstFrom(day: string) {
      const at = daysBetween(season.startDate, day);
      const first = runs.reduce(
        (min, run) => (run.to < at ? min : Math.min(min, run.from)),
        Infinity,
      );
      return toDay(Math.max(first, at));
    },
    lastUpTo(day: string) {
      const at = daysBetween(season.startDate, day);
      const last = runs.reduce(
        (max, run) => (run.from > at ? max : Math.max(max, run.to)),
        -Infinity,
      );
      return toDay(Math.min(last, at));
    },
  };
}

export const missingPhases = (rows: readonly Period[], phases: readonly { name: string }[]) =>
  phaseNamesIn(rows).filter((name) => !findByName(phases, name));

function whyUnused(row: Period, season: Season, crop: string) {
  if (row.phaseName === null) return `${crop} starts its plan again each year, before that week`;
  const phase = findByName(season.phases, row.phaseName);
  if (!phase) return `${crop} has no phase ${row.phaseName}`;
  const inPhase = `${crop} is in ${phase.name}`;
  if (isPhaseRow(row)) return `${inPhase} for only ${count(phase.durationDays, 'day')}`;
  if (season.growthStart) return `${inPhase} in other weeks of its year`;
  const week = (day: string) => weekOn(season.startDate, day);
  return `${inPhase} in ${weekSpanText(week(phase.startDate), week(phase.endDate)).toLowerCase()}`;
}

/** The rows that apply on no day of this crop, each with the reason. */
export function unusedRows<Row extends Period>(
  rows: readonly Row[],
  season: Season,
  cropName = 'This crop',
) {
  const runsOf = runFinder(season, season.startDate);
  return rows
    .filter((row) => runsOf(row).length === 0)
    .map((row) => ({ row, reason: whyUnused(row, season, cropName) }));
}

/** A line for each reason, with the doses that it costs. Empty if every row applies. */
export function unusedRowsText(rows: readonly DoseRow[], season: Season) {
  const listOf = (names: string[]) => textList(distinctNames(names), 3);
  const lines = [...groupBy(unusedRows(rows, season), ({ reason }) => reason)].map(
    ([reason, unused]) => {
      const lost = unused.map(({ row }) => row);
      const weekTo = Math.max(...lost.map(lastWeekOf));
      const period = periodText({
        ...lost[0]!,
        weekFrom: Math.min(...lost.map((row) => row.weekFrom)),
        weekTo: Number.isFinite(weekTo) ? weekTo : null,
      });
      return `${reason}, so it misses doses of ${listOf(lost.map((row) => row.product))} (${period}).`;
    },
  );
  return lines.join('\n\n');
}
