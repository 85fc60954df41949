// Plants run early or late, and their phases follow. Each move gives null where it changes
// nothing, or would give a phase a length that is not allowed.
import { LIMITS } from '@/rules/input/limits';
import { addDays, daysBetween } from '@/utils/days';
import type { DatedPhase, PhaseLength, Season } from './phases';

/** As it was before it was cut short or drawn out. */
export const atOwnLength = ({ name, durationDays, ownDays }: PhaseLength): PhaseLength => ({
  name,
  durationDays: ownDays ?? durationDays,
});

function endingBefore(phase: DatedPhase | undefined, day: string): PhaseLength | null {
  if (!phase) return null;
  const durationDays = daysBetween(phase.startDate, day);
  const isAllowed = durationDays >= 1 && durationDays <= LIMITS.phaseDays;
  return isAllowed && durationDays !== phase.durationDays
    ? { name: phase.name, durationDays, ownDays: phase.ownDays ?? phase.durationDays }
    : null;
}

/** The phase at `index` starts on `day`. It and those after it have their own lengths again. */
export function withPhaseStarted({ phases }: Season, index: number, day: string) {
  const before = endingBefore(phases[index - 1], day);
  const later = phases.slice(index).map(atOwnLength);
  return before && [...phases.slice(0, index - 1), before, ...later];
}

/** The last phase goes on for so many weeks from today. */
export function withLastPhaseLonger({ phases }: Season, today: string, weeks: number) {
  const last = endingBefore(phases.at(-1), addDays(today, 7 * weeks));
  return last && [...phases.slice(0, -1), last];
}
