import { memo, useState } from 'react';
import { ScrollView, StyleSheet, useWindowDimensions, View } from 'react-native';
import { Label } from '@/components/ui/Label';
import { Stack } from '@/components/ui/layout';
import { Tap } from '@/components/ui/Tap';
import { colors, radius, size, space } from '@/components/ui/theme';
import { useNotation } from '@/hooks/useNotation';
import { isPhaseRow, periodText } from '@/rules/dosing';
import { layOutFeedChart } from '@/rules/feedChart';
import type { CropPosition } from '@/rules/phases';
import type { ReadRow } from '@/rules/planForm';
import { doseText } from '@/rules/units';

const NAME_WIDTH = 84;
const COLUMN_WIDTH = 56;
const HEAD_HEIGHT = 34;
const LANE_HEIGHT = size.target + 6;

interface BarProps {
  row: ReadRow;
  left: number;
  width: number;
  onPress(rowId: string): void;
}

const Bar = memo(function Bar({ row, left, width, onPress }: BarProps) {
  const dose = doseText(row, useNotation());
  return (
    <Tap
      aria-label={`${row.product}, ${periodText(row)}: ${dose}`}
      onPress={() => onPress(row.id)}
      style={[styles.bar, { left, width }]}
    >
      <Label kind="caption" color={colors.white} numberOfLines={2} style={styles.centred}>
        {dose}
        {row.phaseName && !isPhaseRow(row) ? ` in ${row.phaseName}` : ''}
      </Label>
    </Tap>
  );
});

interface FeedChartProps {
  rows: readonly ReadRow[];
  crops: readonly (CropPosition & { name: string })[];
  onPressRow(rowId: string): void;
}

export const FeedChart = memo(function FeedChart({ rows, crops, onPressRow }: FeedChartProps) {
  const scale = Math.max(useWindowDimensions().fontScale, 1);
  const [room, setRoom] = useState(0);
  if (rows.length === 0)
    return (
      <Label kind="small">
        Add a row for each product and period. The feed chart draws itself here.
      </Label>
    );

  const { columns, products } = layOutFeedChart(rows, crops);
  const columnWidth = Math.max(COLUMN_WIDTH * scale, Math.floor(room / columns.length));
  const [head, laneHeight] = [{ height: HEAD_HEIGHT * scale }, LANE_HEIGHT * scale];
  const begun = crops.filter((crop) => crop.week >= 1);

  return (
    <Stack role="group" aria-label="Feed chart">
      <View style={styles.across}>
        <View style={{ width: NAME_WIDTH * Math.min(scale, 1.4) }}>
          <View style={head} />
          {products.map(({ name, lanes }) => (
            <View
              key={name}
              style={[styles.product, styles.name, { height: laneHeight * lanes.length }]}
            >
              <Label kind="caption" color={colors.ink} numberOfLines={3}>
                {name}
              </Label>
            </View>
          ))}
        </View>
        <ScrollView
          horizontal
          keyboardShouldPersistTaps="handled"
          onLayout={({ nativeEvent }) => setRoom(nativeEvent.layout.width)}
        >
          <View style={{ width: columnWidth * columns.length }}>
            <View style={[StyleSheet.absoluteFill, styles.across]}>
              {columns.map(({ label, isCurrent }, index) => (
                <View
                  key={index}
                  style={[{ width: columnWidth }, styles.column, isCurrent && styles.current]}
                >
                  <Label
                    kind="caption"
                    color={isCurrent ? colors.coralInk : undefined}
                    numberOfLines={2}
                    style={styles.centred}
                  >
                    {isCurrent ? `${label}\nnow` : label}
                  </Label>
                </View>
              ))}
            </View>
            <View style={head} />
            {products.flatMap(({ name, lanes }) =>
              lanes.map((bars, lane) => (
                <View
                  key={`${lane} ${name}`}
                  style={[{ height: laneHeight }, lane === 0 && styles.product]}
                >
                  {bars.map(({ row, column, span }) => (
                    <Bar
                      key={row.id}
                      row={row}
                      left={column * columnWidth + 2}
                      width={span * columnWidth - 4}
                      onPress={onPressRow}
                    />
                  ))}
                </View>
              )),
            )}
          </View>
        </ScrollView>
      </View>
      {begun.length > 0 && (
        <Label kind="caption" color={colors.coralInk}>
          Now: {begun.map(({ name, week }) => `${name} in week ${week}`).join(', ')}
        </Label>
      )}
    </Stack>
  );
});

const styles = StyleSheet.create({
  across: { flexDirection: 'row' },
  centred: { textAlign: 'center' },
  column: { borderLeftWidth: 1, borderLeftColor: colors.border, paddingTop: 2 },
  current: { backgroundColor: colors.coralPale },
  product: { borderTopWidth: 1, borderTopColor: colors.border },
  name: { justifyContent: 'center', paddingRight: space.xs },
  bar: {
    position: 'absolute',
    top: 2,
    bottom: 2,
    paddingHorizontal: 2,
    borderRadius: radius.small,
    backgroundColor: colors.leafDark,
  },
});
