// Damage that no second copy makes good, as in a browser.
import { put } from '@/db/garden';
import { saveCrop } from '@/redux/thunks/crops';
import { openGarden } from '@/redux/thunks/startup';
import { OPEN, openApp, openWith, pageKeys, restartApp } from './support/app';
import { createDevice, FAULTS, PLATFORMS } from './support/device';
import { cropInput, openSample, water } from './support/sample';

const DAMAGE = {
  'cut short': (text) => text.slice(0, text.trim().length >> 1),
  emptied: () => '',
  'of the wrong shape': () => '{"a":[1]}',
  'a list of other things': () => '[null,7,"x",{}]',
};

const OPEN_WITH_NOTICE = openWith(expect.stringMatching(/damaged|ownersLost/));

const isStandIn = ({ name = '' }) => name.startsWith('Recovered');
const allIds = (app) =>
  Object.values(app.records())
    .flat()
    .flatMap((record) => (isStandIn(record) ? [] : record.id));
const idsIn = (text) => JSON.parse(text).map(({ id }) => id);
const setAside = (app) =>
  [...app.device.onDisk().values].filter(([key]) => key.startsWith('damaged:'));

let disk, sampleIds;
beforeAll(async () => {
  const app = await openSample();
  await app.dispatch(water(app, 'roma'));
  disk = app.device.onDisk();
  sampleIds = allIds(app);
});

/** With no text, the key is lost. */
function deviceWith(key, text, platform) {
  const values = new Map(disk.values).set(key, text);
  if (text === undefined) values.delete(key);
  return createDevice(platform, { photos: disk.photos, values });
}

/** Logs again and restarts: only `lostIds` are gone, and the damaged text is still stored. */
async function expectRecovery(app, key, text, lostIds) {
  await app.dispatch(saveCrop(cropInput('fresh', ['chili'])));
  await app.dispatch(water(app, 'chili'));
  const later = await restartApp(app);
  expect(later.startup()).toEqual(OPEN);
  expect(later.records()).toEqual(app.records());
  const found = allIds(later);
  expect(sampleIds.filter((id) => !found.includes(id)).sort()).toEqual([...lostIds].sort());
  expect(setAside(later)).toContainEqual([expect.stringContaining(key), text]);
  expect([...later.device.photos]).toEqual(disk.photos);
}

describe.each(PLATFORMS)('on %s', (platform) => {
  test.each(Object.keys(DAMAGE))(
    'any one key that is %s costs only its own records',
    async (how) => {
      expect(disk.values.size).toBeGreaterThan(25);
      for (const [key, sound] of disk.values) {
        const text = DAMAGE[how](sound);
        const app = await openApp(deviceWith(key, text, platform));
        expect(app.startup()).toEqual(OPEN_WITH_NOTICE);
        await expectRecovery(
          app,
          key,
          text,
          pageKeys(disk.values).includes(key) ? idsIn(sound) : [],
        );
      }
    },
  );

  test('one bad record on any page costs only that record', async () => {
    for (const key of pageKeys(disk.values)) {
      const [first, ...rest] = JSON.parse(disk.values.get(key));
      const text = JSON.stringify([{ ...first, id: 7 }, ...rest]);
      const app = await openApp(deviceWith(key, text, platform));
      expect(app.startup()).toEqual(OPEN_WITH_NOTICE);
      await expectRecovery(app, key, text, [first.id]);
    }
  });

  test.each(FAULTS)('a fault during the repair loses nothing more (%s)', async (kind) => {
    // The page is long enough for a file of its own on iOS, and what is left of it is not.
    const [key] = pageKeys(disk.values, 'plants');
    const text = JSON.stringify([...JSON.parse(disk.values.get(key)), 'x'.repeat(2000)]);
    for (let writes = 0, hasFaulted = true; hasFaulted; writes++) {
      const device = deviceWith(key, text, platform);
      device.failAfter(writes, kind);
      const app = await openApp(device);
      hasFaulted = device.hasFaulted;
      expect(app.startup()).toEqual(OPEN_WITH_NOTICE);
      if (kind !== 'kill') device.mend();
      await expectRecovery(kind === 'kill' ? await restartApp(app) : app, key, text, []);
    }
  });
});

