import { useCallback, useLayoutEffect, useRef } from 'react';

/** A handler that never changes and always sees this render, so memoised rows can keep it. */
export function useLatest<Argument>(handler: (argument: Argument) => void) {
  const latest = useRef(handler);
  useLayoutEffect(() => {
    latest.current = handler;
  });
  return useCallback((argument: Argument) => latest.current(argument), []);
}
