import { weakMapMemoize } from '@reduxjs/toolkit';
import { progressText, type Season } from '@/rules/crops/phases';
import { upcomingEvents } from '@/rules/crops/timeline';
import { usualDosesPer } from '@/rules/plans/doseUnits';
import {
  feedState,
  plantFeed,
  productIds,
  type FeedDay,
  type PlantFeed,
} from '@/rules/plans/feedDue';
import { planOn } from '@/rules/plans/planWeek';
import { weekFeed, type Pour } from '@/rules/plans/weekFeed';
import type { Crop, FertPlan, PlanRow, Plant } from '@/types/records';
import { groupBy, NONE } from '@/utils/lists';
import type { RootState } from '../store';
import {
  selectCrop,
  selectFeedings,
  selectPlan,
  selectPlanRows,
  selectPlantsOfCrop,
  selectProducts,
  selectSettings,
  selectToday,
} from './records';
import { selectSeason } from './seasons';

const cropDayOf = weakMapMemoize(
  (crop: Crop, plan: FertPlan, rows: readonly PlanRow[], season: Season, day: string) => ({
    ...planOn(rows, season, day, plan.phases),
    crop,
    plan,
    rows,
    day,
  }),
);

type CropDay = ReturnType<typeof cropDayOf>;

/** What a crop's plan asks on a day. Undefined with no plan. */
export function selectCropDay(state: RootState, crop: Crop, day = selectToday(state)) {
  const plan = selectPlan(state, crop.planId);
  return (
    plan && cropDayOf(crop, plan, selectPlanRows(state, plan.id), selectSeason(state, crop), day)
  );
}

export function selectProgress(state: RootState, crop: Crop) {
  const cropDay = selectCropDay(state, crop);
  const resting = cropDay?.isResting ? cropDay.note : undefined;
  return resting ?? progressText(selectSeason(state, crop), selectToday(state), Boolean(cropDay));
}

const hasDoses = (cropDay?: CropDay): cropDay is CropDay & FeedDay =>
  Boolean(cropDay?.week && cropDay.doses.length > 0);

const productIdsOf = weakMapMemoize(productIds);
const plantFeedOf = weakMapMemoize(plantFeed);

const cropFeedOf = weakMapMemoize(
  (cropDay: CropDay & FeedDay, today: string, ...plants: PlantFeed[]) => ({
    ...cropDay,
    ...feedState(plants, cropDay, today),
    plants,
  }),
);

/** What these plants of a crop have yet to get of the week's feed. Null if they need none. */
export function selectFeedState(
  state: RootState,
  crop: Crop,
  plants = selectPlantsOfCrop(state, crop.id),
  day?: string,
) {
  const cropDay = selectCropDay(state, crop, day);
  const growing = plants.filter(({ archived }) => !archived);
  if (!hasDoses(cropDay) || crop.archived || growing.length === 0) return null;
  const [ids, today] = [productIdsOf(cropDay, selectProducts(state)), selectToday(state)];
  const feeds = growing.map((plant) =>
    plantFeedOf(plant, cropDay, ids, selectFeedings(state, plant.id), today),
  );
  return cropFeedOf(cropDay, today, ...feeds);
}

/** The crops of these plants that have doses on the day. */
export function selectCropFeeds(state: RootState, pours: readonly Pour[], day?: string) {
  const plants = pours.map(({ plant }) => plant);
  return [...groupBy(plants, (plant) => plant.cropId)].flatMap(([cropId, own]) => {
    const crop = selectCrop(state, cropId);
    return (crop && selectFeedState(state, crop, own, day)) ?? [];
  });
}

/** How the strength of a crop's feed is shown: as its plan's doses are. */
export const selectDosesPer = (state: RootState, cropId: string) =>
  selectPlan(state, selectCrop(state, cropId)?.planId)?.dosesPer ??
  usualDosesPer(selectSettings(state).units);

/** The feed that goes in with this water today unless the grower says otherwise. */
export const selectUsualFeed = (state: RootState, pours: readonly Pour[]) =>
  weekFeed(selectCropFeeds(state, pours), pours, {});

const upcomingOf = weakMapMemoize(
  (
    season: Season,
    rows: readonly PlanRow[],
    plan: FertPlan | undefined,
    today: string,
    fed: PlantFeed | undefined,
  ) => upcomingEvents(season, rows, today, { dosesPer: plan?.dosesPer, fed }),
);

export function selectUpcoming(state: RootState, plant: Plant) {
  const crop = selectCrop(state, plant.cropId);
  if (!crop || crop.archived || plant.archived) return NONE;
  return upcomingOf(
    selectSeason(state, crop),
    selectPlanRows(state, crop.planId),
    selectPlan(state, crop.planId),
    selectToday(state),
    selectFeedState(state, crop, [plant])?.plants[0],
  );
}
