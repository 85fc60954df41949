import { StyleSheet } from 'react-native';
import { Label } from './Label';
import { Wrap } from './layout';
import { Tap, type TapProps } from './Tap';
import { colors, radius, space } from './theme';

interface ChipProps extends TapProps {
  label: string;
  /** Given for a chip that is one choice among several. */
  isSelected?: boolean;
}

export const Chip = ({ label, isSelected, ...props }: ChipProps) => (
  <Tap
    role={isSelected === undefined ? 'button' : 'radio'}
    aria-checked={isSelected}
    aria-label={label}
    {...props}
    style={[styles.chip, isSelected === undefined && styles.offer, isSelected && styles.selected]}
  >
    <Label
      kind="strong"
      color={isSelected ? colors.coralInk : isSelected === undefined ? colors.leafInk : colors.icon}
    >
      {label}
    </Label>
  </Tap>
);

interface ChoicesProps<Value> {
  label: string;
  options: readonly { label: string; value: Value }[];
  value: Value;
  onChange(value: Value): void;
}

export const Choices = <Value,>({ label, options, value, onChange }: ChoicesProps<Value>) => (
  <Wrap role="radiogroup" aria-label={label}>
    {options.map((option) => (
      <Chip
        key={option.label}
        label={option.label}
        isSelected={option.value === value}
        onPress={() => onChange(option.value)}
      />
    ))}
  </Wrap>
);

const styles = StyleSheet.create({
  chip: {
    alignItems: 'center',
    maxWidth: '100%',
    paddingHorizontal: space.m,
    borderRadius: radius.card,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.card,
  },
  offer: { backgroundColor: colors.leafPale, borderColor: colors.leaf },
  selected: { backgroundColor: colors.coralPale, borderColor: colors.coral },
});
