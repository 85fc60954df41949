import { readFileSync } from 'node:fs';
import { join } from 'node:path';
import { strFromU8, strToU8, unzipSync, zipSync } from 'fflate';
import { readBackup } from '@/db/backup/read';
import { Refusal } from '@/utils/refusal';
import { openApp } from './support/app';
import { contentsOf, readZip, restoring, sourceOf, withPhotoBytes, zipOf } from './support/backup';
import { createDevice } from './support/device';
import { photoBytes } from './support/photoBytes';
import { openSample } from './support/sample';

const WHOLE = { records: 0, photos: 0 };
const fixture = (name) => readFileSync(join(__dirname, '../fixtures', name));
const json = (value) => strToU8(JSON.stringify(value));

let saved, zip;
beforeAll(async () => {
  saved = withPhotoBytes(await openSample(), (uri) => photoBytes(uri, 20));
  zip = await zipOf(saved);
});

async function restored(bytes) {
  const app = withPhotoBytes(await openApp(createDevice()));
  await app.dispatch(await restoring(bytes));
  return app;
}

/** The copy with some files replaced. A function edits a file's JSON. */
function edited(edits) {
  const files = unzipSync(zip);
  for (const [name, edit] of Object.entries(edits)) {
    files[name] = edit instanceof Function ? json(edit(JSON.parse(strFromU8(files[name])))) : edit;
  }
  return Buffer.from(zipSync(files));
}

const withManifest = (fields) => edited({ 'garden.json': (old) => ({ ...old, ...fields }) });
const recounted = (counts) => (old) => ({ ...old, counts: { ...old.counts, ...counts } });

/** Changes the size that the zip's list gives for these files. */
function claiming(bytes, size, ...names) {
  const copy = Buffer.from(bytes);
  names.forEach((name) => copy.writeUInt32LE(size, copy.lastIndexOf(name) - 22));
  return copy;
}

describe('a copy that was unpacked and zipped again restores', () => {
  test.each(['macos', 'windows', 'zip64'])('in the manner of %s', async (kind) => {
    const again = fixture(`backup-rezipped/${kind}.zip`);
    expect((await readZip(again)).damage).toEqual(WHOLE);
    const original = await restored(fixture('backup-v2.zip'));
    expect(contentsOf(await restored(again))).toEqual(contentsOf(original));
  });
});

test('a copy in format 1 goes through the migration', async () => {
  const pages = JSON.parse(fixture('garden-v1.json'));
  const files = {};
  const counts = {};
  for (const name of ['locations', 'crops', 'plants', 'waterings', 'plans', 'planRows']) {
    const records = JSON.parse(pages[`garden:${name}:1:1`]);
    files[`records/${name}-1.json`] = json(records);
    counts[name] = records.length;
  }
  const app = await restored(
    edited({ ...files, 'garden.json': (old) => ({ ...old, version: 1, counts }) }),
  );
  const stored = await openApp(createDevice('android', { values: Object.entries(pages) }));
  expect(app.list('planRows')).toEqual(stored.list('planRows'));
  expect(app.list('planRows')[0].period).toBe('cropWeeks');
  expect(app.list('plants')).toEqual(stored.list('plants'));
  expect(app.list('waterings')).toEqual(stored.list('waterings').slice(0, counts.waterings));
});

test.each([
  ['a PDF', () => Buffer.from('%PDF-1.4 and more'), /not a copy saved by Home Plant Care/],
  ["another app's zip", () => zipSync({ 'plants.json': json([]) }), /not a copy saved by/],
  ["another app's garden", () => zipSync({ 'garden.json': json({ version: 9 }) }), /not a copy/],
  ['an empty file', () => Buffer.alloc(0), /cut off/],
  ['a newer copy', () => withManifest({ version: 99, counts: 'changed' }), /newer version/],
  ['a copy with no date', () => withManifest({ savedAt: 1e30 }), /damaged/],
  [
    'a copy short of a record',
    () => edited({ 'records/plants-1.json': (all) => all.slice(1) }),
    /damaged/,
  ],
  ['two copies', () => zipSync({ a: unzipSync(zip), b: unzipSync(zip) }), /several copies/],
  ['a zip with a password', () => fixture('backup-rezipped/password.zip'), /has a password/],
  ['a zip in bzip2', () => fixture('backup-rezipped/bzip2.zip'), /compressed in a way/],
])('%s is refused with its cause', async (_, make, words) => {
  await expect(readZip(make())).rejects.toThrow(words);
});

