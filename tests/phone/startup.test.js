import { Directory, File, Paths } from 'expo-file-system';
import { act, screen } from 'expo-router/testing-library';
import { AppState } from 'react-native';
import { DAY_MS } from '@/utils/days';
import { basil, NOW, showcase, steady } from '../browser/support/garden';
import { button, heading, press, restartApp, startApp, stored, type } from './support/app';
import { device } from './support/device';

// A module loads once in a test file, so this test comes first.
test('the guide is not loaded before the first screen shows', async () => {
  const loadGuide = jest.fn(() => require('../fixtures/three-species.json'));
  jest.doMock('@/assets/guide/species.json', loadGuide);
  await startApp('/', showcase);
  expect(button(/^Tomatoes/)).toBeOnTheScreen();
  expect(loadGuide).not.toHaveBeenCalled();

  await press('Guide');
  expect(button(/^Monstera/)).toBeOnTheScreen();
  expect(loadGuide).toHaveBeenCalledTimes(1);
});

test('a failed read offers a retry, and writes nothing', async () => {
  await startApp('/', basil());
  const before = new Map(device.stored);
  device.isUnreadable = true;
  await restartApp();
  expect(heading('Your garden did not open')).toBeOnTheScreen();
  expect(heading('No crops yet')).toBeNull();
  expect(device.stored).toEqual(before);

  device.isUnreadable = false;
  await press('Try again');
  expect(button(/^Herbs/)).toBeOnTheScreen();
});

describe('the second copy', () => {
  const copiedText = () =>
    new Directory(Paths.document, 'second-copy')
      .list()
      .map((file) => file.textSync().trim())
      .join();

  async function logWater() {
    await startApp('/log/water?plant=Basil', basil({ entries: steady(1) }));
    type('Water amount', '321');
    await press('Save');
  }

  test('puts back a store that the system has emptied', async () => {
    await logWater();
    device.stored.clear();
    await restartApp();
    expect(heading('Your garden was put back')).toBeOnTheScreen();
    expect(button(/^Herbs/)).toBeOnTheScreen();
    expect((await stored('waterings')).map((entry) => entry.waterMl)).toEqual([
      300, 300, 300, 300, 321,
    ]);
  });

  test('fails no save when its files cannot be written, and catches up at the next start', async () => {
    const write = jest.spyOn(File.prototype, 'write').mockImplementation(() => {
      throw new Error('No space left on device');
    });
    await logWater().finally(() => write.mockRestore());
    expect([(await stored('waterings')).length, copiedText()]).toEqual([5, '']);
    await restartApp();
    expect(copiedText()).toContain('"waterMl":321');
  });

  test('forgets a deleted crop', async () => {
    await startApp('/crop/edit?id=Herbs', basil({ entries: steady(1) }));
    expect(copiedText()).toContain('Basil');
    await press('Delete crop');
    await press('Delete');
    expect(copiedText()).not.toMatch(/Basil|Herbs/);
  });
});

test('the status follows the clock when the app returns to the front', async () => {
  AppState.addEventListener.mockClear();
  await startApp('/', basil({ entries: steady(0) }));
  expect(screen.getByLabelText('Status: OK')).toBeOnTheScreen();

  // No timer runs while the app is in the background.
  jest.setSystemTime(NOW + 4 * DAY_MS);
  act(() => {
    for (const [event, listener] of AppState.addEventListener.mock.calls) {
      if (event === 'change') listener('active');
    }
  });
  expect(screen.queryByLabelText('Status: OK')).toBeNull();
  expect(screen.getAllByLabelText('Status: Water now')).not.toHaveLength(0);
});
