import type { WateringEvent } from '@/types/records';
import { compareEntries } from '@/utils/order';
import { addVisit, emptyPot, enterPot, type PotSummary } from './addVisit';
import type { Intervals } from './dailyLoss';
import { countUntil, potAt, type PlantLog } from './pots';
import type { Visit } from './visits';

/** The rules look no further back, so a long log costs no more than a short one. */
export const LAST_ENTRIES = 100;

/** All that a plant's log says up to an instant. It holds until the next entry or pot. */
export interface LogSummary extends PotSummary, Intervals {
  log: PlantLog;
  /** How many of the entries lie up to that instant. */
  count: number;
  lastWatering: WateringEvent | null;
  /** The last watered visit that was no flush. */
  lastPour: Visit | null;
}

/** The index of the last entry with water before `end`, or -1. */
export function wateringBefore(entries: readonly WateringEvent[], end: number) {
  let index = end - 1;
  while (index >= 0 && entries[index]!.waterMl === null) index--;
  return index;
}

export const firstLookedAt = (count: number) => Math.max(0, count - LAST_ENTRIES);

/** Before any visit is added. */
export const emptySummary = (log: PlantLog, count: number): LogSummary => ({
  ...emptyPot(log.pots[0]!),
  spansMs: [],
  counted: [],
  log,
  count,
  lastWatering: log.entries[wateringBefore(log.entries, count)] ?? null,
  lastPour: null,
});

/** Reads the first `count` entries, as seen at `at`. */
export function summariseLog(log: PlantLog, at: number, count = countUntil(log.entries, at)) {
  const summary = emptySummary(log, count);
  for (let index = firstLookedAt(count); index < count;) index = addVisit(summary, index).end;
  enterPot(summary, potAt(log.pots, at));
  return summary;
}

/** The entries that come before a new one. */
export type LogSoFar = Pick<LogSummary, 'log' | 'count'>;

/** The summary once this entry, which is none earlier than the others, is saved too. */
export function summaryWith({ log, count }: LogSoFar, entry: WateringEvent) {
  const entries = [...log.entries.slice(firstLookedAt(count), count), entry].sort(compareEntries);
  return summariseLog({ ...log, entries }, entry.at, entries.length);
}
