// Reads a feed chart as it is printed. Where it is in doubt, it names the cell and never guesses.
import type { Checked } from '@/rules/input/checked';
import { nameKey, readName } from '@/rules/input/fields';
import { LIMITS } from '@/rules/input/limits';
import { numberText, type NumberMarks } from '@/rules/input/numberText';
import { Refusal } from '@/utils/refusal';
import { faultAt, shortened, type Cell } from './cells';
import { decimalMarksIn, readDoseCell, type ChartDose } from './doseCell';
import { findPeriods, type ChartPeriod } from './periods';
import { sortLines, type ChartWeek, type ProductLine, type SortedTable } from './tableLines';
import { findTables } from './tables';
import { unitFinder } from './unitSources';
import { readUnit } from './unitText';
import {
  isDoseLabel,
  isName,
  isProductLabel,
  isWaterLabel,
  isWeekLabel,
  startsAsNumber,
} from './words';

export interface ChartProduct {
  name: string;
  doses: Map<ChartWeek, ChartDose>;
}

export interface Chart {
  title: string | undefined;
  periods: ChartPeriod[];
  products: ChartProduct[];
  leftOut: string[];
}

const NO_DOSES = 'No doses were found. Copy the whole chart, with its products and its weeks.';

export const dosesOf = (products: readonly ChartProduct[]) =>
  products.flatMap(({ doses }) => [...doses.values()]);

const nameOn = ({ label }: ProductLine) => readUnit(label.text).rest.replace(/ ?[*†‡:]{1,3}$/, '');

function refuseTooMany(lines: readonly ProductLine[]) {
  const { size } = new Set(lines.map((line) => nameKey(nameOn(line))));
  if (size > LIMITS.chartProducts) {
    throw new Refusal(`A chart can have ${LIMITS.chartProducts} products, and this has ${size}.`);
  }
}

/** A product may come up again, as in the next phase's table, but not in the same week. */
function readProducts(lines: readonly ProductLine[], unitOf: ReturnType<typeof unitFinder>) {
  const marks = decimalMarksIn(lines.flatMap(({ byWeek }) => [...byWeek.values()]));
  const products = new Map<string, ChartProduct>();
  for (const line of lines) {
    const { value: name, error } = readName(nameOn(line));
    if (name === undefined) throw faultAt(line.label, `cannot be a product’s name. ${error}`);
    const product = products.get(nameKey(name)) ?? { name, doses: new Map() };
    products.set(nameKey(name), product);
    const complete = unitOf(line);
    for (const [week, cell] of line.byWeek) {
      const dose = readDoseCell(cell, marks, complete);
      if (dose && product.doses.has(week)) {
        throw faultAt(line.label, 'is listed twice for one week. Remove or rename one of them.');
      }
      if (dose) product.doses.set(week, dose);
    }
  }
  return [...products.values()];
}

/** With a line for the water, plain millilitres are likely meant for that much, not for a litre. */
function refuseAmountsForWater(tables: readonly SortedTable[], products: readonly ChartProduct[]) {
  const water = tables
    .flatMap(({ others }) => others)
    .find(
      ({ label, byWeek }) =>
        label &&
        isWaterLabel(label.text) &&
        [...byWeek.values()].some(({ text }) => startsAsNumber(text)),
    );
  if (water && dosesOf(products).some((dose) => !dose.water)) {
    throw faultAt(
      water.label!,
      'may be the water that the amounts are for. Add their unit as a title, such as ml/L or ml/10 L.',
    );
  }
}

const unusedCells = ({ corners, others }: SortedTable) => [
  ...corners,
  ...others.flatMap(({ label, byWeek }) => label ?? [...byWeek.values()]),
];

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
  const unsplit = notes.find(
    (cell) => cell.row > lines[0]!.label.row - 2 && UNSPLIT.test(cell.text),
  );
  if (unsplit) throw faultAt(unsplit, 'is one cell. Part its doses as in the other rows.');

  const products = readProducts(lines, unitFinder(tables, notes, headings));
  if (!dosesOf(products).some(({ amount }) => amount > 0)) throw new Refusal(NO_DOSES);
  refuseAmountsForWater(tables, products);

  const saysMore = ({ text: said }: Cell) =>
    isName(said) && ![isWeekLabel, isProductLabel, isDoseLabel].some((is) => is(said));
  const top = Math.min(lines[0]!.label.row, tables[0]!.weeks[0]!.cell.row);
  const title = notes.find((cell) => cell.row < top && saysMore(cell));
  const leftOut = [...notes, ...sorted.flatMap(unusedCells)]
    .filter((cell) => saysMore(cell) && !headings.includes(cell))
    .map((cell) => cell.text)
    .concat(products.filter(({ doses }) => doses.size === 0).map(({ name }) => name));
  return {
    title: title && readName(readUnit(title.text).rest).value,
    periods,
    products: products.filter(({ doses }) => doses.size > 0),
    leftOut: [...new Set(leftOut.map(shortened))],
  };
}

const UNSPLIT = /[ ,;|][\d.]+[ ,;|]{1,3}[\d.]+$/;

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
