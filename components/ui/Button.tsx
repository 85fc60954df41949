import { StyleSheet } from 'react-native';
import { Icon, type IconName } from './Icon';
import { Label } from './Label';
import { Tap, type TapProps } from './Tap';
import { colors, radius, shadow, size, space } from './theme';

const TONES = {
  primary: { backgroundColor: colors.leafDark, ink: colors.white },
  plain: { backgroundColor: colors.white, ink: colors.icon },
  danger: { backgroundColor: colors.white, ink: colors.coralDark },
};

interface ButtonProps extends TapProps {
  label: string;
  icon?: IconName;
  tone?: keyof typeof TONES;
}

export function Button({ label, icon, tone = 'plain', style, ...props }: ButtonProps) {
  const { backgroundColor, ink } = TONES[tone];
  return (
    <Tap
      aria-label={label}
      {...props}
      style={[styles.raised, styles.wide, { backgroundColor }, style]}
    >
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
  const { backgroundColor, ink } = TONES[tone];
  return (
    <Tap aria-label={label} {...tap} style={[styles.raised, { backgroundColor }, style]}>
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
  raised: { alignItems: 'center', borderRadius: radius.small, boxShadow: shadow.raised },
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
