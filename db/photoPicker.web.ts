// In a browser, expo-image-picker reads no EXIF, and drops all files when one is not an image.
import { parse } from 'exifr/dist/mini.esm.js';
import type { PhotoSource, PickedPhoto } from '@/types/photoFiles';
import { chooseFiles } from '@/utils/chooseFiles.web';

const DATE_TIME_ORIGINAL = 0x9003;

async function photoOf(file: File): Promise<PickedPhoto> {
  const tags = await parse(file, { reviveValues: false }).catch(() => undefined);
  return {
    uri: URL.createObjectURL(file),
    name: file.name,
    mimeType: file.type,
    exifDate: tags?.[DATE_TIME_ORIGINAL],
  };
}

export async function pickPhotos(source: PhotoSource) {
  const files = await chooseFiles({
    accept: 'image/*',
    ...(source === 'camera' ? { capture: 'environment' } : { multiple: '' }),
  });
  return Promise.all(files.map(photoOf));
}

export const mayUseCamera = async () => true;

export const unclaimedPhotos = async (): Promise<PickedPhoto[]> => [];
