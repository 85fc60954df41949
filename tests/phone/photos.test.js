import { Directory, File, Paths } from 'expo-file-system';
import { screen } from 'expo-router/testing-library';
import { Platform } from 'react-native';
import { basil } from '../browser/support/garden';
import { button, heading, pick, press, restartApp, startApp, stored } from './support/app';
import { device } from './support/device';
import { imagesIn } from './support/images';

const GALLERY = '/plant/Basil/gallery';
const garden = {
  crops: [
    ...basil({ entries: [[1, 850, 300]] }).crops,
    { name: 'Ferns', plants: [{ name: 'Maidenhair', entries: [[1, null, 200]] }] },
  ],
};

function addPhoto(way = 'Add photo', image = { width: 800, height: 600 }) {
  device.nextImage = image;
  return press(way);
}

const shownAddress = () => screen.getByLabelText('Plant photo').props.source.uri;

async function expectNothingKept() {
  expect(await stored('photos')).toEqual([]);
  expect(imagesIn(Paths.document)).toEqual([]);
  expect(imagesIn(Paths.cache)).toEqual([]);
  expect(device.heldImages.size).toBe(0);
}

beforeEach(() => startApp(GALLERY, garden));

test('acceptance 10: deleting a crop removes its events and photo files, and the totals drop', async () => {
  await addPhoto();
  await addPhoto();
  await restartApp('/plant/Maidenhair/gallery');
  await addPhoto('Add photo', { width: 500, height: 500 });
  expect(imagesIn(Paths.document)).toHaveLength(3);
  await restartApp('/statistics');
  expect(screen.getByLabelText('All water: 500 ml')).toBeOnTheScreen();

  await restartApp('/crop/edit?id=Herbs');
  await press('Delete crop');
  await press('Delete');
  await press('Statistics');
  expect(screen.getByLabelText('All water: 200 ml')).toBeOnTheScreen();
  expect(await stored('crops')).toMatchObject([{ name: 'Ferns' }]);
  expect(await stored('waterings')).toMatchObject([{ plantId: 'Maidenhair' }]);
  expect(await stored('photos')).toMatchObject([{ plantId: 'Maidenhair' }]);
  expect(imagesIn(Paths.document)).toEqual([{ width: 500, height: 500 }]);
});

test('acceptance 12: with the camera denied there is an explanation, and the library works', async () => {
  device.allowsCamera = false;
  await addPhoto();
  expect(screen.getByText(/may not use the camera/)).toBeOnTheScreen();
  await expectNothingKept();

  await addPhoto('Choose from library');
  expect(new File(shownAddress()).exists).toBe(true);
});

test.each([
  [4000, 3000, { width: 2000, height: 1500 }],
  [3000, 4000, { width: 1500, height: 2000 }],
  [800, 600, { width: 800, height: 600 }],
])('a photo of %i by %i is kept as %j, with no location left', async (width, height, kept) => {
  await addPhoto('Add photo', { width, height, exif: { GPSLatitude: 52.5 } });
  expect(imagesIn(Paths.document)).toEqual([kept]);
  expect(imagesIn(Paths.cache)).toEqual([]);
  expect(device.heldImages.size).toBe(0);
});

test('a transparent PNG stays one', async () => {
  const image = { width: 800, height: 600, isClear: true };
  await addPhoto('Choose from library', { ...image, mimeType: 'image/png' });
  expect(imagesIn(Paths.document)).toEqual([image]);
  expect(shownAddress()).toMatch(/\.png$/);
});

test('a library photo keeps the date it was taken, and one without is from today', async () => {
  const exif = { DateTimeOriginal: '2026:05:06 09:30:00', DateTime: '2026:05:19 20:00:00' };
  await addPhoto('Choose from library', { width: 800, height: 600, exif });
  expect(screen.getByRole('button', { name: 'Photo of 6 May, 09:30' })).toBeOnTheScreen();
  expect(heading('Week 1')).toBeOnTheScreen();
  expect(heading('Week 3')).toBeNull();

  await addPhoto('Choose from library');
  expect(heading('Week 3')).toBeOnTheScreen();
});

const takenOn = (day) => ({
  width: 800,
  height: 600,
  exif: { DateTimeOriginal: `2026:05:${day} 09:30:00` },
});

test('the library gives several photos at once, and a bad file loses none of the others', async () => {
  await addPhoto('Choose from library', [takenOn('06'), { fileName: 'scan.tif' }, takenOn('13')]);
  const words = '2 of 3 added. scan.tif could not be read as a photo.';
  expect(screen.getByText(words)).toBeOnTheScreen();
  expect(await stored('photos')).toHaveLength(2);
  expect(imagesIn(Paths.cache)).toEqual([]);
  expect(device.heldImages.size).toBe(0);
});

