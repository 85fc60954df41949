import { MeasureToggle } from '@/components/shared/products/MeasureToggle';
import { SpoonFractions } from '@/components/shared/products/SpoonFractions';
import { NumberField } from '@/components/ui/Field';
import { Label } from '@/components/ui/Label';
import { Fields, layout, Stack } from '@/components/ui/layout';
import { RemoveButton } from '@/components/ui/RemoveButton';
import { SelectField } from '@/components/ui/SelectField';
import { useNotation } from '@/hooks/useNotation';
import { doseText, type DosesPer } from '@/rules/plans/doseUnits';
import { amountField, followsWater, type FeedLine } from '@/rules/plans/feedLines';
import type { Plant } from '@/types/records';
import { nameList } from '@/utils/wording';

interface FeedLineFieldsProps {
  line: FeedLine;
  /** Of each plant that has any. */
  waters?: readonly number[];
  notFor?: readonly Plant[];
  dosesPer?: DosesPer;
  onChange(line: FeedLine): void;
  onPickProduct(line: FeedLine): void;
  onReset?(line: FeedLine): void;
  onRemove?(line: FeedLine): void;
}

export function FeedLineFields({
  line,
  waters = [],
  notFor,
  dosesPer,
  ...handlers
}: FeedLineFieldsProps) {
  const notation = useNotation();
  const { onChange, onPickProduct, onReset, onRemove } = handlers;
  const { product, typed } = line;
  const { dosesPerL, ...field } = amountField(line, waters, notation);
  const texts = dosesPerL.map((dosePerL) => doseText({ ...line, dosePerL }, notation, dosesPer));
  const dose = [...new Set(texts)].join(' to ');

  return (
    <Stack>
      <Fields>
        <SelectField
          label="Product"
          value={product}
          onPress={() => onPickProduct(line)}
          style={layout.fill}
        />
        {onRemove && <RemoveButton label={`Remove ${product}`} onPress={() => onRemove(line)} />}
      </Fields>
      <Fields>
        <NumberField
          {...field}
          label={`Amount of ${product}`}
          caption={dose ? `Amount, at ${dose}` : 'Amount'}
          blocksSave={followsWater(line)}
          onChange={(amount) => onChange({ ...line, typed: amount })}
          // Not sooner, or the plan's amount would come back under a finger that is still typing.
          onBlur={() => followsWater(line) && typed && onReset?.(line)}
          style={layout.fill}
        />
        <MeasureToggle
          measure={line}
          onChange={(measure) =>
            onChange({ ...line, ...measure, typed: typed && { text: typed.text } })
          }
        />
      </Fields>
      <SpoonFractions
        measure={line}
        text={field.value.text}
        onChange={(text) => onChange({ ...line, typed: { text } })}
      />
      {notFor?.[0] && <Label kind="small">Not for {nameList(notFor)}.</Label>}
    </Stack>
  );
}
