// A browser has no documents folder, and localStorage is too small for photos.
import { del, get, set } from 'idb-keyval';
import type { PhotoFiles } from '@/types/photoFiles';
import { isPng } from './photoUri';

const addresses = new Map<string, string>();

export const photoFiles: PhotoFiles = {
  async save(source, uri) {
    await set(uri, await (await fetch(source)).blob());
  },
  async read(uri) {
    const blob = await get<Blob>(uri);
    return blob ? new Uint8Array(await blob.arrayBuffer()) : null;
  },
  write: (uri, bytes) =>
    set(uri, new Blob([bytes as BlobPart], { type: isPng(uri) ? 'image/png' : 'image/jpeg' })),
  async erase(uri) {
    await del(uri);
    URL.revokeObjectURL(addresses.get(uri) ?? '');
    addresses.delete(uri);
  },
  async locate(uri) {
    const blob = await get<Blob>(uri);
    if (blob && !addresses.has(uri)) addresses.set(uri, URL.createObjectURL(blob));
    return addresses.get(uri) ?? null;
  },
};

export const leftInCache = (): string[] => [];

export const eraseCachedFile = (address: string) => URL.revokeObjectURL(address);
