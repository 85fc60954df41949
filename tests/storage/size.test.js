import { seedGarden, SIZES } from '@/bench/gardens';
import { put } from '@/db/garden';
import { indexText } from '@/db/paged/format';
import { selectWaterings } from '@/redux/selectors/records';
import { deleteCrop } from '@/redux/thunks/crops';
import { OPEN, openApp, pageKeys, restartApp } from './support/app';
import { bytesOf, createDevice } from './support/device';
import { entry, LONG_NOTE, NOW, openSample, water } from './support/sample';

const KB = 1024;
// What the config plugin raises the Android database to.
const capacity = 512 * KB * KB;

const largestValue = (app) =>
  Math.max(...[...app.device.onDisk().values].map((pair) => bytesOf([pair])));

/** To the store or to the second copy, whichever is more. */
async function bytesWritten(app, thunk) {
  app.device.bytesWritten = app.device.bytesCopied = 0;
  await app.dispatch(thunk);
  return Math.max(app.device.bytesWritten, app.device.bytesCopied);
}

test('100,000 entries are saved and all read back, and one more writes little', async () => {
  const changes = seedGarden(SIZES.huge, 1, NOW);
  const app = await openApp(createDevice('android', { capacity }));
  await app.repository.commit(() => changes);

  const later = await restartApp(app);
  const read = later.list('waterings');
  const given = changes.filter(({ collection }) => collection === 'waterings');
  expect([later.startup(), read.length]).toEqual([OPEN, 100_000]);
  expect(JSON.stringify(read) === JSON.stringify(given.map(({ record }) => record))).toBe(true);
  expect(largestValue(later)).toBeLessThanOrEqual(512 * KB);

  const { id } = later.list('plants')[0];
  for (let count = 0; count < 12; count++) {
    const save = water(later, id, 100, { note: LONG_NOTE, thresholdG: 500 + count });
    expect(await bytesWritten(later, save)).toBeLessThanOrEqual(64 * KB);
  }
});

test.each([
  ['Japanese', '葉'],
  ['emoji', '🌱'],
  ['control characters', '\u0001'],
  ['broken surrogates', '\ud83c'],
])('notes of 1,000 %s keep values and saves small', async (_, letter) => {
  const note = letter.repeat(1000);
  const app = await openSample();
  await app.repository.commit(() =>
    Array.from({ length: 300 }, (_, days) =>
      put('waterings', entry(`${days}`, 'sage', days, note)),
    ),
  );
  for (let count = 0; count < 8; count++) {
    // The heaviest save: it leaves one page, joins another and changes the plant.
    const more = { note, thresholdG: 500 + count, replaces: app.get('waterings', `${count * 9}`) };
    expect(await bytesWritten(app, water(app, 'mint', 100, more))).toBeLessThanOrEqual(64 * KB);
  }
  expect(largestValue(app)).toBeLessThanOrEqual(16 * KB);
  const later = await restartApp(app);
  expect(selectWaterings(later.getState(), 'mint').filter((e) => e.note === note)).toHaveLength(8);
  expect(later.records()).toEqual(app.records());
});

test('an index stays small however many gaps its pages have', () => {
  const everyOther = Array.from({ length: 50_000 }, (_, index) => 2 * index);
  expect(indexText(everyOther).length).toBeLessThan(8 * KB);
});

test('a record too large for a page is refused', async () => {
  const app = await openSample();
  const save = water(app, 'mint', 100, { note: 'x'.repeat(KB * KB) });
  await expect(app.dispatch(save)).rejects.toThrow('too large');
  expect((await restartApp(app)).list('waterings')).toHaveLength(15);
});

test('deleted records leave no pages behind', async () => {
  const app = await openSample();
  await app.dispatch(deleteCrop('herbs'));
  await app.dispatch(deleteCrop('tomatoes'));
  const owned = '(crops|phases|plants|waterings|feedings|photos|looseFiles)';
  expect(pageKeys(app.device.onDisk().values, owned)).toEqual([]);
});
