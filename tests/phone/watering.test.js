import { screen } from 'expo-router/testing-library';
import { basil, steady } from '../browser/support/garden';
import { press, restartApp, settle, startApp, stored, type } from './support/app';

test('a far heavier weight is doubted, and becomes a new pot that outlasts a restart', async () => {
  await startApp('/log/water?plant=Basil', basil({ entries: steady(2) }));
  type('Weight before', '2400');
  await settle(1000);
  expect(screen.getByText(/^Typo, or repotted/)).toBeOnTheScreen();
  type('Dry threshold', '1700');
  await press('Save');
  await press('New pot');

  await restartApp('/plant/Basil');
  for (const label of ['Daily loss: 100 g', 'Dry threshold: 1,700 g', 'Status: OK']) {
    expect(screen.getByLabelText(label)).toBeOnTheScreen();
  }
  expect(screen.getAllByLabelText('Before: 850 g · Water soon')[0]).toBeOnTheScreen();
});

test('a forgotten plant is on the banner until it is found still moist', async () => {
  await startApp('/', basil({ threshold: null, entries: [[20, null, 200]] }));
  await press(/1 plant to check/);
  await press('Still moist, Basil');
  expect(screen.getByText('Nothing is due')).toBeOnTheScreen();
  expect(await stored('waterings')).toHaveLength(1);
});

test('removing a plant leads to its crop', async () => {
  await startApp('/plant/Basil', basil());
  await press('Edit');
  await press('Remove Basil');
  await press('Remove');
  expect(screen.getByText('No plants yet')).toBeOnTheScreen();
});
