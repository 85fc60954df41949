import { expect, test } from './support/app';
import { basil, steady } from './support/garden';

test("the router's sitemap is not in the app", async ({ app }) => {
  await app.open(null, '/_sitemap');
  await expect(app.heading('Not found')).toBeVisible();
});

test('a search in a sheet starts at the top of its list', async ({ app, page }) => {
  await app.open(null, '/crop/edit');
  await app.tap(/^Species/);
  const first = app.dialog().getByRole('button').nth(2);
  // A sheet does not scroll until it is fully open.
  await expect(async () => {
    await page.mouse.move(200, 600);
    await page.mouse.wheel(0, 600);
    await expect
      .poll(async () => (await first.boundingBox()).y, { timeout: 500 })
      .toBeLessThan(-200);
  }).toPass();
  await app.type('Search species', 'herbs');
  await expect(first).toBeInViewport();
});

test('a browser says that reminders need the phone app, and offers none', async ({ app, page }) => {
  await app.open(basil({ entries: steady(2) }));
  await expect(page.getByText(/remind/i)).toBeHidden();
  await app.tap('Settings');
  await expect(app.text('Reminders need the phone app.')).toBeVisible();
  await expect(page.getByRole('switch')).toBeHidden();
});
