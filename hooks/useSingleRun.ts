import { useCallback, useRef } from 'react';
import { showFailure } from '@/utils/toast';

// A save can settle between the two taps of a double tap.
const DOUBLE_TAP_MS = 400;

/** Runs one task at a time, and shows its failure. */
export function useSingleRun() {
  const isBusy = useRef(false);
  return useCallback(async (task: () => Promise<unknown>) => {
    if (isBusy.current) return;
    isBusy.current = true;
    const pause = new Promise((resolve) => setTimeout(resolve, DOUBLE_TAP_MS));
    const release = () => void (isBusy.current = false);
    try {
      await task();
      void pause.then(release);
    } catch (error) {
      release();
      showFailure(error);
    }
  }, []);
}
