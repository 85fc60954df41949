import * as fc from 'fast-check';
import { measureLoss } from '@/rules/watering/dailyLoss';
import { outlookOf, readPot } from '@/rules/watering/status';
import { DAY_MS, HOUR_MS } from '@/utils/days';
import { compareEntries } from '@/utils/order';
import { entry, onDay, SEEDED } from './fixtures';

const weight = fc.integer({ min: 7000, max: 13_000 }).map((tenths) => tenths / 10);
const water = fc.integer({ min: 1, max: 600 });
const amounts = fc.oneof(
  fc.tuple(weight, water),
  fc.tuple(weight, fc.constant(null)),
  fc.tuple(fc.constant(null), water),
);

/** Sorted entries, many of them at the same instant or around 12 hours apart. */
const history = fc
  .array(fc.tuple(fc.constantFrom(0, 0, 1, 5, 6, 11, 12, 13, 24, 72), amounts), {
    maxLength: 30,
    size: 'max',
  })
  .map((steps) => {
    let hours = 0;
    return steps.map(([gap, pair]) => entry((hours += gap) / 24, ...pair)).sort(compareEntries);
  });

const threshold = fc.integer({ min: 600, max: 1200 });
const waitMs = fc.integer({ min: 0, max: 12 * DAY_MS });
const lastTime = (entries) => entries.at(-1)?.at ?? onDay(0);

test('the order of saving never changes a status', () => {
  const savedTwice = history.chain((entries) => {
    const shuffled = fc.shuffledSubarray(entries, { minLength: entries.length });
    return fc.tuple(shuffled, shuffled);
  });
  fc.assert(
    fc.property(savedTwice, threshold, waitMs, (orders, thresholdG, wait) => {
      const [first, second] = orders.map((saved) => {
        const entries = [...saved].sort(compareEntries);
        const pot = readPot(entries, thresholdG);
        return [pot.dueAt, pot.dailyLossG, outlookOf(pot, lastTime(entries) + wait)];
      });
      expect(first).toEqual(second);
    }),
    SEEDED,
  );
});

test('the icon is "Water now" exactly when the suggested time has come', () => {
  fc.assert(
    fc.property(history, threshold, waitMs, (entries, thresholdG, wait) => {
      const pot = readPot(entries, thresholdG);
      fc.pre(pot.dueAt !== null);
      const times = [lastTime(entries) + wait, pot.dueAt - 1, pot.dueAt, pot.dueAt + 1];
      for (const time of times.filter((at) => at >= lastTime(entries))) {
        expect(outlookOf(pot, time).status === 'now').toBe(time >= pot.dueAt);
      }
    }),
    SEEDED,
  );
});

/** The rule read from the first entry on, in whole tenths of a gram so that it is exact. */
function forwardDailyLoss(entries) {
  const tenths = (amount) => Math.round((amount ?? 0) * 10);
  const isWeighing = ({ weightBeforeG }) => weightBeforeG !== null;
  const intervals = [];
  for (let start = entries.findIndex(isWeighing); start >= 0;) {
    const first = entries[start];
    const end = entries.findIndex(
      (other) => isWeighing(other) && other.at >= first.at + 12 * HOUR_MS,
    );
    if (end < 0) break;
    const poured = entries.slice(start, end).reduce((all, { waterMl }) => all + tenths(waterMl), 0);
    const loss = tenths(first.weightBeforeG) + poured - tenths(entries[end].weightBeforeG);
    if (loss >= 0) intervals.push({ loss, days: (entries[end].at - first.at) / DAY_MS });
    start = end;
  }
  const total = (name) => intervals.slice(-3).reduce((all, interval) => all + interval[name], 0);
  return intervals.length >= 3 && total('loss') > 0 ? total('loss') / 10 / total('days') : null;
}

test('scanning backwards finds the daily loss of a plain forward reading', () => {
  fc.assert(
    fc.property(history, (entries) => {
      const expected = forwardDailyLoss(entries);
      expect(measureLoss(entries).dailyLossG).toEqual(expected && expect.closeTo(expected, 6));
    }),
    { ...SEEDED, numRuns: 1000 },
  );
});
