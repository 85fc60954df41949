import { ZipPassThrough } from 'fflate';

/** CRC-32, which fflate only offers as a part of writing an entry. */
export function checksum(bytes: Uint8Array) {
  const entry = new ZipPassThrough('');
  entry.ondata = () => {};
  entry.push(bytes, true);
  return entry.crc >>> 0;
}
