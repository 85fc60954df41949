// Finds the weeks, and with them the delimiter and the way that the chart runs.
import { groupBy } from '@/utils/lists';
import { Refusal } from '@/utils/refusal';
import { faultAt, possibleSplits, refuseBadSplit, type Cell } from './cells';
import { readWeekText } from './weekText';
import { DATE_PROBLEM, isDate, isName, isProductLabel, isReading, isWeekLabel } from './words';

/** A line runs the way the weeks do, and a place is a step along it. */
export interface Orientation {
  line: 'row' | 'column';
  place: 'row' | 'column';
}

export const WEEKS_ACROSS: Orientation = { line: 'row', place: 'column' };
export const WEEKS_DOWN: Orientation = { line: 'column', place: 'row' };

export const linesOf = (cells: readonly Cell[], { line }: Orientation) =>
  [...groupBy(cells, (cell) => cell[line]).values()].sort((a, b) => a[0]![line] - b[0]![line]);

const weeksIn = (cells: readonly Cell[]) => cells.flatMap(({ text }) => readWeekText(text) ?? []);

/** Bare numbers count only where the line says that they are weeks. */
export function countWeeks(line: readonly Cell[]) {
  if (line.length < 2) return 0;
  const label = line.findIndex(({ text }) => isWeekLabel(text));
  if (label >= 0) return weeksIn(line.slice(label)).length;
  const worded = line.filter(({ text }) => /[a-z]/i.test(text));
  return weeksIn(worded).filter(({ isWorded }) => isWorded).length;
}

function countsUp(line: readonly Cell[]) {
  const weeks = weeksIn(line);
  return (
    weeks.some(({ from }) => from > 1) &&
    weeks.every(({ from }, at) => from === 1 || from - 1 === weeks[at - 1]?.to) &&
    !line
      .slice(
        0,
        line.findIndex(({ text }) => readWeekText(text)),
      )
      .some(({ text }) => isReading(text))
  );
}

/** "Week" in a merged cell above 1, 2, 3 does not head the column that it stands in. */
function isSpannedByLabel(numbers: readonly Cell[], above: readonly Cell[] = []) {
  const label = above.findLast(({ text }) => isWeekLabel(text) || !isReading(text));
  if (!label || !isWeekLabel(label.text)) return false;
  return weeksIn(numbers.filter(({ column }) => column >= label.column)).length > 1;
}

const best = <Scored extends { score: number }>(all: readonly Scored[]) =>
  all.reduce((leader, next) => (next.score > leader.score ? next : leader));

function likeliestLine(rows: Cell[][], topRow: Cell[]) {
  const columns = linesOf(rows.flat(), WEEKS_DOWN);
  const numbers = rows.find((row) => weeksIn(row).length > 1) ?? topRow;
  if (isSpannedByLabel(numbers, rows[rows.indexOf(numbers) - 1]) && countsUp(numbers)) {
    return { orientation: WEEKS_ACROSS, weekLine: numbers, score: 2 * numbers.length };
  }

  // With no word for them, only the chart's first line can be weeks: 1, 2, 3 may be doses.
  const { text, column } = numbers[0]!;
  const hasNoName = readWeekText(text) ? column > 1 : !isName(text) || isProductLabel(text);
  const edges = [numbers === topRow || hasNoName ? numbers : undefined, columns[0]];
  const scored = (orientation: Orientation) => (weekLine: Cell[]) => {
    const weeks = countWeeks(weekLine);
    const isLikelier =
      weeks > 0 ? !readWeekText(weekLine[0]!.text) : edges.includes(weekLine) && countsUp(weekLine);
    return { orientation, weekLine, score: 2 * weeks + Number(isLikelier) };
  };
  return best([...rows.map(scored(WEEKS_ACROSS)), ...columns.map(scored(WEEKS_DOWN))]);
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

// As copied from a PDF. Its empty cells are gone, so no dose could be given its week.
const SPACED_WEEKS = /\b(?:week|wk) ?\d+(?: {1,40}(?:(?:week|wk) ?)?\d+){2}/i;

export function findWeeks(text: string) {
  const candidates = possibleSplits(text).flatMap((split) => {
    const rows = linesOf(split.cells, WEEKS_ACROSS);
    const tableRows = rows.filter((row) => row.length > 1);
    const [topRow] = tableRows;
    if (!topRow) return [];
    const { score, ...line } = likeliestLine(rows, topRow);
    // A wrong delimiter splits few rows, and to it a whole one such as "Bloom;1" looks like a week.
    const isSplit = new Set(tableRows.flat());
    const isReal = line.weekLine.some((cell) => isSplit.has(cell) && readWeekText(cell.text));
    return [{ ...split, ...line, topRow, score: score > 0 && isReal ? tableRows.length : 0 }];
  });
  if (candidates.length === 0 || SPACED_WEEKS.test(text)) {
    throw new Refusal(
      'No columns were found. Put a tab, a comma, a semicolon or a bar (|) between the cells.',
    );
  }
  const { cells, parsed, topRow, orientation, weekLine, score } = best(candidates);
  if (score === 0) throw noWeeksIn(cells);
  const inHeader = weekLine.find((cell) => orientation === WEEKS_ACROSS || isWeekLabel(cell.text));
  refuseBadSplit(parsed, (inHeader ?? topRow[0]!).row);
  return { cells, orientation, weekLine };
}
