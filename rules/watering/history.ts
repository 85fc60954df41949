import type { WateringEvent } from '@/types/records';
import { compareEntries } from '@/utils/order';
import { countUntil, potAt, type PlantLog } from './pots';
import { lateCheckpoint, type Checkpoint } from './shortcut';
import { addVisit, copyTally, enterPot, type Tally } from './tally';
import { VISIT_MS } from './visits';

/** All that a plant's log says up to an instant. It holds until the next entry or pot. */
export interface History {
  log: PlantLog;
  /** How many of the entries count. */
  count: number;
  tally: Tally;
  /** Before the last visit, which a further entry may still join. */
  checkpoint: Checkpoint;
  lastWatering: WateringEvent | null;
}

/** The index of the last entry with water before `end`, or -1. */
export function wateringBefore(entries: readonly WateringEvent[], end: number) {
  let index = end - 1;
  while (index >= 0 && entries[index]!.waterMl === null) index--;
  return index;
}

const copyOf = ({ index, tally }: Checkpoint) => ({ index, tally: copyTally(tally) });

/** Whether the log is the same up to the checkpoint of a history that was read earlier. */
function continues({ entries, pots }: PlantLog, count: number, { log, checkpoint }: History) {
  if (pots !== log.pots || checkpoint.index === 0 || checkpoint.index >= count) return false;
  const earlier = log.entries;
  if (entries === earlier) return true;
  let { index } = checkpoint;
  while (index >= 0 && entries[index] === earlier[index]) index--;
  return index < 0;
}

/** Reads the first `count` entries, as seen at `at`. `earlier` only saves work. */
export function readHistory(
  log: PlantLog,
  at: number,
  count = countUntil(log.entries, at),
  earlier?: History,
): History {
  const { entries, pots } = log;
  const checkpoint =
    earlier && continues(log, count, earlier)
      ? copyOf(earlier.checkpoint)
      : lateCheckpoint(log, count);
  const lastAt = entries[count - 1]?.at ?? at;
  while (count > 0 && lastAt - entries[checkpoint.index]!.at > VISIT_MS) {
    checkpoint.index = addVisit(checkpoint.tally, log, checkpoint.index, count).end;
  }
  const tally = tallyFrom(checkpoint, log, count);
  enterPot(tally, potAt(pots, at));
  const lastWatering = entries[wateringBefore(entries, count)] ?? null;
  return { log, count, tally, checkpoint, lastWatering };
}

function tallyFrom(checkpoint: Checkpoint, log: PlantLog, end: number) {
  const tally = copyTally(checkpoint.tally);
  for (let { index } = checkpoint; index < end;) index = addVisit(tally, log, index, end).end;
  return tally;
}

/** The tally once this entry, which is none earlier than the history's, is saved too. */
export function tallyWith({ log, count, checkpoint }: History, entry: WateringEvent) {
  const entries = [...log.entries.slice(checkpoint.index, count), entry].sort(compareEntries);
  return tallyFrom({ ...checkpoint, index: 0 }, { ...log, entries }, entries.length);
}
