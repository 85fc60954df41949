import { expect, test } from './support/app';

test('a shop’s name finds its plant, and the result says why', async ({ app }) => {
  await app.open({}, '/guide');
  await app.type('Search species', 'Mother in laws tounge 14cm');
  await expect(app.card('Snake plant')).toContainText(
    "Mother-in-law's tongue · Dracaena trifasciata",
  );
  await app.tap(app.card('Snake plant'));
  await expect(app.text('Let the pot dry right through before you water.')).toBeInViewport();
});

test('the best match is in sight, however far the list was scrolled', async ({ app, page }) => {
  await app.open({}, '/guide');
  await app.card('African violet').hover();
  await page.mouse.wheel(0, 600);
  await expect(app.card('African violet')).not.toBeInViewport();
  await app.type('Search species', 'herbs');
  await expect(app.card('Basil')).toBeInViewport();
});

test('an entry warns of poison without scrolling, and never reads as safe', async ({
  app,
  page,
}) => {
  await app.open({}, '/guide/regal-lily');
  await expect(app.text('Poison: can kill')).toBeInViewport();
  await expect(page.getByText(/a cat's kidneys/)).toBeInViewport();
  await app.goTo('/guide/spider-plant');
  await expect(page.getByText(/does not rule out harm/)).toBeInViewport();
});

test('other plants are listed under "No exact match", in the guide and the picker', async ({
  app,
}) => {
  await app.open({}, '/guide');
  await app.type('Search species', 'Taxus baccata');
  await expect(app.heading('No exact match')).toBeInViewport();
  await expect(app.text(/^These are other plants/)).toBeInViewport();
  await app.type('Search species', 'Sweet potatoe 9cm');
  await expect(app.card('Sweet potato')).toBeVisible();
  await expect(app.heading('No exact match')).toBeHidden();

  await app.goTo('/crop/edit');
  await app.tap('Species: Optional');
  await app.type('Search species', 'Castor oil plant');
  await expect(app.heading('No exact match')).toBeInViewport();
  await expect(app.card('Cast-iron plant')).toBeVisible();
});

test('beside an exact match, the other plants are marked', async ({ app }) => {
  await app.open({}, '/guide');
  await app.type('Search species', "Lilium 'Apricot Fudge'");
  await expect(app.card('Apricot')).toContainText('Another plant');
  await expect(app.card('Regal lily')).not.toContainText('Another plant');
});
