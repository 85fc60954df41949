import type { ImagePickerAsset } from 'expo-image-picker';

export const readExifDate = async ({ exif }: ImagePickerAsset): Promise<unknown> =>
  exif?.DateTimeOriginal ?? exif?.DateTime;
