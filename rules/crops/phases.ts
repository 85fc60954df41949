import type { Phase } from '@/types/records';
import { addDays, daysBetween } from '@/utils/days';
import { count } from '@/utils/wording';
import { growthYearOn } from './growthStart';

export type PhaseLength = Pick<Phase, 'name' | 'durationDays'> & Partial<Pick<Phase, 'ownDays'>>;

export interface DatedPhase extends PhaseLength {
  startDate: string;
  endDate: string;
}

/** A crop's place in the calendar. */
export interface Season {
  startDate: string;
  phases: readonly DatedPhase[];
  /** Set on a perennial. */
  growthStart: string | null;
}

export const DEFAULT_PHASE: PhaseLength = { name: 'Growing', durationDays: 90 };

export function seasonOf(
  startDate: string,
  phases: readonly PhaseLength[],
  growthStart: string | null = null,
): Season {
  let next = startDate;
  const dated = phases.map(({ name, durationDays, ownDays }) => {
    const endDate = addDays(next, durationDays - 1);
    const phase = { name, durationDays, ownDays, startDate: next, endDate };
    next = addDays(next, durationDays);
    return phase;
  });
  return { startDate, phases: dated, growthStart };
}

export const phaseOn = ({ phases }: Season, day: string) =>
  phases.find(({ startDate, endDate }) => startDate <= day && day <= endDate);

export const weekOn = (startDate: string, day: string) =>
  Math.floor(daysBetween(startDate, day) / 7) + 1;

export const isInFirstWeek = ({ startDate, endDate }: DatedPhase, day: string) =>
  weekOn(startDate, day) === 1 && day <= endDate;

export const firstDayOfWeek = (startDate: string, week: number) =>
  addDays(startDate, (week - 1) * 7);

/** The first day of a plan's week 1. A perennial's can lie before the crop's start. */
export const planStartOn = ({ startDate, growthStart }: Season, day: string) =>
  growthStart && day >= startDate ? growthYearOn(growthStart, day).start : startDate;

export interface CropPosition {
  /** The plan's week. It is under 1 before the crop starts. */
  week: number;
  phaseName?: string;
  phaseWeek?: number;
}

export function positionOn(season: Season, day: string): CropPosition {
  const phase = phaseOn(season, day);
  return {
    week: weekOn(planStartOn(season, day), day),
    phaseName: phase?.name,
    phaseWeek: phase && weekOn(phase.startDate, day),
  };
}

/** A perennial's untouched default phase is not shown: "day 1 of 90" would promise an end. */
export const isEndless = ({ growthStart, phases: [first, second] }: Season) =>
  growthStart !== null &&
  !second &&
  first?.name === DEFAULT_PHASE.name &&
  first.durationDays === DEFAULT_PHASE.durationDays;

export function progressText(season: Season, today: string, hasPlan = true) {
  const wait = daysBetween(today, season.startDate);
  if (wait > 0) return `Starts in ${count(wait, 'day')}`;
  const phase = phaseOn(season, today);
  if (phase && !isEndless(season)) {
    return `${phase.name}, day ${daysBetween(phase.startDate, today) + 1} of ${phase.durationDays}`;
  }
  if (!season.growthStart) return 'Finished';
  return hasPlan ? `Week ${positionOn(season, today).week} of its year` : 'Perennial';
}
