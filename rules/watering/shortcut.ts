// The rules run forwards from a plant's first entry, but each looks only a few visits back. So a
// tally begun part-way catches up with the true one, and this finds a place where it surely has.
import type { WateringEvent } from '@/types/records';
import { INTERVALS_NEEDED, SHORTEST_INTERVAL_MS } from './dailyLoss';
import { FULL_VISITS, USUAL_VISITS } from './fullWeight';
import type { PlantLog } from './pots';
import { addVisit, emptyTally, type Tally } from './tally';

const FIRST_REACH = 14;

/** The tally of all entries before `index`, where a visit starts. */
export interface Checkpoint {
  index: number;
  tally: Tally;
}

/** After 12 hours with no entry a visit starts, and the next weighed one starts an interval. */
function pauseBefore(entries: readonly WateringEvent[], place: number) {
  let index = place;
  while (index > 0 && entries[index]!.at - entries[index - 1]!.at < SHORTEST_INTERVAL_MS) index--;
  return index;
}

function isUnweighed(entries: readonly WateringEvent[], end: number) {
  let index = 0;
  while (index < end && entries[index]!.weightBeforeG === null) index++;
  return index === end;
}

/** Reads on from `start` until all that the tally holds comes from visits that were surely no floods. */
function catchUp(log: PlantLog, start: number, end: number): Checkpoint | undefined {
  const tally = emptyTally(log.pots[0]!);
  // With no weighing there are no floods, full weights or intervals.
  const needsOnlyPours = isUnweighed(log.entries, end);
  let { pot } = tally;
  // The full weight is above the threshold, and no lower than the last reading that had water.
  let readG = 0;
  let lightPours = 0;
  let fullsInDoubt = 0;
  // Whether the first three are breaks depends on intervals before the start.
  let intervalsInDoubt = INTERVALS_NEEDED;
  for (let index = start; ;) {
    const { waterMl, weighing, end: next } = addVisit(tally, log, index, end);
    if ((index = next) === end) return undefined;
    if (pot !== tally.pot) [pot, readG, lightPours, fullsInDoubt] = [tally.pot, 0, 0, 0];
    if (waterMl === 0) continue;

    const { poursMl, fullsG, counted } = tally;
    const isLight = needsOnlyPours || waterMl <= readG || waterMl <= (pot.thresholdG ?? 0);
    const isUsual = isLight && lightPours > 0 && waterMl <= 2 * poursMl[poursMl.length - 2]!;
    lightPours = isLight ? lightPours + 1 : 0;
    if (weighing) readG = weighing.weightBeforeG!;
    if (!isUsual) {
      fullsInDoubt = fullsG.length;
      intervalsInDoubt = Math.max(intervalsInDoubt, counted.length + 1);
    }
    if (lightPours < USUAL_VISITS) continue;
    const areWeightsSure =
      fullsG.length - fullsInDoubt >= FULL_VISITS &&
      counted.length - intervalsInDoubt >= INTERVALS_NEEDED;
    if (needsOnlyPours || areWeightsSure) return { index, tally };
  }
}

/** A checkpoint before `end`: a late one for most logs, and the very start if none is sure. */
export function lateCheckpoint(log: PlantLog, end: number): Checkpoint {
  for (let reach = FIRST_REACH; reach < end; reach *= 2) {
    const start = pauseBefore(log.entries, end - reach);
    if (start === 0) break;
    const checkpoint = catchUp(log, start, end);
    if (checkpoint) return checkpoint;
  }
  return { index: 0, tally: emptyTally(log.pots[0]!) };
}
