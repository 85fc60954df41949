import { useCallback, useRef } from 'react';
import { showFailure } from '@/utils/toast';

/** Runs one task at a time, and shows its failure. */
export function useSingleRun() {
  const isBusy = useRef(false);
  return useCallback(async (task: () => Promise<unknown>) => {
    if (isBusy.current) return;
    isBusy.current = true;
    try {
      await task();
    } catch (error) {
      showFailure(error);
    }
    isBusy.current = false;
  }, []);
}
