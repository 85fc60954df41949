import { setDose } from '@/rules/plans/chart/cellEdits';
import { columnLabel, columnsOf, nextCell, sectionTitle } from '@/rules/plans/chart/columns';
import { cellOf, layOutChart, tableOf } from '@/rules/plans/chart/layout';
import { addLine, copyLine } from '@/rules/plans/chart/lineEdits';
import {
  addPhase,
  moveEarlier,
  namePhase,
  removeSection,
  splitColumn,
} from '@/rules/plans/chart/sectionEdits';
import { periodText } from '@/rules/plans/dosing';
import { inPhase, weekly } from './fixtures';

const chartOf = (rows, ...edits) =>
  edits.reduce((chart, edit) => layOutChart(edit(chart)), layOutChart(tableOf(rows)));
const planned = (chart) => columnsOf(chart.sections).filter((column) => !column.isSpare);
const head = (chart) => planned(chart).map(columnLabel).join(' ');
const body = (chart) =>
  chart.lines.map((line) =>
    [
      line.product,
      ...planned(chart).map((one) => cellOf(line, one.section, one.weekFrom).dosePerL),
    ].join(' '),
  );
const rowTexts = ({ rows }) =>
  rows.map((row) => `${row.product} ${periodText(row)}: ${row.dosePerL}`);

const cell = (chart, product, week, phaseName = null) => ({
  line: chart.lines.find((one) => one.product === product).key,
  section: chart.sections.find((one) => one.phaseName === phaseName).key,
  week,
});
const line = (product) => (chart) => addLine(chart, { product, unit: 'ml', inTeaspoons: false });
const phase = (name) => (chart) => addPhase(chart, name);
const type =
  (dose, ...place) =>
  (chart) =>
    setDose(chart, cell(chart, ...place), dose);

describe('columns', () => {
  test('join the weeks in which nothing changes', () => {
    const chart = chartOf([weekly('Grow', 3, 20, 2), weekly('Bloom', 21, 52, 3)]);
    expect([head(chart), ...body(chart)]).toEqual(['1–2 3–20 21–52', 'Grow 0 2 0', 'Bloom 0 0 3']);
  });

  test('of a phase end in one that runs on, which is empty where every row has an end', () => {
    const chart = chartOf([inPhase('A', 'Grow'), { ...inPhase('A', 'Bloom', 2), weekTo: 8 }]);
    expect([head(chart), ...body(chart)]).toEqual(['1+ 1–8 9+', 'A 1 2 0']);
  });

  test('are split with no change to the rows, so that one week can differ', () => {
    const rows = [weekly('Grow', 1, 3, 2)];
    const split = (chart) => splitColumn(chart, planned(chart)[0]);
    expect(chartOf(rows, split).rows).toBe(rows);
    expect(body(chartOf(rows, split, type(0, 'Grow', 2)))).toEqual(['Grow 2 0 2']);
  });

  test('offer weeks after the cursor, but none after week 1,043', () => {
    const lastWeek = (weekTo, week) => {
      const chart = chartOf([weekly('Grow', 1, weekTo)]);
      return columnsOf(chart.sections, cell(chart, 'Grow', week)).at(-1).weekTo;
    };
    expect([lastWeek(4, 20), lastWeek(1042, 1043)]).toEqual([50, 1043]);
  });
});

describe('a newly added line', () => {
  test('carries a dose on until another, or 0', () => {
    const chart = chartOf([], line('A'), type(2, 'A', 2), type(3, 'A', 5), type(0, 'A', 7));
    expect(body(chart)).toEqual(['A 0 2 2 2 3 3 0']);
    expect(rowTexts(chart)).toEqual(['A Weeks 2–4: 2', 'A Weeks 5–6: 3']);
  });

  test('follows a corrected or emptied cell up to the next typed one', () => {
    const typed = [line('A'), type(1, 'A', 1), type(2, 'A', 3), type(3, 'A', 5)];
    expect(body(chartOf([], ...typed, type(9, 'A', 1)))).toEqual(['A 9 9 2 2 3']);
    expect(body(chartOf([], ...typed, type(null, 'A', 3)))).toEqual(['A 1 1 1 1 3']);
  });

  test('grows with the chart, while a stored line stays', () => {
    const edits = [line('A'), type(2, 'A', 1), line('B'), type(3, 'B', 3)];
    expect(body(chartOf([weekly('Old', 1, 1)], ...edits))).toEqual([
      'Old 1 0 0',
      'A 2 2 2',
      'B 0 0 3',
    ]);
  });

  test('carries into the next phase, but not from crop weeks into a phase', () => {
    const rows = [weekly('Old', 1, 1), inPhase('Old', 'Grow'), inPhase('Old', 'Bloom')];
    expect(body(chartOf(rows, line('A'), type(2, 'A', 1)))[1]).toBe('A 2 0 0');
    expect(body(chartOf(rows, line('A'), type(2, 'A', 1, 'Grow')))[1]).toBe('A 0 2 2');
  });
});

describe('phases', () => {
  const twoPhases = [phase('Grow'), phase('Bloom'), line('A'), line('B')];
  const titles = ({ rows }) => chartOf(rows).sections.map(sectionTitle);

  test('reopen in the chart’s order, whichever was typed first', () => {
    const typed = [...twoPhases, type(1, 'A', 1, 'Bloom'), type(2, 'B', 1, 'Grow')];
    expect(titles(chartOf([], ...typed))).toEqual(['Grow', 'Bloom']);
    const swap = (chart) => moveEarlier(chart, chart.sections[1]);
    expect(titles(chartOf([], ...typed, swap))).toEqual(['Bloom', 'Grow']);
    const remove = (chart) => removeSection(chart, chart.sections[0]);
    expect(titles(chartOf([], ...typed, remove))).toEqual(['Bloom']);
  });

  test('keep their last column, even with the dose of the week before', () => {
    const chart = chartOf(
      [],
      phase('Grow'),
      line('A'),
      type(2, 'A', 1, 'Grow'),
      type(2, 'A', 4, 'Grow'),
    );
    expect(rowTexts(chart)).toEqual(['A Grow, weeks 1–3: 2', 'A Grow, weeks 4+: 2']);
  });

  test('can be made of weeks that are already typed', () => {
    const name = (chart) => namePhase(chart, chart.sections[0], 'Veg');
    const typed = [line('A'), type(1, 'A', 1), type(2, 'A', 3), name, type(5, 'A', 1, 'Veg')];
    expect(rowTexts(chartOf([], ...typed))).toEqual(['A Veg, weeks 1–2: 5', 'A Veg, weeks 3+: 2']);
  });

  test('grow under "Next" in their first line, and are passed through in later ones', () => {
    const chart = chartOf([], ...twoPhases, type(1, 'A', 1, 'Grow'));
    const next = (product) =>
      nextCell(chart, columnsOf(chart.sections), cell(chart, product, 1, 'Grow'));
    expect([next('A'), next('B')]).toEqual([
      cell(chart, 'A', 2, 'Grow'),
      cell(chart, 'B', 1, 'Bloom'),
    ]);
  });
});

test('a copied line replaces the other product’s doses, and is then its own', () => {
  const rows = [weekly('A', 1, 1, 1), weekly('A', 2, 2, 2), weekly('B', 1, 2, 9)];
  const copy = (chart) => copyLine(chart, chart.lines[0], 'B');
  const chart = chartOf(rows, copy, type(5, 'B', 1));
  expect(body(chart)).toEqual(['A 1 2', 'B 5 2']);
  expect(new Set(chart.rows.map(({ id }) => id)).size).toBe(4);
});
