import { useEffect, useState, type ReactNode } from 'react';

// As long as a list waits before it draws further rows.
const DELAY_MS = 50;

/** The lower part of a page, drawn just after the rest, while the screen still slides in. */
export function BelowFold({ children }: { children: ReactNode }) {
  const [isDrawn, setIsDrawn] = useState(false);
  useEffect(() => {
    const timer = setTimeout(() => setIsDrawn(true), DELAY_MS);
    return () => clearTimeout(timer);
  }, []);
  return isDrawn && children;
}
