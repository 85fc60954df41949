import { Platform } from 'react-native';
import { Path, Text } from 'react-native-svg';
import { colors, fontSize } from '@/components/ui/theme';
import { dayTicks } from '@/rules/watering/chartAxes';
import { instantOf } from '@/utils/days';
import { dayText } from '@/utils/wording';
import type { Scales } from './scales';

const DATE_LABEL_WIDTH = 80;
const LETTER_WIDTH = 6.8;

const axisText = {
  fontSize: fontSize.caption,
  fill: colors.muted,
  fontFamily: Platform.select({ web: 'Roboto, system-ui, sans-serif' }),
};

export function ChartAxes({ scales, now, today }: { scales: Scales; now: number; today: string }) {
  const { x, y, range, ticks, frame } = scales;
  const { left, right, top, bottom } = frame;
  const days = dayTicks(range, Math.max(Math.floor((right - left) / DATE_LABEL_WIDTH), 1));
  const grid = [
    ...ticks.map(({ weightG }) => `M${left} ${y(weightG)}H${right}`),
    ...days.map((day) => `M${x(instantOf(day))} ${top}V${bottom + 4}`),
  ];

  function timeLabel(label: string, at: number, height: number, from = 0) {
    const halfWidth = (label.length * LETTER_WIDTH) / 2;
    const middle = Math.min(Math.max(x(at), from + halfWidth), right - halfWidth);
    return (
      <Text key={label} {...axisText} x={middle} y={height} textAnchor="middle">
        {label}
      </Text>
    );
  }

  return (
    <>
      <Path d={grid.join('')} stroke={colors.border} />
      <Text {...axisText} x={left - 6} y={10} textAnchor="end">
        {scales.unitLabel}
      </Text>
      {ticks.map(({ weightG, label }) => (
        <Text key={label} {...axisText} x={left - 6} y={y(weightG) + 4} textAnchor="end">
          {label}
        </Text>
      ))}
      {days.map((day) => timeLabel(dayText(day, today), instantOf(day), bottom + 18))}
      {now >= range.from && now <= range.to && (
        <>
          <Path d={`M${x(now)} ${top - 6}V${bottom}`} stroke={colors.muted} />
          {timeLabel('Today', now, 12, left)}
        </>
      )}
    </>
  );
}
