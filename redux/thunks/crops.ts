import { add, inSteps, put, recordsIn, remove, withId, type Garden } from '@/db/garden';
import type { CropInput } from '@/rules/crops/cropForm';
import { cropList } from '@/rules/crops/cropNames';
import { findByName, sameName } from '@/rules/input/fields';
import { withPhaseRenamed, type PhaseRename } from '@/rules/plans/planFit';
import type { Crop, Location } from '@/types/records';
import { newId } from '@/utils/newId';
import { Refusal } from '@/utils/refusal';
import { refuseTakenName } from '../changes/common';
import { cropChanges, phaseChanges } from '../changes/crops';
import { standardCopyChanges } from '../changes/plans';
import { plantChanges } from '../changes/plants';
import type { AppThunk } from '../store';
import { eraseLooseFiles } from './photos';
import { commitWithUndo, type Undo } from './undo';

/** The plan's other crops take the new name too, so that none of them loses a dose. */
function phaseRenameChanges(before: Garden, planId: string, renames: readonly PhaseRename[]) {
  const steps = renames.map((rename) => (garden: Garden) => {
    const plan = withId(recordsIn(garden, 'plans'), planId)!;
    const stored = recordsIn(garden, 'planRows', planId);
    const { rows, phases } = withPhaseRenamed({ ...plan, rows: stored }, rename);
    const cropPhases = recordsIn(garden, 'crops')
      .flatMap((crop) => (crop.planId === planId ? recordsIn(garden, 'phases', crop.id) : []))
      .filter((phase) => sameName(phase.name, rename.from));
    return [
      put('plans', { ...plan, phases }),
      ...rows.map((row) => put('planRows', row)),
      ...cropPhases.map((phase) => put('phases', { ...phase, name: rename.to })),
    ];
  });
  return inSteps(before, steps).changes;
}

/** An edit can be undone, unless it removes plants, whose photos are erased. */
export const saveCrop =
  (input: CropInput, phaseRenames: readonly PhaseRename[] = []): AppThunk<Undo | undefined> =>
  async (dispatch, _, { repository }) => {
    const canUndo = repository.get('crops', input.id) && input.removedPlantIds.length === 0;
    const commit = commitWithUndo((garden) => {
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
        ...(planId ? phaseRenameChanges(garden, planId, phaseRenames) : []),
        ...phaseChanges(garden, id, input.phases),
        ...plantChanges(garden, input),
      ];
    });
    const undo = await dispatch(commit);
    await dispatch(eraseLooseFiles());
    return canUndo ? undo : undefined;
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
