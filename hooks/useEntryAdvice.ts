import { useEffect, useMemo } from 'react';
import { doubtsAbout } from '@/rules/watering/doubts';
import { buildEntry } from '@/rules/watering/entries';
import {
  summaryBefore,
  refillAmount,
  drynessOfReading,
  flushText,
} from '@/rules/watering/entryAdvice';
import type { CheckedEntry, PlantEntryDraft } from '@/rules/watering/entryForm';
import { estimateAt } from '@/rules/watering/estimate';
import { countsAsFlush } from '@/rules/watering/fullWeight';
import { summaryWith } from '@/rules/watering/logSummary';
import type { PlantStatus } from '@/rules/watering/plantStatus';
import type { WateringEvent } from '@/types/records';
import { hapticWaterNow } from '@/utils/haptics';
import { useNotation } from './useNotation';
import { useTypingPause } from './useTypingPause';

/** What the rules make of an entry at `at` while it is typed, in the log or in a round. */
export function useEntryAdvice(
  { plant, weight, water, threshold, isNewPot, isFlush }: PlantEntryDraft,
  { fields }: CheckedEntry,
  { summary, need }: PlantStatus,
  at: number,
  replaces?: WateringEvent,
) {
  const notation = useNotation();
  const isArchived = need === 'archived';
  const thresholdG = fields.thresholdG.value ?? null;
  const earlier = useMemo(
    () => summaryBefore(summary, at, { thresholdG, isNewPot }, replaces),
    [summary, at, thresholdG, isNewPot, replaces],
  );

  const weightG = fields.weightBeforeG.value ?? null;
  const waterMl = fields.waterMl.value ?? null;
  const entry =
    weightG || waterMl
      ? buildEntry('', plant, at, { weightBeforeG: weightG, waterMl, isFlush })
      : null;
  const readDryness = entry && !isArchived ? drynessOfReading(earlier, entry) : 'unknown';
  const later = entry && summaryWith(earlier, entry);
  const after = later && estimateAt(later, at);
  const watered = waterMl ? later : null;
  // A threshold that is being typed has its hint under its own field.
  const doubts = (entry && later ? doubtsAbout(earlier, entry, later, notation) : []).filter(
    ({ kind }) => kind !== 'threshold' || !threshold,
  );

  const typed = `${weight.text} ${water.text}`;
  const hint = useTypingPause(doubts.map(({ text }) => text).join(' ') || null, typed);
  const dryReadingG = useTypingPause(readDryness === 'now' ? weightG : null, weight.text);
  useEffect(() => {
    if (dryReadingG) hapticWaterNow();
  }, [dryReadingG]);

  return {
    earlier,
    entry,
    readDryness,
    after: after && isArchived ? { ...after, dryness: 'unknown' as const } : after,
    refillMl: weightG && refillAmount(earlier, weightG),
    readingG: weightG ?? earlier.weighing?.weightBeforeG,
    hint,
    flush: watered && flushText(watered, isFlush),
    countsAsFlush: watered !== null && countsAsFlush(watered.overflow),
    doubtsWater: hint !== null && doubts.at(-1)?.kind === 'water',
    looksRepotted: hint !== null && doubts[0]?.kind === 'heavy',
  };
}

export type EntryAdvice = ReturnType<typeof useEntryAdvice>;
