import { deleteCrop } from '@/redux/thunks/crops';
import formatOne from '../fixtures/garden-v1.json';
import { atEachWrite, OPEN, openApp, openWith, restartApp, seedIds } from './support/app';
import { CHANGES } from './support/changes';
import { createDevice, PLATFORMS } from './support/device';
import { NOW, openSample, water } from './support/sample';

jest.useFakeTimers({ now: NOW });

const DELETIONS = Object.keys(CHANGES).filter((name) => name.startsWith('delete'));
const textOf = (app) => JSON.stringify(app.records());
const versionOn = ({ device }) => JSON.parse(device.onDisk().values.get('garden:schema')).version;

describe.each(PLATFORMS)('on %s with no byte to spare', (platform) => {
  test('a save says what to do, and works once a crop is deleted', async () => {
    const app = await openSample(platform);
    app.device.leaveRoom(0);
    await expect(app.dispatch(water(app, 'roma'))).rejects.toMatchObject({
      message: 'Not enough space',
      advice: expect.stringContaining('Delete'),
    });
    await app.dispatch(deleteCrop('herbs'));
    await app.dispatch(water(app, 'roma'));
    const later = await restartApp(app);
    expect([later.list('waterings').length, later.device.overflow.size]).toEqual([5, 0]);
  });

  test.each(DELETIONS)('%s works, and is whole or absent after a kill', async (name) => {
    async function prepare() {
      seedIds(1);
      const app = await openSample(platform);
      const thunk = await CHANGES[name](app);
      app.device.leaveRoom(0);
      return { app, before: textOf(app), run: () => app.dispatch(thunk) };
    }
    const whole = await prepare();
    await whole.run();
    expect(textOf(whole.app)).not.toBe(whole.before);

    await atEachWrite(async (writes) => {
      const { app, before, run } = await prepare();
      app.device.failAfter(writes, 'kill');
      const [{ status }] = await Promise.allSettled([run()]);
      const later = await restartApp(app);
      expect(later.startup()).toEqual(OPEN);
      expect(textOf(later)).toBe(status === 'fulfilled' ? textOf(whole.app) : before);
      expect([...later.device.photos]).toEqual(later.list('photos').map(({ uri }) => uri));
      return app.device;
    });
  });

  test('a garden of format 1 opens for reading, and is migrated once there is room', async () => {
    const roomy = await openApp(createDevice(platform, { values: Object.entries(formatOne) }));
    const device = createDevice(platform, { values: Object.entries(formatOne) });
    device.failAfter(0, 'full');
    const app = await openApp(device);
    expect([app.startup(), textOf(app)]).toEqual([openWith('full'), textOf(roomy)]);
    await expect(app.dispatch(water(app, 'mint'))).rejects.toThrow('Not enough space');
    expect(versionOn(app)).toBe(1);

    device.mend();
    device.leaveRoom(Infinity);
    await app.dispatch(water(app, 'mint'));
    expect(versionOn(app)).toBe(3);
    const later = await restartApp(app);
    expect([later.startup(), textOf(later)]).toEqual([OPEN, textOf(app)]);
  });
});

test('a crop can be deleted from a full browser that still holds format 1', async () => {
  const values = Object.entries(formatOne).filter(([key]) => !key.includes('looseFiles'));
  const device = createDevice('web', { values });
  // So full that clearing the fixture's leftover pages does not help.
  device.leaveRoom(-1000);
  const app = await openApp(device);
  expect([app.startup(), versionOn(app)]).toEqual([openWith('full'), 1]);
  await app.dispatch(deleteCrop('old'));
  const later = await restartApp(app);
  expect([later.startup(), textOf(later), versionOn(later)]).toEqual([OPEN, textOf(app), 3]);
  expect([later.list('crops').length, later.list('planRows').length]).toEqual([1, 2]);
});
