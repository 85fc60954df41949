import { useCallback } from 'react';
import type { AppThunk } from '@/redux/store';
import type { Undo } from '@/redux/thunks/undo';
import { hapticSaved } from '@/utils/haptics';
import { showDone, showFailure } from '@/utils/toast';
import { useAppDispatch } from './useStore';

/** Runs a change to the logs, and offers to take it back. */
export function useUndoable() {
  const dispatch = useAppDispatch();
  return useCallback(
    async (change: AppThunk<Undo>, message: string) => {
      const undo = await dispatch(change);
      hapticSaved();
      showDone(message, () => dispatch(undo).then(() => showDone('Undone'), showFailure));
    },
    [dispatch],
  );
}
