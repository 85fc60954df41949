import * as fc from 'fast-check';
import { dailyLoss } from '@/rules/watering/dailyLoss';
import { lastAmount } from '@/rules/watering/entryAdvice';
import { fullWeight } from '@/rules/watering/fullWeight';
import { nextInDays } from '@/rules/watering/plantStatus';
import { offerText } from '@/rules/watering/statusText';
import { weightSeries } from '@/rules/watering/weightSeries';
import { DAY_MS } from '@/utils/days';
import { entry, flush, onDay, SEEDED, stayedIn, STEADY } from './fixtures';
import { everyThirdDay, MINUTE, onDays, seen, summaryOn } from './plantLogs';

const summaryOf = (...entries) => summaryOn(entries.flat(), 999);
const verdictOn = (...entries) => summaryOf(...entries).overflow;
const lastOf = (...entries) => lastAmount(summaryOf(...entries), onDay(999));

describe.each([
  ['weighed', 5000],
  ['with no weight', null],
])('a 5 kg pot that takes 1,000 ml a week is due 7 days after a flush, %s', (_, dryG) => {
  const weekly = (...weeks) => weeks.map((week) => entry(7 * week, 5000, 1000));
  const month = weekly(0, 1, 2, 3);
  const third = [...weekly(0, 1), entry(14, dryG, 4000), ...weekly(3, 4, 5)];
  test.each([
    ['of 5,000 ml into the wet pot', [...month, entry(24, dryG && 5570, 5000)], 24],
    ['of 2,000 ml on its usual day', [...month, entry(28, dryG, 2000)], 28],
    [
      'four weeks after another',
      [...month, ...onDays([28, 56], dryG, 4000), ...weekly(5, 6, 7)],
      56,
    ],
    ...[14, 21, 28, 35].map((day) => [`as its third watering, on day ${day}`, third, day]),
  ])('%s', (__, entries, day) => {
    const status = seen(entries, day, { dryThresholdG: 5000 });
    expect([nextInDays(status), fullWeight(status.summary)]).toEqual([7, 6000]);
  });
});

describe('a flush is suspected', () => {
  test('from over one and a half times the largest of the last ten waterings', () => {
    const verdicts = [450, 451].map((ml) => verdictOn(STEADY, entry(12, null, ml)));
    expect(verdicts).toEqual([null, 'suspected']);
    const sips = (lastDay) => onDays(everyThirdDay(12, lastDay), null, 100);
    const later = [36, 39].map((day) => verdictOn(STEADY, sips(day), entry(42, null, 300)));
    expect(later).toEqual([null, 'suspected']);
  });

  test('after two waterings that were none, also with no scale', () => {
    const big = entry(12, null, 3000);
    expect(verdictOn(STEADY[0], flush(3, null, 300), big)).toBeNull();
    expect(verdictOn(onDays([0, 3], null, 300), big)).toBe('suspected');
  });

  test('only if the pot has no room for the water', () => {
    const verdicts = [600, 601].map((grams) => verdictOn(STEADY, entry(12, grams, 550)));
    expect(verdicts).toEqual([null, 'suspected']);
  });

  test.each([[850], [null]])('still, once the drained pot is weighed, from %j g', (grams) => {
    const entries = [...STEADY, entry(12, grams, 1000), entry(12 + 30 * MINUTE, 1140)];
    expect([verdictOn(entries), lastOf(entries)]).toEqual(['suspected', 300]);
    expect(seen(entries, 12 + 30 * MINUTE).estimate).toBe('1,140 g');
    expect(dailyLoss(summaryOf(entries, entry(15, 850))).gramsADay).toBeCloseTo(100, 0);
  });
});

test('the last answer of a visit holds', () => {
  const [first, second] = [12, 12 + MINUTE].map((day) => [day, null, 900]);
  expect(verdictOn(STEADY, flush(...first), stayedIn(...second))).toBeNull();
  expect(verdictOn(STEADY, stayedIn(...first), flush(...second))).toBe('answered');
  expect(verdictOn(STEADY, stayedIn(...first), entry(...second))).toBeNull();
});

