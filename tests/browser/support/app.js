import { setTimeout as pause } from 'node:timers/promises';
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

/** Playwright's clock would also restamp events, and the app tells a double tap by their times. */
async function installClock(page) {
  await page.context().addInitScript(() => {
    window.realTimeStamp ??= Object.getOwnPropertyDescriptor(Event.prototype, 'timeStamp');
  });
  await page.clock.install({ time: NOW });
  await page.context().addInitScript(() => {
    Object.defineProperty(Event.prototype, 'timeStamp', window.realTimeStamp);
  });
}

const exactly = (name) => ({ name, exact: true });

// A script taps faster than a person, and the app would take two of its taps for a double tap.
const BETWEEN_TAPS_MS = 310;

/** The app as a grower meets it. Each tap, swipe and typed value counts as one action. */
export function createApp(page) {
  let handFree;
  async function touch(gesture) {
    await handFree;
    await gesture();
    handFree = pause(BETWEEN_TAPS_MS);
  }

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
      await installClock(page);
      if (garden) await seedStorage(page, gardenChanges(garden));
      await app.goTo(path);
    },
    async goTo(path) {
      await page.goto(path);
      await expect(page.getByRole('heading', { level: 1 })).toBeVisible();
      // A jump of the clock would time out the loading of the icon font.
      await page.evaluate(() => Promise.all([...document.fonts].map((font) => font.load())));
    },
    async tap(target) {
      app.actions++;
      const isName = typeof target === 'string' || target instanceof RegExp;
      await touch(() => (isName ? app.button(target) : target).click());
    },
    choose: (name) => app.tap(page.getByRole('radio', exactly(name))),
    answer: (name) => app.tap(app.dialog().getByRole('button', exactly(name))),
    async type(name, text) {
      app.actions++;
      await app.field(name).fill(text);
    },
    hold: (target) => touch(() => target.click({ delay: 700 })),
    async swipeLeft(target) {
      app.actions++;
      await handFree;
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
    /** Each product of each stored feeding. */
    fed: async () =>
      (await app.stored('feedings')).flatMap(({ products, ...feeding }) =>
        products.map((fed) => ({ ...feeding, ...fed })),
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