test('a record with the wrong owner does not take its page to that owner', async () => {
  const key = pageKeys(disk.values).find((name) => disk.values.get(name).includes('"roma-0"'));
  const text = disk.values.get(key).replace('"plantId":"roma"', '"plantId":"mint"');
  const app = await openApp(deviceWith(key, text));
  expect(app.getState().garden.waterings.mint).toHaveLength(1);
  await expectRecovery(app, key, text, ['roma-0']);
});

test('a start date that is no date is damage', async () => {
  const [key] = pageKeys(disk.values, 'crops');
  const text = disk.values.get(key).replace('2026-05-04', '2026-45-04');
  await expectRecovery(await openApp(deviceWith(key, text)), key, text, ['herbs']);
});

test.each(['-1', '1e21', '1.5', '0'])('a head at commit %s is damage', async (commit) => {
  const text = `{"version":2,"commit":${commit}}`;
  await expectRecovery(await openApp(deviceWith('garden:schema', text)), 'garden:schema', text, []);
});

test('a head that is one commit behind erases no page', async () => {
  const text = disk.values.get('garden:schema').replace('"commit":2', '"commit":1');
  const app = await openApp(deviceWith('garden:schema', text, 'web'));
  expect(app.startup()).toEqual(OPEN_WITH_NOTICE);
  await expectRecovery(app, 'garden:schema', text, []);
});

test('nor does it when the index is damaged or lost too', async () => {
  const text = disk.values.get('garden:schema').replace('"commit":2', '"commit":1');
  for (const spoil of [
    (storage) => storage.setItem('garden:waterings', '[[1,'),
    (storage) => storage.multiRemove(['garden:waterings']),
  ]) {
    const device = deviceWith('garden:schema', text, 'web');
    await spoil(device.storage);
    const app = await openApp(device);
    await app.dispatch(water(app, 'mint'));
    expect([...device.onDisk().values.values()].join()).toContain('roma-0');
  }
});

test('an entry at an impossible time is damage', async () => {
  const key = pageKeys(disk.values).find((name) => disk.values.get(name).includes('"roma-0"'));
  const text = disk.values.get(key).replace(/"at":\d+/, '"at":1e30');
  await expectRecovery(await openApp(deviceWith(key, text)), key, text, ['roma-0']);
});

test('a lost head or page brings a notice', async () => {
  for (const key of ['garden:schema', ...pageKeys(disk.values)]) {
    const app = await openApp(deviceWith(key));
    const lost = key === 'garden:schema' ? [] : idsIn(disk.values.get(key));
    expect(app.startup()).toEqual(OPEN_WITH_NOTICE);
    expect(allIds(app)).toEqual(sampleIds.filter((id) => !lost.includes(id)));
  }
});

test('a lost index is rebuilt from the page keys', async () => {
  const app = await openApp(deviceWith('garden:waterings'));
  expect(allIds(app)).toEqual(sampleIds);
  await app.dispatch(water(app, 'mint'));
  expect(app.device.onDisk().values.get('garden:waterings')).toBe('[[1,4]]');
});

test('opening twice keeps the notice', async () => {
  const app = await openApp(deviceWith('garden:plants', 'x'));
  await app.dispatch(openGarden());
  expect(app.startup()).toEqual(OPEN_WITH_NOTICE);
});

test('a file that a photo needs is not erased, even if it is marked as loose', async () => {
  const app = await openSample();
  await app.repository.commit(() => [put('looseFiles', { id: 'photos/basil.jpg' })]);
  const later = await restartApp(app);
  expect([[...later.device.photos], later.list('looseFiles')]).toEqual([disk.photos, []]);
});
