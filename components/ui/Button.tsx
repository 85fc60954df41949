import { Platform, StyleSheet } from 'react-native';
import { Icon, type IconName } from './Icon';
import { Label } from './Label';
import { Tap, type TapProps } from './Tap';
import { colors, radius, shadow, size, space } from './theme';

// Android draws shadows from version 9, which is API level 28.
const hasShadows = !(Platform.OS === 'android' && Platform.Version < 28);
const edge = hasShadows
  ? { boxShadow: shadow.raised }
  : { borderWidth: 1, borderColor: colors.dim };

const tones = StyleSheet.create({
  primary: { ...edge, backgroundColor: colors.leafDark },
  plain: { ...edge, backgroundColor: colors.white },
  danger: { ...edge, backgroundColor: colors.white },
  quiet: { paddingHorizontal: space.xs },
});

const inks = {
  primary: colors.white,
  plain: colors.icon,
  danger: colors.coralDark,
  quiet: colors.leafInk,
};

interface ButtonProps extends TapProps {
  label: string;
  icon?: IconName;
  tone?: keyof typeof tones;
}

export function Button({ label, icon, tone = 'plain', style, ...props }: ButtonProps) {
  const ink = inks[tone];
  return (
    <Tap aria-label={label} {...props} style={[styles.button, styles.wide, tones[tone], style]}>
      {icon && <Icon name={icon} size={20} color={ink} />}
      <Label kind={tone === 'primary' ? 'name' : 'strong'} color={ink} style={styles.centred}>
        {label}
      </Label>
    </Tap>
  );
}

/** A square button. Its label is only spoken. */
export function IconButton(props: ButtonProps & { icon: IconName; iconSize?: number }) {
  const { label, icon, iconSize, tone = 'plain', style, ...tap } = props;
  const ink = inks[tone];
  return (
    <Tap aria-label={label} {...tap} style={[styles.button, tones[tone], style]}>
      <Icon name={icon} size={iconSize} color={ink} />
    </Tap>
  );
}

export const WaterButton = ({ name, onPress }: { name: string; onPress(): void }) => (
  <IconButton
    label={`Water/Weigh ${name}`}
    icon="watering-can"
    iconSize={28}
    tone="primary"
    onPress={onPress}
    style={styles.water}
  />
);

const styles = StyleSheet.create({
  button: { alignItems: 'center', borderRadius: radius.small },
  wide: {
    flexDirection: 'row',
    gap: space.xs + 2,
    maxWidth: '100%',
    paddingHorizontal: space.m,
    paddingVertical: space.xs,
  },
  centred: { textAlign: 'center' },
  water: { width: size.target + space.s, height: size.target + space.s },
});
