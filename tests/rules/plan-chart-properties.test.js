import * as fc from 'fast-check';
import { emptyGarden, recordsIn, withChanges } from '@/db/garden';
import { planChanges } from '@/redux/changes/plans';
import { setDose } from '@/rules/plans/chart/cellEdits';
import { cellIn, columnsOf } from '@/rules/plans/chart/columns';
import { cellOf, layOutChart, tableOf } from '@/rules/plans/chart/layout';
import { doseKey, dosesIn, isActive } from '@/rules/plans/dosing';
import { SEEDED } from './fixtures';

const WEEKS = [1, 2, 3, 4, 5, 6, 1042, 1043];
const week = fc.constantFrom(...WEEKS);

const storedRow = fc
  .tuple(
    fc.constantFrom('Grow', 'GROW', 'Iron'),
    fc.constantFrom(['ml', false], ['ml', true], ['g', false]),
    fc.constantFrom(
      ['cropWeeks', null],
      ['cropWeeks', 'Bloom'],
      ['phaseWeeks', 'bloom'],
      ['phaseWeeks', 'Veg'],
    ),
    fc.tuple(week, week, fc.boolean()),
    fc.constantFrom(0.1, 0.2, 1 / 3, 2),
  )
  .map(([product, [unit, inTeaspoons], [period, phaseName], [a, b, runsOn], dosePerL]) => ({
    ...{ product, unit, inTeaspoons, period, phaseName, dosePerL },
    weekFrom: Math.min(a, b),
    weekTo: runsOn && period === 'phaseWeeks' ? null : Math.max(a, b),
  }));
const storedRows = fc.array(storedRow, { minLength: 1, maxLength: 14, size: 'max' });

/** Every kind of day that a crop can have, as far as these rows can tell days apart. */
const DAYS = [...WEEKS, 7, 8, 11, 12].flatMap((cropWeek) => [
  { week: cropWeek },
  ...['Veg', 'Bloom'].flatMap((phaseName) =>
    [1, 2, 3, 4, 5, 6, 7, 8, 12].map((phaseWeek) => ({ week: cropWeek, phaseName, phaseWeek })),
  ),
]);
const RUNS = { ...SEEDED, numRuns: 150 };

function saved(rows) {
  const plan = { id: 'plan', name: 'Plan', source: 'custom', sourceSpeciesKey: null };
  return recordsIn(
    withChanges(emptyGarden, planChanges(emptyGarden, plan, rows)),
    'planRows',
    'plan',
  );
}

function totalsText(doses) {
  const totals = {};
  for (const dose of doses) totals[doseKey(dose)] = (totals[doseKey(dose)] ?? 0) + dose.dosePerL;
  return Object.entries(totals)
    .filter(([, total]) => Math.abs(total) > 1e-9)
    .map(([key, total]) => `${key} ${total.toFixed(9)}`)
    .sort()
    .join();
}

const onEveryDay = (dosesOn) => DAYS.map((day) => totalsText(dosesOn(day)));
const shownIn = (line, column) => cellOf(line, column.section, column.weekFrom).dosePerL;

test('the chart shows the dose of every day, and saving it changes none', () => {
  fc.assert(
    fc.property(storedRows, (rows) => {
      const chart = layOutChart(tableOf(rows));
      const columns = columnsOf(chart.sections).filter((column) => !column.isSpare);
      const shownOn = (day) =>
        columns
          .filter((column) => isActive(column, day))
          .flatMap((column) =>
            chart.lines.map((line) => ({ ...line, dosePerL: shownIn(line, column) })),
          );
      const before = onEveryDay((day) => dosesIn(rows, day));
      const after = saved(chart.rows);
      expect(onEveryDay(shownOn)).toEqual(before);
      expect(onEveryDay((day) => dosesIn(after, day))).toEqual(before);
    }),
    RUNS,
  );
});

test('typing in a cell changes its product in its weeks, and nothing else', () => {
  fc.assert(
    fc.property(
      storedRows,
      fc.nat(),
      fc.nat(),
      fc.constantFrom(0, 0.2, 7),
      (rows, down, along, dose) => {
        const chart = layOutChart(tableOf(rows));
        const columns = columnsOf(chart.sections);
        const line = chart.lines[down % chart.lines.length];
        const column = columns[along % columns.length];
        const after = saved(setDose(chart, cellIn(line.key, column), dose).rows);
        const difference = { ...line, dosePerL: dose - shownIn(line, column) };
        expect(onEveryDay((day) => dosesIn(after, day))).toEqual(
          onEveryDay((day) => [
            ...dosesIn(rows, day),
            ...(isActive(column, day) ? [difference] : []),
          ]),
        );
        expect(
          after.filter((row) => row.dosePerL <= 0 || row.weekFrom > (row.weekTo ?? 1043)),
        ).toEqual([]);
      },
    ),
    RUNS,
  );
});
