import { allPresent } from '@/rules/input/checked';
import { readWater, type Moment } from '@/rules/input/fields';
import { BLANK, quantityDraft, type Notation, type NumberDraft } from '@/rules/input/units';
import type { Plant, WateringEvent } from '@/types/records';
import { HOUR_MS } from '@/utils/days';
import { groupBy, sum } from '@/utils/lists';
import { within } from '@/utils/timeRange';
import { count } from '@/utils/wording';
import { checkLine, followsWater, type FeedLine, type LineEdits } from './feedLines';

export interface FeedingDraft extends LineEdits {
  /** Null for the whole crop. */
  plantId: string | null;
  moment: Moment | null;
  /** For every plant that has none of its own. Null until it is touched. */
  water: NumberDraft | null;
  /** By plant id. */
  ownWater: Readonly<Record<string, NumberDraft>>;
  usesLastAmounts: boolean;
  /** Null until the switch is touched. */
  logsWater: boolean | null;
}

export const blankFeeding = (plantId: string | null): FeedingDraft => ({
  plantId,
  moment: null,
  water: null,
  ownWater: {},
  usesLastAmounts: false,
  logsWater: null,
  ownLines: [],
  removedIds: [],
  productEdits: [],
});

export interface FedPlant {
  plant: Plant;
  entries: readonly WateringEvent[];
  lastMl: number | null;
}

/** Feed given within an hour of a watering was most likely in that same water. */
const justPoured = ({ entries }: FedPlant, at: number) =>
  sum(
    within(entries, { from: at - HOUR_MS, to: at + HOUR_MS }).map(({ waterMl }) => waterMl ?? 0),
  ) || null;

/** Each plant's water: typed for it, just poured, its last amount, or else the shared field's. */
export function feedWater(
  draft: FeedingDraft,
  plants: readonly FedPlant[],
  at: number,
  notation: Notation,
) {
  const toDraft = (ml: number | null = null) => quantityDraft(ml, 'water', notation);
  const poured = plants.map((plant) => justPoured(plant, at));
  const isPouredAlike = poured.every((ml) => ml === poured[0]);
  const shared = draft.water ?? (isPouredAlike ? toDraft(poured[0]) : BLANK);
  const rows = plants.map(({ plant, lastMl }, index) => {
    const knownMl =
      (isPouredAlike ? null : poured[index]) ?? (draft.usesLastAmounts ? lastMl : null);
    const known = knownMl ? toDraft(knownMl) : undefined;
    const own = plants.length > 1 ? (draft.ownWater[plant.id] ?? known) : undefined;
    const { value = null, error } = readWater(own ?? shared, notation);
    const wasWatered = poured[index] !== null;
    return { id: plant.id, plant, own, waterMl: value, error, wasWatered };
  });
  const unwatered = rows.filter((row) => !row.wasWatered);
  const logsWater = draft.logsWater ?? unwatered.length > 0;
  return {
    rows,
    /** Absent where every plant was just given water of its own. */
    shared: isPouredAlike || unwatered.length > 0 ? shared : undefined,
    logsWater,
    pours: (logsWater ? (unwatered.length > 0 ? unwatered : rows) : []).filter(
      (row) => row.waterMl,
    ),
  };
}

export type FeedWater = ReturnType<typeof feedWater>;

/** The feedings, or why there are none yet. A dose needs water, so a plant with none is skipped. */
export function checkFeeding(
  lines: readonly FeedLine[],
  { rows, logsWater, pours }: FeedWater,
  notation: Notation,
) {
  if (lines.length === 0) return { blocker: 'Add a product to save.' };
  const fed = lines.some(followsWater) ? rows.filter((row) => row.waterMl) : rows;
  // Plants with the same water get the same amounts, which are worked out once.
  const feedings = allPresent(
    [...groupBy(fed, (row) => row.waterMl)].map(([waterMl, alike]) =>
      allPresent(lines.map((line) => checkLine(line, waterMl, notation).feed))?.flatMap((feed) =>
        alike.map(({ id }) => ({ ...feed, plantId: id })),
      ),
    ),
  )?.flat();
  if (!feedings?.length || rows.some((row) => row.error)) {
    return { blocker: 'Enter the water or each amount, and fix any marked field.' };
  }
  const lacksWater = logsWater && pours.length === 0 && fed.length === rows.length;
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
