import { StyleSheet } from 'react-native';
import { Button } from '@/components/ui/Button';
import { FieldFrame } from '@/components/ui/FieldFrame';
import { space } from '@/components/ui/theme';
import {
  doseLabel,
  measureLabel,
  MEASURES,
  type DosesPer,
  type Measure,
} from '@/rules/plans/doseUnits';

interface MeasureToggleProps {
  measure: Measure;
  /** Given for a dose, and left out for an amount. */
  per?: DosesPer;
  onChange(measure: Required<Measure>): void;
  /** Given where a change needs a question, so that a tap cannot step through the units. */
  onAsk?(): void;
}

export function MeasureToggle({ measure, per, onChange, onAsk }: MeasureToggleProps) {
  const labelOf = (one: Measure) => (per ? doseLabel(one, per) : measureLabel(one));
  const label = labelOf(measure);
  const next = MEASURES[MEASURES.findIndex((one) => labelOf(one) === label) + 1] ?? MEASURES[0];
  return (
    <FieldFrame label="Unit">
      <Button
        label={label}
        aria-label={`Unit: ${label}. Change${onAsk ? '' : ` to ${labelOf(next)}`}`}
        repeats={!onAsk}
        onPress={() => (onAsk ? onAsk() : onChange(next))}
        style={styles.toggle}
      />
    </FieldFrame>
  );
}

const styles = StyleSheet.create({
  toggle: { minWidth: 52, marginTop: 1, paddingHorizontal: space.s },
});
