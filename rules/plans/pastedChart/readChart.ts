// Reads a feed chart as it is printed. Where it is in doubt, it names the cell and does not guess.
import type { Checked } from '@/rules/input/checked';
import { readName } from '@/rules/input/fields';
import { LIMITS } from '@/rules/input/limits';
import { numberText, type NumberMarks } from '@/rules/input/numberText';
import { Refusal } from '@/utils/refusal';
import { faultAt, shortened, type Cell } from './cells';
import {
  dosesOf,
  readProducts,
  refuseAmountsForWater,
  refuseTooMany,
  type ChartProduct,
} from './chartProducts';
import { findPeriods, type ChartPeriod } from './periods';
import { sortLines, type SortedTable } from './tableLines';
import { findTables } from './tables';
import { unitFinder } from './unitSources';
import { readUnit } from './unitText';
import { isDoseLabel, isName, isProductLabel, isWeekLabel } from './words';

export interface Chart {
  title: string | undefined;
  periods: ChartPeriod[];
  products: ChartProduct[];
  leftOut: string[];
}

const NO_DOSES = 'No doses were found. Copy the whole chart, with its products and its weeks.';
const ENDS_IN_FIGURES = /[ ,;|][\d.]+[ ,;|]{1,3}[\d.]+$/;

const saysMore = ({ text }: Cell) =>
  isName(text) && !isWeekLabel(text) && !isProductLabel(text) && !isDoseLabel(text);

function unusedCells({ corners, others }: SortedTable, headings: readonly Cell[]) {
  const inLines = others.flatMap(({ label, byWeek }) => {
    const cells = [...byWeek.values()];
    return cells.some((cell) => headings.includes(cell)) ? [] : (label ?? cells);
  });
  return [...corners, ...inLines].filter((cell) => !headings.includes(cell));
}

function read(text: string): Chart {
  const { captions, tables: found } = findTables(text);
  const sorted = found.map(sortLines);
  const tables = sorted.filter(({ products }) => products.length > 0);
  const lines = tables.flatMap(({ products }) => products);
  if (lines.length === 0) throw new Refusal(NO_DOSES);
  refuseTooMany(lines);

  const periods = findPeriods(tables, captions);
  const headings = periods.flatMap(({ heading }) => heading ?? []);
  const notes = captions.filter((cell) => !headings.includes(cell));
  const top = Math.min(lines[0]!.label.row, tables[0]!.weeks[0]!.cell.row);
  const unsplit = notes.find((cell) => cell.row > top && ENDS_IN_FIGURES.test(cell.text));
  if (unsplit) throw faultAt(unsplit, 'is one cell. Part its doses as in the other rows.');

  const products = readProducts(lines, unitFinder(tables, notes, headings));
  if (!dosesOf(products).some(({ amount }) => amount > 0)) throw new Refusal(NO_DOSES);
  refuseAmountsForWater(tables, products);

  const title = notes.find((cell) => cell.row < top && saysMore(cell) && !/[:=]$/.test(cell.text));
  const leftOut = [...notes, ...sorted.flatMap((table) => unusedCells(table, headings))]
    .filter(saysMore)
    .map((cell) => cell.text)
    .concat(products.filter(({ doses }) => doses.size === 0).map(({ name }) => name));
  return {
    title: title && readName(readUnit(title.text).rest).value,
    periods,
    products: products.filter(({ doses }) => doses.size > 0),
    leftOut: [...new Set(leftOut.map(shortened))],
  };
}

export function readChart(text: string, marks: NumberMarks): Checked<Chart> {
  if (text.length > LIMITS.chartLength) {
    const most = numberText(LIMITS.chartLength, marks);
    return { error: `A chart can have ${most} characters. Copy only its table.` };
  }
  try {
    return { value: read(text) };
  } catch (error) {
    if (error instanceof Refusal) return { error: error.message };
    throw error;
  }
}
