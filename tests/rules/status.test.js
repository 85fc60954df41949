import { offerText, whyNoSuggestion } from '@/rules/watering/statusText';
import { DAY_MS, dayOf } from '@/utils/days';
import { dayText } from '@/utils/wording';
import { entry, flush, IMPERIAL, onDay, stayedIn, STEADY } from './fixtures';
import { everyThirdDay, summaryOn, MINUTE, onDays, seen } from './plantLogs';

const after = (...entries) => [...STEADY, ...entries];
const HEAVY = onDays([0, 7, 14, 21], 5000, 700);
const heavy = { dryThresholdG: 5000 };
const newPot = (day, dryThresholdG) => ({ dryThresholdG, left: [[day, 800]] });

describe('the worked cases', () => {
  const uneven = [entry(0, 850, 300), entry(1, 1000), entry(5, 800, 400), entry(6, 1070)];
  const flood = entry(12, 850, 3000);
  const habit = after(...onDays([12, 15], 850, 500));
  const monthly = after(...onDays([12, 24], 850, 900), ...onDays([15, 18, 21], 850, 300));
  const unweighed = after(...onDays(everyThirdDay(12, 39), null, 300));
  const runOff = [0, 3, 6, 9].flatMap((day) => [
    entry(day - 30 * MINUTE, 850, 500),
    entry(day, 1150),
  ]);
  // prettier-ignore
  test.each([
    ['820 g alone', [entry(0, 820)], 0, '820 g', 'Water soon', null],
    ['800 g alone', [entry(0, 800)], 0, '800 g', 'Water now', null],
    ['920 g alone', [entry(0, 920)], 0, '920 g', 'Water soon', null],
    ['921 g alone', [entry(0, 921)], 0, '921 g', 'OK', null],
    ['820 g + 300 ml', [entry(0, 820, 300)], 0, '1,120 g', 'OK', null],
    ['820 g + 50 ml', [entry(0, 820, 50)], 0, '870 g', 'Water soon', null],
    ['780 g + 10 ml', [entry(0, 780, 10)], 0, '790 g', 'Water now', null],
    ['300 ml, never weighed', [entry(0, null, 300)], 0, 'Not known', 'Unknown', null],
    ['790 g, then 400 ml', [entry(-MINUTE, 790), entry(0, null, 400)], 0, '≈ 1,190 g', 'OK', null],
    ['780 g + 10 ml, then 400 ml', [entry(-MINUTE, 780, 10), entry(0, null, 400)], 0, '≈ 1,190 g', 'OK', null],
    ['600 g and three pours', [entry(-2 * MINUTE, 600, 200), ...onDays([-MINUTE, 0], null, 200)], 0, '≈ 1,200 g', 'OK', null],
    ['600 g + 200 ml, on day 1 200 ml', [entry(0, 600, 200), entry(1, null, 200)], 1, '≈ 1,000 g', 'OK', null],
    ['850 g + 300 ml, on day 3 300 ml', [entry(0, 850, 300), entry(3, null, 300)], 3, '≈ 1,150 g', 'OK', null],
    ['two intervals, on day 12', STEADY.slice(0, 3), 12, '1,150 g', 'OK', null],
    ['two intervals, on day 20', STEADY.slice(0, 3), 20, '1,150 g', 'Unknown', null],
    ['a steady pot on day 11', STEADY, 11, '≈ 950 g', 'OK', 12.5],
    ['a steady pot on day 12', STEADY, 12, '≈ 850 g', 'Water soon', 12.5],
    ['a steady pot on day 13', STEADY, 13, '800 g or less', 'Water now', 12.5],
    ['100 ml on day 11', after(entry(11, null, 100)), 11, '≈ 1,050 g', 'OK', 13.5],
    ['300 ml on day 11', after(entry(11, null, 300)), 11, '≈ 1,150 g', 'OK', 14.5],
    ['200 ml on day 20', after(entry(20, null, 200)), 20, '≈ 1,000 g', 'OK', 22],
    ['uneven intervals', uneven, 6, '1,070 g', 'OK', 9.375],
    ['a heavy pot on day 21', HEAVY, 21, '5,700 g', 'OK', 28, heavy],
    ['a heavy pot on day 24', HEAVY, 24, '≈ 5,400 g', 'OK', 28, heavy],
    ['a heavy pot on day 25', HEAVY, 25, '≈ 5,300 g', 'Water soon', 28, heavy],
    ['a heavy pot watered twice', HEAVY.slice(0, 2), 7, '5,700 g', 'OK', null, heavy],
    ['a heavy pot watered once', HEAVY.slice(0, 1), 0, '5,700 g', 'OK', null, heavy],
    ['a weighed flush', after(flood), 12, '≈ 1,150 g', 'OK', 15.5],
    ['a flush alone', after(entry(12, null, 3000)), 12, '≈ 1,150 g', 'OK', 15.5],
    ['a watering after a flush', after(flood, entry(15, 850, 300)), 15, '1,150 g', 'OK', 18.5],
    ['a second flush', after(flood, entry(15, null, 3000)), 15, '≈ 1,150 g', 'OK', 18.5],
    ['900 ml into a wet pot', after(entry(10, 1050, 900)), 10, '≈ 1,150 g', 'OK', 13.5],
    ['900 ml that stayed in', after(stayedIn(10, 1050, 900)), 10, '1,950 g', 'OK', 21.5],
    ['a flush of the usual amount', after(flush(10, 1050, 300)), 10, '≈ 1,150 g', 'OK', 13.5],
    ['300 ml twice', after(...onDays([12 - MINUTE, 12], null, 300)), 12, '≈ 1,150 g', 'OK', 15.5],
    ['a flush each month', monthly, 24, '≈ 1,150 g', 'OK', 27.5],
    ['a new habit, the first time', habit, 12, '≈ 1,150 g', 'OK', 15.5],
    ['a new habit, the second time', habit, 15, '1,350 g', 'OK', null],
    ['a flush and nothing before', [flush(0, 850, 3000)], 0, 'Not known', 'Unknown', null],
    ['sips', after(...onDays([12, 12.5, 13], 850, 50), entry(14, 800, 350)), 14, '1,150 g', 'OK', 17.5],
    ['a break', after(entry(30, 700, 450)), 30, '1,150 g', 'OK', 33.5],
    ['every other watering weighed', [...onDays([0, 6, 12, 18], 850, 300), ...onDays([3, 9, 15], null, 300)], 18, '1,150 g', 'OK', 21.5],
    ['30 days unweighed', unweighed, 39, '≈ 1,150 g', 'OK', 42.5],
    ['31 days unweighed', unweighed, 40, 'Not known', 'Unknown', null],
    ['run-off', runOff, 9, '1,150 g', 'OK', 12.5],
    ['a misreading', after(entry(12 - MINUTE, 580), entry(12, 850)), 12, '850 g', 'Water soon', 12.5],
    ['a weighing, then water alone', after(entry(9.5, 1100), entry(12, null, 300)), 15, '≈ 850 g', 'Water soon', 15.5],
    ['a wrong clock', after(entry(12, 700), entry(377, 850, 300)), 12, '700 g', 'Water now', 12],
    ['a much heavier pot', after(entry(10, 2000)), 11, '≈ 1,900 g', 'Water soon', 13, newPot(10, 1700)],
    ['a slightly heavier pot', after(entry(12, 1140, 300)), 12, '1,440 g', 'OK', 15.5, newPot(12, 1090)],
    ['a lighter pot', after(entry(12, 450, 300)), 12, '750 g', 'OK', 15.5, newPot(12, 400)],
  ])('%s', (...[, entries, day, estimate, word, dueDay, fields]) => {
    expect(seen(entries, day, fields)).toMatchObject({ estimate, word, dueAt: dueDay && onDay(dueDay) });
  });
});

