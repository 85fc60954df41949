import { QuantityField } from '@/components/shared/fields/QuantityField';
import { DryHint } from '@/components/shared/guide/DryHint';
import { Chip } from '@/components/ui/Chip';
import type { NumberFieldProps } from '@/components/ui/Field';
import { Label } from '@/components/ui/Label';
import { Stack, Wrap } from '@/components/ui/layout';
import { Hint } from '@/components/ui/Notice';
import { useNotation } from '@/hooks/useNotation';
import { useTypingPause } from '@/hooks/useTypingPause';
import { readWeight } from '@/rules/input/fields';
import { quantityDraft, weightText, type NumberDraft } from '@/rules/input/units';
import { doubtThreshold } from '@/rules/watering/doubts';
import { THRESHOLD_HELP } from '@/rules/watering/statusText';

type Grams = number | null | undefined;

/** Doubts a threshold that is far from the last reading. */
export function ThresholdDoubt({ value, readingG }: { value: NumberDraft; readingG: Grams }) {
  const notation = useNotation();
  const thresholdG = readWeight(value, notation).value;
  const hint = useTypingPause(doubtThreshold(thresholdG, readingG, notation), value.text);
  return hint && <Hint text={hint} />;
}

interface ThresholdFieldProps extends Pick<
  NumberFieldProps,
  'value' | 'onChange' | 'autoFocus' | 'caption'
> {
  /** Given where the screen does not yet say how dry to let the pot get. */
  speciesKey?: string | null;
  /** The weight at hand and the last pot's threshold, each offered as this one. */
  readingG: Grams;
  formerG?: Grams;
}

export function ThresholdField({ speciesKey, readingG, formerG, ...field }: ThresholdFieldProps) {
  const notation = useNotation();
  const chip = (name: string, grams: Grams) =>
    grams ? (
      <Chip
        label={`${name}: ${weightText(grams, notation)}`}
        onPress={() => field.onChange(quantityDraft(grams, 'weight', notation))}
      />
    ) : null;
  return (
    <Stack>
      <QuantityField
        label="Dry threshold"
        quantity="weight"
        placeholder="Optional"
        error={readWeight(field.value, notation).error}
        {...field}
      />
      <ThresholdDoubt value={field.value} readingG={readingG} />
      <Label kind="small">{THRESHOLD_HELP}</Label>
      <DryHint speciesKey={speciesKey} />
      {readingG || formerG ? (
        <Wrap>
          {chip('Use this weight', readingG)}
          {chip('As before', formerG)}
        </Wrap>
      ) : null}
    </Stack>
  );
}
