import { restorePots } from '@/redux/thunks/pots';
import type { PlantInput } from '@/rules/crops/plantForm';
import { showDone, showFailure } from '@/utils/toast';
import { usePotQuestion } from './usePotQuestion';
import { useAppDispatch } from './useStore';

// An editor shows the threshold of a plant's last pot, even if a wrong clock dated that ahead.
const IN_LAST_POT = Number.MAX_VALUE;

/** Goes over an editor's thresholds before it saves. Undefined means that the grower cancelled. */
export function useThresholdReview() {
  const dispatch = useAppDispatch();
  const askAboutPots = usePotQuestion();
  return async (plants: readonly PlantInput[]) => {
    const answered = await askAboutPots(
      plants,
      ({ id, dryThresholdG }) => ({
        id,
        thresholdG: dryThresholdG,
      }),
      IN_LAST_POT,
    );
    if (!answered) return undefined;
    const { inputs, changes, sentences } = answered;
    const naming = (saved: string) => [saved, ...sentences].join('. ');
    const undo = () =>
      dispatch(restorePots(changes)).then(() => showDone('Dry threshold put back'), showFailure);
    return {
      plants: inputs,
      naming,
      /** For a save that cannot be undone as a whole. */
      announce: (saved: string) => showDone(naming(saved), changes.length > 0 ? undo : undefined),
    };
  };
}
