// Each visit changes a log's summary in place: a phone has no JIT, and the overview reads a hundred
// entries of every plant before it shows.
import type { WateringEvent } from '@/types/records';
import {
  addInterval,
  dailyLoss,
  SHORTEST_INTERVAL_MS,
  weightAt,
  type WeightPoint,
} from './dailyLoss';
import { GRAM_TOLERANCE } from './entries';
import { drained, fullWeight, usualIfFlood, type Fillings } from './fullWeight';
import type { LogSummary } from './logSummary';
import { potAt, type Pot } from './pots';
import { visitFrom, type Visit } from './visits';

export interface PotSummary extends Fillings {
  pot: Pot;
  weighing: WateringEvent | null;
  /** The estimate just before the last visit, and just after it. */
  beforeG: number | null;
  latest: WeightPoint | null;
  /** Where the open interval starts, and the weight after that visit plus all water since. */
  intervalFrom: number | null;
  undriedG: number;
  /** Set if the last visit was a flood. */
  flood: { waterMl: number; countedMl: number } | null;
}

export const emptyPot = (pot: Pot): PotSummary => ({
  pot,
  poursMl: [],
  fullsG: [],
  weighing: null,
  beforeG: null,
  latest: null,
  intervalFrom: null,
  undriedG: 0,
  flood: null,
});

/** Only the finished intervals and the last amount cross into a new pot. */
export function enterPot(summary: LogSummary, pot: Pot) {
  if (pot !== summary.pot) Object.assign(summary, emptyPot(pot));
}

function addWeighed(summary: LogSummary, visit: Visit, weighing: WateringEvent) {
  const { at } = visit;
  const { intervalFrom } = summary;
  const beforeG = visit.firstG! - visit.aheadMl;
  const afterG = weighing.weightBeforeG! + visit.sinceMl;
  if (intervalFrom !== null && at - intervalFrom < SHORTEST_INTERVAL_MS) {
    summary.undriedG += afterG - beforeG;
  } else {
    if (intervalFrom !== null) addInterval(summary, summary.undriedG - beforeG, at - intervalFrom);
    summary.intervalFrom = at;
    summary.undriedG = afterG;
  }
  if (visit.waterMl > 0 && afterG - (summary.pot.thresholdG ?? 0) > GRAM_TOLERANCE) {
    summary.fullsG.push(afterG);
  }
  summary.weighing = weighing;
  summary.beforeG = beforeG;
  summary.latest = { at, weightG: afterG };
}

function addUnweighed(summary: LogSummary, { at, waterMl }: Visit, latest: WeightPoint) {
  const { thresholdG } = summary.pot;
  const loss = dailyLoss(summary);
  const beforeG =
    loss && thresholdG !== null ? weightAt(at, latest, thresholdG, loss.gramsADay) : latest.weightG;
  const fullG = fullWeight(summary) ?? summary.weighing!.weightBeforeG! + waterMl;
  const mostG = Math.max(fullG, (thresholdG ?? -Infinity) + waterMl);
  summary.undriedG += waterMl;
  summary.beforeG = beforeG;
  summary.latest = { at, weightG: Math.max(beforeG, Math.min(beforeG + waterMl, mostG)) };
}

/** Adds the visit that starts with the entry at `first`. */
export function addVisit(summary: LogSummary, first: number) {
  const { entries, pots } = summary.log;
  const { at } = entries[first]!;
  if (at >= summary.pot.until) enterPot(summary, potAt(pots, at));
  const visit = visitFrom(entries, first, summary.count, summary.pot.until);
  const { waterMl, weighing } = visit;
  const usualMl = usualIfFlood(summary, waterMl);
  let kept = visit;
  summary.flood = null;
  if (usualMl !== null) {
    const fullG = fullWeight(summary)!;
    kept = drained(visit, usualMl, fullG);
    summary.flood = { waterMl, countedMl: kept.waterMl };
    // A thirstier plant's new amount is a flood only once.
    if (waterMl <= fullG + GRAM_TOLERANCE) summary.poursMl.push(waterMl);
  } else if (waterMl > 0) {
    summary.poursMl.push(waterMl);
    summary.lastPour = visit;
  }
  if (weighing) addWeighed(summary, kept, weighing);
  else if (summary.latest) addUnweighed(summary, kept, summary.latest);
  return visit;
}
