import { expect, test } from './support/app';

test("the router's sitemap is not in the app", async ({ app }) => {
  await app.open(null, '/_sitemap');
  await expect(app.heading('Not found')).toBeVisible();
});

test('a search in a sheet starts at the top of its list', async ({ app, page }) => {
  await app.open(null, '/crop/edit');
  await app.tap(/^Species/);
  // A sheet does not scroll until it is fully open.
  await expect(app.dialog()).toBeInViewport({ ratio: 1 });
  await app.dialog().hover();
  await page.mouse.wheel(0, 600);
  const first = app.dialog().getByRole('button').nth(2);
  await expect(first).not.toBeInViewport();
  await app.type('Search species', 'herbs');
  await expect(first).toBeInViewport();
});
