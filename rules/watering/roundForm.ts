import { allPresent } from '@/rules/input/checked';
import { readWater, type Moment } from '@/rules/input/fields';
import { BLANK, isBlank, quantityDraft, type Notation } from '@/rules/input/units';
import type { Plant } from '@/types/records';
import { checkPlantEntry, type PlantEntryDraft } from './entryForm';
import { SAME_POT } from './potForm';
import type { Pot } from './pots';

export interface RoundRow extends PlantEntryDraft {
  id: string;
}

export const blankRound = (plants: readonly Plant[]) => ({
  rows: plants.map((plant): RoundRow => ({
    id: plant.id,
    plant,
    weight: BLANK,
    water: BLANK,
    ...SAME_POT,
  })),
  moment: null as Moment | null,
});

export type RoundDraft = ReturnType<typeof blankRound>;

/** Fills only the water fields that are still empty. */
export const withLastAmounts = (
  rows: readonly RoundRow[],
  lastMl: (number | null)[],
  notation: Notation,
) =>
  rows.map((row, index) =>
    isBlank(row.water) && lastMl[index]
      ? { ...row, water: quantityDraft(lastMl[index], 'water', notation) }
      : row,
  );

const isUntouched = ({ weight, water, threshold, isNewPot }: RoundRow) =>
  isBlank(weight) && isBlank(water) && !threshold && !isNewPot;

/** What the rows that are not empty would save, or undefined while any row has an error. */
export const checkRound = (
  rows: readonly RoundRow[],
  potOfRow: (index: number) => Pot,
  notation: Notation,
) =>
  allPresent(
    rows.flatMap((row, index) => {
      if (isUntouched(row)) return [];
      const { isEmpty, potChange, input } = checkPlantEntry(row, potOfRow(index), notation);
      return isEmpty && !potChange ? [] : [input];
    }),
  );

export const poursOf = (rows: readonly RoundRow[], notation: Notation) =>
  rows.map(({ plant, water }) => ({ plant, waterMl: readWater(water, notation).value ?? null }));

export type Column = 'weight' | 'water';

/** "Next" goes down the weights of the pots that get weighed, and then down all of the water. */
export function nextField(weighed: readonly boolean[], column: Column, index: number) {
  if (column === 'water') return { column, index: index + 1 };
  // A grower who weighs a pot for the first time may be weighing them all.
  const next = weighed[index] ? weighed.indexOf(true, index + 1) : index + 1;
  return next in weighed ? { column, index: next } : { column: 'water', index: 0 };
}
