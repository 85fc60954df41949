import { Directory, File, Paths } from 'expo-file-system';
import type { PhotoFiles } from '@/types/photoFiles';

const fileAt = (uri: string) => new File(Paths.document, uri);

function placeFor(uri: string) {
  const file = fileAt(uri);
  file.parentDirectory.create({ intermediates: true, idempotent: true });
  return file;
}

export const photoFiles: PhotoFiles = {
  async save(source, uri) {
    await new File(source).move(placeFor(uri));
  },
  async read(uri) {
    const file = fileAt(uri);
    return file.exists ? file.bytes() : null;
  },
  async write(uri, bytes) {
    placeFor(uri).write(bytes);
    // Android writes as much as fits on a full disk, and reports no error.
    if (fileAt(uri).size !== bytes.length) throw new Error('The photo was written in part.');
  },
  async erase(uri) {
    const file = fileAt(uri);
    if (file.exists) file.delete();
  },
  async locate(uri) {
    const file = fileAt(uri);
    return file.exists ? file.uri : null;
  },
};

export const BACKUP_CACHE = 'backup';
export const SHARED_CACHE = 'shared';

/** What a kill has left in the cache, such as a camera's original with its location. */
export const leftInCache = () =>
  ['ImagePicker', 'ImageManipulator', BACKUP_CACHE, SHARED_CACHE]
    .map((name) => new Directory(Paths.cache, name))
    .flatMap((folder) => (folder.exists ? folder.list().map((file) => file.uri) : []));

/** Never fails: the system empties the cache by itself in the end. */
export function eraseCachedFile(address: string) {
  try {
    new File(address).delete();
  } catch {}
}
