import { measureLoss } from '@/rules/watering/dailyLoss';
import {
  outlookOf,
  readPot,
  STATUS_WORDS,
  statusOfEntry,
  statusOfWeight,
  worstStatus,
} from '@/rules/watering/status';
import {
  estimateText,
  MISSING_ACTIONS,
  timingText,
  whyNoSuggestion,
} from '@/rules/watering/statusText';
import { dayOf } from '@/utils/days';
import { dayText } from '@/utils/wording';
import { ENGLISH, entry, IMPERIAL, onDay, STEADY } from './fixtures';

function seen(entries, day, thresholdG = 800, notation = ENGLISH) {
  const pot = readPot(entries, thresholdG);
  const outlook = outlookOf(pot, onDay(day));
  return {
    ...outlook,
    dueAt: pot.dueAt,
    word: STATUS_WORDS[outlook.status],
    estimate: estimateText(outlook, notation),
    timing: timingText(pot, outlook, dayOf(onDay(day))),
  };
}

describe('the worked cases, with a threshold of 800 g', () => {
  const uneven = [entry(0, 850, 300), entry(1, 1000), entry(5, 800, 400), entry(6, 1070)];
  // prettier-ignore
  test.each([
    ['820 g alone', [entry(0, 820)], 0, '820 g', 'Water soon', null],
    ['800 g alone', [entry(0, 800)], 0, '800 g', 'Water now', null],
    ['920 g alone', [entry(0, 920)], 0, '920 g', 'Water soon', null],
    ['921 g alone', [entry(0, 921)], 0, '921 g', 'OK', null],
    ['820 g + 300 ml', [entry(0, 820, 300)], 0, '1,120 g', 'OK', null],
    ['780 g + 10 ml', [entry(0, 780, 10)], 0, '790 g', 'Water now', null],
    ['300 ml, never weighed', [entry(0, null, 300)], 0, 'Not weighed', 'Unknown', null],
    ['790 g, then 400 ml', [entry(0, 790), entry(0.003, null, 400)], 0.003, '≈ 1,190 g', 'OK', null],
    ['850 g + 300 ml, on day 3 300 ml', [entry(0, 850, 300), entry(3, null, 300)], 3, '≈ 1,150 g', 'OK', null],
    ['780 g + 10 ml, then 400 ml', [entry(0, 780, 10), entry(0.003, null, 400)], 0.003, '≈ 1,180 g', 'OK', null],
    ['two intervals, on day 12', STEADY.slice(0, 3), 12, '1,150 g', 'OK', null],
    ['two intervals, on day 20', STEADY.slice(0, 3), 20, '1,150 g', 'Unknown', null],
    ['a steady pot on day 11', STEADY, 11, '≈ 950 g', 'OK', 12.5],
    ['a steady pot on day 12', STEADY, 12, '≈ 850 g', 'Water soon', 12.5],
    ['a steady pot on day 13', STEADY, 13, '800 g or less', 'Water now', 12.5],
    ['100 ml on day 11', [...STEADY, entry(11, null, 100)], 11, '≈ 1,050 g', 'OK', 13.5],
    ['300 ml on day 11', [...STEADY, entry(11, null, 300)], 11, '≈ 1,150 g', 'OK', 14.5],
    ['200 ml on day 20', [...STEADY, entry(20, null, 200)], 20, '≈ 1,000 g', 'OK', 22],
    ['uneven intervals', uneven, 6, '1,070 g', 'OK', 9.375],
  ])('%s', (_, entries, day, estimate, word, dueDay) => {
    expect(seen(entries, day)).toMatchObject({ estimate, word, dueAt: dueDay && onDay(dueDay) });
  });

  test('repotted on day 10, with the threshold changed to 1,700 g', () => {
    expect(seen([...STEADY, entry(10, 2000)], 11, 1700)).toMatchObject({
      estimate: '≈ 1,900 g',
      word: 'Water soon',
      dueAt: onDay(13),
    });
  });

  test('a reading with no daily loss says its age, and asks to weigh again after seven days', () => {
    const entries = STEADY.slice(0, 3);
    expect(seen(entries, 12).timing).toBe('weighed 6 days ago');
    expect(seen(entries, 13).word).toBe('OK');
    expect(seen(entries, 13.001).word).toBe('Unknown');
    expect(MISSING_ACTIONS[seen(entries, 20).missing]).toBe('Weigh again');
  });
});

