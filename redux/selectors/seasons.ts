import { weakMapMemoize } from '@reduxjs/toolkit';
import { seasonOf } from '@/rules/crops/phases';
import type { Crop, Phase } from '@/types/records';
import type { RootState } from '../store';
import { selectPhases } from './records';

const seasonFor = weakMapMemoize((crop: Crop, phases: readonly Phase[]) =>
  seasonOf(crop.startDate, phases, crop.growthStart),
);

export const selectSeason = (state: RootState, crop: Crop) =>
  seasonFor(crop, selectPhases(state, crop.id));
