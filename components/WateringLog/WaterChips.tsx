import { StyleSheet } from 'react-native';
import { Chip } from '@/components/ui/Chip';
import { Wrap } from '@/components/ui/layout';
import { useNotation } from '@/hooks/useNotation';
import { quantityDraft, unitOf, waterText, type NumberDraft } from '@/rules/input/units';

const COMMON_AMOUNTS = { metric: [500, 250, 100], imperial: [16, 8, 4] };

interface WaterChipsProps {
  lastMl: number | null;
  refillMl: number | null;
  onPick(water: NumberDraft): void;
}

export function WaterChips({ lastMl, refillMl, onPick }: WaterChipsProps) {
  const notation = useNotation();
  const chip = (ml: number, name = '') => (
    <Chip
      key={name || ml}
      label={name + waterText(ml, notation)}
      onPress={() => onPick(quantityDraft(ml, 'water', notation))}
    />
  );
  // From the right, so that the last amount stays put when the refill appears.
  return (
    <Wrap style={styles.fromRight}>
      {lastMl
        ? chip(lastMl, 'Last: ')
        : COMMON_AMOUNTS[notation.units].map((amount) =>
            chip(amount * unitOf('water', notation).size),
          )}
      {refillMl && chip(refillMl, 'Refill: ')}
    </Wrap>
  );
}

const styles = StyleSheet.create({ fromRight: { flexDirection: 'row-reverse' } });
