import { allSpecies, findSpecies } from '@/db/guide';
import { bottleDraft, checkBottle } from '@/rules/plans/bottleForm';
import { doseText } from '@/rules/plans/doseUnits';
import { dosesIn } from '@/rules/plans/dosing';
import { ownFeedHint } from '@/rules/plans/ownFeed';
import { movedSpring } from '@/rules/plans/planChoice';
import { feedIn, namesIn, standardRows } from '@/rules/plans/standardCopy';
import { ENGLISH, GERMAN, weekly } from './fixtures';

const NO_NAMES = new Map();
const powder = (product, dosePerL) => weekly(product, 1, 4, dosePerL, { unit: 'g' });
const BALANCED = powder('Balanced feed 20-20-20', 0.5);
const POTASH = powder('High-potash feed 15-15-30', 1);

function label(numbers, more, marks = ENGLISH) {
  const [n, p, k] = numbers.split('-');
  return checkBottle({ name: 'Mine', n, p, k, dose: '', doseUnit: 'ml/L', ...more }, marks);
}

test.each([
  [BALANCED, '4-3-8', {}, '2 ml/L', false],
  [POTASH, '4-3-8', {}, '3.75 ml/L', false],
  [POTASH, '4-3-8', { dose: '3' }, '3 ml/L', false],
  [BALANCED, '1-5-4', {}, '3 ml/L', true],
  [BALANCED, '46-0-0', { doseUnit: 'g/L' }, '0.217 g/L', false],
  [BALANCED, '0-10-10', {}, '1.5 ml/L', true],
])('own feed case %#', (row, numbers, more, dose, isShort) => {
  const { bottle } = label(numbers, more);
  const [own] = standardRows([row], NO_NAMES, bottle);
  expect([own.product, doseText(own, ENGLISH)]).toEqual(['Mine', dose]);
  expect(ownFeedHint([row], bottle)?.includes('under half the nitrogen') ?? false).toBe(isShort);
});

test('Epsom salt is not converted', () => {
  const rows = [powder('Epsom salt 0-0-0', 0.3)];
  expect(standardRows(rows, NO_NAMES, label('4-3-8').bottle)).toEqual(rows);
});

test('no standard plan passes the label’s dose in any week', () => {
  const { bottle } = label('1-1-1', { dose: '3' });
  const doses = allSpecies().flatMap(({ standardPlan }) => {
    const rows = standardRows(standardPlan, NO_NAMES, bottle);
    return rows.flatMap((row) =>
      dosesIn(rows, { week: row.weekFrom }).map((dose) => dose.dosePerL),
    );
  });
  expect(Math.max(...doses)).toBe(3);
});

test.each([
  ['0-0-0', 'npk', 'A feed has at least one number above 0.'],
  ['50-30-21', 'npk', 'The three numbers are percentages, so they add up to 100 at most.'],
  ['4--8', 'p', 'Enter a number.'],
])('a label of %s is refused', (numbers, field, error) => {
  const { fields, bottle } = label(numbers);
  expect([fields[field].error, bottle]).toEqual([error, undefined]);
});

test('a label reopens as it was typed', () => {
  const typed = { dose: '1,5', doseUnit: 'tsp/gal' };
  const { bottle } = label('4,5-3 %-8', typed, GERMAN);
  expect(bottle.labelDosePerL).toBeCloseTo(1.953125, 6);
  expect(bottleDraft(bottle, GERMAN)).toEqual({ name: 'Mine', n: '4,5', p: '3', k: '8', ...typed });
});

test('a second feed is worked out from the standard dose, unless the row was made stronger', () => {
  const first = label('4-3-8', { dose: '1' }).bottle;
  const [row] = standardRows([POTASH], NO_NAMES, first);
  const from = (one) => feedIn(one, [POTASH], NO_NAMES, first);
  expect(from(row)).toMatchObject({ dosePerL: 1, npk: [15, 15, 30] });
  expect(from({ ...row, dosePerL: 0.5 })).toEqual({ dosePerL: 0.5, npk: [15, 15, 30] });
  expect(from({ ...row, dosePerL: 2 })).toEqual({ dosePerL: 2, npk: [4, 3, 8] });
  expect(from(weekly('Seaweed', 1, 4))).toBeUndefined();
  expect(from({ ...POTASH, unit: 'ml' })).toBeUndefined();
});

describe('a rename that left no former name', () => {
  const { standardPlan } = findSpecies('tomato');
  const NAMES = {
    'Balanced feed 20-20-20': 'Blue',
    'High-potash feed 15-15-30': 'Red',
    'Epsom salt 0-0-0': 'Salts',
  };
  const namesAfter = (edit) => {
    const rows = standardPlan.map((row) => ({ ...row, product: NAMES[row.product], ...edit(row) }));
    return Object.fromEntries(namesIn({ rows, standardPlan }, []));
  };

  test('is told from its rows, also once they are scaled or shifted', () => {
    expect(namesAfter(() => ({}))).toEqual(NAMES);
    expect(namesAfter((row) => ({ dosePerL: row.dosePerL / 2 }))).toEqual(NAMES);
    expect(namesAfter((row) => ({ weekFrom: row.weekFrom + 2, weekTo: row.weekTo + 2 }))).toEqual(
      NAMES,
    );
  });

  test('never gives a powder’s doses to a liquid', () => {
    expect(namesAfter(() => ({ unit: 'ml' }))).toEqual({});
  });
});

test.each([
  ['spring', '03-01', undefined],
  ['spring', '09-01', '09-01'],
  ['autumn', '09-01', undefined],
  ['autumn', '03-01', '09-01'],
  [null, null, undefined],
])('growth in %s from %s moves a spring of 1 March to %s', (growth, growthStart, spring) => {
  expect(movedSpring(growth, growthStart, '03-01')).toBe(spring);
});

test('an own feed for an acid-loving plant gets a hint', () => {
  const hintFor = (key) => ownFeedHint(findSpecies(key).standardPlan, label('7-3-5').bottle);
  expect(hintFor('blueberry')).toContain('acid-loving');
  expect(hintFor('basil')).toBeUndefined();
});

test('a standard feed that was merged into a bottle is converted to it', () => {
  const names = new Map([[BALANCED.product, 'Mine']]);
  const [row] = standardRows([BALANCED], names, null, [label('4-3-8').bottle]);
  expect([row.product, doseText(row, ENGLISH)]).toEqual(['Mine', '2 ml/L']);
});
