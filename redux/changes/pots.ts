import { inSteps, put, recordsIn, remove, type Change, type Garden } from '@/db/garden';
import type { PotChange } from '@/rules/watering/potForm';
import type { PastPot } from '@/types/records';
import { newId } from '@/utils/newId';
import { storedPlant } from './common';

/** A plant, a time, and the entry that is logged then, if there is one. */
interface Place {
  plantId: string;
  at: number;
  entryId?: string;
}

/** With no past pot, it is the present one's. */
const thresholdChange = (
  garden: Garden,
  plantId: string,
  past: PastPot | undefined,
  dryThresholdG: number | null,
) =>
  past
    ? put('pastPots', { ...past, dryThresholdG })
    : put('plants', { ...storedPlant(garden, plantId), dryThresholdG });

/** Corrects the pot that the plant was in at that time, or starts a new one then. */
export function potChanges(garden: Garden, place: Place, change: Partial<PotChange>): Change[] {
  const { plantId, at } = place;
  const { thresholdG, isNewPot, newPotFrom } = change;
  if (thresholdG === undefined) return [];
  const pastPots = recordsIn(garden, 'pastPots', plantId);
  const past = pastPots.find(({ until }) => at < until);
  const { dryThresholdG } = past ?? storedPlant(garden, plantId);
  const [until, entryId] = [newPotFrom?.at ?? at, newPotFrom?.id ?? place.entryId ?? null];
  const isKnown = pastPots.some((pot) => (entryId ? pot.entryId === entryId : pot.until === until));
  // Repots of one instant fall in the order of their ids, and this one is the latest.
  const twin = pastPots.findLast((pot) => pot.until === until);
  const id = twin ? `${twin.id}+` : newId();
  return [
    ...(isNewPot && !isKnown
      ? [put('pastPots', { id, plantId, until, dryThresholdG, entryId })]
      : []),
    ...(thresholdG === dryThresholdG ? [] : [thresholdChange(garden, plantId, past, thresholdG)]),
  ];
}

/** The pot that a repot started, unless that is the present one. */
function pastPotAfter(garden: Garden, { id, plantId }: PastPot) {
  const pots = recordsIn(garden, 'pastPots', plantId);
  return pots[pots.findIndex((pot) => pot.id === id) + 1];
}

export const joinChanges = (garden: Garden, repot: PastPot, thresholdG: number | null) => [
  remove('pastPots', repot),
  thresholdChange(garden, repot.plantId, pastPotAfter(garden, repot), thresholdG),
];

/** Takes a repot back, and logs it anew with its corrected entry. */
export function movedRepotChanges(
  before: Garden,
  repot: PastPot,
  place: Place,
  { isNewPot = true, thresholdG }: Partial<PotChange>,
) {
  const started = pastPotAfter(before, repot) ?? storedPlant(before, repot.plantId);
  const keptG = isNewPot ? started.dryThresholdG : undefined;
  const change = { isNewPot, thresholdG: thresholdG === undefined ? keptG : thresholdG };
  return inSteps(before, [
    (garden) => joinChanges(garden, repot, repot.dryThresholdG),
    (garden) => potChanges(garden, place, change),
  ]).changes;
}
