import { Inflate } from 'fflate';
import type { ByteSource } from '@/types/backup';
import { refuseAbove } from '../limits';
import { damaged, locked, oddlyPacked } from '../refusals';
import { checksum } from './checksum';
import { DEFLATED, fieldsAt, STORED, type ZipEntry } from './entries';

const HEADER_BYTES = 30;
const STEP_BYTES = 16_384;

/** In steps, so that an entry which is far larger than it claims stops at the first of them. */
function inflate(packed: Uint8Array, size: number) {
  const bytes = new Uint8Array(size);
  let filled = 0;
  const stream = new Inflate((piece) => {
    bytes.set(piece, filled);
    filled += piece.length;
  });
  try {
    for (let at = 0; at < packed.length; at += STEP_BYTES) {
      stream.push(packed.subarray(at, at + STEP_BYTES), at + STEP_BYTES >= packed.length);
    }
  } catch (cause) {
    throw damaged(cause);
  }
  return bytes;
}

export const matches = (entry: ZipEntry, bytes: Uint8Array) =>
  bytes.length === entry.size && checksum(bytes) === entry.crc;

/** An entry's bytes exactly as they went in, or a refusal. */
export async function unpack(file: ByteSource, entry: ZipEntry | undefined) {
  if (!entry) throw damaged();
  if (entry.isLocked) throw locked();
  if (entry.method !== STORED && entry.method !== DEFLATED) throw oddlyPacked();
  refuseAbove('fileBytes', Math.max(entry.size, entry.packedSize));

  const header = await fieldsAt(file, entry.offset, HEADER_BYTES);
  const start = entry.offset + HEADER_BYTES + header.number(26, 2) + header.number(28, 2);
  const packed = (await fieldsAt(file, start, entry.packedSize)).bytes;
  const bytes = entry.method === STORED ? packed : inflate(packed, entry.size);
  if (!matches(entry, bytes)) throw damaged();
  return bytes;
}
