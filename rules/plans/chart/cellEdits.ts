import { LIMITS } from '@/rules/input/limits';
import { newId } from '@/utils/newId';
import { measureOf } from '../doseUnits';
import { lastWeekOf } from '../dosing';
import { doseRowOf, type RowDraft } from '../planForm';
import { columnKey, columnsOf, firstSpareWeek, weeksFrom, type Cell, type Column } from './columns';
import {
  cellOf,
  lineKey,
  sectionKey,
  type Chart,
  type ChartLine,
  type ChartSection,
  type Table,
} from './layout';

const over = (row: RowDraft, weekFrom: number, weekTo: number | null): RowDraft => ({
  ...doseRowOf(row),
  id: newId(),
  weekFrom,
  weekTo,
});

/** What is left of a row once the weeks of another are taken out. */
function outside(row: RowDraft, taken: RowDraft) {
  const [from, to] = [taken.weekFrom, lastWeekOf(taken)];
  if (lastWeekOf(row) < from || row.weekFrom > to) return [row];
  return [
    ...(row.weekFrom < from ? [over(row, row.weekFrom, from - 1)] : []),
    ...(lastWeekOf(row) > to && to < LIMITS.weeks ? [over(row, to + 1, row.weekTo)] : []),
  ];
}

// A label's dose can cap two standard feeds to one number.
const doseOf = ({ dosePerL, standsFor = null }: RowDraft) => JSON.stringify([dosePerL, standsFor]);

/** Joins neighbours with one dose. */
function joined(rows: RowDraft[]) {
  const result: RowDraft[] = [];
  for (const row of rows.sort((a, b) => a.weekFrom - b.weekFrom)) {
    const before = result.at(-1);
    const follows = before?.weekTo === row.weekFrom - 1 && doseOf(before) === doseOf(row);
    result.push(follows ? over(row, result.pop()!.weekFrom, row.weekTo) : row);
  }
  return result;
}

/** Gives a line one dose, or none, in adjacent columns of one section. */
function withDose(chart: Chart, line: ChartLine, columns: Column[], dosePerL: number): Chart {
  const { section, period, phaseName, weekFrom } = columns[0]!;
  const weeks = { period, phaseName, weekFrom, weekTo: columns.at(-1)!.weekTo };

  // Rows go line by line, since their order is the only record of the lines'.
  const order = new Map([...chart.sections, ...chart.lines].map(({ key }, index) => [key, index]));
  const placeOf = (row: RowDraft) =>
    row.errors
      ? -1
      : order.get(lineKey(row))! - order.get(line.key)! ||
        order.get(sectionKey(row))! - order.get(section)!;
  const places = chart.rows.map(placeOf);
  const own = chart.rows.filter((_, index) => places[index] === 0);
  const rows = chart.rows.filter((_, index) => places[index] !== 0);
  const at = places.findIndex((place) => (own.length > 0 ? place === 0 : place > 0));

  // The dose stands for what its cell did, or else the one before it, or else its line.
  const { standsFor } = own.findLast((row) => row.weekFrom <= weekFrom) ?? line;
  const added = {
    id: newId(),
    product: line.product,
    ...measureOf(line),
    ...weeks,
    dosePerL,
    standsFor,
  };
  const kept = own.flatMap((row) => outside(row, added));
  rows.splice(at < 0 ? rows.length : at, 0, ...joined(dosePerL ? [...kept, added] : kept));
  return { ...chart, rows };
}

const lineOf = (chart: Chart, cell: Cell) => chart.lines.find(({ key }) => key === cell.line)!;

const sectionOf = (chart: Chart, cell: Cell) =>
  chart.sections.find(({ key }) => key === cell.section)!;

const withSection = (chart: Chart, section: ChartSection): Chart => ({
  ...chart,
  sections: chart.sections.map((one) => (one.key === section.key ? section : one)),
});

/** The planned columns from this week to the end of its section, past which no dose carries. */
const columnsFrom = (chart: Chart, { section, week }: Cell) =>
  columnsOf(chart.sections).filter(
    (column) => column.section === section && column.weekFrom >= week && !column.isSpare,
  );

