import { deleteFeeding } from '@/redux/thunks/feedings';
import { deleteEntry } from '@/redux/thunks/waterings';
import { isFeeding, type Logged } from '@/rules/crops/timeline';
import { confirm } from '@/utils/dialog';
import { useUndoable } from './useUndoable';

/** Asks, deletes through `run`, and offers Undo. */
export function useLogDeletion(run: (write: () => Promise<unknown>) => unknown) {
  const undoable = useUndoable();
  return async (logged: Logged) => {
    if (!(await confirm('Delete', { title: 'Delete this entry?' }))) return;
    run(() =>
      undoable(isFeeding(logged) ? deleteFeeding(logged) : deleteEntry(logged), 'Entry deleted'),
    );
  };
}
