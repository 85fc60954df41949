import { ImageManipulator, SaveFormat } from 'expo-image-manipulator';
import * as ImagePicker from 'expo-image-picker';
import { useEffect } from 'react';
import { Platform } from 'react-native';
import { selectSettings } from '@/redux/selectors/records';
import type { AppThunk } from '@/redux/store';
import { addPhoto } from '@/redux/thunks/photos';
import { changeSettings } from '@/redux/thunks/startup';
import { shrunkSize, timeTaken } from '@/rules/photos';
import { readExifDate } from '@/utils/exifDate';
import { notEnoughSpace, Refusal } from '@/utils/refusal';
import { showDone, showFailure } from '@/utils/toast';
import { useAppDispatch } from './useStore';

const PICKER_OPTIONS: ImagePicker.ImagePickerOptions = { mediaTypes: 'images', exif: true };

/** Encoding the pixels anew drops all metadata, the location included. */
async function shrink(source: string) {
  const original = await ImageManipulator.manipulate(source)
    .renderAsync()
    .catch((cause) =>
      Promise.reject(new Refusal('That file could not be read as a photo.', { cause })),
    );
  const size = shrunkSize(original);
  const image = size
    ? await ImageManipulator.manipulate(source).resize(size).renderAsync()
    : original;
  const saved = await image
    .saveAsync({ format: SaveFormat.JPEG, compress: 0.8 })
    .catch((cause) => Promise.reject(notEnoughSpace(cause)));
  return saved.uri;
}

const keep =
  (plantId: string, { assets }: ImagePicker.ImagePickerResult): AppThunk =>
  async (dispatch) => {
    for (const asset of assets ?? []) {
      const takenAt = timeTaken(await readExifDate(asset), Date.now());
      await dispatch(addPhoto(plantId, await shrink(asset.uri), takenAt));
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
    await dispatch(keep(plantId, await launch(PICKER_OPTIONS)));
  };

export const mayUseCamera = async () => (await ImagePicker.requestCameraPermissionsAsync()).granted;

const recoverPhoto: AppThunk = async (dispatch, getState) => {
  const { cameraPlantId } = selectSettings(getState());
  if (!cameraPlantId) return;
  const result = await ImagePicker.getPendingResultAsync();
  if (result && 'assets' in result) await dispatch(keep(cameraPlantId, result));
};

export function usePhotoRecovery() {
  const dispatch = useAppDispatch();
  useEffect(() => void dispatch(recoverPhoto).catch(showFailure), [dispatch]);
}
