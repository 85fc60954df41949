import { expect, test } from './support/app';
import { basil, showcase } from './support/garden';
import { drawPhoto, pickFile, storedFiles } from './support/photos';

const GALLERY = '/plant/Basil/gallery';

test('a photo keeps its date, is shrunk, loses its metadata and survives a reload', async ({
  app,
  page,
}) => {
  await app.open(basil(), GALLERY);
  await pickFile(app, 'Choose from library', await drawPhoto(page, '2026:05:12 09:30:00'));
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

const PDF = { name: 'label.pdf', mimeType: 'application/pdf', buffer: Buffer.from('%PDF-1.4') };

for (const file of [PDF, { ...PDF, name: 'label.jpg', mimeType: 'image/jpeg' }]) {
  test(`${file.name}, which is no photo, is refused`, async ({ app, page }) => {
    await app.open(basil(), GALLERY);
    await pickFile(app, 'Choose from library', file);
    await expect(app.toast()).toHaveText('That file could not be read as a photo.');
    expect(await app.stored('photos')).toEqual([]);
  });
}

test('several photos are added around a bad file, and the viewer steps through them', async ({
  app,
  page,
}) => {
  await app.open(basil(), GALLERY);
  const [first, ...others] = await Promise.all(
    ['06', '12', '19'].map((day) => drawPhoto(page, `2026:05:${day} 09:30:00`)),
  );
  await pickFile(app, 'Choose from library', [first, PDF, ...others]);
  await expect(app.toast()).toHaveText('3 of 4 added. label.pdf could not be read as a photo.');

  await app.tap('Photo of 19 May, 09:30');
  await expect(app.button('Next photo')).toBeDisabled();
  await app.button('Previous photo').dblclick();
  await expect(app.text('6 May, 09:30 · 1 of 3')).toBeVisible();
  await app.tap('Next photo');
  await app.tap('Delete photo');
  await app.answer('Delete');
  await expect(app.heading('Week 1')).toBeVisible();
  await expect(app.heading('Week 2')).toBeHidden();
});

test('a photo with no date can be moved to its week', async ({ app, page }) => {
  await app.open(basil(), GALLERY);
  await pickFile(app, 'Choose from library', await drawPhoto(page));
  await expect(app.heading('Week 3')).toBeVisible();
  await app.tap(/^Photo of 20 May/);
  await app.tap('Change date');
  await app.type('Date taken', '2026-05-21');
  await expect(app.text('A photo cannot be from the future.')).toBeVisible();
  await expect(app.button('Save')).toBeDisabled();
  await app.type('Date taken', '2026-05-05');
  await app.tap('Save');
  await expect(app.toast()).toContainText('Date changed');

  await app.goTo(GALLERY);
  await expect(app.heading('Week 1')).toBeVisible();
  await expect(app.heading('Week 3')).toBeHidden();
});

test('acceptance 10: deleting a crop removes its events and photo files, and the totals drop', async ({
  app,
  page,
}) => {
  await app.open(showcase, '/statistics');
  await expect(app.figure('All water: 7,575 ml')).toBeVisible();
  await app.goTo('/plant/Sungold/gallery');
  await pickFile(app, 'Add photo', await drawPhoto(page));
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

test('adding several photos says how far it is', async ({ app, page }) => {
  await app.open(basil(), '/plant/Basil/gallery');
  await pickFile(app, 'Choose from library', Array(4).fill(await drawPhoto(page)));
  await expect(app.text(/^Adding [1-4] of 4$/)).toBeVisible();
  await expect(app.toast()).toHaveText('4 photos added', { timeout: 30_000 });
  await expect(app.text(/^Adding/)).toBeHidden();
});

test('a transparent PNG does not turn black', async ({ app, page }) => {
  await app.open(basil(), '/plant/Basil/gallery');
  await pickFile(app, 'Choose from library', await drawPhoto(page, null, 'green', 'image/png'));
  await app.tap(/^Photo of/);
  const shot = await page.getByRole('img', { name: 'Plant photo' }).screenshot();
  const edge = await page.evaluate(
    async (bytes) => {
      const image = await createImageBitmap(new Blob([new Uint8Array(bytes)]));
      const brush = new OffscreenCanvas(image.width, image.height).getContext('2d');
      brush.drawImage(image, 0, 0);
      return brush.getImageData(20, image.height / 2, 1, 1).data[0];
    },
    [...shot],
  );
  expect(edge).toBeGreaterThan(230);
});
