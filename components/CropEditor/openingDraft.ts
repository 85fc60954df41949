import {
  selectCrops,
  selectLocation,
  selectLocations,
  selectPhases,
  selectPlantsOfCrop,
  selectToday,
} from '@/redux/selectors/records';
import type { RootState } from '@/redux/store';
import { cropDraft, newCropDraft } from '@/rules/crops/cropForm';
import type { Notation } from '@/rules/input/units';
import type { Crop } from '@/types/records';
import { newId } from '@/utils/newId';

export interface EditedCrop {
  crop?: Crop;
  /** Where a new crop goes. */
  locationId?: string;
}

export function openingDraft(
  state: RootState,
  { crop, locationId }: EditedCrop,
  notation: Notation,
) {
  const location = selectLocation(
    state,
    crop?.locationId ?? locationId ?? selectCrops(state).at(-1)?.locationId,
  );
  if (!crop) return newCropDraft(newId, selectToday(state), location ?? selectLocations(state)[0]);
  const parts = {
    location,
    plants: selectPlantsOfCrop(state, crop.id),
    phases: selectPhases(state, crop.id),
  };
  return cropDraft(crop, parts, notation);
}
