import { StyleSheet } from 'react-native';
import { Figure } from '@/components/ui/Figure';
import { Label } from '@/components/ui/Label';
import { Wrap } from '@/components/ui/layout';
import { space } from '@/components/ui/theme';
import { useNotation } from '@/hooks/useNotation';
import { useSelect } from '@/hooks/useStore';
import { selectDosesPer } from '@/redux/selectors/feeding';
import { selectProducts } from '@/redux/selectors/records';
import { waterText } from '@/rules/input/units';
import { amountText, doseText } from '@/rules/plans/doseUnits';
import { strengthOf } from '@/rules/plans/feed';
import { dotted } from '@/rules/watering/statusText';
import type { Feeding, Plant } from '@/types/records';

export function FeedingFigures({ plant, feeding }: { plant: Plant; feeding: Feeding }) {
  const notation = useNotation();
  const products = useSelect(selectProducts);
  const dosesPer = useSelect(selectDosesPer, plant);
  const { waterMl } = feeding;
  return (
    <>
      <Wrap style={styles.figures}>
        {feeding.products.map((fed, index) => (
          <Figure
            key={index}
            caption={products.find(({ id }) => id === fed.productId)?.name ?? 'Unknown product'}
            value={dotted(
              amountText(fed.amount, fed, notation),
              waterMl ? doseText(strengthOf(fed, waterMl), notation, dosesPer) : null,
            )}
          />
        ))}
      </Wrap>
      {waterMl ? <Label kind="small">In {waterText(waterMl, notation)} of water</Label> : null}
    </>
  );
}

const styles = StyleSheet.create({ figures: { columnGap: space.l, rowGap: 2 } });
