import { MeasureToggle } from '@/components/Products/MeasureToggle';
import { NumberField } from '@/components/ui/Field';
import { Fields, layout, Stack } from '@/components/ui/layout';
import { RemoveButton } from '@/components/ui/RemoveButton';
import { SelectField } from '@/components/ui/SelectField';
import { useNotation } from '@/hooks/useNotation';
import { doseText, type DosesPer } from '@/rules/plans/doseUnits';
import { amountField, followsWater, type FeedLine } from '@/rules/plans/feedLines';

interface FeedLineFieldsProps {
  line: FeedLine;
  /** Of each plant that has any. */
  waters?: readonly number[];
  dosesPer?: DosesPer;
  onChange(line: FeedLine): void;
  onPickProduct(line: FeedLine): void;
  onReset?(line: FeedLine): void;
  onRemove?(line: FeedLine): void;
}

export function FeedLineFields({ line, waters = [], dosesPer, ...handlers }: FeedLineFieldsProps) {
  const notation = useNotation();
  const { onChange, onPickProduct, onReset, onRemove } = handlers;
  const { product, typed } = line;
  const { dosePerL, ...field } = amountField(line, waters, notation);
  const dose = dosePerL && doseText({ ...line, dosePerL }, notation, dosesPer);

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
    </Stack>
  );
}
