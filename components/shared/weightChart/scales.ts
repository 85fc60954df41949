import { numberText } from '@/rules/input/numberText';
import { unitOf, type Notation } from '@/rules/input/units';
import { axisTicks } from '@/rules/watering/chartAxes';
import type { WeightSeries } from '@/rules/watering/weightSeries';
import { type TimeRange } from '@/utils/timeRange';

export const CHART_HEIGHT = 190;
const TOP = 22;
const BOTTOM = CHART_HEIGHT - 22;
const DIGIT_WIDTH = 7;

/** Maps time and weight to points on the chart. Null when there is nothing to draw. */
export function createScales(
  { stretches, projection }: WeightSeries,
  range: TimeRange,
  width: number,
  notation: Notation,
) {
  const weights = [...stretches.flatMap(({ lines }) => lines.flat()), ...projection].map(
    (point) => point.weightG,
  );
  if (weights.length === 0) return null;
  for (const { band } of stretches) if (band) weights.push(band.dryG, band.soonG);

  const unit = unitOf('weight', notation);
  const ticks = axisTicks(
    weights.reduce((a, b) => Math.min(a, b)) / unit.size,
    weights.reduce((a, b) => Math.max(a, b)) / unit.size,
  ).map((tick) => ({ weightG: tick * unit.size, label: numberText(tick, notation) }));
  const [lowG, highG] = [ticks[0]!.weightG, ticks.at(-1)!.weightG];
  const left = 8 + DIGIT_WIDTH * Math.max(...ticks.map(({ label }) => label.length));
  const msPerPoint = (range.to - range.from) / (width - left);

  return {
    range,
    ticks,
    unitLabel: unit.label,
    frame: { left, right: width, top: TOP, bottom: BOTTOM },
    x: (at: number) => left + (at - range.from) / msPerPoint,
    y: (weightG: number) => BOTTOM - ((weightG - lowG) / (highG - lowG)) * (BOTTOM - TOP),
    timeAt: (x: number) => range.from + (x - left) * msPerPoint,
  };
}

export type Scales = NonNullable<ReturnType<typeof createScales>>;
