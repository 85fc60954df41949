import * as fc from 'fast-check';
import { unparse } from 'papaparse';
import { dosesIn } from '@/rules/plans/dosing';
import { SEEDED } from '../fixtures';
import { paste, sampleChart } from './support';

const PER_LITRE = {
  'ml/L': 1,
  'g per 10 L': 0.1,
  'ml/gal': 1 / 3.785411784,
  'tsp/gal': 4.92892159375 / 3.785411784,
};
const PRODUCTS = ['Grow', 'Bloom', 'Kelp, dried', 'Fish; raw', 'PK 13/14', 'pH Down', '20-20-20'];

const amount = fc.oneof(
  fc.integer({ min: 0, max: 4 }),
  fc.integer({ min: 1, max: 9999 }).map((n) => n / 100),
);
const column = fc.record({
  length: fc.integer({ min: 1, max: 3 }),
  amounts: fc.array(amount, { minLength: PRODUCTS.length, maxLength: PRODUCTS.length }),
});
const charts = fc.record({
  products: fc.shuffledSubarray(PRODUCTS, { minLength: 1 }),
  names: fc.shuffledSubarray(['Veg', 'Bloom', 'Outdoors'], { minLength: 3 }),
  phases: fc.array(fc.array(column, { minLength: 1, maxLength: 6 }), {
    minLength: 1,
    maxLength: 3,
  }),
  unit: fc.constantFrom(...Object.keys(PER_LITRE)),
  unitIn: fc.constantFrom('title', 'name', 'cell', 'footnote'),
  weekWord: fc.constantFrom('', 'Week ', 'wk'),
  none: fc.constantFrom('', '-', '0'),
  decimal: fc.constantFrom('.', ','),
  delimiter: fc.constantFrom('\t', ',', ';', '|'),
  isDown: fc.boolean(),
});

const columnsOf = ({ phases, names }) =>
  phases.flatMap((columns, phase) => {
    let to = 0;
    return columns.map(({ length, amounts }, index) => ({
      amounts,
      phaseName: phases.length > 1 ? names[phase] : undefined,
      from: to + 1,
      to: (to += length),
      isLast: index === columns.length - 1,
    }));
  });

function print(chart) {
  const { products, unit, unitIn, weekWord, none, decimal, delimiter, isDown } = chart;
  const columns = columnsOf(chart);
  const unitAt = (place) => (unitIn === place ? ` ${unit}` : '');
  const dose = (value) => (value ? String(value).replace('.', decimal) + unitAt('cell') : none);
  const across = [
    ['', ...columns.map(({ phaseName = '', from }) => (from === 1 ? phaseName : ''))],
    ['Week', ...columns.map(({ from, to }) => weekWord + (from === to ? from : `${from}-${to}`))],
    ...products.map((name, at) => [
      name + unitAt('name'),
      ...columns.map(({ amounts }) => dose(amounts[at])),
    ]),
  ];
  const table = isDown ? across[0].map((_, at) => across.map((row) => row[at])) : across;
  const text =
    delimiter === '|'
      ? table.map((row) => `| ${row.join(' | ')} |`).join('\n')
      : unparse(table, { delimiter });
  return `My chart${unitAt('title')}\n\n${text}\nShake well.${unitAt('footnote')}`;
}

test('a chart printed in any layout is read back dose for dose', () => {
  fc.assert(
    fc.property(charts, (chart) => {
      const { products, unit } = chart;
      const columns = columnsOf(chart);
      fc.pre(columns.some(({ amounts }) => products.some((_, at) => amounts[at])));
      const { rows, error, asked } = paste(print(chart), {
        parts: chart.phases.map(() => (chart.phases[1] ? { counts: 'phase' } : {})),
      });
      expect(error ?? asked).toBeUndefined();
      for (const { amounts, phaseName, from, to, isLast } of columns) {
        for (let week = from; week <= to + Number(isLast); week++) {
          const doses = dosesIn(rows, { week, phaseName, phaseWeek: week });
          const hasEnded = week > to && !phaseName;
          const expected = products.flatMap((name, at) =>
            amounts[at] && !hasEnded
              ? [[name, expect.closeTo(amounts[at] * PER_LITRE[unit], 9)]]
              : [],
          );
          expect(Object.fromEntries(doses.map((dose) => [dose.product, dose.dosePerL]))).toEqual(
            Object.fromEntries(expected),
          );
        }
      }
    }),
    SEEDED,
  );
});

test('any half-edited text gives sound rows or a message', () => {
  const texts = fc.oneof(
    charts.map(print),
    fc.constantFrom('organic.tsv', 'gallons.md', 'spreadsheet.csv').map(sampleChart),
  );
  const typed = fc.constantFrom(
    '',
    '\n',
    '\t',
    ',',
    ';',
    '|',
    '"',
    '-',
    '1',
    '0',
    '+',
    'Week',
    'Bloom',
    ' g',
  );
  const edits = fc.array(fc.tuple(fc.nat(999), fc.nat(60), typed), { minLength: 1, maxLength: 6 });
  const edit = (text, [place, cut, put]) => {
    const at = place % (text.length + 1);
    return text.slice(0, at) + put + text.slice(at + cut);
  };
  const isSound = ({ product, dosePerL, weekFrom, weekTo, phaseName }) =>
    product !== '' &&
    dosePerL > 0 &&
    dosePerL <= 1000 &&
    weekFrom >= 1 &&
    (weekTo === null ? phaseName !== null : weekTo >= weekFrom);
  fc.assert(
    fc.property(texts, edits, (text, steps) => {
      const edited = steps.reduce(edit, text);
      const { rows, error } = paste(edited, { answer: paste(edited).asked?.answers[0] });
      expect(error ? /\.$/.test(error) : rows.length > 0 && rows.every(isSound)).toBe(true);
    }),
    SEEDED,
  );
});
