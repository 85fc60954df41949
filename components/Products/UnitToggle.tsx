import { StyleSheet } from 'react-native';
import { Button } from '@/components/ui/Button';
import { FieldFrame } from '@/components/ui/FieldFrame';
import { space } from '@/components/ui/theme';
import type { DoseUnit } from '@/types/records';

interface UnitToggleProps {
  unit: DoseUnit;
  perLitre?: boolean;
  onChange(unit: DoseUnit): void;
}

export function UnitToggle({ unit, perLitre, onChange }: UnitToggleProps) {
  const other = unit === 'ml' ? 'g' : 'ml';
  const suffix = perLitre ? '/L' : '';
  return (
    <FieldFrame label="Unit">
      <Button
        label={unit + suffix}
        aria-label={`Unit: ${unit}${suffix}. Change to ${other}${suffix}`}
        onPress={() => onChange(other)}
        style={styles.toggle}
      />
    </FieldFrame>
  );
}

const styles = StyleSheet.create({
  toggle: { minWidth: 52, marginTop: 1, paddingHorizontal: space.s },
});
