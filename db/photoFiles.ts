import { File, Paths } from 'expo-file-system';
import type { PhotoFiles } from '@/types/photoFiles';

const fileAt = (uri: string) => new File(Paths.document, uri);

export const photoFiles: PhotoFiles = {
  async save(source, uri) {
    const target = fileAt(uri);
    target.parentDirectory.create({ intermediates: true, idempotent: true });
    await new File(source).move(target);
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

/** Never fails: the system empties the cache by itself in the end. */
export function eraseCachedImage(address: string) {
  try {
    new File(address).delete();
  } catch {}
}
