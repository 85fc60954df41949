import { createSelector } from '@reduxjs/toolkit';
import { productTotals, waterTotal } from '@/rules/crops/statistics';
import { withoutFloatNoise } from '@/rules/input/numberText';
import { groupBy, NONE, sum } from '@/utils/lists';
import type { TimeRange } from '@/utils/timeRange';
import type { RootState } from '../store';
import { selectCrops, selectPlants, selectProducts } from './records';

const givenRange = (_: RootState, range: TimeRange) => range;

export const selectWaterTotals = createSelector(
  [selectCrops, selectPlants, (state: RootState) => state.garden.waterings, givenRange],
  (crops, allPlants, waterings, range) => {
    const plantsByCrop = groupBy(allPlants, (plant) => plant.cropId);
    const perCrop = crops.map((crop) => {
      const plants = (plantsByCrop.get(crop.id) ?? NONE).map((plant) => ({
        plant,
        ml: waterTotal(waterings[plant.id] ?? NONE, range),
      }));
      return { crop, plants, ml: withoutFloatNoise(sum(plants.map(({ ml }) => ml))) };
    });
    return { perCrop, ml: withoutFloatNoise(sum(perCrop.map(({ ml }) => ml))) };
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
