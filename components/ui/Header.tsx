import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { goBack } from '@/utils/routes';
import { Icon } from './Icon';
import { Label } from './Label';
import { Fill, Row } from './layout';
import { Tap } from './Tap';
import { colors, shadow, size, space } from './theme';

export interface HeaderProps {
  title: string;
  context?: string;
  actions?: ReactNode;
  isHome?: boolean;
}

export function Header({ title, context, actions, isHome }: HeaderProps) {
  const { top } = useSafeAreaInsets();
  return (
    <Row style={[styles.header, { paddingTop: top + space.s }]}>
      {!isHome && (
        <Tap aria-label="Back" onPress={goBack} style={styles.back}>
          <Icon name="arrow-left" size={24} />
        </Tap>
      )}
      <Fill style={styles.titles}>
        <Label role="heading" aria-level={1} kind="title" numberOfLines={2}>
          {title}
        </Label>
        {context ? (
          <Label kind="caption" numberOfLines={2}>
            {context}
          </Label>
        ) : null}
      </Fill>
      {actions}
    </Row>
  );
}

const styles = StyleSheet.create({
  header: {
    zIndex: 1,
    paddingHorizontal: space.m,
    paddingBottom: space.s,
    backgroundColor: colors.header,
    boxShadow: shadow.card,
  },
  back: { alignItems: 'center', marginLeft: -space.s, marginRight: -space.xs },
  titles: { minHeight: size.target, justifyContent: 'center' },
});
