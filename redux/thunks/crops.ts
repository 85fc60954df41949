import { add, put, recordsIn, remove } from '@/db/garden';
import type { CropInput } from '@/rules/crops/cropForm';
import { findByName } from '@/rules/input/fields';
import type { Crop, Location } from '@/types/records';
import { newId } from '@/utils/newId';
import { Refusal } from '@/utils/refusal';
import { nameList } from '@/utils/wording';
import type { AppThunk } from '../store';
import { refuseTakenName, replaceAll } from './changes';
import { eraseLooseFiles } from './photos';
import { copyChanges, standardPlanOf } from './planChanges';
import { plantChanges } from './plants';

export const saveCrop =
  (input: CropInput): AppThunk =>
  async (dispatch, _, { repository }) => {
    await repository.commit((garden) => {
      const { id, name, startDate, locationName, plan } = input;
      const createdAt = Date.now();
      const known = findByName(recordsIn(garden, 'locations'), locationName);
      const location = known ?? { id: newId(), name: locationName, createdAt };
      const copyId = newId();
      const planId = plan.standard ? copyId : plan.planId;
      const kept = { archived: false, createdAt, ...repository.get('crops', id) };
      const phases = input.phases.map((phase, order) => ({ ...phase, cropId: id, order }));
      return [
        ...(known ? [] : [put('locations', location)]),
        ...(plan.standard ? copyChanges(garden, copyId, standardPlanOf(plan.standard)) : []),
        add('crops', { ...kept, id, name, locationId: location.id, startDate, planId }),
        ...replaceAll(garden, 'phases', id, phases),
        ...plantChanges(garden, input),
      ];
    });
    await dispatch(eraseLooseFiles());
  };

export const changeCrop =
  (cropId: string, patch: Partial<Pick<Crop, 'archived' | 'planId'>>): AppThunk =>
  (_, __, { repository }) =>
    repository.commit(() => {
      const crop = repository.get('crops', cropId);
      return crop ? [put('crops', { ...crop, ...patch })] : [];
    });

export const deleteCrop =
  (cropId: string): AppThunk =>
  async (dispatch, _, { repository }) => {
    await repository.removeWhere(cropId);
    await dispatch(eraseLooseFiles());
  };

export const renameLocation =
  (location: Location, name: string): AppThunk =>
  (_, __, { repository }) =>
    repository.commit((garden) => {
      const renamed = { ...location, name };
      refuseTakenName(recordsIn(garden, 'locations'), renamed);
      return [put('locations', renamed)];
    });

export const deleteLocation =
  (location: Location): AppThunk =>
  (_, __, { repository }) =>
    repository.commit((garden) => {
      const users = recordsIn(garden, 'crops').filter((crop) => crop.locationId === location.id);
      if (users.length > 0) {
        throw new Refusal(`${location.name} cannot be deleted: it is used by ${nameList(users)}.`);
      }
      return [remove('locations', location)];
    });
