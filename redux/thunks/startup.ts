import { put, recordsIn } from '@/db/garden';
import type { Settings } from '@/types/records';
import { Refusal } from '@/utils/refusal';
import { DEFAULT_SETTINGS } from '../selectors/records';
import { opened, openFailed } from '../startupSlice';
import type { AppThunk } from '../store';
import { eraseLooseFiles } from './photos';

export const openGarden =
  (): AppThunk =>
  async (dispatch, _, { repository }) => {
    try {
      const result = await repository.open();
      await dispatch(eraseLooseFiles());
      dispatch(opened(result));
    } catch (error) {
      dispatch(
        openFailed(error instanceof Refusal ? error.message : 'Your data could not be read.'),
      );
    }
  };

export const changeSettings =
  (patch: Partial<Settings>): AppThunk =>
  (_, __, { repository }) =>
    repository.commit((garden) => [
      put('settings', { ...(recordsIn(garden, 'settings')[0] ?? DEFAULT_SETTINGS), ...patch }),
    ]);
