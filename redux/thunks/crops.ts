import { add, put, recordsIn, remove, type Garden } from '@/db/garden';
import type { CropInput } from '@/rules/crops/cropForm';
import { cropList } from '@/rules/crops/cropNames';
import { findByName, sameName } from '@/rules/input/fields';
import type { PhaseRename } from '@/rules/plans/planFit';
import type { Crop, Location } from '@/types/records';
import { newId } from '@/utils/newId';
import { Refusal } from '@/utils/refusal';
import type { AppThunk } from '../store';
import { cropChanges, phaseChanges } from './attachChanges';
import { refuseTakenName } from './changes';
import { eraseLooseFiles } from './photos';
import { standardCopyChanges } from './planChanges';
import { plantChanges } from './plants';

/** The plan's other crops take the new name too, so that none of them loses a dose. */
function phaseRenameChanges(garden: Garden, planId: string, { from, to }: PhaseRename) {
  const rows = recordsIn(garden, 'planRows', planId).filter((row) =>
    sameName(row.phaseName ?? '', from),
  );
  const phases = recordsIn(garden, 'crops')
    .flatMap((crop) => (crop.planId === planId ? recordsIn(garden, 'phases', crop.id) : []))
    .filter((phase) => sameName(phase.name, from));
  return [
    ...rows.map((row) => put('planRows', { ...row, phaseName: to })),
    ...phases.map((phase) => put('phases', { ...phase, name: to })),
  ];
}

export const saveCrop =
  (input: CropInput, phaseRenames: readonly PhaseRename[] = []): AppThunk =>
  async (dispatch, _, { repository }) => {
    await repository.commit((garden) => {
      const { id, name, startDate, growthStart, locationName, plan } = input;
      const createdAt = Date.now();
      const known = findByName(recordsIn(garden, 'locations'), locationName);
      const location = known ?? { id: newId(), name: locationName, createdAt };
      const copyId = newId();
      const planId = plan.standard
        ? copyId
        : (repository.get('plans', plan.planId ?? '')?.id ?? null);
      const kept = { archived: false, createdAt, ...repository.get('crops', id) };
      return [
        ...(known ? [] : [put('locations', location)]),
        ...(plan.standard ? standardCopyChanges(garden, copyId, plan.standard) : []),
        add('crops', {
          ...kept,
          id,
          name,
          locationId: location.id,
          startDate,
          growthStart,
          planId,
        }),
        ...phaseRenames.flatMap((rename) =>
          planId ? phaseRenameChanges(garden, planId, rename) : [],
        ),
        ...phaseChanges(garden, id, input.phases),
        ...plantChanges(garden, input),
      ];
    });
    await dispatch(eraseLooseFiles());
  };

export const changeCrop =
  (cropId: string, patch: Pick<Crop, 'archived'>): AppThunk =>
  (_, __, { repository }) =>
    repository.commit((garden) => cropChanges(garden, cropId, patch));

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
        throw new Refusal(`${location.name} cannot be deleted: it is used by ${cropList(users)}.`);
      }
      return [remove('locations', location)];
    });
