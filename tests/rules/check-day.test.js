import { agendaOf } from '@/rules/watering/agenda';
import { cropWords, worstOf } from '@/rules/watering/cropStatus';
import { dayOf } from '@/utils/days';
import { entry, onDay, STEADY } from './fixtures';
import { onDays, seen } from './plantLogs';

const watered = (...days) => onDays(days, null, 200);
const checkDayOf = (entries, day, fields) => day + seen(entries, day, fields).checkInDays;

test.each([
  [watered(0), {}, 7, 7],
  [watered(0), { speciesKey: 'jade-plant' }, 14, 14],
  [watered(0), { speciesKey: 'living-stones' }, 14, 14],
  [watered(0), { speciesKey: 'basil' }, 3, 3],
  [watered(0), { speciesKey: 'tomato' }, 5, 5],
  [watered(0), { speciesKey: 'no-longer-in-the-guide' }, 7, 7],
  [watered(0, 30), {}, 18, 48],
  [watered(0, 1), {}, 4, 5],
  [watered(-30, 0, 30), {}, 30, 60],
  [[...STEADY, ...onDays([12, 15], 850, 500)], {}, 3, 18],
  [watered(0, 2, 4, 6), {}, 2, 8],
  [watered(0, 10, 17), {}, 7, 24],
  [watered(0, 2, 4, 18), {}, 2, 20],
  [watered(0, 0.2, 7, 14, 14.2, 21), { stillMoistAt: onDay(29) }, 7, 32],
  [[...STEADY, entry(12, 8500, 300)], {}, 3, 17],
  [watered(0, 2, 4), { rhythm: 10 }, 10, 14],
  [STEADY, { rhythm: 5 }, 5, 14],
])('worked case %#: the rhythm and the check day', (entries, fields, rhythmDays, day) => {
  expect(seen(entries, 30, fields)).toMatchObject({ rhythmDays, checkInDays: day - 30 });
});

test('a plant is to check from midnight on its check day, and its icon stays grey', () => {
  expect(seen(watered(0), 6.62)).toMatchObject({ need: 'unknown' });
  expect(seen(watered(0), 6.63)).toMatchObject({ need: 'check', dryness: 'unknown' });
});

test('a clock change moves no check day', () => {
  for (const start of ['2026-03-05', '2026-03-26', '2026-09-24', '2026-10-22', '2026-10-29']) {
    const [first, last] = [0, 7].map((days) => {
      const date = new Date(`${start}T00:30`);
      return (date.setDate(date.getDate() + days) - onDay(0)) / (onDay(1) - onDay(0));
    });
    expect(seen(watered(first), last).checkInDays).toBe(0);
  }
});

test('one that was never watered counts from the day it was added, or its crop’s later start', () => {
  const startingOn = (day) => ({ crop: { startDate: dayOf(onDay(day)) } });
  expect([-20, 10].map((day) => checkDayOf([], 1, startingOn(day)))).toEqual([7, 17]);
});

test('a weighing alone or "Still moist" puts the check off until the next watering, and never on', () => {
  expect(checkDayOf([...watered(0), entry(9, 1000)], 9)).toBe(12);
  expect(checkDayOf(watered(0), 1, { stillMoistAt: onDay(1) })).toBe(7);
  expect(checkDayOf(watered(0, 30), 30, { rhythm: 1, stillMoistAt: onDay(29.9) })).toBe(31);
  expect(checkDayOf(watered(0), 9, { stillMoistAt: onDay(400) })).toBe(7);
});

test('a plant is not to check if its icon asks for water, its rhythm is never, or it is archived', () => {
  expect(seen(STEADY, 20).need).toBe('now');
  expect(seen([entry(0, 820, 50)], 20).need).toBe('soon');
  expect(seen(watered(0), 99, { rhythm: 'never' })).toMatchObject({
    need: 'unknown',
    checkInDays: null,
  });
  for (const fields of [{ archived: true }, { crop: { archived: true } }]) {
    expect(seen(STEADY, 20, fields)).toMatchObject({
      need: 'archived',
      dryness: 'unknown',
      dueAt: null,
    });
  }
});

test.each([
  [watered(0), 2, 'Watered 2 days ago'],
  [watered(0, 7), 16, 'Watered 9 days ago'],
  [watered(-7, 0, 7), 16, 'Watered 9 days ago · usually every 7'],
  [watered(-7, 0, 7), 8, 'Watered yesterday · usually every 7 days'],
  [watered(-1, 0, 1), 1, 'Watered today · usually every day'],
  [STEADY, 11, 'Watered 2 days ago'],
  [[entry(0, 900)], 1, 'Not watered yet'],
])('row case %#', (entries, day, text) => {
  expect(seen(entries, day).watered).toBe(text);
});

test.each([
  [[...STEADY, entry(12, 8500, 300)], 12, 'check in 5 days'],
  [STEADY, 10, 'due in 2 days'],
  [[entry(0, 820, 50)], 20, '13 days overdue'],
  [[entry(0, 820, 50)], 2, null],
  [watered(0), 7, null],
  [watered(0), 9, '2 days overdue'],
])('a row gives the earlier date, and counts days overdue: case %#', (entries, day, text) => {
  expect(seen(entries, day).next).toBe(text);
});

test('the grey icon goes from a watering to its check', () => {
  const shares = [0, 2, 8, 20].map((day) => seen(watered(0), day, { rhythm: 8 }).towardCheck);
  expect(shares).toEqual([0, 0.25, 1, 1]);
  expect(seen([], 3).towardCheck).toBeNull();
  expect(seen(watered(0), 3, { rhythm: 'never' }).towardCheck).toBeNull();
});

describe('several plants', () => {
  const STATUSES = {
    now: seen(STEADY, 13),
    late: seen(STEADY, 15),
    soon: seen(STEADY, 12),
    check: seen(watered(0), 20),
    ok: seen(STEADY, 9),
    unknown: seen(watered(0), 5),
    never: seen([], 0, { rhythm: 'never' }),
    archived: seen(STEADY, 13, { archived: true }),
  };
  const plants = (names) =>
    names.split(' ').map((name) => ({ ...STATUSES[name], plant: { name } }));

  test.each([
    ['ok now soon check', 'now', { due: 'Now: now · Soon: soon · Check: check' }],
    ['check ok soon', 'soon', { due: 'Soon: soon · Check: check' }],
    ['ok check check', 'check', { counted: '2 to check', due: 'Check: check and check' }],
    ['unknown ok never', 'ok', { counted: '1 OK, 2 unknown' }],
    ['ok ok archived', 'ok', {}],
    ['archived unknown', 'unknown', {}],
  ])('a crop of "%s" shows %s', (names, need, words) => {
    expect([worstOf(plants(names)).need, cropWords(plants(names))]).toEqual([need, words]);
  });

  test('the agenda has the longest overdue first, and then the coming days', () => {
    const agenda = agendaOf(plants('ok never check archived now unknown soon late'));
    expect(agenda.map(([group, own]) => [group, ...own.map(({ plant }) => plant.name)])).toEqual([
      ['now', 'late', 'now'],
      ['soon', 'soon'],
      ['check', 'check'],
      [2, 'unknown'],
      [3, 'ok'],
    ]);
  });
});
