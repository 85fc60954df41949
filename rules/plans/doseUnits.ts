// Fertilizer is stored in ml or g, and a dose per litre. These turn it into what a label prints.
import { numberText, type NumberMarks } from '@/rules/input/numberText';
import { GALLON_ML, TEASPOON_ML } from '@/rules/input/units';
import type { FertPlan, PlanRow, Units } from '@/types/records';

export type Measure = Pick<PlanRow, 'unit'> & Partial<Pick<PlanRow, 'inTeaspoons'>>;
export type DosesPer = FertPlan['dosesPer'];

export const MEASURES = [
  { unit: 'ml', inTeaspoons: false },
  { unit: 'g', inTeaspoons: false },
  { unit: 'ml', inTeaspoons: true },
] as const;

export const usualDosesPer = (units: Units): DosesPer =>
  units === 'imperial' ? 'gallon' : 'litre';

export const measureOf = ({ unit, inTeaspoons = false }: Measure) => ({ unit, inTeaspoons });

export const measureLabel = ({ unit, inTeaspoons }: Measure) => (inTeaspoons ? 'tsp' : unit);

/** One of this measure, in stored ml or g. */
export const measureSize = ({ inTeaspoons }: Measure) => (inTeaspoons ? TEASPOON_ML : 1);

export const doseLabel = (measure: Measure, per: DosesPer) =>
  `${measureLabel(measure)}/${per === 'gallon' ? 'gal' : 'L'}`;

/** A dose of one of this measure, as stored per litre. */
export const doseSize = (measure: Measure, per: DosesPer) =>
  measureSize(measure) / (per === 'gallon' ? GALLON_ML / 1000 : 1);

export const doseText = (
  dose: Measure & { dosePerL: number },
  marks: NumberMarks,
  per: DosesPer = 'litre',
) => `${numberText(dose.dosePerL / doseSize(dose, per), marks)} ${doseLabel(dose, per)}`;

const STRONGEST_USUAL = { ml: 15, g: 5 };

/** More than most labels give, so more likely a slip of a digit or a unit. */
export const isStrong = ({ dosePerL, unit }: Pick<PlanRow, 'dosePerL' | 'unit'>) =>
  dosePerL > STRONGEST_USUAL[unit];
