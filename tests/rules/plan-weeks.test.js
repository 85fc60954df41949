import * as fc from 'fast-check';
import { findSpecies } from '@/db/guide';
import { growthStartFor, growthStartOn, springIn } from '@/rules/crops/growthStart';
import { withLastPhaseLonger, withPhaseStarted } from '@/rules/crops/phaseMoves';
import { positionOn, progressText, seasonOf } from '@/rules/crops/phases';
import { upcomingEvents } from '@/rules/crops/timeline';
import { doseText } from '@/rules/plans/doseUnits';
import { dosesOn } from '@/rules/plans/dosing';
import { lostPhases, phaseOffers } from '@/rules/plans/planFit';
import { planOn, scheduleFeedings, stageText, weekText } from '@/rules/plans/planWeek';
import { doseDays, unusedRows, unusedRowsText } from '@/rules/plans/rowDays';
import { weekOneChoices } from '@/rules/plans/weekOne';
import { addDays } from '@/utils/days';
import { ENGLISH, inPhase, SEEDED, weekly } from './fixtures';
import { samplePlan } from './samplePlan';

const phases = (lengths) =>
  Object.entries(lengths).map(([name, durationDays]) => ({ name, durationDays }));
const fromMarch = (lengths) => seasonOf('2026-03-01', phases(lengths));
const CHART = samplePlan('gallons.md');
const GALLONS = CHART.rows;

describe('weeks of a phase', () => {
  test.each([
    [28, '2026-03-29', 'Bloom week 1', '6 ml/gal'],
    [42, '2026-03-29', 'Grow week 5', '7 ml/gal'],
    [42, '2026-04-12', 'Bloom week 1', '6 ml/gal'],
  ])('with %i days of Grow, %s is %s', (Grow, day, week, base) => {
    const planned = planOn(GALLONS, fromMarch({ Grow, Bloom: 63 }), day);
    expect(weekText(planned.week)).toBe(week);
    expect(doseText(planned.doses[0], ENGLISH, 'gallon')).toBe(base);
  });

  test('6 ml a gallon is stored per litre', () => {
    const [base] = dosesOn(GALLONS, fromMarch({ Grow: 28, Bloom: 63 }), '2026-03-29');
    expect(base.dosePerL).toBeCloseTo(1.585, 3);
  });

  test('a long Bloom stays on its empty last week', () => {
    expect(planOn(GALLONS, fromMarch({ Grow: 28, Bloom: 77 }), '2026-06-05')).toMatchObject({
      doses: [],
      note: 'The plan ended in week 8 of Bloom',
      canRepeat: false,
    });
  });

  test.each([
    ['2026-04-12', [42, 63]],
    ['2026-03-02', [1, 63]],
    ['2026-03-01', undefined],
    ['2026-03-29', undefined],
    ['2027-03-02', undefined],
  ])('starting Bloom on %s gives the lengths %j', (today, lengths) => {
    const moved = withPhaseStarted(fromMarch({ Grow: 28, Bloom: 63 }), 1, today);
    expect(moved?.map((phase) => phase.durationDays)).toEqual(lengths);
  });

  test('a phase that starts again has its own length, however often it was drawn out', () => {
    const moves = [
      [2, '2026-04-01'],
      [2, '2026-04-08'],
      [1, '2026-04-02'],
    ];
    const season = moves.reduce(
      (last, move) => seasonOf('2026-03-01', withPhaseStarted(last, ...move)),
      fromMarch({ Seedling: 14, Veg: 7, Bloom: 63 }),
    );
    expect(season.phases.map((phase) => phase.durationDays)).toEqual([32, 7, 63]);
  });

  test('a last phase goes on from where it is, for at most 365 days', () => {
    const season = fromMarch({ Grow: 28, Bloom: 14 });
    const longer = seasonOf('2026-03-01', withLastPhaseLonger(season, '2026-04-15', 1));
    expect(longer.phases[1]).toMatchObject({ startDate: '2026-03-29', endDate: '2026-04-21' });
    expect(withLastPhaseLonger(season, '2027-03-25', 1)).toBeNull();
  });
});