describe('thresholds', () => {
  test('are compared exactly for every whole threshold', () => {
    const statusOf = (weightG, dryThresholdG) =>
      seen([entry(0, weightG)], 0, { dryThresholdG }).dryness;
    const wrong = Array.from({ length: 3000 }, (_, index) => index + 1).filter(
      (grams) =>
        statusOf((grams * 115) / 100, grams) !== 'soon' ||
        statusOf((grams * 115 + 1) / 100, grams) !== 'ok',
    );
    expect(wrong).toEqual([]);
  });

  test('"Water soon" starts halfway to full from a pot’s second watering, or a first of 250 ml', () => {
    const first = [249, 250].map((ml) => seen([entry(0, 5000, ml)], 0, heavy).word);
    expect(first).toEqual(['Water soon', 'OK']);
    expect(seen(onDays([0, 7], 5000, 200), 7, heavy).word).toBe('OK');
    expect(seen(HEAVY.slice(0, 1), 44, heavy).word).toBe('Unknown');
    const words = [5350, 5351].map((grams) => seen([...HEAVY, entry(22, grams)], 22, heavy).word);
    expect(words).toEqual(['Water soon', 'OK']);
  });

  test('with no full weight, the last reading and the last water stand in for it', () => {
    const apart = [entry(0, 5000), ...onDays([0.2, 7], null, 700)];
    expect(seen(apart, 7, heavy)).toMatchObject({ estimateG: 5700, word: 'OK' });
  });

  test('a grey icon names what is missing, but asks no weights of a grower with no scale', () => {
    const none = { dryThresholdG: null };
    expect(offerText(seen([], 0))).toBe('Weigh the pot');
    expect(offerText(seen([entry(0, null, 300)], 0, none))).toBeNull();
    expect(offerText(seen(STEADY, 11, none))).toBe('Set dry threshold');
    expect(seen(STEADY, 11, none)).toMatchObject({
      word: 'Unknown',
      estimate: '1,150 g',
      dueAt: null,
    });
  });

  test('are doubted once three weighed waterings in a row began at over twice as much', () => {
    const offerAfter = (...grams) =>
      offerText(seen(after(...grams.map((g, index) => entry(12 + 3 * index, g, 300))), 21));
    expect(offerAfter(1601, 1601, 1601)).toBe('Check the dry threshold');
    expect([offerAfter(1601, 1601), offerAfter(1601, 1600, 1601, 1601)]).toEqual([null, null]);
  });

  test('a new pot is unknown until it is weighed, whatever water it gets', () => {
    expect(seen(after(entry(11, null, 300)), 11, newPot(10, 900))).toMatchObject({
      word: 'Unknown',
      missing: 'weight',
      estimateG: null,
      dueAt: null,
    });
  });
});

