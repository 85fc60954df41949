import { readFileSync } from 'node:fs';
import { expect } from './app';
import { pickFile } from './photos';

export async function saveCopy(app, page) {
  const [download] = await Promise.all([page.waitForEvent('download'), app.tap('Save a copy')]);
  await expect(app.toast()).toHaveText('Copy saved');
  expect(download.suggestedFilename()).toMatch(/^home-plant-care-2026-05-20-\d{6}\.zip$/);
  return readFileSync(await download.path());
}

export const pickCopy = (app, buffer) =>
  pickFile(app, 'Restore from a copy', { name: 'renamed', mimeType: '', buffer });
