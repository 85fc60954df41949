import { ImageManipulator, SaveFormat } from 'expo-image-manipulator';
import * as ImagePicker from 'expo-image-picker';
import { Platform } from 'react-native';
import { eraseCachedImage } from '@/db/photoFiles';
import { shrunkSize, timeTaken } from '@/rules/crops/photos';
import { readExifDate } from '@/utils/exifDate';
import { notEnoughSpace, Refusal } from '@/utils/refusal';
import { showDone } from '@/utils/toast';
import { selectSettings } from './selectors/records';
import type { AppThunk } from './store';
import { addPhoto } from './thunks/photos';
import { changeSettings } from './thunks/settings';

const PICKER_OPTIONS: ImagePicker.ImagePickerOptions = { mediaTypes: 'images', exif: true };

// How Android and iOS report that the picker could not write its copy.
const DISK_FULL = /^ERR_FAILED_TO_(CREATE|WRITE)_/;

function pickerFailure(cause: { code?: string }) {
  if (DISK_FULL.test(cause.code ?? '')) return notEnoughSpace(cause);
  // Android 9 and older also ask for storage as the camera opens.
  if (cause.code !== 'ERR_USER_REJECTED_PERMISSIONS') return cause;
  return new Refusal('The camera needs storage access. Allow it, or choose from your library.');
}

/** Encoding the pixels anew drops all metadata, the location included. */
async function shrink(source: string) {
  const context = ImageManipulator.manipulate(source);
  // A decoded photo takes some 50 MB of native memory, too much to leave to the collector.
  const held: { release(): void }[] = [context];
  async function render() {
    const image = await context
      .renderAsync()
      .catch((cause) =>
        Promise.reject(new Refusal('That file could not be read as a photo.', { cause })),
      );
    held.push(image);
    return image;
  }
  try {
    let image = await render();
    const size = shrunkSize(image);
    if (size) {
      context.resize(size);
      image = await render();
    }
    const saved = await image
      .saveAsync({ format: SaveFormat.JPEG, compress: 0.8 })
      .catch((cause) => Promise.reject(notEnoughSpace(cause)));
    return saved.uri;
  } finally {
    held.forEach((object) => object.release());
  }
}

const keep =
  (plantId: string, { assets }: ImagePicker.ImagePickerResult): AppThunk =>
  async (dispatch) => {
    for (const asset of assets ?? []) {
      const takenAt = timeTaken(await readExifDate(asset), Date.now());
      // The picker's copy is at full size, and still says where it was taken.
      const shrunk = await shrink(asset.uri).finally(() => eraseCachedImage(asset.uri));
      await dispatch(addPhoto(plantId, shrunk, takenAt)).finally(() => eraseCachedImage(shrunk));
      showDone('Photo added');
    }
  };

export const importPhoto =
  (plantId: string, source: 'camera' | 'library'): AppThunk =>
  async (dispatch) => {
    // Android may kill the app while the picker is open, so the plant has to outlive it.
    if (Platform.OS === 'android') await dispatch(changeSettings({ cameraPlantId: plantId }));
    const launch =
      source === 'camera' ? ImagePicker.launchCameraAsync : ImagePicker.launchImageLibraryAsync;
    const result = await launch(PICKER_OPTIONS).catch((cause) =>
      Promise.reject(pickerFailure(cause)),
    );
    await dispatch(keep(plantId, result));
  };

export const mayUseCamera = async () => (await ImagePicker.requestCameraPermissionsAsync()).granted;

export const recoverPhoto: AppThunk = async (dispatch, getState) => {
  const { cameraPlantId } = selectSettings(getState());
  if (!cameraPlantId) return;
  const result = await ImagePicker.getPendingResultAsync();
  if (result && 'assets' in result) await dispatch(keep(cameraPlantId, result));
};
