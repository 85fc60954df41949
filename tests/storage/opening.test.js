import { changeSettings } from '@/redux/thunks/settings';
import { openGarden } from '@/redux/thunks/startup';
import { OPEN, openApp, restartApp } from './support/app';
import { createDevice } from './support/device';
import { openSample, water } from './support/sample';

const save = (app) => app.dispatch(changeSettings({ units: 'imperial' }));

let sample, disk;
beforeEach(async () => {
  sample = await openSample();
  disk = sample.device.onDisk();
});

async function expectClosed(app, reason) {
  expect(app.startup()).toEqual({ stage: 'failed', reason: expect.stringContaining(reason) });
  await expect(save(app)).rejects.toThrow('not open');
  expect(app.device.writeCalls()).toEqual([]);
}

test('opening an empty or a sound garden writes nothing', async () => {
  for (const contents of [{}, disk]) {
    const app = await openApp(createDevice('android', contents));
    expect([app.startup(), app.device.writeCalls()]).toEqual([OPEN, []]);
  }
});

test.each(['getItem', 'getAllKeys', 'multiGet'])(
  'a failed %s says so, writes nothing, and can be retried',
  async (failing) => {
    const device = createDevice('android', disk);
    device.beforeCall = (name) => (name === failing ? Promise.reject(new Error('I/O')) : null);
    const app = await openApp(device);
    await expectClosed(app, 'could not be read');

    device.beforeCall = () => {};
    await app.dispatch(openGarden());
    expect([app.startup(), app.records()]).toEqual([OPEN, sample.records()]);
  },
);

test('a page that iOS could not read, and no copy has, is not taken for lost on the retry', async () => {
  const device = createDevice('ios', { values: disk.values });
  device.unreadableFile = 'garden:waterings:1:1';
  const app = await openApp(device);
  await expectClosed(app, 'could not be read');

  device.unreadableFile = null;
  await app.dispatch(openGarden());
  await expectClosed(app, 'Close the app');
  const later = await restartApp(app);
  expect([later.startup(), later.records()]).toEqual([OPEN, sample.records()]);
});

test('a newer version says so, writes nothing, and can be retried', async () => {
  const values = new Map(disk.values).set('garden:schema', '{"version":4}');
  const app = await openApp(createDevice('android', { values }));
  await expectClosed(app, 'newer version');

  await app.device.storage.setItem('garden:schema', disk.values.get('garden:schema'));
  await app.dispatch(openGarden());
  expect([app.startup(), app.records()]).toEqual([OPEN, sample.records()]);
});

test('keys that are not pages of a known collection are left alone', async () => {
  const others = [
    ['theme', 'dark'],
    ['garden:seeds:1:9', '[]'],
  ];
  const app = await openApp(createDevice('android', { values: [...disk.values, ...others] }));
  await app.dispatch(water(app, 'mint'));
  expect(app.startup()).toEqual(OPEN);
  expect([...app.device.onDisk().values]).toEqual(expect.arrayContaining(others));
});
