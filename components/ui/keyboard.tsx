// The parts that make room for a phone's keyboard. A browser does that itself: see the web twin.
import {
  BottomSheetTextInput,
  createBottomSheetScrollableComponent,
  SCROLLABLE_TYPE,
} from '@gorhom/bottom-sheet';
import { createContext, use, useState, type ComponentType, type ReactNode, type Ref } from 'react';
import { Keyboard, type ScrollViewProps, type TextInput, type TextInputProps } from 'react-native';
import {
  KeyboardAwareScrollView,
  KeyboardController,
  KeyboardStickyView,
  useKeyboardState,
} from 'react-native-keyboard-controller';
import Animated from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { size, space } from './theme';

export { KeyboardProvider } from 'react-native-keyboard-controller';

/** A sheet gives way to the keyboard only for an input of its own. */
export const SheetInput = BottomSheetTextInput as ComponentType<
  TextInputProps & { ref?: Ref<TextInput> }
>;

/** Android's Back hides the keyboard but leaves the focus, and `focus()` then does nothing. */
export const focusInput = (input: TextInput | null) =>
  input?.isFocused() && !Keyboard.isVisible()
    ? KeyboardController.setFocusTo('current')
    : input?.focus();

export const useKeyboardHeight = () => useKeyboardState((state) => state.height);

// Counted from the text cursor, so it covers the rest of the field and its error.
const ROOM_BELOW = size.target + space.m;

const FooterHeight = createContext(0);

/** Lays a footer under its children. It rides up on the keyboard. */
export function WithFooter({ footer, children }: { footer: ReactNode; children: ReactNode }) {
  const { bottom } = useSafeAreaInsets();
  const [height, setHeight] = useState(0);
  return (
    <>
      <FooterHeight value={height}>{children}</FooterHeight>
      <KeyboardStickyView
        offset={{ opened: bottom }}
        onLayout={({ nativeEvent }) => setHeight(nativeEvent.layout.height - bottom)}
      >
        {footer}
      </KeyboardStickyView>
    </>
  );
}

/** Keeps the focused field above the keyboard and the footer. */
export function Scroller(props: ScrollViewProps) {
  const { bottom } = useSafeAreaInsets();
  return (
    <KeyboardAwareScrollView
      {...props}
      bottomOffset={use(FooterHeight) + ROOM_BELOW}
      extraKeyboardSpace={-bottom}
      // Scrolling back would move the page under a finger that has just closed the keyboard.
      disableScrollOnKeyboardHide
    />
  );
}

/** A sheet only shrinks for the keyboard, which on iOS leaves a low field out of sight. */
export function SheetScroller(props: ScrollViewProps) {
  const { bottom } = useSafeAreaInsets();
  // Some sheets have a button under the part that scrolls.
  return (
    <KeyboardAwareScrollView
      {...props}
      bottomOffset={bottom + 2 * ROOM_BELOW}
      disableScrollOnKeyboardHide
    />
  );
}

export const SheetScrollView = createBottomSheetScrollableComponent<unknown, ScrollViewProps>(
  SCROLLABLE_TYPE.SCROLLVIEW,
  Animated.createAnimatedComponent(SheetScroller),
);
