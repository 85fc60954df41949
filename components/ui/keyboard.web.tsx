// A browser keeps the focused field in view itself, and the sheet's own input throws there on blur.
import type { ReactNode } from 'react';

export { Fragment as KeyboardProvider } from 'react';
export { ScrollView as Scroller, TextInput as SheetInput } from 'react-native';

export const useKeyboardHeight = () => 0;

export const WithFooter = ({ footer, children }: { footer: ReactNode; children: ReactNode }) => (
  <>
    {children}
    {footer}
  </>
);
