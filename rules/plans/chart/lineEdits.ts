import { newId } from '@/utils/newId';
import { scaledRow } from '../planAdapt';
import { productPatch, type RowDraft } from '../planForm';
import { lineKey, type Chart, type ChartLine, type Line, type Table } from './layout';

const isIn = (line: ChartLine) => (row: RowDraft) => !row.errors && lineKey(row) === line.key;

export const addLine = (chart: Chart, line: Line): Table => ({
  ...chart,
  lines: [...chart.lines, { ...line, typedIn: [] }],
});

export const removeLine = (chart: Chart, line: ChartLine): Chart => ({
  ...chart,
  rows: chart.rows.filter((row) => !isIn(line)(row)),
  lines: chart.lines.filter((one) => one !== line),
});

/** The line that a product already has in this line's unit. */
export const lineOfProduct = (chart: Chart, line: ChartLine, product: string) =>
  chart.lines.find(({ key }) => key === lineKey({ ...line, product }));

/** Gives another product the same doses, in place of any that it has in this unit. */
export function copyLine(chart: Chart, line: ChartLine, product: string): Table {
  const patch = productPatch(chart.rows, product);
  const copy = { ...line, ...patch, typedIn: undefined };
  const present = lineOfProduct(chart, line, product);
  if (present === line) return chart;
  const { rows, lines } = present ? removeLine(chart, present) : chart;
  const copies = new Map([...line.rows.values()].map((own) => [own.at(-1), own]));
  return {
    ...chart,
    lines: lines.flatMap((one) => (one === line ? [one, copy] : one)),
    rows: rows.flatMap((row) => [
      row,
      ...(copies.get(row) ?? []).map((own) => ({ ...own, id: newId(), ...patch })),
    ]),
  };
}

export function changeLine(
  chart: Chart,
  line: ChartLine,
  patch: Partial<Omit<Line, 'typedIn'>>,
  factor = 1,
): Table {
  return {
    ...chart,
    rows: chart.rows.map((row) =>
      isIn(line)(row) ? scaledRow({ ...row, ...patch }, factor) : row,
    ),
    lines: chart.lines.map((one) => (one === line ? { ...one, ...patch } : one)),
  };
}
