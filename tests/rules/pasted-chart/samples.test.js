import { seasonOf } from '@/rules/crops/phases';
import { doseText } from '@/rules/plans/doseUnits';
import { dosesIn, dosesOn, phaseNamesIn } from '@/rules/plans/dosing';
import { ENGLISH, GERMAN } from '../fixtures';
import { brief, paste, sampleChart } from './support';

const [ORGANIC, GALLONS, SPREADSHEET] = ['organic.tsv', 'gallons.md', 'spreadsheet.csv'].map(
  sampleChart,
);

const shown = (doses, per) =>
  doses.map((dose) => `${dose.product} ${doseText(dose, ENGLISH, per)}`);
const productsOf = ({ rows }) => [...new Set(rows.map((row) => row.product))];

test('a tab-separated chart gives six products in ml/L by crop week', () => {
  const plan = paste(ORGANIC);
  expect(productsOf(plan)).toEqual(['Roots', 'Grow', 'Bloom', 'Booster', 'Tonic', 'Cal-mag']);
  expect(plan).toMatchObject({ dosesPer: 'litre', leftOut: [], remarks: [], title: undefined });
  expect(plan.rows.every((row) => row.period === 'cropWeeks' && !row.phaseName)).toBe(true);
  expect(shown(dosesIn(plan.rows, { week: 5 }))).toEqual([
    'Grow 3 ml/L',
    'Bloom 2 ml/L',
    'Booster 1 ml/L',
    'Tonic 3 ml/L',
    'Cal-mag 0.3 ml/L',
  ]);
  expect(shown(dosesIn(plan.rows, { week: 11 }))).toEqual(['Cal-mag 0.8 ml/L']);
  expect(dosesIn(plan.rows, { week: 12 })).toEqual([]);
});

describe('a Markdown chart in gallons', () => {
  const plan = paste(GALLONS);
  function on(day, grow, bloom) {
    const phases = [
      { name: 'Grow', durationDays: grow },
      { name: 'Bloom', durationDays: bloom },
    ];
    return dosesOn(plan.rows, seasonOf('2026-03-01', phases), day);
  }

  test('gives three products by weeks of two phases, without its stages and EC', () => {
    expect(productsOf(plan)).toEqual(['Base', 'Leaf', 'Flower']);
    expect(phaseNamesIn(plan.rows)).toEqual(['Grow', 'Bloom']);
    expect(plan).toMatchObject({
      dosesPer: 'gallon',
      title: 'Three-part feed, medium strength',
      leftOut: ['Stage'],
      unticked: ['EC (mS/cm)'],
    });
    expect(shown(on('2026-04-12', 28, 63), 'gallon')).toEqual([
      'Base 5 ml/gal',
      'Leaf 5 ml/gal',
      'Flower 7.5 ml/gal',
    ]);
  });

  test('joins equal weeks, and leaves open only a last week that feeds', () => {
    expect(brief(GALLONS).Base).toBe(
      'Grow 1: 2 ml/gal, Grow 2: 4 ml/gal, Grow 3: 5.5 ml/gal, Grow 4+: 7 ml/gal, ' +
        'Bloom 1-2: 6 ml/gal, Bloom 3-5: 5 ml/gal, Bloom 6-7: 4 ml/gal, Bloom 8: 2.5 ml/gal',
    );
  });

  test('follows a crop whose phases run long', () => {
    expect(on('2026-03-29', 28, 63)[0].dosePerL).toBeCloseTo(1.585032314, 9);
    expect(shown(on('2026-03-29', 42, 63), 'gallon')[0]).toBe('Base 7 ml/gal');
    expect(shown(on('2026-04-12', 42, 63), 'gallon')[0]).toBe('Base 6 ml/gal');
    expect(on('2026-06-05', 28, 77)).toEqual([]);
  });
});

describe('a spreadsheet with decimal commas', () => {
  test('asks for the unit of the two products that have none', () => {
    expect(paste(SPREADSHEET)).toEqual({
      asked: {
        products: ['Seaweed; liquid', 'Tomato feed'],
        quotes: [],
        answers: ['ml/L', 'g/L', 'tsp/L', 'ml/gal', 'g/gal', 'tsp/gal'],
      },
    });
  });

  test('leaves out its title and pH, and takes a range at its lower end', () => {
    const plan = paste(SPREADSHEET, { answer: 'ml/L' });
    expect(productsOf(plan)).toEqual(['Seaweed; liquid', 'Tomato feed', 'Epsom salt']);
    expect(shown(dosesIn(plan.rows, { week: 4 }))).toEqual([
      'Seaweed; liquid 1.5 ml/L',
      'Tomato feed 0.5 ml/L',
    ]);
    expect(plan).toMatchObject({ leftOut: [], unticked: ['pH'] });
    expect(plan.remarks).toEqual(['A range takes its lower end: 0,5-1.']);
  });

  test('keeps Epsom salt in g/L whatever the answer', () => {
    const { rows } = paste(SPREADSHEET, { answer: 'tsp/gal' });
    expect(rows.at(-1)).toMatchObject({
      product: 'Epsom salt',
      dosePerL: 0.25,
      unit: 'g',
      inTeaspoons: false,
    });
  });
});

test.each([
  ['a byte-order mark', (text) => `\ufeff${text}`],
  ['Windows line ends', (text) => text.replace(/\r?\n/g, '\r\n')],
  ['old Mac line ends', (text) => text.replace(/\r?\n/g, '\r')],
  ['an empty line after each', (text) => text.replace(/\n/g, '\n \n')],
  ['no-break spaces', (text) => text.replace(/ /g, '\u00a0')],
  ['zero-width spaces', (text) => text.replace(/5/g, '5\u200b')],
  ['long dashes', (text) => text.replace(/(?<=[\d\s])-(?=[\d\s])/g, '–')],
  ['full-width signs', (text) => text.replace(/\(/g, '（').replace(/\)/g, '）')],
  ['a code fence', (text) => `\`\`\`csv\n${text}\`\`\`\n`],
])('%s changes no dose', (_, change) => {
  for (const text of [ORGANIC, GALLONS, SPREADSHEET]) {
    expect(paste(change(text), { answer: 'ml/L' }).rows).toEqual(
      paste(text, { answer: 'ml/L' }).rows,
    );
  }
});

test('a chart with the other decimal mark is read too', () => {
  for (const text of [ORGANIC, SPREADSHEET]) {
    const { rows } = paste(text, { answer: 'ml/L' });
    expect(rows[0].dosePerL).toBeLessThan(5);
    expect(paste(text, { answer: 'ml/L', marks: GERMAN }).rows).toEqual(rows);
  }
});
