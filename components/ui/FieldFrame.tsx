import { useEffect, type ReactNode } from 'react';
import { AccessibilityInfo, StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';
import { Label } from './Label';
import { colors, fontSize, radius, size, space } from './theme';

export interface FrameProps {
  label: string;
  /** Shown in place of the label, which is then only spoken. Null shows nothing. */
  caption?: string | null;
  error?: string;
  style?: StyleProp<ViewStyle>;
}

function Alert({ text }: { text: string }) {
  // Only a browser speaks an alert by itself.
  useEffect(() => void AccessibilityInfo.announceForAccessibility(text), [text]);
  return (
    <Label role="alert" kind="small" color={colors.coralDark}>
      {text}
    </Label>
  );
}

export const ErrorText = ({ children }: { children?: string }) =>
  children ? <Alert text={children} /> : null;

/** A caption above any kind of input, and its error below. */
export const FieldFrame = ({
  label,
  caption = label,
  error,
  style,
  children,
}: FrameProps & { children: ReactNode }) => (
  <View style={[fieldStyles.frame, style]}>
    {caption !== null && <Label kind="caption">{caption}</Label>}
    {children}
    <ErrorText>{error}</ErrorText>
  </View>
);

export const fieldStyles = StyleSheet.create({
  frame: { gap: space.xs },
  box: {
    flexDirection: 'row',
    alignItems: 'center',
    minHeight: size.target + 2,
    borderRadius: radius.small,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.field,
  },
  text: {
    flex: 1,
    minWidth: 0,
    paddingHorizontal: space.s,
    fontSize: fontSize.body,
    color: colors.ink,
  },
});
