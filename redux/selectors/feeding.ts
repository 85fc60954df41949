import { weakMapMemoize } from '@reduxjs/toolkit';
import { progressText, type Season } from '@/rules/crops/phases';
import { upcomingEvents } from '@/rules/crops/timeline';
import { feedState, feedWindow } from '@/rules/plans/feedDue';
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
  selectToday,
} from './records';
import { selectSeason } from './seasons';

const cropDayOf = weakMapMemoize(
  (crop: Crop, plan: FertPlan, rows: readonly PlanRow[], season: Season, day: string) => {
    const planDay = planOn(rows, season, day);
    return { ...planDay, crop, plan, window: feedWindow(planDay, day) };
  },
);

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
  return resting ?? progressText(selectSeason(state, crop), selectToday(state));
}

/** Whether these plants of a crop have had the week's feed. Null if they need none. */
export function selectFeedState(
  state: RootState,
  crop: Crop,
  plants = selectPlantsOfCrop(state, crop.id),
  day?: string,
) {
  const window = selectCropDay(state, crop, day)?.window;
  if (!window || crop.archived) return null;
  const feedings = plants.flatMap(({ id, archived }) =>
    archived ? [] : [selectFeedings(state, id)],
  );
  return feedState(window, feedings, selectToday(state));
}

/** The crops of these plants that have doses on the day. */
export function selectCropFeeds(state: RootState, pours: readonly Pour[], day?: string) {
  const plants = pours.map(({ plant }) => plant);
  return [...groupBy(plants, (plant) => plant.cropId)].flatMap(([cropId, own]) => {
    const crop = selectCrop(state, cropId);
    const fed = crop && selectFeedState(state, crop, own, day);
    return fed ? { ...selectCropDay(state, crop, day)!, ...fed } : [];
  });
}

/** The feed that goes in with this water today unless the grower says otherwise. */
export const selectUsualFeed = (state: RootState, pours: readonly Pour[]) =>
  weekFeed(selectCropFeeds(state, pours), pours, {});

const upcomingOf = weakMapMemoize(
  (
    season: Season,
    rows: readonly PlanRow[],
    plan: FertPlan | undefined,
    today: string,
    isFed: boolean,
  ) => upcomingEvents(season, rows, today, { dosesPer: plan?.dosesPer, isFed }),
);

export function selectUpcoming(state: RootState, plant: Plant) {
  const crop = selectCrop(state, plant.cropId);
  if (!crop || crop.archived || plant.archived) return NONE;
  return upcomingOf(
    selectSeason(state, crop),
    selectPlanRows(state, crop.planId),
    selectPlan(state, crop.planId),
    selectToday(state),
    selectFeedState(state, crop, [plant])?.isDue === false,
  );
}
