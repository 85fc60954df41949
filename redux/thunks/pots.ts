import type { PastPot } from '@/types/records';
import { joinChanges } from '../changes/pots';
import { commitWithUndo } from './undo';

/** Joins a past pot to the one after it, under one threshold. */
export const deleteRepot = (repot: PastPot, thresholdG: number | null) =>
  commitWithUndo((garden) => joinChanges(garden, repot, thresholdG));
