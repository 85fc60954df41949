import { useCallback, useLayoutEffect, useRef } from 'react';

/** A handler that never changes and always sees this render, so memoised rows can keep it. */
export function useLatest<Arguments extends unknown[]>(handler: (...given: Arguments) => void) {
  const latest = useRef(handler);
  useLayoutEffect(() => {
    latest.current = handler;
  });
  return useCallback((...given: Arguments) => latest.current(...given), []);
}
