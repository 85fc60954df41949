import { useState } from 'react';
import { ProductSheet } from '@/components/Products/ProductSheet';
import { UnitToggle } from '@/components/Products/UnitToggle';
import { NumberField } from '@/components/ui/Field';
import { Fields, layout, Stack } from '@/components/ui/layout';
import { RemoveButton } from '@/components/ui/RemoveButton';
import { SelectField } from '@/components/ui/SelectField';
import { useNotation } from '@/hooks/useNotation';
import { doseText } from '@/rules/plans/doseUnits';
import { checkLine, type FeedLine } from '@/rules/plans/feedForm';

interface FeedLineFieldsProps {
  line: FeedLine;
  waterMl: number | null;
  onChange(patch: Partial<FeedLine>): void;
  onRename(from: string, to: string): void;
  onRemove?(): void;
}

export function FeedLineFields({
  line,
  waterMl,
  onChange,
  onRename,
  onRemove,
}: FeedLineFieldsProps) {
  const notation = useNotation();
  const [isPicking, setIsPicking] = useState(false);
  const { product, unit, dosePerL } = line;
  const { draft, error } = checkLine(line, waterMl, notation);
  // The plan's dose holds for its own product and unit only.
  const leavePlan = (patch: Partial<FeedLine>) =>
    onChange({ ...patch, dosePerL: null, typed: draft });

  return (
    <Stack style={layout.divided}>
      <Fields>
        <SelectField
          label="Product"
          value={product}
          onPress={() => setIsPicking(true)}
          style={layout.fill}
        />
        {onRemove && <RemoveButton label={`Remove ${product}`} onPress={onRemove} />}
      </Fields>
      <Fields>
        <NumberField
          label={`Amount of ${product}`}
          caption={dosePerL ? `Amount, at ${doseText({ dosePerL, unit }, notation)}` : 'Amount'}
          value={draft}
          onChange={(typed) => onChange({ typed })}
          error={error}
          style={layout.fill}
        />
        <UnitToggle unit={unit} onChange={(other) => leavePlan({ unit: other })} />
      </Fields>
      {isPicking && (
        <ProductSheet
          selected={product}
          onPick={(name) => name !== product && leavePlan({ product: name })}
          onRename={onRename}
          onClose={() => setIsPicking(false)}
        />
      )}
    </Stack>
  );
}
