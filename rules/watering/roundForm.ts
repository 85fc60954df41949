import { faultIn } from '@/rules/input/checked';
import { readWater, type Moment } from '@/rules/input/fields';
import { BLANK, isBlank, quantityDraft, type Notation } from '@/rules/input/units';
import type { Plant } from '@/types/records';
import { buildEntry } from './entries';
import { checkPlantEntry, type CheckedEntry, type PlantEntryDraft } from './entryForm';
import { countsAsFlush } from './fullWeight';
import { summaryWith } from './logSummary';
import { SAME_POT, withPotChange } from './potForm';
import { countUntil, type PlantLog, type Pot } from './pots';

export interface RoundRow extends PlantEntryDraft {
  id: string;
  isMoist: boolean;
  /** The row that "Same for all" took its water from, until it is typed in. */
  copiedFrom?: string;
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

const awaitsWater = ({ water, isMoist }: RoundRow) => isBlank(water) && !isMoist;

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

/** What a grower's change to a row brings with it. */
export function rowPatch(patch: Partial<RoundRow>): Partial<RoundRow> {
  if (!patch.water && !('isFlush' in patch)) return patch;
  const isWatered = patch.water && !isBlank(patch.water);
  return { ...patch, copiedFrom: undefined, ...(isWatered && { isMoist: false }) };
}

/** A row that was copied follows its source again, so that a slip needs no retyping. */
export const takesCopyOf = (source: RoundRow, row: RoundRow) =>
  awaitsWater(row) ||
  (row.copiedFrom === source.id && (row.water !== source.water || row.isFlush !== source.isFlush));

export function withCopiesOf(source: RoundRow, rows: readonly RoundRow[]) {
  const { id, water, isFlush } = source;
  return rows.map((row) =>
    takesCopyOf(source, row)
      ? {
          ...row,
          water,
          isFlush: row.copiedFrom ? isFlush : (row.isFlush ?? isFlush),
          copiedFrom: id,
        }
      : row,
  );
}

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

/** Whether a row's water would count as a flush. */
export function isFlushAt({ entries, pots }: PlantLog, at: number, input: RoundInput) {
  const { plant, amounts, thresholdG, isNewPot } = input;
  if (!amounts?.waterMl) return false;
  const log = {
    entries,
    pots: thresholdG === undefined ? pots : withPotChange(pots, at, { thresholdG, isNewPot }),
  };
  const earlier = { log, count: countUntil(entries, at) };
  return countsAsFlush(summaryWith(earlier, buildEntry('', plant, at, amounts)).overflow);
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
