import { createSelector } from '@reduxjs/toolkit';
import { hasWeighing, productTotals, wateredFirst, waterTotal } from '@/rules/crops/statistics';
import { withoutFloatNoise } from '@/rules/input/numberText';
import { groupBy, NONE, sum } from '@/utils/lists';
import type { TimeRange } from '@/utils/timeRange';
import type { RootState } from '../store';
import { selectCrops, selectPlants, selectProducts } from './records';

const givenRange = (_: RootState, range: TimeRange) => range;

const allWaterings = (state: RootState) => state.garden.waterings;

const totalOf = (parts: readonly { ml: number }[]) =>
  withoutFloatNoise(sum(parts.map(({ ml }) => ml)));

export const selectWaterTotals = createSelector(
  [selectCrops, selectPlants, allWaterings, givenRange],
  (crops, allPlants, waterings, range) => {
    const plantsByCrop = groupBy(allPlants, (plant) => plant.cropId);
    const perCrop = crops.map((crop) => {
      const plants = (plantsByCrop.get(crop.id) ?? NONE).map((plant) => ({
        plant,
        isArchived: plant.archived || crop.archived,
        ml: waterTotal(waterings[plant.id] ?? NONE, range),
      }));
      return { crop, isArchived: crop.archived, plants: wateredFirst(plants), ml: totalOf(plants) };
    });
    return { perCrop: wateredFirst(perCrop), ml: totalOf(perCrop) };
  },
);

/** The plant to chart until one is chosen. It leads only if it is growing and has weights to show. */
export const selectPlantToChart = createSelector(
  [selectWaterTotals, allWaterings, givenRange],
  ({ perCrop }, waterings, range) => {
    const all = perCrop.flatMap(({ plants }) => plants);
    const growing = all.filter(({ isArchived }) => !isArchived);
    const isWeighed = ({ plant }: (typeof all)[number]) =>
      hasWeighing(waterings[plant.id] ?? NONE, range);
    const leader = growing.find(isWeighed);
    const first = leader ?? all.find(isWeighed) ?? growing[0] ?? all[0];
    return { plant: first?.plant, leads: leader !== undefined };
  },
);

export const selectProductTotals = createSelector(
  [selectProducts, (state: RootState) => state.garden.feedings, givenRange],
  (products, feedings, range) => {
    const totals = groupBy(
      productTotals(Object.values(feedings), range),
      (total) => total.productId,
    );
    return products.flatMap((product) => {
      const amounts = totals.get(product.id);
      return amounts ? [{ product, amounts }] : [];
    });
  },
);
