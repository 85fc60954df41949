import type { Photo, Plant } from '@/types/records';
import { put, recordsIn, remove, type Change, type Garden } from './garden';

/** The file is marked in the same commit, so a kill before it is erased cannot strand it. */
export const photoRemoval = (photo: Photo): Change[] => [
  remove('photos', photo),
  put('looseFiles', { id: photo.uri }),
];

export const plantRemoval = (garden: Garden, plant: Plant): Change[] => [
  remove('plants', plant),
  ...recordsIn(garden, 'pastPots', plant.id).map((pot) => remove('pastPots', pot)),
  ...recordsIn(garden, 'waterings', plant.id).map((entry) => remove('waterings', entry)),
  ...recordsIn(garden, 'feedings', plant.id).map((entry) => remove('feedings', entry)),
  ...recordsIn(garden, 'photos', plant.id).flatMap(photoRemoval),
];

export const cropRemoval = (garden: Garden, cropId: string): Change[] => [
  ...recordsIn(garden, 'crops')
    .filter((crop) => crop.id === cropId)
    .map((crop) => remove('crops', crop)),
  ...recordsIn(garden, 'phases', cropId).map((phase) => remove('phases', phase)),
  ...recordsIn(garden, 'plants')
    .filter((plant) => plant.cropId === cropId)
    .flatMap((plant) => plantRemoval(garden, plant)),
];
