import type { NumberMarks } from '@/rules/input/numberText';
import { parseNumber } from '@/rules/input/parseNumber';
import { Refusal } from '@/utils/refusal';
import { faultAt, type Cell } from './cells';
import { disagree, firstOf } from './chartUnits';
import { unitsIn, UNKNOWN_UNIT, withoutUnits, type UnitWords } from './unitText';
import { DATE_PROBLEM, isDate, isNoDose } from './words';

/** A dose as the chart prints it, with as much of its unit as the cell says. */
export interface ChartDose extends UnitWords {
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
const SPOON_FRACTION = /(?:^| )(?:1 ?\/ ?[2348]|2 ?\/ ?3|3 ?\/ ?4|[357] ?\/ ?8)$/;

/** Undefined for no dose. */
export function readDoseCell(cell: Cell, marks: NumberMarks): ChartDose | undefined {
  if (cell.fault) throw new Refusal(cell.fault);
  if (cell.text.length > MOST_CHARACTERS) throw faultAt(cell, NOT_A_DOSE);
  // "1-1/2" is one and a half.
  const text = cell.text.replace(/ ?[*†‡]+$/, '').replace(/^([1-9]\d?)-(?=\d\/\d\b|[¼-¾])/, '$1 ');
  if (isNoDose(text)) return undefined;
  if (isDate(text)) throw faultAt(cell, DATE_PROBLEM);

  const [, low = '', afterLow = '', high, afterHigh = ''] =
    RANGE.exec(text) ?? SINGLE.exec(text) ?? [];
  const endings = [afterLow.trim(), afterHigh.trim()];
  const units = endings.flatMap((ending) => unitsIn(ending, marks));
  if (units.some(({ problem }) => problem === 'unknown')) throw faultAt(cell, UNKNOWN_UNIT);
  const numberIn = (end: string) =>
    end.includes('/') && !SPOON_FRACTION.test(end) ? undefined : parseNumber(end, marks).value;
  const amount = numberIn(low);
  const top = high ? numberIn(high.trim()) : amount;
  if (amount === undefined || top === undefined || endings.some(withoutUnits) || disagree(units)) {
    throw faultAt(cell, NOT_A_DOSE);
  }
  if (top < amount) throw faultAt(cell, 'is not a range from low to high. Write one number.');
  const problem = units.find((unit) => unit.problem)?.problem;
  return top === 0
    ? undefined
    : { ...firstOf(...units), problem, amount, isRange: Boolean(high), cell };
}
