import { allPresent } from '@/rules/input/checked';
import { readWater, type Moment } from '@/rules/input/fields';
import { BLANK, quantityDraft, type Notation, type NumberDraft } from '@/rules/input/units';
import type { Plant, WateringEvent } from '@/types/records';
import { HOUR_MS } from '@/utils/days';
import { groupBy } from '@/utils/lists';
import { nearest, within } from '@/utils/timeRange';
import { count } from '@/utils/wording';
import type { Feed } from './feed';
import { checkLine, type FeedLine, type LineEdits } from './feedLines';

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
) {
  if (lines.length === 0) return { blocker: 'Add a product to save.' };
  const watered = rows.filter((row) => row.waterMl);
  const fed = watered.length > 0 ? watered : rows;
  // Plants with the same water get the same amounts, which are worked out once.
  const feedings: PlantFeeding[] | undefined = allPresent(
    [...groupBy(fed, (row) => row.waterMl)].map(([waterMl, alike]) => {
      const feed = allPresent(lines.map((line) => checkLine(line, waterMl, notation).feed));
      return feed && alike.map(({ plant, wateringId }) => ({ plant, feed, waterMl, wateringId }));
    }),
  )?.flat();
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
