import { useCallback } from 'react';
import type { AppThunk } from '@/redux/store';
import type { Undo } from '@/redux/thunks/undo';
import { hapticSaved } from '@/utils/haptics';
import { showDone, showFailure } from '@/utils/toast';
import { useAppDispatch } from './useStore';

/** Runs a change, and offers to take it back if it can be. */
export function useUndoable() {
  const dispatch = useAppDispatch();
  return useCallback(
    async (change: AppThunk<Undo | undefined>, message: string) => {
      const undo = await dispatch(change);
      hapticSaved();
      showDone(message, undo && (() => dispatch(undo).then(() => showDone('Undone'), showFailure)));
    },
    [dispatch],
  );
}
