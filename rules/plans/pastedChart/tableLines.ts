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
  isName,
  isNoDose,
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
const NPK = /^[\d.]+-[\d.]+-[\d.]+$/;

/** Where the names stand: under "Product", or else where the most different ones are. */
function findNamePlace(
  { otherLines, place }: Table,
  corners: Cell[],
  isBeside: (cell: Cell) => boolean,
) {
  const noted = new Set(corners.filter(isNoteLabel).map((cell) => cell[place]));
  const names = otherLines
    .flat()
    .filter((cell) => isBeside(cell) && !noted.has(cell[place]) && isName(cell.text));
  const labelled = corners.find(({ text }) => isProductLabel(text))?.[place];
  const [first] = [...groupBy(names, (cell) => cell[place])]
    .map(([at, cells]) => ({
      at,
      count:
        at === labelled ? names.length + 1 : new Set(cells.map(({ text }) => nameKey(text))).size,
    }))
    .sort((a, b) => b.count - a.count || a.at - b.at);
  return first?.at ?? 0;
}

const isNoteLabel = ({ text }: Cell) =>
  /^(?:notes?|comments?|remarks?|description|purpose)$/i.test(text);

function isProduct({ label, byWeek }: Line) {
  const texts = [...byWeek.values()].map(({ text }) => text).filter((text) => !isNoDose(text));
  if (label && isReading(label.text)) return false;
  if (!label || isDoseLabel(label.text)) return texts.some(startsAsNumber);
  // Other words where doses belong are refused later, by name.
  const isWording = (text: string) => isStageName(text) || /^(?:as|if|when) |^optional/i.test(text);
  return texts.some(startsAsNumber) || !texts.some(isWording);
}

export function sortLines(table: Table): SortedTable {
  const { weekLine, otherLines, line, place } = table;
  const weekAt = new Map<number, ChartWeek>();
  for (const cell of weekLine) {
    const week = readWeekText(cell.text);
    if (week) weekAt.set(cell[place], { ...week, cell });
  }
  const weeks = [...weekAt.values()];
  const start = weeks[0]!.cell;
  const isBeside = (cell: Cell) => !weekAt.has(cell[place]);
  const corners = weekLine.filter(isBeside);
  const namePlace = findNamePlace(table, corners, isBeside);

  function refuseStrayDose({ beside }: Line) {
    for (const cell of beside) {
      const { rest } = readUnit(cell.text);
      const isFigure = startsAsNumber(rest) && /[^0.,]/.test(rest) && !NPK.test(rest);
      if (!isFigure || cell[place] < namePlace) continue;
      const heading = corners.find((corner) => corner[place] === cell[place]);
      if (heading && !isReading(heading.text)) throw notAWeek(heading);
      if (heading && /\d/.test(heading.text)) throw notAWeek(heading);
      if (!heading) {
        throw faultAt(
          cell,
          'belongs to no week. Add its week, or look for a cell too many before it.',
        );
      }
    }
  }

  const sorted: SortedTable = { weeks, corners, products: [], others: [] };
  for (const cells of otherLines) {
    const names = cells.filter((cell) => isBeside(cell) && isName(cell.text));
    const label =
      cells.find((cell) => cell[place] === namePlace && readUnit(cell.text).rest !== '') ??
      names.find((cell) => cell[place] < start[place]);
    const read: Line = {
      label,
      byWeek: new Map(
        cells.flatMap((cell) => (isBeside(cell) ? [] : [[weekAt.get(cell[place])!, cell]])),
      ),
      beside: cells.filter((cell) => isBeside(cell) && cell !== label),
    };
    const figures = [...read.byWeek.values()].filter(({ text }) => startsAsNumber(text));
    // Above the weeks stand only headings. To their left, a column of figures is a product.
    const isHeading = cells[0]![line] < start[line] && (line === 'row' || figures.length === 0);
    if (isHeading || !isProduct(read)) sorted.others.push(read);
    else if (!label || isDoseLabel(label.text)) throw faultAt(figures[0]!, NO_NAME);
    else {
      refuseStrayDose(read);
      sorted.products.push({ ...read, label });
    }
  }
  return sorted;
}