describe('thresholds', () => {
  test('are compared exactly for every whole threshold', () => {
    const wrong = Array.from({ length: 20_000 }, (_, index) => index + 1).filter(
      (grams) =>
        statusOfWeight((grams * 115) / 100, grams) !== 'soon' ||
        statusOfWeight((grams * 115 + 1) / 100, grams) !== 'ok',
    );
    expect(wrong).toEqual([]);
  });

  test('a grey icon names what is missing', () => {
    expect(seen([], 0)).toMatchObject({ status: 'unknown', missing: 'weight' });
    expect(seen([], 0, null)).toMatchObject({ status: 'unknown', missing: 'threshold' });
    expect(seen(STEADY, 11, null)).toMatchObject({
      status: 'unknown',
      missing: 'threshold',
      estimate: '1,150 g',
      dueAt: null,
    });
  });

  test('only an OK goes stale, and the seven days run from the last entry of any kind', () => {
    expect(seen([entry(0, 820)], 30).word).toBe('Water soon');
    expect(seen([entry(0, 700)], 30).word).toBe('Water now');
    expect(seen([entry(0, 850, 300), entry(6, null, 100)], 12).word).toBe('OK');
  });

  test('an entry shows the status of its reading, by the threshold of its day', () => {
    expect(statusOfEntry(entry(0, 820, 300), 800)).toBe('soon');
    expect(statusOfEntry(entry(0, 820, 300), 1700)).toBe('soon');
    expect(statusOfEntry({ ...entry(0, 820), thresholdG: null }, 900)).toBe('now');
    expect(statusOfEntry(entry(0, null, 300), 800)).toBe('unknown');
  });

  test.each([
    [['ok', 'now', 'soon', 'unknown'], 'now'],
    [['unknown', 'ok', 'soon'], 'soon'],
    [['unknown', 'ok'], 'ok'],
    [['unknown', 'unknown'], 'unknown'],
    [[], 'unknown'],
  ])('a crop with %j shows %s', (statuses, worst) => {
    expect(worstStatus(statuses)).toBe(worst);
  });
});

describe('drying', () => {
  test('a reading under the threshold stays as read, and water adds from there', () => {
    const entries = [...STEADY, entry(13, 750)];
    expect(seen(entries, 20)).toMatchObject({
      estimate: '750 g',
      word: 'Water now',
      dueAt: onDay(13),
    });
    expect(seen([...entries, entry(20, null, 200)], 20).estimateG).toBe(950);
  });

  test('a clock that is behind the last entry does not add weight', () => {
    expect(seen(STEADY, 8.999).estimate).toBe('1,150 g');
  });

  test('a pot that loses next to nothing still gets a date that can be shown', () => {
    const { dueAt } = seen(
      [0, 100, 200, 300].map((day) => entry(day, day < 300 ? 90_000 : 89_999.9)),
      300,
    );
    expect(dayText(dayOf(dueAt), '2027-03-28')).toMatch(/^\d+ Mar 2127$/);
  });

  test('is worded in the units of the grower', () => {
    expect(seen(STEADY, 11, 800, IMPERIAL).estimate).toBe('≈ 33.5 oz');
    expect(seen(STEADY, 13, 800, IMPERIAL).estimate).toBe('28.22 oz or less');
  });

  test.each([
    [STEADY, 9, 'due in 3 days'],
    [STEADY, 11, 'due tomorrow'],
    [STEADY, 12, 'due today'],
    [STEADY, 12.5, 'due now'],
    [[entry(0, null, 300)], 1, 'watered yesterday'],
    [[], 0, 'nothing logged yet'],
  ])('timing case %#', (entries, day, timing) => {
    expect(seen(entries, day).timing).toBe(timing);
  });
});

describe('daily loss', () => {
  const lossOf = (entries) => measureLoss(entries).dailyLossG;

  test('is the total loss of the last three intervals over their total length', () => {
    const weights = [
      entry(0, 5000),
      entry(1, 2000),
      entry(2, 1900),
      entry(6, 1700),
      entry(7, 1400),
    ];
    expect(lossOf(weights)).toBe(100);
  });

  test('an interval ends at the first weighing at least 12 hours later', () => {
    const start = [entry(0, 1000), entry(0.5, 950), entry(1, 900)];
    expect(lossOf([...start, entry(1.499, 850)])).toBeNull();
    expect(lossOf([...start, entry(1.499, 123), entry(1.5, 850)])).toBe(100);
  });

  test('counts all water inside an interval, but not that of its last entry', () => {
    const inside = [entry(0.25, 990, 50), entry(0.75, null, 150)];
    expect(
      lossOf([entry(0, 900, 100), ...inside, entry(1, 1000), entry(2, 900), entry(3, 900, 999)]),
    ).toBe(100);
  });

  test('skips an interval in which the pot gained weight', () => {
    expect(measureLoss([...STEADY.slice(0, 3), entry(9, 2000)])).toEqual({
      dailyLossG: null,
      weighingsNeeded: 1,
    });
    expect(lossOf([...STEADY, entry(10, 2000), entry(12, 1400)])).toBe(150);
  });

  test.each([
    [[], 800, 'A suggested date needs 4 more weighings, at least 12 hours apart.'],
    [STEADY.slice(0, 3), 800, 'A suggested date needs 1 more weighing, at least 12 hours apart.'],
    [STEADY, null, 'A suggested date needs a dry threshold.'],
    [
      [0, 1, 2, 3].map((day) => entry(day, 1000)),
      800,
      'The pot lost no weight between its last weighings, so there is no suggested date.',
    ],
  ])('with no suggestion, case %# says why', (entries, thresholdG, why) => {
    const pot = readPot(entries, thresholdG);
    expect([pot.dueAt, whyNoSuggestion(pot)]).toEqual([null, why]);
  });
});
