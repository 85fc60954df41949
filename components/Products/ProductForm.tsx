import { useState } from 'react';
import { Button } from '@/components/ui/Button';
import { Choices } from '@/components/ui/Chip';
import { Field } from '@/components/ui/Field';
import { Label } from '@/components/ui/Label';
import { SheetPage } from '@/components/ui/Sheet';
import { useSingleRun } from '@/hooks/useSingleRun';
import { useAppDispatch, useSelect } from '@/hooks/useStore';
import { selectProducts } from '@/redux/selectors/records';
import { saveProduct } from '@/redux/thunks/plans';
import { readUniqueName } from '@/rules/input/fields';
import type { Product } from '@/types/records';
import { withoutId } from '@/utils/lists';

const KINDS = [
  { label: 'Fertilizer', value: 'fertilizer' },
  { label: 'Nutrient', value: 'nutrient' },
  { label: 'Additive', value: 'additive' },
] as const;

interface ProductFormProps {
  product: Product;
  isNew: boolean;
  onSaved(name: string): void;
  onCancel(): void;
}

export function ProductForm({ product, isNew, onSaved, onCancel }: ProductFormProps) {
  const dispatch = useAppDispatch();
  const run = useSingleRun();
  const [typed, setTyped] = useState(product.name);
  const [kind, setKind] = useState(product.kind);
  const { value: name, error } = readUniqueName(
    typed,
    withoutId(useSelect(selectProducts), product.id),
  );
  const save = () =>
    name && run(() => dispatch(saveProduct({ ...product, name, kind })).then(() => onSaved(name)));

  return (
    <SheetPage>
      <Field
        label="Product name"
        autoFocus={!isNew || !product.name}
        value={typed}
        onChange={setTyped}
        error={error}
      />
      <Choices label="Kind" options={KINDS} value={kind} onChange={setKind} />
      {!isNew && (
        <Label kind="small">A new name shows at once in every plan and logged feeding.</Label>
      )}
      <Button
        label={isNew ? 'Add product' : 'Save product'}
        tone="primary"
        disabled={!name}
        onPress={save}
      />
      <Button label="Cancel" onPress={onCancel} />
    </SheetPage>
  );
}
