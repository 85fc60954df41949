import { useMemo, useState } from 'react';
import { View, type GestureResponderEvent } from 'react-native';
import { Label } from '@/components/ui/Label';
import { Stack } from '@/components/ui/layout';
import { useNotation } from '@/hooks/useNotation';
import { useSelect } from '@/hooks/useStore';
import { selectToday, selectWaterings } from '@/redux/selectors/records';
import { selectPot } from '@/redux/selectors/status';
import { weightText } from '@/rules/input/units';
import { amountsText } from '@/rules/watering/entries';
import { nearest, weightSeries } from '@/rules/watering/weightSeries';
import type { Plant } from '@/types/records';
import { within, type TimeRange } from '@/utils/timeRange';
import { instantText } from '@/utils/timeText';
import { ChartDrawing } from './ChartDrawing';
import { chartSummary } from './chartSummary';
import { Legend } from './Legend';
import { CHART_HEIGHT, createScales } from './scales';

export function WeightChart({ plant, range }: { plant: Plant; range: TimeRange }) {
  const notation = useNotation();
  const today = useSelect(selectToday);
  const entries = useSelect(selectWaterings, plant.id);
  const pot = useSelect(selectPot, plant);
  const [width, setWidth] = useState(0);
  const [touchedAt, setTouchedAt] = useState<number>();

  const { shown, series } = useMemo(
    () => ({ shown: within(entries, range), series: weightSeries(entries, pot, range) }),
    [entries, pot, range],
  );
  const scales = useMemo(
    () => createScales(series, pot.thresholdG, range, width, notation),
    [series, pot, range, width, notation],
  );
  if (!scales) {
    return (
      <Label kind="small">
        {pot.lastWeighing
          ? 'No weights in this range.'
          : 'The chart starts with the first weighing.'}
      </Label>
    );
  }

  const touched = touchedAt === undefined ? undefined : nearest(shown, touchedAt);
  const touch = ({ nativeEvent }: GestureResponderEvent) =>
    setTouchedAt(scales.timeAt(nativeEvent.locationX));
  const after = touched?.weightAfterG ? ` = ${weightText(touched.weightAfterG, notation)}` : '';

  return (
    <Stack>
      <Label kind={touched ? 'strong' : 'small'}>
        {touched
          ? `${instantText(touched.at, today)}: ${amountsText(touched, notation)}${after}`
          : 'Touch the chart for its values.'}
      </Label>
      <View
        accessible
        role="img"
        aria-label={chartSummary(shown, pot, notation, today)}
        style={{ height: CHART_HEIGHT }}
        onLayout={({ nativeEvent }) => setWidth(nativeEvent.layout.width)}
        onStartShouldSetResponder={() => true}
        onResponderGrant={touch}
        onResponderMove={touch}
      >
        {width > 0 && (
          <ChartDrawing
            scales={scales}
            series={series}
            entries={shown}
            thresholdG={pot.thresholdG}
            touchedAt={touched?.at}
            today={today}
          />
        )}
      </View>
      <Legend hasThreshold={pot.thresholdG !== null} hasProjection={series.projection.length > 0} />
    </Stack>
  );
}
