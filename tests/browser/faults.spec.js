import { expect, test } from './support/app';
import { basil } from './support/garden';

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
