import { expect, test } from './support/app';
import { basil, steady } from './support/garden';

test('a full disk keeps the form open, and saving works once there is room', async ({
  app,
  page,
}) => {
  await app.open(basil(), '/log/water?plant=Basil');
  await page.evaluate(() => {
    for (let size = 2 ** 22, key = 0; size >= 1;) {
      try {
        localStorage.setItem(`filler${key++}`, 'x'.repeat(size));
      } catch {
        size /= 2;
      }
    }
  });
  await app.type('Water amount', '300');
  await app.tap('Save');
  await expect(app.toast()).toContainText('Not enough space');
  await expect(app.field('Water amount')).toHaveValue('300');
  await page.evaluate(() => localStorage.removeItem('filler0'));
  await app.tap('Save');
  await expect(app.card('Herbs')).toContainText('Today');
});

test('damaged data brings a notice, and the rest opens', async ({ app, page }) => {
  await app.open(basil({ entries: steady(0) }));
  await page.evaluate(() => {
    const key = Object.keys(localStorage).find((name) => name.startsWith('garden:waterings:'));
    localStorage.setItem(key, '[{"id":"cut sho');
  });
  await page.reload();
  await expect(app.text('Some saved data was damaged')).toBeVisible();
  await expect(app.card('Herbs')).toBeVisible();
  expect(await page.evaluate(() => Object.values(localStorage))).toContain('[{"id":"cut sho');
});

test('data from a newer version is not taken for an empty garden', async ({ app, page }) => {
  await app.open(basil());
  const head = await page.evaluate(() => localStorage.getItem('garden:schema'));
  await page.evaluate(() => localStorage.setItem('garden:schema', '{"version":3}'));
  await page.reload();
  await expect(page.getByText('saved by a newer version')).toBeVisible();
  await page.evaluate((text) => localStorage.setItem('garden:schema', text), head);
  await app.tap('Try again');
  await expect(app.card('Herbs')).toBeVisible();
});

test('odd names stay text everywhere', async ({ app, page }) => {
  const name = `🌱 "<b>50%</b>" a/b?c=%zz ريحان`;
  await app.open({}, '/crop/edit');
  for (const field of ['Crop name', 'Plant name', 'Location', 'Phase name'])
    await app.type(field, name);
  await app.tap('Save');
  await app.tap(`Water/Weigh ${name}`);
  await app.type('Water amount', '5');
  await app.type('Note', name);
  await app.tap('Save');
  await app.tap(app.card(name));
  await expect(app.heading(name)).toBeVisible();
  await page.reload();
  await expect(app.heading(name)).toBeVisible();
  await expect(app.card(name)).toContainText('5 ml');
  await expect(page.locator('b')).toHaveCount(0);
  await app.goTo('/guide');
  await app.type('Search species', '.*(%[');
  await expect(page.getByText('No species matches')).toBeVisible();
});

test('a pasted megabyte is refused', async ({ app, page }) => {
  await app.open(basil(), '/log/water?plant=Basil');
  const paste = async (field, letter) => {
    await app.field(field).focus();
    await page.keyboard.insertText(letter.repeat(2 ** 20));
  };
  await app.type('Water amount', '300');
  await paste('Note', 'x');
  await expect(app.text('Use at most 1000 characters.')).toBeVisible();
  await expect(app.button('Save')).toBeDisabled();
  await paste('Weight before', '1');
  await expect(app.text('That is too long for a number.')).toBeVisible();

  await app.goTo('/crop/edit');
  await paste('Crop name', 'x');
  await expect(app.text('Use at most 80 characters.')).toBeVisible();
  await expect(app.button('Save')).toBeDisabled();
});
