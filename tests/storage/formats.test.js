// The fixtures are what each format stores, with every field in use: never generate one again.
import formatTwo from '../fixtures/garden-v2.json';
import formatThree from '../fixtures/garden-v3.json';
import { OPEN, openApp, openWith, pageKeys, restartApp } from './support/app';
import { createDevice, PLATFORMS } from './support/device';
import { asMigrated } from './support/formatTwo';
import { water } from './support/sample';

const photos = ['photos/photo.jpg', 'photos/loose.jpg'];

function recordsIn(values) {
  const records = {};
  for (const key of pageKeys(values, '(?!looseFiles)\\w+')) {
    (records[key.split(':')[1]] ??= []).push(...JSON.parse(values.get(key)));
  }
  return records;
}

describe.each([
  [2, formatTwo, asMigrated],
  [3, formatThree, (records) => records],
])('a garden in format version %i', (_, stored, asOpened) => {
  const values = new Map(Object.entries(stored.values));
  /** Fields that are added later may join these. */
  const garden = asOpened(recordsIn(values));

  test.each(PLATFORMS)('opens whole on %s, and grows', async (platform) => {
    const app = await openApp(createDevice(platform, { values, photos }));
    expect(Object.keys(garden)).toHaveLength(12);
    expect([app.startup(), app.records()]).toMatchObject([OPEN, garden]);
    expect([...app.device.photos]).toEqual(['photos/photo.jpg']);

    await app.dispatch(water(app, 'sage', 5));
    const later = await restartApp(app);
    const waterings = [...garden.waterings, { waterMl: 5 }];
    expect([later.startup(), later.records()]).toMatchObject([OPEN, { ...garden, waterings }]);
  });

  test('is put back by its second copy alone', async () => {
    const app = await openApp(createDevice('android', { files: Object.entries(stored.files) }));
    expect([app.startup(), app.records()]).toMatchObject([openWith('restored'), garden]);
  });
});
