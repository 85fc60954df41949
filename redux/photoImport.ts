import { ImageManipulator, SaveFormat } from 'expo-image-manipulator';
import { Platform } from 'react-native';
import { eraseCachedFile, leftInCache } from '@/db/photoFiles';
import { pickPhotos, unclaimedPhotos } from '@/db/photoPicker';
import { shrunkSize, timeTaken } from '@/rules/crops/photos';
import type { PhotoSource, PickedPhoto } from '@/types/photoFiles';
import { notEnoughSpace, Refusal } from '@/utils/refusal';
import { showDone } from '@/utils/toast';
import { selectSettings } from './selectors/records';
import type { AppThunk } from './store';
import { addPhoto } from './thunks/photos';
import { changeSettings } from './thunks/settings';

// A JPEG would turn their clear parts black.
const MAY_BE_CLEAR = /png|gif|webp|avif|svg/;

/** Hears which photo is being added, from 1. */
type OnAdding = (place: number, total: number) => void;

/** Encoding the pixels anew drops all metadata, the location included. */
async function shrink(source: string, name: string, asPng: boolean) {
  const context = ImageManipulator.manipulate(source);
  // A decoded photo takes some 50 MB of native memory, too much to leave to the collector.
  const held: { release(): void }[] = [context];
  async function render() {
    const image = await context
      .renderAsync()
      .catch((cause) =>
        Promise.reject(new Refusal(`${name} could not be read as a photo.`, { cause })),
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
      .saveAsync({ format: asPng ? SaveFormat.PNG : SaveFormat.JPEG, compress: 0.8 })
      .catch((cause) => Promise.reject(notEnoughSpace(cause)));
    return saved.uri;
  } finally {
    held.forEach((object) => object.release());
  }
}

/** One at a time, to spare memory. A file that fails does not stop those after it. */
const keep =
  (plantId: string, picked: PickedPhoto[], onAdding?: OnAdding): AppThunk =>
  async (dispatch) => {
    const failures: unknown[] = [];
    for (const [index, { uri, name, mimeType = '', exifDate }] of picked.entries()) {
      onAdding?.(index + 1, picked.length);
      const asPng = MAY_BE_CLEAR.test(mimeType);
      const called = picked.length === 1 ? 'That file' : (name ?? 'A file');
      try {
        // The picker's copy is at full size, and still says where it was taken.
        const shrunk = await shrink(uri, called, asPng).finally(() => eraseCachedFile(uri));
        const takenAt = timeTaken(exifDate, Date.now());
        await dispatch(addPhoto(plantId, shrunk, takenAt, asPng)).finally(() =>
          eraseCachedFile(shrunk),
        );
      } catch (error) {
        failures.push(error);
      }
    }
    const added = picked.length - failures.length;
    const [cause] = failures;
    if (cause instanceof Refusal && picked.length > 1) {
      throw new Refusal(`${added} of ${picked.length} added. ${cause.message}`, { cause });
    }
    if (cause) throw cause;
    if (added > 0) showDone(added === 1 ? 'Photo added' : `${added} photos added`);
  };

export const importPhotos =
  (plantId: string, source: PhotoSource, onAdding: OnAdding): AppThunk =>
  async (dispatch) => {
    // Android may close the app's screen while the picker is open, so the plant has to outlive it.
    if (Platform.OS === 'android') await dispatch(changeSettings({ cameraPlantId: plantId }));
    await dispatch(keep(plantId, await pickPhotos(source), onAdding));
  };

export const recoverPhotos: AppThunk = async (dispatch, getState) => {
  const { cameraPlantId } = selectSettings(getState());
  const leftovers = leftInCache();
  if (cameraPlantId) await dispatch(keep(cameraPlantId, await unclaimedPhotos()));
  leftovers.forEach(eraseCachedFile);
};
