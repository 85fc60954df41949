import type { Phase } from '@/types/records';
import { addDays, daysBetween } from '@/utils/days';
import { count } from '@/utils/wording';

type PhaseLength = Pick<Phase, 'name' | 'durationDays'>;

interface DatedPhase extends PhaseLength {
  startDate: string;
  endDate: string;
}

/** A crop's place in the calendar. */
export interface Season {
  startDate: string;
  phases: readonly DatedPhase[];
}

export function seasonOf(startDate: string, phases: readonly PhaseLength[]): Season {
  let next = startDate;
  const dated = phases.map(({ name, durationDays }) => {
    const phase = { name, durationDays, startDate: next, endDate: addDays(next, durationDays - 1) };
    next = addDays(next, durationDays);
    return phase;
  });
  return { startDate, phases: dated };
}

export const phaseOn = ({ phases }: Season, day: string) =>
  phases.find(({ startDate, endDate }) => startDate <= day && day <= endDate);

export const weekOn = (startDate: string, day: string) =>
  Math.floor(daysBetween(startDate, day) / 7) + 1;

export interface CropPosition {
  week: number;
  phaseName?: string;
}

export const positionOn = (season: Season, day: string): CropPosition => ({
  week: weekOn(season.startDate, day),
  phaseName: phaseOn(season, day)?.name,
});

export const firstDayOfWeek = (startDate: string, week: number) =>
  addDays(startDate, (week - 1) * 7);

export function progressText(season: Season, today: string) {
  const wait = daysBetween(today, season.startDate);
  if (wait > 0) return `Starts in ${count(wait, 'day')}`;
  const phase = phaseOn(season, today);
  if (!phase) return 'Finished';
  return `${phase.name}, day ${daysBetween(phase.startDate, today) + 1} of ${phase.durationDays}`;
}
