import { useEffect } from 'react';
import type { Status } from '@/rules/watering/status';
import { hapticWaterNow } from '@/utils/haptics';

// "8" and "85" are under most thresholds on the way to "850".
const TYPING_PAUSE_MS = 700;

export function useWaterNowHaptic(status: Status, weightG: number | null | undefined) {
  useEffect(() => {
    if (status !== 'now') return;
    const timer = setTimeout(hapticWaterNow, TYPING_PAUSE_MS);
    return () => clearTimeout(timer);
  }, [status, weightG]);
}
