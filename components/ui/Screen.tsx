import type { ReactNode } from 'react';
import { Image, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { IconButton } from './Button';
import { Header, type HeaderProps } from './Header';
import type { IconName } from './Icon';
import { WithFooter } from './keyboard';
import { layout, Stack } from './layout';
import { colors, radius, shadow, size, space } from './theme';

interface ScreenProps extends HeaderProps {
  /** Stays at the bottom, under the thumb and above the keyboard. */
  footer?: ReactNode;
  floating?: { label: string; icon: IconName; onPress(): void } | false;
  children: ReactNode;
}

export function Screen({ footer, floating, children, ...header }: ScreenProps) {
  const { bottom } = useSafeAreaInsets();
  return (
    <View style={styles.screen}>
      <Image
        aria-hidden
        alt=""
        source={require('@/assets/images/backdrop.jpg')}
        style={styles.backdrop}
      />
      <View style={styles.veil}>
        <Header {...header} />
        <WithFooter
          footer={
            footer ? (
              <Stack style={[styles.footer, { paddingBottom: bottom + space.s }]}>{footer}</Stack>
            ) : (
              <View style={{ height: bottom }} />
            )
          }
        >
          <View style={layout.fill}>{children}</View>
        </WithFooter>
      </View>
      {floating && (
        <IconButton
          {...floating}
          iconSize={32}
          style={[styles.floating, { bottom: bottom + space.l }]}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  screen: { flex: 1, backgroundColor: colors.sky },
  backdrop: { position: 'absolute', width: '100%', height: '100%' },
  veil: { flex: 1, backgroundColor: colors.veil },
  footer: {
    paddingTop: space.s,
    paddingHorizontal: space.m,
    backgroundColor: colors.header,
    boxShadow: shadow.card,
  },
  floating: {
    position: 'absolute',
    // At the right it would lie over the cards' own buttons.
    alignSelf: 'center',
    width: size.floating,
    height: size.floating,
    borderRadius: radius.floating,
    boxShadow: shadow.floating,
  },
});