describe('an old weight', () => {
  test('with no daily loss says its age, and asks to weigh again after seven days', () => {
    const entries = STEADY.slice(0, 3);
    expect(seen(entries, 12)).toMatchObject({
      detail: '1,150 g · weighed 6 days ago',
      need: 'check',
    });
    expect([13, 13.001].map((day) => seen(entries, day).word)).toEqual(['OK', 'Unknown']);
    expect([offerText(seen(entries, 20)), seen(entries, 20).need]).toEqual([
      'Weigh again',
      'check',
    ]);
  });

  test('turns only an OK unknown, seven days after the last entry of any kind', () => {
    expect(seen([entry(0, 820)], 60).word).toBe('Water soon');
    expect(seen([entry(0, 700)], 60).word).toBe('Water now');
    expect(seen([entry(0, 850, 300), entry(6, null, 100)], 12).word).toBe('OK');
  });

  test('does not come back as the last weighings leave the hundred entries', () => {
    const entries = after(...onDays(everyThirdDay(12, 330), null, 300));
    const words = everyThirdDay(42, 330).map((day) => seen(entries, day).word);
    expect(new Set(words)).toEqual(new Set(['Unknown']));
  });

  test('ends a daily loss after 30 days, or twice its longest interval', () => {
    expect(offerText(seen(STEADY, 40))).toBe('Weigh again');
    const cactus = onDays([0, 20, 45, 65], 850, 300);
    expect([115, 115.001].map((day) => seen(cactus, day).word)).toEqual(['Water now', 'Unknown']);
  });
});

describe('drying', () => {
  test('a reading under the threshold stays as read, and water adds from there', () => {
    const entries = after(entry(13, 750));
    expect(seen(entries, 20)).toMatchObject({
      estimate: '750 g',
      word: 'Water now',
      dueAt: onDay(13),
    });
    expect(seen([...entries, entry(20, null, 200)], 20).estimateG).toBe(950);
  });

  test('water never lowers the estimate', () => {
    expect(seen([entry(0, 850, 300), entry(1, 1400), entry(2, null, 50)], 2).estimateG).toBe(1400);
  });

  test('an entry ahead of the clock counts from its time on', () => {
    const entries = after(entry(12, 700), entry(14, 700, 450));
    expect(seen(entries, 14 - 1 / DAY_MS)).toMatchObject({
      word: 'Water now',
      watered: 'Watered 5 days ago',
    });
    expect(seen(entries, 14).word).toBe('OK');
  });

  test('a pot that loses next to nothing still gets a date that can be shown', () => {
    const { dueAt } = seen([...onDays([0, 100, 200], 90_000), entry(300, 89_999.9)], 300);
    expect(dayText(dayOf(dueAt), '2027-03-28')).toMatch(/^\d+ Mar 2127$/);
  });

  test('is worded in the units of the grower', () => {
    expect(seen(STEADY, 11, { notation: IMPERIAL }).estimate).toBe('≈ 33.5 oz');
    expect(seen(STEADY, 13, { notation: IMPERIAL }).estimate).toBe('28.22 oz or less');
  });

  test.each([
    [9, 'due in 3 days'],
    [11, 'due tomorrow'],
    [12, 'due today'],
    [12.5, null],
    [13, '1 day overdue'],
    [20, '8 days overdue'],
  ])('on day %d a steady pot’s date is %j', (day, next) => {
    expect(seen(STEADY, day).next).toBe(next);
  });
});

test.each([
  [[], {}, 'needs 4 more weighings'],
  [STEADY.slice(0, 3), {}, 'needs 1 more weighing,'],
  [STEADY, { dryThresholdG: null }, 'needs a dry threshold'],
  [STEADY, newPot(10, 900), 'One weighing of the new pot'],
  [STEADY, {}, 'needs a new weighing'],
  [onDays([0, 1, 2, 3], 1000), {}, 'lost no weight'],
])('with no suggestion, case %# says why', (entries, fields, why) => {
  expect(seen(entries, 50, fields).dueAt).toBeNull();
  expect(whyNoSuggestion(summaryOn(entries, 50, fields))).toContain(why);
});
