import { StyleSheet, View, type ViewStyle } from 'react-native';
import { Label } from '@/components/ui/Label';
import { Row, Wrap } from '@/components/ui/layout';
import { colors, space } from '@/components/ui/theme';

const Key = ({ label, swatch }: { label: string; swatch: ViewStyle }) => (
  <Row style={styles.key}>
    <View style={[styles.swatch, swatch]} />
    <Label kind="caption">{label}</Label>
  </Row>
);

export const Legend = ({
  hasThreshold,
  hasProjection,
}: {
  hasThreshold: boolean;
  hasProjection: boolean;
}) => (
  <Wrap aria-hidden style={styles.legend}>
    {hasThreshold && <Key label="Dry" swatch={styles.threshold} />}
    {hasThreshold && <Key label="Water soon" swatch={styles.band} />}
    {hasProjection && <Key label="Projected" swatch={styles.projection} />}
  </Wrap>
);

const styles = StyleSheet.create({
  legend: { columnGap: space.m, rowGap: 0 },
  key: { gap: space.xs },
  swatch: { width: 16 },
  threshold: { height: 2, backgroundColor: colors.coralDark },
  band: { height: 12, backgroundColor: colors.amberPale },
  projection: { borderWidth: 1, borderStyle: 'dashed', borderColor: colors.water },
});
