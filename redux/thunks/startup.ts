import { Refusal } from '@/utils/refusal';
import { opened, openFailed } from '../startupSlice';
import type { AppThunk } from '../store';
import { eraseLooseFiles } from './photos';

export const openGarden =
  (): AppThunk =>
  async (dispatch, _, { repository }) => {
    try {
      const notice = await repository.open();
      await dispatch(eraseLooseFiles());
      dispatch(opened(notice));
    } catch (error) {
      dispatch(
        openFailed(error instanceof Refusal ? error.message : 'Your data could not be read.'),
      );
    }
  };
