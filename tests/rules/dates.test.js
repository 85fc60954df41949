// `npm run test:zones` repeats these in Berlin, Los Angeles and Auckland time.
import { firstDayOfWeek, phaseOn, progressText, seasonOf, weekOn } from '@/rules/crops/phases';
import { readDayRange } from '@/rules/crops/statistics';
import { momentOf, readDay, readMoment } from '@/rules/input/fields';
import { dayTicks } from '@/rules/watering/chartAxes';
import { addDays, dayOf, daysBetween, HOUR_MS, instantOf, timeOf } from '@/utils/days';
import { daySpanText, dayText, relativeDayText } from '@/utils/wording';

const ZONE = Intl.DateTimeFormat().resolvedOptions().timeZone;

describe.each([
  ['Europe/Berlin', '2026-03-29', 23, '2026-03-23', '2026-03-30'],
  ['Europe/Berlin', '2026-10-25', 25, '2026-10-19', '2026-10-26'],
  ['America/Los_Angeles', '2026-03-08', 23, '2026-03-02', '2026-03-09'],
  ['America/Los_Angeles', '2026-11-01', 25, '2026-10-26', '2026-11-02'],
  ['Pacific/Auckland', '2026-09-27', 23, '2026-09-21', '2026-09-28'],
  ['Pacific/Auckland', '2026-04-05', 25, '2026-03-30', '2026-04-06'],
])('the clock change in %s on %s', (zone, day, hours, start, next) => {
  test('week 2 starts at local midnight', () => {
    expect(weekOn(start, dayOf(instantOf(next) - 1))).toBe(1);
    expect(weekOn(start, dayOf(instantOf(next)))).toBe(2);
    expect(firstDayOfWeek(start, 2)).toBe(next);
    expect(seasonOf(start, [{ name: 'Seedling', durationDays: 7 }]).phases[0].endDate).toBe(day);
  });

  test('days are counted by the calendar', () => {
    expect(relativeDayText(instantOf(day, '00:00'), next)).toBe('yesterday');
    expect(relativeDayText(instantOf(day, '23:59'), next)).toBe('yesterday');
    expect(relativeDayText(instantOf(start, '23:59'), next)).toBe('7 days ago');
    expect(relativeDayText(instantOf(next), start)).toBe('in 7 days');
  });

  test('a range covers the whole day', () => {
    const { from, to } = readDayRange(day, day).value;
    expect([momentOf(from), momentOf(to)]).toEqual([
      { day, time: '00:00' },
      { day, time: '23:59' },
    ]);
    if (zone === ZONE) expect((to + 1 - from) / HOUR_MS).toBe(hours);
  });

  test('a skipped or repeated time is logged on that day', () => {
    for (const time of ['01:30', '02:30', '03:30']) {
      expect(dayOf(readMoment({ day, time }, instantOf(next)).value)).toBe(day);
    }
  });

  test('the chart marks each midnight once', () => {
    const ticks = dayTicks({ from: instantOf(start), to: instantOf(next) }, 8);
    expect(ticks.map((tick) => daysBetween(start, tick))).toEqual([0, 1, 2, 3, 4, 5, 6, 7]);
  });
});

describe('phases', () => {
  const lengths = (first) => [
    { name: 'Seedling', durationDays: first },
    { name: 'Growing', durationDays: 30 },
  ];
  const spans = ({ phases }) => phases.flatMap(({ startDate, endDate }) => [startDate, endDate]);
  const season = seasonOf('2026-03-01', lengths(14));

  test('follow each other, and a changed duration moves the later ones', () => {
    expect(spans(season)).toEqual(['2026-03-01', '2026-03-14', '2026-03-15', '2026-04-13']);
    expect(spans(seasonOf('2026-03-01', lengths(1)))).toEqual([
      '2026-03-01',
      '2026-03-01',
      '2026-03-02',
      '2026-03-31',
    ]);
  });

  test.each([
    ['2026-02-24', undefined, 'Starts in 5 days'],
    ['2026-02-28', undefined, 'Starts in 1 day'],
    ['2026-03-01', 'Seedling', 'Seedling, day 1 of 14'],
    ['2026-03-14', 'Seedling', 'Seedling, day 14 of 14'],
    ['2026-03-15', 'Growing', 'Growing, day 1 of 30'],
    ['2026-04-13', 'Growing', 'Growing, day 30 of 30'],
    ['2026-04-14', undefined, 'Finished'],
  ])('on %s', (day, name, text) => {
    expect([phaseOn(season, day)?.name, progressText(season, day)]).toEqual([name, text]);
  });
});

describe('days and times', () => {
  const now = new Date(2026, 5, 10, 14, 5, 30).getTime();

  test('count leap days and cross years', () => {
    expect([addDays('2028-02-28', 1), addDays('2026-12-31', 1)]).toEqual([
      '2028-02-29',
      '2027-01-01',
    ]);
    expect(readDay('2028-02-29')).toEqual({ value: '2028-02-29' });
  });

  test('are shown in local time, with the year only when it is another', () => {
    expect([dayOf(now), timeOf(now)]).toEqual(['2026-06-10', '14:05']);
    expect(dayText('2026-03-01', '2026-12-31')).toBe('1 Mar');
    expect(daySpanText('2026-12-20', '2027-01-01', '2026-06-10')).toBe('20 Dec – 1 Jan 2027');
  });

  test('a date must be whole and real', () => {
    for (const day of [
      '',
      '2026-02-29',
      '2026-13-01',
      '2026-3-1',
      '0026-03-01',
      '2200-01-01',
      '2'.repeat(1e6),
    ]) {
      expect(readDay(day)).toEqual({ error: 'Enter a full date from 1970 to 2199.' });
    }
  });

  test('a time must be whole and real', () => {
    for (const time of ['', ':', '9', '25:00', '09:75', `${'0'.repeat(1e6)}:00`]) {
      expect(readMoment({ day: '2026-06-01', time }, now)).toEqual({ error: 'Enter a time.' });
    }
  });

  test('a log can be back-dated, but not put in the future', () => {
    expect(readMoment(null, now)).toEqual({ value: null });
    expect(readMoment({ day: '2026-06-10', time: '14:05' }, now)).toEqual({ value: now - 30_000 });
    expect(readMoment({ day: '2026-06-10', time: '14:06' }, now)).toEqual({
      error: 'A log cannot be in the future.',
    });
  });
});
