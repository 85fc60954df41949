// What a plant's visits add up to. Each visit changes the tally in place: a phone has no JIT,
// and the overview reads a dozen visits of every plant before it shows.
import type { WateringEvent } from '@/types/records';
import {
  addInterval,
  dailyLoss,
  INTERVALS_NEEDED,
  SHORTEST_INTERVAL_MS,
  weightAt,
  type Intervals,
  type WeightPoint,
} from './dailyLoss';
import { GRAM_TOLERANCE } from './entries';
import {
  drained,
  FULL_VISITS,
  fullWeight,
  USUAL_VISITS,
  usualIfFlood,
  type Fillings,
} from './fullWeight';
import { potAt, type PlantLog, type Pot } from './pots';
import { visitFrom, type Visit } from './visits';

interface PotTally extends Fillings {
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

export interface Tally extends PotTally, Intervals {
  /** The last watered visit that was no flood. */
  lastPour: Visit | null;
}

export const emptyTally = (pot: Pot): Tally => ({
  pot,
  poursMl: [],
  fullsG: [],
  weighing: null,
  beforeG: null,
  latest: null,
  intervalFrom: null,
  undriedG: 0,
  flood: null,
  spansMs: [],
  counted: [],
  lastPour: null,
});

/** A tally to go on from, with only as much of each list as any rule looks at. */
export const copyTally = (tally: Tally): Tally => ({
  ...tally,
  poursMl: tally.poursMl.slice(-USUAL_VISITS),
  fullsG: tally.fullsG.slice(-FULL_VISITS),
  spansMs: tally.spansMs.slice(-INTERVALS_NEEDED),
  counted: tally.counted.slice(-INTERVALS_NEEDED),
});

/** Only the finished intervals and the last amount cross into a new pot. */
export function enterPot(tally: Tally, pot: Pot) {
  const { spansMs, counted, lastPour } = tally;
  if (pot !== tally.pot) Object.assign(tally, emptyTally(pot), { spansMs, counted, lastPour });
}

function addWeighed(tally: Tally, visit: Visit, weighing: WateringEvent) {
  const { at } = visit;
  const { intervalFrom } = tally;
  const beforeG = visit.firstG! - visit.aheadMl;
  const afterG = weighing.weightBeforeG! + visit.sinceMl;
  if (intervalFrom !== null && at - intervalFrom < SHORTEST_INTERVAL_MS) {
    tally.undriedG += afterG - beforeG;
  } else {
    if (intervalFrom !== null) addInterval(tally, tally.undriedG - beforeG, at - intervalFrom);
    tally.intervalFrom = at;
    tally.undriedG = afterG;
  }
  if (visit.waterMl > 0 && afterG - (tally.pot.thresholdG ?? 0) > GRAM_TOLERANCE) {
    tally.fullsG.push(afterG);
  }
  tally.weighing = weighing;
  tally.beforeG = beforeG;
  tally.latest = { at, weightG: afterG };
}

function addUnweighed(tally: Tally, { at, waterMl }: Visit, latest: WeightPoint) {
  const { thresholdG } = tally.pot;
  const loss = dailyLoss(tally);
  const beforeG =
    loss && thresholdG !== null ? weightAt(at, latest, thresholdG, loss.gramsADay) : latest.weightG;
  const fullG = fullWeight(tally) ?? tally.weighing!.weightBeforeG! + waterMl;
  const mostG = Math.max(fullG, (thresholdG ?? -Infinity) + waterMl);
  tally.undriedG += waterMl;
  tally.beforeG = beforeG;
  tally.latest = { at, weightG: Math.max(beforeG, Math.min(beforeG + waterMl, mostG)) };
}

/** Adds the visit that starts with the entry at `first`, among those before `end`. */
export function addVisit(tally: Tally, { entries, pots }: PlantLog, first: number, end: number) {
  const { at } = entries[first]!;
  if (at >= tally.pot.until) enterPot(tally, potAt(pots, at));
  const visit = visitFrom(entries, first, end, tally.pot.until);
  const { waterMl, weighing } = visit;
  const usualMl = usualIfFlood(tally, waterMl);
  let kept = visit;
  tally.flood = null;
  if (usualMl !== null) {
    const fullG = fullWeight(tally)!;
    kept = drained(visit, usualMl, fullG);
    tally.flood = { waterMl, countedMl: kept.waterMl };
    // A thirstier plant's new amount is a flood only once.
    if (waterMl <= fullG + GRAM_TOLERANCE) tally.poursMl.push(waterMl);
  } else if (waterMl > 0) {
    tally.poursMl.push(waterMl);
    tally.lastPour = visit;
  }
  if (weighing) addWeighed(tally, kept, weighing);
  else if (tally.latest) addUnweighed(tally, kept, tally.latest);
  return visit;
}
