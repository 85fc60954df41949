import { allSpecies, findSpecies } from '@/db/guide';
import { bottleDraft, checkBottle } from '@/rules/plans/bottleForm';
import { setDose } from '@/rules/plans/chart/cellEdits';
import { layOutChart, tableOf } from '@/rules/plans/chart/layout';
import { changeLine, copyLine } from '@/rules/plans/chart/lineEdits';
import { doseText } from '@/rules/plans/doseUnits';
import { dosesIn } from '@/rules/plans/dosing';
import { inOwnFeed, ownFeedHint } from '@/rules/plans/ownFeed';
import { scaledRow } from '@/rules/plans/planAdapt';
import { movedSpring } from '@/rules/plans/planChoice';
import { productPatch, withIds } from '@/rules/plans/planForm';
import { standardRows } from '@/rules/plans/standardCopy';
import { ENGLISH, GERMAN, weekly } from './fixtures';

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
  const [own] = standardRows([row], bottle, []);
  expect([own.product, doseText(own, ENGLISH)]).toEqual(['Mine', dose]);
  expect(ownFeedHint([row], bottle)?.includes('under half the nitrogen') ?? false).toBe(isShort);
});

test('Epsom salt is not converted', () => {
  const rows = [powder('Epsom salt 0-0-0', 0.3)];
  expect(standardRows(rows, label('4-3-8').bottle, [])).toMatchObject(rows);
});

test('no standard plan passes the label’s dose in any week', () => {
  const { bottle } = label('1-1-1', { dose: '3' });
  const doses = allSpecies().flatMap(({ standardPlan }) => {
    const rows = standardRows(standardPlan, bottle, []);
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

test.each([
  [1, '3 ml/L'],
  [0.5, '1.5 ml/L'],
  [2, '6 ml/L'],
])('a second feed starts from the standard dose, which an edit by %s scales', (factor, dose) => {
  const [row] = standardRows([POTASH], label('4-3-8', { dose: '1' }).bottle, []);
  expect(doseText(inOwnFeed(scaledRow(row, factor), label('5-5-10').bottle), ENGLISH)).toBe(dose);
});

describe('in the chart of a copy', () => {
  const { standardPlan } = findSpecies('tomato');
  const edited = (ownFeed, edit) => {
    const chart = layOutChart(tableOf(withIds(standardRows(standardPlan, ownFeed, []))));
    return edit(chart, ...chart.lines).rows;
  };
  const inSecondFeed = (rows) =>
    rows
      .map((row) => inOwnFeed(row, label('5-5-10', { name: 'Next' }).bottle))
      .map((row) => `${row.product} ${row.weekFrom}: ${row.dosePerL}`);
  const type = (chart, line, week, dose) =>
    setDose(chart, { line: line.key, section: 'cropWeeks', week }, dose);

  test('doses that a label made equal still stand for their own feeds', () => {
    const rows = edited(label('4-3-8', { dose: '1' }).bottle, (chart, line) =>
      type(chart, line, 23, 0.5),
    );
    expect(inSecondFeed(rows)).toEqual([
      'Next 3: 0.75',
      'Next 5: 1.5',
      'Next 9: 3',
      'Next 23: 1.5',
      'Epsom salt 0-0-0 9: 0.3',
    ]);
  });

  test('a cell that is emptied and typed again is still the standard product', () => {
    const rows = edited(null, (chart, _, potash) =>
      type(layOutChart(type(chart, potash, 9, 0)), potash, 9, 2),
    );
    expect(inSecondFeed(rows)).toContain('Next 9: 6');
  });

  test.each([
    ['copied to', (chart, line) => copyLine(chart, line, 'Iron')],
    ['changed to', (chart, line) => changeLine(chart, line, productPatch(chart.rows, 'Iron'))],
  ])('a product that a line is %s is no standard one', (_, edit) => {
    const rows = edited(null, (chart, __, potash) => edit(chart, potash));
    expect(inSecondFeed(rows)).toContain('Iron 9: 1');
    expect(standardRows(standardPlan, null, [], rows)).toMatchObject(standardPlan);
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
  const merged = { ...label('4-3-8').bottle, formerNames: [BALANCED.product] };
  const [row] = standardRows([BALANCED], null, [merged]);
  expect([row.product, doseText(row, ENGLISH)]).toEqual(['Mine', '2 ml/L']);
});
