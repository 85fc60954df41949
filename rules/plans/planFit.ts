// How a crop's phases and year are brought in line with the plan that it takes.
import { cropList } from '@/rules/crops/cropNames';
import {
  ADDED_PHASE_DAYS,
  DEFAULT_PHASE,
  type PhaseLength,
  type Season,
} from '@/rules/crops/phases';
import { findByName, sameName } from '@/rules/input/fields';
import { LIMITS } from '@/rules/input/limits';
import type { UnfedPhase } from '@/types/planRecords';
import type { Crop } from '@/types/records';
import { count, nameList } from '@/utils/wording';
import { amongFed } from './chart/unfedPhases';
import { isPhaseRow, phaseNamesIn, weekSpan, type Period } from './dosing';
import { missingPhases } from './rowDays';

const daysOf = (weeks: number) => Math.min(weeks * 7, LIMITS.phaseDays);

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
export interface PlanPeriods {
  rows: readonly Period[];
  unfedPhases?: readonly UnfedPhase[];
}

export type Calendar = Pick<Season, 'growthStart'> & { phases: readonly PhaseLength[] };

/** A plan counts either from the season's first growth, or from the crop's start. */
export const calendarFor = (
  rows: readonly Period[],
  phases: readonly PhaseLength[],
  growthStart: string | null,
  lastRows: readonly Period[],
): Calendar => ({
  growthStart,
  phases:
    growthStart || phaseNamesIn(rows).length > 0 ? phases : stretchedFor(rows, phases, lastRows),
});

/** As long as its part of the chart, whose last column is empty where every row has an end. */
function phaseFor(rows: readonly Period[], name: string): PhaseLength {
  const own = rows.filter((row) => isPhaseRow(row) && sameName(row.phaseName ?? '', name));
  const weeks = Math.max(
    ...own.map((row) => (row.weekTo === null ? row.weekFrom : row.weekTo + 1)),
  );
  return { name, durationDays: weeks > 1 ? daysOf(weeks) : ADDED_PHASE_DAYS };
}

export interface PhaseRename {
  from: string;
  to: string;
}

/** It changes either the crop's phases, or a phase's name in the plan. */
export interface PhaseOffer {
  label: string;
  phases?: readonly PhaseLength[];
  rename?: PhaseRename;
}

export const withPhaseRenamed = <Row extends Period>(
  rows: readonly Row[],
  { from, to }: PhaseRename,
) => rows.map((row) => (sameName(row.phaseName ?? '', from) ? { ...row, phaseName: to } : row));

/** The ways to give a crop the phase `missing`, each with all the phases that it then has. */
export function phaseOffers(
  rows: readonly Period[],
  phases: readonly PhaseLength[],
  missing: string,
  unfed: readonly UnfedPhase[] = [],
): PhaseOffer[] {
  const fed = phaseNamesIn(rows).map((name) => phaseFor(rows, name));
  const planned = amongFed(fed, unfed, ({ name, weeks }) => ({
    name,
    durationDays: daysOf(weeks),
  }));
  const spare = phases.filter((phase) => !planned.some(({ name }) => sameName(name, phase.name)));
  const offers = spare.map((match) => ({
    label: `Rename ${match.name} to ${missing}`,
    phases: phases.map((phase) => (phase === match ? { ...phase, name: missing } : phase)),
  }));

  if (phases.length < LIMITS.phases) {
    const [added, ...later] = planned.slice(planned.findIndex(({ name }) => name === missing));
    const before = phases.findIndex((phase) =>
      later.some(({ name }) => sameName(name, phase.name)),
    );
    const withAdded = [...phases];
    withAdded.splice(before < 0 ? phases.length : before, 0, added!);
    offers.unshift({ label: `Add phase ${missing}`, phases: withAdded });
  }

  const canTakeAll = planned.length > 1 && planned.length <= LIMITS.phases;
  if (canTakeAll && phases.length === 1 && spare.length === 1) {
    const lengths = planned.map(({ name, durationDays }) => ({
      name: `${name} (${count(durationDays, 'day')})`,
    }));
    offers.unshift({ label: `Use the plan’s phases: ${nameList(lengths)}`, phases: planned });
  }
  return offers;
}

type NamedPhase = { id: string; name: string };

/** The plan's phases that an edit took from a crop, and for each renamed one a way to follow it. */
export function lostPhases(
  rows: readonly Period[],
  before: readonly NamedPhase[],
  after: readonly NamedPhase[],
  otherCrops: readonly Crop[],
) {
  const lost = missingPhases(rows, after).filter((name) => findByName(before, name));
  const where = otherCrops.length > 0 ? `the plan and in ${cropList(otherCrops)}` : 'the plan';
  const offers = lost.flatMap((from): PhaseOffer[] => {
    const to = after.find(({ id }) => id === findByName(before, from)?.id)?.name.trim();
    if (!to || phaseNamesIn(rows).some((name) => sameName(name, to))) return [];
    return [{ label: `Call it ${to} in ${where} too`, rename: { from, to } }];
  });
  return { lost, offers };
}
