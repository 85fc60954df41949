import type { PlanPhase } from '@/types/planRecords';
import { lastWeekOf } from '../dosing';
import { doseRowOf, type RowDraft } from '../planForm';
import { columnKey, weeksFrom, type Column } from './columns';
import { sectionKey, type Chart, type ChartSection, type Table } from './layout';

const isIn = (section: ChartSection) => (row: RowDraft) =>
  !row.errors && sectionKey(row) === section.key;

const asPhase = (phaseName: string) => ({ period: 'phaseWeeks', phaseName }) as const;

/** Crop weeks with no dose make way for it. */
export const addPhase = (chart: Chart, { name, weeks }: PlanPhase): Table => ({
  ...chart,
  sections: [
    ...chart.sections.filter((section) => section.runsOn || chart.rows.some(isIn(section))),
    { ...asPhase(name), weeks, edges: [1] },
  ],
});

/** A phase's length, or the one that crop weeks would have as a phase. */
export const lengthOf = ({ runsOn, weeks, edges }: ChartSection) =>
  (runsOn ? weeks : edges.at(-1)! - 1) || null;

export const removeSection = (chart: Chart, section: ChartSection): Table => ({
  ...chart,
  rows: chart.rows.filter((row) => !isIn(section)(row)),
  lines: withStopsMoved(chart, section, null),
  sections: chart.sections.filter((one) => one !== section),
});

/** The lines, with the columns typed in following their section to its new key, or gone with it. */
function withStopsMoved({ lines }: Chart, { key, edges }: ChartSection, to: string | null) {
  const moved = new Map(
    edges.map((week) => [
      columnKey({ section: key, week }),
      to === null ? [] : [columnKey({ section: to, week })],
    ]),
  );
  return lines.map((line) => ({
    ...line,
    typedIn: line.typedIn?.flatMap((stop) => moved.get(stop) ?? stop),
  }));
}

/** Changes a phase, or makes crop weeks into one, whose last column then runs on. */
export function setPhase(chart: Chart, section: ChartSection, { name, weeks }: PlanPhase): Table {
  const phase = asPhase(name);
  const lastWeek = section.runsOn ? null : section.edges.at(-1)! - 1;
  const edges = section.edges.filter(
    (week) => week <= Math.min(weeks ?? Infinity, lastWeek ?? Infinity),
  );
  const moved = (row: RowDraft) => ({
    ...doseRowOf(row),
    ...phase,
    id: row.id,
    weekTo: row.weekTo === lastWeek ? null : row.weekTo,
  });
  return {
    rows: chart.rows.map((row) => (isIn(section)(row) ? moved(row) : row)),
    lines: withStopsMoved(chart, section, sectionKey(phase)),
    sections: chart.sections.map((one) => (one === section ? { ...phase, weeks, edges } : one)),
  };
}

export function moveEarlier(chart: Chart, section: ChartSection): Table {
  const sections = chart.sections.filter((one) => one !== section);
  sections.splice(chart.sections.indexOf(section) - 1, 0, section);
  const rows = sections.flatMap((one) => chart.rows.filter(isIn(one)));
  return { ...chart, sections, rows: [...rows, ...chart.rows.filter((row) => row.errors)] };
}

export const canSplit = ({ weekFrom, weekTo }: Column) => weekTo !== null && weekTo > weekFrom;

/** Gives each of a column's weeks its own. No row changes. */
export const splitColumn = (chart: Chart, column: Column): Table => ({
  ...chart,
  sections: chart.sections.map((section) =>
    section.key === column.section
      ? { ...section, edges: [...section.edges, ...weeksFrom(column.weekFrom, lastWeekOf(column))] }
      : section,
  ),
});
