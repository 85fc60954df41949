import { weakMapMemoize } from '@reduxjs/toolkit';
import type { Season } from '@/rules/crops/phases';
import type { FedCrop } from '@/rules/plans/fedChart';
import type { FedPlant } from '@/rules/plans/given';
import type { Crop, Feeding, PlanRow, Plant, Product } from '@/types/records';
import type { RootState } from '../store';
import { selectFeedings, selectPlanRows, selectPlantsOfCrop, selectProducts } from './records';
import { selectSeason } from './seasons';

const fedPlantOf = weakMapMemoize((plant: Plant, feedings: readonly Feeding[]) => ({
  plant,
  feedings,
}));

const fedCropOf = weakMapMemoize(
  (
    rows: readonly PlanRow[],
    season: Season,
    products: readonly Product[],
    isArchived: boolean,
    ...plants: FedPlant[]
  ): FedCrop => ({
    rows,
    season,
    products,
    plants,
    isArchived,
  }),
);

export const selectFedCrop = (state: RootState, crop: Crop) =>
  fedCropOf(
    selectPlanRows(state, crop.planId),
    selectSeason(state, crop),
    selectProducts(state),
    crop.archived,
    ...selectPlantsOfCrop(state, crop.id).map((plant) =>
      fedPlantOf(plant, selectFeedings(state, plant.id)),
    ),
  );

export const selectWasFed = (state: RootState, crop: Crop) =>
  selectPlantsOfCrop(state, crop.id).some(({ id }) => selectFeedings(state, id).length > 0);
