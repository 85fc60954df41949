import {
  Pressable,
  StyleSheet,
  type PressableProps,
  type StyleProp,
  type ViewStyle,
} from 'react-native';
import { hapticTick } from '@/utils/haptics';
import { size } from './theme';

export interface TapProps extends Omit<PressableProps, 'style' | 'onPress' | 'onLongPress'> {
  onPress(): unknown;
  onLongPress?(): unknown;
  style?: StyleProp<ViewStyle>;
}

const withTick = (action: () => unknown) => () => {
  hapticTick();
  action();
};

/** The one pressable: large enough for a thumb, and it ticks. */
export const Tap = ({ onPress, onLongPress, style, disabled, ...props }: TapProps) => (
  <Pressable
    role="button"
    {...props}
    disabled={disabled}
    onPress={withTick(onPress)}
    onLongPress={onLongPress && withTick(onLongPress)}
    style={({ pressed }) => [
      styles.target,
      style,
      pressed && styles.pressed,
      disabled && styles.disabled,
    ]}
  />
);

const styles = StyleSheet.create({
  target: { minHeight: size.target, minWidth: size.target, justifyContent: 'center' },
  pressed: { opacity: 0.6 },
  disabled: { opacity: 0.45 },
});
