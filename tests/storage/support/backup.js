import { readBackup } from '@/db/backup/read';
import { writeBackup } from '@/db/backup/write';
import { restoreGarden } from '@/redux/thunks/restore';
import { photoBytes } from './photoBytes';
import { NOW } from './sample';

const unreported = async () => {};

/** Gives a device's photos their bytes. Those that it already has get theirs from their names. */
export function withPhotoBytes(app, bytesOf = photoBytes) {
  const { photos, photoFiles } = app.device;
  const written = new Map();
  app.bytesAt = (uri) => (photos.has(uri) ? (written.get(uri) ?? bytesOf(uri)) : null);
  photoFiles.read = async (uri) => app.bytesAt(uri);
  photoFiles.write = async (uri, bytes) => {
    written.set(uri, bytes.slice(0, 10));
    await photoFiles.save(null, uri);
    written.set(uri, bytes);
  };
  return app;
}

export async function zipOf({ getState, device: { photoFiles } }, savedAt = NOW) {
  const pieces = [];
  const contents = { garden: getState().garden, photoFiles, savedAt };
  await writeBackup(contents, (bytes) => pieces.push(bytes), unreported);
  return Buffer.concat(pieces);
}

export const sourceOf = (zip) => ({
  size: zip.length,
  read: async (offset, length) => new Uint8Array(zip.subarray(offset, offset + length)),
});

export const readZip = (zip) => readBackup(sourceOf(zip), unreported);

export const restoring = async (zip) => restoreGarden(await readZip(zip), unreported);

/** Every record, with each photo's bytes in place of its file's name. */
export function contentsOf(app, bytesAt = app.bytesAt) {
  const records = app.records();
  const picture = (uri) => bytesAt(uri) && Buffer.from(bytesAt(uri)).toString('base64');
  return { ...records, photos: records.photos.map((one) => ({ ...one, uri: picture(one.uri) })) };
}
