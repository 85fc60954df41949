import { memo } from 'react';
import { StyleSheet, Text, type TextProps } from 'react-native';
import { colors, fontSize } from './theme';

const kinds = StyleSheet.create({
  figure: { fontSize: fontSize.figure, fontWeight: '600', color: colors.ink },
  title: { fontSize: fontSize.title, fontWeight: '600', color: colors.ink },
  name: { fontSize: fontSize.body, fontWeight: '600', color: colors.ink },
  body: { fontSize: fontSize.body, color: colors.ink },
  strong: { fontSize: fontSize.small, fontWeight: '600', color: colors.ink },
  small: { fontSize: fontSize.small, color: colors.muted },
  caption: { fontSize: fontSize.caption, fontWeight: '500', color: colors.muted },
});

const styles = StyleSheet.create({ shrinks: { flexShrink: 1, maxWidth: '100%' } });

export interface LabelProps extends TextProps {
  kind?: keyof typeof kinds;
  color?: string;
}

export const Label = memo(function Label({ kind = 'body', color, style, ...props }: LabelProps) {
  return <Text {...props} style={[styles.shrinks, kinds[kind], color ? { color } : null, style]} />;
});

export const Heading = (props: LabelProps) => (
  <Label role="heading" aria-level={2} kind="name" {...props} />
);