/** Marks the cell as typed in, or not. An earlier dose carries only up to one that is. */
function withStop(chart: Chart, cell: Cell, isStop = true): Chart {
  const stops = (others: readonly string[]) => [
    ...others.filter((key) => key !== columnKey(cell)),
    ...(isStop ? [columnKey(cell)] : []),
  ];
  return {
    ...chart,
    lines: chart.lines.map((line) =>
      line.key === cell.line && line.typedIn ? { ...line, typedIn: stops(line.typedIn) } : line,
    ),
  };
}

/** The dose that a newly added line would carry into this cell. */
function carriedInto(line: ChartLine, cell: Cell) {
  const isOpen = line.typedIn && !line.typedIn.includes(columnKey(cell));
  return isOpen ? cellOf(line, cell.section, cell.week - 1).dosePerL : 0;
}

/** Brings further weeks into the chart. Only the cell's own line carries on into them. */
function grownTo(chart: Chart, cell: Cell) {
  const section = sectionOf(chart, cell);
  const first = { ...cell, week: firstSpareWeek(section) };
  if (cell.week < first.week) return chart;
  const [lastEdge, newLast] = [section.edges.at(-1)!, cell.week + Number(!section.runsOn)];
  const edges = [...section.edges, ...weeksFrom(lastEdge + 1, newLast)];
  const grown = withSection(chart, { ...section, edges });
  if (section.runsOn) return grown;

  const line = lineOf(chart, cell);
  return chart.lines
    .filter((other) => other !== line && carriedInto(other, first))
    .reduce(
      (stopped, other) => withStop(stopped, { ...first, line: other.key }),
      withDose(grown, line, columnsFrom(grown, first), carriedInto(line, first)),
    );
}

/**
 * A phase lasts at least to a week that is typed in it. One dose for all of it gives it no length,
 * and nor does an edit to a stored phase that has none.
 */
function lastingTo(chart: Chart, before: Chart, cell: Cell) {
  const { period, weeks, edges } = sectionOf(before, cell);
  const isFirstTyped = edges.length === 1 && cell.week > 1 && lineOf(before, cell).typedIn;
  return period === 'phaseWeeks' && (weeks || isFirstTyped)
    ? withSection(chart, { ...sectionOf(chart, cell), weeks: Math.max(weeks ?? 1, cell.week) })
    : chart;
}

/** Takes a newly added line on to a further week, with the dose that it has. */
export function carryOnTo(chart: Chart, cell: Cell): Chart {
  const [line, section] = [lineOf(chart, cell), sectionOf(chart, cell)];
  const goesOn = section.runsOn
    ? line.typedIn
    : carriedInto(line, { ...cell, week: firstSpareWeek(section) });
  return goesOn ? lastingTo(grownTo(chart, cell), chart, cell) : chart;
}

/** Sets a cell's dose. Null empties it, which in a newly added line lets the dose before carry on. */
export function setDose(before: Chart, cell: Cell, typed: number | null): Table {
  const [line, section] = [lineOf(before, cell), sectionOf(before, cell)];
  if (!typed && cell.week >= firstSpareWeek(section)) {
    if (typed === null) return before;
    // Crop weeks end with their last dose, so this 0 adds no week of its own.
    if (!section.runsOn) return withStop(grownTo(before, { ...cell, week: cell.week - 1 }), cell);
  }
  const grown = grownTo(before, cell);
  const onward = columnsFrom(grown, cell);
  const stop = onward.findIndex(({ key }, at) => at > 0 && (line.typedIn?.includes(key) ?? true));
  const dose = typed ?? (line.typedIn ? cellOf(line, cell.section, cell.week - 1).dosePerL : 0);
  const dosed = withDose(grown, line, stop < 0 ? onward : onward.slice(0, stop), dose);
  const chart = withStop(dosed, cell, typed !== null);
  // A 0 beside other lines' doses only ends its own line. Alone, it is a week of plain water.
  const onlyEndsLine =
    !typed &&
    before.lines.some((one) => one !== line && cellOf(one, cell.section, cell.week).dosePerL);
  return typed === null || onlyEndsLine ? chart : lastingTo(chart, before, cell);
}
