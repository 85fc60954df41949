import { useState } from 'react';
import { Button } from '@/components/ui/Button';
import { Choices } from '@/components/ui/Chip';
import { Field } from '@/components/ui/Field';
import { FieldFrame } from '@/components/ui/FieldFrame';
import { Label } from '@/components/ui/Label';
import { layout, Wrap } from '@/components/ui/layout';
import { OptionList } from '@/components/ui/Picker';
import { SheetPage } from '@/components/ui/Sheet';
import { findByName, readName } from '@/rules/input/fields';
import { measureLabel, MEASURES } from '@/rules/plans/doseUnits';
import type { ProductEdit } from '@/rules/plans/products';
import type { Product } from '@/types/records';
import { confirm } from '@/utils/dialog';

const KINDS = [
  { label: 'Fertilizer', value: 'fertilizer' },
  { label: 'Nutrient', value: 'nutrient' },
  { label: 'Additive', value: 'additive' },
] as const;

const UNITS = MEASURES.map((value) => ({ label: measureLabel(value), value }));

interface ProductEditorProps {
  product: Product;
  isNew: boolean;
  others: readonly Product[];
  /** What it is used in, or nothing. */
  uses: string;
  mergeText(into: Product): string;
  /** A merge comes with the words for its Undo. */
  onDone(to: ProductEdit['to'], merged?: string): void;
  onCancel(): void;
}

export function ProductEditor(props: ProductEditorProps) {
  const { product, isNew, others, uses, mergeText, onDone, onCancel } = props;
  const [typed, setTyped] = useState(product.name);
  const [kind, setKind] = useState(product.kind);
  const [measure, setMeasure] = useState(
    UNITS.find(({ label }) => label === measureLabel(product))!.value,
  );
  const [isMerging, setIsMerging] = useState(false);
  const { value: name, error } = readName(typed);
  const namesake = name ? findByName(others, name) : undefined;

  async function mergeInto(other: Product) {
    const title = `Merge ${product.name} into ${other.name}?`;
    if (!(await confirm('Merge', { title, message: mergeText(other) }))) return;
    onDone({ name: other.name }, `${product.name} merged into ${other.name}`);
  }

  async function askToDelete() {
    if (await confirm('Delete', { title: `Delete ${product.name}?` })) onDone(null);
  }

  if (isMerging) {
    return (
      <OptionList
        header={<Label>Which product is {product.name} the same as?</Label>}
        options={others.map((other) => ({
          key: other.name,
          title: other.name,
          onPick: () => mergeInto(other),
        }))}
      />
    );
  }

  return (
    <SheetPage>
      <Field
        label="Product name"
        autoFocus={!product.name}
        value={typed}
        onChange={setTyped}
        error={namesake ? 'That name is taken.' : error}
      />
      <FieldFrame label="Kind">
        <Choices label="Kind" options={KINDS} value={kind} onChange={setKind} />
      </FieldFrame>
      <FieldFrame label="Unit for new doses">
        <Choices label="Unit" options={UNITS} value={measure} onChange={setMeasure} />
      </FieldFrame>
      <Wrap>
        <Button label="Cancel" onPress={onCancel} style={layout.grow} />
        <Button
          label={isNew ? 'Add product' : 'Save product'}
          tone="primary"
          disabled={!name || Boolean(namesake)}
          onPress={() => name && onDone({ name, kind, ...measure })}
          style={layout.grow}
        />
      </Wrap>
      {!isNew && (
        <>
          <Label kind="small" style={layout.divided}>
            {uses
              ? `Used in ${uses}, where a new name shows too. Only an unused product can be deleted.`
              : 'Not used in any plan or logged feeding.'}
          </Label>
          {others.length > 0 && (
            <Button
              label={`Merge into ${namesake?.name ?? 'another product'}`}
              icon="call-merge"
              onPress={() => (namesake ? mergeInto(namesake) : setIsMerging(true))}
            />
          )}
          {!uses && (
            <Button
              label="Delete product"
              icon="trash-can-outline"
              tone="danger"
              onPress={askToDelete}
            />
          )}
        </>
      )}
    </SheetPage>
  );
}
