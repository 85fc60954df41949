import type { Crop } from '@/types/records';
import { nameList } from '@/utils/wording';

/** Marks archived crops, which the grower would not find on the overview. */
export const cropList = (crops: readonly Crop[]) =>
  nameList(crops.map(({ name, archived }) => ({ name: archived ? `${name} (archived)` : name })));
