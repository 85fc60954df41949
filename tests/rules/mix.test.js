import { GALLON_ML } from '@/rules/input/units';
import { doseSize } from '@/rules/plans/doseUnits';
import { blankFeeding, feedWater } from '@/rules/plans/feedForm';
import { checkLine, feedLines } from '@/rules/plans/feedLines';
import { measuringAdvice } from '@/rules/plans/mix';
import { HOUR_MS } from '@/utils/days';
import { ENGLISH, entry, IMPERIAL, onDay, PLANT, typed } from './fixtures';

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
    [dose(0.2), 1000, 'litre', IMPERIAL, 'A 128 fl oz can takes 0.76 ml.'],
    [quarterSpoon, 500, 'gallon', ENGLISH, 'A 0.5 gal can takes 0.13 tsp.'],
  ])('gets a can that works', (small, waterMl, per, notation, advice) => {
    const { text, canMl } = measuringAdvice([small], waterMl, per, notation);
    expect(text).toBe(`Too little Grow to measure exactly. ${advice}`);
    expect(measuringAdvice([small], canMl, per, notation)).toBeNull();
  });

  test('gets no can where none is large enough', () => {
    expect(measuringAdvice([dose(0.0001)], GALLON_ML, 'gallon', ENGLISH)).toEqual({
      text: 'Too little Grow to measure exactly.',
    });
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

  test('offers the nearest watering within an hour, but not an older one or a weighing', () => {
    const waterOf = (entries, at) =>
      feedWater(blankFeeding(null), [{ plant: PLANT, entries }], at, ENGLISH)[0].waterMl;
    expect(waterOf([entry(0, null, 300), entry(0.01, null, 50)], onDay(0) + HOUR_MS)).toBe(50);
    expect(waterOf([entry(0, null, 300)], onDay(0) + HOUR_MS + 1)).toBeNull();
    expect(waterOf([entry(0, 850)], onDay(0))).toBeNull();
  });
});
