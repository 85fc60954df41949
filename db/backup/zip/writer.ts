import { deflateSync, Zip, type ZipInputFile } from 'fflate';
import type { Append } from '@/types/backup';
import { checksum } from './checksum';
import { DEFLATED, STORED } from './entries';

// A zip's dates run from 1980 to 2099, and a phone with a wrong clock must still get its copy.
const zipTime = (instant: number) =>
  Math.min(Math.max(instant, Date.UTC(1981, 0)), Date.UTC(2099, 0));

/** Each entry is written out as it is added. */
export function createZipWriter(append: Append, now: number) {
  const zip = new Zip((error, bytes) => {
    if (error) throw error;
    append(bytes);
  });

  // Not fflate's own entries: the zip would hold each one's buffers until it ends.
  function add(filename: string, bytes: Uint8Array, compression: number, packed: Uint8Array) {
    const [size, crc, mtime] = [bytes.length, checksum(bytes), zipTime(now)];
    const entry: ZipInputFile = { filename, size, crc, compression, mtime };
    zip.add(entry);
    entry.ondata!(null, packed as Uint8Array<ArrayBuffer>, true);
  }

  return {
    store: (name: string, bytes: Uint8Array) => add(name, bytes, STORED, bytes),
    deflate: (name: string, bytes: Uint8Array) =>
      add(name, bytes, DEFLATED, deflateSync(bytes, { level: 1 })),
    end: () => zip.end(),
  };
}
