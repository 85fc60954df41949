import { useMemo, useState } from 'react';
import { Button, IconButton } from '@/components/ui/Button';
import { OptionList } from '@/components/ui/Picker';
import { Sheet } from '@/components/ui/Sheet';
import { useSelect } from '@/hooks/useStore';
import { selectProducts } from '@/redux/selectors/records';
import { findByName } from '@/rules/input/fields';
import { createSearch } from '@/rules/input/search';
import { newRecord, type Product } from '@/types/records';
import { newId } from '@/utils/newId';
import { capitalise } from '@/utils/wording';
import { ProductForm } from './ProductForm';

interface ProductSheetProps {
  selected: string;
  onPick(name: string): void;
  /** Lets an open form follow a product that was renamed in storage. */
  onRename(from: string, to: string): void;
  onClose(): void;
}

function Products({ selected, onPick, onRename }: Omit<ProductSheetProps, 'onClose'>) {
  const products = useSelect(selectProducts);
  const [query, setQuery] = useState('');
  const [editing, setEditing] = useState<{ product: Product; isNew: boolean }>();
  const find = useMemo(() => createSearch(products, ({ name }) => [name]), [products]);
  const typed = query.trim();

  if (editing) {
    const onSaved = (name: string) => {
      if (editing.isNew) return onPick(name);
      onRename(editing.product.name, name);
      setEditing(undefined);
    };
    return <ProductForm {...editing} onSaved={onSaved} onCancel={() => setEditing(undefined)} />;
  }

  const options = find(query).map((product) => ({
    key: product.id,
    title: product.name,
    detail: capitalise(product.kind),
    isSelected: product.name === selected,
    onPick: () => onPick(product.name),
    action: (
      <IconButton
        label={`Rename ${product.name}`}
        icon="pencil-outline"
        onPress={() => setEditing({ product, isNew: false })}
      />
    ),
  }));
  const add = () =>
    setEditing({
      product: newRecord('products', { id: newId(), name: typed, kind: 'fertilizer' }),
      isNew: true,
    });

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

export function ProductSheet({ onPick, onClose, ...props }: ProductSheetProps) {
  function pick(name: string) {
    onClose();
    onPick(name);
  }
  return (
    <Sheet title="Products" onClose={onClose}>
      <Products {...props} onPick={pick} />
    </Sheet>
  );
}
