import { remove } from '@/db/garden';
import { deleteCrop } from '@/redux/thunks/crops';
import { changePlant } from '@/redux/thunks/plants';
import { openGarden } from '@/redux/thunks/startup';
import { deleteEntry } from '@/redux/thunks/waterings';
import formatOne from '../fixtures/garden-v1.json';
import { atEachWrite, OPEN, openApp, openWith, pageKeys, restartApp } from './support/app';
import { createDevice, FAULTS, PHONES, TEARS } from './support/device';
import { NOW, openSample, water } from './support/sample';

jest.useFakeTimers({ now: NOW });

const RESTORED = openWith('restored');
const isHead = (name) => name.startsWith('head:');
const textOf = (app) => JSON.stringify(app.records());
const everythingOn = ({ device }) => [...device.onDisk().values, ...device.files].join();

/** Starts on a twin of the device that has lost its whole store. */
const openWiped = (platform, device) =>
  openApp(createDevice(platform, { ...device.onDisk(), values: [] }));

function failCalls(device, failing) {
  device.beforeCall = (name) => (name === failing ? Promise.reject(new Error('I/O')) : null);
}

describe.each(PHONES)('on %s', (platform) => {
  let app, device;
  beforeEach(async () => {
    app = await openSample(platform);
    device = app.device;
    await app.dispatch(water(app, 'roma'));
  });

  async function expectPutBack(contents) {
    const opened = await openApp(createDevice(platform, { ...device.onDisk(), ...contents }));
    expect([opened.startup(), textOf(opened)]).toEqual([RESTORED, textOf(app)]);
    // The store itself is whole again, and nothing had to be set aside.
    const { values } = opened.device.onDisk();
    const alone = await openApp(createDevice(platform, { values }));
    expect([alone.startup(), textOf(alone)]).toEqual([OPEN, textOf(app)]);
    expect([...values.keys()].join()).not.toContain('damaged');
  }

  test('an emptied store is put back, with a notice', () => expectPutBack({ values: [] }));

  test('any one key that is cut short is put back', async () => {
    const { values } = device.onDisk();
    for (const [key, text] of values) {
      await expectPutBack({ values: new Map(values).set(key, text.trim().slice(0, -1)) });
    }
  });

  test('a lost head or page is put back', async () => {
    const { values } = device.onDisk();
    for (const lost of ['garden:schema', ...pageKeys(values)]) {
      await expectPutBack({ values: [...values].filter(([key]) => key !== lost) });
    }
  });

  /** Starts twice on what is on the disk, and once more with the store emptied. */
  async function expectKept(disk, startup, text) {
    const opened = await openApp(createDevice(platform, disk));
    expect([opened.startup(), textOf(opened)]).toEqual([startup, text]);
    expect(textOf(await restartApp(opened))).toBe(text);
    expect(textOf(await openWiped(platform, opened.device))).toBe(text);
  }

  test.each(Object.keys(TEARS))('a page that is %s overrules no sound store', async (how) => {
    const [{ values }, before] = [device.onDisk(), textOf(app)];
    await app.dispatch(changePlant('mint', { stillMoistAt: NOW }));
    device.tearFile(pageKeys(device.files, 'plants')[0], how);
    await expectKept({ ...device.onDisk(), values }, OPEN, before);
  });

  test('nor does a copy that is whole, and several commits ahead', async () => {
    const [{ values }, before] = [device.onDisk(), textOf(app)];
    await app.dispatch(water(app, 'sage'));
    await app.dispatch(deleteCrop('tomatoes'));
    await expectKept({ ...device.onDisk(), values }, OPEN, before);
  });

  test.each(Object.keys(TEARS))('a head that is %s brings back no deleted pot', async (how) => {
    // In format 1, a threshold raised this far stands for a new pot.
    const values = Object.entries(formatOne).map(([key, text]) => [
      key,
      text.replace('"dryThresholdG":800', '"dryThresholdG":2500'),
    ]);
    const updated = await openApp(createDevice(platform, { values }));
    const pots = updated.list('pastPots');
    await updated.repository.commit(() => pots.map((pot) => remove('pastPots', pot)));
    expect(pots).not.toEqual([]);
    updated.device.tearFile([...updated.device.files.keys()].find(isHead), how);
    const disk = updated.device.onDisk();
    await expectKept(disk, OPEN, textOf(updated));
    await expectKept({ ...disk, values: [] }, RESTORED, textOf(updated));
  });

  test('a copy that is a commit behind puts back an older page that the store lost', async () => {
    failCalls(device, 'writeFile');
    await app.dispatch(water(app, 'sage'));
    const disk = device.onDisk();
    disk.values.delete(pageKeys(disk.values, 'plants')[0]);
    await expectKept(disk, RESTORED, textOf(app));
  });

  test('it then brings back no page that was deleted in that commit', async () => {
    failCalls(device, 'writeFile');
    await app.dispatch(deleteEntry(app.get('waterings', 'mint-0')));
    const disk = device.onDisk();
    disk.values.delete(pageKeys(disk.values, 'plants')[0]);
    await expectKept(disk, RESTORED, textOf(app));
  });

  test('nor does it for an index that is damaged', async () => {
    failCalls(device, 'writeFile');
    await app.dispatch(deleteCrop('herbs'));
    const disk = device.onDisk();
    disk.values.set('garden:waterings', '[[4');
    await expectKept(disk, openWith('damaged'), textOf(app));
  });

  test('a page that both have lost is reported, and the rest is put back', async () => {
    const key = pageKeys(device.files).find((name) => device.files.get(name).includes('mint-0'));
    device.tearFile(key, 'cut short');
    const opened = await openWiped(platform, device);
    expect([opened.startup(), opened.list('waterings').length]).toEqual([openWith('damaged'), 15]);
  });

  test('a copy that could not be listed at the start follows all the same', async () => {
    failCalls(device, 'getFileNames');
    const later = await restartApp(app);
    await later.dispatch(deleteCrop('herbs'));
    device.wipeStorage();
    await later.dispatch(water(later, 'roma'));
    expect([later.list('crops').length, later.list('waterings').length]).toEqual([1, 6]);
    failCalls(device, null);
    await later.dispatch(water(later, 'roma'));
    expect(textOf(await openWiped(platform, device))).toBe(textOf(later));
    await expectKept(device.onDisk(), OPEN, textOf(later));
  });

  test.each(FAULTS)('a fault while putting back loses nothing (%s)', (kind) =>
    atEachWrite(async (writes) => {
      const wiped = createDevice(platform, { ...device.onDisk(), values: [] });
      wiped.failAfter(writes, kind);
      const first = await openApp(wiped);
      expect([textOf(first), textOf(await restartApp(first))]).toEqual([textOf(app), textOf(app)]);
      return wiped;
    }),
  );

  test.each(FAULTS)('the copy is whole after a fault, and then catches up (%s)', async (kind) => {
    const [disk, before] = [device.onDisk(), textOf(app)];
    await app.dispatch(deleteCrop('herbs'));
    await atEachWrite(async (writes) => {
      const stopped = await openApp(createDevice(platform, disk));
      stopped.device.failAfter(writes, kind);
      await stopped.dispatch(deleteCrop('herbs')).catch(() => {});
      expect([before, textOf(app)]).toContain(textOf(await openWiped(platform, stopped.device)));

      const restarted = await restartApp(stopped);
      expect(textOf(await openWiped(platform, stopped.device))).toBe(textOf(restarted));
      const copiedText = [...stopped.device.files.values()].join();
      expect(copiedText.includes('mint')).toBe(textOf(restarted) === before);
      return stopped.device;
    });
  });

  test('a copy that cannot be written fails no save, and follows with the next', async () => {
    failCalls(device, 'writeFile');
    await app.dispatch(water(app, 'mint'));
    await app.dispatch(deleteCrop('tomatoes'));
    failCalls(device, null);
    await app.dispatch(water(app, 'sage'));
    expect(app.list('waterings')).toHaveLength(13);
    await expectPutBack({ values: [] });
  });

  test('a copy that has fallen behind brings back nothing that was deleted', async () => {
    failCalls(device, 'writeFile');
    await app.dispatch(deleteEntry(app.get('waterings', 'roma-0')));
    await app.dispatch(deleteEntry(app.get('waterings', 'mint-0')));
    const disk = device.onDisk();
    const key = pageKeys(disk.values).find((name) => disk.values.get(name).includes('roma-1'));
    disk.values.set(key, '[{"cut');
    const later = await openApp(createDevice(platform, disk));
    expect(later.startup()).toEqual(openWith('damaged'));
    expect(textOf(later)).not.toMatch(/roma-0|mint-0/);
  });

  test('what is deleted is forgotten, also where its page was once damaged', async () => {
    const disk = device.onDisk();
    const [key] = pageKeys(disk.values, 'plants');
    disk.values.set(key, disk.values.get(key).slice(0, -1));
    const later = await openApp(createDevice(platform, disk));
    expect(everythingOn(later)).toContain('basil');
    await later.dispatch(deleteCrop('herbs'));
    expect(everythingOn(later)).not.toMatch(/herbs|basil|mint|sage|葉/i);
  });

  test('a store that is emptied before any call of a save loses nothing', async () => {
    const disk = device.onDisk();
    for (let calls = 0, wasWiped = true; wasWiped; calls++) {
      const running = await openApp(createDevice(platform, disk));
      let left = calls;
      running.device.beforeCall = () => left-- === 0 && running.device.wipeStorage();
      await running.dispatch(water(running, 'sage'));
      wasWiped = left < 0;
      running.device.beforeCall = () => {};
      expect(running.list('waterings')).toHaveLength(17);
      expect(textOf(await restartApp(running))).toBe(textOf(running));
    }
  });

  test('a store that is emptied under the running app is filled again, copy or not', async () => {
    device.wipeStorage();
    device.files.clear();
    failCalls(device, 'writeFile');
    await app.dispatch(water(app, 'sage'));
    const later = await restartApp(app);
    expect([later.startup(), textOf(later)]).toEqual([OPEN, textOf(app)]);
  });

  test.each(['getFileNames', 'getFile'])('a failed %s is not a first start', async (call) => {
    const wiped = createDevice(platform, { ...device.onDisk(), values: [] });
    failCalls(wiped, call);
    const later = await openApp(wiped);
    expect([later.startup().stage, wiped.writeCalls()]).toEqual(['failed', []]);
    failCalls(wiped, null);
    await later.dispatch(openGarden());
    expect(textOf(later)).toBe(textOf(app));
  });

  test.each(['getFileNames', 'getFile'])('a failed %s keeps no sound garden shut', async (call) => {
    failCalls(device, call);
    const later = await restartApp(app);
    expect([later.startup(), textOf(later)]).toEqual([OPEN, textOf(app)]);
  });

  test('a copy that was lost, whole or in part, is made again at the next start', async () => {
    const disk = device.onDisk();
    for (const lost of [/./, /head/, /plants/]) {
      const files = [...disk.files].filter(([name]) => !lost.test(name));
      const later = await openApp(createDevice(platform, { ...disk, files }));
      expect(later.startup()).toEqual(OPEN);
      expect([...later.device.files.keys()].sort()).toEqual([...disk.files.keys()].sort());
    }
  });

  test('a garden of format 1 gets its copy at the first start', async () => {
    const updated = await openApp(createDevice(platform, { values: Object.entries(formatOne) }));
    expect(textOf(await openWiped(platform, updated.device))).toBe(textOf(updated));
    expect(updated.list('waterings')).toHaveLength(62);
  });
});

test('a page whose file iOS cannot read is put back', async () => {
  const app = await openSample('ios');
  const device = createDevice('ios', app.device.onDisk());
  device.unreadableFile = 'garden:waterings:1:1';
  const opened = await openApp(device);
  expect([opened.startup(), textOf(opened)]).toEqual([RESTORED, textOf(app)]);
});

test('a file of the copy that was cut short is written again within a few starts', async () => {
  const app = await openSample('android');
  app.device.files.set('garden:waterings:1:1', '');
  let later = app;
  for (let start = 0; start < 3; start++) {
    later = await restartApp(later);
    await later.dispatch(water(later, 'roma'));
  }
  expect(textOf(await openWiped('android', later.device))).toBe(textOf(later));
});
