import { collections } from '@/db/garden';
import { createApp, expect, test } from './support/app';
import { pickCopy, saveCopy } from './support/backup';
import { fillStorage } from './support/fillStorage';
import { basil, showcase, steady } from './support/garden';
import { drawPhoto, pickFile, storedBytes } from './support/photos';

async function everything(app, page) {
  const all = { files: await storedBytes(page) };
  for (const name of collections) {
    all[name] = (await app.stored(name)).sort((a, b) => a.id.localeCompare(b.id));
  }
  return all;
}

test('a copy restores every record and photo byte in a fresh profile', async ({
  app,
  page,
  browser,
}) => {
  await app.open(showcase, '/plant/Sungold/gallery');
  const photos = [await drawPhoto(page, '2026:05:12 09:30:00'), await drawPhoto(page, null, 'red')];
  await pickFile(app, 'Choose from library', photos);
  await expect(app.toast()).toHaveText('2 photos added');
  await app.goTo('/settings');
  await expect(app.text('No copy saved yet')).toBeVisible();
  const zip = await saveCopy(app, page);
  await expect(app.text(/^Last copy: 20 May, 12:0\d$/)).toBeVisible();
  const saved = await everything(app, page);
  expect(new Set(Object.values(saved.files)).size).toBe(2);

  const freshPage = await browser.newPage();
  const fresh = createApp(freshPage);
  await fresh.open();
  await pickCopy(fresh, zip);
  await expect(fresh.dialog()).toContainText(/Saved on 20 May.*replaces everything/);
  await expect(fresh.figure('Plants: 5 in the copy, 0 here now')).toBeVisible();
  await fresh.answer('Restore');
  await expect(fresh.toast()).toHaveText('Garden restored');
  await expect(fresh.card('Tomatoes')).toBeVisible();
  expect(await everything(fresh, freshPage)).toEqual(saved);

  await fresh.goTo('/plant/Sungold/gallery');
  await fresh.tap('Photo of 12 May, 09:30');
  const shown = freshPage.getByRole('img', { name: 'Plant photo' });
  await expect(shown).toHaveJSProperty('naturalWidth', 2000);
  await freshPage.close();
});

test('a file that is refused or declined changes nothing, and a restore replaces all', async ({
  app,
  page,
}) => {
  await app.open(basil(), '/settings');
  const zip = await saveCopy(app, page);
  const saved = await everything(app, page);
  await app.goTo('/plant/Basil/gallery');
  await pickFile(app, 'Add photo', await drawPhoto(page));
  await expect(app.toast()).toHaveText('Photo added');
  await app.goTo('/settings');
  const later = await everything(app, page);

  await pickCopy(app, zip.subarray(0, -30));
  await expect(app.toast()).toContainText('cut off');
  await pickCopy(app, Buffer.from('%PDF-1.4'));
  await expect(app.toast()).toContainText('not a copy saved by Home Plant Care');
  await pickCopy(app, zip);
  await expect(app.figure('Photos: 0 in the copy, 1 here now')).toBeVisible();
  await app.answer('Cancel');
  expect(await everything(app, page)).toEqual(later);

  await pickCopy(app, zip);
  await app.answer('Restore');
  await expect(app.toast()).toHaveText('Garden restored');
  expect(await everything(app, page)).toEqual(saved);
});

test('a copy that does not fit beside the garden says what to do, and that works', async ({
  app,
  page,
  browser,
}) => {
  const otherPage = await browser.newPage();
  const other = createApp(otherPage);
  const entries = (first) =>
    Array.from({ length: 100 }, (_, day) => steady(first + 12 * day)).flat();
  await other.open(basil({ id: 'other', entries: [...entries(1), [0, 900, 100]] }), '/settings');
  const zip = await saveCopy(other, otherPage);
  await otherPage.close();

  await app.open(basil({ entries: entries(0) }), '/settings');
  await fillStorage(page);
  await page.evaluate(() => (localStorage.filler = localStorage.filler.slice(20_000)));
  await pickCopy(app, zip);
  await app.answer('Restore');
  await expect(app.toast()).toContainText(/room for both gardens.*delete its crops/);
  await app.tap('Back');
  await app.hold(app.card('Herbs'));
  await app.answer('Delete');
  await app.answer('Delete');
  await pickCopy(app, zip);
  await app.answer('Restore');
  await expect(app.toast()).toHaveText('Garden restored');
});
