// Says where each product's unit is written. The nearest statement holds, and equals must agree.
import { nameKey } from '@/rules/input/fields';
import { Refusal } from '@/utils/refusal';
import { cellName, faultAt, type Cell } from './cells';
import { disagree, unitLabel, type ChartUnit } from './chartUnits';
import type { Line, ProductLine, SortedTable } from './tableLines';
import { readUnit, UNKNOWN_UNIT, type UnitInText } from './unitText';
import { isName, isPhaseLabel, isReading, isWeekLabel } from './words';

type Statement = UnitInText & { cell: Cell };

const ASIDE = /=|\b(?:convert|divide|multiply|except)/i;
const IMPERIAL = /\b(?:imp|imperial|uk)\b/i;

const statementsIn = (cells: readonly Cell[]) =>
  cells
    .map((cell): Statement => ({ ...readUnit(cell.text), cell }))
    .filter(({ measure, water, problem }) => measure ?? water ?? problem);

const isGeneral = ({ followsNumber, cell }: Statement) => !followsNumber && !ASIDE.test(cell.text);

/** Fills what `known` lacks from statements of equal weight. */
function completed(known: ChartUnit, statements: readonly Statement[]): ChartUnit {
  if (known.measure && known.water) return known;
  const faulty = statements.find(({ problem }) => problem);
  if (faulty) throw faultAt(faulty.cell, faulty.problem!);

  function agreed<Half extends keyof ChartUnit>(half: Half) {
    const first = statements.find((statement) => statement[half]);
    const other = first && statements.find((next) => disagree({ [half]: first[half] }, next));
    if (!other) return first?.[half];
    throw new Refusal(
      `${cellName(first.cell)} and ${cellName(other.cell)} name different units. ` +
        'Put each product’s unit after its name, as in “Grow (ml/L)”.',
    );
  }
  return { measure: known.measure ?? agreed('measure'), water: known.water ?? agreed('water') };
}

/** By a footnote's mark, or by the first word of the product's name. */
function mentions({ cell }: Statement, { label }: ProductLine) {
  const mark = /^[*†‡]+/.exec(cell.text)?.[0];
  const wordsIn = (text: string) => nameKey(text).split(/[ ,.:;()*†‡]+/);
  return (
    (mark !== undefined && /[*†‡]+/.exec(label.text)?.[0] === mark) ||
    wordsIn(cell.text).includes(wordsIn(label.text).find(Boolean)!)
  );
}

/** The unit in a product's name or beside it. One that is not understood must not be passed over. */
function ownStatements({ label, beside }: ProductLine, unitHeadings: readonly Cell[]) {
  const isUnitCell = (cell: Cell) =>
    unitHeadings.some(({ row, column }) => row === cell.row || column === cell.column);
  const unknown = beside.find((cell) => isUnitCell(cell) && isName(cell.text));
  if (unknown) throw faultAt(unknown, UNKNOWN_UNIT);
  const inName = statementsIn([label]);
  if (inName[0]?.followsNumber && label.text.endsWith(')')) {
    throw faultAt(label, 'has a dose in its name. Keep only the unit, as in “Grow (ml/L)”.');
  }
  return [...inName, ...statementsIn(beside).filter(isGeneral)];
}

const headingCells = ({ label, byWeek, beside }: Line) =>
  label && isReading(label.text) && !isPhaseLabel(label.text)
    ? []
    : [...(label ? [label] : []), ...beside, ...byWeek.values()];

/** Gives a function that completes the unit of a product's cell, as far as the text goes. */
export function unitFinder(
  tables: readonly SortedTable[],
  notes: readonly Cell[],
  headings: readonly Cell[],
) {
  const products = tables.flatMap((table) => table.products);
  const lastRowOf = ({ label, byWeek }: ProductLine) =>
    [...byWeek.values()].at(-1)?.row ?? label.row;
  const lastRow = Math.max(...products.map(lastRowOf));
  const inNotes = statementsIn(notes).filter(isGeneral);
  const forAll = [
    ...inNotes.filter((note) => !products.some((product) => mentions(note, product))),
    ...statementsIn([
      ...headings,
      ...tables.flatMap(({ corners, weeks, others }) => [
        ...corners.filter(({ text }) => isWeekLabel(text) || !isReading(text)),
        ...weeks.map(({ cell }) => cell),
        ...others.flatMap(headingCells),
      ]),
    ]).filter(isGeneral),
  ];
  const unitHeadings = tables.flatMap(({ corners }) =>
    corners.filter(({ text }) => /^units?$/i.test(text)),
  );
  const imperialNote = notes.find(
    ({ text }) => IMPERIAL.test(text) && /\bgal/i.test(text) && !/\bUS\b/.test(text),
  );

  return (product: ProductLine) => {
    const end = lastRowOf(product);
    const levels = [
      ownStatements(product, unitHeadings),
      inNotes.filter((note) => mentions(note, product)),
      // A heading inside the table says nothing of the products above it.
      forAll.filter(({ cell }) => cell.row <= end || cell.row > lastRow),
    ];
    const known = new Map<string, ChartUnit>();
    return (own: ChartUnit) => {
      const unit = known.get(unitLabel(own)) ?? levels.reduce(completed, own);
      known.set(unitLabel(own), unit);
      if (imperialNote && unit.water?.per === 'gallon') {
        throw faultAt(
          imperialNote,
          'speaks of imperial gallons. Write the unit as ml/imp gal, or remove this.',
        );
      }
      return unit;
    };
  };
}
