// Tells a table's weeks from the cells beside them, and its lines of figures from its headings.
import { nameKey } from '@/rules/input/fields';
import { groupBy } from '@/utils/lists';
import { faultAt, type Cell } from './cells';
import { hasFigure } from './orientation';
import type { Table } from './tables';
import { readWeekText, type WeekInText } from './weekText';
import * as words from './words';

/** A stage is a whole phase, of no stated length. */
export type ChartWeek = WeekInText & { cell: Cell; isStage?: boolean };

export interface Line {
  cells: Cell[];
  label: Cell | undefined;
  byWeek: Map<ChartWeek, Cell>;
  /** Cells beside the weeks, such as a unit or a note. */
  beside: Cell[];
}

export type SortedTable = ReturnType<typeof sortLines>;

const NOT_A_WEEK = 'is not a week. Write one as 3, Week 3 or 3-4, or remove it with its figures.';
const SLID = 'belongs to no week or product. Look for a cell too many or too few in its row.';
const STAGE = { from: 1, to: null, isWorded: true, remark: '', isStage: true };

/** Where the names stand: under "Product", or else where the most different ones are. */
function findNamePlace({ weekLine, otherLines, place }: Table) {
  const inWeeks = new Set(weekLine.flatMap((cell) => (readWeekText(cell.text) ? cell[place] : [])));
  const names = otherLines.flat().filter((c) => !inWeeks.has(c[place]) && words.isName(c.text));
  const labelled = weekLine.find(({ text }) => words.isProductLabel(text))?.[place];
  const sizeOf = ([at, cells]: [number, Cell[]]) =>
    at === labelled ? Infinity : new Set(cells.map(({ text }) => nameKey(text))).size;
  const places = [...groupBy(names, (cell) => cell[place])];
  return places.sort((a, b) => sizeOf(b) - sizeOf(a) || a[0] - b[0])[0]?.[0] ?? 0;
}

/** Any other heading over figures is a stage, but for a total and the like. */
function weeksOn({ weekLine, otherLines, place }: Table, namePlace: number) {
  const under = groupBy(otherLines.flat(), (cell) => cell[place]);
  const weeks: ChartWeek[] = [];
  for (const cell of weekLine) {
    const [{ text }, last, week] = [cell, weeks.at(-1), readWeekText(cell.text)];
    const isStage = words.hasStageWord(text) || words.hasPhaseWord(text);
    const isFed = hasFigure(under.get(cell[place]) ?? []);
    if (week) weeks.push({ ...week, cell });
    else if (last?.to && /^(?:final )?flush(?:ing)?$/i.test(text)) {
      // It is the next week, or a phase would stay on its last feed through it.
      weeks.push({ ...last, from: last.to + 1, to: last.to + 1, cell });
    } else if (cell[place] > namePlace && (isFed || (isStage && last?.isStage))) {
      if (words.isDate(text)) throw faultAt(cell, words.DATE_PROBLEM);
      if (!isStage && /\d/.test(text.replace(/\(.*\)/, ''))) throw faultAt(cell, NOT_A_WEEK);
      if (isStage || words.canHead(text)) weeks.push({ ...STAGE, phase: text, cell });
    }
  }
  const isReversed = weeks.every(({ from }, at) => from < (weeks[at - 1]?.from ?? Infinity));
  return isReversed ? weeks.reverse() : weeks;
}

export function sortLines(table: Table) {
  const { weekLine, otherLines, line, place } = table;
  const namePlace = findNamePlace(table);
  const weeks = weeksOn(table, namePlace);
  const weekAt = new Map(weeks.map((week) => [week.cell[place], week]));
  const isBeside = (cell: Cell) => !weekAt.has(cell[place]);
  const start = Math.min(...weekAt.keys());
  const corners = weekLine.filter(isBeside);
  const [figureLines, others]: [Line[], Line[]] = [[], []];

  for (const cells of otherLines) {
    const inWeeks = cells.filter((cell) => !isBeside(cell));
    const names = cells.filter((cell) => isBeside(cell) && words.isName(cell.text));
    const label = names.find((c) => c[place] === namePlace) ?? names.find((c) => c[place] < start);
    const beside = cells.filter((cell) => isBeside(cell) && cell !== label);
    const byWeek = new Map(inWeeks.map((cell) => [weekAt.get(cell[place])!, cell]));
    // Above the weeks stand only headings.
    const isHeading = line === 'row' && cells[0]!.row < weekLine[0]!.row;
    (hasFigure(inWeeks) && !isHeading ? figureLines : others).push({
      cells,
      label,
      byWeek,
      beside,
    });
    if (isHeading || words.isReading(label?.text ?? '')) continue;

    // A figure among stages' names, or under no heading, has slid, as beside a merged cell.
    const isOfStages =
      words.hasPhaseWord(label?.text ?? '') &&
      inWeeks.some((c) => words.isName(c.text) && !words.isFigure(c.text));
    const unheaded = beside.filter(
      (c) => c[place] > namePlace && !corners.some((h) => h[place] === c[place]),
    );
    const slid = [...(isOfStages ? inWeeks : []), ...unheaded].find((c) => words.isFigure(c.text));
    if (slid) throw faultAt(slid, SLID);
  }
  return { weeks, corners, figureLines, others };
}
