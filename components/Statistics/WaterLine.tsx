import { memo } from 'react';
import { StyleSheet, View } from 'react-native';
import { layout } from '@/components/ui/layout';
import { NamedValue } from '@/components/ui/NamedValue';
import { colors, radius, space } from '@/components/ui/theme';
import { useNotation } from '@/hooks/useNotation';
import type { selectWaterTotals } from '@/redux/selectors/statistics';
import { totalWaterText } from '@/rules/input/units';
import type { Crop, Plant } from '@/types/records';

interface WaterLineProps {
  id: string;
  record: Crop | Plant;
  ml: number;
  /** Its place on its crop's card, whose heading is 0. */
  place: number;
  isLast: boolean;
}

/** Each crop's card is cut into lines, so that a crop of any size draws only what is in view. */
export const waterLines = (perCrop: Readonly<ReturnType<typeof selectWaterTotals>['perCrop']>) =>
  perCrop.flatMap(({ crop, plants, ml }) =>
    [
      { id: `crop ${crop.id}`, record: crop, ml },
      ...plants.map((total) => ({ id: total.plant.id, record: total.plant, ml: total.ml })),
    ].map((line, place): WaterLineProps => ({ ...line, place, isLast: place === plants.length })),
  );

export const WaterLine = memo(function WaterLine({ record, ml, place, isLast }: WaterLineProps) {
  const notation = useNotation();
  return (
    <View style={[styles.line, place === 0 ? styles.first : styles.joined, isLast && styles.last]}>
      {place === 1 && <View style={layout.divided} />}
      <NamedValue
        isHeading={place === 0}
        name={record.archived ? `${record.name} (archived)` : record.name}
        value={totalWaterText(ml, notation)}
      />
    </View>
  );
});

const styles = StyleSheet.create({
  line: { backgroundColor: colors.card, paddingHorizontal: space.m, paddingBottom: space.s },
  first: {
    paddingTop: space.m,
    borderTopLeftRadius: radius.card,
    borderTopRightRadius: radius.card,
  },
  // Closes the gap that the page leaves between its items.
  joined: { marginTop: -space.s },
  last: {
    paddingBottom: space.m,
    borderBottomLeftRadius: radius.card,
    borderBottomRightRadius: radius.card,
  },
});
