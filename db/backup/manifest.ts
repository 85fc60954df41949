import type { ByteSource } from '@/types/backup';
import { instant } from '@/types/shape';
import { sum } from '@/utils/lists';
import { FORMAT_VERSION } from '../migrations';
import { APP, fromJsonBytes, MANIFEST_NAME, PARTS_FOLDER, type Manifest } from './format';
import { refuseAbove } from './limits';
import { damaged, fromNewerApp, notABackup, severalBackups } from './refusals';
import { listEntries, type ZipEntry } from './zip/entries';
import { unpack } from './zip/unpack';

/** A copy that was unpacked and zipped again lies in a folder, among the system's own files. */
function besideManifest(all: Map<string, ZipEntry>) {
  const [path, another] = [...all.keys()].filter((name) =>
    `/${name}`.endsWith(`/${MANIFEST_NAME}`),
  );
  if (!path) throw notABackup();
  if (another) throw severalBackups();
  const folder = path.slice(0, -MANIFEST_NAME.length);
  const entries = new Map<string, ZipEntry>();
  all.forEach(
    (entry, name) => name.startsWith(folder) && entries.set(name.slice(folder.length), entry),
  );
  return entries;
}

function checkedManifest(parsed: unknown): Manifest {
  const { app, version, savedAt, counts, missingPhotos } = Object(parsed);
  if (app !== APP) throw notABackup();
  // First, as a newer release may have changed any of the other fields.
  if (version > FORMAT_VERSION) throw fromNewerApp();
  const isCount = (value: unknown) => Number.isInteger(value) && Number(value) >= 0;
  const isSound =
    isCount(version) &&
    version > 0 &&
    instant(savedAt) &&
    isCount(counts?.plants) &&
    Object.values(counts).every(isCount) &&
    Array.isArray(missingPhotos);
  if (!isSound) throw damaged();
  return { app, version, savedAt, counts, missingPhotos };
}

/** What the file says that it holds. One past a limit is refused before any of it is unpacked. */
export async function readManifest(file: ByteSource) {
  const entries = besideManifest(await listEntries(file));
  const manifest = checkedManifest(fromJsonBytes(await unpack(file, entries.get(MANIFEST_NAME))));
  const bytesIn = (folder: string) =>
    sum([...entries].map(([name, { size }]) => (name.startsWith(folder) ? size : 0)));
  refuseAbove('records', sum(Object.values(manifest.counts)));
  refuseAbove('recordBytes', bytesIn(PARTS_FOLDER));
  refuseAbove('unpackedBytes', bytesIn(''));
  return { entries, manifest };
}
