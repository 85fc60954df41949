import { seasonOf } from '@/rules/crops/phases';
import { amountText, loggedAmountText } from '@/rules/plans/amounts';
import { fedColumn, fedWeeks } from '@/rules/plans/fedChart';
import { givenIn, sharingText } from '@/rules/plans/given';
import { weeksFrom } from '@/rules/plans/weekRuns';
import { instantOf } from '@/utils/days';
import { ENGLISH } from './fixtures';

const ML = { unit: 'ml', inTeaspoons: false };
const PRODUCTS = [{ id: 'a', name: 'Grow' }];
const WEEK = { start: '2026-03-01', next: '2026-03-08' };
const fed = (day, amount, waterMl) => ({
  at: instantOf(`2026-03-${day}`, '12:00'),
  products: [{ productId: 'a', amount, ...ML }],
  waterMl,
});
const plant = (feedings, fields) => ({
  plant: { createdAt: 0, archived: false, ...fields },
  feedings,
});
const row = (fields) => ({
  product: 'Grow',
  period: 'cropWeeks',
  phaseName: null,
  weekFrom: 1,
  weekTo: 9,
  dosePerL: 2,
  ...ML,
  ...fields,
});

test.each([
  [0.906, '0.91 ml'],
  [0.136, '0.14 ml (3 drops)'],
  [0.045, '0.045 ml (1 drop)'],
  [0.01, '0.01 ml (under a drop)'],
  [0.499, '0.5 ml'],
  [6.051, '6.1 ml'],
  [9.96, '10 ml'],
  [1234.56, '1,234.6 ml'],
])('%s ml is poured as %s', (amount, text) => {
  expect(amountText(amount, ML, ENGLISH)).toBe(text);
});

test('a powder has no drops, and a logged amount stays as it was typed', () => {
  expect(amountText(0.136, { unit: 'g' }, ENGLISH)).toBe('0.14 g');
  expect([1.25, 0.90625].map((ml) => loggedAmountText(ml, ML, ENGLISH))).toEqual([
    '1.25 ml',
    '0.91 ml',
  ]);
});

describe('given', () => {
  const given = (...plants) => givenIn(plants, WEEK, PRODUCTS)[0];

  test('is the week’s amount over its water, where that is known', () => {
    const dose = given(
      plant([fed('01', 1, 1000), fed('07', 9, null), fed('08', 50, 10)]),
      plant([fed('02', 7, 3000)]),
    );
    expect([dose.dosePerL, sharingText(dose)]).toEqual([2, '×2']);
    expect(given(plant([fed('01', 1, null)])).dosePerL).toBeNull();
  });

  test('counts the plants that the crop had', () => {
    const later = { createdAt: instantOf('2026-03-08') };
    const plants = [
      plant([fed('01', 1, 500)], { archived: true }),
      plant([]),
      plant([], later),
      plant([], { archived: true }),
    ];
    expect(sharingText(given(...plants))).toBe('1 of 2');
  });
});

test('weeks follow one another with no gap and no overlap, however the plan counts', () => {
  const season = seasonOf('2026-03-01', [
    { name: 'Veg', durationDays: 10 },
    { name: 'Boost', durationDays: 5 },
    { name: 'Bloom', durationDays: 8 },
  ]);
  const weeks = weeksFrom(
    [row({ period: 'phaseWeeks', phaseName: 'Boost' })],
    season,
    '2026-03-03',
    '2026-03-29',
  );
  expect(weeks.map(({ start, next }) => `${start.slice(8)}-${next.slice(8)}`)).toEqual([
    '01-08',
    '08-11',
    '11-16',
    '16-22',
    '22-29',
  ]);
});

test.each([
  ['on the plan', [fed('02', 2.4, 1000)], {}, undefined],
  ['over a fifth more', [fed('02', 2.41, 1000)], {}, 'more'],
  ['a fifth less', [fed('02', 1.6, 1000)], {}, undefined],
  ['over a fifth less', [fed('02', 1.59, 1000)], {}, 'less'],
  ['in unknown water', [fed('02', 9, null)], {}, undefined],
  ['without feed', [], {}, 'missed'],
  ['before the plant was added', [], { createdAt: instantOf('2026-03-09') }, undefined],
])('a week %s', (_, feedings, fields, mark) => {
  const crop = {
    rows: [row()],
    season: seasonOf('2026-03-01', []),
    plants: [plant(feedings, fields)],
    products: PRODUCTS,
  };
  const [first] = fedWeeks(crop, '2026-03-20');
  expect(fedColumn(crop, first, '2026-03-20')('ml grow').mark).toBe(mark);
});
