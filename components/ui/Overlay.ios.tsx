// iOS drops a Modal that is shown while a picker is still closing. This is a plain view instead.
import { StyleSheet, View } from 'react-native';
import { FullWindowOverlay } from 'react-native-screens';
import type { OverlayProps } from './Overlay';

export const Overlay = ({ onClose, children }: OverlayProps) => (
  <FullWindowOverlay unstable_accessibilityContainerViewIsModal>
    <View collapsable={false} onAccessibilityEscape={onClose} style={StyleSheet.absoluteFill}>
      {children}
    </View>
  </FullWindowOverlay>
);
