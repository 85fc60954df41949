import type { Units } from '@/types/records';
import { fieldText, numberText, type NumberMarks } from './numberText';

/** How numbers are read and written for this grower. */
export interface Notation extends NumberMarks {
  units: Units;
}

export const OUNCE_G = 28.349523125;
export const FLUID_OUNCE_ML = 29.5735295625;
export const GALLON_ML = 3785.411784;
export const TEASPOON_ML = 4.92892159375;

const GRAM = { label: 'g', size: 1, decimals: 1 };
const MILLILITRE = { label: 'ml', size: 1, decimals: 1 };
const LITRE = { label: 'L', size: 1000, decimals: 3 };
const OUNCE = { label: 'oz', size: OUNCE_G, decimals: 2 };
const FLUID_OUNCE = { label: 'fl oz', size: FLUID_OUNCE_ML, decimals: 2 };
const GALLON = { label: 'gal', size: GALLON_ML, decimals: 3 };

const UNITS = {
  weight: { metric: GRAM, imperial: OUNCE },
  water: { metric: MILLILITRE, imperial: FLUID_OUNCE },
  can: { metric: LITRE, imperial: FLUID_OUNCE },
  millilitres: { metric: MILLILITRE, imperial: MILLILITRE },
  litres: { metric: LITRE, imperial: LITRE },
  gallons: { metric: GALLON, imperial: GALLON },
  muchWater: { metric: { ...LITRE, decimals: 2 }, imperial: { ...GALLON, decimals: 2 } },
};

export type Quantity = keyof typeof UNITS;

/** `size` is the unit in stored grams or millilitres. */
export const unitOf = (quantity: Quantity, { units }: Notation) => UNITS[quantity][units];

function quantityText(stored: number, quantity: Quantity, notation: Notation) {
  const { size, decimals, label } = unitOf(quantity, notation);
  return `${numberText(stored / size, notation, decimals)} ${label}`;
}

export const weightText = (grams: number, notation: Notation) =>
  quantityText(grams, 'weight', notation);

export const waterText = (ml: number, notation: Notation) => quantityText(ml, 'water', notation);

export const totalWaterText = (ml: number, notation: Notation) =>
  quantityText(ml, ml < 10_000 ? 'water' : 'muchWater', notation);

/** One digit coarser, for weights that were worked out and not read. */
export function roughWeightText(grams: number, notation: Notation) {
  const { size, decimals, label } = unitOf('weight', notation);
  return `${numberText(grams / size, notation, decimals - 1)} ${label}`;
}

/** A number field. It keeps `stored` until it is typed in, so that rounding never changes data. */
export interface NumberDraft {
  text: string;
  stored?: number;
  /** What it held before that. Typed again as it was shown, it is still that. */
  was?: number;
}

export const BLANK: NumberDraft = { text: '' };

export const isBlank = (draft: NumberDraft) => draft.text.trim() === '';

export const numberDraft = (stored: number, marks: NumberMarks): NumberDraft => ({
  text: fieldText(stored, marks),
  stored,
});

export function quantityDraft(stored: number | null, quantity: Quantity, notation: Notation) {
  if (stored === null) return BLANK;
  const { size, decimals } = unitOf(quantity, notation);
  return { text: fieldText(stored / size, notation, Math.max(decimals, 2)), stored };
}
