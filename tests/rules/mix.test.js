import { seasonOf } from '@/rules/crops/phases';
import { GALLON_ML } from '@/rules/input/units';
import { doseSize } from '@/rules/plans/doseUnits';
import { feedState, feedWindow } from '@/rules/plans/feedDue';
import { blankFeeding, feedWater } from '@/rules/plans/feedForm';
import { checkLine, feedLines } from '@/rules/plans/feedLines';
import { measuringAdvice } from '@/rules/plans/mix';
import { planOn } from '@/rules/plans/planWeek';
import { cansFor, switchedAll, weekFeed } from '@/rules/plans/weekFeed';
import { HOUR_MS, instantOf } from '@/utils/days';
import { ENGLISH, entry, IMPERIAL, onDay, PLANT, typed, weekly } from './fixtures';

const dose = (dosePerL, more) => ({
  product: 'Grow',
  dosePerL,
  unit: 'ml',
  inTeaspoons: false,
  ...more,
});

describe('an amount too small to measure', () => {
  const quarterSpoon = dose(0.25 * doseSize({ inTeaspoons: true }, 'gallon'), {
    inTeaspoons: true,
  });

  test.each([
    [dose(0.08, { unit: 'g' }), 300, 'litre', ENGLISH, 'A 10 L can takes 0.8 g.'],
    [dose(0.2), 1000, 'litre', IMPERIAL, 'A 128 fl oz can takes 0.757 ml.'],
    [quarterSpoon, 500, 'gallon', ENGLISH, 'A 0.5 gal can takes 0.125 tsp.'],
  ])('gets a can that works', (small, waterMl, per, notation, advice) => {
    const { text, canMl } = measuringAdvice([small], waterMl, per, notation);
    expect(text).toBe(`Too little Grow to measure. ${advice}`);
    expect(measuringAdvice([small], canMl, per, notation)).toBeNull();
  });

  test('gets no can where none is large enough', () => {
    expect(measuringAdvice([dose(0.0001)], GALLON_ML, 'gallon', ENGLISH)).toEqual({
      text: 'Too little Grow to measure.',
    });
  });
});

describe('the week’s feed', () => {
  // Weeks start on Mondays.
  const season = seasonOf('2026-05-04', [{ name: 'Growing', durationDays: 90 }]);

  test.each([
    ['2026-05-22', [[]], 'Feed due'],
    ['2026-05-22', [['2026-05-19']], 'Fed on Tuesday'],
    ['2026-05-22', [['2026-05-19'], ['2026-05-22']], 'Fed today'],
    ['2026-05-22', [['2026-05-19'], ['2026-05-17']], 'Feed due for 1 of 2'],
    ['2026-05-18', [['2026-05-17']], 'Fed on Sunday'],
    ['2026-05-20', [['2026-05-17']], 'Feed due'],
    ['2026-05-22', [['2026-05-23']], 'Feed due'],
  ])('on %s, with plants fed on %j, is "%s"', (today, fedOn, text) => {
    const window = feedWindow(planOn([weekly('Grow', 1, 9)], season, today), today);
    const feedings = fedOn.map((days) => days.map((day) => ({ at: instantOf(day, '10:00') })));
    expect(feedState(window, feedings, today).text).toBe(text);
  });

  const cropFeed = (id, feeds, isDue, dosePerL = 2) => ({
    crop: { id, name: id },
    plan: { feeds },
    isDue,
    doses: [dose(dosePerL)],
  });
  const pour = (cropId, waterMl, archived) => ({
    plant: { id: `${cropId} ${waterMl}`, cropId, archived },
    waterMl,
  });
  const crops = [
    cropFeed('always', 'everyWatering', false),
    cropFeed('due', 'weekly', true),
    cropFeed('fed', 'weekly', false),
  ];
  const pours = [
    pour('always', 300),
    pour('always', 500),
    pour('always', null),
    pour('always', 900, true),
    pour('due', 100),
    pour('fed', 200),
    pour('bare', 700),
  ];
  const amounts = (switches) =>
    weekFeed(crops, pours, switches).feedings.map(({ amount }) => amount);

  test('goes by each plant’s own water, unasked only where the plan feeds at every watering', () => {
    expect(amounts({})).toEqual([0.6, 1]);
  });

  test('when switched on, leaves out a crop that has had it, unless that is the only one', () => {
    expect(amounts(switchedAll(crops, true))).toEqual([0.6, 1, 0.2]);
    expect(amounts(switchedAll(crops, false))).toEqual([]);
    expect(switchedAll([crops[2]], true)).toEqual({ fed: true });
  });

  test('is mixed in one can for crops with the same doses', () => {
    const cans = cansFor(weekFeed(crops, pours, { due: true }).crops);
    expect(cans).toMatchObject([{ names: 'always and due', waterMl: 900 }]);
  });

  test('is refused past the limit of one feeding', () => {
    expect(
      weekFeed([cropFeed('a', 'everyWatering', true, 1000)], [pour('a', 5001)], {}).error,
    ).toMatch(/too much Grow/);
  });
});

describe('the nutrient log', () => {
  const [line] = feedLines([dose(1.1)], blankFeeding(null));

  test('fills in the dose times the water, while no amount is typed', () => {
    expect(checkLine(line, 3000, ENGLISH)).toMatchObject({
      draft: { text: '3.3' },
      feed: { product: 'Grow', amount: 3.3, unit: 'ml' },
    });
    expect(checkLine({ ...line, typed: typed('2 ml') }, 3000, ENGLISH).feed.amount).toBe(2);
    expect(checkLine({ ...line, typed: typed(' ') }, 3000, ENGLISH).feed.amount).toBe(3.3);
  });

  test('stores teaspoons as millilitres, and words their limit in teaspoons', () => {
    const spoons = (text) =>
      checkLine({ ...line, inTeaspoons: true, typed: typed(text) }, null, ENGLISH);
    expect(spoons('1/2').feed.amount).toBeCloseTo(2.4645, 4);
    expect(spoons('1100').error).toMatch(/at most 1,014/);
  });

  test('refuses a missing amount, and a worked-out one past the limit', () => {
    expect(checkLine(line, null, ENGLISH)).toMatchObject({
      feed: undefined,
      error: 'Enter a number.',
    });
    expect(checkLine({ ...line, dosePerL: 1000 }, 6000, ENGLISH)).toMatchObject({
      feed: undefined,
      error: 'Enter more than 0 and at most 5,000.',
    });
  });

  test('takes the water of the last hour, but not an older one or a weighing', () => {
    const waterOf = (entries, at) =>
      feedWater(blankFeeding(null), [{ plant: PLANT, entries }], at, ENGLISH).rows[0].waterMl;
    expect(waterOf([entry(0, null, 300), entry(0.01, null, 50)], onDay(0) + HOUR_MS)).toBe(350);
    expect(waterOf([entry(0, null, 300)], onDay(0) + HOUR_MS + 1)).toBeNull();
    expect(waterOf([entry(0, 850)], onDay(0))).toBeNull();
  });
});
