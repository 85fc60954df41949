import { screen } from 'expo-router/testing-library';
import { showcase } from '../browser/support/garden';
import { button, press, startApp, type } from './support/app';

test('the search library loads with the guide’s search, and finds a plant by another name', async () => {
  const loadLibrary = jest.fn(() => jest.requireActual('minisearch'));
  jest.doMock('minisearch', loadLibrary);
  await startApp('/', showcase);
  expect(loadLibrary).not.toHaveBeenCalled();

  await press('Guide');
  type('Search species', 'swiss chese plant');
  expect(loadLibrary).toHaveBeenCalledTimes(1);
  expect(screen.getByText('1 plant')).toBeOnTheScreen();
  await press(/Swiss cheese plant · Monstera deliciosa/);
  expect(screen.getByText('Water when the top half of the pot is dry.')).toBeOnTheScreen();
  expect(screen.getByText('Poison: harmful')).toBeOnTheScreen();
  expect(button('Use standard plan')).toBeOnTheScreen();
});
