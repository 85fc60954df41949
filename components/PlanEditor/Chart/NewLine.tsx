import { memo, useState, type Ref } from 'react';
import { StyleSheet } from 'react-native';
import { MeasureToggle } from '@/components/shared/products/MeasureToggle';
import { useProducts } from '@/components/shared/products/useProducts';
import { IconButton } from '@/components/ui/Button';
import { Chip } from '@/components/ui/Chip';
import { Field, type Focusable } from '@/components/ui/Field';
import { ErrorText } from '@/components/ui/FieldFrame';
import { Fields, layout, Wrap } from '@/components/ui/layout';
import { findByName, nameKey, readName } from '@/rules/input/fields';
import { lineKey, type Line } from '@/rules/plans/chart/layout';
import { measureOf, MEASURES, type DosesPer, type Measure } from '@/rules/plans/doseUnits';
import type { ProductEdit } from '@/rules/plans/products';
import type { Product } from '@/types/records';
import { NONE } from '@/utils/lists';

const MOST_OFFERED = 4;

interface NewLineProps {
  /** The keys of the chart's lines, one to a line of text, which a keystroke leaves equal. */
  present: string;
  edits: readonly ProductEdit[];
  per: DosesPer;
  onAdd(line: Line): void;
  onFocus(): void;
  ref: Ref<Focusable>;
}

const lineOf = (product: Product) => ({ product: product.name, ...measureOf(product) });

export const NewLine = memo(function NewLine({
  ref,
  present,
  edits,
  per,
  onAdd,
  onFocus,
}: NewLineProps) {
  const { products } = useProducts(NONE, edits);
  const [typed, setTyped] = useState('');
  const [chosen, setChosen] = useState<Measure>();
  const [usual, setUsual] = useState<Measure>(MEASURES[0]);
  // Under a finished chart, the grower's other products are only in the way.
  const [isOffering, setIsOffering] = useState(present === '');
  const { value: name, error } = readName(typed);
  const known = findByName(products, typed);
  const measure = measureOf(chosen ?? known ?? usual);
  const taken = present.split('\n');
  const offered = products
    .map(lineOf)
    .filter(
      (line) => nameKey(line.product).includes(nameKey(typed)) && !taken.includes(lineKey(line)),
    )
    .slice(0, MOST_OFFERED);

  function add(line: Line) {
    setTyped('');
    setChosen(undefined);
    // A chart in teaspoons has them throughout, while a powder is the odd one out.
    if (line.unit === 'ml') setUsual(line);
    onAdd(line);
  }
  const addTyped = () => name && add({ product: known?.name ?? name, ...measure });

  return (
    <>
      <Fields style={styles.level}>
        <Field
          ref={ref}
          label="Add a product"
          look="compact"
          value={typed}
          onChange={setTyped}
          onFocus={() => {
            setIsOffering(true);
            onFocus();
          }}
          onNext={addTyped}
          style={layout.fill}
        />
        <MeasureToggle measure={measure} per={per} onChange={setChosen} />
        <IconButton
          label="Add to the chart"
          icon="plus"
          tone="primary"
          disabled={!name}
          onPress={addTyped}
        />
      </Fields>
      <ErrorText>{typed.trim() && error}</ErrorText>
      {isOffering && offered.length > 0 && (
        <Wrap>
          {offered.map((line) => (
            <Chip
              key={line.product}
              label={line.product}
              aria-label={`Add ${line.product}`}
              onPress={() => add({ ...line, ...chosen })}
            />
          ))}
        </Wrap>
      )}
    </>
  );
});

const styles = StyleSheet.create({ level: { alignItems: 'flex-end' } });
