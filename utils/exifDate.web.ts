// The picker reads no EXIF in a browser.
import { parse } from 'exifr/dist/mini.esm.js';
import type { ImagePickerAsset } from 'expo-image-picker';

const DATE_TIME_ORIGINAL = 0x9003;

export async function readExifDate({ file }: ImagePickerAsset): Promise<unknown> {
  const tags = file && (await parse(file, { reviveValues: false }).catch(() => undefined));
  return tags?.[DATE_TIME_ORIGINAL];
}
