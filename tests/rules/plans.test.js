import { seasonOf } from '@/rules/crops/phases';
import { adaptationText, scaleDoses, shiftWeeks } from '@/rules/plans/planAdapt';
import { copyName, doseRowOf, editRow, nextRow, rowFieldText } from '@/rules/plans/planForm';
import { planWarnings } from '@/rules/plans/planWarnings';
import { ENGLISH, GERMAN, inPhase, weekly } from './fixtures';

const LITRES = { ...ENGLISH, per: 'litre' };
const GALLONS = { ...ENGLISH, per: 'gallon' };

describe('a plan row', () => {
  const grow = weekly('Grow', 1, 4);

  test('keeps the dose that was not touched, however its field rounds it', () => {
    const row = inPhase('Bloom', 'Flowering', 1 / 3);
    const edited = editRow(row, { typed: { weekFrom: '2' } }, { ...GERMAN, per: 'gallon' });
    expect(doseRowOf(edited)).toEqual(doseRowOf({ ...row, weekFrom: 2 }));
  });

  test('2 tsp/gal is stored as 2.604 ml/L, and reopens as 2', () => {
    const stored = doseRowOf(
      editRow(grow, { inTeaspoons: true, typed: { dosePerL: '2 tsp' } }, GALLONS),
    );
    expect(stored.dosePerL).toBeCloseTo(2.6041667, 6);
    expect(rowFieldText(stored, 'dosePerL', GALLONS)).toBe('2');
  });

  test.each([
    ['product', 'Choose a product.', { product: '' }],
    ['product', 'Use at most 80 characters.', { product: 'a'.repeat(1e6) }],
    ['phaseName', 'Enter a name.', { phaseName: '' }],
    ['dosePerL', 'Enter how much goes in a gallon.', { typed: { dosePerL: ' ' } }],
    ['dosePerL', 'Enter more than 0 and at most 3,785.', { typed: { dosePerL: '0' } }],
    ['dosePerL', 'Enter more than 0 and at most 3,785.', { typed: { dosePerL: '3786' } }],
    ['weekFrom', 'Enter a whole number from 1 to 1,043.', { typed: { weekFrom: '1.5' } }],
    ['weekTo', 'The last week is before the first.', { typed: { weekFrom: '5' } }],
    ['weekTo', 'Enter a number.', { typed: { weekTo: '' } }],
  ])('is refused at %s: %s', (field, error, patch) => {
    expect(editRow(grow, patch, GALLONS).errors).toEqual({ [field]: error });
  });

  test('of a phase runs to its end while it has no last week', () => {
    const ending = editRow(inPhase('Bloom', 'Flowering'), { typed: { weekTo: '2' } }, LITRES);
    expect(ending).toMatchObject({ period: 'phaseWeeks', weekTo: 2, errors: undefined });
    expect(editRow(ending, { typed: { weekTo: '' } }, LITRES)).toMatchObject({
      weekTo: null,
      errors: undefined,
    });
  });

  test('a new one starts the week after the last of its kind ends', () => {
    function next(period, ...rows) {
      const { phaseName, weekFrom, weekTo } = nextRow(rows, { id: 'new', period }, LITRES);
      return [phaseName, weekFrom, weekTo];
    }
    const flowering = inPhase('Bloom', 'Flowering');
    expect(next('cropWeeks')).toEqual([null, 1, 4]);
    expect(next('cropWeeks', weekly('Grow', 3, 5), flowering)).toEqual([null, 6, 8]);
    expect(next('cropWeeks', weekly('Grow', 1, 1043))).toEqual([null, 1043, 1043]);
    expect(next('phaseWeeks', flowering)).toEqual(['', 1, null]);
    expect(next('phaseWeeks', { ...flowering, weekTo: 2 })).toEqual(['Flowering', 3, null]);
  });
});

