import { remindersFor } from '@/rules/watering/reminders';
import { addDays, dayOf, daysBetween, instantOf, timeOf } from '@/utils/days';
import { entry, onDay, STEADY } from './fixtures';
import { seen } from './plantLogs';

const HOUR = 1 / 24;
const dayIn = ({ at }) => daysBetween(dayOf(onDay(0)), dayOf(at));

/** Each plant is its entries and its fields. */
const remindersOn = (day, time, ...plants) =>
  remindersFor(
    plants.map(([entries, fields]) => ({
      crop: fields?.crop ?? {},
      plants: [seen(entries, day, fields)],
    })),
    time,
    onDay(day),
  );

const unweighed = (name, rhythm) => [[entry(0, null, 200)], { name, rhythm, dryThresholdG: null }];

test.each([
  [[[STEADY]], 9, '08:00', [12, 13, 15, 18]],
  [[[STEADY]], 9, '22:00', [11, 12, 14, 17]],
  [[[[...STEADY, entry(12 - 2 * HOUR, 850, 300)]]], 12 - 2 * HOUR, '08:00', [15, 16, 18, 21]],
  [[[[entry(0, 850, 300), entry(3, 805)]]], 3, '08:00', [4, 5, 7, 10]],
  [[unweighed('Fern', 7), unweighed('Ivy', 11)], 0, '08:00', [7, 8, 10, 11, 12, 14, 17]],
])('worked case %#', (plants, day, time, days) => {
  const reminders = remindersOn(day, time, ...plants);
  expect(reminders.slice(0, days.length).map(dayIn)).toEqual(days);
  expect(new Set(reminders.map(({ at }) => timeOf(at)))).toEqual(new Set([time]));
});

test('they cover the next 30 days, and today only before its time', () => {
  const plants = Array.from({ length: 60 }, (_, index) => unweighed('Fern', index + 1));
  const span = (time) => remindersOn(5, time, ...plants).map(dayIn);
  expect([span('09:01')[0], span('09:00')[0], span('09:00').at(-1)]).toEqual([5, 6, 35]);
});

test('an archived plant has none, nor has one that is never checked and needs no water', () => {
  const plants = [
    [STEADY, { archived: true }],
    [STEADY, { crop: { archived: true } }],
  ];
  expect(remindersOn(9, '08:00', ...plants, unweighed('Fern', 'never'))).toEqual([]);
  expect(dayIn(remindersOn(9, '08:00', [STEADY, { rhythm: 'never' }])[0])).toBe(12);
});

describe('a reminder names', () => {
  const textOn = (day, ...plants) =>
    remindersOn(9, '08:00', ...plants).find((reminder) => dayIn(reminder) === day).text;
  const [basil, sage] = ['Basil', 'Sage'].map((name) => [STEADY, { name }]);
  const mint = [[entry(9, 900)], { name: 'Mint' }];
  const dry = [[entry(9, 700)], { name: 'Roma' }];

  test('those whose day has come, most urgent first', () => {
    const plants = [unweighed('Monstera', 11), basil, mint];
    expect(textOn(10, ...plants)).toBe('Water Mint.');
    expect(textOn(12, ...plants)).toBe('Water Mint and Basil. Check Monstera.');
  });

  test('namesakes with their crops', () => {
    const inCrop = (name) => [STEADY, { crop: { name } }];
    expect(textOn(12, inCrop('Hall'), inCrop('Porch'))).toBe(
      'Water Basil (Hall) and Basil (Porch).',
    );
  });

  test('three plants, and counts the rest', () => {
    const checks = [unweighed('Ivy', 12), unweighed('Fern', 11)];
    expect(textOn(12, ...checks, basil, mint)).toBe('Water Mint and Basil. Check Fern and 1 more.');
    expect(textOn(12, ...checks, basil, sage, mint, dry)).toBe(
      'Water Roma, Mint, Basil and 1 more. Check 2 more.',
    );
  });
});

// `npm run test:zones` runs this in zones whose clocks change on these days.
test.each(['2026-03-08', '2026-03-29', '2026-04-05', '2026-09-27', '2026-10-25', '2026-11-01'])(
  'the clock change of %s moves no reminder, and drops none',
  (change) => {
    const start = (instantOf(addDays(change, -3), '12:00') - onDay(0)) / (onDay(1) - onDay(0));
    const plant = [[entry(start, null, 200)], { rhythm: 2, dryThresholdG: null }];
    const days = [-1, 0, 2].map((offset) => addDays(change, offset));
    const firstThree = (time) => remindersOn(start, time, plant).slice(0, 3);
    for (const time of ['00:00', '08:00', '23:59']) {
      expect(firstThree(time).map(({ at }) => [dayOf(at), timeOf(at)])).toEqual(
        days.map((day) => [day, time]),
      );
    }
    expect(firstThree('02:30').map(({ at }) => dayOf(at))).toEqual(days);
  },
);
