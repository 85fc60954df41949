import { Label } from '@/components/ui/Label';
import { NamedValue } from '@/components/ui/NamedValue';
import { useNotation } from '@/hooks/useNotation';
import { useSelect } from '@/hooks/useStore';
import { selectDosesPer } from '@/redux/selectors/feeding';
import { selectProducts } from '@/redux/selectors/records';
import { waterText } from '@/rules/input/units';
import { loggedAmountText } from '@/rules/plans/amounts';
import { doseText } from '@/rules/plans/doseUnits';
import { productName, strengthOf } from '@/rules/plans/feed';
import type { Feeding, Plant } from '@/types/records';
import { dotted } from '@/utils/wording';

export function FeedingFigures({ plant, feeding }: { plant: Plant; feeding: Feeding }) {
  const notation = useNotation();
  const products = useSelect(selectProducts);
  const dosesPer = useSelect(selectDosesPer, plant.cropId);
  const { waterMl } = feeding;
  return (
    <>
      {feeding.products.map((fed, index) => (
        <NamedValue
          key={index}
          name={productName(products, fed)}
          value={dotted(
            loggedAmountText(fed.amount, fed, notation),
            waterMl ? doseText(strengthOf(fed, waterMl), notation, dosesPer) : null,
          )}
        />
      ))}
      {waterMl ? <Label kind="small">In {waterText(waterMl, notation)} of water</Label> : null}
    </>
  );
}
