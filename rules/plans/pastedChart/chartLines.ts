// Reads each line of figures: its name, its doses, and what it says of its own unit.
import { nameKey, readName } from '@/rules/input/fields';
import type { NumberMarks } from '@/rules/input/numberText';
import { attempt } from '@/utils/refusal';
import { faultAt, shortened, type Cell } from './cells';
import { disagree, firstOf } from './chartUnits';
import { readDoseCell, type ChartDose } from './doseCell';
import type { ChartWeek, Line, SortedTable } from './tableLines';
import { unitsIn, UNKNOWN_UNIT, withoutUnits, type UnitWords } from './unitText';
import { isName, isProductLabel, isReading } from './words';

export type ChartLine = ReturnType<typeof readLine>;

const NO_NAME = 'has no product’s name. Give each product a row or a column, headed by its name.';
const MARK = /[*†‡]+/;

/** A note below is for the line whose mark it has, or whose first word. */
export function isNoteFor(note: Cell, { label }: Line) {
  const wordsIn = (text: string) => nameKey(text).split(/[ ,.:;()*†‡]+/);
  if (!label || isReading(label.text)) return false;
  return MARK.test(note.text[0]!)
    ? MARK.exec(label.text)?.[0] === MARK.exec(note.text)![0]
    : wordsIn(note.text).includes(wordsIn(label.text).find(Boolean)!);
}

function readDoses({ label, byWeek, beside }: Line, table: SortedTable, marks: NumberMarks) {
  if (!label || isProductLabel(label.text)) throw faultAt([...byWeek.values()][0]!, NO_NAME);
  const { error } = readName(withoutUnits(label.text));
  if (error) throw faultAt(label, `cannot be a product’s name. ${error}`);
  const head = table.corners.find(({ text }) => /^units?$/i.test(text));
  const unknown = [label, ...beside].find((cell) =>
    cell === label || !isName(cell.text)
      ? unitsIn(cell.text, marks).some(({ problem }) => problem === 'unknown')
      : cell.row === head?.row || cell.column === head?.column,
  );
  if (unknown) throw faultAt(unknown, UNKNOWN_UNIT);
  const doses = [...byWeek].map(([week, cell]) => [week, readDoseCell(cell, marks)] as const);
  return new Map(doses.filter((entry): entry is [ChartWeek, ChartDose] => Boolean(entry[1])));
}

/** `notes` stand below the chart and name a unit. */
export function readLine(line: Line, table: SortedTable, notes: Cell[], marks: NumberMarks) {
  const label = line.label?.text ?? '';
  const own = [label, ...line.beside.map(({ text }) => text).filter((text) => !isName(text))];
  const units = own.flatMap((text) => unitsIn(text, marks));
  const read = attempt(() => readDoses(line, table, marks));
  const doses = read.value ?? new Map<ChartWeek, ChartDose>();
  const unit = firstOf(...units);
  const isWhole = unit.measure && unit.water;
  const isOdd = (u: UnitWords) => u.problem ?? (u.isVolume || (u.hasAmount && label.endsWith(')')));
  const doubt =
    (disagree(units) || units.some(isOdd) ? own.join(' ') : undefined) ??
    [...doses.values()].find(({ problem }) => problem)?.cell.text ??
    notes.find((note) => isNoteFor(note, line))?.text;
  return {
    name: withoutUnits(label).replace(/ ?[*†‡:]{1,3}$/, '') || 'No name',
    isTicked: Boolean(isWhole && !/total|sum/i.test(label)) || !isReading(label),
    unit,
    doses,
    /** Words that leave its unit open, so that only the grower can give it. */
    doubt: doubt && shortened(doubt),
    /** It stands in the way only while the line is ticked. */
    fault: read.error,
  };
}
