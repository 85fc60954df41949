import { selectPlan, selectPlanRows, selectToday } from '@/redux/selectors/records';
import { selectSeason } from '@/redux/selectors/seasons';
import type { Crop } from '@/types/records';
import { useSelect } from './useStore';

/** All that decides what a crop is fed, and when. */
export const useCropPlan = (crop: Crop) => ({
  plan: useSelect(selectPlan, crop.planId),
  rows: useSelect(selectPlanRows, crop.planId),
  season: useSelect(selectSeason, crop),
  today: useSelect(selectToday),
});
