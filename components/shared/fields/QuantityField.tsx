import { NumberField, type NumberFieldProps } from '@/components/ui/Field';
import { useNotation } from '@/hooks/useNotation';
import { unitOf, type Quantity } from '@/rules/input/units';

/** A weight or a volume, in the grower's units. */
export function QuantityField({ quantity, ...props }: NumberFieldProps & { quantity: Quantity }) {
  const { label } = unitOf(quantity, useNotation());
  return <NumberField unit={label} accessibilityHint={`In ${label}`} {...props} />;
}
