import { screen } from 'expo-router/testing-library';
import { SCREENS, showcase } from '../browser/support/garden';
import { heading, press, restartApp, startApp, type } from './support/app';

test('a new crop and its first watering are there after a restart', async () => {
  await startApp();
  expect(heading('No crops yet')).toBeOnTheScreen();
  await press('Create crop');
  type('Crop name', 'Herbs');
  type('Plant name', 'Basil');
  type('Location', 'Kitchen');
  await press('Save');

  await press('Water/Weigh Basil');
  type('Weight before', '850');
  type('Water amount', '300');
  await press('Save');

  await restartApp();
  await press(/^Herbs/);
  await press(/^Basil/);
  for (const figure of ['Before: 850 g', 'Water: 300 ml', 'After: 1,150 g']) {
    expect(screen.getByLabelText(figure)).toBeOnTheScreen();
  }
});

test.each(Object.entries(SCREENS))('the %s screen opens', async (name, path) => {
  await startApp(path, showcase);
  expect(screen.getAllByRole('heading')).not.toHaveLength(0);
  expect(heading('Not found') !== null).toBe(name === 'missing');
});
