import { seedGarden, SIZES } from '@/bench/gardens';
import { emptyGarden, put, withChanges } from '@/db/garden';
import { FORMAT_VERSION } from '@/db/migrations';
import { gardenFrom, replacementChanges } from '@/db/wholeGarden';
import { LIMITS } from '@/rules/input/limits';
import { HOUR_MS } from '@/utils/days';
import { OPEN, recordsOf, restartApp } from './support/app';
import { entry, NOW, openSample } from './support/sample';

let app, records;
beforeEach(async () => {
  app = await openSample('web');
  records = app.records();
});

function refusedWith(collection, fields) {
  const [first, ...rest] = records[collection];
  const changed = { ...records, [collection]: [{ ...first, ...fields }, ...rest] };
  return gardenFrom(FORMAT_VERSION, changed, NOW).refused;
}

test.each([
  ['waterings', { at: 1e30 }],
  ['waterings', { at: -1e15 }],
  ['waterings', { at: '5' }],
  ['waterings', { waterMl: -300 }],
  ['waterings', { weightBeforeG: 1e300 }],
  ['waterings', { note: undefined }],
  ['waterings', { plantId: '__proto__' }],
  ['feedings', { products: [] }],
  ['feedings', { products: [{ productId: 'grow', amount: -1, unit: 'ml', inTeaspoons: false }] }],
  ['photos', { takenAt: 8.64e15 }],
  ['crops', { startDate: '2026-13-01' }],
  ['crops', { startDate: '2026-02-31' }],
  ['crops', { startDate: '2100-02-29' }],
  ['crops', { startDate: '0099-01-01' }],
  ['crops', { startDate: '9999-12-31' }],
  ['crops', { growthStart: '02-29' }],
  ['phases', { durationDays: 1e30 }],
  ['phases', { durationDays: 0 }],
  ['phases', { durationDays: 1.5 }],
  ['plants', { rhythm: 1e30 }],
  ['plants', { stillMoistAt: 1e30 }],
  ['planRows', { weekTo: 1e9 }],
  ['planRows', { weekFrom: -1e9 }],
  ['planRows', { dosePerL: -1 }],
])('%s refuses %j', (collection, fields) => {
  expect(refusedWith(collection, fields)).toBe(1);
});

test.each([
  ['waterings', { at: Date.parse(LIMITS.firstDay) - 14 * HOUR_MS }],
  ['waterings', { at: Date.parse(LIMITS.lastDay) + 36 * HOUR_MS }],
  ['waterings', { weightAfterG: LIMITS.weightG + LIMITS.waterMl }],
  ['crops', { startDate: LIMITS.firstDay }],
  ['crops', { startDate: LIMITS.lastDay }],
  ['crops', { startDate: '2028-02-29' }],
  ['phases', { durationDays: LIMITS.phaseDays }],
  ['plants', { rhythm: LIMITS.rhythmDays }],
  ['planRows', { weekTo: LIMITS.weeks, dosePerL: 1e-12 }],
  ['settings', { canMl: LIMITS.mixMl }],
])('%s takes all that a form can give: %j', (collection, fields) => {
  expect(refusedWith(collection, fields)).toBe(0);
});

test('a record that lacks an optional field gets its default, and keeps an unknown one', () => {
  const { archived, ...older } = { ...records.plants[0], colour: 'green' };
  const { garden } = gardenFrom(FORMAT_VERSION, { plants: [older] }, NOW);
  expect(recordsOf(garden).plants).toEqual([{ ...older, archived }]);
  expect(older).not.toHaveProperty('archived');
});

test('a garden of 100,000 entries replaces another in one commit', async () => {
  const plain = recordsOf(withChanges(emptyGarden, seedGarden(SIZES.huge, 1, NOW)));
  const { garden, refused } = gardenFrom(FORMAT_VERSION, plain, NOW);
  await app.repository.commit((present) => replacementChanges(present, garden));
  const later = await restartApp(app);
  expect([refused, later.startup()]).toEqual([0, OPEN]);
  expect(JSON.stringify(later.records()) === JSON.stringify(plain)).toBe(true);
});

test('a replacement writes only what differs', () => {
  const added = entry('new', 'sage', 1);
  const plain = JSON.parse(
    JSON.stringify({ ...records, waterings: [...records.waterings, added] }),
  );
  const { garden } = gardenFrom(FORMAT_VERSION, plain, NOW);
  expect(replacementChanges(app.getState().garden, garden)).toEqual([put('waterings', added)]);
});