describe('a perennial', () => {
  const rows = findSpecies('monstera').standardPlan;
  const season = seasonOf('2026-06-01', phases({ Growing: 90 }), '03-01');

  test.each([
    ['2026-06-01', 14],
    ['2027-03-01', 1],
    ['2027-05-10', 11],
  ])('on %s is fed as in week %i', (day, number) => {
    expect(planOn(rows, season, day)).toMatchObject({ week: { number }, doses: [{ unit: 'g' }] });
  });

  test.each(['2026-11-25', '2027-02-28', '2028-02-29'])('rests on %s', (day) => {
    expect(planOn(rows, season, day)).toMatchObject({ doses: [], note: 'Resting until 1 March' });
  });

  test('gets nothing before its start, counts phases from it, and never finishes', () => {
    expect(dosesOn(rows, season, '2026-05-31')).toEqual([]);
    expect(positionOn(season, '2026-06-08')).toEqual({
      week: 15,
      phaseName: 'Growing',
      phaseWeek: 2,
    });
    expect(progressText(season, '2027-05-10')).toBe('Week 11 of its year');
    const { week } = planOn(rows, season, '2027-05-10');
    expect(stageText(season, '2027-05-10', week)).toBe('Week 11');
    const titles = upcomingEvents(season, rows, '2026-06-01').map(({ title }) => title);
    expect(titles).not.toContain('Crop is finished');
  });

  test('has next spring’s feedings ahead of it in winter', () => {
    expect(scheduleFeedings(rows, season, '2026-11-25')[0].day).toBe('2027-03-01');
  });

  test('starts half a year later if it grows in winter, and never on a missing day', () => {
    expect(['03-01', '09-01', '08-31'].map((day) => growthStartFor('autumn', day))).toEqual([
      '09-01',
      '03-01',
      '02-28',
    ]);
    expect(growthStartOn('2028-02-29')).toBe('03-01');
  });
});

test.each([
  ['AU', '09-01'],
  ['BR', '09-01'],
  ['DE', '03-01'],
  [null, '03-01'],
])('in the region %s, growth is offered from %s', (region, spring) => {
  expect(springIn(region)).toBe(spring);
});

test.each([
  ['an annual on a chart', null, {}, [null]],
  ['a perennial on a chart', '03-01', {}, ['06-10', '03-01', null]],
  ['a perennial on no plan', '03-01', { hasRows: false }, ['03-01']],
  ['an annual on a winter grower’s copy', null, { growth: 'autumn' }, ['09-01']],
  ['a perennial on a copy with another day', '06-01', { growth: 'spring' }, ['03-01', '06-01']],
  ['a day picked with the copy', '06-01', { growth: 'spring', growthStart: '04-01' }, ['04-01']],
])('week 1 of %s', (_, growthStart, plan, days) => {
  const crop = { startDate: '2026-01-05', growthStart };
  const choices = weekOneChoices(crop, { hasRows: true, ...plan }, '03-01', '2026-06-10');
  expect(choices.map((choice) => choice.growthStart)).toEqual(days);
});

describe('a day with no dose', () => {
  const season = seasonOf('2025-12-23', phases({ Veg: 18, Flowering: 60 }));
  const flowering = [inPhase('Bloom', 'Flowering', 2)];

  test('names a dose that starts later in its week', () => {
    expect(planOn(flowering, season, '2026-01-07')).toMatchObject({
      doses: [],
      note: 'From 10 Jan:',
      coming: [{ product: 'Bloom', dosePerL: 2 }],
    });
  });

  test.each([
    ['Not started', flowering, '2025-12-22'],
    [
      'Plain water only. The next feed is on 13 Jan.',
      [weekly('A', 1, 2), weekly('A', 4, 4)],
      '2026-01-07',
    ],
    ['From 20 Jan:', [inPhase('A', 'Veg'), weekly('A', 5, 5)], '2026-01-11'],
    ['The plan ended in week 30', [weekly('A', 1, 30)], '2026-12-01'],
    ['This crop has no phase Fruiting', [inPhase('A', 'Fruiting')], '2026-01-07'],
    ['The plan has no doses yet', [], '2026-01-07'],
  ])('says "%s"', (note, rows, day) => {
    expect(planOn(rows, season, day).note).toBe(note);
  });
});

