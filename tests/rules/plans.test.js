import { layOutFeedChart } from '@/rules/plans/feedChart';
import { scaleDoses, shiftWeeks } from '@/rules/plans/planAdapt';
import {
  checkRow,
  copyName,
  nextPhaseRow,
  nextWeeklyRow,
  rowDraft,
  weeksDraft,
} from '@/rules/plans/planForm';
import { rowWarnings } from '@/rules/plans/planWarnings';
import { ENGLISH, GERMAN, inPhase, typed, weekly } from './fixtures';

const drafts = (...rows) => rows.map((row) => rowDraft(row, row.id, ENGLISH));
const rowsOf = ({ value }) => value.map((draft) => checkRow(draft, ENGLISH).row);

describe('a plan row', () => {
  test.each([weekly('Grow', 2, 2, 1.125), inPhase('Bloom', 'Flowering', 1 / 3)])(
    '$id reopens unchanged',
    (row) => {
      expect(checkRow(rowDraft(row, row.id, GERMAN), GERMAN).row).toEqual(row);
    },
  );

  test.each([
    ['product', 'Choose a product.', { product: ' ' }],
    ['product', 'Use at most 80 characters.', { product: 'a'.repeat(1e6) }],
    ['phaseName', 'Enter a name.', { phaseName: '' }],
    ['dosePerL', 'Enter more than 0 and at most 1,000.', { dose: typed('0') }],
    ['weekFrom', 'Enter a whole number from 1 to 1,043.', { weeks: weeksDraft(1.5, 4) }],
    ['weekTo', 'The last week is before the first.', { weeks: weeksDraft(5, 4) }],
  ])('is refused at %s: %s', (field, error, change) => {
    const { fields, row } = checkRow({ ...drafts(weekly('Grow', 1, 4))[0], ...change }, ENGLISH);
    expect([fields[field].error, row]).toEqual([error, undefined]);
  });

  test('a new one starts the week after the last one ends', () => {
    const next = (...rows) => nextWeeklyRow(drafts(...rows), 'new', ENGLISH);
    expect(next().weeks).toEqual(weeksDraft(1, 4));
    expect(next(weekly('Grow', 3, 5))).toMatchObject({
      product: 'Grow',
      weeks: weeksDraft(6, 8),
      dose: { text: '' },
    });
    expect(next(weekly('Grow', 1, 2), inPhase('Bloom', 'Flowering')).weeks).toEqual(
      weeksDraft(3, 4),
    );
    expect(next(weekly('Grow', 1, 1043)).weeks).toEqual(weeksDraft(1043, 1043));
    expect(nextPhaseRow([], 'new')).toMatchObject({ phaseName: '', weeks: null });
  });
});

describe('warnings', () => {
  const warnings = (rows, crops = []) => Object.fromEntries(rowWarnings(rows, crops));

  test('point out an overlap on both rows', () => {
    expect(
      warnings([
        weekly('Grow', 1, 4),
        weekly('GROW', 4, 6),
        weekly('Grow', 7, 8),
        weekly('Iron', 1, 8),
      ]),
    ).toEqual({
      'Grow 1': 'Overlaps another row of this product (Weeks 4–6): the doses add up.',
      'GROW 4': 'Overlaps another row of this product (Weeks 1–4): the doses add up.',
    });
  });

  test('do not claim that millilitres and grams add up', () => {
    expect(warnings([weekly('Grow', 1, 4), weekly('Grow', 4, 4, 1, { unit: 'g' })])['Grow 1']).toBe(
      'Overlaps another row of this product (Week 4): both doses are given.',
    );
  });

  test('a phase can overlap weeks, but not another phase', () => {
    expect(warnings([inPhase('Grow', 'Seedling'), inPhase('Grow', 'Flowering')])).toEqual({});
    expect(Object.keys(warnings([inPhase('Grow', 'Seedling'), weekly('Grow', 1, 2)]))).toEqual([
      'Grow Seedling',
      'Grow 1',
    ]);
  });

  test('name the attached crops that lack a phase', () => {
    const crop = (name, phase) => ({ name, season: { phases: [{ name: phase }] } });
    expect(
      warnings(
        [inPhase('Bloom', 'Flowering')],
        [crop('Herbs', 'Growing'), crop('Roses', 'flowering')],
      ),
    ).toEqual({
      'Bloom Flowering': 'No phase named “Flowering” in Herbs, so this row is not used there.',
    });
  });
});

