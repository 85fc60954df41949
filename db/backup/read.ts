import type { ByteSource, Report } from '@/types/backup';
import { everyRecordIn } from '../garden';
import { gardenFrom } from '../wholeGarden';
import { fromJsonBytes, partName } from './format';
import { readManifest } from './manifest';
import { BadFile, damaged } from './refusals';
import { matches, unpack } from './zip/unpack';

export type Backup = Awaited<ReturnType<typeof readBackup>>;

/** Checks every byte of a copy. Its photos stay in the file, which has to stay open. */
export async function readBackup(file: ByteSource, report: Report) {
  const { entries, manifest } = await readManifest(file);
  const total = entries.size;
  let done = 0;

  const lists = new Map<string, unknown[]>();
  for (const [collection, count] of Object.entries(manifest.counts)) {
    const records: unknown[] = [];
    for (let number = 1; records.length < count; number++) {
      await report(done++, total);
      const part = fromJsonBytes(await unpack(file, entries.get(partName(collection, number))));
      if (!Array.isArray(part) || records.length + part.length > count) throw damaged();
      for (const record of part) records.push(record);
    }
    lists.set(collection, records);
  }
  const { version, savedAt } = manifest;
  const { garden, refused } = gardenFrom(version, Object.fromEntries(lists), savedAt);

  const damage = { records: refused, photos: 0 };
  const uris = new Set(everyRecordIn(garden, 'photos').map((photo) => photo.uri));
  manifest.missingPhotos.forEach((uri) => uris.delete(uri));
  for (const uri of uris) {
    await report(done++, total);
    await unpack(file, entries.get(uri)).catch((error) => {
      if (!(error instanceof BadFile)) throw error;
      // One bad photo must not cost the grower years of logs.
      entries.delete(uri);
      damage.photos++;
    });
  }
  await report(total, total);

  return {
    savedAt,
    garden,
    damage,
    hasPhoto: (uri: string) => entries.has(uri),
    isSamePhoto: (uri: string, bytes: Uint8Array) => matches(entries.get(uri)!, bytes),
    readPhoto: (uri: string) => unpack(file, entries.get(uri)),
  };
}
