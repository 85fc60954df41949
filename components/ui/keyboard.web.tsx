// A browser keeps the focused field in view itself, and the sheet's own input throws there on blur.
import type { ReactNode } from 'react';
import type { TextInput } from 'react-native';

export { BottomSheetScrollView as SheetScrollView } from '@gorhom/bottom-sheet';
export { Fragment as KeyboardProvider } from 'react';
export {
  ScrollView as Scroller,
  ScrollView as SheetScroller,
  TextInput as SheetInput,
} from 'react-native';

export const focusInput = (input: TextInput | null) => input?.focus();

export const useKeyboardHeight = () => 0;

export const WithFooter = ({ footer, children }: { footer: ReactNode; children: ReactNode }) => (
  <>
    {children}
    {footer}
  </>
);
