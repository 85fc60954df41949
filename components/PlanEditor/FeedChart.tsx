import { memo, useRef, useState } from 'react';
import {
  ScrollView,
  StyleSheet,
  useWindowDimensions,
  View,
  type LayoutChangeEvent,
  type NativeScrollEvent,
  type NativeSyntheticEvent,
} from 'react-native';
import { Label } from '@/components/ui/Label';
import { Stack } from '@/components/ui/layout';
import { Tap } from '@/components/ui/Tap';
import { colors, radius, size, space } from '@/components/ui/theme';
import { useNotation } from '@/hooks/useNotation';
import type { CropPosition } from '@/rules/crops/phases';
import { doseText } from '@/rules/plans/doseUnits';
import { isPhaseRow, periodText } from '@/rules/plans/dosing';
import { layOutFeedChart } from '@/rules/plans/feedChart';
import type { ValidPlanRow } from '@/rules/plans/planForm';

const COLUMN_WIDTH = 48;
const HEAD_HEIGHT = 34;
const NAME_HEIGHT = 20;
const LANE_HEIGHT = size.target + 4;

interface BarProps {
  row: ValidPlanRow;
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
  rows: readonly ValidPlanRow[];
  crops: readonly (CropPosition & { name: string })[];
  onPressRow(rowId: string): void;
}

export const FeedChart = memo(function FeedChart({ rows, crops, onPressRow }: FeedChartProps) {
  const scale = Math.max(useWindowDimensions().fontScale, 1);
  const scroller = useRef<ScrollView>(null);
  const [room, setRoom] = useState(0);
  // Bars are drawn as far as the chart has been scrolled, and a little further.
  const [reach, setReach] = useState(size.appWidth);
  if (rows.length === 0)
    return (
      <Label kind="small">
        Add a row for each product and period. The feed chart draws itself here.
      </Label>
    );

  const { columns, products } = layOutFeedChart(rows, crops);
  const columnWidth = Math.max(COLUMN_WIDTH * scale, Math.floor(room / columns.length));
  const [headHeight, nameHeight] = [HEAD_HEIGHT * scale, NAME_HEIGHT * scale];
  const laneHeight = LANE_HEIGHT * scale;
  const begun = crops.filter((crop) => crop.week >= 1);

  function drawAhead({ nativeEvent: { contentOffset } }: NativeSyntheticEvent<NativeScrollEvent>) {
    if (contentOffset.x + room > reach - columnWidth) setReach(contentOffset.x + 3 * room);
  }

  function measure({ nativeEvent: { layout } }: LayoutChangeEvent) {
    setRoom(layout.width);
    const currentEnd = (columns.findIndex((column) => column.isCurrent) + 1) * columnWidth;
    if (room === 0 && currentEnd > layout.width) {
      scroller.current?.scrollTo({ x: currentEnd - layout.width / 2, animated: false });
    }
  }

  return (
    <Stack role="group" aria-label="Feed chart">
      <View>
        <ScrollView
          ref={scroller}
          horizontal
          persistentScrollbar
          keyboardShouldPersistTaps="handled"
          onLayout={measure}
          onScroll={drawAhead}
          scrollEventThrottle={50}
        >
          <View style={{ width: columnWidth * columns.length, paddingTop: headHeight }}>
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
                    {label.replace(/^Wk /, isCurrent ? 'Now\n' : 'Week\n')}
                  </Label>
                </View>
              ))}
            </View>
            {products.flatMap(({ name, lanes }) =>
              lanes.map((bars, lane) => (
                <View
                  key={`${lane} ${name}`}
                  style={{ height: laneHeight, marginTop: lane === 0 ? nameHeight : 0 }}
                >
                  {bars
                    .filter(({ column }) => column * columnWidth < reach)
                    .map(({ row, column, span }) => (
                      <Bar
                        key={row.id}
                        row={row}
                        left={column * columnWidth + 1}
                        width={span * columnWidth - 2}
                        onPress={onPressRow}
                      />
                    ))}
                </View>
              )),
            )}
          </View>
        </ScrollView>
        {/* The names lie over the chart, so they stay while it scrolls and take none of its width. */}
        <View style={[styles.names, { top: headHeight }]}>
          {products.map(({ name, lanes }) => (
            <View
              key={name}
              style={[styles.product, { height: nameHeight + laneHeight * lanes.length }]}
            >
              <Label kind="caption" color={colors.ink} numberOfLines={1} style={styles.name}>
                {name}
              </Label>
            </View>
          ))}
        </View>
      </View>
      {room > 0 && columnWidth * columns.length > room + 1 && (
        <Label kind="caption">Swipe the chart sideways for the rest.</Label>
      )}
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
  names: { position: 'absolute', left: 0, right: 0, pointerEvents: 'none' },
  name: {
    alignSelf: 'flex-start',
    paddingTop: 2,
    paddingRight: space.xs,
    backgroundColor: colors.card,
  },
  bar: {
    position: 'absolute',
    top: 2,
    bottom: 2,
    paddingHorizontal: 2,
    borderRadius: radius.small,
    backgroundColor: colors.leafDark,
  },
});
