import { router } from 'expo-router';
import { memo } from 'react';
import { StyleSheet } from 'react-native';
import { Icon } from '@/components/ui/Icon';
import { Label } from '@/components/ui/Label';
import { layout, Wrap } from '@/components/ui/layout';
import { Tap } from '@/components/ui/Tap';
import { colors, space } from '@/components/ui/theme';

const SECTIONS = [
  { label: 'Plans', icon: 'clipboard-text-outline', path: '/plans' },
  { label: 'Dashboard', icon: 'flask-outline', path: '/dashboard' },
  { label: 'Guide', icon: 'book-open-variant', path: '/guide' },
  { label: 'Statistics', icon: 'chart-line', path: '/statistics' },
] as const;

export const Sections = memo(function Sections() {
  return (
    <Wrap style={styles.row}>
      {SECTIONS.map(({ label, icon, path }) => (
        <Tap
          key={path}
          aria-label={label}
          onPress={() => router.navigate(path)}
          style={[layout.card, styles.section]}
        >
          <Icon name={icon} />
          <Label kind="caption" color={colors.ink}>
            {label}
          </Label>
        </Tap>
      ))}
    </Wrap>
  );
});

const styles = StyleSheet.create({
  row: { gap: space.s - 2 },
  section: {
    flexGrow: 1,
    minWidth: '22%',
    alignItems: 'center',
    gap: 2,
    padding: space.s,
    paddingHorizontal: space.xs,
  },
});
