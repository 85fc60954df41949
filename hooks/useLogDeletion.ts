import { useStore } from 'react-redux';
import { feedLoggedWith, repotLoggedWith, selectPlant } from '@/redux/selectors/records';
import { selectLogSummary } from '@/redux/selectors/status';
import type { RootState } from '@/redux/store';
import { deleteFeeding } from '@/redux/thunks/feedings';
import { deleteRepot } from '@/redux/thunks/pots';
import { deleteEntry } from '@/redux/thunks/waterings';
import { isFeeding } from '@/rules/crops/timeline';
import { weightText, type Notation } from '@/rules/input/units';
import { isRepot, type PastEvent } from '@/rules/watering/pastEvents';
import { joinedThreshold } from '@/rules/watering/pots';
import { ask } from '@/utils/dialog';
import { useNotation } from './useNotation';
import { useUndoable } from './useUndoable';

const choice = (deletion: ReturnType<typeof deleteEntry>, label = 'Delete') => ({
  label,
  deletion,
  isDestructive: true,
});

function questionFor(state: RootState, event: PastEvent, notation: Notation) {
  if (isRepot(event)) {
    const grams = joinedThreshold(
      selectLogSummary(state, selectPlant(state, event.plantId)!).log,
      event,
    );
    const threshold = grams
      ? `a dry threshold of ${weightText(grams, notation)}`
      : 'no dry threshold';
    return {
      message: `The pots before and after it become one, with ${threshold}.`,
      choices: [choice(deleteRepot(event, grams))],
    };
  }
  if (isFeeding(event)) return { choices: [choice(deleteFeeding(event))] };
  const hasFeed = feedLoggedWith(state.garden, event).length > 0;
  const stays = [
    hasFeed && 'The feed that was logged with it stays, unless you delete that too.',
    repotLoggedWith(state.garden, event) &&
      'The new pot stays. It has its own card in the timeline.',
  ];
  return {
    message: stays.filter(Boolean).join(' '),
    choices: [
      choice(deleteEntry(event)),
      ...(hasFeed ? [choice(deleteEntry(event, true), 'Delete with its feed')] : []),
    ],
  };
}

/** Asks, deletes through `run`, and offers Undo. */
export function useLogDeletion(run: (write: () => Promise<unknown>) => unknown) {
  const store = useStore<RootState>();
  const notation = useNotation();
  const undoable = useUndoable();
  return async (event: PastEvent) => {
    const answer = await ask({
      title: 'Delete this entry?',
      ...questionFor(store.getState(), event, notation),
    });
    if (answer) run(() => undoable(answer.deletion, 'Entry deleted'));
  };
}
