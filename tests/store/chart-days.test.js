import * as fc from 'fast-check';
import { emptyGarden, withChanges } from '@/db/garden';
import { createMemoryRepository } from '@/db/memoryRepository';
import { chosenPlan } from '@/redux/selectors/chosenPlan';
import { selectCropDay } from '@/redux/selectors/feeding';
import { choosePlan } from '@/redux/thunks/cropPlans';
import { savePlan } from '@/redux/thunks/plans';
import { carryOnTo, setDose } from '@/rules/plans/chart/cellEdits';
import { firstSpareWeek } from '@/rules/plans/chart/columns';
import { layOutChart, tableOf } from '@/rules/plans/chart/layout';
import { addLine } from '@/rules/plans/chart/lineEdits';
import { addPhase } from '@/rules/plans/chart/sectionEdits';
import { phasesOf, tableWith } from '@/rules/plans/chart/storedPhases';
import { phaseOffers } from '@/rules/plans/planFit';
import { withIds } from '@/rules/plans/planForm';
import { missingPhases } from '@/rules/plans/rowDays';
import { addDays } from '@/utils/days';
import { gardenChanges } from '../browser/support/garden';
import { SEEDED } from '../rules/fixtures';
import { paste } from '../rules/pasted-chart/support';
import { openApp } from '../storage/support/app';

const START = '2026-03-01';
const PRODUCTS = ['Micro', 'Kelp', 'Roots'];
const PHASES = ['Seedling', 'Grow', 'Bloom'];
const GARDEN = withChanges(emptyGarden, gardenChanges({ crops: [{ name: 'Pots', start: START }] }));

// A column spans some weeks, and has a dose or none for each product.
const column = fc.record({
  weeks: fc.constantFrom(1, 1, 2, 5),
  doses: fc.tuple(...PRODUCTS.map(() => fc.constantFrom(0, 0, 0.5, 2, 2, 7))),
});

function numbered(columns) {
  let to = 0;
  return columns.map(({ weeks, doses }) => ({ from: to + 1, to: (to += weeks), doses }));
}

const anyChart = fc
  .tuple(
    fc.array(fc.array(column, { minLength: 1, maxLength: 4 }), { minLength: 1, maxLength: 3 }),
    fc.boolean(),
  )
  .map(([tables, hasPhases]) =>
    tables.slice(0, hasPhases ? undefined : 1).map((columns, index) => ({
      phase: hasPhases ? PHASES[index] : null,
      columns: numbered(columns),
    })),
  )
  .filter((tables) =>
    tables.some(({ columns }) => columns.some(({ doses }) => doses.some(Boolean))),
  );

function pasted(tables) {
  const columns = tables.flatMap(({ phase, columns: own }) =>
    own.map((one) => ({ ...one, phase })),
  );
  const heading = ({ phase, from, to }) =>
    `${phase ?? ''} ${from === to ? `week ${to}` : `weeks ${from}-${to}`}`;
  const lines = [
    ['ml/L', ...columns.map(heading)],
    ...PRODUCTS.map((product, line) => [
      product,
      ...columns.map(({ doses }) => doses[line] || '-'),
    ]),
  ];
  const { rows, phases } = paste(lines.map((cells) => cells.join(', ')).join('\n'));
  return layOutChart(tableWith(withIds(rows), phases));
}

/** As a grower types it: only where a dose changes, and on with "Next" to the last week. */
function typedIn(tables) {
  let chart = layOutChart(tableOf([]));
  const edit = (change, ...how) => (chart = layOutChart(change(chart, ...how)));
  for (const { phase } of tables) if (phase) edit(addPhase, { name: phase, weeks: null });
  PRODUCTS.forEach((product, line) => {
    edit(addLine, { product, unit: 'ml', inTeaspoons: false });
    tables.forEach(({ columns }, index) => {
      const cell = (week) => ({
        line: chart.lines[line].key,
        section: chart.sections[index].key,
        week,
      });
      const lastWeek = columns.at(-1).to;
      columns.forEach(({ from, doses }, at) => {
        if (doses[line] !== (columns[at - 1]?.doses[line] ?? 0))
          edit(setDose, cell(from), doses[line]);
      });
      if (lastWeek >= firstSpareWeek(chart.sections[index])) edit(carryOnTo, cell(lastWeek));
    });
  });
  return chart;
}

/** Each day's doses from the crop's start, and then a week with none. */
const printedDays = (tables) => [
  ...tables.flatMap(({ columns }) =>
    columns.flatMap(({ from, to, doses }) =>
      Array(7 * (to - from + 1)).fill(
        PRODUCTS.flatMap((name, line) => (doses[line] ? `${name} ${doses[line]}` : [])).sort(),
      ),
    ),
  ),
  ...Array(7).fill([]),
];

async function givenDays(chart, dayCount, lengthWhenAsked) {
  const app = await openApp({}, createMemoryRepository(GARDEN));
  const fields = { id: 'plan', name: 'Plan', source: 'custom', sourceSpeciesKey: null };
  await app.dispatch(savePlan({ ...fields, phases: phasesOf(chart) }, chart.rows, []));
  const plan = chosenPlan(app.getState().garden, { planId: 'plan' });
  const [missing] = missingPhases(plan.rows, app.list('phases'));
  const offered = missing && phaseOffers(plan, app.list('phases'), missing)[0].phases;
  const phases = offered?.map(({ name, durationDays }) => ({
    name,
    durationDays: durationDays ?? lengthWhenAsked,
  }));
  await app.dispatch(choosePlan({ cropId: 'Pots', phases }, { planId: 'plan' }));
  return Array.from({ length: dayCount }, (_, day) =>
    selectCropDay(app.getState(), app.get('crops', 'Pots'), addDays(START, day))
      .doses.map(({ product, dosePerL }) => `${product} ${dosePerL}`)
      .sort(),
  );
}

// A pasted chart leaves nothing to ask. A typed phase with no second week is asked about.
test.each([
  ['pasted', pasted, null],
  ['typed', typedIn, 7],
])(
  'any chart that is %s and put on a crop gives each cell’s dose on each of its days',
  (_, enter, asked) =>
    fc.assert(
      fc.asyncProperty(anyChart, async (tables) => {
        const printed = printedDays(tables);
        expect(await givenDays(enter(tables), printed.length, asked)).toEqual(printed);
      }),
      { ...SEEDED, numRuns: 120 },
    ),
);
