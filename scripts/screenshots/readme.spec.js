// Takes the README's pictures from the web build.
import { test } from '../../tests/browser/support/app';
import { SCREENS, showcase } from '../../tests/browser/support/garden';

async function fillLog(app) {
  await app.type('Weight before', '905');
  await app.tap(/^Refill/);
}

for (const [name, act] of [['overview'], ['log', fillLog], ['plant'], ['plan-editor']]) {
  test(name, async ({ app, page }) => {
    await app.open(showcase, SCREENS[name]);
    await act?.(app);
    await page.waitForLoadState('networkidle');
    await page.screenshot({ path: `docs/images/${name}.jpg`, quality: 85 });
  });
}
