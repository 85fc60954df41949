import { readFileSync } from 'node:fs';
import { join } from 'node:path';
import { strFromU8, unzipSync } from 'fflate';
import { put } from '@/db/garden';
import { openApp } from './support/app';
import { contentsOf, readZip, restoring, withPhotoBytes, zipOf } from './support/backup';
import { createDevice, FAULTS, PLATFORMS } from './support/device';
import { asMigrated } from './support/formatTwo';
import { photoBytes } from './support/photoBytes';
import { NOW, openSample, water } from './support/sample';

jest.useFakeTimers({ now: NOW });

const newPhone = async () => withPhotoBytes(await openApp(createDevice()));
const filesOf = (app) => [...app.device.photos].sort();
const urisOf = (app) =>
  app
    .list('photos')
    .map((photo) => photo.uri)
    .sort();

let saved, zip;
beforeAll(async () => {
  saved = withPhotoBytes(await openSample());
  zip = await zipOf(saved);
});

/** A garden that differs from the copy in a record, in a photo's bytes and by an extra photo. */
async function changedSince(platform) {
  const app = withPhotoBytes(await openSample(platform), (uri) =>
    photoBytes(uri.replace('roma', 'another')),
  );
  await app.dispatch(water(app, 'sage'));
  const extra = { id: 'extra', plantId: 'sage', uri: 'photos/extra.jpg', takenAt: NOW };
  app.device.photos.add(extra.uri);
  await app.repository.commit(() => [put('photos', extra)]);
  return app;
}

test('on a new phone every record is equal, the names of photos too', async () => {
  const app = await newPhone();
  await app.dispatch(await restoring(zip));
  expect(app.records()).toEqual(saved.records());
  expect(contentsOf(app)).toEqual(contentsOf(saved));
});

test('on the same phone no photo is written again, and one that was lost comes back', async () => {
  const app = withPhotoBytes(await openSample());
  app.device.photos.delete('photos/roma.jpg');
  const write = jest.spyOn(app.device.photoFiles, 'write');
  await app.dispatch(await restoring(zip));
  expect(write).toHaveBeenCalledTimes(1);
  expect(contentsOf(app)).toEqual(contentsOf(saved));
});

test('a photo that is damaged in the copy but whole on the phone is kept', async () => {
  const spoilt = Buffer.from(zip);
  spoilt[zip.indexOf(photoBytes('photos/roma.jpg')) + 100] ^= 1;
  expect((await readZip(spoilt)).damage).toEqual({ records: 0, photos: 1 });
  const app = withPhotoBytes(await openSample());
  await app.dispatch(await restoring(spoilt));
  expect(contentsOf(app)).toEqual(contentsOf(saved));
});

describe.each(PLATFORMS)('on %s', (platform) => {
  test.each(FAULTS)('a fault (%s) at any write leaves the old garden or the new', async (kind) => {
    const outcomes = new Set();
    for (let writes = 0, hasFaulted = true; hasFaulted; writes++) {
      const app = await changedSince(platform);
      const before = contentsOf(app);
      const thunk = await restoring(zip);
      app.device.failAfter(writes, kind);
      const [{ status }] = await Promise.allSettled([app.dispatch(thunk)]);
      hasFaulted = app.device.hasFaulted;
      if (hasFaulted) outcomes.add(status);

      const restarted = await openApp(createDevice(platform, app.device.onDisk()));
      const expected = status === 'fulfilled' ? contentsOf(saved) : before;
      expect(contentsOf(restarted, app.bytesAt)).toEqual(expected);
      expect(filesOf(restarted)).toEqual(urisOf(restarted));
    }
    expect(outcomes.size).toBe(2);
  });
});

test.each([0, Date.UTC(2150, 0)])('a phone whose clock says %i still gets its copy', async (at) => {
  expect((await readZip(await zipOf(saved, at))).savedAt).toBe(at);
});

// Never make this file anew: it stands for the copies that growers already have.
test('a copy that release 1.1 saved opens whole', async () => {
  const fixture = readFileSync(join(__dirname, '../fixtures/backup-v2.zip'));
  expect((await readZip(fixture)).damage).toEqual({ records: 0, photos: 0 });
  const app = await newPhone();
  await app.dispatch(await restoring(fixture));
  const parts = Object.entries(unzipSync(fixture)).filter(([name]) => name.startsWith('records/'));
  const inFile = parts.map(([name, bytes]) => [
    name.split(/[/-]/)[1],
    JSON.parse(strFromU8(bytes)),
  ]);
  expect(inFile).toHaveLength(12);
  expect(app.records()).toMatchObject(asMigrated(Object.fromEntries(inFile)));
  expect(urisOf(app).map(app.bytesAt)).toEqual(urisOf(app).map((uri) => photoBytes(uri, 200)));
});
