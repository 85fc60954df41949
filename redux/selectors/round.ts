import { isDueWithin } from '@/rules/watering/agenda';
import type { PlantStatus } from '@/rules/watering/plantStatus';
import type { Crop } from '@/types/records';
import type { RoundScope } from '@/utils/routes';
import type { RootState } from '../store';
import { selectCrop, selectLocation, selectLocations } from './records';
import { selectCropSummaries } from './status';

function scopeOf(state: RootState, { crop: cropId, location, days }: RoundScope) {
  if (cropId) {
    return { name: selectCrop(state, cropId)?.name, holds: (crop: Crop) => crop.id === cropId };
  }
  if (location === 'all') return { name: 'All plants', holds: () => true };
  if (location) {
    const holds = (crop: Crop) => crop.locationId === location;
    return { name: selectLocation(state, location)?.name, holds };
  }
  const holds = (_: Crop, status: PlantStatus) => isDueWithin(status, Number(days ?? -1));
  return { name: days ? 'Plants that will need water' : 'Plants that need water', holds };
}

/** A round's plants in walking order: room by room, and crop by crop. */
export function selectRound(state: RootState, scope: RoundScope) {
  const { name, holds } = scopeOf(state, scope);
  const rooms = selectLocations(state).map(({ id }) => id);
  const plants = [...selectCropSummaries(state)]
    .sort((a, b) => rooms.indexOf(a.crop.locationId) - rooms.indexOf(b.crop.locationId))
    .flatMap(({ crop, plants: own }) =>
      own.filter((status) => status.need !== 'archived' && holds(crop, status)),
    );
  return { name, plants: plants.map(({ plant }) => plant) };
}
