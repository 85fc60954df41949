import { StyleSheet } from 'react-native';
import { FieldFrame, fieldStyles, type FrameProps } from './FieldFrame';
import { Icon } from './Icon';
import { Label } from './Label';
import { Tap } from './Tap';
import { colors, space } from './theme';

interface SelectFieldProps extends FrameProps {
  value: string | undefined;
  placeholder?: string;
  onPress(): void;
}

/** Looks like a field, and opens a picker. */
export const SelectField = ({
  value,
  placeholder = 'Choose',
  onPress,
  ...frame
}: SelectFieldProps) => (
  <FieldFrame {...frame}>
    <Tap
      aria-label={`${frame.label}: ${value || placeholder}`}
      onPress={onPress}
      style={[fieldStyles.box, styles.box]}
    >
      <Label style={fieldStyles.text} color={colors.ink}>
        {value || <Label color={colors.muted}>{placeholder}</Label>}
      </Label>
      <Icon name="chevron-down" />
    </Tap>
  </FieldFrame>
);

const styles = StyleSheet.create({ box: { paddingRight: space.xs, paddingVertical: space.xs } });
