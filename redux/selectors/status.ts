// Memoised on each plant's own entries, so a save works out one plant again and no other.
import { weakMapMemoize } from '@reduxjs/toolkit';
import { outlookOf, readPot, worstStatus, type Pot, type Status } from '@/rules/watering/status';
import type { Plant, WateringEvent } from '@/types/records';
import type { RootState } from '../store';
import { selectActiveCrops, selectCrops, selectPlantsOfCrop, selectWaterings } from './records';

const potOf = weakMapMemoize((plant: Plant, entries: readonly WateringEvent[]) =>
  readPot(entries, plant.dryThresholdG),
);

// Keyed by the clock object and not its number, so that past minutes can be collected.
const outlookAt = weakMapMemoize((clock: RootState['clock'], pot: Pot) =>
  outlookOf(pot, clock.now),
);

export const selectPot = (state: RootState, plant: Plant) =>
  potOf(plant, selectWaterings(state, plant.id));

export const selectOutlook = (state: RootState, plant: Plant) =>
  outlookAt(state.clock, selectPot(state, plant));

export const selectCropStatus = (state: RootState, cropId: string) =>
  worstStatus(selectPlantsOfCrop(state, cropId).map((plant) => selectOutlook(state, plant).status));

export const selectCropSummaries = weakMapMemoize((state: RootState) =>
  selectCrops(state).map((crop) => {
    const times = selectPlantsOfCrop(state, crop.id).flatMap(
      (plant) => selectPot(state, plant).lastWatering?.at ?? [],
    );
    return {
      crop,
      status: selectCropStatus(state, crop.id),
      lastWateredAt: times.length > 0 ? Math.max(...times) : null,
    };
  }),
);

export const selectDuePlants = weakMapMemoize((state: RootState) => {
  const plants = selectActiveCrops(state).flatMap((crop) => selectPlantsOfCrop(state, crop.id));
  const having = (status: Status) =>
    plants.filter((plant) => selectOutlook(state, plant).status === status);
  const [now, soon] = [having('now'), having('soon')];
  return { now, soon, all: [...now, ...soon] };
});