test('the viewer steps through the photos, and follows one whose date is changed', async () => {
  await addPhoto('Choose from library', ['06', '13', '19'].map(takenOn));
  expect(screen.getByText('3 photos added')).toBeOnTheScreen();
  await press('Photo of 13 May, 09:30');
  await press('Next photo');
  expect(button('Next photo')).toBeDisabled();
  const address = shownAddress();

  await press('Change date');
  await pick('Date taken', new Date(2026, 4, 5));
  await press('Save');
  expect(screen.getByText('5 May, 09:30 · 1 of 3')).toBeOnTheScreen();
  expect(shownAddress()).toBe(address);
  expect(button('Previous photo')).toBeDisabled();
});

test.each(['Add photo', 'Choose from library'])(
  'cancelling "%s" leaves no record and no file',
  async (way) => {
    await addPhoto(way, null);
    expect(heading('No photos yet')).toBeOnTheScreen();
    await expectNothingKept();
  },
);

describe('a failure leaves no record and no file', () => {
  /** Replaces the next move of a photo. */
  function onMove(replacement) {
    const { move } = File.prototype;
    const spy = jest
      .spyOn(File.prototype, 'move')
      .mockImplementation(async function (target, options) {
        if (target.extension !== '.jpg') return move.call(this, target, options);
        spy.mockRestore();
        await replacement(() => move.call(this, target), target);
      });
  }

  test('a copy that stops halfway says "Not enough space"', async () => {
    onMove((_, target) => {
      target.write('{"wid');
      throw new Error('No space left on device.');
    });
    await addPhoto();
    expect(screen.getByText('Not enough space')).toBeOnTheScreen();
    await expectNothingKept();
  });

  test('so does a record that cannot be written after the copy', async () => {
    onMove((move) => {
      device.isFull = true;
      return move();
    });
    await addPhoto();
    expect(screen.getByText('Not enough space')).toBeOnTheScreen();
    await expectNothingKept();
  });

  test.each([
    ['ERR_FAILED_TO_CREATE_FILE', 'Not enough space'],
    ['ERR_FAILED_TO_WRITE_IMAGE', 'Not enough space'],
    ['ERR_FAILED_TO_READ_IMAGE', /could not open a file that you picked/],
    ['ERR_USER_REJECTED_PERMISSIONS', /needs storage access/],
  ])("the picker's %s is explained", async (code, words) => {
    await addPhoto('Add photo', Object.assign(new Error('The picker failed.'), { code }));
    expect(screen.getByText(words)).toBeOnTheScreen();
    await expectNothingKept();
  });

  test('a file that is no photo is named as such', async () => {
    await addPhoto('Choose from library', {});
    expect(screen.getByText('That file could not be read as a photo.')).toBeOnTheScreen();
    await expectNothingKept();
  });
});

test('photos open after the documents folder has moved', async () => {
  await addPhoto();
  const moved = new Directory(Paths.cache, 'after-update');
  moved.create();
  await new Directory(Paths.document, 'photos').move(moved);
  const documents = jest.spyOn(Paths, 'document', 'get').mockReturnValue(moved);
  try {
    await restartApp(GALLERY);
    expect(shownAddress()).toContain('/after-update/photos/');
    expect(new File(shownAddress()).exists).toBe(true);
  } finally {
    documents.mockRestore();
  }
});

test('a missing file shows a placeholder that can be deleted', async () => {
  await addPhoto();
  new File(shownAddress()).delete();
  await restartApp(GALLERY);
  expect(screen.getByText('File missing')).toBeOnTheScreen();

  await press(/^Photo of/);
  await press('Delete photo');
  await press('Delete');
  expect(heading('No photos yet')).toBeOnTheScreen();
  await expectNothingKept();
});

test('an original that a kill left in the cache is erased at the next start', async () => {
  device.killsAppInPicker = true;
  await addPhoto();
  expect(imagesIn(Paths.cache)).toHaveLength(1);
  device.pendingResult = null;
  await restartApp();
  await expectNothingKept();
});

if (Platform.OS === 'android') {
  test('a photo taken while Android had closed the app’s screen is recovered, once', async () => {
    device.killsAppInPicker = true;
    await addPhoto();
    expect(await stored('photos')).toEqual([]);

    await restartApp();
    expect(screen.getByText('Photo added')).toBeOnTheScreen();
    await restartApp();
    expect(await stored('photos')).toMatchObject([{ plantId: 'Basil' }]);
    expect(imagesIn(Paths.document)).toHaveLength(1);
  });
}
