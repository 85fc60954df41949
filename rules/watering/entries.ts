import { valuesOf } from '@/rules/input/checked';
import { readWater, readWeight } from '@/rules/input/fields';
import { withoutFloatNoise } from '@/rules/input/numberText';
import {
  isBlank,
  quantityDraft,
  waterText,
  weightText,
  type Notation,
  type NumberDraft,
} from '@/rules/input/units';
import type { Plant, WateringEvent } from '@/types/records';

/** Far below any scale's last digit, and far above floating-point noise. */
export const GRAM_TOLERANCE = 1e-7;

export type Amounts = Pick<WateringEvent, 'weightBeforeG' | 'waterMl'> & { isFlush?: boolean };

export interface AmountsDraft {
  weight: NumberDraft;
  water: NumberDraft;
  isFlush?: boolean;
}

/** A weight typed as the threshold is shown is that threshold, though 28.22 oz is 800.02 g. */
function readAgainst(thresholdG: number | null, draft: NumberDraft, notation: Notation) {
  const weight = readWeight(draft, notation);
  if (thresholdG === null || draft.stored !== undefined || !weight.value) return weight;
  const shown = [
    weightText(thresholdG, notation),
    quantityDraft(thresholdG, 'weight', notation).text,
  ];
  const isAsShown = shown.some((text) => readWeight({ text }, notation).value === weight.value);
  return isAsShown ? { value: thresholdG } : weight;
}

export function checkAmounts(
  { weight, water, isFlush }: AmountsDraft,
  notation: Notation,
  thresholdG: number | null = null,
) {
  const fields = {
    weightBeforeG: readAgainst(thresholdG, weight, notation),
    waterMl: readWater(water, notation),
  };
  const isEmpty = isBlank(weight) && isBlank(water);
  const values = isEmpty ? undefined : valuesOf(fields);
  const amounts: Amounts | undefined = values?.waterMl ? { ...values, isFlush } : values;
  return { fields, isEmpty, amounts };
}

export const weightAfter = ({ weightBeforeG, waterMl }: Amounts) =>
  weightBeforeG === null || waterMl === null ? null : withoutFloatNoise(weightBeforeG + waterMl);

export const buildEntry = (
  id: string,
  plant: Pick<Plant, 'id'>,
  at: number,
  amounts: Amounts,
  note = '',
): WateringEvent => ({
  id,
  plantId: plant.id,
  at,
  weightBeforeG: amounts.weightBeforeG,
  waterMl: amounts.waterMl,
  weightAfterG: weightAfter(amounts),
  isFlush: amounts.isFlush,
  note,
});

export const amountsText = ({ weightBeforeG, waterMl }: Amounts, notation: Notation) =>
  [weightBeforeG && weightText(weightBeforeG, notation), waterMl && waterText(waterMl, notation)]
    .filter(Boolean)
    .join(' + ');
