// A part is a table, or a run of its weeks. Weeks that start again at 1 begin a phase.
import { LIMITS } from '@/rules/input/limits';
import { faultAt, type Cell } from './cells';
import { findHeadings, phaseNameIn } from './phaseNames';
import type { ChartWeek, SortedTable } from './tableLines';

export interface Run {
  table: SortedTable;
  weeks: ChartWeek[];
}

export interface ChartPart extends Run {
  counts: 'cropWeeks' | 'phase' | 'nothing';
  /** Its name as a phase. */
  name: string;
  heading: Cell | undefined;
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

function runsOf(table: SortedTable) {
  const runs: Run[] = [];
  const mayBeLengths = table.corners.some(({ text }) => /\bweeks\b/i.test(text));
  let total = 0;
  for (const [at, week] of table.weeks.entries()) {
    const startsRun = at === 0 || week.from === 1 || table.weeks[at - 1]!.isStage;
    if (startsRun) runs.push({ table, weeks: [] });
    const { weeks } = runs.at(-1)!;
    checkWeek(week, weeks.at(-1), mayBeLengths);
    total += (week.to ?? week.from) - (weeks.at(-1)?.to ?? 0);
    if (total > LIMITS.chartWeeks) {
      throw faultAt(week.cell, `is past the ${LIMITS.chartWeeks} weeks that a chart can have.`);
    }
    weeks.push(week);
  }
  return runs;
}

export function findParts(tables: readonly SortedTable[], captions: readonly Cell[]) {
  const runs = tables.flatMap(runsOf);
  const weeks = runs.flatMap((run) => run.weeks);
  const { phase } = weeks[0]!;
  // "Bloom week 1" is no crop week, even in a chart of that phase alone.
  const hasPhases =
    weeks.some(({ from, isStage }, at) => isStage ?? (at > 0 && from === 1)) ||
    (phase !== '' && weeks.every((week) => week.phase === phase));
  let name = '';
  return findHeadings(runs, captions).map((heading, at): ChartPart => {
    name = heading ? phaseNameIn(heading) : runs[at]!.weeks[0]!.from > 1 ? name : '';
    return { ...runs[at]!, counts: hasPhases ? 'phase' : 'cropWeeks', name, heading };
  });
}
