import { dailyLoss } from '@/rules/watering/dailyLoss';
import { fullWeight } from '@/rules/watering/fullWeight';
import { entry, STEADY } from './fixtures';
import { summaryOn, MINUTE, onDays } from './plantLogs';

const summaryOf = (entries, fields) => summaryOn(entries, 999, fields);
const lossOf = (entries, fields) => dailyLoss(summaryOf(entries, fields))?.gramsADay ?? null;
const minutely = (day, ...pairs) =>
  pairs.map((pair, index) => entry(day + index * MINUTE, ...pair));

describe('a visit', () => {
  // prettier-ignore
  test.each([
    ['a second reading corrects the first', [[580], [850], [null, 300]], 850, 1150],
    ['a weighing after the water is counted back', [[null, 300], [1150]], 850, 1150],
    ['a weighing after draining removes the run-off', [[850, 500], [1150], [null, 20]], 850, 1170],
  ])('%s', (_, pairs, beforeG, weightG) => {
    expect(summaryOf(minutely(0, ...pairs))).toMatchObject({ beforeG, latest: { weightG } });
  });

  test('ends two hours after its first entry, however close the later ones are', () => {
    const pours = (minutes) => [
      entry(0, 850, 300),
      ...onDays([90 * MINUTE, minutes * MINUTE], null, 50),
    ];
    expect([120, 121].map((minutes) => summaryOf(pours(minutes)).latest.weightG)).toEqual([
      1250, 1200,
    ]);
  });

  test('ends with its pot', () => {
    const entries = minutely(0, [850, 300], [2000]);
    expect(summaryOf(entries, { left: [[MINUTE, 800]] })).toMatchObject({
      beforeG: 2000,
      poursMl: [],
    });
  });
});

test('the full weight is the highest of the last three weighed waterings that ended above the threshold', () => {
  const later = [entry(1, 850, 200), entry(2, 700, 100), entry(3, 1300), entry(4, 850, 100)];
  const entries = [entry(0, 850, 400), ...later];
  expect(fullWeight(summaryOf(entries))).toBe(1250);
  expect(fullWeight(summaryOf([...entries, entry(5, 850, 100)]))).toBe(1050);
});

describe('daily loss', () => {
  test('is the total loss of the last three intervals over their total length', () => {
    expect(
      lossOf([entry(0, 5000), entry(1, 2000), entry(2, 1900), entry(6, 1700), entry(7, 1400)]),
    ).toBe(100);
  });

  test('an interval ends at the first weighed visit at least 12 hours later', () => {
    const start = [entry(0, 1000), entry(0.5, 950), entry(1, 900)];
    expect(lossOf([...start, entry(1.499, 850)])).toBeNull();
    expect(lossOf([...start, entry(1.4, 123), entry(1.5, 850)])).toBe(100);
  });

  test('counts the water in between, and of a weighed visit what stayed in the pot', () => {
    const inside = [...minutely(0.25, [990, 400], [1040]), entry(0.75, null, 150)];
    expect(
      lossOf([entry(0, 900, 100), ...inside, entry(1, 1000), entry(2, 900), entry(3, 900, 99)]),
    ).toBe(100);
  });

  test('skips an interval in which the pot gained weight, but not one with no loss', () => {
    expect(lossOf([...STEADY, entry(10, 2000), entry(12, 1400)])).toBe(150);
    expect(lossOf([...STEADY, entry(13, 1150)])).toBe(60);
  });

  test('a break is over seven days and over twice each of the three intervals before it', () => {
    expect([16, 16.5].map((day) => lossOf([...STEADY, entry(day, 1100)]))).toEqual([50, 100]);
    const weekly = onDays([0, 7, 14, 21], 850, 700);
    expect([35, 36].map((day) => lossOf([...weekly, entry(day, 850)]))).toEqual([75, 100]);
  });

  test('a second long interval is the new habit, and no break', () => {
    expect(lossOf([...STEADY, ...onDays([33, 57], 850, 300)])).toBe(30);
  });

  test('is the same after a repot as before it', () => {
    const fields = { dryThresholdG: 400, left: [[12, 800]] };
    expect(lossOf([...STEADY, entry(12, 450, 300)], fields)).toBe(100);
  });
});
