import { allPresent, valuesOf } from '@/rules/input/checked';
import { readWeight, type Moment } from '@/rules/input/fields';
import {
  BLANK,
  isBlank,
  quantityDraft,
  type Notation,
  type NumberDraft,
} from '@/rules/input/units';
import type { Plant } from '@/types/records';
import { checkAmounts, type AmountsDraft } from './entries';
import { forPlant } from './entryForm';

export interface RoundRow extends AmountsDraft {
  id: string;
  plant: Plant;
  threshold: NumberDraft;
}

export const blankRound = (plants: readonly Plant[], notation: Notation) => ({
  rows: plants.map((plant): RoundRow => ({
    id: plant.id,
    weight: BLANK,
    water: BLANK,
    ...forPlant(plant, notation),
  })),
  moment: null as Moment | null,
});

/** Fills only the water fields that are still empty. */
export const withLastAmounts = (
  rows: readonly RoundRow[],
  lastMl: (number | null)[],
  notation: Notation,
) =>
  rows.map((row, index) =>
    isBlank(row.water)
      ? { ...row, water: quantityDraft(lastMl[index] ?? null, 'water', notation) }
      : row,
  );

/** The entries of the rows that are not empty, or undefined while any row has an error. */
export const checkRound = (rows: readonly RoundRow[], notation: Notation) =>
  allPresent(
    rows.flatMap((row) => {
      const { amounts, isEmpty } = checkAmounts(row, notation);
      if (isEmpty) return [];
      const values = valuesOf({ thresholdG: readWeight(row.threshold, notation) });
      return [amounts && values && { ...values, amounts, plant: row.plant }];
    }),
  );
