import { walkedGarden } from '@/bench/screens/garden';
import { expect, seedStorage, test } from './support/app';

test('"next" finds its row after the list was scrolled away from it', async ({ app, page }) => {
  const plants = Array.from({ length: 60 }, (_, index) => ({ name: `Pot ${index + 1}` }));
  await app.open({ crops: [{ name: 'Bench', plants }] }, '/log/round?crop=Bench');
  const water = (number) => app.field(`Water amount, Pot ${number}`);
  await water(1).hover();
  await page.mouse.wheel(0, 5000);
  await expect(water(10)).toBeHidden();
  await expect(water(50)).toBeVisible();

  for (let number = 2; number <= 10; number++) {
    await page.keyboard.press('Enter');
    await expect(water(number)).toBeFocused();
  }
  await expect(water(10)).toBeInViewport();
});

test('a row added to a long plan is shown, and those on the way are not drawn', async ({
  app,
  page,
}) => {
  const rows = Array.from({ length: 500 }, (_, index) => [
    'Grow',
    index + 1,
    index + 1,
    1 + (index % 2),
  ]);
  await app.open({ plans: [{ name: 'Long', rows }] }, '/plans/edit?id=Long');
  await app.tap('Rows');
  await app.button('Add weekly row').dispatchEvent('click');
  await expect(app.field('Dose, row 501')).toBeInViewport();
  expect(await app.field(/^Dose, row/).count()).toBeLessThan(30);
});

test('a long list draws only what is near, wherever it comes to rest', async ({ app, page }) => {
  const entries = Array.from({ length: 300 }, (_, at) => [300 - at, null, 300]);
  await app.open(
    { crops: [{ name: 'Bed', plants: [{ name: 'Pot', entries }] }] },
    '/plant/Pot/history',
  );
  const rows = app.figure('Water: 300 ml');
  await rows.first().hover();
  // In steps that end once in the gap between two rows.
  for (let step = 0; step < 12; step++) {
    await page.mouse.wheel(0, 6);
    await page.waitForTimeout(250);
    expect(await rows.count()).toBeLessThan(40);
  }
});

test('nor does it draw more when some of its rows change their height', async ({ app, page }) => {
  await seedStorage(page, walkedGarden('large', 1, Date.now()));
  await app.goTo('/crop/Bed');
  await app.tap('Feed');
  await app.type('Water per plant', '500');
  await app.tap('Save');
  await app.tap('Undo');
  await expect(app.toast()).toHaveText('Undone');
  await expect(app.toast()).toBeHidden();
  expect(await app.button(/^Water\/Weigh Pot/).count()).toBeLessThan(30);
});
