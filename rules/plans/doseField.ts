import type { Checked } from '@/rules/input/checked';
import { LIMITS } from '@/rules/input/limits';
import {
  fieldText,
  numberText,
  withoutFloatNoise,
  type NumberMarks,
} from '@/rules/input/numberText';
import { parseNumber } from '@/rules/input/parseNumber';
import { doseLabel, doseSize, type DosesPer, type Measure } from './doseUnits';

/** How a plan's doses are typed and shown. */
export interface DoseNotation extends NumberMarks {
  per: DosesPer;
}

export const doseFieldText = (dosePerL: number, measure: Measure, notation: DoseNotation) =>
  fieldText(dosePerL / doseSize(measure, notation.per), notation);

export function mostDoseText(measure: Measure, notation: DoseNotation) {
  const most = Math.floor(LIMITS.dosePerL / doseSize(measure, notation.per));
  return `${numberText(most, notation)} ${doseLabel(measure, notation.per)}`;
}

/** A typed dose as it is stored, per litre. Nothing, a dash and 0 all read as 0. */
export function readDoseOrNone(
  text: string,
  measure: Measure,
  notation: DoseNotation,
): Checked<number> {
  if (/^[-–—]?$/.test(text.trim())) return { value: 0 };
  const typed = parseNumber(text, notation, doseLabel(measure, notation.per));
  if (typed.error !== undefined) return typed;
  const value = withoutFloatNoise(typed.value * doseSize(measure, notation.per));
  return value <= LIMITS.dosePerL
    ? { value }
    : { error: `Enter at most ${mostDoseText(measure, notation)}.` };
}

export function readGivenDose(text: string, measure: Measure, notation: DoseNotation) {
  const dose = readDoseOrNone(text, measure, notation);
  const none: Checked<number> = { error: `Enter how much goes in a ${notation.per}, above 0.` };
  return dose.value === 0 ? none : dose;
}
