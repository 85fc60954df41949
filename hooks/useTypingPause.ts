import { useEffect, useState } from 'react';

// "8" and "85" look wrong on the way to "850".
const PAUSE_MS = 700;

/** Holds a remark on what was `typed` back until typing pauses. One that no longer holds goes at once. */
export function useTypingPause<Remark extends string | number>(
  remark: Remark | null,
  typed: string,
) {
  const [settled, setSettled] = useState<Remark | null>(null);
  useEffect(() => {
    if (remark === settled) return;
    const timer = setTimeout(() => setSettled(remark), PAUSE_MS);
    return () => clearTimeout(timer);
  }, [remark, settled, typed]);
  return remark === settled ? remark : null;
}
