// The fixture is what release 1.1 stores, with every field in use: never generate it again.
import stored from '../fixtures/garden-v2.json';
import { OPEN, openApp, openWith, pageKeys, restartApp } from './support/app';
import { createDevice, PLATFORMS } from './support/device';
import { asMigrated } from './support/formatTwo';
import { water } from './support/sample';

const values = new Map(Object.entries(stored.values));
const photos = ['photos/photo.jpg', 'photos/loose.jpg'];

/** Fields that are added later may join these. */
const inFile = {};
for (const key of pageKeys(values, '(?!looseFiles)\\w+')) {
  (inFile[key.split(':')[1]] ??= []).push(...JSON.parse(values.get(key)));
}
const GARDEN = asMigrated(inFile);

test.each(PLATFORMS)(
  'a garden in format version 2 opens whole on %s, and grows',
  async (platform) => {
    const app = await openApp(createDevice(platform, { values, photos }));
    expect(Object.keys(GARDEN)).toHaveLength(12);
    expect([app.startup(), app.records()]).toMatchObject([OPEN, GARDEN]);
    expect([...app.device.photos]).toEqual(['photos/photo.jpg']);

    await app.dispatch(water(app, 'sage', 5));
    const later = await restartApp(app);
    const waterings = [...GARDEN.waterings, { waterMl: 5 }];
    expect([later.startup(), later.records()]).toMatchObject([OPEN, { ...GARDEN, waterings }]);
  },
);

test('its second copy alone puts it back', async () => {
  const app = await openApp(createDevice('android', { files: Object.entries(stored.files) }));
  expect([app.startup(), app.records()]).toMatchObject([openWith('restored'), GARDEN]);
});
