import { plantRemoval } from '@/db/cascade';
import { put } from '@/db/garden';
import type { PlantInput } from '@/rules/crops/plantForm';
import type { Plant } from '@/types/records';
import { storedPlant } from '../changes/common';
import { editedPlant } from '../changes/plants';
import type { AppThunk } from '../store';
import { eraseLooseFiles } from './photos';
import { commitWithUndo } from './undo';

export const savePlant = (input: PlantInput) =>
  commitWithUndo((garden) => editedPlant(garden, storedPlant(garden, input.id), input));

export const changePlant = (
  id: string,
  patch: Partial<Pick<Plant, 'rhythm' | 'stillMoistAt' | 'archived' | 'archivedAt'>>,
) => commitWithUndo((garden) => [put('plants', { ...storedPlant(garden, id), ...patch })]);

export const deletePlant =
  (id: string): AppThunk =>
  async (dispatch, _, { repository }) => {
    await repository.commit((garden) => plantRemoval(garden, storedPlant(garden, id)));
    await dispatch(eraseLooseFiles());
  };
