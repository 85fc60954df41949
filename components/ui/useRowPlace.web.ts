import { useEffect, useEffectEvent, useRef } from 'react';
import type { LayoutRectangle } from 'react-native';

/** A browser's `onLayout` misses a row that only moves, so this watches the whole list. */
export function useRowPlace(report: (place: LayoutRectangle) => void) {
  const ref = useRef<HTMLElement>(null);
  const measure = useEffectEvent(
    ({ offsetTop: y, offsetWidth: width, offsetHeight: height }: HTMLElement) => {
      // A covered screen has no size.
      if (width > 0) report({ x: 0, y, width, height });
    },
  );
  useEffect(() => {
    const row = ref.current!;
    const observer = new ResizeObserver(() => measure(row));
    observer.observe(row.parentElement!);
    return () => observer.disconnect();
  }, []);
  return { ref };
}