test('a copy that is cut off anywhere is refused', async () => {
  for (let length = 0; length < zip.length; length++) {
    await expect(readZip(zip.subarray(0, length))).rejects.toThrow(/cut off/);
  }
});

test('a changed byte anywhere is noticed, or makes no difference', async () => {
  const seen = async ({ savedAt, garden, readPhoto }) =>
    JSON.stringify([
      savedAt,
      garden,
      await readPhoto('photos/basil.jpg'),
      await readPhoto('photos/roma.jpg'),
    ]);
  const whole = await seen(await readZip(zip));
  let noticed = 0;
  for (let place = 0; place < zip.length; place++) {
    const spoilt = Buffer.from(zip);
    spoilt[place] ^= 1 << (place % 8);
    const backup = await readZip(spoilt).catch((error) => expect(error).toBeInstanceOf(Refusal));
    if (!backup || backup.damage.photos > 0) noticed++;
    else expect(await seen(backup)).toBe(whole);
  }
  expect(noticed).toBeGreaterThan(zip.length / 2);
});

test('a record that fails its check is counted and left out', async () => {
  const spoil = ([first, ...rest]) => [{ ...first, at: 1e30 }, ...rest];
  const spoilt = edited({ 'records/waterings-1.json': spoil });
  expect((await readZip(spoilt)).damage).toEqual({ records: 1, photos: 0 });
  expect((await restored(spoilt)).list('waterings')).toHaveLength(
    saved.list('waterings').length - 1,
  );
});

test.each(['../basil.jpg', 'photos/../basil.jpg', '/photos/basil.jpg', 'photos/basil.js'])(
  'a photo named %s is stored under a name of the app’s own',
  async (uri) => {
    const app = await restored(
      edited({
        'records/photos-1.json': (all) => all.map((photo) => ({ ...photo, uri })),
        [uri]: photoBytes(uri),
      }),
    );
    expect([...app.device.photos]).toEqual([expect.stringMatching(/^photos\/[\w-]{12}\.jpg$/)]);
    expect(app.bytesAt(app.list('photos')[0].uri)).toEqual(photoBytes(uri));
  },
);

test('a copy cannot name files to erase', async () => {
  const app = withPhotoBytes(await openApp(createDevice('android', { photos: ['other.txt'] })));
  const marked = edited({
    'garden.json': recounted({ looseFiles: 1 }),
    'records/looseFiles-1.json': json([{ id: 'other.txt' }]),
  });
  await app.dispatch(await restoring(marked));
  expect(app.device.photos).toContain('other.txt');
});

describe('past a limit', () => {
  const manyNames = Array.from({ length: 17 }, (_, index) => `photos/large-${index}.jpg`);
  const withMany = () => edited(Object.fromEntries(manyNames.map((name) => [name, json(0)])));

  test.each([
    ['1,000,000 records', () => edited({ 'garden.json': recounted({ waterings: 1e6 }) })],
    ['400 MB of records', () => claiming(zip, 401e6, 'records/waterings-1.json')],
    ['64 GB', () => claiming(withMany(), 4e9, ...manyNames)],
  ])('of %s, a copy is refused before any record is unpacked', async (words, make) => {
    const report = jest.fn();
    await expect(readBackup(sourceOf(make()), report)).rejects.toThrow(`at most ${words}.`);
    expect(report).not.toHaveBeenCalled();
  });

  test('a file is not unpacked beyond the size that it claims', async () => {
    const name = 'records/waterings-1.json';
    const swollen = claiming(edited({ [name]: new Uint8Array(1e6) }), 100, name);
    await expect(readZip(swollen)).rejects.toThrow(/damaged/);
    await expect(readZip(claiming(zip, 33e6, 'photos/roma.jpg'))).rejects.toThrow(/32 MB/);
  });
});
