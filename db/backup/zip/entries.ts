// Reads the list at the end of a zip. fflate's streaming reader does without it, and so takes a
// photo that happens to hold a zip signature for the end of its entry.
import { strFromU8 } from 'fflate';
import type { ByteSource } from '@/types/backup';
import { refuseAbove } from '../limits';
import { cutOff, damaged, notABackup } from '../refusals';

export const STORED = 0;
export const DEFLATED = 8;

export interface ZipEntry {
  isLocked: boolean;
  method: number;
  crc: number;
  size: number;
  packedSize: number;
  offset: number;
}

const ENTRY_MARK = 'PK\x03\x04';
const END_MARK = 'PK\x05\x06';
const LOCATOR_MARK = 'PK\x06\x07';
const END_BYTES = 22;
const LOCATOR_BYTES = 20;
const LONGEST_COMMENT = 0xffff;
// ZIP64, for more than 4 GB: the real number is in an extra field.
const SEE_EXTRA = 0xffffffff;
const ZIP64_EXTRA = 1;

/** A piece of the file, as little-endian numbers and as text. */
export async function fieldsAt(file: ByteSource, offset: number, length: number) {
  if (offset + length > file.size) throw damaged();
  const bytes = await file.read(offset, length);
  return {
    bytes,
    text: (at: number, count: number) => strFromU8(bytes.subarray(at, at + count), true),
    number(at: number, count: number) {
      if (at + count > bytes.length) throw damaged();
      return bytes.subarray(at, at + count).reduceRight((total, byte) => total * 256 + byte, 0);
    },
  };
}

async function findList(file: ByteSource) {
  const length = Math.min(file.size, LOCATOR_BYTES + END_BYTES + LONGEST_COMMENT);
  const tail = await fieldsAt(file, file.size - length, length);
  const end = tail.text(0, length).lastIndexOf(END_MARK);
  if (end < 0 || end + END_BYTES > length) return null;
  if (end < LOCATOR_BYTES || tail.text(end - LOCATOR_BYTES, 4) !== LOCATOR_MARK) {
    return { length: tail.number(end + 12, 4), offset: tail.number(end + 16, 4) };
  }
  const end64 = await fieldsAt(file, tail.number(end - 12, 8), 56);
  return { length: end64.number(40, 8), offset: end64.number(48, 8) };
}

/** Every entry by its name, with Windows' backslashes turned round. */
export async function listEntries(file: ByteSource) {
  const list = await findList(file);
  if (!list || list.offset + list.length > file.size) {
    const start = await fieldsAt(file, 0, Math.min(file.size, 4));
    throw ENTRY_MARK.startsWith(start.text(0, 4)) ? cutOff() : notABackup();
  }
  refuseAbove('listBytes', list.length);
  const { number, text } = await fieldsAt(file, list.offset, list.length);
  const entries = new Map<string, ZipEntry>();

  for (let at = 0; at < list.length;) {
    const nameLength = number(at + 28, 2);
    const extras = at + 46 + nameLength;
    let wideCount = 0;
    const wide = (place: number) => {
      if (number(place, 4) !== SEE_EXTRA) return number(place, 4);
      let extra = extras;
      while (number(extra, 2) !== ZIP64_EXTRA) extra += 4 + number(extra + 2, 2);
      return number(extra + 4 + 8 * wideCount++, 8);
    };
    entries.set(text(at + 46, nameLength).replace(/\\/g, '/'), {
      isLocked: number(at + 8, 2) % 2 === 1,
      method: number(at + 10, 2),
      crc: number(at + 16, 4),
      // In the order that the extra field has them.
      size: wide(at + 24),
      packedSize: wide(at + 20),
      offset: wide(at + 42),
    });
    at = extras + number(at + 30, 2) + number(at + 32, 2);
  }
  return entries;
}
