import { Directory, File, Paths } from 'expo-file-system';
import { act, fireEvent, screen } from 'expo-router/testing-library';
import { Modal, Platform } from 'react-native';
import { collections } from '@/db/garden';
import { photoFiles } from '@/db/photoFiles';
import { basil } from '../browser/support/garden';
import { photographed, photoUris } from '../browser/support/photos';
import { photoBytes } from '../storage/support/photoBytes';
import { button, heading, press, restartApp, settle, startApp, stored } from './support/app';
import { device, resetDevice } from './support/device';
import { outside, putOutside, standInForOutsideFiles } from './support/files';

standInForOutsideFiles();

const expectWords = (words) => expect(screen.getByText(words)).toBeOnTheScreen();

async function everything() {
  const folder = new Directory(Paths.document, 'photos');
  const files = folder.exists ? folder.list() : [];
  const all = { files: Object.fromEntries(files.map((file) => [file.name, file.base64Sync()])) };
  for (const name of collections) {
    all[name] = (await stored(name)).sort((a, b) => a.id.localeCompare(b.id));
  }
  return all;
}

async function startOnNewPhone(path, garden) {
  screen.unmount();
  resetDevice();
  Paths.document.list().forEach((item) => item.delete());
  await startApp(path, garden);
}

/** Runs the job until its dialog shows that this stage is under way, and cancels it there. */
async function cancelDuring(start, stage) {
  fireEvent.press(button(start));
  const percent = () => screen.queryByRole('progressbar', { name: stage })?.props['aria-valuenow'];
  for (let turn = 0; turn < 200 && !percent(); turn++) {
    await act(async () => void jest.advanceTimersToNextTimer());
  }
  expect(percent()).toBeLessThan(100);
  expect(device.wakeLocks.size).toBe(1);
  await press('Cancel');
  expect(screen.queryByRole('progressbar')).toBeNull();
  expect(screen.queryByText(/did not|could not|Not enough|Copy saved|restored/)).toBeNull();
}

beforeEach(async () => {
  for (const uri of photoUris) await photoFiles.write(uri, photoBytes(uri));
  await startApp('/settings', photographed);
});

afterEach(() => {
  const cached = Paths.cache.list().flatMap((folder) => folder.list());
  expect([cached, outside.inbox.list(), outside.openHandles]).toEqual([[], [], 0]);
  expect(device.wakeLocks.size).toBe(0);
});

test('a copy brings every record and photo to a new phone, and stays where it was', async () => {
  expectWords('No copy saved yet');
  await press('Save a copy');
  expectWords('Copy saved');
  expectWords(/^Last copy: 20 May/);
  const saved = await everything();
  expect(Object.keys(saved.files)).toHaveLength(3);

  await startOnNewPhone('/');
  await press('Restore from a copy');
  expect(screen.getByLabelText('Photos: 3 in the copy, 0 here now')).toBeOnTheScreen();
  await press('Restore');
  expectWords('Garden restored');
  expectWords('Tomatoes');
  await restartApp();
  expect(await everything()).toEqual(saved);
  expect(outside.folder.list()).toHaveLength(1);
});

test('a save never lists the picked folder, and Android says which ones work', async () => {
  expect(screen.queryAllByText(/not Download/)).toHaveLength(Platform.OS === 'android' ? 1 : 0);
  await press('Save a copy');
  expectWords('Copy saved');
  expect(outside.listed).not.toContain(outside.folder.uri);
});

test('a shared copy outlasts the sheet, restores, and is gone after a restart', async () => {
  const saved = await everything();
  await press('Share a copy');
  expectWords(/Check that it has arrived/);
  // The sheet does not say whether anything was sent.
  expectWords('No copy saved yet');
  await press('Save a copy');
  putOutside('sent.zip', outside.shared.bytesSync());
  await startOnNewPhone('/');
  expect(outside.shared.exists).toBe(false);
  await press('Restore from a copy');
  await press('Restore');
  expect({ ...(await everything()), settings: saved.settings }).toEqual(saved);
});

test('a picker that fails is not taken for a cancel', async () => {
  outside.pickerFails = true;
  await press('Restore from a copy');
  expectWords(/could not be opened/);
});

