import { valuesOf, type Checked } from '@/rules/input/checked';
import { readNutrientAmount, type Moment } from '@/rules/input/fields';
import type { NumberMarks } from '@/rules/input/numberText';
import { BLANK, numberDraft, type NumberDraft } from '@/rules/input/units';
import type { DoseUnit } from '@/types/records';
import { HOUR_MS } from '@/utils/days';
import { within } from '@/utils/timeRange';
import { amountFor, type Dose } from './dosing';

export interface FeedLine {
  id: string;
  product: string;
  unit: DoseUnit;
  /** The plan's dose. It sets the amount until one is typed. */
  dosePerL: number | null;
  typed: NumberDraft | null;
}

interface FeedingDraft {
  /** Null for the whole crop. */
  plantId: string | null;
  moment: Moment | null;
  water: NumberDraft;
  /** Null until the switch is touched. */
  logsWater: boolean | null;
  /** Null while the lines follow the plan for the chosen date. */
  lines: readonly FeedLine[] | null;
}

export const blankFeeding = (plantId: string | null): FeedingDraft => ({
  plantId,
  moment: null,
  water: BLANK,
  logsWater: null,
  lines: null,
});

export const plannedLine = (dose: Dose): FeedLine => ({
  ...dose,
  id: `${dose.unit} ${dose.product}`,
  typed: null,
});

export function checkLine(line: FeedLine, waterMl: number | null, marks: NumberMarks) {
  const { product, unit, dosePerL, typed } = line;
  const planned = dosePerL && waterMl ? numberDraft(amountFor(dosePerL, waterMl), marks) : BLANK;
  const draft = typed ?? planned;
  const amount: Checked<number> = readNutrientAmount(draft, marks);
  const values = valuesOf({ amount });
  return { draft, error: amount.error, feed: values && { product, unit, ...values } };
}

export type Feed = NonNullable<ReturnType<typeof checkLine>['feed']>;

/** Feed given in the hour after a watering is most likely that same water. */
export const wasJustWatered = (
  entries: readonly { at: number; waterMl: number | null }[],
  at: number,
) =>
  // The log's clock ticks by the minute, so a fresh entry can be a little ahead of it.
  within(entries, { from: at - HOUR_MS, to: at + HOUR_MS }).some((entry) => entry.waterMl !== null);
