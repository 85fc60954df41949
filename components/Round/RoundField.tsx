import { memo } from 'react';
import { QuantityField } from '@/components/shared/fields/QuantityField';
import type { NumberFieldProps } from '@/components/ui/Field';
import { layout } from '@/components/ui/layout';
import type { FieldRef } from '@/components/ui/useListFocus';
import type { Column, RoundRow } from '@/rules/watering/roundForm';

const LABELS = { weight: 'Weight before', water: 'Water amount' };

/** These never change, so that typing draws one field and no other. */
export interface RoundHandlers {
  onChange(id: string, patch: Partial<RoundRow>): void;
  onNext(column: Column, index: number): void;
  fieldRef: FieldRef;
}

interface RoundFieldProps
  extends RoundHandlers, Pick<NumberFieldProps, 'value' | 'error' | 'placeholder' | 'autoFocus'> {
  id: string;
  index: number;
  name: string;
  column: Column;
  isLast?: boolean;
}

export const RoundField = memo(function RoundField(props: RoundFieldProps) {
  const { id, index, name, column, isLast, onChange, onNext, fieldRef, ...field } = props;
  return (
    <QuantityField
      {...field}
      ref={fieldRef(id, column)}
      label={`${LABELS[column]}, ${name}`}
      caption={null}
      quantity={column}
      onChange={(draft) => onChange(id, { [column]: draft })}
      onNext={isLast ? undefined : () => onNext(column, index)}
      style={layout.fill}
    />
  );
});
