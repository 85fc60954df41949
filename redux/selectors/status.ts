import { weakMapMemoize } from '@reduxjs/toolkit';
import { shallowEqual } from 'react-redux';
import { worstOf, type PlantOutlook } from '@/rules/watering/cropStatus';
import { lastAmount } from '@/rules/watering/entryAdvice';
import { readHistory, type History } from '@/rules/watering/history';
import { nextInDays, outlookOf, type Need } from '@/rules/watering/outlook';
import { countUntil, potsOf } from '@/rules/watering/pots';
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

export interface Standing extends PlantOutlook {
  crop: Crop | undefined;
  pastPots: readonly PastPot[];
  minute: number;
  history: History;
}

// Each plant's last result. A save goes on from it, and a minute's tick reads no entry again.
const standings = new WeakMap<Plant, Standing>();

function historyOf(state: RootState, plant: Plant, pastPots: readonly PastPot[], last?: Standing) {
  const { now } = state.clock;
  const entries = selectWaterings(state, plant.id);
  const count = countUntil(entries, now);
  const earlier = last?.pastPots === pastPots ? last.history : undefined;
  if (earlier?.log.entries === entries && earlier.count === count) {
    const { from, until } = earlier.tally.pot;
    if (now >= from && now < until) return earlier;
  }
  const pots = earlier?.log.pots ?? potsOf(plant, pastPots);
  return readHistory({ entries, pots }, now, count, earlier);
}

export function selectStanding(
  state: RootState,
  plant: Plant,
  crop = selectCrop(state, plant.cropId),
) {
  const last = standings.get(plant);
  const pastPots = selectPastPots(state, plant.id);
  const history = historyOf(state, plant, pastPots, last);
  const minute = Math.floor(state.clock.now / MINUTE_MS);
  if (last?.history === history && last.crop === crop && last.minute === minute) return last;
  const outlook = outlookOf(plant, crop, history, state.clock.now);
  const standing = { plant, outlook, crop, pastPots, minute, history };
  standings.set(plant, standing);
  return standing;
}

export const selectHistory = (state: RootState, plant: Plant) =>
  selectStanding(state, plant).history;

export const selectOutlook = (state: RootState, plant: Plant) =>
  selectStanding(state, plant).outlook;

export const selectLastAmount = (state: RootState, plant: Plant) =>
  lastAmount(selectHistory(state, plant), state.clock.now);

const growing = weakMapMemoize((plants: readonly Plant[]) =>
  plants.filter((plant) => !plant.archived),
);

export const selectGrowingPlants = (state: RootState, cropId: string) =>
  growing(selectPlantsOfCrop(state, cropId));

function selectStandingsOfCrop(state: RootState, cropId: string) {
  const crop = selectCrop(state, cropId);
  return selectPlantsOfCrop(state, cropId).map((plant) => selectStanding(state, plant, crop));
}

export const selectCropStatus = (state: RootState, cropId: string) =>
  worstOf(selectStandingsOfCrop(state, cropId))?.need ?? 'unknown';

export interface CropSummary {
  crop: Crop;
  plants: readonly PlantOutlook[];
  lastWateredAt: number | null;
}

// A card is drawn again only when one of its own plants has changed.
const summaries = new WeakMap<Crop, CropSummary>();

function selectCropSummary(state: RootState, crop: Crop) {
  const plants = selectStandingsOfCrop(state, crop.id);
  const last = summaries.get(crop);
  if (last && shallowEqual(last.plants, plants)) return last;
  const latest = Math.max(0, ...plants.map(({ history }) => history.lastWatering?.at ?? 0));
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
    for (const { plant, outlook } of plants) {
      const list = lists[outlook.need];
      if (list) list.push(plant);
      else if (nextInDays(outlook) < Infinity) comingDays.push(nextInDays(outlook));
    }
  }
  return { now, soon, check, all: [...now, ...soon, ...check], comingDays };
});
