// Makers often print a table for each phase. This parts them, and the loose text around them.
import { faultAt, type Cell } from './cells';
import { ACROSS, countWeeks, DOWN, findWeeks, hasFigure, linesOf, type Way } from './orientation';
import { readWeekText } from './weekText';
import { hasPhaseWord, isName, isNoDose, isStageName, isWeekLabel } from './words';

export type Table = Way & { weekLine: Cell[]; otherLines: Cell[][] };
type RowTest = (row: Cell[]) => boolean;

/** A header that follows a body starts a table, and takes along the rows between them. */
function splitRows(rows: readonly Cell[][], isHeader: RowTest, isBody: RowTest) {
  const starts = [0];
  let afterBody: number | undefined;
  let hasHeader = false;
  rows.forEach((row, index) => {
    if (isHeader(row)) {
      if (afterBody) starts.push(afterBody);
      [hasHeader, afterBody] = [true, undefined];
    } else if (hasHeader && isBody(row)) afterBody = index + 1;
  });
  return starts.map((start, index) => rows.slice(start, starts[index + 1]));
}

/** Copying often trims the empty corner cell, which leaves the first week above the names. */
function withCorner(weekLine: Cell[], otherLines: readonly Cell[][]) {
  const first = weekLine[0]!;
  const isShort = otherLines.some((line) => line.length > weekLine.length);
  const isAboveNames =
    (readWeekText(first.text) ?? (isShort && isStageName(first.text))) &&
    otherLines.some(([cell]) => cell!.row > first.row && cell!.column === 1 && isName(cell!.text));
  return first.column === 1 && isAboveNames
    ? weekLine.map((cell) => ({ ...cell, column: cell.column + 1 }))
    : weekLine;
}

function tablesAcross(rows: readonly Cell[][], firstWeek: Cell) {
  const hasWeeks: RowTest = (row) => row.includes(firstWeek) || 2 * countWeeks(row) >= row.length;
  const isBody: RowTest = (row) => hasFigure(row) || row.some(({ text }) => isNoDose(text));
  const stagesIn = (row: Cell[]) => new Set(row.map(({ text }) => text).filter(isStageName)).size;
  const isHeader: RowTest = (row) =>
    hasWeeks(row) || (!hasFigure(row) && !hasPhaseWord(row[0]!.text) && stagesIn(row.slice(1)) > 1);
  return splitRows(rows, isHeader, isBody).map((lines): Table => {
    const headers = lines.filter(lines.some(hasWeeks) ? hasWeeks : isHeader);
    const weekLine = headers.reduce((a, b) => (b.length > a.length + 1 ? b : a));
    const otherLines = lines.filter((line) => line !== weekLine);
    return { ...ACROSS, weekLine: withCorner(weekLine, otherLines), otherLines };
  });
}

/** Down the page, a trimmed corner cannot be told from a column with no heading. */
function refuseLostCorner([header = [], ...body]: readonly Cell[][], weekColumn: number) {
  const corner = header[0]!;
  const width = header.at(-1)!.column;
  const isShort = body.some((row) => row.at(-1)!.column > width);
  if (isShort && corner.column === weekColumn && isName(corner.text) && !isWeekLabel(corner.text)) {
    throw faultAt(corner, 'stands above the weeks. Start its row with a cell that says “Week”.');
  }
}

function tablesDown(rows: readonly Cell[][], isWeek: (cell: Cell) => boolean) {
  const lastWeek = rows.flat().findLast(isWeek)!;
  const isInWeekLine = (cell: Cell) => cell.column === lastWeek.column;
  const isBody: RowTest = (row) => row.some(isWeek);
  const isHeader: RowTest = (row) =>
    row[0]!.row < lastWeek.row &&
    !isBody(row) &&
    !hasFigure(row) &&
    (row.some((cell) => isInWeekLine(cell) && isWeekLabel(cell.text)) ||
      row.filter((cell) => !isInWeekLine(cell) && isName(cell.text)).length > 1);
  return splitRows(rows, isHeader, isBody).map((part): Table => {
    const firstBody = part.findIndex(isBody);
    if (firstBody > 0) refuseLostCorner(part.slice(firstBody - 1), lastWeek.column);
    const lines = linesOf(part.flat(), DOWN);
    const weekLine = lines.find(([cell]) => isInWeekLine(cell!))!;
    return { ...DOWN, weekLine, otherLines: lines.filter((line) => line !== weekLine) };
  });
}

/** A caption has a row to itself: a title, a phase's heading or a footnote. */
export function findTables(text: string, stagesRun: Way | undefined) {
  const { cells, way, weekLine, stages } = findWeeks(text, stagesRun);
  const isDown = way === DOWN;
  const rows = linesOf(cells, ACROSS);
  const label = weekLine.findIndex((cell) => isWeekLabel(cell.text));
  const inBody = new Set(rows.filter(hasFigure).flat());
  const weeks = weekLine.filter((cell, at) =>
    stages ? (isDown ? inBody.has(cell) : at > 0) : readWeekText(cell.text),
  );
  const firstWeek = weeks.find((cell) => weekLine.indexOf(cell) > label) ?? weeks[0]!;
  const weeksDown = new Set(isDown ? weeks.slice(weeks.indexOf(firstWeek)) : []);
  const isCaption = ([cell, second]: Cell[]) =>
    !second &&
    !weeksDown.has(cell!) &&
    (cell!.column < Math.max(2, firstWeek.column + Number(isDown)) ||
      (isDown && cell!.row > weekLine[0]!.row && isStageName(cell!.text)));

  const inTables = rows.filter((row) => !isCaption(row));
  return {
    stages,
    captions: rows.filter(isCaption).flat(),
    tables: isDown
      ? tablesDown(inTables, (cell) => weeksDown.has(cell))
      : tablesAcross(inTables, firstWeek),
  };
}
