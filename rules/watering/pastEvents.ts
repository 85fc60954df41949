import { latestLogs, type Logged } from '@/rules/crops/timeline';
import type { Feeding, PastPot, WateringEvent } from '@/types/records';

export type PastEvent = Logged | PastPot;

export const isRepot = (event: PastEvent) => 'until' in event;

export const timeOfEvent = (event: PastEvent) => (isRepot(event) ? event.until : event.at);

/** The latest `most` logs and the repots among them, oldest first. A repot precedes the entries of its instant. */
export function pastEvents(
  pastPots: readonly PastPot[],
  waterings: readonly WateringEvent[],
  feedings: readonly Feeding[],
  most = Infinity,
): PastEvent[] {
  const logs = latestLogs(waterings, feedings, most);
  const from = waterings.length + feedings.length > most ? logs[0]!.at : -Infinity;
  const repots = pastPots.filter(({ until }) => until >= from);
  return [...repots, ...logs].sort((a, b) => timeOfEvent(a) - timeOfEvent(b));
}
