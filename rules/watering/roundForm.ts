import { faultIn } from '@/rules/input/checked';
import { readWater, type Moment } from '@/rules/input/fields';
import { BLANK, isBlank, quantityDraft, type Notation } from '@/rules/input/units';
import type { Plant } from '@/types/records';
import { checkPlantEntry, type CheckedEntry, type PlantEntryDraft } from './entryForm';
import { SAME_POT } from './potForm';
import type { Pot } from './pots';

export interface RoundRow extends PlantEntryDraft {
  id: string;
  isMoist: boolean;
}

export const blankRound = (plants: readonly Plant[]) => ({
  rows: plants.map((plant): RoundRow => ({
    id: plant.id,
    plant,
    weight: BLANK,
    water: BLANK,
    isMoist: false,
    ...SAME_POT,
  })),
  moment: null as Moment | null,
});

export type RoundDraft = ReturnType<typeof blankRound>;

export const awaitsWater = ({ water, isMoist }: RoundRow) => isBlank(water) && !isMoist;

/** Fills only the water fields that are still empty, of plants that are not still moist. */
export const withAmounts = (
  rows: readonly RoundRow[],
  mlOf: (index: number) => number | null | undefined,
  notation: Notation,
) =>
  rows.map((row, index) => {
    const ml = awaitsWater(row) && mlOf(index);
    return ml ? { ...row, water: quantityDraft(ml, 'water', notation) } : row;
  });

const isUntouched = ({ weight, water, threshold, isNewPot, isMoist }: RoundRow) =>
  isBlank(weight) && isBlank(water) && !threshold && !isNewPot && !isMoist;

type RoundInput = Partial<CheckedEntry['input']> & Pick<RoundRow, 'plant' | 'isMoist'>;

/** What the rows that are not empty would save, or else the first error among them. */
export function checkRound(
  rows: readonly RoundRow[],
  potOfRow: (index: number) => Pot,
  notation: Notation,
) {
  const inputs: RoundInput[] = [];
  for (const [index, row] of rows.entries()) {
    if (isUntouched(row)) continue;
    const { plant, isMoist } = row;
    const { fields, input } = checkPlantEntry(row, potOfRow(index), notation);
    const { weightBeforeG: weight, waterMl: water, thresholdG } = fields;
    const fault = faultIn({ weight, water, thresholdG }, row.id, plant.name);
    if (fault) return { inputs: [], fault };
    if (input || isMoist) inputs.push({ ...input, plant, isMoist });
  }
  return { inputs };
}

/** The water that can take feed, which a flush does not. */
export const poursOf = (rows: readonly RoundRow[], notation: Notation) =>
  rows.map(({ plant, water, isFlush }) => ({
    plant,
    waterMl: isFlush ? null : (readWater(water, notation).value ?? null),
  }));

export type Column = 'weight' | 'water';

/** "Next" goes down the weights that are shown, and then down all of the water. */
export function nextField(weighed: readonly boolean[], column: Column, index: number) {
  if (column === 'water') return { column, index: index + 1 };
  const next = weighed.indexOf(true, index + 1);
  return next < 0 ? { column: 'water', index: 0 } : { column, index: next };
}
