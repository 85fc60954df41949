import { parseNumber } from '@/rules/input/parseNumber';
import { faultAt, type Cell } from './cells';
import { disagree, type ChartUnit } from './chartUnits';
import { readUnit } from './unitText';
import { DATE_PROBLEM, isDate, isNoDose } from './words';

/** A dose as the chart prints it. */
export interface ChartDose extends ChartUnit {
  amount: number;
  isRange: boolean;
  cell: Cell;
}

const MOST_CHARACTERS = 60;
const NUMBER = '([\\d.,/⁄ ]*[\\d¼-¾⅐-⅞])';
const RANGE = new RegExp(`^${NUMBER}(\\D*?) ?(?:[-‐-―−~]|to) ?${NUMBER}(.*)$`, 'i');
const SINGLE = new RegExp(`^${NUMBER}(.*)$`);
const NOT_A_DOSE = 'is not a dose. Write a number such as 2.5, or a dash for none.';
// Any other, such as 4/5, is more likely two doses.
const SPOON_FRACTION = /(?:^| )(?:1 ?\/ ?(?:[2-8]|16|32)|2 ?\/ ?3|3 ?\/ ?4|[357] ?\/ ?8)$/;
const MAY_BE_THOUSANDS = /^[1-9]\d{0,2}([.,])\d{3}$/;
const MOST_LITRES_IN_A_GALLON = 5;

/** The decimal marks that a chart shows beyond doubt. It was not typed on this device. */
export const decimalMarksIn = (cells: readonly Cell[]) =>
  new Set(cells.flatMap(({ text }) => /[.,](?!\d{3}\b)(?=\d)|(?<=\b0)[.,]/.exec(text) ?? []));

function readAmount(text: string, cell: Cell, { water }: ChartUnit, marks: ReadonlySet<string>) {
  if (text.includes('/') && !SPOON_FRACTION.test(text)) throw faultAt(cell, NOT_A_DOSE);
  let decimal = /[.,](?=\d*$)/.exec(text)?.[0] ?? '.';
  const otherMark = () => (decimal === '.' ? ',' : '.');
  if (MAY_BE_THOUSANDS.test(text)) {
    // Only a tank takes a thousand of anything.
    const isTank = (water?.litres ?? 1) > MOST_LITRES_IN_A_GALLON;
    const isForeign = marks.size > 0 && !marks.has(decimal);
    if (isTank ? marks.size !== 1 : isForeign) {
      const [whole, part] = [text.replace(decimal, ''), `${text}0`];
      throw faultAt(cell, `can be read two ways. Write ${whole} or ${part}, whichever is meant.`);
    }
    if (isForeign) decimal = otherMark();
  }
  const { value } = parseNumber(text, { decimal, group: otherMark() });
  if (value === undefined) throw faultAt(cell, NOT_A_DOSE);
  return value;
}

/** Undefined for no dose. `complete` adds what the chart says elsewhere to the cell's own unit. */
export function readDoseCell(
  cell: Cell,
  marks: ReadonlySet<string>,
  complete: (own: ChartUnit) => ChartUnit,
): ChartDose | undefined {
  if (cell.text.length > MOST_CHARACTERS) throw faultAt(cell, NOT_A_DOSE);
  const text = cell.text.replace(/ ?[*†‡]+$/, '');
  if (isNoDose(text)) return undefined;
  if (isDate(text)) throw faultAt(cell, DATE_PROBLEM);

  const [, low, afterLow = '', high, afterHigh = ''] = RANGE.exec(text) ?? SINGLE.exec(text) ?? [];
  const [first, last] = [readUnit(afterLow.trim()), readUnit(afterHigh.trim())];
  const problem = first.problem ?? last.problem;
  if (!low || problem || first.rest || last.rest || disagree(first, last)) {
    throw faultAt(cell, problem ?? NOT_A_DOSE);
  }
  const unit = complete({
    measure: last.measure ?? first.measure,
    water: last.water ?? first.water,
  });
  const amount = readAmount(low, cell, unit, marks);
  // "1-1/2" is one and a half in the US.
  if (high && readAmount(high.trim(), cell, unit, marks) < amount) {
    throw faultAt(cell, 'is not a range from low to high. Write one number, such as 1.5.');
  }
  return amount === 0 && !high ? undefined : { ...unit, amount, isRange: Boolean(high), cell };
}
