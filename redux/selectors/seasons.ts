import { createSelector, weakMapMemoize } from '@reduxjs/toolkit';
import { seasonOf } from '@/rules/crops/phases';
import type { Crop, Phase } from '@/types/records';
import { NONE } from '@/utils/lists';
import type { RootState } from '../store';
import { selectCrops, selectPhases } from './records';

const seasonFor = weakMapMemoize((crop: Crop, phases: readonly Phase[]) =>
  seasonOf(crop.startDate, phases, crop.growthStart),
);

export const selectSeason = (state: RootState, crop: Crop) =>
  seasonFor(crop, selectPhases(state, crop.id));

/** The crops with these ids, each with its season. */
export const selectCropsInSeason = createSelector(
  [selectCrops, (state: RootState) => state.garden.phases, (_, ids: readonly string[]) => ids],
  (crops, phases, ids) =>
    crops
      .filter((crop) => ids.includes(crop.id))
      .map((crop) => ({ ...crop, season: seasonFor(crop, phases[crop.id] ?? NONE) })),
);
