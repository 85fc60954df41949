// An image is a file of JSON: { width, height, exif }. As on a phone, both libraries write to the cache.
import { Directory, File, Paths } from 'expo-file-system';
import { device } from './device';

let lastNumber = 0;

function cacheImage(image, folder = 'ImagePicker') {
  const file = new File(Paths.cache, folder, `image-${++lastNumber}.jpg`);
  file.create({ intermediates: true });
  file.write(JSON.stringify(image));
  return file.uri;
}

const readImage = (uri) => JSON.parse(new File(uri).textSync());

/** Every image under a folder. */
export const imagesIn = (folder) =>
  folder
    .list()
    .filter((item) => item.name !== 'second-copy')
    .flatMap((item) => (item instanceof Directory ? imagesIn(item) : [readImage(item.uri)]));

async function launch(options) {
  const image = device.nextImage;
  if (image instanceof Error) throw image;
  if (!image) return { canceled: true, assets: null };
  const assets = [image]
    .flat()
    .slice(0, options.allowsMultipleSelection ? undefined : 1)
    .map((one) => ({ ...one, uri: cacheImage(one), exif: options.exif ? one.exif : null }));
  const result = { canceled: false, assets };
  if (!device.killsAppInPicker) return result;
  device.pendingResult = result;
  return new Promise(() => {});
}

export const picker = {
  requestCameraPermissionsAsync: async () => ({ granted: device.allowsCamera }),
  async launchCameraAsync(options) {
    if (!device.allowsCamera) throw new Error('Missing camera permission.');
    return launch(options);
  },
  launchImageLibraryAsync: launch,
  async getPendingResultAsync() {
    const result = device.pendingResult;
    device.pendingResult = null;
    return result;
  },
};

/** Stands for native memory, which is held until it is released. */
function held(object) {
  device.heldImages.add(object);
  return Object.assign(object, { release: () => device.heldImages.delete(object) });
}

function manipulate(source) {
  let { width, height, isClear } = readImage(source);
  const context = held({
    resize(size) {
      const scale = size.width ? size.width / width : size.height / height;
      [width, height] = [Math.round(width * scale), Math.round(height * scale)];
      return context;
    },
    async renderAsync() {
      if (!width) throw new Error('Could not load the image.');
      const pixels = { width, height };
      return held({
        ...pixels,
        // Android's JPEG encoder turns clear pixels black.
        async saveAsync({ format }) {
          const saved = { ...pixels, isClear: (isClear && format === 'png') || undefined };
          return { ...pixels, uri: cacheImage(saved, 'ImageManipulator') };
        },
      });
    },
  });
  return context;
}

export const manipulator = {
  SaveFormat: { JPEG: 'jpeg', PNG: 'png' },
  ImageManipulator: { manipulate },
};
