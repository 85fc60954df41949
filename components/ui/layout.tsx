import type { ComponentProps, Ref } from 'react';
import { StyleSheet, View } from 'react-native';
import { colors, radius, shadow, space } from './theme';

export const layout = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: space.s },
  wrap: { flexDirection: 'row', alignItems: 'center', flexWrap: 'wrap', gap: space.s },
  /** Fields side by side, whose errors may differ in height. */
  fields: { flexDirection: 'row', alignItems: 'flex-start', gap: space.s },
  stack: { gap: space.s },
  fill: { flex: 1, minWidth: 0 },
  grow: { flexGrow: 1, flexShrink: 1 },
  divided: { borderTopWidth: 1, borderTopColor: colors.border, paddingTop: space.s },
  page: { padding: space.m, gap: space.s },
  card: {
    backgroundColor: colors.card,
    borderRadius: radius.card,
    boxShadow: shadow.card,
    padding: space.m,
    gap: space.s,
  },
});

function styledView(name: keyof typeof layout) {
  return function StyledView({
    style,
    ...props
  }: ComponentProps<typeof View> & { ref?: Ref<View> }) {
    return <View {...props} style={[layout[name], style]} />;
  };
}

export const Row = styledView('row');
export const Wrap = styledView('wrap');
export const Fields = styledView('fields');
export const Stack = styledView('stack');
export const Fill = styledView('fill');
export const Card = styledView('card');
