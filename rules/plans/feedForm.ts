import { allPresent } from '@/rules/input/checked';
import { readWater, type Moment } from '@/rules/input/fields';
import { BLANK, quantityDraft, type Notation, type NumberDraft } from '@/rules/input/units';
import type { Plant, WateringEvent } from '@/types/records';
import { HOUR_MS } from '@/utils/days';
import { groupBy, NONE } from '@/utils/lists';
import { nearest, within } from '@/utils/timeRange';
import { count } from '@/utils/wording';
import { doseKey, type Dose } from './dosing';
import type { Feed } from './feed';
import type { PlantFeed } from './feedDue';
import { checkLine, type FeedLine, type LineEdits } from './feedLines';
import { dosesFor, isSecondFeed, type CropFeed } from './weekFeed';

export interface FeedingDraft extends LineEdits {
  /** Null for the whole crop. */
  plantId: string | null;
  moment: Moment | null;
  /** For every plant that has none of its own. */
  water: NumberDraft;
  /** By plant id. */
  ownWater: Readonly<Record<string, NumberDraft>>;
  usesLastAmounts: boolean;
  /** Plants that were just watered, but whose feed did not go in that water. */
  apartIds: readonly string[];
  logsWater: boolean;
}

export const blankFeeding = (plantId: string | null): FeedingDraft => ({
  plantId,
  moment: null,
  water: BLANK,
  ownWater: {},
  usesLastAmounts: false,
  apartIds: [],
  logsWater: true,
  ownLines: [],
  removedIds: [],
  productEdits: [],
});

export interface FedPlant {
  plant: Plant;
  entries: readonly WateringEvent[];
  lastMl: number | null;
}

/** The watering within an hour that the form offers as the feed's water. */
const justPoured = ({ entries }: FedPlant, at: number) =>
  nearest(
    within(entries, { from: at - HOUR_MS, to: at + HOUR_MS }).filter(({ waterMl }) => waterMl),
    at,
  );

/** Each plant's water: just poured, typed for it, its last amount, or else the shared field's. */
export function feedWater(
  draft: FeedingDraft,
  plants: readonly FedPlant[],
  at: number,
  notation: Notation,
) {
  return plants.map((fed) => {
    const { plant, lastMl } = fed;
    const recent = justPoured(fed, at);
    const watering = draft.apartIds.includes(plant.id) ? undefined : recent;
    const last =
      draft.usesLastAmounts && lastMl ? quantityDraft(lastMl, 'water', notation) : undefined;
    // One that was just watered gets no more water unless that is typed for it.
    const own =
      plants.length > 1 && !watering
        ? (draft.ownWater[plant.id] ?? (recent ? BLANK : last))
        : undefined;
    const { value = null, error } = watering
      ? { value: watering.waterMl, error: undefined }
      : readWater(own ?? draft.water, notation);
    return { id: plant.id, plant, recent, wateringId: watering?.id, own, waterMl: value, error };
  });
}

export type PlantWater = ReturnType<typeof feedWater>[number];

export const wateredAt = (rows: readonly PlantWater[]) =>
  rows.every(({ wateringId }) => wateringId) ? rows[0]?.recent?.at : undefined;

/** By the id of a plan's line: the plants that are not due it, or whose water has it already. */
export type LeftOut = ReadonlyMap<string, readonly Plant[]>;

export function leftOutOf(cropFeed: CropFeed, rows: readonly PlantWater[]): LeftOut {
  const wateringIds = new Map(rows.map(({ id, wateringId }) => [id, wateringId]));
  const inWater = (fed: PlantFeed) => fed.dosesIn.get(wateringIds.get(fed.plant.id) ?? '') ?? NONE;
  // Right after the week's last feed, the grower has come to add to it, and not to feed again.
  const isJustFed =
    isSecondFeed(cropFeed) && cropFeed.plants.some((fed) => inWater(fed).length > 0);
  const skips = (fed: PlantFeed, dose: Dose) =>
    isJustFed || !dosesFor(cropFeed, fed).includes(dose) || inWater(fed).includes(dose);
  return new Map(
    cropFeed.doses.map((dose) => [
      doseKey(dose),
      cropFeed.plants.flatMap((fed) => (skips(fed, dose) ? fed.plant : [])),
    ]),
  );
}

export const getsLine = (plant: Plant, { id }: FeedLine, leftOut?: LeftOut) =>
  !leftOut?.get(id)?.includes(plant);

export interface PlantFeeding {
  plant: Plant;
  feed: readonly Feed[];
  waterMl: number | null;
  /** Given when that water is already logged. */
  wateringId?: string;
}

/** The feedings, or why there are none yet. Once any plant has water, those with none are skipped. */
export function checkFeeding(
  lines: readonly FeedLine[],
  rows: readonly PlantWater[],
  logsWater: boolean,
  notation: Notation,
  leftOut?: LeftOut,
) {
  if (lines.length === 0) return { blocker: 'Add a product to save.' };
  const watered = rows.filter((row) => row.waterMl);
  const fed = watered.length > 0 ? watered : rows;
  // Plants with the same water get the same amounts, which are worked out once.
  const feedings: PlantFeeding[] | undefined = allPresent(
    [...groupBy(fed, (row) => row.waterMl)].flatMap(([waterMl, alike]) => {
      const feeds = lines.map((line) => checkLine(line, waterMl, notation).feed);
      return alike.map(({ plant, wateringId }) => {
        const feed = allPresent(
          feeds.filter((_, index) => getsLine(plant, lines[index]!, leftOut)),
        );
        return feed && { plant, feed, waterMl, wateringId };
      });
    }),
  );
  if (!feedings?.length || rows.some((row) => row.error)) {
    return { blocker: 'Enter the water or each amount, and fix any marked field.' };
  }
  const lacksWater = logsWater && watered.length === 0;
  const skipped =
    fed.length < rows.length
      ? `${fed.length} of ${count(rows.length, 'plant')}. Those with no water are skipped.`
      : undefined;
  return {
    feedings,
    note: lacksWater ? 'No water is typed, so no watering is logged.' : skipped,
    done: `${count(fed.length, 'plant')} fed${lacksWater ? ', no watering logged' : ''}`,
  };
}
