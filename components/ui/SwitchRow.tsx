import { Icon } from './Icon';
import { Label } from './Label';
import { layout } from './layout';
import { Tap } from './Tap';
import { colors } from './theme';

interface SwitchRowProps {
  label: string;
  isOn: boolean;
  onChange(isOn: boolean): void;
}

/** The whole row is the switch, which a wet thumb hits more surely than the platform's. */
export const SwitchRow = ({ label, isOn, onChange }: SwitchRowProps) => (
  <Tap
    role="switch"
    aria-checked={isOn}
    aria-label={label}
    onPress={() => onChange(!isOn)}
    style={layout.row}
  >
    <Label style={layout.fill}>{label}</Label>
    <Icon
      name={isOn ? 'toggle-switch' : 'toggle-switch-off-outline'}
      size={48}
      color={isOn ? colors.leafDark : colors.muted}
    />
  </Tap>
);
