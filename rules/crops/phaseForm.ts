import { readDay, readName, readPhaseDays } from '@/rules/input/fields';
import type { Notation, NumberDraft } from '@/rules/input/units';
import { withoutId } from '@/utils/lists';
import { seasonOf, type PhaseLength } from './phases';

export interface PhaseDraft {
  id: string;
  name: string;
  days: NumberDraft;
  ownDays?: number | null;
}

/** The phases as a plan sees them. Each keeps its draft, and `phaseDrafts` gets that back. */
export const phaseLengths = (phases: readonly PhaseDraft[], notation: Notation) =>
  phases.map((phase) => ({
    ...phase,
    durationDays: readPhaseDays(phase.days, notation).value ?? NaN,
    // A length that is typed is the phase's own.
    ownDays: phase.days.stored === undefined ? null : phase.ownDays,
  }));

export const phaseDrafts = (
  phases: readonly (PhaseLength & Partial<PhaseDraft>)[],
  newId: () => string,
) =>
  phases.map(({ id = newId(), name, durationDays, ownDays, days }) => ({
    id,
    name,
    days: days ?? { text: String(durationDays) },
    ownDays,
  }));

export function withPhaseAt(phases: readonly PhaseDraft[], phase: PhaseDraft, index: number) {
  const others = withoutId(phases, phase.id);
  return [...others.slice(0, index), phase, ...others.slice(index)];
}

export const checkPhase = (phase: PhaseDraft, notation: Notation) => ({
  id: { value: phase.id },
  name: readName(phase.name),
  durationDays: readPhaseDays(phase.days, notation),
});

/** Dates for the phases, as far as the start and the durations can be read. */
export function draftPhaseDates(
  { startDate, phases }: { startDate: string; phases: readonly PhaseDraft[] },
  notation: Notation,
) {
  if (readDay(startDate).error) return [];
  const lengths = [];
  for (const { name, days } of phases) {
    const durationDays = readPhaseDays(days, notation).value;
    if (durationDays === undefined) break;
    lengths.push({ name, durationDays });
  }
  return seasonOf(startDate, lengths).phases;
}
