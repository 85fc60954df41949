import { useState } from 'react';
import {
  Pressable,
  StyleSheet,
  type GestureResponderEvent,
  type PressableProps,
  type StyleProp,
  type ViewStyle,
} from 'react-native';
import { hapticTick } from '@/utils/haptics';
import { admitPress, startsSecondTouch } from './doubleTap';
import { size } from './theme';

export interface TapProps extends Omit<PressableProps, 'style' | 'onPress' | 'onLongPress'> {
  onPress(): unknown;
  onLongPress?(): unknown;
  /** For a stepper, where each of several quick taps counts. */
  repeats?: boolean;
  style?: StyleProp<ViewStyle>;
}

const guarded = (action: () => unknown, stepper?: object) => (event: GestureResponderEvent) => {
  if (!admitPress(event, stepper)) return;
  hapticTick();
  action();
};

/** The one pressable: large enough for a thumb, it ticks, and it takes a double tap for one. */
export function Tap({ onPress, onLongPress, repeats, style, disabled, ...props }: TapProps) {
  const [identity] = useState({});
  return (
    <Pressable
      role="button"
      {...props}
      disabled={disabled}
      onStartShouldSetResponderCapture={disabled ? undefined : startsSecondTouch}
      onPress={guarded(onPress, repeats ? identity : undefined)}
      onLongPress={onLongPress && guarded(onLongPress)}
      style={({ pressed }) => [
        styles.target,
        style,
        pressed && styles.pressed,
        disabled && styles.disabled,
      ]}
    />
  );
}

const styles = StyleSheet.create({
  target: { minHeight: size.target, minWidth: size.target, justifyContent: 'center' },
  pressed: { opacity: 0.6 },
  disabled: { opacity: 0.45 },
});
