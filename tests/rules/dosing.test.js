import { seasonOf } from '@/rules/crops/phases';
import { latestLogs, upcomingEvents } from '@/rules/crops/timeline';
import {
  dosesIn,
  dosesOn,
  isPhaseRow,
  periodText,
  phaseNamesIn,
  weekSpan,
} from '@/rules/plans/dosing';
import { scheduleFeedings } from '@/rules/plans/planWeek';
import { addDays } from '@/utils/days';
import { entry, inPhase, onDay, weekly } from './fixtures';

// Flowering runs from 11 March, in week 2, to 28 March, the last day of week 4.
const SEASON = seasonOf('2026-03-01', [
  { name: 'Seedling', durationDays: 10 },
  { name: 'Flowering', durationDays: 18 },
]);
const productsOn = (rows, day) => dosesOn(rows, SEASON, day).map(({ product }) => product);

describe('active rows', () => {
  const rows = [
    weekly('Grow', 2, 4),
    inPhase('Bloom', 'FLOWERING'),
    weekly('Boost', 1, 2, 1, { phaseName: 'Flowering' }),
  ];

  test.each([
    ['2026-02-28', []],
    ['2026-03-07', []],
    ['2026-03-08', ['Grow']],
    ['2026-03-11', ['Grow', 'Bloom', 'Boost']],
    ['2026-03-15', ['Grow', 'Bloom']],
    ['2026-03-28', ['Grow', 'Bloom']],
    ['2026-03-29', []],
  ])('on %s are %j', (day, products) => {
    expect(productsOn(rows, day)).toEqual(products);
  });

  test('moving today by whole weeks moves the week and the phase alike', () => {
    expect([-7, 0, 7].map((days) => productsOn(rows, addDays('2026-03-09', days)))).toEqual([
      [],
      ['Grow'],
      ['Grow', 'Bloom'],
    ]);
  });

  test('of one product add up, but millilitres never add to grams', () => {
    const same = [
      weekly('Grow', 1, 4, 0.1),
      weekly('grow', 2, 2, 0.2),
      weekly('Grow', 2, 2, 5, { unit: 'g' }),
    ];
    expect(dosesIn(same, { week: 2 })).toMatchObject([
      { product: 'Grow', unit: 'ml', dosePerL: 0.3 },
      { product: 'Grow', unit: 'g', dosePerL: 5 },
    ]);
  });

  test('come in the plan’s order, whichever row is active', () => {
    const ordered = [weekly('A', 1, 1), weekly('B', 1, 2), weekly('A', 2, 2)];
    expect(dosesIn(ordered, { week: 2 }).map(({ product }) => product)).toEqual(['A', 'B']);
  });

  test('a phase row lasts to the end of the longest possible crop', () => {
    const longest = seasonOf('2026-03-01', Array(20).fill({ name: 'Year', durationDays: 365 }));
    expect(dosesOn([inPhase('Grow', 'Year')], longest, longest.phases[19].endDate)).toHaveLength(1);
  });

  test("a phase's weeks are named after it, and stay out of the plan's span", () => {
    expect(rows.map(isPhaseRow)).toEqual([false, true, false]);
    expect(rows.map(periodText)).toEqual([
      'Weeks 2–4',
      'FLOWERING, weeks 1+',
      'Weeks 1–2, Flowering phase',
    ]);
    expect(periodText(weekly('Grow', 3, 3))).toBe('Week 3');
    expect(weekSpan(rows)).toEqual({ from: 1, to: 4 });
    expect(weekSpan([rows[1]])).toBeNull();
  });

  test('the mix has a phase to ask for only if the plan has any', () => {
    expect(phaseNamesIn(rows)).toEqual(['FLOWERING']);
    expect(phaseNamesIn([rows[0]])).toEqual([]);
    expect(dosesIn([rows[1]], { week: 3, phaseName: '' })).toEqual([]);
  });
});

describe('scheduled feedings', () => {
  const schedule = (rows, today) =>
    scheduleFeedings(rows, SEASON, today).map(({ week, day }) => `${week.number}: ${day.slice(5)}`);

  test('are one for each week with active rows', () => {
    const rows = [weekly('Grow', 1, 2), weekly('Iron', 2, 2), weekly('Bloom', 4, 4)];
    expect(schedule(rows, '2026-02-01')).toEqual(['1: 03-01', '2: 03-08', '4: 03-22']);
    expect(schedule(rows, '2026-03-10')).toEqual(['2: 03-10', '4: 03-22']);
    expect(schedule(rows, '2026-03-29')).toEqual([]);
    expect(schedule([], '2026-03-01')).toEqual([]);
  });

  test('start and end with a phase, also in the middle of a week', () => {
    expect(schedule([inPhase('Bloom', 'Flowering')], '2026-03-01')).toEqual([
      '1: 03-11',
      '2: 03-18',
      '3: 03-25',
    ]);
    expect(schedule([inPhase('Root', 'Seedling')], '2026-03-11')).toEqual([]);
  });
});

describe('the timeline', () => {
  test('lists future phase changes and feedings by day', () => {
    const events = upcomingEvents(SEASON, [weekly('Grow', 2, 3, 2)], '2026-03-02');
    expect(events.map(({ day, title }) => `${day} ${title}`)).toEqual([
      '2026-03-08 Week 2 feeding',
      '2026-03-11 Flowering phase starts',
      '2026-03-15 Week 3 feeding',
      '2026-03-29 Crop is finished',
    ]);
    expect(events[0].feeding).toMatchObject({
      doses: [{ product: 'Grow', dosePerL: 2, unit: 'ml' }],
    });
    expect(upcomingEvents(SEASON, [], '2026-03-30')).toEqual([]);
  });

  test('merges the latest logs of both kinds', () => {
    const waterings = [entry(0, 850), entry(2, 850), entry(3, 850)];
    const feeding = { at: onDay(1), products: [] };
    expect(latestLogs(waterings, [feeding])).toEqual([
      waterings[0],
      feeding,
      waterings[1],
      waterings[2],
    ]);
    expect(latestLogs(waterings, [feeding], 2)).toEqual(waterings.slice(1));
  });
});
