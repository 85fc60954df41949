import * as ImagePicker from 'expo-image-picker';
import type { PhotoSource, PickedPhoto } from '@/types/photoFiles';
import { notEnoughSpace, Refusal } from '@/utils/refusal';

const OPTIONS: ImagePicker.ImagePickerOptions = { mediaTypes: 'images', exif: true };

// How Android and iOS report that the picker could not write its copy, or read the original.
const DISK_FULL = /^ERR_FAILED_TO_(CREATE|WRITE)_/;
const UNREADABLE = /^ERR_(FAILED_TO_(READ|PICK)_|INVALID_MEDIA_TYPE)/;

function pickerFailure(cause: { code?: string }) {
  const { code = '' } = cause;
  if (DISK_FULL.test(code)) return notEnoughSpace(cause);
  if (UNREADABLE.test(code)) {
    return new Refusal('The phone could not open a file that you picked. Pick again without it.');
  }
  // Android 9 and older also ask for storage as the camera opens.
  if (code !== 'ERR_USER_REJECTED_PERMISSIONS') return cause;
  return new Refusal('The camera needs storage access. Allow it, or choose from your library.');
}

const photosOf = ({ assets }: ImagePicker.ImagePickerResult) =>
  (assets ?? []).map(({ uri, fileName, mimeType, exif }): PickedPhoto => ({
    uri,
    name: fileName ?? null,
    mimeType,
    exifDate: exif?.DateTimeOriginal ?? exif?.DateTime,
  }));

export function pickPhotos(source: PhotoSource) {
  const picking =
    source === 'camera'
      ? ImagePicker.launchCameraAsync(OPTIONS)
      : ImagePicker.launchImageLibraryAsync({ ...OPTIONS, allowsMultipleSelection: true });
  return picking.then(photosOf, (cause) => Promise.reject(pickerFailure(cause)));
}

export const mayUseCamera = async () => (await ImagePicker.requestCameraPermissionsAsync()).granted;

/** What was picked while Android had closed the app's screen to free memory. */
export async function unclaimedPhotos() {
  const result = await ImagePicker.getPendingResultAsync();
  return result && 'assets' in result ? photosOf(result) : [];
}
