import { expect, test } from './support/app';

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

test('a long list that was covered still draws only what is near', async ({ app, page }) => {
  const plants = Array.from({ length: 60 }, (_, at) => ({ name: `Pot ${at + 1}` }));
  await app.open({ crops: [{ name: 'Bed', plants }] }, '/crop/Bed');
  await app.tap('Water/Weigh Pot 1');
  await app.type('Water amount', '300');
  await app.tap('Save');
  await app.tap('Undo');
  await expect(app.toast()).toBeHidden();
  expect(await app.button(/^Water\/Weigh Pot/).count()).toBeLessThan(30);
});
