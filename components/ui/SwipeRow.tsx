import { useRef, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import Swipeable, { type SwipeableMethods } from 'react-native-gesture-handler/ReanimatedSwipeable';
import { Icon, type IconName } from './Icon';
import { Label } from './Label';
import { colors, radius, space } from './theme';

const ACTION_WIDTH = 104;

interface SwipeRowProps {
  /** Runs when the row is swiped to the left, which leaves iOS its swipe back. */
  action: { label: string; icon: IconName; color: string; run(): unknown } | null;
  /** `unlessSwiped` wraps a press, because in a browser a swipe ends in one. */
  children(unlessSwiped: (press: () => unknown) => () => void): ReactNode;
}

export function SwipeRow({ action, children }: SwipeRowProps) {
  const swipeable = useRef<SwipeableMethods>(null);
  const isSwiping = useRef(false);

  function runAction() {
    swipeable.current?.close();
    action?.run();
  }

  const behind = () =>
    action && (
      <View aria-hidden style={[styles.action, { backgroundColor: action.color }]}>
        <Icon name={action.icon} color={colors.white} />
        <Label kind="caption" color={colors.white} style={styles.label} maxFontSizeMultiplier={1.3}>
          {action.label}
        </Label>
      </View>
    );

  return (
    <Swipeable
      ref={swipeable}
      enabled={action !== null}
      overshootRight={false}
      rightThreshold={ACTION_WIDTH * 0.7}
      renderRightActions={behind}
      containerStyle={styles.container}
      onSwipeableOpenStartDrag={() => (isSwiping.current = true)}
      onSwipeableWillOpen={runAction}
      onSwipeableClose={() => (isSwiping.current = false)}
    >
      {children((press) => () => void (isSwiping.current || press()))}
    </Swipeable>
  );
}

const styles = StyleSheet.create({
  container: { overflow: 'visible' },
  action: {
    width: ACTION_WIDTH,
    alignItems: 'center',
    justifyContent: 'center',
    padding: space.s,
    borderRadius: radius.card,
  },
  label: { textAlign: 'center' },
});
