import { productTotals, readDayRange, waterTotal } from '@/rules/crops/statistics';
import { instantOf } from '@/utils/days';
import { entry, onDay } from './fixtures';

const RANGE = readDayRange('2026-06-01', '2026-06-07').value;

test('waterings add up, and a weighing adds nothing', () => {
  expect(waterTotal([entry(0, 850, 300), entry(1, 1000), entry(2, null, 200)], RANGE)).toBe(500);
  expect(waterTotal([], RANGE)).toBe(0);
});

test('both end days count in full', () => {
  const [start, end] = [instantOf('2026-06-01'), instantOf('2026-06-08')];
  const entries = [start - 1, start, end - 1, end].map((at, index) => ({
    at,
    waterMl: 10 ** index,
  }));
  expect(waterTotal(entries, RANGE)).toBe(110);
});

test('a range must be two real days in order', () => {
  expect(readDayRange('2026-06-02', '2026-06-01')).toEqual({
    error: 'The first day is after the last.',
  });
  expect(readDayRange('2026-06-01', '')).toEqual({ error: 'Enter a full date from 1970 to 2199.' });
});

test('each product has one total for each unit, over all plants', () => {
  const fed = (day, productId, amount, unit = 'ml') => ({
    at: onDay(day),
    products: [{ productId, amount, unit }],
  });
  const byPlant = [
    [fed(0, 'grow', 0.1), fed(1, 'grow', 2, 'g'), fed(9, 'grow', 50)],
    [fed(0, 'grow', 0.2), fed(3, 'iron', 1)],
  ];
  expect(productTotals(byPlant, RANGE)).toMatchObject([
    { productId: 'grow', unit: 'ml', amount: 0.3 },
    { productId: 'grow', unit: 'g', amount: 2 },
    { productId: 'iron', unit: 'ml', amount: 1 },
  ]);
});
