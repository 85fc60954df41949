import { createApp, expect, test } from './support/app';
import { pickCopy, saveCopy } from './support/backup';
import { basil } from './support/garden';
import { drawPhoto, pickFile, storedFiles } from './support/photos';

const ELSEWHERE = 'Your garden is open in another tab';

async function openTab(context, path = '/') {
  const tab = createApp(await context.newPage());
  await tab.goTo(path);
  await expect(tab.text(ELSEWHERE)).toBeVisible();
  return tab;
}

test('an older tab cannot save its plan over a newer tab’s', async ({ app, page, context }) => {
  page.on('dialog', (dialog) => dialog.dismiss());
  await app.open({ plans: [{ name: 'Feed', rows: [['Grow', 1, 4, 2]] }] }, '/plans/edit?id=Feed');
  await app.tap(app.field('Plan name'));
  await app.type('Plan name', 'Older');
  const newer = await openTab(context, '/plans/edit?id=Feed');
  await newer.tap('Use it here');
  await newer.type('Plan name', 'Newer');
  await newer.tap('Save');
  await expect(newer.toast()).toHaveText('Plan saved');

  await expect(app.text(ELSEWHERE)).toBeVisible();
  await app.tap('Use it here');
  await expect(app.field('Plan name')).toHaveValue('Newer');
  await expect(newer.text(ELSEWHERE)).toBeVisible();
});

test('tabs that take turns lose no entry', async ({ app, context }) => {
  await app.open(basil());
  const tabs = [await openTab(context), app];
  for (const ml of [100, 200, 300, 400]) {
    const [tab] = tabs;
    tabs.reverse();
    await tab.tap('Use it here');
    await tab.tap(/^Water\/Weigh/);
    await tab.type('Water amount', String(ml));
    await tab.tap('Save');
    await expect(tab.toast()).toContainText('logged');
  }
  await app.goTo('/statistics');
  await expect(app.figure('All water: 1,000 ml')).toBeVisible();
});

test('once the first tab is closed, the other opens the garden', async ({ app, page, context }) => {
  await app.open(basil());
  const other = await openTab(context);
  await page.close();
  await other.tap('Use it here');
  await expect(other.card('Herbs')).toBeVisible();
});

test('a waiting tab looks again when it comes to the front', async ({ app, page, context }) => {
  await app.open(basil());
  const other = await openTab(context);
  await page.close();
  const [front] = context.pages();
  await expect
    .poll(() => front.evaluate(async () => (await navigator.locks.query()).held))
    .toEqual([]);
  await front.evaluate(() => document.dispatchEvent(new Event('visibilitychange')));
  await expect(other.card('Herbs')).toBeVisible();
});

test('a tab that opens during a restore erases none of its photos', async ({
  app,
  page,
  context,
}) => {
  await app.open(basil(), '/plant/Basil/gallery');
  await pickFile(app, 'Choose from library', [await drawPhoto(page, null)]);
  await expect(app.toast()).toContainText('added');
  await app.goTo('/settings');
  const zip = await saveCopy(app, page);
  await app.goTo('/crop/edit?id=Herbs');
  await app.tap('Delete crop');
  await app.answer('Delete');
  await expect.poll(() => storedFiles(page)).toEqual([]);

  await app.goTo('/settings');
  await pickCopy(app, zip);
  // The restore is held between writing its photo and storing its records.
  await page.evaluate(() => {
    const { set } = Object.getOwnPropertyDescriptor(IDBTransaction.prototype, 'oncomplete');
    const released = new Promise((resolve) => (window.release = resolve));
    Object.defineProperty(IDBTransaction.prototype, 'oncomplete', {
      set(done) {
        set.call(this, this.db.name === 'keyval-store' ? () => released.then(done) : done);
      },
    });
  });
  await app.answer('Restore');
  await expect.poll(() => storedFiles(page)).toHaveLength(1);
  await createApp(await context.newPage()).goTo('/');
  await page.evaluate(() => window.release());
  await expect(app.toast()).toHaveText('Garden restored');
  expect(await storedFiles(page)).toHaveLength(1);
});
