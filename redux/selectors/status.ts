import { weakMapMemoize } from '@reduxjs/toolkit';
import { shallowEqual } from 'react-redux';
import { firstCheckDays } from '@/db/guide';
import { lastAmount } from '@/rules/watering/entryAdvice';
import { summariseLog } from '@/rules/watering/logSummary';
import { nextInDays, statusOf, type Need, type PlantStatus } from '@/rules/watering/plantStatus';
import { countUntil, potAt, potsOf } from '@/rules/watering/pots';
import type { Crop, PastPot, Plant } from '@/types/records';
import { MINUTE_MS } from '@/utils/days';
import type { RootState } from '../store';
import {
  selectCrop,
  selectCrops,
  selectPastPots,
  selectPlantsOfCrop,
  selectWaterings,
} from './records';

interface Remembered {
  status: PlantStatus;
  crop: Crop | undefined;
  pastPots: readonly PastPot[];
  minute: number;
}

// Each plant's last result, so that a minute's tick or another plant's save reads no entry again.
const remembered = new WeakMap<Plant, Remembered>();

function summaryOf(
  state: RootState,
  plant: Plant,
  pastPots: readonly PastPot[],
  last?: Remembered,
) {
  const { now } = state.clock;
  const entries = selectWaterings(state, plant.id);
  const count = countUntil(entries, now);
  const earlier = last?.pastPots === pastPots ? last.status.summary : undefined;
  const isSame = earlier?.log.entries === entries && earlier.count === count;
  return isSame && earlier.pot === potAt(earlier.log.pots, now)
    ? earlier
    : summariseLog({ entries, pots: potsOf(plant, pastPots) }, now, count);
}

export function selectStatus(
  state: RootState,
  plant: Plant,
  crop = selectCrop(state, plant.cropId),
) {
  const last = remembered.get(plant);
  const pastPots = selectPastPots(state, plant.id);
  const summary = summaryOf(state, plant, pastPots, last);
  const minute = Math.floor(state.clock.now / MINUTE_MS);
  if (last?.status.summary === summary && last.crop === crop && last.minute === minute)
    return last.status;
  const status = statusOf(plant, crop, summary, state.clock.now, firstCheckDays(plant.speciesKey));
  remembered.set(plant, { status, crop, pastPots, minute });
  return status;
}

export const selectLogSummary = (state: RootState, plant: Plant) =>
  selectStatus(state, plant).summary;

export const selectLastAmount = (state: RootState, plant: Plant) =>
  lastAmount(selectLogSummary(state, plant), state.clock.now);

const growing = weakMapMemoize((plants: readonly Plant[]) =>
  plants.filter((plant) => !plant.archived),
);

export const selectGrowingPlants = (state: RootState, cropId: string) =>
  growing(selectPlantsOfCrop(state, cropId));

export interface CropSummary {
  crop: Crop;
  plants: readonly PlantStatus[];
  lastWateredAt: number | null;
}

// A card is drawn again only when one of its own plants has changed.
const summaries = new WeakMap<Crop, CropSummary>();

function selectCropSummary(state: RootState, crop: Crop) {
  const plants = selectPlantsOfCrop(state, crop.id).map((plant) =>
    selectStatus(state, plant, crop),
  );
  const last = summaries.get(crop);
  if (last && shallowEqual(last.plants, plants)) return last;
  const latest = Math.max(
    0,
    ...plants.map(({ plant, summary }) => (!plant.archived && summary.lastWatering?.at) || 0),
  );
  const summary = { crop, plants, lastWateredAt: latest || null };
  summaries.set(crop, summary);
  return summary;
}

export const selectCropSummaries = weakMapMemoize((state: RootState): CropSummary[] =>
  selectCrops(state).map((crop) => selectCropSummary(state, crop)),
);

/** The plants that want water or a look, crop by crop, and in how many days each other one will. */
export const selectDuePlants = weakMapMemoize((state: RootState) => {
  const [now, soon, check]: [Plant[], Plant[], Plant[]] = [[], [], []];
  const lists: Partial<Record<Need, Plant[]>> = { now, soon, check };
  const comingDays: number[] = [];
  for (const { plants } of selectCropSummaries(state)) {
    for (const status of plants) {
      const list = lists[status.need];
      if (list) list.push(status.plant);
      else if (nextInDays(status) < Infinity) comingDays.push(nextInDays(status));
    }
  }
  return { now, soon, check, all: [...now, ...soon, ...check], comingDays };
});
