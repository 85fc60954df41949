import { latestLogs, type Logged } from '@/rules/crops/timeline';
import type { NutrientEvent, PastPot, WateringEvent } from '@/types/records';

export type PastEvent = Logged | PastPot;

export const isRepot = (event: PastEvent) => 'until' in event;

export const timeOfEvent = (event: PastEvent) => (isRepot(event) ? event.until : event.at);

/** The latest `most` logs and repots, oldest first. A repot precedes the entries of its instant. */
export const pastEvents = (
  pastPots: readonly PastPot[],
  waterings: readonly WateringEvent[],
  feedings: readonly NutrientEvent[],
  most = Infinity,
): PastEvent[] =>
  [...pastPots, ...latestLogs(waterings, feedings, most)]
    .sort((a, b) => timeOfEvent(a) - timeOfEvent(b))
    .slice(-most);
