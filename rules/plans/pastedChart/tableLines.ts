// Tells a table's products from its stage names, readings and notes.
import { nameKey } from '@/rules/input/fields';
import { groupBy } from '@/utils/lists';
import { faultAt, type Cell } from './cells';
import { notAWeek } from './orientation';
import type { Table } from './tables';
import { readUnit } from './unitText';
import { readWeekText, type WeekInText } from './weekText';
import {
  isDoseLabel,
  isFigure,
  isName,
  isNoDose,
  isPhaseLabel,
  isProductLabel,
  isReading,
  isStageName,
  startsAsNumber,
} from './words';

export interface ChartWeek extends WeekInText {
  cell: Cell;
}

export interface Line {
  label: Cell | undefined;
  byWeek: Map<ChartWeek, Cell>;
  /** Cells beside the weeks, such as a unit or a note. */
  beside: Cell[];
}

export type ProductLine = Line & { label: Cell };

export interface SortedTable {
  weeks: ChartWeek[];
  /** The other cells in the line of weeks. */
  corners: Cell[];
  products: ProductLine[];
  others: Line[];
}

const NO_NAME = 'has no product’s name. Give each product a row or a column, headed by its name.';
const OUT_OF_LINE =
  'belongs to no week or product. Look for a cell too many or too few in its row.';
const NPK = /^[\d.]+-[\d.]+-[\d.]+$/;
const NOTES = /^(?:notes?|comments?|remarks?|description|purpose)$/i;

const canName = ({ text }: Cell) => isName(text) || NPK.test(readUnit(text).rest);

/** Where the names stand: under "Product", or else where the most different ones are. */
function findNamePlace(corners: readonly Cell[], beside: readonly Cell[], { place }: Table) {
  const noted = new Set(corners.filter(({ text }) => NOTES.test(text)).map((cell) => cell[place]));
  const names = beside.filter((cell) => !noted.has(cell[place]) && canName(cell));
  const labelled = corners.find(({ text }) => isProductLabel(text))?.[place];
  const [first] = [...groupBy(names, (cell) => cell[place])]
    .map(([at, cells]) => ({
      at,
      count: at === labelled ? Infinity : new Set(cells.map(({ text }) => nameKey(text))).size,
    }))
    .sort((a, b) => b.count - a.count || a.at - b.at);
  return first?.at ?? 0;
}

function isProduct({ label, byWeek }: Line) {
  const texts = [...byWeek.values()].map(({ text }) => text).filter((text) => !isNoDose(text));
  if (label && isReading(label.text)) return false;
  if (!label || isDoseLabel(label.text)) return texts.some(startsAsNumber);
  // Other words where doses belong are refused later, by name.
  const isWording = (text: string) => isStageName(text) || /^(?:as|if|when) |^optional/i.test(text);
  return texts.some(startsAsNumber) || !texts.some(isWording);
}

/** A figure beside the weeks is a dose that has lost its week, unless it is a total or a note. */
function refuseStrayDoses(cells: readonly Cell[], corners: readonly Cell[], { place }: Table) {
  for (const cell of cells) {
    const { rest } = readUnit(cell.text);
    if (!startsAsNumber(rest) || !/[^0.,]/.test(rest) || NPK.test(rest)) continue;
    const heading = corners.find((corner) => corner[place] === cell[place]);
    if (!heading || isProductLabel(heading.text)) throw faultAt(cell, OUT_OF_LINE);
    if (!isReading(heading.text) || /\d|week/i.test(heading.text)) throw notAWeek(heading);
  }
}

/** A figure among stage names means that its row has slid, as beside a web page's merged cell. */
function refuseSlidRow({ label, byWeek }: Line) {
  const cells = [...byWeek.values()];
  const figure = cells.find(({ text }) => isFigure(text));
  if (label && figure && isPhaseLabel(label.text) && cells.some(({ text }) => isName(text))) {
    throw faultAt(figure, OUT_OF_LINE);
  }
}

/** A closing "Flush" is the next week, or a phase would stay on its last feed through it. */
function weeksOn(weekLine: readonly Cell[]) {
  const weeks = weekLine.flatMap((cell): ChartWeek[] => {
    const week = readWeekText(cell.text);
    return week ? [{ ...week, cell }] : [];
  });
  const last = weeks.at(-1)!;
  const cell = weekLine[weekLine.indexOf(last.cell) + 1];
  if (!last.to || !cell || !/^(?:final )?flush(?:ing)?$/i.test(cell.text)) return weeks;
  return [...weeks, { ...last, from: last.to + 1, to: last.to + 1, cell }];
}

export function sortLines(table: Table): SortedTable {
  const { weekLine, otherLines, line, place } = table;
  const weeks = weeksOn(weekLine);
  const start = weeks[0]!.cell;
  const weekAt = new Map(weeks.map((week) => [week.cell[place], week]));
  const isBeside = (cell: Cell) => !weekAt.has(cell[place]);
  const corners = weekLine.filter(isBeside);
  const namePlace = findNamePlace(corners, otherLines.flat().filter(isBeside), table);
  if (weeks.every(({ from }, at) => from < (weeks[at - 1]?.from ?? Infinity))) weeks.reverse();

  const sorted: SortedTable = { weeks, corners, products: [], others: [] };
  for (const cells of otherLines) {
    const inWeeks = cells.filter((cell) => !isBeside(cell));
    const names = cells.filter((cell) => isBeside(cell) && canName(cell));
    const label =
      names.find((cell) => cell[place] === namePlace) ??
      names.find((cell) => cell[place] < start[place]);
    const read: Line = {
      label,
      byWeek: new Map(inWeeks.map((cell) => [weekAt.get(cell[place])!, cell])),
      beside: cells.filter((cell) => isBeside(cell) && cell !== label),
    };
    const figure = inWeeks.find(({ text }) => startsAsNumber(text));
    // Above the weeks stand only headings. To their left, a column of figures is a product.
    const isHeading = cells[0]![line] < start[line] && (line === 'row' || !figure);
    if (isHeading || !isProduct(read)) {
      refuseSlidRow(read);
      sorted.others.push(read);
    } else {
      if (!label || isDoseLabel(label.text)) throw faultAt(figure!, NO_NAME);
      refuseStrayDoses(
        read.beside.filter((cell) => cell[place] >= namePlace),
        corners,
        table,
      );
      sorted.products.push({ ...read, label });
    }
  }
  return sorted;
}
