// A chart's unit is a measure for an amount of water. Either half may be missing from its text.
import { GALLON_ML } from '@/rules/input/units';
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
export const LITRE: ChartWater = { label: 'L', litres: 1, per: 'litre' };
export const GALLON: ChartWater = { label: 'gal', litres: GALLON_ML / 1000, per: 'gallon' };

export const unitLabel = ({ measure, water }: ChartUnit) =>
  measure && water
    ? `${measure.label}/${water.label}`
    : (measure?.label ?? (water ? `per ${water.label}` : ''));

export const disagree = (a: ChartUnit, b: ChartUnit) =>
  Boolean(a.measure && b.measure && a.measure !== b.measure) ||
  Boolean(a.water && b.water && a.water.litres !== b.water.litres);
