import { Platform, StyleSheet } from 'react-native';
import Svg, { Circle, G, Line, Path, Rect, Text } from 'react-native-svg';
import { colors, fontSize } from '@/components/ui/theme';
import { SOON_FACTOR, type WeightPoint } from '@/rules/watering/status';
import { dayTicks, thin } from '@/rules/watering/weightSeries';
import type { WateringEvent } from '@/types/records';
import { instantOf } from '@/utils/days';
import { dayText } from '@/utils/wording';
import { CHART_HEIGHT, type Scales, type Series } from './scales';

// More dots than this would merge into a smear.
const MOST_DOTS = 40;
const DATE_LABEL_WIDTH = 80;

const axisText = {
  fontSize: fontSize.caption,
  fill: colors.muted,
  fontFamily: Platform.select({ web: 'Roboto, system-ui, sans-serif' }),
};

interface ChartDrawingProps {
  scales: Scales;
  series: Series;
  entries: readonly WateringEvent[];
  thresholdG: number | null;
  touchedAt: number | undefined;
  today: string;
}

export function ChartDrawing({
  scales,
  series,
  entries,
  thresholdG,
  touchedAt,
  today,
}: ChartDrawingProps) {
  const { x, y, range, ticks, frame } = scales;
  const { left, right, top, bottom } = frame;
  const across = (weightG: number) => ({ x1: left, x2: right, y1: y(weightG), y2: y(weightG) });
  const path = (points: readonly WeightPoint[]) =>
    points
      .map(
        ({ at, weightG }, index) =>
          `${index ? 'L' : 'M'}${x(at).toFixed(1)} ${y(weightG).toFixed(1)}`,
      )
      .join('');
  const isSparse = entries.length <= MOST_DOTS;

  return (
    <Svg width={right} height={CHART_HEIGHT} style={styles.untouchable}>
      {thresholdG !== null && (
        <Rect
          x={left}
          width={right - left}
          y={y(thresholdG * SOON_FACTOR)}
          height={y(thresholdG) - y(thresholdG * SOON_FACTOR)}
          fill={colors.amberPale}
        />
      )}
      <Text {...axisText} x={left - 6} y={10} textAnchor="end">
        {scales.unitLabel}
      </Text>
      {ticks.map(({ weightG, label }) => (
        <G key={label}>
          <Line {...across(weightG)} stroke={colors.border} />
          <Text {...axisText} x={left - 6} y={y(weightG) + 4} textAnchor="end">
            {label}
          </Text>
        </G>
      ))}
      {dayTicks(range, Math.max(Math.floor((right - left) / DATE_LABEL_WIDTH), 1)).map((day) => {
        const tickX = x(instantOf(day));
        const label = dayText(day, today);
        const halfWidth = label.length * 3.4;
        return (
          <G key={day}>
            <Line x1={tickX} x2={tickX} y1={top} y2={bottom + 4} stroke={colors.border} />
            <Text
              {...axisText}
              x={Math.min(Math.max(tickX, halfWidth), right - halfWidth)}
              y={bottom + 18}
              textAnchor="middle"
            >
              {label}
            </Text>
          </G>
        );
      })}
      {thresholdG !== null && (
        <Line {...across(thresholdG)} stroke={colors.coralDark} strokeWidth={1.5} />
      )}
      <G fill="none" stroke={colors.water} strokeLinejoin="round">
        <Path d={path(thin(series.line, range, right - left))} strokeWidth={isSparse ? 2 : 1} />
        <Path d={path(series.projection)} strokeWidth={2} strokeDasharray="5 4" />
      </G>
      {isSparse &&
        entries.map(
          ({ id, at, weightBeforeG }) =>
            weightBeforeG !== null && (
              <Circle key={id} cx={x(at)} cy={y(weightBeforeG)} r={3.5} fill={colors.water} />
            ),
        )}
      {touchedAt !== undefined && (
        <Line
          x1={x(touchedAt)}
          x2={x(touchedAt)}
          y1={top}
          y2={bottom}
          stroke={colors.ink}
          strokeDasharray="2 2"
        />
      )}
    </Svg>
  );
}

// A touch must land on the chart's frame, whose coordinates the scales use.
const styles = StyleSheet.create({ untouchable: { pointerEvents: 'none' } });
