import { test as base, expect } from '@playwright/test';
import { storedValues } from '@/bench/gardens';
import { gardenChanges, NOW } from './garden';

/** Fills the browser's storage before the app starts. A reload keeps what the app wrote since. */
export async function seedStorage(page, changes) {
  await page.goto('/metadata.json');
  const pairs = [...(await storedValues(changes))];
  await page.evaluate(
    (all) => all.forEach(([key, value]) => localStorage.setItem(key, value)),
    pairs,
  );
}

const exactly = (name) => ({ name, exact: true });

/** The app as a grower meets it. Each tap, swipe and typed value counts as one action. */
function createApp(page) {
  const app = {
    actions: 0,
    button: (name) => page.getByRole('button', exactly(name)),
    field: (name) => page.getByRole('textbox', exactly(name)),
    /** Screens under the top one stay in the page, hidden. */
    text: (text) => page.getByText(text, { exact: true }).filter({ visible: true }),
    figure: (name) => page.getByRole('group', exactly(name)),
    heading: (name) => page.getByRole('heading', exactly(name)),
    /** A card or a row, by its title. */
    card: (title) =>
      page.getByRole('button').filter({ has: page.getByText(title, { exact: true }) }),
    dialog: () => page.getByRole('dialog').last(),
    toast: () => page.getByRole('status'),
    status: (word) => page.getByRole('img', exactly(`Status: ${word}`)),

    async open(garden, path = '/') {
      await page.clock.install({ time: NOW });
      if (garden) await seedStorage(page, gardenChanges(garden));
      await app.goTo(path);
    },
    async goTo(path) {
      await page.goto(path);
      await expect(page.getByRole('heading', { level: 1 })).toBeVisible();
    },
    async tap(target) {
      app.actions++;
      await (
        typeof target === 'string' || target instanceof RegExp ? app.button(target) : target
      ).click();
    },
    choose: (name) => app.tap(page.getByRole('radio', exactly(name))),
    answer: (name) => app.tap(app.dialog().getByRole('button', exactly(name))),
    async type(name, text) {
      app.actions++;
      await app.field(name).fill(text);
    },
    hold: (target) => target.click({ delay: 700 }),
    async swipeLeft(target) {
      app.actions++;
      await target.hover();
      const { x, y, width, height } = await target.boundingBox();
      await page.mouse.move(x + width - 20, y + height / 2);
      await page.mouse.down();
      await page.mouse.move(x + width - 200, y + height / 2, { steps: 12 });
      await page.mouse.up();
    },
    stored: (collection) =>
      page.evaluate(
        (prefix) =>
          Object.entries(localStorage)
            .filter(([key]) => key.startsWith(prefix))
            .flatMap(([, text]) => JSON.parse(text)),
        `garden:${collection}:`,
      ),
  };
  return app;
}

/** Every test also shows that the app logs no error and asks nothing of another origin. */
export const test = base.extend({
  app: async ({ page, context, baseURL }, provide) => {
    const problems = [];
    page.on('pageerror', (error) => problems.push(error.message));
    page.on('console', (message) => message.type() === 'error' && problems.push(message.text()));
    await context.route(
      (url) => url.origin !== baseURL,
      (route) => {
        problems.push(`Requested ${route.request().url()}`);
        return route.abort();
      },
    );
    await provide(createApp(page));
    expect(problems).toEqual([]);
  },
});

export { expect };
