import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import Toast, { type ToastConfigParams } from 'react-native-toast-message';
import { Label } from '@/components/ui/Label';
import { Row } from '@/components/ui/layout';
import { Tap } from '@/components/ui/Tap';
import { colors, radius, size, space } from '@/components/ui/theme';
import type { ToastExtras } from '@/utils/toast';

// Above a screen's footer and its floating button.
const CLEARANCE = size.floating + space.xl + space.xs;

function toastCard({
  type,
  text1,
  props: { onUndo, advice },
  isVisible,
  hide,
}: ToastConfigParams<ToastExtras>) {
  // The library only slides a hidden toast away, which would leave its Undo within reach.
  if (!isVisible) return null;
  const backgroundColor = type === 'error' ? colors.coralDark : colors.toast;
  return (
    <Row role="status" style={[styles.toast, { backgroundColor }]}>
      <View style={styles.text}>
        <Label color={colors.white} numberOfLines={4}>
          {text1}
        </Label>
        {advice ? (
          <Label kind="small" color={colors.white}>
            {advice}
          </Label>
        ) : null}
      </View>
      {onUndo && (
        <Tap
          style={styles.undo}
          // The toast would take a press that drifts two points for the start of a swipe.
          cancelable={false}
          onPress={() => {
            hide();
            onUndo();
          }}
        >
          <Label kind="name" color={colors.leafPale} style={styles.undoText}>
            Undo
          </Label>
        </Tap>
      )}
    </Row>
  );
}

const config = { success: toastCard, error: toastCard };

// The library's spring keeps JavaScript busy for a second, and on its way the toast covers the footer.
const animation = {
  enter: { type: 'timing', duration: 180 },
  exit: { type: 'timing', duration: 0 },
} as const;

export function ToastHost() {
  const { bottom } = useSafeAreaInsets();
  return (
    <Toast
      config={config}
      animationConfig={animation}
      position="bottom"
      bottomOffset={bottom + CLEARANCE}
      keyboardOffset={CLEARANCE}
    />
  );
}

const styles = StyleSheet.create({
  toast: { maxWidth: '92%', paddingHorizontal: space.l, borderRadius: radius.floating },
  text: { flexShrink: 1, paddingVertical: space.m },
  undo: { paddingLeft: space.s, flexShrink: 0 },
  undoText: { textDecorationLine: 'underline' },
});