describe('warnings', () => {
  const warnings = (rows, crops = []) => Object.fromEntries(planWarnings(rows, crops).byRow);

  test('point out an overlap on both rows', () => {
    const rows = [
      weekly('Grow', 1, 4),
      weekly('GROW', 4, 6),
      weekly('Grow', 7, 8),
      weekly('Iron', 1, 8),
    ];
    expect(warnings(rows)).toEqual({
      'Grow 1': 'Overlaps another row of this product (Weeks 4–6): the doses add up.',
      'GROW 4': 'Overlaps another row of this product (Weeks 1–4): the doses add up.',
    });
    expect(planWarnings(rows, []).summary).toEqual(['Rows of Grow overlap: the doses add up.']);
  });

  test('find every row under a long one', () => {
    const rows = [
      weekly('Grow', 7, 8),
      weekly('Grow', 1, 9),
      weekly('Grow', 2, 3),
      weekly('Grow', 10, 11),
    ];
    expect(Object.keys(warnings(rows)).sort()).toEqual(['Grow 1', 'Grow 2', 'Grow 7']);
  });

  test('do not claim that millilitres and grams add up', () => {
    expect(warnings([weekly('Grow', 1, 4), weekly('Grow', 4, 4, 1, { unit: 'g' })])['Grow 1']).toBe(
      'Overlaps another row of this product (Week 4): both doses are given.',
    );
  });

  test('a phase can overlap any crop weeks, but not another phase', () => {
    const seedling = { ...inPhase('Grow', 'Seedling'), weekTo: 2 };
    expect(warnings([seedling, inPhase('Grow', 'Flowering')])).toEqual({});
    expect(warnings([seedling, weekly('Grow', 5, 6)])['Grow Seedling']).toMatch(/^May overlap/);
  });

  test('name the attached crops on which a row never applies', () => {
    const crop = (name, phase) => ({
      name,
      season: seasonOf('2026-03-01', [{ name: phase, durationDays: 30 }]),
    });
    const crops = [crop('Herbs', 'Growing'), crop('Roses', 'flowering')];
    const text = 'Herbs has no phase Flowering, so this row is not used there.';
    expect(warnings([inPhase('Bloom', 'Flowering'), inPhase('Iron', 'Flowering')], crops)).toEqual({
      'Bloom Flowering': text,
      'Iron Flowering': text,
    });
  });
});

describe('adapting a plan', () => {
  const rows = [weekly('Grow', 2, 4, 1.1), inPhase('Bloom', 'Flowering', 200)];

  test('scales every dose without noise', () => {
    const doses = (percent) => scaleDoses(rows, percent, LITRES).value.map((row) => row.dosePerL);
    expect([doses(50), doses(300), doses(500)]).toEqual([
      [0.55, 100],
      [3.3, 600],
      [5.5, 1000],
    ]);
    expect(scaleDoses(rows, 501, LITRES).error).toBe('That would take a dose above 1,000 ml/L.');
  });

  test('shifts weekly rows and leaves phase rows', () => {
    const weeks = (by) =>
      shiftWeeks(rows, by, ENGLISH).value.flatMap((row) => [row.weekFrom, row.weekTo]);
    expect([weeks(2), weeks(-1)]).toEqual([
      [4, 6, 1, null],
      [1, 3, 1, null],
    ]);
    expect(shiftWeeks(rows, -2, ENGLISH).error).toBe('That would start a row before week 1.');
    expect(shiftWeeks(rows, 1040, ENGLISH).error).toBe('That would end a row after week 1,043.');
  });

  test('shows its result in fields that were typed in', () => {
    const typed = editRow(rows[0], { typed: { dosePerL: '3', weekTo: '5' } }, LITRES);
    expect(rowFieldText(scaleDoses([typed], 50, LITRES).value[0], 'dosePerL', LITRES)).toBe('1.5');
    expect(rowFieldText(shiftWeeks([typed], 1, LITRES).value[0], 'weekTo', LITRES)).toBe('6');
  });

  test('waits for rows that cannot be read', () => {
    const broken = [editRow(rows[0], { typed: { dosePerL: 'x' } }, LITRES)];
    expect(scaleDoses(broken, 50, LITRES)).toEqual({ error: 'Fix the marked rows first.' });
    expect(shiftWeeks(broken, 1, ENGLISH)).toEqual({ error: 'Fix the marked rows first.' });
  });

  test.each([
    ['Doses scaled to 25%', [{ percent: 50 }, { percent: 50 }]],
    ['Doses scaled to 50%, shifted 1 week later', [{ weeks: 2 }, { percent: 50 }, { weeks: -1 }]],
    ['Strength and weeks as before', [{ percent: 50 }, { percent: 200 }]],
    [
      'Reset, shifted 2 weeks earlier',
      [{ percent: 50 }, { label: 'reset', startsAnew: true }, { weeks: -2 }],
    ],
  ])('reports all steps together: %s', (text, steps) => {
    expect(adaptationText(steps, ENGLISH)).toBe(text);
  });
});

test.each([
  ['X', ['X'], 'X (copy)'],
  ['X', ['X', 'x (COPY)'], 'X (copy 2)'],
  ['X (copy)', ['X (copy)', 'X (copy 2)'], 'X (copy 3)'],
  ['🌱'.repeat(80), [], `${'🌱'.repeat(73)} (copy)`],
  [`${'a'.repeat(72)} tomato`, [], `${'a'.repeat(72)} (copy)`],
])('copy name case %#', (name, taken, copy) => {
  expect(
    copyName(
      name,
      taken.map((other) => ({ name: other })),
    ),
  ).toBe(copy);
});