describe('adapting a plan', () => {
  const rows = drafts(weekly('Grow', 2, 4, 1.1), inPhase('Bloom', 'Flowering', 200));

  test('scales every dose without noise', () => {
    const doses = (percent) =>
      rowsOf(scaleDoses(rows, percent, ENGLISH)).map((row) => row.dosePerL);
    expect([doses(50), doses(300), doses(500)]).toEqual([
      [0.55, 100],
      [3.3, 600],
      [5.5, 1000],
    ]);
    expect(scaleDoses(rows, 501, ENGLISH)).toEqual({
      error: 'That would take a dose above 1,000.',
    });
  });

  test('shifts weekly rows and leaves phase rows', () => {
    const weeks = (by) =>
      rowsOf(shiftWeeks(rows, by, ENGLISH)).flatMap((row) => [row.weekFrom, row.weekTo]);
    expect([weeks(2), weeks(-1)]).toEqual([
      [4, 6, 1, null],
      [1, 3, 1, null],
    ]);
    expect(shiftWeeks(rows, -2, ENGLISH)).toEqual({
      error: 'That would start a row before week 1.',
    });
    expect(shiftWeeks(rows, 1040, ENGLISH)).toEqual({
      error: 'That would end a row after week 1,043.',
    });
  });

  test('waits for rows that cannot be read', () => {
    const broken = [{ ...rows[0], dose: typed('x'), weeks: weeksDraft(4, 2) }];
    expect(scaleDoses(broken, 50, ENGLISH)).toEqual({ error: 'Fix the marked rows first.' });
    expect(shiftWeeks(broken, 1, ENGLISH)).toEqual({ error: 'Fix the marked rows first.' });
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

describe('the feed chart', () => {
  function chart(rows, crops = []) {
    const { columns, products } = layOutFeedChart(rows, crops);
    return {
      columns: columns.map(({ label, isCurrent }) => (isCurrent ? `${label} now` : label)),
      lanes: products.flatMap(({ name, lanes }) =>
        lanes.map(
          (bars) => `${name} ${bars.map(({ column, span }) => `${column}+${span}`).join(' ')}`,
        ),
      ),
    };
  }

  test('is empty with no rows', () => {
    expect(chart([], [{ week: 1 }])).toEqual({ columns: [], lanes: [] });
  });

  test('gives each of four weeks a column', () => {
    expect(chart([weekly('Grow', 2, 4)], [{ week: 3 }])).toEqual({
      columns: ['Wk 1', 'Wk 2', 'Wk 3 now', 'Wk 4'],
      lanes: ['Grow 1+3'],
    });
  });

  test('joins the weeks of a year in which nothing changes', () => {
    expect(
      chart(
        [weekly('Grow', 1, 20), weekly('Bloom', 21, 52)],
        [{ week: 30 }, { week: 0 }, { week: 60 }],
      ),
    ).toEqual({
      columns: ['Wk 1–20', 'Wk 21–29', 'Wk 30 now', 'Wk 31–52'],
      lanes: ['Grow 0+1', 'Bloom 1+3'],
    });
  });

  test('puts overlapping rows of a product on separate lanes', () => {
    expect(chart([weekly('Grow', 3, 4), weekly('grow', 1, 2), weekly('Grow', 2, 3)]).lanes).toEqual(
      ['Grow 0+2 2+2', 'Grow 1+2'],
    );
  });

  test('gives phase rows phase columns', () => {
    const rows = [
      weekly('Grow', 1, 1),
      inPhase('Bloom', 'Flowering'),
      inPhase('Iron', 'flowering'),
    ];
    expect(chart(rows, [{ week: 9, phaseName: 'FLOWERING' }])).toEqual({
      columns: ['Wk 1', 'Flowering now'],
      lanes: ['Grow 0+1', 'Bloom 1+1', 'Iron 1+1'],
    });
  });
});
