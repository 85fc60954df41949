import { QuantityField } from '@/components/shared/fields/QuantityField';
import { Chip } from '@/components/ui/Chip';
import type { NumberFieldProps } from '@/components/ui/Field';
import { Label } from '@/components/ui/Label';
import { Stack, Wrap } from '@/components/ui/layout';
import { useNotation } from '@/hooks/useNotation';
import { readWeight } from '@/rules/input/fields';
import { quantityDraft, weightText } from '@/rules/input/units';
import { THRESHOLD_HELP } from '@/rules/watering/statusText';

interface ThresholdFieldProps extends Pick<NumberFieldProps, 'value' | 'onChange' | 'autoFocus'> {
  /** The weight at hand, offered as the threshold. */
  weightG: number | null | undefined;
}

export function ThresholdField({ weightG, ...field }: ThresholdFieldProps) {
  const notation = useNotation();
  return (
    <Stack>
      <QuantityField
        label="Dry threshold"
        quantity="weight"
        error={readWeight(field.value, notation).error}
        {...field}
      />
      <Label kind="small">{THRESHOLD_HELP}</Label>
      {weightG ? (
        <Wrap>
          <Chip
            label={`Use this weight: ${weightText(weightG, notation)}`}
            onPress={() => field.onChange(quantityDraft(weightG, 'weight', notation))}
          />
        </Wrap>
      ) : null}
    </Stack>
  );
}
