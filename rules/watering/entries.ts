import { valuesOf } from '@/rules/input/checked';
import { readWater, readWeight } from '@/rules/input/fields';
import { withoutFloatNoise } from '@/rules/input/numberText';
import {
  isBlank,
  waterText,
  weightText,
  type Notation,
  type NumberDraft,
} from '@/rules/input/units';
import type { Plant, WateringEvent } from '@/types/records';

export type Amounts = Pick<WateringEvent, 'weightBeforeG' | 'waterMl'>;

export interface AmountsDraft {
  weight: NumberDraft;
  water: NumberDraft;
}

export function checkAmounts({ weight, water }: AmountsDraft, notation: Notation) {
  const fields = {
    weightBeforeG: readWeight(weight, notation),
    waterMl: readWater(water, notation),
  };
  const isEmpty = isBlank(weight) && isBlank(water);
  return { fields, isEmpty, amounts: isEmpty ? undefined : valuesOf(fields) };
}

export const weightAfter = ({ weightBeforeG, waterMl }: Amounts) =>
  weightBeforeG === null || waterMl === null ? null : withoutFloatNoise(weightBeforeG + waterMl);

export const buildEntry = (
  id: string,
  plant: Pick<Plant, 'id' | 'dryThresholdG'>,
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
  thresholdG: plant.dryThresholdG,
  note,
});

export const amountsText = ({ weightBeforeG, waterMl }: Amounts, notation: Notation) =>
  [weightBeforeG && weightText(weightBeforeG, notation), waterMl && waterText(waterMl, notation)]
    .filter(Boolean)
    .join(' + ');
