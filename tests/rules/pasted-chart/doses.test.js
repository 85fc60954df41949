import { GERMAN } from '../fixtures';
import { brief, lines, paste } from './support';

const GALLON = 3.785411784;
const TEASPOON = 4.92892159375;

const oneCell = (unit, cell) => lines(`${unit}\tWeek 1\tWeek 2`, `Grow\t${cell}\t`, 'Other\t\t1');

test.each([
  ['2.5', 2.5],
  ['2,5', 2.5],
  ['.5', 0.5],
  ['0,125', 0.125],
  ['1.125', 1.125],
  ['1-1/2', 1.5],
  ['1/2', 0.5],
  ['1 1/2', 1.5],
  ['1½', 1.5],
  ['2*', 2],
  ['2ml', 2],
  ['2 mL/L', 2],
  ['0.5-1', 0.5],
  ['1 – 2', 1],
  ['1 to 2', 1],
  ['1 ml - 2 ml', 1],
  ['¼-½', 0.25],
])('the cell “%s” is %s', (cell, dosePerL) => {
  expect(paste(oneCell('ml/L', cell)).rows[0]).toMatchObject({ product: 'Grow', dosePerL });
});

test.each(['', '0', '0,0', '0 ml', '-', '—', 'n/a', 'Flush', 'Water only', '0-1'])(
  'the cell “%s” is no dose',
  (cell) => {
    expect(brief(oneCell('ml/L', cell))).toEqual({ Other: '2: 1 ml/L' });
  },
);

test.each([
  ['ml per litre of water', 2, 'ml', 'litre'],
  ['mL L⁻¹', 2, 'ml', 'litre'],
  ['grams/liter', 2, 'g', 'litre'],
  ['ml/10 L', 0.2, 'ml', 'litre'],
  ['ml pro 100 Liter', 0.02, 'ml', 'litre'],
  ['g per 1,000 L', 0.002, 'g', 'litre'],
  ['ml in a 4.5 litre can', 2 / 4.5, 'ml', 'litre'],
  ['ml (10 L)', 0.2, 'ml', 'litre'],
  ['ml/500 ml', 4, 'ml', 'litre'],
  ['ml per imperial gallon', 2 / 4.54609, 'ml', 'litre'],
  ['ml/gal (UK)', 2 / 4.54609, 'ml', 'litre'],
  ['Rates in mL/Gal', 2 / GALLON, 'ml', 'gallon'],
  ['g/5 US gal', 2 / 5 / GALLON, 'g', 'gallon'],
  ['ml/quart', 8 / GALLON, 'ml', 'gallon'],
  ['fl oz/gal', 15.625, 'ml', 'gallon'],
  ['dry oz/gal', (2 * 28.349523125) / GALLON, 'g', 'gallon'],
  ['teaspoons per gallon', (2 * TEASPOON) / GALLON, 'tsp', 'gallon'],
  ['Tbsp./gal', (6 * TEASPOON) / GALLON, 'tsp', 'gallon'],
])('2 “%s” is converted exactly', (unit, dosePerL, measure, dosesPer) => {
  const plan = paste(oneCell(unit, '2'));
  const [row] = plan.rows;
  expect(row.dosePerL).toBeCloseTo(dosePerL, 10);
  expect([row.inTeaspoons ? 'tsp' : row.unit, plan.dosesPer]).toEqual([measure, dosesPer]);
});

test('a tank’s thousands are read as the device reads them', () => {
  const tank = lines('ml/100 L;Week 1', 'Grow;1.125');
  expect(paste(tank, { marks: GERMAN }).rows[0].dosePerL).toBe(11.25);
  expect(paste(tank).rows[0].dosePerL).toBe(0.01125);
});

describe('the unit', () => {
  const TABLE = ['Product,Week 1', 'Grow,2', 'Epsom salt*,1'];

  test.each([
    ['the title', ['Chilli 2026 ml/gal', ...TABLE]],
    ['a footnote', [...TABLE, 'All amounts are ml per gallon.']],
    ['two places', ['Doses per gallon', 'Product,Week 1', 'Grow (ml),2', 'Epsom salt,1 ml']],
  ])('can come from %s', (_, rows) => {
    expect(brief(lines(...rows))).toEqual({ Grow: '1: 2 ml/gal', 'Epsom salt': '1: 1 ml/gal' });
  });

  test.each(['* in g/L', 'Epsom is in g/L'])(
    'in the footnote “%s” is not taken for all',
    (note) => {
      const text = lines(...TABLE, note);
      expect(brief(text)).toMatchObject({ products: ['Grow'], quotes: [note] });
      expect(brief(text, { answer: 'ml/L' })).toBe('Choose the unit of Epsom salt.');
    },
  );

  test('of a section is not taken for all', () => {
    const text = lines('Product,Week 1', 'Grow,2', 'Powders (g/L)', 'Kelp,1');
    expect(brief(text)).toMatchObject({ products: ['Grow', 'Kelp'], quotes: ['Powders (g/L)'] });
  });

  test.each([
    ['oz/gal', 'dry oz/gal'],
    ['ml/L (tsp/gal)', 'tsp/gal'],
    ['ml/gal\nUK gallons', 'ml/imp gal'],
    ['ml/gal\nAll in ml/L', 'ml/gal'],
  ])('%j is quoted, and “%s” is among the answers', (unit, answer) => {
    const { quotes, answers } = brief(lines(unit, ...TABLE));
    expect(quotes).toEqual(unit.split('\n'));
    expect(answers).toContain(answer);
  });

  test('that no line has after the answer is pointed out', () => {
    const text = lines('ml/L', ',,Extras (ml/10 L)', 'Week,Grow,Roots', '1,2,5');
    expect(paste(text, { answer: 'ml/L' }).remarks[0]).toContain('No line is per 10 L yet');
    expect(paste(text, { answer: 'ml/L', units: { Roots: 'ml/10 L' } }).remarks).toEqual([]);
  });

  test.each([
    'Add 1 ml/L of calcium to rain water',
    'Top up with one tsp per gallon',
    'For ml/L divide by 3.8',
    'Grown in 10 L pots',
  ])('is not taken from the remark “%s”', (note) => {
    expect(brief(lines(...TABLE, note)).products).toEqual(['Grow', 'Epsom salt']);
  });

  test('is asked for only as far as it is missing', () => {
    expect(brief(oneCell('ml', '2')).answers).toEqual(['per L', 'per gal']);
    expect(brief(oneCell('per 10 L', '2')).answers).toEqual(['ml', 'g', 'tsp']);
    expect(brief(oneCell('per 10 L', '2'), { answer: 'g' }).Grow).toBe('1: 0.2 g/L');
  });

  test('can differ between products and cells', () => {
    const text = lines('ml/L,Week 1,Week 2', 'Grow,2,1 tsp', 'Fish (ml/gal),3.785411784,');
    expect(brief(text)).toEqual({ Grow: '1: 2 ml/L, 2: 4.929 ml/L', Fish: '1: 1 ml/L' });
  });
});
