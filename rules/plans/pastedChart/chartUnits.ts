// A chart's unit is a measure for an amount of water. Either half may be missing from its text.
import { numberText, type NumberMarks } from '@/rules/input/numberText';
import { FLUID_OUNCE_ML, GALLON_ML, OUNCE_G } from '@/rules/input/units';
import type { DosesPer, Measure } from '@/rules/plans/doseUnits';

/** One of a chart's measure is `times` of a plan's. */
export interface ChartMeasure extends Required<Measure> {
  label: string;
  times: number;
}

export interface ChartWater {
  label: string;
  litres: number;
  per: DosesPer;
}

export interface ChartUnit {
  measure?: ChartMeasure;
  water?: ChartWater;
}

export const ML: ChartMeasure = { label: 'ml', unit: 'ml', inTeaspoons: false, times: 1 };
export const GRAM: ChartMeasure = { ...ML, label: 'g', unit: 'g' };
export const TEASPOON: ChartMeasure = { ...ML, label: 'tsp', inTeaspoons: true };
export const FLUID_OUNCE: ChartMeasure = { ...ML, label: 'fl oz', times: FLUID_OUNCE_ML };
export const DRY_OUNCE: ChartMeasure = { ...GRAM, label: 'dry oz', times: OUNCE_G };
export const LITRE: ChartWater = { label: 'L', litres: 1, per: 'litre' };
export const GALLON: ChartWater = { label: 'gal', litres: GALLON_ML / 1000, per: 'gallon' };

export const USUAL_UNITS = [
  { measure: ML, water: LITRE },
  { measure: GRAM },
  { measure: TEASPOON, water: GALLON },
];
export const OUNCES = [{ measure: FLUID_OUNCE }, { measure: DRY_OUNCE }];

export const waterTimes = (one: ChartWater, times: number, marks: NumberMarks) =>
  times === 1
    ? one
    : { ...one, label: `${numberText(times, marks)} ${one.label}`, litres: times * one.litres };

export const unitLabel = ({ measure, water }: ChartUnit) =>
  measure && water
    ? `${measure.label}/${water.label}`
    : (measure?.label ?? (water ? `per ${water.label}` : ''));

/** The different values that units give for one half. */
export const halvesOf = <Half extends keyof ChartUnit>(units: readonly ChartUnit[], half: Half) =>
  [...new Map(units.map((unit) => [unit[half]?.label, unit[half]])).values()].filter(
    (value): value is NonNullable<ChartUnit[Half]> => Boolean(value),
  );

/** Each half from the first unit that has it. */
export const firstOf = (...units: (ChartUnit | undefined)[]): ChartUnit => ({
  measure: units.find((unit) => unit?.measure)?.measure,
  water: units.find((unit) => unit?.water)?.water,
});

export const disagree = (units: readonly ChartUnit[]) =>
  halvesOf(units, 'measure').length > 1 || halvesOf(units, 'water').length > 1;
