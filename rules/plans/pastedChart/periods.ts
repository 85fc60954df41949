// Weeks that start again at 1 begin a phase. Weeks that run on are crop weeks.
import { LIMITS } from '@/rules/input/limits';
import { faultAt, type Cell } from './cells';
import { namePhases } from './phaseNames';
import type { ChartWeek, SortedTable } from './tableLines';

export interface ChartPeriod {
  /** Null for crop weeks. */
  phaseName: string | null;
  heading?: Cell;
  weeks: ChartWeek[];
}

function checkWeek(week: ChartWeek, previous: ChartWeek | undefined, mayBeLengths: boolean) {
  const { from, to, cell } = week;
  if (from === 0) throw faultAt(cell, 'is before week 1, where a plan starts. Count from 1.');
  if (to !== null && to < from) throw faultAt(cell, 'ends before it starts. Write it as 3-4.');
  if (previous && from <= (previous.to ?? Infinity)) {
    throw faultAt(
      cell,
      `does not follow “${previous.cell.text}”. Weeks must run on, or start again at 1.`,
    );
  }
  if (mayBeLengths && !week.isWorded && from !== (previous?.to ?? 0) + 1) {
    throw faultAt(cell, 'could be a week or a number of weeks. Write it as Week 3 or Weeks 3-4.');
  }
}

function runsOfWeeks(tables: readonly SortedTable[]) {
  const runs: ChartWeek[][] = [];
  let total = 0;
  for (const { weeks, corners } of tables) {
    const mayBeLengths = corners.some(({ text }) => /\bweeks\b/i.test(text));
    for (const week of weeks) {
      if (week.from === 1 || runs.length === 0) runs.push([]);
      const run = runs.at(-1)!;
      const previous = run.at(-1);
      checkWeek(week, previous, mayBeLengths);
      total += (week.to ?? week.from) - (previous?.to ?? 0);
      if (total > LIMITS.chartWeeks) {
        throw faultAt(week.cell, `is past the ${LIMITS.chartWeeks} weeks that a chart can have.`);
      }
      if (runs.length > LIMITS.phases) {
        throw faultAt(week.cell, `starts a phase past the ${LIMITS.phases} that a crop can have.`);
      }
      run.push(week);
    }
  }
  return runs;
}

export function findPeriods(
  tables: readonly SortedTable[],
  captions: readonly Cell[],
): ChartPeriod[] {
  const runs = runsOfWeeks(tables);
  if (runs.length > 1) return namePhases(runs, tables, captions);
  const weeks = runs[0]!;
  // "Bloom week 1" is no crop week, even in a chart of that phase alone.
  const { phase } = weeks[0]!;
  return [
    { phaseName: phase && weeks.every((week) => week.phase === phase) ? phase : null, weeks },
  ];
}
