import { deleteFeeding } from '@/redux/thunks/feedings';
import { deleteRepot } from '@/redux/thunks/pots';
import { deleteEntry } from '@/redux/thunks/waterings';
import { isFeeding } from '@/rules/crops/timeline';
import { isRepot, type PastEvent } from '@/rules/watering/pastEvents';
import { confirm } from '@/utils/dialog';
import { useUndoable } from './useUndoable';

const JOINS_POTS = 'The pots before and after it become one, with the latest dry threshold.';

const deletionOf = (event: PastEvent) =>
  isRepot(event)
    ? deleteRepot(event)
    : isFeeding(event)
      ? deleteFeeding(event)
      : deleteEntry(event);

/** Asks, deletes through `run`, and offers Undo. */
export function useLogDeletion(run: (write: () => Promise<unknown>) => unknown) {
  const undoable = useUndoable();
  return async (event: PastEvent) => {
    const message = isRepot(event) ? JOINS_POTS : undefined;
    if (!(await confirm('Delete', { title: 'Delete this entry?', message }))) return;
    run(() => undoable(deletionOf(event), 'Entry deleted'));
  };
}
