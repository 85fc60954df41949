import { useState, type ReactNode } from 'react';
import { Animated, StyleSheet, View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import { Icon, type IconName } from './Icon';
import { Label } from './Label';
import { colors, radius, space } from './theme';

const ACTION_WIDTH = 104;
const SLACK = 14;

interface SwipeRowProps {
  /** Runs when the row is swiped to the left, which leaves iOS its swipe back. */
  action: { label: string; icon: IconName; color: string; run(): unknown } | null;
  /** `unlessSwiped` wraps a press, because in a browser a swipe ends in one. */
  children(unlessSwiped: (press: () => unknown) => () => void): ReactNode;
}

/** One pan gesture: the library's Swipeable is slow to mount, and acts on a stray flick. */
export function SwipeRow({ action, children }: SwipeRowProps) {
  const [shift] = useState(() => new Animated.Value(0));
  const [isSwiping, setIsSwiping] = useState(false);

  const pan = Gesture.Pan()
    .runOnJS(true)
    .enabled(action !== null)
    .activeOffsetX(-SLACK)
    .failOffsetX(SLACK)
    .failOffsetY([-SLACK, SLACK])
    .onStart(() => setIsSwiping(true))
    .onUpdate(({ translationX }) =>
      shift.setValue(Math.max(Math.min(translationX, 0), -ACTION_WIDTH)),
    )
    .onEnd(({ translationX }, wasReleased) => {
      if (wasReleased && translationX < -0.7 * ACTION_WIDTH) action?.run();
      Animated.timing(shift, { toValue: 0, duration: 150, useNativeDriver: false }).start(
        ({ finished }) => finished && setIsSwiping(false),
      );
    });

  return (
    <View>
      {isSwiping && action && (
        <View aria-hidden style={[styles.action, { backgroundColor: action.color }]}>
          <Icon name={action.icon} color={colors.white} />
          <Label
            kind="caption"
            color={colors.white}
            style={styles.label}
            maxFontSizeMultiplier={1.3}
          >
            {action.label}
          </Label>
        </View>
      )}
      <GestureDetector gesture={pan} touchAction="pan-y">
        <Animated.View style={{ transform: [{ translateX: shift }] }}>
          {children((press) => () => void (isSwiping || press()))}
        </Animated.View>
      </GestureDetector>
    </View>
  );
}

const styles = StyleSheet.create({
  action: {
    position: 'absolute',
    top: 0,
    right: 0,
    bottom: 0,
    width: ACTION_WIDTH,
    alignItems: 'center',
    justifyContent: 'center',
    padding: space.s,
    borderRadius: radius.card,
  },
  label: { textAlign: 'center' },
});
