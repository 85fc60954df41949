import { DAY_MS, MINUTE_MS } from '@/utils/days';
import type { PotSummary } from './addVisit';
import { dailyLoss, SHORTEST_SEASON_MS, timeDry, weightAt } from './dailyLoss';
import { GRAM_TOLERANCE } from './entries';
import { fullWeight } from './fullWeight';
import { LAST_ENTRIES, type LogSummary } from './logSummary';

/** The status by weight alone. */
export type Dryness = 'now' | 'soon' | 'ok' | 'unknown';

const SOON_FACTOR = 1.15;
const FIRST_FILLING_ML = 250;
const STALE_AFTER_MS = 7 * DAY_MS;
// Drying that the shown digits hide does not yet turn a reading into an estimate.
const UNSEEN_G = 0.05;

/** Where "Water soon" starts. 15% of a heavy pot is more than all the water that it holds. */
export function soonLimit(summary: PotSummary, thresholdG: number) {
  const { waterings, lastWaterMl, weighing } = summary;
  const limitG = thresholdG * SOON_FACTOR;
  if (!weighing || (waterings < 2 && lastWaterMl < FIRST_FILLING_ML)) return limitG;
  const fullG = fullWeight(summary) ?? weighing.weightBeforeG! + lastWaterMl;
  return fullG > thresholdG + GRAM_TOLERANCE ? Math.min(limitG, (thresholdG + fullG) / 2) : limitG;
}

export function drynessOf(weightG: number, summary: LogSummary): Dryness {
  const { thresholdG } = summary.pot;
  if (thresholdG === null) return 'unknown';
  if (weightG <= thresholdG + GRAM_TOLERANCE) return 'now';
  return weightG <= soonLimit(summary, thresholdG) + GRAM_TOLERANCE ? 'soon' : 'ok';
}

export interface Estimate {
  dryness: Dryness;
  estimateG: number | null;
  /** Whether the estimate was read, worked out, or has stopped falling at the threshold. */
  basis: 'read' | 'estimated' | 'floor';
  /** Why the dryness is unknown. */
  missing: 'threshold' | 'weight' | 'recentWeight' | 'drainedWeight' | null;
  /** The suggested watering. */
  dueAt: number | null;
}

const noEstimate = (missing: Estimate['missing']): Estimate => ({
  dryness: 'unknown',
  estimateG: null,
  basis: 'read',
  missing,
  dueAt: null,
});

export function estimateAt(summary: LogSummary, now: number): Estimate {
  const { latest, weighing } = summary;
  const { thresholdG } = summary.pot;
  const lacking = thresholdG === null ? 'threshold' : null;
  if (!latest || !weighing) return noEstimate(lacking ?? (weighing ? 'drainedWeight' : 'weight'));
  const loss = dailyLoss(summary);
  // In a long log, the intervals of a daily loss may lie beyond the entries that are looked at.
  const lastsMs = loss?.lastsMs ?? (summary.count > LAST_ENTRIES ? SHORTEST_SEASON_MS : Infinity);
  if (now - weighing.at > lastsMs) return noEstimate(lacking ?? 'recentWeight');

  const isDrying = loss !== null && thresholdG !== null;
  const dueAt = isDrying ? timeDry(latest, thresholdG, loss.gramsADay) : null;
  const estimateG = isDrying ? weightAt(now, latest, thresholdG, loss.gramsADay) : latest.weightG;
  const isDue = dueAt !== null && now >= dueAt;
  const readG = weighing.weightAfterG ?? weighing.weightBeforeG!;
  const isAsRead = latest.at === weighing.at && Math.abs(estimateG - readG) < UNSEEN_G;
  const hasDried = isDue && now - latest.at > MINUTE_MS && estimateG === thresholdG;
  const basis = hasDried ? 'floor' : isAsRead ? 'read' : 'estimated';

  let dryness = drynessOf(estimateG, summary);
  // The gram tolerance must not turn the icon before the suggested time.
  if (isDrying && !isDue && dryness === 'now') dryness = 'soon';
  if (dryness === 'ok' && !loss && now - latest.at > STALE_AFTER_MS) {
    return { dryness: 'unknown', estimateG, basis, missing: 'recentWeight', dueAt };
  }
  return { dryness, estimateG, basis, missing: lacking, dueAt };
}
