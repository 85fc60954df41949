import { LIMITS } from '@/rules/input/limits';
import { groupBy } from '@/utils/lists';
import { newId } from '@/utils/newId';
import { measureOf } from '../doseUnits';
import { isPhaseRow, lastWeekOf } from '../dosing';
import { doseRowOf, type RowDraft } from '../planForm';
import { columnKey, columnsOf, firstSpareWeek, weeksFrom, type Cell, type Column } from './columns';
import { cellOf, lineKey, sectionKey, type Chart, type ChartLine, type Table } from './layout';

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

/** Joins neighbours with one dose. A phase's last column stays apart, as it tells the length. */
function joined(rows: RowDraft[], lastEdge: number) {
  const result: RowDraft[] = [];
  for (const row of rows.sort((a, b) => a.weekFrom - b.weekFrom)) {
    const before = result.at(-1);
    const follows = before?.dosePerL === row.dosePerL && before.weekTo === row.weekFrom - 1;
    const isJoined = follows && row.weekFrom !== lastEdge;
    result.push(isJoined ? over(row, result.pop()!.weekFrom, row.weekTo) : row);
  }
  return result;
}

/** Gives a line one dose, or none, in adjacent columns of one section. */
function withDose(chart: Chart, line: ChartLine, columns: Column[], dosePerL: number): Chart {
  const { section, period, phaseName, weekFrom } = columns[0]!;
  const weeks = { period, phaseName, weekFrom, weekTo: columns.at(-1)!.weekTo };
  const added = { id: newId(), product: line.product, ...measureOf(line), ...weeks, dosePerL };

  // Rows go section by section, since their order is all that stores the order of the phases.
  const order = new Map([...chart.sections, ...chart.lines].map(({ key }, index) => [key, index]));
  const placeOf = (row: RowDraft) =>
    row.errors
      ? -1
      : order.get(sectionKey(row))! - order.get(section)! ||
        order.get(lineKey(row))! - order.get(line.key)!;
  const places = chart.rows.map(placeOf);
  const own = chart.rows.filter((_, index) => places[index] === 0);
  const rows = chart.rows.filter((_, index) => places[index] !== 0);
  const at = places.findIndex((place) => (own.length > 0 ? place === 0 : place > 0));

  const kept = own.flatMap((row) => outside(row, added));
  const lastEdge = chart.sections.find(({ key }) => key === section)!.edges.at(-1)!;
  rows.splice(
    at < 0 ? rows.length : at,
    0,
    ...joined(dosePerL ? [...kept, added] : kept, lastEdge),
  );
  return { ...chart, rows };
}

const plannedColumns = (chart: Chart) => columnsOf(chart.sections).filter((one) => !one.isSpare);

/** A dose carries on from phase to phase, but crop weeks run beside the phases. */
const carriesTo = (from: Column, to: Column) =>
  from.section === to.section || (isPhaseRow(from) && isPhaseRow(to));

/** Brings a further week into the plan. The doses of newly added lines carry on up to it. */
function grownTo(chart: Chart, cell: Cell) {
  const section = chart.sections.find(({ key }) => key === cell.section)!;
  const first = firstSpareWeek(section);
  if (cell.week < first) return chart;
  const [lastEdge, newLast] = [section.edges.at(-1)!, cell.week + Number(!section.runsOn)];
  const edges = [...section.edges, ...weeksFrom(lastEdge + 1, newLast)];
  const sections = chart.sections.map((one) => (one === section ? { ...one, edges } : one));
  let grown: Chart = { ...chart, sections };
  if (section.runsOn) return grown;

  const added = plannedColumns(grown).filter(
    (column) => column.section === section.key && column.weekFrom >= first,
  );
  for (const line of chart.lines.filter(({ typedIn }) => typedIn)) {
    grown = withDose(grown, line, added, cellOf(line, section.key, first - 1).dosePerL);
  }
  return grown;
}

/** Sets a cell's dose. Null empties it, which in a newly added line lets the dose before carry on. */
export function setDose(before: Chart, cell: Cell, typed: number | null): Table {
  let chart = grownTo(before, cell);
  if (typed === null && chart !== before) return before;
  const line = chart.lines.find(({ key }) => key === cell.line)!;
  const columns = plannedColumns(chart);
  const at = columns.findIndex(({ key }) => key === columnKey(cell));
  const [previous, column] = [columns[at - 1], columns[at]!];
  if (!line.typedIn) return withDose(chart, line, [column], typed ?? 0);

  const stops = line.typedIn.filter((key) => key !== column.key);
  const onward = columns.slice(at);
  const end = onward.findIndex((next) => stops.includes(next.key) || !carriesTo(column, next));
  const carried =
    previous && carriesTo(previous, column)
      ? cellOf(line, previous.section, previous.weekFrom).dosePerL
      : 0;
  const run = end < 0 ? onward : onward.slice(0, end);
  for (const part of groupBy(run, ({ section }) => section).values()) {
    chart = withDose(chart, line, part, typed ?? carried);
  }
  const typedIn = typed === null ? stops : [...stops, column.key];
  return { ...chart, lines: chart.lines.map((one) => (one === line ? { ...one, typedIn } : one)) };
}