test('on iOS the question is no Modal, which is dropped while the picker closes', async () => {
  await press('Save a copy');
  await press('Restore from a copy');
  expect(heading('Restore this copy?')).toBeOnTheScreen();
  expect(screen.UNSAFE_queryAllByType(Modal)).toHaveLength(Platform.OS === 'ios' ? 0 : 1);
  await press('Cancel');
});

test('backing out of either picker does nothing', async () => {
  outside.backsOut = true;
  await press('Save a copy');
  await press('Restore from a copy');
  expect(screen.queryByText(/Copy saved|did not work|Cancel/)).toBeNull();
  expect(outside.folder.list()).toEqual([]);
});

test('a missing photo and a full database do not block a copy', async () => {
  await photoFiles.erase(photoUris[0]);
  device.isFull = true;
  await press('Save a copy');
  expectWords('Copy saved, without 1 missing photo');

  await startOnNewPhone('/settings');
  await press('Restore from a copy');
  expect(screen.getByLabelText('Photos: 2 in the copy, 0 here now')).toBeOnTheScreen();
  await press('Restore');
  const { photos, files } = await everything();
  expect([photos.length, Object.keys(files).length]).toEqual([3, 2]);
});

describe('a save that does not finish leaves no file', () => {
  afterEach(async () => {
    expect(outside.folder.list()).toEqual([]);
    expect(await stored('settings')).toMatchObject([{ lastCopyAt: null }]);
  });

  test.each(['Saving a copy', 'Checking the copy'])('cancelled at "%s"', (stage) =>
    cancelDuring('Save a copy', stage),
  );

  test('the phone fills up', async () => {
    outside.writesLeft = 10;
    await press('Save a copy');
    expectWords(/Not enough space/);
  });

  test('the folder fills up', async () => {
    outside.store = (name, bytes, folder) => {
      putOutside(name, bytes.slice(0, 100), folder);
      throw new Error('No space left on device');
    };
    await press('Save a copy');
    expectWords(/could not be saved in that folder/);
  });

  test.each([
    ['drops its end', (bytes) => bytes.slice(0, -1)],
    ['changes a photo', (bytes) => bytes.map((byte, at) => byte ^ (at === bytes.length >> 1))],
  ])('the folder silently %s', async (_, spoil) => {
    outside.store = (name, bytes, folder) => putOutside(name, spoil(bytes), folder);
    await press('Save a copy');
    expectWords(/did not read back whole/);
  });
});

test('a failed save touches neither an earlier copy nor a file that arrived meanwhile', async () => {
  await press('Save a copy');
  await settle(1000);
  const kept = [outside.folder.list()[0].uri];
  outside.store = (name, _, folder) => {
    kept.push(putOutside('bill.zip', 'A bill').uri);
    putOutside(name, 'PK', folder);
  };
  await press('Save a copy');
  expectWords(/did not read back whole/);
  expect(outside.folder.list().map((file) => file.uri)).toEqual(kept);
});

describe('a restore that does not finish changes nothing', () => {
  let before;

  beforeEach(async () => {
    await press('Save a copy');
    await startOnNewPhone('/settings', basil());
    before = await everything();
  });

  afterEach(async () => expect(await everything()).toEqual(before));

  test('cancelled at each step', async () => {
    await cancelDuring('Restore from a copy', 'Checking the copy');
    await press('Restore from a copy');
    expectWords(/replaces everything/);
    await press('Cancel');
    expect(heading('Restore this copy?')).toBeNull();
    await press('Restore from a copy');
    await cancelDuring('Restore', 'Restoring your garden');
  });

  test('a file that the system does not hand over is not called damaged', async () => {
    outside.fetchesNothing = true;
    await press('Restore from a copy');
    expectWords(/could not be opened/);
  });

  test('a photo that is written in part, with no error', async () => {
    await press('Restore from a copy');
    const { write } = File.prototype;
    const spy = jest.spyOn(File.prototype, 'write').mockImplementation(function (bytes, options) {
      write.call(this, this.extension === '.jpg' ? bytes.slice(0, 10) : bytes, options);
    });
    await press('Restore');
    spy.mockRestore();
    expectWords(/Not enough space/);
  });
});