test('a flush is never the last amount', () => {
  expect(lastOf(STEADY, onDays([12, 12 + MINUTE], null, 300))).toBe(300);
  expect(lastOf(STEADY, flush(12, null, 200))).toBe(300);
  expect(lastOf(STEADY, stayedIn(12, null, 900))).toBe(900);
});

test('a new habit follows an unanswered flush by 12 hours, and weighs no more than the full pot', () => {
  const again = (first, day, ml) => verdictOn(STEADY, first(12, null, 700), entry(day, null, ml));
  expect([12.49, 12.5].map((day) => again(entry, day, 700))).toEqual(['suspected', 'habit']);
  expect([1150, 1151].map((ml) => again(entry, 15, ml))).toEqual(['habit', 'suspected']);
  expect(again(flush, 15, 700)).toBe('suspected');
  expect(verdictOn(STEADY, entry(12, null, 700), entry(14, 950), entry(15, null, 700))).toBe(
    'habit',
  );
});

test('an interval that starts with a flush, or holds one, does not count', () => {
  const flushes = [[entry(12, 850, 3000)], [entry(11, null, 3000)], [flush(9.25, 1125, 100)]];
  for (const own of flushes) {
    expect(dailyLoss(summaryOf(STEADY, own, entry(14, 700))).gramsADay).toBe(100);
  }
});

test('with no full weight, a weighed pot is unknown from a flush until its next weighing', () => {
  const entries = [entry(0, 700), flush(1, null, 3000), entry(2, null, 100), entry(3, 1100)];
  const offers = [1, 2, 3].map((day) => offerText(seen(entries, day)));
  expect(offers).toEqual(['Weigh it once it has drained', 'Weigh it once it has drained', null]);
  expect(seen([flush(0, 850, 3000), entry(30 * MINUTE, 1150)], 1).estimate).toBe('1,150 g');
  expect(offerText(seen([flush(0, null, 3000)], 0, { dryThresholdG: null }))).toBeNull();
});

test('the chart shows what the pot kept', () => {
  const weights = (...entries) =>
    weightSeries(summaryOf(...entries), null, { from: onDay(-1), to: onDay(20) }).stretches.flatMap(
      ({ lines }) => lines.flat().map(({ weightG }) => Math.round(weightG)),
    );
  expect(weights(STEADY, entry(12, 850, 3000)).slice(-2)).toEqual([850, 1150]);
  expect(weights(STEADY, entry(12 - MINUTE, null, 3000), entry(12, 1150)).slice(-2)).toEqual([
    850, 1150,
  ]);
  expect(weights(flush(0, 850, 3000))).toEqual([850]);
});

test('no suggested date is over a day late for a pot that is flushed one time in five', () => {
  const between = (min, max) => fc.integer({ min, max });
  const pots = fc.record({
    dryG: between(300, 9000),
    holdsMl: between(100, 3000),
    days: between(2, 14),
    weighs: fc.constantFrom(100, 60),
  });
  const visits = fc.record({
    dried: between(50, 100),
    dice: between(1, 5),
    times: between(20, 60),
    care: between(1, 100),
  });
  let suggestions = 0;
  const property = fc.property(
    pots,
    fc.array(visits, { minLength: 30, maxLength: 30 }),
    ({ dryG, holdsMl, days, weighs }, steps) => {
      const entries = [];
      let [day, wasFlush] = [0, false];
      for (const [index, { dried, dice, times, care }] of steps.entries()) {
        const lostG = (holdsMl * dried) / 100;
        day += (days * dried) / 100;
        wasFlush = dice === 5 && index >= 2 && !wasFlush;
        const weightG = care <= weighs ? dryG + holdsMl - lostG : null;
        entries.push(entry(day, weightG, wasFlush ? (holdsMl * times) / 10 : lostG));
        const { dueAt } = seen(entries, day, { dryThresholdG: dryG });
        if (dueAt === null) continue;
        suggestions++;
        expect((dueAt - onDay(day + days)) / DAY_MS).toBeLessThanOrEqual(1);
      }
    },
  );
  fc.assert(property, SEEDED);
  expect(suggestions).toBeGreaterThan(5000);
});
