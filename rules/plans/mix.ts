import { LIMITS } from '@/rules/input/limits';
import { numberText } from '@/rules/input/numberText';
import { GALLON_ML, TEASPOON_ML, unitOf, waterText, type Notation } from '@/rules/input/units';
import { nameList } from '@/utils/wording';
import { amountText } from './amounts';
import type { DosesPer } from './doseUnits';
import { amountFor, type Dose } from './dosing';

// Half a unit on a syringe or a pocket scale, and the smallest spoon of a set.
const leastMeasurable = (dose: Dose) => (dose.inTeaspoons ? TEASPOON_ML / 8 : 0.5);

// A dose per gallon comes back from litres a hair under what was typed.
const isMeasurable = (dose: Dose, waterMl: number) =>
  amountFor(dose.dosePerL, waterMl) >= leastMeasurable(dose) * 0.999;

const CAN_SIZES = [0.25, 0.5, 1, 2, 5, 10, 20, 50, 100, 200, 500, 1000];

export const canQuantity = (per: DosesPer) => (per === 'gallon' ? 'gallons' : 'can');

export const usualCanMl = (per: DosesPer, { units }: Notation) =>
  per === 'gallon' ? GALLON_ML : units === 'imperial' ? GALLON_ML / 4 : 1000;

/** Parts a can's size from the unit that may be typed after it. */
export function splitCanUnit(typed: string) {
  const [, text = typed, litres, gallons] =
    /^(.*[^\sa-z])\s*(?:(l|ltrs?|lit(?:re|er)s?)|(gal(?:lon)?s?))\.?\s*$/i.exec(typed) ?? [];
  return { text, canIn: litres ? ('litres' as const) : gallons ? ('gallons' as const) : undefined };
}

export function canText(canMl: number, per: DosesPer, notation: Notation) {
  const { size, label } = unitOf(canQuantity(per), notation);
  return `${numberText(canMl / size, notation, 2)} ${label}`;
}

/** Water as it is logged, and in gallons too for a plan that counts them. */
export const mixWaterText = (waterMl: number, per: DosesPer, notation: Notation) =>
  waterText(waterMl, notation) + (per === 'gallon' ? ` (${canText(waterMl, per, notation)})` : '');

/** Where an amount is too small to measure, names the smallest usual can in which none is. */
export function measuringAdvice(
  doses: readonly Dose[],
  waterMl: number,
  per: DosesPer,
  notation: Notation,
) {
  const small = doses.filter((dose) => !isMeasurable(dose, waterMl));
  if (small.length === 0) return null;
  const problem = `Too little ${nameList(small.map(({ product }) => ({ name: product })))} to measure exactly.`;
  const unitMl = per === 'gallon' || notation.units === 'imperial' ? GALLON_ML : 1000;
  const canMl = CAN_SIZES.map((size) => size * unitMl).find(
    (ml) => ml <= LIMITS.mixMl && small.every((dose) => isMeasurable(dose, ml)),
  );
  if (!canMl) return { text: problem };
  const amounts = doses.map((dose) => ({
    name:
      amountText(amountFor(dose.dosePerL, canMl), dose, notation) +
      (doses.length > 1 ? ` ${dose.product}` : ''),
  }));
  const can = canText(canMl, per, notation);
  return { text: `${problem} A ${can} can takes ${nameList(amounts, Infinity)}.`, canMl };
}
