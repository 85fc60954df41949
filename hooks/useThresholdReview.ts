import type { PlantInput } from '@/rules/crops/plantForm';
import { usePotQuestion } from './usePotQuestion';

// An editor shows the threshold of a plant's last pot, even if a wrong clock dated that ahead.
const IN_LAST_POT = Number.MAX_VALUE;

/** Goes over an editor's thresholds before it saves. Undefined means that the grower cancelled. */
export function useThresholdReview() {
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
    const { inputs, sentences } = answered;
    return { plants: inputs, naming: (saved: string) => [saved, ...sentences].join('. ') };
  };
}
