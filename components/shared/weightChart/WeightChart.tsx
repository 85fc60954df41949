import { useMemo, useState } from 'react';
import { Dimensions, View, type GestureResponderEvent } from 'react-native';
import { Label } from '@/components/ui/Label';
import { Stack } from '@/components/ui/layout';
import { size, space } from '@/components/ui/theme';
import { useNotation } from '@/hooks/useNotation';
import { useSelect } from '@/hooks/useStore';
import { selectNow, selectToday } from '@/redux/selectors/records';
import { selectLogSummary, selectStatus } from '@/redux/selectors/status';
import { weightSeries } from '@/rules/watering/weightSeries';
import type { Plant } from '@/types/records';
import { nearest, type TimeRange } from '@/utils/timeRange';
import { instantText } from '@/utils/timeText';
import { ChartDrawing } from './ChartDrawing';
import { chartSummary, touchedText } from './chartSummary';
import { Legend } from './Legend';
import { CHART_HEIGHT, createScales } from './scales';

// Saves a second pass: the chart is drawn with its screen, and only corrected if this was off.
const widthInCard = () => Math.min(Dimensions.get('window').width, size.appWidth) - 4 * space.m;

export function WeightChart({ plant, range }: { plant: Plant; range: TimeRange }) {
  const notation = useNotation();
  const today = useSelect(selectToday);
  const now = useSelect(selectNow);
  const summary = useSelect(selectLogSummary, plant);
  const { dueAt } = useSelect(selectStatus, plant);
  const [width, setWidth] = useState(widthInCard);
  const [touchedAt, setTouchedAt] = useState<number>();

  const series = useMemo(() => weightSeries(summary, dueAt, range), [summary, dueAt, range]);
  const scales = useMemo(
    () => createScales(series, range, width, notation),
    [series, range, width, notation],
  );
  if (!scales) {
    return (
      <Label kind="small">
        {summary.log.entries.some((entry) => entry.weightBeforeG)
          ? 'No weights in this range.'
          : 'The chart starts with the first weighing.'}
      </Label>
    );
  }

  const touched = touchedAt === undefined ? undefined : nearest(series.entries, touchedAt);
  const touch = ({ nativeEvent }: GestureResponderEvent) =>
    setTouchedAt(scales.timeAt(nativeEvent.locationX));

  return (
    <Stack>
      <Label kind={touched ? 'strong' : 'small'}>
        {touched
          ? `${instantText(touched.at, today)}: ${touchedText(summary.log, touched, notation)}`
          : 'Touch the chart for its values.'}
      </Label>
      <View
        accessible
        role="img"
        aria-label={chartSummary(series, dueAt, notation, today)}
        style={{ height: CHART_HEIGHT }}
        // A browser reports no width while another screen covers this one.
        onLayout={({ nativeEvent: { layout } }) => layout.width > 0 && setWidth(layout.width)}
        onStartShouldSetResponder={() => true}
        onResponderGrant={touch}
        onResponderMove={touch}
      >
        <ChartDrawing
          scales={scales}
          series={series}
          now={now}
          touchedAt={touched?.at}
          today={today}
        />
      </View>
      <Legend
        hasThreshold={series.stretches.some(({ band }) => band)}
        hasProjection={series.projection.length > 0}
      />
    </Stack>
  );
}
