import { screen } from 'expo-router/testing-library';
import { basil } from '../browser/support/garden';
import { heading, press, startApp } from './support/app';
import { outside, standInForOutsideFiles } from './support/files';

const mockBroken = new Set();

function mockBreakable(module) {
  const guarded = Object.entries(module).map(([name, value]) => {
    if (typeof value !== 'function') return [name, value];
    return [
      name,
      (...args) => {
        if (mockBroken.has(name)) throw new RangeError('Invalid time value');
        return value(...args);
      },
    ];
  });
  return Object.fromEntries(guarded);
}

jest.mock('@/redux/selectors/records', () =>
  mockBreakable(jest.requireActual('@/redux/selectors/records')),
);
jest.mock('@/hooks/usePhotoRecovery', () =>
  mockBreakable(jest.requireActual('@/hooks/usePhotoRecovery')),
);

standInForOutsideFiles();

beforeEach(() => {
  mockBroken.clear();
  // React logs each error that a boundary catches.
  const complain = console.error.getMockImplementation();
  console.error.mockImplementation(
    (...parts) => /Invalid time value/.test(parts.join()) || complain(...parts),
  );
});

const FAILED = 'Something went wrong';

test.each([
  ['the overview', 'selectCrops'],
  ['the navigator', 'usePhotoRecovery'],
])('when %s throws, a copy can be saved, and a retry brings it back', async (_, part) => {
  mockBroken.add(part);
  await startApp('/', basil());
  await press('Try again');
  expect(heading(FAILED)).toBeOnTheScreen();

  await press('Save a copy');
  expect(screen.getByText('Copy saved')).toBeOnTheScreen();
  expect(outside.folder.list()).toHaveLength(1);

  mockBroken.clear();
  await press('Try again');
  expect(screen.getByText('Herbs')).toBeOnTheScreen();
});

test('a broken overview leaves a way to restore a copy', async () => {
  mockBroken.add('selectCrops');
  await startApp('/', basil());
  await press('Save a copy');
  await press('Restore from a copy');
  expect(screen.getByLabelText('Plants: 1 in the copy, 1 here now')).toBeOnTheScreen();
});

test('another screen that throws has a way home', async () => {
  mockBroken.add('selectPhotos');
  await startApp('/plant/Basil/gallery', basil());
  expect(heading(FAILED)).toBeOnTheScreen();
  await press('Go to my crops');
  expect(screen.getByText('Herbs')).toBeOnTheScreen();
  expect(heading(FAILED)).toBeNull();
});

test('so has a failure outside the screens, as in a sheet', async () => {
  mockBroken.add('usePhotoRecovery');
  await startApp('/plant/Basil/gallery', basil());
  mockBroken.clear();
  await press('Go to my crops');
  expect(screen).toHavePathname('/');
  expect(screen.getByText('Herbs')).toBeOnTheScreen();
});
