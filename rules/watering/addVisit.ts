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
import {
  countsAsFlush,
  fullWeight,
  overflowOf,
  weighedFirst,
  type Fillings,
  type Overflow,
} from './fullWeight';
import type { LogSummary } from './logSummary';
import { potAt, type Pot } from './pots';
import { visitFrom, type Visit } from './visits';

export interface PotSummary extends Fillings {
  pot: Pot;
  weighing: WateringEvent | null;
  /** The estimate just before the last visit, and just after it. A flush can leave that unknown. */
  beforeG: number | null;
  latest: WeightPoint | null;
  /** Where the open interval starts, and the weight after that visit plus all water since. */
  intervalFrom: number | null;
  undriedG: number;
  /** Whether the open interval will not count, as after a flush. */
  isSpoilt: boolean;
  /** Of the last visit. */
  overflow: Overflow;
  /** The watered visits, flushes included, and the water of the last. */
  waterings: number;
  lastWaterMl: number;
  /** How many weighed waterings in a row began at over twice the threshold. */
  heavyStarts: number;
}

export const emptyPot = (pot: Pot): PotSummary => ({
  pot,
  poursMl: [],
  fullsG: [],
  suspectedAt: null,
  weighing: null,
  beforeG: null,
  latest: null,
  intervalFrom: null,
  undriedG: 0,
  isSpoilt: false,
  overflow: null,
  waterings: 0,
  lastWaterMl: 0,
  heavyStarts: 0,
});

/** Only the finished intervals and the last amount cross into a new pot. */
export function enterPot(summary: LogSummary, pot: Pot) {
  if (pot !== summary.pot) Object.assign(summary, emptyPot(pot));
}

/** The estimate at `at`, from the last visit's. */
function driedTo(summary: LogSummary, at: number, latest: WeightPoint) {
  const { thresholdG } = summary.pot;
  const loss = dailyLoss(summary);
  return loss && thresholdG !== null
    ? weightAt(at, latest, thresholdG, loss.gramsADay)
    : latest.weightG;
}

/** A flush fills the pot no higher than its full weight, and takes nothing from `heldG`. */
function flushed(summary: LogSummary, at: number, heldG: number, waterMl: number) {
  const fullG = waterMl > 0 ? fullWeight(summary) : heldG;
  return fullG ? { at, weightG: Math.max(heldG, Math.min(heldG + waterMl, fullG)) } : null;
}

function addWeighed(summary: LogSummary, visit: Visit, weighing: WateringEvent, isFlush: boolean) {
  const { at } = visit;
  const { intervalFrom, latest } = summary;
  const readG = weighing.weightBeforeG!;
  const afterG = readG + visit.sinceMl;
  let beforeG = visit.firstG! - visit.aheadMl;
  if (isFlush && weighedFirst(visit) === null) {
    // Water that ran off cannot be counted back.
    beforeG = latest ? driedTo(summary, at, latest) : readG;
    summary.isSpoilt = true;
  }

  if (intervalFrom !== null && at - intervalFrom < SHORTEST_INTERVAL_MS) {
    summary.undriedG += afterG - beforeG;
    summary.isSpoilt ||= isFlush;
  } else {
    const lossG = summary.isSpoilt ? null : summary.undriedG - beforeG;
    if (intervalFrom !== null) addInterval(summary, lossG, at - intervalFrom);
    summary.intervalFrom = at;
    summary.undriedG = afterG;
    summary.isSpoilt = isFlush;
  }

  if (visit.waterMl > 0) {
    const { thresholdG } = summary.pot;
    if (!isFlush && afterG - (thresholdG ?? 0) > GRAM_TOLERANCE) summary.fullsG.push(afterG);
    const isHeavy = beforeG - 2 * (thresholdG ?? Infinity) > GRAM_TOLERANCE;
    summary.heavyStarts = isHeavy ? summary.heavyStarts + 1 : 0;
  }
  summary.weighing = weighing;
  summary.beforeG = beforeG;
  summary.latest = isFlush ? flushed(summary, at, readG, visit.sinceMl) : { at, weightG: afterG };
}

function addUnweighed(summary: LogSummary, visit: Visit, latest: WeightPoint, isFlush: boolean) {
  const { at, waterMl } = visit;
  const beforeG = driedTo(summary, at, latest);
  const fullG = fullWeight(summary) ?? summary.weighing!.weightBeforeG! + waterMl;
  const mostG = Math.max(fullG, (summary.pot.thresholdG ?? -Infinity) + waterMl);
  summary.undriedG += waterMl;
  summary.isSpoilt ||= isFlush;
  summary.beforeG = beforeG;
  summary.latest = isFlush
    ? flushed(summary, at, beforeG, waterMl)
    : { at, weightG: Math.max(beforeG, Math.min(beforeG + waterMl, mostG)) };
}

/** Says whether the water was a flush. */
function addWater(summary: LogSummary, visit: Visit) {
  const overflow = (summary.overflow = overflowOf(summary, visit));
  summary.suspectedAt = overflow === 'suspected' ? visit.at : null;
  summary.waterings++;
  summary.lastWaterMl = visit.waterMl;
  if (countsAsFlush(overflow)) return true;
  summary.poursMl.push(visit.waterMl);
  summary.lastPour = visit;
  if (overflow === 'habit') Object.assign(summary, { counted: [], isSpoilt: true });
  return false;
}

/** Adds the visit that starts with the entry at `first`. */
export function addVisit(summary: LogSummary, first: number) {
  const { entries, pots } = summary.log;
  const { at } = entries[first]!;
  if (at >= summary.pot.until) enterPot(summary, potAt(pots, at));
  const visit = visitFrom(entries, first, summary.count, summary.pot.until);
  summary.overflow = null;
  const isFlush = visit.waterMl > 0 && addWater(summary, visit);
  if (visit.weighing) addWeighed(summary, visit, visit.weighing, isFlush);
  else if (summary.latest) addUnweighed(summary, visit, summary.latest, isFlush);
  return visit;
}
