import type { Checked } from '@/rules/input/checked';
import { readDose } from '@/rules/input/fields';
import { fieldText, type NumberMarks } from '@/rules/input/numberText';
import { parseNumber } from '@/rules/input/parseNumber';
import { doseLabel, doseSize, type DosesPer, type Measure } from './doseUnits';

/** How a plan's doses are typed and shown. */
export interface DoseNotation extends NumberMarks {
  per: DosesPer;
}

export const doseFieldText = (dosePerL: number, measure: Measure, notation: DoseNotation) =>
  fieldText(dosePerL / doseSize(measure, notation.per), notation);

/** A typed dose as it is stored, per litre. */
export const readGivenDose = (
  text: string,
  measure: Measure,
  notation: DoseNotation,
): Checked<number> =>
  text.trim()
    ? readDose(
        { text },
        notation,
        doseLabel(measure, notation.per),
        doseSize(measure, notation.per),
      )
    : { error: `Enter how much goes in a ${notation.per}.` };

/** In the chart, nothing, a dash and 0 all mean no dose. */
export const readCellDose: typeof readGivenDose = (text, measure, notation) =>
  /^[-–—]?$/.test(text.trim()) || parseNumber(text, notation).value === 0
    ? { value: 0 }
    : readGivenDose(text, measure, notation);
