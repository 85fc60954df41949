// What a plan asks of one crop on a day, and in the weeks to come.
import { growthStartText, growthYearOn } from '@/rules/crops/growthStart';
import {
  isEndless,
  firstDayOfWeek,
  phaseOn,
  planStartOn,
  positionOn,
  type Season,
} from '@/rules/crops/phases';
import { findByName, sameName } from '@/rules/input/fields';
import type { PlanPhase } from '@/types/planRecords';
import type { DoseRow, FertPlan } from '@/types/records';
import { addDays } from '@/utils/days';
import { daySpanText, dayText } from '@/utils/wording';
import { dosesOn, isActive, isPhaseRow, weekSpan, type Dose, type Period } from './dosing';
import { doseDays, missingPhases, unusedRows } from './rowDays';

/** The week that holds `day`: its phase's where the plan counts those, or else the crop's. */
export function planWeekOn(rows: readonly Period[], season: Season, day: string) {
  const position = positionOn(season, day);
  const current = phaseOn(season, day);
  const followsPhase =
    current &&
    rows.some((row) => isPhaseRow(row) && sameName(row.phaseName ?? '', current.name)) &&
    !rows.some((row) => !isPhaseRow(row) && isActive(row, position));
  const phase = followsPhase ? current : undefined;
  const number = phase ? position.phaseWeek! : position.week;
  const start = firstDayOfWeek(phase?.startDate ?? planStartOn(season, day), number);
  const countRestarts = phase
    ? addDays(phase.endDate, 1)
    : season.growthStart && growthYearOn(season.growthStart, day).next;
  const weekLater = addDays(start, 7);
  const next = countRestarts && countRestarts < weekLater ? countRestarts : weekLater;
  return { number, phaseName: phase?.name, start, next };
}

export type PlanWeek = ReturnType<typeof planWeekOn>;

/** "week 5", or "Bloom week 1" */
export const weekText = ({ number, phaseName }: PlanWeek) =>
  phaseName ? `${phaseName} week ${number}` : `week ${number}`;

export const weekDaysText = ({ start, next }: PlanWeek, today: string) =>
  daySpanText(start, addDays(next, -1), today);

/** Where a crop stands, counted as its plan counts: "Week 5 · Bloom week 1". */
export function stageText(season: Season, day: string, planWeek?: PlanWeek) {
  const { week, phaseName } = positionOn(season, day);
  if (week < 1) return `Starts on ${dayText(season.startDate, day)}`;
  const phase = planWeek?.phaseName ? weekText(planWeek) : !isEndless(season) && phaseName;
  if (phase || !season.growthStart) return `Week ${week} · ${phase || 'Finished'}`;
  return planWeek ? `Week ${week}` : 'Perennial';
}

export function routineText({ feeds }: FertPlan, rows: readonly Period[], { growthStart }: Season) {
  const often = feeds === 'weekly' ? 'Once a week.' : 'At every watering.';
  return growthStart && weekSpan(rows)
    ? `${often} Week 1 starts each ${growthStartText(growthStart)}.`
    : often;
}

export interface PlanDay {
  /** Absent before the crop starts. */
  week?: PlanWeek;
  doses: Dose[];
  /** Why there are none. */
  note?: string;
  /** The doses that the note announces. */
  coming?: Dose[];
  isResting?: boolean;
  /** The plan has run out, and has rows that a new year would bring back. Phases never return. */
  canRepeat?: boolean;
}

function pauseOn(
  rows: readonly DoseRow[],
  season: Season,
  day: string,
  week: PlanWeek,
  planPhases: readonly PlanPhase[],
) {
  const { growthStart } = season;
  const days = doseDays(rows, season, day);
  const [last, next] = [days.lastUpTo(day), days.firstFrom(day)];
  if (next && growthStart && next >= growthYearOn(growthStart, day).next) {
    return { note: `Resting until ${growthStartText(growthStart)}`, isResting: true };
  }
  if (next && (next < week.next || (last && last >= week.start))) {
    return { note: `From ${dayText(next, day)}:`, coming: dosesOn(rows, season, next) };
  }
  const [missing] = missingPhases(rows, season.phases);
  if (missing) return { note: `This crop has no phase ${missing}` };
  if (next) return { note: `Plain water only. The next feed is on ${dayText(next, day)}.` };
  if (!last) return { note: unusedRows(rows, season)[0]?.reason ?? 'The plan has no doses yet' };
  const { phaseName: current = '', phaseWeek = 0 } = positionOn(season, day);
  if (phaseWeek <= (findByName(planPhases, current)?.weeks ?? -1)) {
    return { note: 'Plain water only' };
  }
  const { number, phaseName } = planWeekOn(rows, season, last);
  const note = `The plan ended in week ${number}${phaseName ? ` of ${phaseName}` : ''}`;
  return { note, canRepeat: !growthStart && rows.some((row) => row.phaseName === null) };
}

export function planOn(
  rows: readonly DoseRow[],
  season: Season,
  day: string,
  planPhases: readonly PlanPhase[] = [],
): PlanDay {
  if (day < season.startDate) return { doses: [], note: 'Not started' };
  const week = planWeekOn(rows, season, day);
  const doses = dosesOn(rows, season, day);
  return { week, doses, ...(doses.length === 0 && pauseOn(rows, season, day, week, planPhases)) };
}

/** One feeding for each week with doses, on its first such day from today on. */
export function scheduleFeedings(rows: readonly DoseRow[], season: Season, today: string) {
  const { startDate, phases, growthStart } = season;
  // A perennial never ends, so it is shown a year ahead.
  const weeksEnd = growthStart
    ? addDays(today > startDate ? today : startDate, 365)
    : addDays(startDate, (weekSpan(rows)?.to ?? 0) * 7);
  const phasesEnd = phases.at(-1)?.endDate ?? startDate;
  const { firstFrom } = doseDays(rows, season, today);
  const feedings = [];
  let day = firstFrom(today);
  while (day && (day < weeksEnd || day <= phasesEnd)) {
    const week = planWeekOn(rows, season, day);
    feedings.push({ day, week, doses: dosesOn(rows, season, day) });
    day = firstFrom(week.next);
  }
  return feedings;
}
