import {
  selectCrops,
  selectLocation,
  selectLocations,
  selectPhases,
  selectPlantsOfCrop,
  selectToday,
} from '@/redux/selectors/records';
import type { RootState } from '@/redux/store';
import { cropDraft, type CropDraft } from '@/rules/crops/cropForm';
import { grownAgain, newCropDraft } from '@/rules/crops/newCrop';
import type { Notation } from '@/rules/input/units';
import type { Crop } from '@/types/records';
import { newId } from '@/utils/newId';

export interface EditedCrop {
  crop?: Crop;
  /** The crop that a new one repeats. */
  model?: Crop;
  /** Where a new crop goes. */
  locationId?: string;
}

export function openingDraft(
  state: RootState,
  { crop, model, locationId }: EditedCrop,
  notation: Notation,
): CropDraft {
  const crops = selectCrops(state);
  const source = crop ?? model;
  const location = selectLocation(
    state,
    source?.locationId ?? locationId ?? crops.at(-1)?.locationId,
  );
  const parts = {
    location,
    plants: selectPlantsOfCrop(state, source?.id),
    phases: selectPhases(state, source?.id),
  };
  if (crop) return cropDraft(crop, parts, notation);
  const blank = newCropDraft(newId, selectToday(state), location ?? selectLocations(state)[0]);
  return model ? grownAgain(blank, { ...parts, crop: model }, crops, newId) : blank;
}
