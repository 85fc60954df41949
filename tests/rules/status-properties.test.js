import * as fc from 'fast-check';
import { judgeEntry } from '@/rules/watering/entryAdvice';
import { estimateAt } from '@/rules/watering/estimate';
import { summariseLog, summaryWith } from '@/rules/watering/logSummary';
import { weightSeries } from '@/rules/watering/weightSeries';
import { DAY_MS } from '@/utils/days';
import { entry, onDay, SEEDED } from './fixtures';
import { summaryOn, logOf, seen } from './plantLogs';

const usually = (common, rare, weight) => fc.oneof({ arbitrary: common, weight }, rare);
const between = (min, max) => fc.integer({ min, max });

/** Each log has its own habits: how often it weighs and waters, and how often it slips. */
const entriesUpTo = (most) =>
  fc
    .tuple(
      fc.constantFrom(2, 8, 40),
      fc.constantFrom(0, 1, 9, 9),
      fc.constantFrom(1, 9),
      usually(fc.constant([12, 24, 72, 170]), fc.constant([7]), 6),
    )
    .chain(([care, weighs, waters, gaps]) => {
      const hours = usually(
        fc.constantFrom(...gaps),
        fc.constantFrom(0, 1, 2, 5, 11, 200, 400, 900),
        care,
      );
      const weight = usually(
        usually(between(780, 950), between(100, 1600), care),
        fc.constant(null),
        weighs,
      );
      const water = usually(
        usually(between(200, 400), fc.constantFrom(20, 700, 900, 1300, 3000), care),
        fc.constant(null),
        waters,
      );
      return fc
        .array(fc.tuple(hours, weight, water), { maxLength: most, size: 'max' })
        .map((steps) => {
          let day = 0;
          return steps.map(([gap, grams, ml]) =>
            entry((day += gap / 24), grams, grams ? ml : (ml ?? 300)),
          );
        });
    });

const lastDay = (entries) => ((entries.at(-1)?.at ?? onDay(0)) - onDay(0)) / DAY_MS;
const threshold = usually(between(700, 900), fc.constantFrom(null, 150, 1300), 2);

const plantUpTo = (most) =>
  fc
    .tuple(
      entriesUpTo(most),
      threshold,
      fc.array(fc.tuple(between(0, 100), threshold), { maxLength: 2 }),
    )
    .map(([entries, dryThresholdG, repots]) => {
      const end = lastDay(entries);
      const left = repots
        .map(([percent, grams]) => [(end * percent) / 100, grams])
        .sort((a, b) => a[0] - b[0]);
      const fields = { dryThresholdG, left };
      return { entries, fields, end, log: logOf(entries, fields) };
    });

const holds = (arbitraries, check, numRuns = 300) =>
  fc.assert(fc.property(...arbitraries, check), { ...SEEDED, numRuns });

test('more water in the latest entry never makes the due date earlier, flushes aside', () => {
  const lastEntry = [
    fc.constantFrom(0.01, 0.3, 3, 20),
    fc.option(between(600, 1200)),
    between(1, 500),
    between(1, 300),
  ];
  holds([plantUpTo(25), ...lastEntry], ({ entries, fields, end }, gap, grams, ml, extra) => {
    const [less, more] = [ml, ml + extra].map((waterMl) =>
      summaryOn([...entries, entry(end + gap, grams, waterMl)], end + gap, fields),
    );
    const [early, late] = [less, more].map(
      (summary) => estimateAt(summary, onDay(end + gap)).dueAt,
    );
    fc.pre(!less.overflow && !more.overflow && early !== null);
    expect(late).toBeGreaterThanOrEqual(early);
  });
});

test('a repot changes nothing as seen before it', () => {
  holds(
    [entriesUpTo(25), threshold, threshold, between(1, 100)],
    (entries, oldG, newG, percent) => {
      const repotDay = (lastDay(entries) * percent) / 100;
      const past = entries.filter(({ at }) => at < onDay(repotDay));
      const [unchanged, repotted] = [
        [past, { dryThresholdG: oldG }],
        [entries, { dryThresholdG: newG, left: [[repotDay, oldG]] }],
      ].map(([all, fields]) => {
        const summary = summaryOn(all, lastDay(entries) + 1, fields);
        return [
          [repotDay / 2, repotDay].map((day) => ({
            ...seen(all, day - 0.001, fields),
            plant: null,
            summary: null,
          })),
          past.map((logged) => judgeEntry(summary.log, logged)),
          weightSeries(summary, null, { from: onDay(-1), to: onDay(repotDay) - 1 }),
        ];
      });
      expect(repotted).toEqual(unchanged);
    },
  );
});

test('the order of saving never changes a status', () => {
  holds([plantUpTo(25), between(0, 12)], ({ entries, fields, end }, wait) => {
    expect(seen([...entries].reverse(), end + wait, fields)).toEqual(
      seen(entries, end + wait, fields),
    );
  });
});

test('the icon is "Water now" exactly when the suggested time has come', () => {
  holds([plantUpTo(25)], ({ log, end }) => {
    const summary = summariseLog(log, onDay(end));
    const { dueAt } = estimateAt(summary, onDay(end));
    fc.pre(dueAt > onDay(end) && estimateAt(summary, dueAt).dueAt !== null);
    expect([dueAt - 1, dueAt].map((at) => estimateAt(summary, at).dryness)).toEqual([
      'soon',
      'now',
    ]);
  });
});

describe('reading only the end of a log', () => {
  test('gives the status of its last hundred entries', () => {
    holds([plantUpTo(130)], ({ entries, fields, end, log }) => {
      expect(estimateAt(summaryOn(log.entries.slice(-100), end, fields), onDay(end))).toEqual(
        estimateAt(summaryOn(entries, end, fields), onDay(end)),
      );
    });
  });

  test('previews what saving gives', () => {
    holds([plantUpTo(130)], ({ entries, fields, end }) => {
      fc.pre(entries.length > 0);
      const preview = summaryWith(summaryOn(entries.slice(0, -1), end, fields), entries.at(-1));
      expect(seen(entries, end, fields)).toMatchObject(estimateAt(preview, onDay(end)));
    });
  });

  test.each([
    ['weighed every time', () => [850, 300]],
    ['never weighed', () => [null, 300]],
    ['weighed only at first', (day) => [day < 3 ? 850 : null, 300]],
    ['lighter than its water', () => [850, 900]],
  ])('looks at a hundred entries of ten years of a pot %s', (_, amountsOn) => {
    const read = new Set();
    const entries = Array.from({ length: 3650 }, (__, day) => {
      const { waterMl, ...rest } = entry(day, ...amountsOn(day));
      return Object.defineProperty(rest, 'waterMl', { get: () => read.add(day) && waterMl });
    });
    summaryWith(summariseLog(logOf(entries), onDay(3649)), entry(3650, 850, 300));
    expect(read.size).toBe(100);
  });
});
