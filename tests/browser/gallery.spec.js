import { expect, test } from './support/app';
import { basil, showcase } from './support/garden';
import { drawPhoto, pickFile, storedFiles } from './support/photos';

const GALLERY = '/plant/Basil/gallery';

test('a photo keeps its date, is shrunk, loses its metadata and survives a reload', async ({
  app,
  page,
}) => {
  await app.open(basil(), GALLERY);
  await pickFile(
    page,
    app.button('Choose from library'),
    await drawPhoto(page, '2026:05:12 09:30:00'),
  );
  await expect(app.heading('Week 2')).toBeVisible();
  expect(await storedFiles(page)).toEqual([{ width: 2000, height: 1000, hasExif: false }]);

  await page.reload();
  await app.tap('Photo of 12 May, 09:30');
  await expect(page.getByRole('img', { name: 'Plant photo' })).toHaveJSProperty(
    'naturalWidth',
    2000,
  );
  await app.tap('Delete photo');
  await app.answer('Delete');
  await expect(app.text('No photos yet')).toBeVisible();
  await expect.poll(() => storedFiles(page)).toEqual([]);
});

test('a file that is no photo is refused', async ({ app, page }) => {
  await app.open(basil(), GALLERY);
  await pickFile(page, app.button('Choose from library'), {
    name: 'notes.jpg',
    mimeType: 'image/jpeg',
    buffer: Buffer.from('text'),
  });
  await expect(app.toast()).toHaveText('That file could not be read as a photo.');
  expect(await app.stored('photos')).toEqual([]);
});

test('acceptance 10: deleting a crop removes its events and photo files, and the totals drop', async ({
  app,
  page,
}) => {
  await app.open(showcase, '/statistics');
  await expect(app.figure('All water: 7,575 ml')).toBeVisible();
  await app.goTo('/plant/Sungold/gallery');
  await pickFile(page, app.button('Add photo'), await drawPhoto(page));
  await expect(app.heading('Week 5')).toBeVisible();

  await app.tap('Back');
  await app.tap(app.card('Tomatoes'));
  await app.tap('Edit');
  await app.tap('Delete crop');
  await app.answer('Delete');
  await expect(app.card('Herbs')).toBeVisible();
  await expect(app.card('Tomatoes')).toBeHidden();
  await app.tap('Statistics');
  await expect(app.figure('All water: 1,200 ml')).toBeVisible();
  expect(await storedFiles(page)).toEqual([]);
  expect(await page.evaluate(() => JSON.stringify(localStorage))).not.toMatch(/Sungold|Tomatoes/);
});
