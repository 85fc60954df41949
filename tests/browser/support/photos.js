import { add } from '@/db/garden';
import { NOW, showcase } from './garden';

const PHOTOS = ['Sungold', 'Sungold', 'Basil'].map((plantId, index) => ({
  id: `photo-${index}`,
  plantId,
  uri: `photos/photo-${index}.jpg`,
  takenAt: NOW - index,
}));

/** The showcase with the records of three photos. A test supplies their files. */
export const photographed = { ...showcase, changes: PHOTOS.map((photo) => add('photos', photo)) };
export const photoUris = PHOTOS.map((photo) => photo.uri);

/** An APP1 segment whose only fact is the date taken. */
function exifSegment(taken) {
  const entry = (tag, type, count, value) => {
    const directory = Buffer.alloc(18);
    directory.writeUInt16BE(1, 0);
    directory.writeUInt16BE(tag, 2);
    directory.writeUInt16BE(type, 4);
    directory.writeUInt32BE(count, 6);
    directory.writeUInt32BE(value, 10);
    return directory;
  };
  const body = Buffer.concat([
    Buffer.from('Exif\0\0MM\0*\0\0\0\x08', 'latin1'),
    entry(0x8769, 4, 1, 26),
    entry(0x9003, 2, 20, 44),
    Buffer.from(`${taken}\0`),
  ]);
  return Buffer.concat([Buffer.from([0xff, 0xe1, 0, body.length + 2]), body]);
}

/** A 3,000 by 1,500 photo, as a camera would save it. */
export async function drawPhoto(page, taken, colour = 'green', mimeType = 'image/jpeg') {
  const address = await page.evaluate(
    ([fillStyle, type]) => {
      const canvas = Object.assign(document.createElement('canvas'), { width: 3000, height: 1500 });
      const brush = Object.assign(canvas.getContext('2d'), { fillStyle });
      brush.fillRect(500, 300, 2000, 900);
      return canvas.toDataURL(type);
    },
    [colour, mimeType],
  );
  const jpeg = Buffer.from(address.split(',')[1], 'base64');
  const buffer = taken
    ? Buffer.concat([jpeg.subarray(0, 2), exifSegment(taken), jpeg.subarray(2)])
    : jpeg;
  return { name: 'plant', mimeType, buffer };
}

export async function pickFile(app, button, file) {
  const [chooser] = await Promise.all([
    app.button(button).page().waitForEvent('filechooser'),
    app.tap(button),
  ]);
  await chooser.setFiles(file);
}

/** Each stored file as base 64, by its name. */
export const storedBytes = (page) =>
  page.evaluate(async () => {
    const done = (request, event = 'onsuccess') =>
      new Promise((resolve) => (request[event] = () => resolve(request.result)));
    const files = {};
    if ((await indexedDB.databases()).every(({ name }) => name !== 'keyval-store')) return files;
    const database = await done(indexedDB.open('keyval-store'));
    const store = () => database.transaction('keyval').objectStore('keyval');
    for (const name of await done(store().getAllKeys())) {
      const reader = new FileReader();
      reader.readAsDataURL(await done(store().get(name)));
      files[name] = (await done(reader, 'onload')).split(',')[1];
    }
    return files;
  });

export const storedFiles = async (page) =>
  page.evaluate(
    (files) =>
      Promise.all(
        files.map(atob).map(async (text) => {
          const bytes = Uint8Array.from(text, (letter) => letter.charCodeAt(0));
          const { width, height } = await createImageBitmap(new Blob([bytes]));
          return { width, height, hasExif: text.includes('Exif') };
        }),
      ),
    Object.values(await storedBytes(page)),
  );