describe('a row that can never apply', () => {
  const season = fromMarch({ Grow: 21, Bloom: 63 });

  test.each([
    [weekly('A', 1, 2, 1, { phaseName: 'bloom' }), 'This crop is in Bloom in weeks 4–12'],
    [{ ...inPhase('A', 'Grow'), weekFrom: 4 }, 'This crop is in Grow for only 21 days'],
    [inPhase('A', 'Flush'), 'This crop has no phase Flush'],
  ])('is given its reason', (row, reason) => {
    expect(unusedRows([weekly('B', 60, 60), row], season)).toEqual([{ row, reason }]);
  });

  test('is named once for all of its products', () => {
    expect(unusedRowsText(GALLONS, season)).toBe(
      'This crop is in Grow for only 21 days, so it misses doses of Base, Leaf and Flower (Grow, weeks 4+).',
    );
  });

  test('is one that no day gives, and the next dose is the one that a walk finds', () => {
    const name = fc.constantFrom('A', 'B', 'C');
    const anyRow = fc
      .record({
        period: fc.constantFrom('cropWeeks', 'phaseWeeks'),
        phaseName: fc.option(name),
        from: fc.integer({ min: 1, max: 56 }),
        more: fc.option(fc.nat(6)),
      })
      .filter(
        ({ period, phaseName, more }) => phaseName || (period === 'cropWeeks' && more !== null),
      )
      .map(({ from, more, ...kind }) =>
        weekly('X', from, more === null ? null : from + more, 1, kind),
      );
    const anySeason = fc
      .tuple(
        fc.array(fc.record({ name, durationDays: fc.integer({ min: 1, max: 200 }) }), {
          minLength: 1,
          maxLength: 3,
        }),
        fc.constantFrom(null, '03-01', '09-01'),
      )
      .map((parts) => seasonOf('2027-06-01', ...parts));
    const days = Array.from({ length: 1100 }, (_, index) => addDays('2027-06-01', index));
    fc.assert(
      fc.property(anyRow, anySeason, fc.nat(400), (row, crop, skipped) => {
        const isDosed = (day) => dosesOn([row], crop, day).length > 0;
        const today = days[skipped];
        expect(unusedRows([row], crop)).toHaveLength(days.some(isDosed) ? 0 : 1);
        expect(doseDays([row], crop, today).firstFrom(today)).toBe(
          days.slice(skipped).find(isDosed),
        );
      }),
      { ...SEEDED, numRuns: 80 },
    );
  });
});

describe('a crop that lacks a phase', () => {
  test('can take all of a chart’s phases if it has only one of its own', () => {
    expect(phaseOffers(CHART, phases({ Growing: 90 }), 'Grow')[0]).toEqual({
      label: 'Use the plan’s phases: Grow (28 days) and Bloom (63 days)',
      phases: phases({ Grow: 28, Bloom: 63 }),
    });
  });

  test('gets no length that the plan does not give', () => {
    const plan = {
      ...CHART,
      phases: [
        { name: 'Grow', weeks: 1 },
        { name: 'Bloom', weeks: null },
      ],
    };
    expect(phaseOffers(plan, phases({ Growing: 90 }), 'Grow')[0]).toEqual({
      label: 'Use the plan’s phases: Grow (7 days) and Bloom',
      phases: phases({ Grow: 7, Bloom: null }),
    });
  });

  test('as a perennial, takes them from the plan’s week 1', () => {
    const [offer] = phaseOffers(CHART, phases({ Growing: 90 }), 'Grow', 400);
    expect(offer.phases.map(({ durationDays }) => durationDays)).toEqual([365, 35, 28, 63]);
  });

  test('can add it in the chart’s order, or rename one that the plan does not use', () => {
    expect(phaseOffers(CHART, phases({ Seed: 7, bloom: 50 }), 'Grow')).toEqual([
      { label: 'Add phase Grow (28 days)', phases: phases({ Seed: 7, Grow: 28, bloom: 50 }) },
      { label: 'Rename Seed to Grow', phases: phases({ Grow: 7, bloom: 50 }) },
    ]);
  });

  test('after a rename, can have the plan follow, but not merge two of its phases', () => {
    const named = (...names) => names.map((name, id) => ({ id, name }));
    const offers = (...after) =>
      lostPhases(CHART, named('Grow', 'Bloom'), named(...after), []).offers;
    expect(offers('Grow', 'Fruit ')).toMatchObject([{ rename: { from: 'Bloom', to: 'Fruit' } }]);
    expect(offers('Grow', 'grow')).toEqual([]);
    expect(offers('Grow', 'BLOOM')).toEqual([]);
  });
});
