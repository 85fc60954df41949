import { useMemo, useState } from 'react';
import { Button, IconButton } from '@/components/ui/Button';
import { OptionList } from '@/components/ui/Picker';
import { Sheet } from '@/components/ui/Sheet';
import { newProduct } from '@/redux/changes/products';
import { findByName } from '@/rules/input/fields';
import { createSearch } from '@/rules/input/search';
import { measureLabel } from '@/rules/plans/doseUnits';
import type { ProductEdit, ProductLine } from '@/rules/plans/products';
import type { Product } from '@/types/records';
import { NONE } from '@/utils/lists';
import { capitalise } from '@/utils/wording';
import { ProductEditor } from './ProductEditor';
import { useProducts, type DraftPlan } from './useProducts';

interface ProductsProps {
  selected?: string;
  /** The open form's lines, and the edits that wait for its Save. */
  lines?: readonly ProductLine[];
  edits?: readonly ProductEdit[];
  plan?: DraftPlan;
  /** A merge comes with the words for its Undo. */
  onEdit(edit: ProductEdit, merged?: string): void;
  /** Without it, a tap on a product edits it. */
  onPick?(product: Product): void;
}

function Products({ selected, lines = NONE, edits = NONE, plan, onEdit, onPick }: ProductsProps) {
  const { products, usesText, mergeText } = useProducts(lines, edits);
  const [query, setQuery] = useState('');
  const [editing, setEditing] = useState<{ product: Product; isNew: boolean }>();
  const find = useMemo(() => createSearch(products, ({ name }) => [name]), [products]);
  const typed = query.trim();

  if (editing) {
    const { product, isNew } = editing;
    const finish = (to: ProductEdit['to'], merged?: string) => {
      onEdit({ name: isNew ? to!.name : product.name, to }, merged);
      setEditing(undefined);
      setQuery('');
      if (isNew) onPick?.({ ...product, ...to });
    };
    return (
      <ProductEditor
        {...editing}
        others={products.filter(({ name }) => name !== product.name)}
        uses={usesText(product)}
        mergeText={(into) => mergeText(product, into, plan)}
        onDone={finish}
        onCancel={() => setEditing(undefined)}
      />
    );
  }

  const options = find(query).map((product) => {
    const edit = () => setEditing({ product, isNew: false });
    return {
      key: product.name,
      title: product.name,
      detail: `${capitalise(product.kind)}, in ${measureLabel(product)}`,
      isSelected: product.name === selected,
      onPick: onPick ? () => onPick(product) : edit,
      action: <IconButton label={`Rename ${product.name}`} icon="pencil-outline" onPress={edit} />,
    };
  });
  const add = () => setEditing({ product: newProduct(typed), isNew: true });

  return (
    <OptionList
      options={options}
      search={{ label: 'Search products', value: query, onChange: setQuery }}
      header={
        findByName(products, typed) ? null : (
          <Button label={typed ? `Add “${typed}”` : 'Add a product'} icon="plus" onPress={add} />
        )
      }
      emptyText={
        products.length > 0 ? 'None of your products matches.' : 'You have no products yet.'
      }
    />
  );
}

/** Picks, adds, renames, merges and deletes products. It stores nothing itself. */
export function ProductPicker({
  title = 'Products',
  onPick,
  onClose,
  ...props
}: ProductsProps & { title?: string; onClose(): void }) {
  function pick(product: Product) {
    onClose();
    onPick?.(product);
  }
  return (
    <Sheet title={title} onClose={onClose}>
      <Products {...props} onPick={onPick && pick} />
    </Sheet>
  );
}
