import { StyleSheet } from 'react-native';
import Svg, { Circle, G, Path } from 'react-native-svg';
import { colors } from '@/components/ui/theme';
import { thin } from '@/rules/watering/chartAxes';
import type { WeightPoint } from '@/rules/watering/dailyLoss';
import type { WeightSeries } from '@/rules/watering/weightSeries';
import { ChartAxes } from './ChartAxes';
import { CHART_HEIGHT, type Scales } from './scales';

// More dots than this would merge into a smear.
const MOST_DOTS = 40;

interface ChartDrawingProps {
  scales: Scales;
  series: WeightSeries;
  touchedAt: number | undefined;
  now: number;
  today: string;
}

export function ChartDrawing({ scales, series, touchedAt, now, today }: ChartDrawingProps) {
  const { x, y, range, frame } = scales;
  const { left, right, top, bottom } = frame;
  const { stretches, projection, readings } = series;
  const path = (points: readonly WeightPoint[]) =>
    points
      .map(
        ({ at, weightG }, index) =>
          `${index ? 'L' : 'M'}${x(at).toFixed(1)} ${y(weightG).toFixed(1)}`,
      )
      .join('');
  const bands = stretches.map(({ from, to, band }) =>
    band ? `M${x(from)} ${y(band.dryG)}H${x(to)}V${y(band.soonG)}H${x(from)}z` : '',
  );
  const drySteps = stretches.map(({ from, to, band }, index) =>
    band ? `${stretches[index - 1]?.band ? 'L' : 'M'}${x(from)} ${y(band.dryG)}H${x(to)}` : '',
  );
  const lines = stretches
    .flatMap((stretch) => stretch.lines)
    .map((line) => path(thin(line, range, right - left)));
  const isSparse = series.entries.length <= MOST_DOTS;

  return (
    <Svg width={right} height={CHART_HEIGHT} style={styles.untouchable}>
      <Path d={bands.join('')} fill={colors.amberPale} />
      <ChartAxes scales={scales} now={now} today={today} />
      <G fill="none" stroke={colors.water} strokeLinejoin="round">
        <Path testID="dry-line" d={drySteps.join('')} stroke={colors.coralDark} strokeWidth={1.5} />
        <Path testID="weight-line" d={lines.join('')} strokeWidth={isSparse ? 2 : 1} />
        <Path d={path(projection)} strokeWidth={2} strokeDasharray="5 4" />
      </G>
      {isSparse &&
        readings.map(({ at, weightG }, index) => (
          <Circle key={index} cx={x(at)} cy={y(weightG)} r={3.5} fill={colors.water} />
        ))}
      {touchedAt !== undefined && (
        <Path d={`M${x(touchedAt)} ${top}V${bottom}`} stroke={colors.ink} strokeDasharray="2 2" />
      )}
    </Svg>
  );
}

// A touch must land on the chart's frame, whose coordinates the scales use.
const styles = StyleSheet.create({ untouchable: { pointerEvents: 'none' } });
