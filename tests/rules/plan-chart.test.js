import { carryOnTo, setDose } from '@/rules/plans/chart/cellEdits';
import { columnLabel, columnsOf, nextCell, sectionTitle } from '@/rules/plans/chart/columns';
import { cellOf, layOutChart, tableOf } from '@/rules/plans/chart/layout';
import { addLine, copyLine } from '@/rules/plans/chart/lineEdits';
import {
  addPhase,
  moveEarlier,
  lengthOf,
  removeSection,
  setPhase,
  splitColumn,
} from '@/rules/plans/chart/sectionEdits';
import { phasesOf, tableWith, withRowEdited } from '@/rules/plans/chart/storedPhases';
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
const phase =
  (name, weeks = null) =>
  (chart) =>
    addPhase(chart, { name, weeks });
const goOnTo =
  (...place) =>
  (chart) =>
    carryOnTo(chart, cell(chart, ...place));
const lengths = (table) => phasesOf(table).map(({ name, weeks }) => `${name} ${weeks}`);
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
    expect(body(chart)).toEqual(['A 0 2 2 2 3 3']);
    expect(rowTexts(chart)).toEqual(['A Weeks 2–4: 2', 'A Weeks 5–6: 3']);
  });

  test('follows a corrected or emptied cell up to the next typed one', () => {
    const typed = [line('A'), type(1, 'A', 1), type(2, 'A', 3), type(3, 'A', 5)];
    expect(body(chartOf([], ...typed, type(9, 'A', 1)))).toEqual(['A 9 9 2 2 3']);
    expect(body(chartOf([], ...typed, type(null, 'A', 3)))).toEqual(['A 1 1 1 1 3']);
  });

  test('goes on to the week that "Next" reaches', () => {
    const chart = chartOf([], line('A'), type(2, 'A', 1), type(5, 'A', 4), goOnTo('A', 8));
    expect(rowTexts(chart)).toEqual(['A Weeks 1–3: 2', 'A Weeks 4–8: 5']);
  });

  test('stays ended after its 0', () => {
    const ended = [line('A'), type(2, 'A', 1), type(0, 'A', 2), goOnTo('A', 4)];
    expect(body(chartOf([], ...ended, type(3, 'A', 4)))).toEqual(['A 2 0 0 3']);
  });

  test.each([0, 3])('gains no week when %i is typed further on in another line', (dose) => {
    const edits = [line('A'), type(2, 'A', 1), type(4, 'A', 4), line('B'), type(1, 'B', 1)];
    const chart = chartOf([], ...edits, type(dose, 'B', 5), type(9, 'A', 4));
    expect(rowTexts(chart).slice(0, 3)).toEqual([
      'A Weeks 1–3: 2',
      'A Week 4: 9',
      'B Weeks 1–4: 1',
    ]);
  });

  test('never carries into another phase', () => {
    const grow = [1, 2, 3, 4].map((week) => type(week, 'A', week, 'Grow'));
    const chart = chartOf(
      [],
      phase('Grow'),
      line('A'),
      ...grow,
      phase('Bloom'),
      type(9, 'A', 4, 'Grow'),
    );
    expect(body(chart)).toEqual(['A 1 2 3 9 0']);
  });
});

describe('phases', () => {
  const twoPhases = [phase('Grow'), phase('Bloom'), line('A'), line('B')];
  const titles = (chart) =>
    layOutChart(tableWith(chart.rows, phasesOf(chart))).sections.map(sectionTitle);

  test('reopen in the chart’s order, whichever was typed first', () => {
    const typed = [...twoPhases, type(1, 'A', 1, 'Bloom'), type(2, 'B', 1, 'Grow')];
    expect(titles(chartOf([], ...typed))).toEqual(['Grow', 'Bloom']);
    const swap = (chart) => moveEarlier(chart, chart.sections[1]);
    expect(titles(chartOf([], ...typed, swap))).toEqual(['Bloom', 'Grow']);
    const remove = (chart) => removeSection(chart, chart.sections[0]);
    expect(titles(chartOf([], ...typed, remove))).toEqual(['Bloom']);
  });

  const grow = (dose, product, week) => type(dose, product, week, 'Grow');

  test.each([
    ['one dose throughout', [], null],
    ['a dose in week 4', [grow(2, 'A', 4)], 4],
    ['"Next" up to week 8', [grow(5, 'A', 4), goOnTo('A', 8, 'Grow')], 8],
    ['two weeks of plain water', [grow(0, 'A', 3), grow(0, 'A', 4)], 4],
    ['a 0 that ends only one line', [grow(3, 'A', 4), grow(1, 'B', 1), grow(0, 'B', 5)], 4],
  ])('typed with %s get their length', (_, edits, weeks) => {
    const chart = chartOf([], ...twoPhases, grow(2, 'A', 1), ...edits);
    expect(lengths(chart)).toEqual([`Grow ${weeks}`, 'Bloom null']);
  });

  test.each([8, null])('that are stored with a length of %s keep it through an edit', (weeks) => {
    const stored = () => tableWith([inPhase('A', 'Grow')], [{ name: 'Grow', weeks }]);
    expect(lengths(chartOf([], stored, grow(5, 'A', 3)))).toEqual([`Grow ${weeks}`]);
  });

  test.each([
    ['Veg', ['Veg 4', 'Bloom 8']],
    ['bloom', ['Bloom 8']],
  ])('follow their only row to the name %s', (phaseName, expected) => {
    const rows = [inPhase('A', 'Grow'), inPhase('A', 'Bloom')];
    const table = tableWith(rows, [
      { name: 'Grow', weeks: 4 },
      { name: 'Bloom', weeks: 8 },
    ]);
    expect(lengths(withRowEdited(table, rows[0], { ...rows[0], phaseName }))).toEqual(expected);
  });

  test('can be made of weeks that are already typed', () => {
    const name = (chart) =>
      setPhase(chart, chart.sections[0], { name: 'Veg', weeks: lengthOf(chart.sections[0]) });
    const typed = [line('A'), type(1, 'A', 1), type(2, 'A', 3), name, type(5, 'A', 1, 'Veg')];
    expect(rowTexts(chartOf([], ...typed))).toEqual(['A Veg, weeks 1–2: 5', 'A Veg, weeks 3+: 2']);
    expect(lengths(chartOf([], ...typed))).toEqual(['Veg 3']);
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
