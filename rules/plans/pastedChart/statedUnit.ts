// The chart's own unit is the one written outside its lines, if that is the only one.
import type { NumberMarks } from '@/rules/input/numberText';
import { faultAt, type Cell } from './cells';
import { disagree, firstOf } from './chartUnits';
import type { SortedTable } from './tableLines';
import { unitsIn, UNKNOWN_UNIT } from './unitText';
import { isReading, isWeekLabel } from './words';

const ASIDE = /^[*†‡]|=|\b(?:convert|divide|multiply|except)/i;

const isOfDoses = (cell?: Cell) => !cell || isWeekLabel(cell.text) || !isReading(cell.text);

/** A unit in `forSome` may be for only some lines, so it is quoted and never taken. */
export function findUnit(
  tables: SortedTable[],
  forAll: Cell[],
  forSome: Cell[],
  marks: NumberMarks,
) {
  const headings = tables.flatMap(({ corners, weeks, others }) => [
    ...[...corners, ...weeks.map(({ cell }) => cell)].filter(isOfDoses),
    ...others.filter(({ label }) => isOfDoses(label)).flatMap(({ cells }) => cells),
  ]);
  const lines = tables.flatMap(({ figureLines }) => figureLines.filter((l) => isOfDoses(l.label)));
  const unsure = new Set([...forSome, ...lines.flatMap(({ beside }) => beside)]);
  const said = [...forAll, ...headings, ...unsure]
    .sort((a, b) => a.row - b.row)
    .flatMap((cell) => unitsIn(cell.text, marks).map((unit) => ({ ...unit, cell })));
  const sure = said.filter(
    ({ cell, isVolume, hasAmount }) =>
      !isVolume && !hasAmount && !unsure.has(cell) && !ASIDE.test(cell.text),
  );
  if (sure[0] && said.every(({ problem }) => problem === 'unknown')) {
    throw faultAt(sure[0].cell, UNKNOWN_UNIT);
  }
  const isClear = !disagree(said) && !said.some(({ problem }) => problem);
  return { said, unit: isClear ? firstOf(...sure) : {} };
}
