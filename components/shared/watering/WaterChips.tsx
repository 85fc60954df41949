import { StyleSheet } from 'react-native';
import { Chip } from '@/components/ui/Chip';
import { Wrap } from '@/components/ui/layout';
import { useNotation } from '@/hooks/useNotation';
import { quantityDraft, waterText, type NumberDraft } from '@/rules/input/units';
import { refillAmount } from '@/rules/watering/entryAdvice';
import type { WateringEvent } from '@/types/records';

interface WaterChipsProps {
  earlier: readonly WateringEvent[];
  weightG?: number | null;
  onPick(water: NumberDraft): void;
}

export function WaterChips({ earlier, weightG, onPick }: WaterChipsProps) {
  const notation = useNotation();
  const lastMl = earlier.findLast((entry) => entry.waterMl !== null)?.waterMl;
  const refillMl = weightG ? refillAmount(earlier, weightG) : null;
  const chip = (name: string, ml: number) => (
    <Chip
      label={`${name}: ${waterText(ml, notation)}`}
      onPress={() => onPick(quantityDraft(ml, 'water', notation))}
    />
  );
  if (!lastMl) return null;
  // From the right, so that the last amount stays put when the refill appears.
  return (
    <Wrap style={styles.fromRight}>
      {chip('Last', lastMl)}
      {refillMl && chip('Refill', refillMl)}
    </Wrap>
  );
}

const styles = StyleSheet.create({ fromRight: { flexDirection: 'row-reverse' } });
