// Finds the weeks, and with them the delimiter and the way that the chart runs.
import { groupBy } from '@/utils/lists';
import { Refusal } from '@/utils/refusal';
import { faultAt, possibleSplits, type Cell } from './cells';
import { readWeekText } from './weekText';
import { DATE_PROBLEM, isDate, isReading, isWeekLabel } from './words';

/** A line runs the way the weeks do, and a place is a step along it. */
export interface Orientation {
  line: 'row' | 'column';
  place: 'row' | 'column';
}

export const WEEKS_ACROSS: Orientation = { line: 'row', place: 'column' };
export const WEEKS_DOWN: Orientation = { line: 'column', place: 'row' };

export const linesOf = (cells: readonly Cell[], { line }: Orientation) =>
  [...groupBy(cells, (cell) => cell[line]).values()].sort((a, b) => a[0]![line] - b[0]![line]);

/** Bare numbers count only where the line says that they are weeks. */
export function countWeeks(line: readonly Cell[]) {
  const first = line.findIndex(({ text }) => isWeekLabel(text) || readWeekText(text)?.isWorded);
  if (first < 0 || line.length < 2) return 0;
  return line.slice(first).filter(({ text }) => readWeekText(text)).length;
}

/** The chart's first line needs no such word if it counts 1, 2, 3 under no other name. */
function isBareWeeks(line: readonly Cell[]) {
  const weeks = line.flatMap(({ text }) => readWeekText(text) ?? []);
  const countsUp = weeks.every(({ from }, at) => from === 1 || from - 1 === weeks[at - 1]?.to);
  return countsUp && weeks.some(({ from }) => from > 1) && !isReading(line[0]!.text);
}

const best = <Scored extends { score: number }>(all: readonly Scored[]) =>
  all.reduce((leader, next) => (next.score > leader.score ? next : leader));

/** The likeliest line of weeks each way. A line with a name for its weeks beats one without. */
function candidatesIn(cells: Cell[]) {
  const inTable = linesOf(cells, WEEKS_ACROSS)
    .filter((row) => row.length > 1)
    .flat();
  if (inTable.length === 0) return [];
  // "Week" alone above a row of numbers spans them, and does not head the column that it is in.
  const isInTable = new Set(inTable);
  const counted = cells.filter((cell) => isInTable.has(cell) || cell.column === 1);

  return [WEEKS_ACROSS, WEEKS_DOWN].flatMap((orientation) => {
    const edge = linesOf(inTable, orientation)[0]!;
    const named = linesOf(counted, orientation).map((weekLine) => {
      const weeks = countWeeks(weekLine);
      const hasCorner = weeks > 0 && !readWeekText(weekLine[0]!.text);
      return { orientation, weekLine, score: 2 * weeks + Number(hasCorner) };
    });
    return [best(named), { orientation, weekLine: edge, score: Number(isBareWeeks(edge)) }];
  });
}

export const notAWeek = (cell: Cell) =>
  faultAt(
    cell,
    isDate(cell.text)
      ? DATE_PROBLEM
      : 'is not a week. Write one as 3, Week 3 or 3-4, or remove it with its figures.',
  );

function noWeeksIn(cells: readonly Cell[]) {
  const label = cells.find(({ text }) => isWeekLabel(text));
  const suspect = cells.find(
    ({ text, row, column }) =>
      isDate(text) || (/\d/.test(text) && (row === label?.row || column === label?.column)),
  );
  return suspect
    ? notAWeek(suspect)
    : new Refusal('No weeks were found. Head the rows or the columns Week 1, Week 2 and so on.');
}

export function findWeeks(text: string) {
  const candidates = possibleSplits(text).flatMap((split) =>
    candidatesIn(split.cells).map((candidate) => ({ ...split, ...candidate })),
  );
  if (candidates.length === 0) {
    throw new Refusal(
      'No columns were found. Put a tab, a comma, a semicolon or a bar (|) between the cells.',
    );
  }
  const found = best(candidates);
  if (found.openQuoteRow) {
    throw new Refusal(`Row ${found.openQuoteRow} has a stray quotation mark ("). Remove it.`);
  }
  if (found.score === 0) throw noWeeksIn(found.cells);
  return found;
}
