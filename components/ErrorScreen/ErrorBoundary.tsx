import { Try } from 'expo-router/build/views/Try';
import type { ReactNode } from 'react';
import { ErrorScreen } from './ErrorScreen';

/**
 * For what is drawn outside the screens, as sheets are. A layout's own boundary would take the
 * store away with it, and leave nothing to save a copy of.
 */
export const ErrorBoundary = ({ children }: { children: ReactNode }) => (
  <Try catch={ErrorScreen}>{children}</Try>
);
