import { fireEvent, screen } from 'expo-router/testing-library';
import { sampleChart } from '../rules/pasted-chart/support';
import { button, press, settle, startApp, stored, type } from './support/app';

let mockIsSplitterLoaded = false;
// The file that Metro gives a phone.
jest.mock('papaparse', () => {
  mockIsSplitterLoaded = true;
  return jest.requireActual('papaparse/papaparse.min.js');
});

test('a pasted chart is read on first use, given its unit and saved as a plan', async () => {
  await startApp('/plans', {});
  await press('New plan');
  await press('Paste a chart');
  expect(mockIsSplitterLoaded).toBe(false);
  // The sheet's own input, for which it makes room above the keyboard.
  expect(screen.getByTestId('sheet input').props.maxLength).toBeGreaterThan(100_000);

  type('Chart text', sampleChart('spreadsheet.csv'));
  await settle();
  expect(button('Use this chart')).toBeDisabled();
  fireEvent.press(screen.getByRole('radio', { name: 'tsp/gal' }));
  await settle();
  await press('Use this chart');
  expect(await stored('plans')).toEqual([]);

  await press('Save');
  expect(await stored('plans')).toMatchObject([
    { name: 'My chilli feed 2026', dosesPer: 'gallon' },
  ]);
  const fromWeek5 = (await stored('planRows')).filter((row) => row.weekFrom === 5);
  expect(fromWeek5).toMatchObject([
    { product: 'Tomato feed', dosePerL: expect.closeTo(2.604167, 6), inTeaspoons: true },
    { product: 'Epsom salt', dosePerL: 0.25, unit: 'g' },
  ]);
});
