import { readdirSync } from 'node:fs';
import { join } from 'node:path';
import { saveCrop } from '@/redux/thunks/crops';
import { Refusal } from '@/utils/refusal';
import { OPEN, openApp, pageKeys, restartApp, seedIds } from './support/app';
import { CHANGES } from './support/changes';
import { createDevice, FAULTS, PHONES, PLATFORMS, TEARS } from './support/device';
import { cropInput, LONG_NOTE, NOW, openSample, water } from './support/sample';

jest.useFakeTimers({ now: NOW });

const tears = Object.keys(TEARS);
const textOf = (app) => JSON.stringify(app.records());

let sample;
beforeAll(async () => {
  sample = (await openSample()).device.onDisk();
});

/** An app on which the change is the next thing to happen, with the same ids on every call. */
async function prepare(platform, name) {
  seedIds(1);
  const app = await openApp(createDevice(platform, sample));
  const thunk = await CHANGES[name](app);
  return { app, run: () => app.dispatch(thunk) };
}

/** Starts on what is on the disk. No file may be stranded or missing, and no notice may show. */
async function expectCleanStart(platform, device) {
  const app = await openApp(createDevice(platform, device.onDisk()));
  const uris = app.list('photos').map((photo) => photo.uri);
  expect([app.startup(), app.list('looseFiles'), [...app.device.photos].sort()]).toEqual([
    OPEN,
    [],
    uris.sort(),
  ]);
  return app;
}

async function expectSavingWorks(platform, app) {
  const count = app.list('waterings').length;
  await app.dispatch(water(app, 'roma'));
  expect(app.list('waterings').length).toBe(count + 1);
  expect(textOf(await expectCleanStart(platform, app.device))).toBe(textOf(app));
  const pages = pageKeys(app.device.onDisk().values).map((key) => key.replace(/\d+$/, ''));
  expect(new Set(pages).size).toBe(pages.length);
}

describe.each(PLATFORMS)('on %s, with a fault at each write in turn', (platform) => {
  test.each(Object.keys(CHANGES))('%s is whole or absent', async (name) => {
    const clean = await prepare(platform, name);
    const before = textOf(clean.app);
    await clean.run();
    const after = textOf(clean.app);
    expect(after).not.toBe(before);

    for (const kind of FAULTS) {
      let refusals = 0;
      for (let writes = 0; ; writes++) {
        const { app, run } = await prepare(platform, name);
        app.device.failAfter(writes, kind);
        const error = await run().then(
          () => null,
          (reason) => reason,
        );
        if (!app.device.hasFaulted) break;

        if (error) {
          refusals++;
          expect([error instanceof Refusal, error.message]).toEqual([true, 'Not enough space']);
        }
        expect(textOf(app)).toBe(error ? before : after);
        const restarted = await expectCleanStart(platform, app.device);
        expect(textOf(restarted)).toBe(error ? before : after);

        app.device.mend();
        await expectSavingWorks(platform, kind === 'kill' ? restarted : app);
      }
      // A deletion tries a second time, with the room that is held back for it.
      if (kind !== 'once') expect(refusals).toBeGreaterThan(0);
    }
  });

  test.each(FAULTS)('the first save of all is whole or absent (%s)', async (kind) => {
    for (let writes = 0, hasFaulted = true; hasFaulted; writes++) {
      const app = await openApp(createDevice(platform));
      app.device.failAfter(writes, kind);
      const [{ status }] = await Promise.allSettled([
        app.dispatch(saveCrop(cropInput('a', ['b']))),
      ]);
      hasFaulted = app.device.hasFaulted;
      const { list } = await expectCleanStart(platform, app.device);
      const counts = ['locations', 'crops', 'phases', 'plants'].map((name) => list(name).length);
      expect(counts).toEqual(Array(4).fill(status === 'fulfilled' ? 1 : 0));
    }
  });
});

describe.each(PHONES)('on %s, after a power cut that tears each new file in turn', (platform) => {
  test.each(Object.keys(CHANGES))('%s is as the store has it', async (name) => {
    const { app, run } = await prepare(platform, name);
    const before = { ...app.device.onDisk(), text: textOf(app) };
    await run();
    const after = { ...app.device.onDisk(), text: textOf(app) };
    const written = [...after.files.keys()].filter((file) => !before.files.has(file));
    expect(written).not.toEqual([]);

    // The store has the commit or lacks it, and the copy's old files are erased or still there.
    for (const store of [before, after]) {
      for (const files of [after.files, [...before.files, ...after.files]]) {
        for (const [file, how] of written.flatMap((one) => tears.map((tear) => [one, tear]))) {
          const device = createDevice(platform, { ...store, files });
          device.tearFile(file, how);
          const later = await openApp(device);
          expect([later.startup(), textOf(later)]).toEqual([OPEN, store.text]);
          device.wipeStorage();
          expect(textOf(await restartApp(later))).toBe(store.text);
        }
      }
    }
  });
});

test('every thunk that writes is among the changes', () => {
  const folder = join(__dirname, '../../redux/thunks');
  const exported = readdirSync(folder)
    .filter((file) => file !== 'undo.ts')
    .flatMap((file) => Object.keys(require(join(folder, file))));
  const covered = Object.keys(CHANGES).map((name) => name.split(' ')[0]);
  expect(exported.filter((name) => !covered.includes(name)).sort()).toEqual([
    'eraseLooseFiles',
    'locatePhoto',
    'openGarden',
  ]);
});

test('a full Android database refuses the entry that does not fit, and keeps the rest', async () => {
  const app = await openApp(createDevice('android', { ...sample, capacity: 100_000 }));
  let saved = 0;
  const fill = async () => {
    for (; saved < 100; saved++) await app.dispatch(water(app, 'sage', 1, { note: LONG_NOTE }));
  };
  await expect(fill()).rejects.toThrow('Not enough space');
  expect(saved).toBeGreaterThan(5);
  expect((await restartApp(app)).list('waterings')).toHaveLength(15 + saved);
});

test('the store changes only once the pages and the head are written', async () => {
  const app = await openSample();
  const seen = [];
  app.device.beforeCall = (name) => seen.push([name, app.list('waterings').length]);
  await app.dispatch(water(app, 'roma'));
  expect(seen).toEqual(
    expect.arrayContaining([
      ['multiSet', 15],
      ['setItem', 15],
    ]),
  );
  expect(seen.filter(([, count]) => count !== 15)).toEqual([]);
  expect(app.list('waterings')).toHaveLength(16);
});

test('writes run one at a time, in the order asked for', async () => {
  const app = await openSample();
  let [running, most] = [0, 0];
  app.device.beforeCall = async () => {
    most = Math.max(most, ++running);
    for (let turn = 0; turn < 20; turn++) await null;
    running--;
  };
  const finished = [];
  await Promise.all(
    [1, 2, 3, 4].map((ml) => app.dispatch(water(app, 'sage', ml)).then(() => finished.push(ml))),
  );
  expect([most, finished]).toEqual([1, [1, 2, 3, 4]]);
  expect((await restartApp(app)).list('waterings')).toHaveLength(19);
});
