import type { Append, Report } from '@/types/backup';
import type { PhotoFiles } from '@/types/photoFiles';
import { sum } from '@/utils/lists';
import { collections, everyRecordIn, type Garden } from '../garden';
import { FORMAT_VERSION } from '../migrations';
import {
  APP,
  MANIFEST_NAME,
  partName,
  RECORDS_PER_PART,
  toJsonBytes,
  type Manifest,
} from './format';
import { refuseAbove } from './limits';
import { createZipWriter } from './zip/writer';

interface Contents {
  garden: Garden;
  photoFiles: PhotoFiles;
  savedAt: number;
}

/** Holds one part or one photo at a time. Returns how many photos had no file to copy. */
export async function writeBackup(
  { garden, photoFiles, savedAt }: Contents,
  append: Append,
  report: Report,
) {
  const lists = collections
    .filter((collection) => collection !== 'looseFiles')
    .map((collection) => ({ collection, records: everyRecordIn(garden, collection) }));
  const counts = Object.fromEntries(lists.map((list) => [list.collection, list.records.length]));
  refuseAbove('records', sum(Object.values(counts)));

  const uris = new Set(everyRecordIn(garden, 'photos').map((photo) => photo.uri));
  const partsIn = (count: number) => Math.ceil(count / RECORDS_PER_PART);
  const total = uris.size + sum(Object.values(counts).map(partsIn));
  let done = 0;

  const zip = createZipWriter(append, savedAt);
  for (const { collection, records } of lists) {
    for (let number = 1; number <= partsIn(records.length); number++) {
      await report(done++, total);
      const part = records.slice((number - 1) * RECORDS_PER_PART, number * RECORDS_PER_PART);
      zip.deflate(partName(collection, number), toJsonBytes(part));
    }
  }

  const missingPhotos: string[] = [];
  for (const uri of uris) {
    await report(done++, total);
    const bytes = await photoFiles.read(uri).catch(() => null);
    if (bytes) zip.store(uri, bytes);
    else missingPhotos.push(uri);
  }

  const manifest: Manifest = { app: APP, version: FORMAT_VERSION, savedAt, counts, missingPhotos };
  zip.deflate(MANIFEST_NAME, toJsonBytes(manifest));
  zip.end();
  return missingPhotos.length;
}
