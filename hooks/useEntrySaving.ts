import { saveEntries, type EntryInput } from '@/redux/thunks/waterings';
import type { PlantFeed } from '@/rules/plans/weekFeed';
import { capitalise } from '@/utils/wording';
import { usePotQuestion } from './usePotQuestion';
import { useUndoable } from './useUndoable';

interface Saving {
  inputs: readonly EntryInput[];
  /** Null for now, or for the time of the entry that is corrected. */
  at?: number | null;
  feedings?: readonly PlantFeed[];
  /** What the toast says of the entries, if there are any. */
  logged?: string;
}

/** Saves entries with their pots and feed through `run`, with one toast and one Undo for all. */
export function useEntrySaving(run: (write: () => Promise<unknown>) => unknown) {
  const askAboutPots = usePotQuestion();
  const undoable = useUndoable();
  return async ({ inputs, at, feedings = [], logged }: Saving) => {
    const answered = await askAboutPots(
      inputs,
      (input) => ({ ...input, id: input.plant.id }),
      at ?? inputs[0]?.replaces?.at,
    );
    if (!answered) return;
    const { changes, sentences } = answered;
    const isNamed = inputs.length === 1 && logged?.startsWith(`${inputs[0]!.plant.name}:`);
    const message = [
      ...(logged ? [feedings.length > 0 ? `${logged} with feed` : logged] : []),
      ...(isNamed ? changes.map(({ text }) => capitalise(text)) : sentences),
    ].join('. ');
    run(() => undoable(saveEntries(answered.inputs, at, feedings), message));
  };
}
