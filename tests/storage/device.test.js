// The fault tests prove nothing unless the stand-in really misbehaves as the phones do.
import { createDevice, PHONES } from './support/device';

const megabytes = (count) => 'x'.repeat(count * 1024 * 1024);
const twoFiles = ['a', 'b'].map((key) => [key, key.repeat(2000)]);

test('Android writes a value over 2 MB, but cannot read it back', async () => {
  const { storage } = createDevice('android');
  await storage.setItem('big', megabytes(3));
  await expect(storage.getItem('big')).rejects.toThrow('Row too big');
});

test('Android stops at 6 MB, and takes back the whole multiSet', async () => {
  const { storage } = createDevice('android');
  const pairs = Object.entries({ small: 'x', big: megabytes(6) });
  await expect(storage.multiSet(pairs)).rejects.toThrow('No space');
  expect(await storage.getAllKeys()).toEqual([]);
});

test('iOS can store part of a multiSet', async () => {
  const device = createDevice('ios');
  device.failAfter(1, 'once');
  await expect(device.storage.multiSet(twoFiles)).rejects.toThrow('No space');
  device.restart();
  expect(await device.storage.getAllKeys()).toEqual(['a']);
});

test('iOS can be killed in a multiRemove, leaving a key with no value', async () => {
  const device = createDevice('ios', { values: twoFiles });
  device.failAfter(1, 'kill');
  await expect(device.storage.multiRemove(['a', 'b'])).rejects.toThrow();
  device.restart();
  expect(await device.storage.getAllKeys()).toEqual(['a', 'b']);
  expect(await device.storage.multiGet(['a', 'b'])).toEqual([['a', null], twoFiles[1]]);
});

test('iOS shows a failed write until a restart', async () => {
  const device = createDevice('ios', { values: [['key', 'old']] });
  device.failAfter(0, 'full');
  await expect(device.storage.setItem('key', 'new')).rejects.toThrow('No space');
  expect(await device.storage.getItem('key')).toBe('new');
  device.restart();
  expect(await device.storage.getItem('key')).toBe('old');
});

test.each(PHONES)('%s can lose all of its keys and keep its files', async (platform) => {
  const device = createDevice(platform, { values: twoFiles, files: twoFiles });
  device.wipeStorage();
  expect([await device.storage.getAllKeys(), device.files.size]).toEqual([[], 2]);
});

test('a full browser takes a value that is no longer than the one it replaces', async () => {
  const device = createDevice('web', { values: [['key', 'old']] });
  device.leaveRoom(0);
  await device.storage.setItem('key', 'new');
  await expect(device.storage.setItem('key', 'newer')).rejects.toThrow('No space');
});

test.each(PHONES)('a full %s cannot even remove a key', async (platform) => {
  const device = createDevice(platform, { values: [['key', 'old']] });
  device.leaveRoom(0);
  await expect(device.storage.multiRemove(['key'])).rejects.toThrow('No space');
});
