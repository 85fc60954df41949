// Numbers that look like typos. They get a hint, and can still be saved.
import { weightText, type Notation } from '@/rules/input/units';
import type { WateringEvent } from '@/types/records';
import { GRAM_TOLERANCE } from './entries';
import { fullWeight } from './fullWeight';
import type { LogSummary } from './logSummary';

const REPOTTED_FACTOR = 1.25;

const isOver = (grams: number, limitG: number) => grams > limitG + GRAM_TOLERANCE;

export interface Doubt {
  kind: 'light' | 'heavy' | 'threshold' | 'water';
  text: string;
}

function doubtWeight(summary: LogSummary, weightG: number, notation: Notation): Doubt | null {
  const lastG = summary.weighing?.weightBeforeG;
  const { thresholdG } = summary.pot;
  if (!lastG) {
    // A threshold that was typed before any weighing gets its first test.
    if (!doubtThreshold(thresholdG, weightG, notation)) return null;
    return {
      kind: 'threshold',
      text: `Typo? The dry threshold is ${weightText(thresholdG!, notation)}.`,
    };
  }
  // A light pot that was last weighed full may well halve on its way to the threshold.
  if (isOver(Math.min(lastG, thresholdG ?? lastG) / 2, weightG)) {
    return { kind: 'light', text: `Check this number: it was ${weightText(lastG, notation)}.` };
  }
  if (!summary.latest) return null;
  const mostG = Math.max(fullWeight(summary) ?? 0, summary.latest.weightG, lastG);
  return isOver(weightG, mostG * REPOTTED_FACTOR)
    ? { kind: 'heavy', text: `Typo, or repotted? Far above ${weightText(mostG, notation)}.` }
    : null;
}

function doubtWater({ overflow, weighing, pot }: LogSummary, entry: WateringEvent): Doubt | null {
  const potG = weighing?.weightBeforeG ?? pot.thresholdG;
  return potG && !overflow && entry.isFlush === undefined && isOver(entry.waterMl!, 2 * potG)
    ? { kind: 'water', text: 'Typo, or a flush? That is over twice the pot’s weight.' }
    : null;
}

/** The summaries are those ahead of the entry, and with it. */
export const doubtsAbout = (
  earlier: LogSummary,
  entry: WateringEvent,
  after: LogSummary,
  notation: Notation,
) =>
  [
    entry.weightBeforeG === null ? null : doubtWeight(earlier, entry.weightBeforeG, notation),
    entry.waterMl === null ? null : doubtWater(after, entry),
  ].filter((doubt) => doubt !== null);

export function doubtThreshold(
  thresholdG: number | null | undefined,
  readingG: number | null | undefined,
  notation: Notation,
) {
  if (!thresholdG || !readingG) return null;
  const isLow = isOver(readingG / 2, thresholdG);
  if (!isLow && !isOver(thresholdG, 2 * readingG)) return null;
  const reading = weightText(readingG, notation);
  return `Check this threshold: it is ${isLow ? 'under half' : 'over twice'} the last reading, ${reading}.`;
}
