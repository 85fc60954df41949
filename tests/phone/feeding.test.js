import { fireEvent, screen } from 'expo-router/testing-library';
import { chartGarden, chillies } from '../browser/support/chartGarden';
import { pick, press, settle, startApp, stored, type } from './support/app';

beforeEach(() => jest.setSystemTime(new Date(2026, 4, 20, 12, 0)));

async function toggle(role, name) {
  fireEvent.press(screen.getByRole(role, { name }));
  await settle();
}

test('a phase started today changes the doses, but not those of a back-dated feeding', async () => {
  await startApp('/crop/Chillies', chartGarden(chillies()));
  await press('Start this phase today');
  expect(screen.getByLabelText('Base: 6 ml/gal')).toBeTruthy();
  await press('Feed');
  type('Water per plant', '3785,4');
  await press('Remove Leaf');
  await press('Remove Flower');
  await pick('Date', new Date(2026, 4, 12, 12, 0));
  await press('Save');
  expect(await stored('feedings')).toMatchObject([
    { products: [{ amount: expect.closeTo(4, 3) }] },
  ]);
});

test('a perennial’s day is picked with the date picker', async () => {
  await startApp('/crop/Chillies', chartGarden(chillies()));
  await press('Edit');
  await toggle('switch', /^Perennial/);
  await toggle('radio', 'Another day');
  await pick('First day of growth', new Date(2026, 3, 15, 12, 0));
  await press('Save');
  expect(await stored('crops')).toMatchObject([{ growthStart: '04-15' }]);
});
