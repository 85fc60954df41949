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
export async function drawPhoto(page, taken) {
  const address = await page.evaluate(() => {
    const canvas = Object.assign(document.createElement('canvas'), { width: 3000, height: 1500 });
    const brush = Object.assign(canvas.getContext('2d'), { fillStyle: 'green' });
    brush.fillRect(500, 300, 2000, 900);
    return canvas.toDataURL('image/jpeg');
  });
  const jpeg = Buffer.from(address.split(',')[1], 'base64');
  const buffer = taken
    ? Buffer.concat([jpeg.subarray(0, 2), exifSegment(taken), jpeg.subarray(2)])
    : jpeg;
  return { name: 'plant.jpg', mimeType: 'image/jpeg', buffer };
}

export async function pickFile(page, button, file) {
  const [chooser] = await Promise.all([page.waitForEvent('filechooser'), button.click()]);
  await chooser.setFiles(file);
}

export const storedFiles = (page) =>
  page.evaluate(async () => {
    const done = (request) =>
      new Promise((resolve) => (request.onsuccess = () => resolve(request.result)));
    const database = await done(indexedDB.open('keyval-store'));
    const blobs = await done(database.transaction('keyval').objectStore('keyval').getAll());
    const describe = async (blob) => {
      const { width, height } = await createImageBitmap(blob);
      return { width, height, hasExif: (await blob.text()).includes('Exif') };
    };
    return Promise.all(blobs.map(describe));
  });
