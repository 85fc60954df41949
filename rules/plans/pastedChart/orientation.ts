// Finds the weeks or stages, and with them the delimiter and the way that the chart runs.
import { groupBy } from '@/utils/lists';
import { Refusal } from '@/utils/refusal';
import { faultAt, possibleSplits, type Cell } from './cells';
import { splitAtSpaces } from './spacedText';
import { readWeekText } from './weekText';
import * as words from './words';

/** A line runs the way the weeks do, and a place is a step along it. */
export const ACROSS = { line: 'row', place: 'column' } as const;
export const DOWN = { line: 'column', place: 'row' } as const;
export type Way = typeof ACROSS | typeof DOWN;

const NOTHING = 'No weeks or stages were found. Head the rows or the columns Week 1 and so on.';

export const linesOf = (cells: readonly Cell[], { line }: Way) =>
  [...groupBy(cells, (cell) => cell[line]).values()].sort((a, b) => a[0]![line] - b[0]![line]);

export const hasFigure = (cells: readonly Cell[]) => cells.some(({ text }) => words.isFigure(text));

const weeksIn = (cells: readonly Cell[]) => cells.flatMap(({ text }) => readWeekText(text) ?? []);

/** Bare numbers count only where the line says that they are weeks. */
export function countWeeks(line: readonly Cell[]) {
  if (line.length < 2) return 0;
  const label = line.findIndex(({ text }) => words.isWeekLabel(text));
  if (label >= 0) return weeksIn(line.slice(label)).length;
  return weeksIn(line.filter(({ text }) => /[a-z]/i.test(text))).filter((w) => w.isWorded).length;
}

function countsUp(line: readonly Cell[]) {
  const weeks = weeksIn(line);
  const first = line.findIndex(({ text }) => readWeekText(text));
  return (
    weeks.some(({ from }) => from > 1) &&
    weeks.every(({ from }, at) => from === 1 || from - 1 === weeks[at - 1]?.to) &&
    !line.slice(0, first).some(({ text }) => words.isReading(text))
  );
}

const best = <Scored extends { score: number }>(all: readonly Scored[]) =>
  all.reduce((leader, next) => (next.score > leader.score ? next : leader));

function likeliestWeeks(rows: Cell[][], inTable: Cell[][]) {
  const [topRow] = inTable;
  const columns = linesOf(rows.flat(), DOWN);
  const numbers = rows.find((row) => weeksIn(row).length > 1) ?? topRow!;
  const [first] = numbers as [Cell];
  const hasNoName = readWeekText(first.text)
    ? inTable.some(([cell]) => cell!.column < first.column)
    : !words.isName(first.text) || words.isProductLabel(first.text);
  if (hasNoName && countsUp(numbers)) return { way: ACROSS, weekLine: numbers, score: 1 };

  // With no word for them, only the chart's first line can be weeks: 1, 2, 3 may be doses.
  const scored = (way: Way) => (weekLine: Cell[]) => {
    const weeks = countWeeks(weekLine);
    const isEdge = weekLine === topRow || weekLine === columns[0];
    const isLikelier = weeks > 0 ? !readWeekText(weekLine[0]!.text) : isEdge && countsUp(weekLine);
    return { way, weekLine, score: 2 * weeks + Number(isLikelier) };
  };
  return best([...rows.map(scored(ACROSS)), ...columns.map(scored(DOWN))]);
}

/** Names along both edges. Which are the stages is left open unless their words tell. */
function likeliestStages(rows: Cell[][], chosen: Way | undefined) {
  const body = rows.findIndex((row, at) => at > 0 && hasFigure(row) && !hasFigure(rows[at - 1]!));
  if (body < 0) return undefined;
  const top = rows.slice(0, body).reduce((a, b) => (b.length > a.length ? b : a));
  const side = rows.slice(body).map(([cell]) => cell!);
  // "Grow" and "Bloom" are bottles as often as stages.
  const stagesIn = (cells: Cell[]) =>
    cells.filter(({ text }) => words.isStageName(text) && !/^(?:grow|bloom)\b/i.test(text)).length;
  const { text } = top[0]!;
  const corner = Number(words.isProductLabel(text)) - Number(words.hasPhaseWord(text));
  const lead = stagesIn(top) - stagesIn(side) + corner;
  const way = chosen ?? (lead < 0 ? DOWN : ACROSS);
  return { way, weekLine: way === DOWN ? side : top, stages: { way: chosen || lead ? way : null } };
}

export function findWeeks(text: string, stagesRun: Way | undefined) {
  const lines = text.split(/\r\n|[\r\n\u2028\u2029]/);
  const spaced = /\S\t+\S|\|.*\|/.test(text) ? [] : [splitAtSpaces(lines)];
  const splits = [...possibleSplits(lines), ...spaced];
  const candidates = splits.flatMap((split) => {
    const rows = linesOf(split.cells, ACROSS);
    const inTable = rows.filter((row) => row.length > 1);
    if (inTable.length === 0) return [];
    const weeks = { ...likeliestWeeks(rows, inTable), stages: undefined };
    // A wrong delimiter splits few rows, and to it a whole one such as "Bloom;1" looks like a week.
    const isSplit = new Set(inTable.flat());
    const isReal = weeks.weekLine.some((cell) => isSplit.has(cell) && readWeekText(cell.text));
    const found = weeks.score > 0 && isReal ? weeks : likeliestStages(inTable, stagesRun);
    return found ? { ...split, ...found, top: inTable[0]![0]!, score: inTable.length } : [];
  });
  if (candidates.length === 0) {
    spaced[0]?.check();
    const date = splits.flatMap(({ cells }) => cells).find((cell) => words.isDate(cell.text));
    throw date ? faultAt(date, words.DATE_PROBLEM) : new Refusal(NOTHING);
  }
  const { check, top, ...found } = best(candidates);
  check((found.weekLine.find((c) => found.way === ACROSS || words.isWeekLabel(c.text)) ?? top).row);
  return found;
}
