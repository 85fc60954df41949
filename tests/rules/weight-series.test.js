import * as fc from 'fast-check';
import { axisTicks, dayTicks, recentRange, thin } from '@/rules/watering/chartAxes';
import { weightSeries } from '@/rules/watering/weightSeries';
import { DAY_MS } from '@/utils/days';
import { nearest } from '@/utils/timeRange';
import { entry, onDay, SEEDED, STEADY } from './fixtures';
import { summaryOn, MINUTE, seen } from './plantLogs';

const days = (from, to) => ({ from: onDay(from), to: onDay(to) });
const points = (...pairs) => pairs.map(([day, weightG]) => ({ at: onDay(day), weightG }));

function seriesOf(entries, range, day = (entries.at(-1).at - onDay(0)) / DAY_MS) {
  const { stretches, projection } = weightSeries(
    summaryOn(entries, day),
    seen(entries, day).dueAt,
    range,
  );
  return { line: stretches[0].lines.flat(), projection };
}

describe('the series', () => {
  test('is empty with no weighing', () => {
    expect(seriesOf([], days(0, 14), 0)).toEqual({ line: [], projection: [] });
    expect(seriesOf([entry(1, null, 300)], days(0, 14))).toEqual({ line: [], projection: [] });
  });

  test('puts one entry in the middle of two days', () => {
    const range = recentRange(null, onDay(0), onDay(0), 14);
    expect(range).toEqual(days(-1, 1));
    expect(seriesOf([entry(0, 850, 300)], range)).toEqual({
      line: points([0, 850], [0, 1150]),
      projection: [],
    });
  });

  test('is a saw-tooth with a projection to the suggested date', () => {
    expect(seriesOf(STEADY, days(5, 14))).toEqual({
      line: points([5, 950], [6, 850], [6, 1150], [9, 850], [9, 1150]),
      projection: points([9, 1150], [12.5, 800]),
    });
  });

  test('leaves out a misreading, a flood’s excess and what is ahead of the clock', () => {
    const slips = [entry(12 - MINUTE, 580), entry(12, 850, 3000), entry(13, 5000)];
    expect(seriesOf([...STEADY, ...slips], days(11, 14), 12).line).toEqual(
      points([11, 950], [12, 850], [12, 1150]),
    );
  });

  test('gives each pot its own line and band', () => {
    const summary = summaryOn([...STEADY, entry(10, 2400)], 10, {
      dryThresholdG: 2000,
      left: [[10, 800]],
    });
    expect(weightSeries(summary, null, days(9, 11)).stretches).toEqual([
      {
        ...days(9, 10),
        lines: [points([9, 850], [9, 1150])],
        band: { dryG: 800, soonG: expect.closeTo(920) },
      },
      {
        ...days(10, 11),
        lines: [points([10, 2400], [10, 2400])],
        band: { dryG: 2000, soonG: 2300 },
      },
    ]);
  });

  test('breaks where the pot was watered with too old a weight to go by', () => {
    const summary = summaryOn([...STEADY, entry(50, null, 300), entry(60, 900)], 60);
    expect(weightSeries(summary, null, days(9, 60)).stretches[0].lines).toEqual([
      points([9, 850], [9, 1150]),
      points([60, 900], [60, 900]),
    ]);
  });

  test('is cut at the edges of the range', () => {
    expect(seriesOf(STEADY, days(1, 2))).toEqual({
      line: points([1, 1050], [2, 950]),
      projection: [],
    });
    expect(seriesOf(STEADY, days(10, 11)).projection).toEqual(points([10, 1050], [11, 950]));
  });

  test('follows water with no weight', () => {
    expect(seriesOf([...STEADY, entry(11, null, 100)], days(10, 14))).toEqual({
      line: points([10, 1050], [11, 950], [11, 1050]),
      projection: points([11, 1050], [13.5, 800]),
    });
  });

  test('of 5,000 entries is thinned without losing a peak or its end', () => {
    const weights = { 1234: 400, 4321: 3000 };
    const entries = Array.from({ length: 5000 }, (_, day) => entry(day, weights[day] ?? 850, 300));
    const range = recentRange(null, onDay(0), onDay(4999), Infinity);
    const { line } = seriesOf(entries, range);
    const thinned = thin(line, range, 300);
    expect(line).toHaveLength(10_000);
    expect(thinned.length).toBeLessThanOrEqual(601);
    expect(thinned).toEqual(
      expect.arrayContaining(points([1234, 400], [4321, 3300], [4999, 1150])),
    );
    expect(seriesOf(entries, days(4986, 5000)).line).toHaveLength(28);
    expect(dayTicks(range, 4)).toHaveLength(4);
  });
});

test('the range reaches the suggested date, unless that would squeeze the history', () => {
  expect(recentRange(onDay(12.5), onDay(0), onDay(9), 14)).toEqual(days(-0.3125, 12.8125));
  expect((recentRange(onDay(1200), onDay(0), onDay(3), 14).to - onDay(0)) / DAY_MS).toBe(17.425);
});

describe('axes', () => {
  test.each([
    [800, 1150, [700, 800, 900, 1000, 1100, 1200]],
    [850, 850, [800, 850, 900]],
    [1, 200_000, [0, 50_000, 100_000, 150_000, 200_000, 250_000]],
  ])('from %d to %d are round', (low, high, ticks) => {
    expect(axisTicks(low, high)).toEqual(ticks);
  });

  test('enclose any weights in a few steps', () => {
    const weight = fc.double({ min: 0.035, max: 220_000, noNaN: true });
    fc.assert(
      fc.property(weight, weight, (a, b) => {
        const ticks = axisTicks(Math.min(a, b), Math.max(a, b));
        expect(ticks[0]).toBeLessThanOrEqual(Math.min(a, b));
        expect(ticks.at(-1)).toBeGreaterThanOrEqual(Math.max(a, b));
        expect([2, 3, 4, 5, 6, 7]).toContain(ticks.length);
      }),
      SEEDED,
    );
  });

  test('mark midnights whole days apart', () => {
    expect(dayTicks(days(0, 14), 4)).toEqual([
      '2026-06-02',
      '2026-06-06',
      '2026-06-10',
      '2026-06-14',
    ]);
    expect(dayTicks(days(-1, 1), 4)).toEqual(['2026-06-01', '2026-06-02']);
  });
});

test('a touch finds the nearest entry', () => {
  expect([-5, 1.4, 1.6, 50].map((day) => STEADY.indexOf(nearest(STEADY, onDay(day))))).toEqual([
    0, 0, 1, 3,
  ]);
  expect(nearest([], onDay(0))).toBeUndefined();
});
