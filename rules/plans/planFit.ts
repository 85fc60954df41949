// How a crop's phases are brought in line with the plan that it takes.
import { cropList } from '@/rules/crops/cropNames';
import { DEFAULT_PHASE, type PhaseLength } from '@/rules/crops/phases';
import { findByName, sameName } from '@/rules/input/fields';
import { LIMITS } from '@/rules/input/limits';
import type { PlanPhase } from '@/types/planRecords';
import type { Crop } from '@/types/records';
import { count, textList } from '@/utils/wording';
import { isPhaseRow, phaseNamesIn, weekSpan, type Period } from './dosing';
import { missingPhases } from './rowDays';

export const daysOf = (weeks: number) => Math.min(weeks * 7, LIMITS.phaseDays);

const defaultDaysFor = (rows: readonly Period[]) =>
  Math.max(daysOf(weekSpan(rows)?.to ?? 0), DEFAULT_PHASE.durationDays);

/** An untouched default phase holds the plan, so that the crop is not finished before it. */
function stretchedFor(
  rows: readonly Period[],
  phases: readonly PhaseLength[],
  lastRows: readonly Period[],
) {
  const durationDays = defaultDaysFor(rows);
  const isUntouched =
    phases.length === 1 &&
    phases[0]!.name === DEFAULT_PHASE.name &&
    [DEFAULT_PHASE.durationDays, defaultDaysFor(lastRows)].includes(phases[0]!.durationDays);
  return isUntouched && durationDays > phases[0]!.durationDays
    ? [{ ...DEFAULT_PHASE, durationDays }]
    : phases;
}

/** What a plan says about time. */
export interface PlanPeriods<Row = Period> {
  rows: readonly Row[];
  phases?: readonly PlanPhase[];
}

/** A crop's phases once it takes a plan that counts from its start. */
export const phasesHolding = (
  rows: readonly Period[],
  { phases, growthStart }: { phases: readonly PhaseLength[]; growthStart: string | null },
  lastRows: readonly Period[],
) => (growthStart || phaseNamesIn(rows).length > 0 ? phases : stretchedFor(rows, phases, lastRows));

/** Where the plan gives it no length, the grower has to. */
export type OfferedPhase = PhaseLength | { name: string; durationDays: null };

function plannedPhases({ rows, phases = [] }: PlanPeriods): OfferedPhase[] {
  const unlisted = missingPhases(rows, phases).map((name) => ({ name, weeks: null }));
  return [...phases, ...unlisted].map(({ name, weeks }) =>
    weeks ? { name, durationDays: daysOf(weeks) } : { name, durationDays: null },
  );
}

const withLength = ({ name, durationDays }: OfferedPhase) =>
  durationDays ? `${name} (${count(durationDays, 'day')})` : name;

/** So many days of one phase, which takes several in a row if that is over a year. */
const filling = (name: string, days: number): PhaseLength[] =>
  days > 0
    ? [
        { name, durationDays: Math.min(days, LIMITS.phaseDays) },
        ...filling(name, days - LIMITS.phaseDays),
      ]
    : [];

export interface PhaseRename {
  from: string;
  to: string;
}

/** It changes either the crop's phases, or a phase's name in the plan. */
export interface PhaseOffer {
  label: string;
  phases?: readonly OfferedPhase[];
  rename?: PhaseRename;
}

export const withPhaseRenamed = <Row extends Period>(
  { rows, phases = [] }: PlanPeriods<Row>,
  { from, to }: PhaseRename,
) => ({
  rows: rows.map((row) => (sameName(row.phaseName ?? '', from) ? { ...row, phaseName: to } : row)),
  phases: phases.map((phase) => (sameName(phase.name, from) ? { ...phase, name: to } : phase)),
});

/**
 * The ways to give a crop the phase `missing`, each with all the phases that it then has.
 * `daysBefore` lie between a perennial's start and the plan's.
 */
export function phaseOffers(
  plan: PlanPeriods,
  phases: readonly PhaseLength[],
  missing: string,
  daysBefore = 0,
): PhaseOffer[] {
  const planned = plannedPhases(plan);
  const spare = phases.filter((phase) => !findByName(planned, phase.name));
  const offers: PhaseOffer[] = spare.map((match) => ({
    label: `Rename ${match.name} to ${missing}`,
    phases: phases.map((phase) => (phase === match ? { ...phase, name: missing } : phase)),
  }));

  if (phases.length < LIMITS.phases) {
    const [added, ...later] = planned.slice(planned.indexOf(findByName(planned, missing)!));
    const before = phases.findIndex((phase) => findByName(later, phase.name));
    const withAdded: OfferedPhase[] = [...phases];
    withAdded.splice(before < 0 ? phases.length : before, 0, added!);
    offers.unshift({ label: `Add phase ${withLength(added!)}`, phases: withAdded });
  }

  const all = [...filling(phases[0]!.name, daysBefore), ...planned];
  const isWholeCalendar = planned.length > 1 || plan.rows.every(isPhaseRow);
  if (isWholeCalendar && all.length <= LIMITS.phases && spare.length === phases.length) {
    const names = textList(all.map(withLength), LIMITS.phases);
    offers.unshift({ label: `Use the plan’s phases: ${names}`, phases: all });
  }
  return offers;
}

/** The crop's phases at the plan's lengths, if any has another of its own. */
export function atPlanLengths(plan: PlanPeriods, phases: readonly PhaseLength[]) {
  const planned = plannedPhases(plan);
  const differences: string[] = [];
  const matched = phases.map((phase) => {
    const days = findByName(planned, phase.name)?.durationDays;
    if (!days || [phase.durationDays, phase.ownDays].includes(days)) return phase;
    differences.push(
      `${phase.name} has ${count(phase.durationDays, 'day')} here, and ${days} in the plan.`,
    );
    return { name: phase.name, durationDays: days };
  });
  return differences.length > 0 ? { phases: matched, text: differences.join(' ') } : undefined;
}

type NamedPhase = { id: string; name: string };

/** The plan's phases that an edit took from a crop, and for each renamed one a way to follow it. */
export function lostPhases(
  plan: PlanPeriods,
  before: readonly NamedPhase[],
  after: readonly NamedPhase[],
  otherCrops: readonly Crop[],
) {
  const lost = missingPhases(plan.rows, after).filter((name) => findByName(before, name));
  const where = otherCrops.length > 0 ? `the plan and in ${cropList(otherCrops)}` : 'the plan';
  const offers = lost.flatMap((from): PhaseOffer[] => {
    const to = after.find(({ id }) => id === findByName(before, from)?.id)?.name.trim();
    if (!to || findByName(plannedPhases(plan), to)) return [];
    return [{ label: `Call it ${to} in ${where} too`, rename: { from, to } }];
  });
  return { lost, offers };
}
