import { Heading, Label } from '@/components/ui/Label';
import { Card } from '@/components/ui/layout';
import { NamedValue } from '@/components/ui/NamedValue';
import { useNotation } from '@/hooks/useNotation';
import { useSelect } from '@/hooks/useStore';
import { selectProductTotals } from '@/redux/selectors/statistics';
import { totalWaterText } from '@/rules/input/units';
import { loggedAmountText } from '@/rules/plans/amounts';
import type { TimeRange } from '@/utils/timeRange';

export function Totals({ range, waterMl }: { range: TimeRange; waterMl: number }) {
  const notation = useNotation();
  const products = useSelect(selectProductTotals, range);
  return (
    <Card>
      <Heading>Totals</Heading>
      <NamedValue name="All water" value={totalWaterText(waterMl, notation)} />
      {products.length === 0 && <Label kind="small">No fertilizer was logged on these days.</Label>}
      {products.map(({ product, amounts }) => (
        <NamedValue
          key={product.id}
          name={product.name}
          value={amounts
            .map((total) => loggedAmountText(total.amount, total, notation))
            .join(' and ')}
        />
      ))}
    </Card>
  );
}
