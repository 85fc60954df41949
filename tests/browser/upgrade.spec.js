// The fixtures are what releases 1.0 and 1.1 stored after a walk through their screens, and the
// figures below are those that they then showed. Never generate them again.
import stored from '../fixtures/garden-v1-browser.json';
import storedByNext from '../fixtures/garden-v2-browser.json';
import { expect, test } from './support/app';
import { fillStorage } from './support/fillStorage';

async function storeAll({ values, photos }) {
  Object.entries(values).forEach(([key, text]) => localStorage.setItem(key, text));
  const opening = indexedDB.open('keyval-store');
  opening.onupgradeneeded = () => opening.result.createObjectStore('keyval');
  await new Promise((resolve) => (opening.onsuccess = resolve));
  const files = opening.result.transaction('keyval', 'readwrite').objectStore('keyval');
  for (const [uri, text] of Object.entries(photos)) {
    const bytes = Uint8Array.from(atob(text), (letter) => letter.charCodeAt(0));
    files.put(new Blob([bytes], { type: 'image/jpeg' }), uri);
  }
  await new Promise((resolve) => (files.transaction.oncomplete = resolve));
}

test('a garden made in 1.0 has the same entries, totals, doses and photo', async ({
  app,
  page,
}) => {
  await app.open();
  await page.evaluate(storeAll, stored);
  await app.goTo('/');
  await expect(app.card('Chillies')).toContainText('Fruiting, day 6 of 60');
  await expect(app.button('Got it')).toBeHidden();

  const [plant] = await app.stored('plants');
  const figures = {
    [`/plant/${plant.id}/history`]: [
      'Water: 600 ml',
      'Weight: 1,950 g · Water soon',
      'Before: 2,000 g · OK',
      // From before the repot, so it is not judged by today's 1,700 g.
      'Before: 820 g · Water soon',
    ],
    '/statistics': ['All water: 2,230 ml', 'Epsom salt: 0.18 g', 'Fish mix: 1.5 ml'],
    '/dashboard': ['Fish mix: 2.5 ml/L', 'Epsom salt: 0.3 g/L'],
  };
  for (const [path, names] of Object.entries(figures)) {
    await app.goTo(path);
    for (const name of names) await expect(app.figure(name)).toBeVisible();
  }
  expect(await app.stored('waterings')).toHaveLength(7);
  expect(await app.stored('pastPots')).toMatchObject([{ dryThresholdG: 800 }]);

  await app.goTo(`/plant/${plant.id}/gallery`);
  await expect(app.heading('Week 3')).toBeVisible();
  await expect(page.locator('img[src^="blob:"]')).toHaveJSProperty('naturalWidth', 48);
});

test('a garden made in 1.1 has the same totals and doses', async ({ app, page }) => {
  await app.open();
  await page.evaluate(storeAll, storedByNext);
  const figures = {
    '/statistics': [
      'All water: 2,050 ml',
      'Bottle: 2 ml',
      'Epsom salt 0-0-0: 0.42 g',
      'Flower: 1.4 ml',
      'Iron chelate: 0.026 g',
      'Micro: 1 ml',
    ],
    '/dashboard': [
      'Micro: 6 ml/gal',
      'Flower: 8 ml/gal',
      'Kelp: 2 ml/L',
      'Iron chelate: 0.02 g/L',
      'Bottle: 1.28 ml/L',
    ],
  };
  for (const [path, names] of Object.entries(figures)) {
    await app.goTo(path);
    for (const name of names) await expect(app.figure(name)).toBeVisible();
  }
  await expect(app.card('Chillies')).toContainText('Fed on Saturday');
  const [{ plantId }] = await app.stored('photos');
  await app.goTo(`/plant/${plantId}/gallery`);
  await expect(page.locator('img[src^="blob:"]')).toHaveJSProperty('naturalWidth', 48);
});

test('in a full browser it opens all the same, and a crop can be deleted', async ({
  app,
  page,
}) => {
  await app.open();
  await page.evaluate(storeAll, stored);
  await fillStorage(page);
  await app.goTo('/');
  await expect(app.heading('Storage is full')).toBeVisible();
  await app.tap(app.card('Chillies'));
  await app.tap('Edit');
  await app.tap('Delete crop');
  await app.answer('Delete');
  await expect(app.text('No crops yet')).toBeVisible();
  await expect(app.heading('Storage is full')).toBeHidden();
  expect(await app.stored('planRows')).toMatchObject([{ weekTo: 4 }, { weekTo: null }]);
});
