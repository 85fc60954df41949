// An amount is shown as finely as it can be poured. What is stored and summed stays exact.
import { numberText, withoutFloatNoise, type NumberMarks } from '@/rules/input/numberText';
import { count } from '@/utils/wording';
import { measureLabel, measureSize, type Measure } from './doseUnits';

const DROPS_IN_A_ML = 20;
const DROPS_UNDER_ML = 0.5;

/** In its own measure: two significant figures under 10, and one decimal above. */
export function pourable(amount: number, measure: Measure) {
  const exact = withoutFloatNoise(amount / measureSize(measure));
  const step = 10 ** (exact > 0 && exact < 1 ? 1 - Math.floor(Math.log10(exact)) : 1);
  return Math.round(withoutFloatNoise(exact * step)) / step;
}

/** What may have been typed, such as 1.25, stays as it is. */
export function asLogged(amount: number, measure: Measure) {
  const exact = withoutFloatNoise(amount / measureSize(measure));
  return Number(exact.toFixed(3)) === exact ? exact : pourable(amount, measure);
}

export function dropsText(amount: number, measure: Measure) {
  if (measureLabel(measure) !== 'ml' || pourable(amount, measure) >= DROPS_UNDER_ML) return;
  const drops = Math.round(amount * DROPS_IN_A_ML);
  return drops > 0 ? count(drops, 'drop') : 'under a drop';
}

export function amountText(amount: number, measure: Measure, marks: NumberMarks) {
  const drops = dropsText(amount, measure);
  const text = `${numberText(pourable(amount, measure), marks)} ${measureLabel(measure)}`;
  return drops ? `${text} (${drops})` : text;
}

export const loggedAmountText = (amount: number, measure: Measure, marks: NumberMarks) =>
  `${numberText(asLogged(amount, measure), marks)} ${measureLabel(measure)}`;
