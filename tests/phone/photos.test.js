import { Directory, File, Paths } from 'expo-file-system';
import { screen } from 'expo-router/testing-library';
import { Platform } from 'react-native';
import { basil } from '../browser/support/garden';
import { heading, press, restartApp, startApp, stored } from './support/app';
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

test('a library photo keeps the date it was taken, and one without is from today', async () => {
  const exif = { DateTimeOriginal: '2026:05:06 09:30:00', DateTime: '2026:05:19 20:00:00' };
  await addPhoto('Choose from library', { width: 800, height: 600, exif });
  expect(screen.getByRole('button', { name: 'Photo of 6 May, 09:30' })).toBeOnTheScreen();
  expect(heading('Week 1')).toBeOnTheScreen();
  expect(heading('Week 3')).toBeNull();

  await addPhoto('Choose from library');
  expect(heading('Week 3')).toBeOnTheScreen();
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
  /** Replaces the next move of a file. */
  function onMove(replacement) {
    const { move } = File.prototype;
    const spy = jest.spyOn(File.prototype, 'move').mockImplementation(async function (target) {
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

if (Platform.OS === 'android') {
  test('a photo taken while Android killed the app is recovered, once', async () => {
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
