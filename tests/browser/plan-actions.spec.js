import { expect, test } from './support/app';
import { basil, showcase } from './support/garden';

test('copying a plan and changing a dose takes 4 actions', async ({ app }) => {
  await app.open(showcase);
  await app.tap('Plans');
  await app.tap('Copy Kitchen herbs');
  await app.type('Dose, row 1', '0,75');
  await app.tap('Save');
  await expect(app.card('Kitchen herbs (copy)')).toBeVisible();
  const rows = (await app.stored('planRows')).filter((row) => row.product === 'Seaweed');
  expect(
    Object.fromEntries(
      rows.map((row) => [row.planId === 'Kitchen herbs' ? 'original' : 'copy', row.dosePerL]),
    ),
  ).toEqual({ original: 1.5, copy: 0.75 });
  expect(app.actions).toBe(4);
});

test('a searched standard plan is on a crop in 5 actions', async ({ app }) => {
  await app.open(basil());
  await app.tap(app.card('Herbs'));
  await app.tap('Use standard plan');
  await app.type('Search species', 'tomato');
  await app.tap(app.card('Tomato'));
  await app.tap('Use this plan');
  await expect(app.button('Plan: Tomato (copy)')).toBeVisible();
  await expect(app.dialog()).toBeHidden();
  await expect(app.figure('Balanced feed 20-20-20: 0.25 g/L')).toBeVisible();
  expect(app.actions).toBe(5);
});

test('through the Crop Editor it takes 7 actions', async ({ app }) => {
  await app.open(basil());
  await app.tap(app.card('Herbs'));
  await app.tap('Edit');
  await app.tap('Use standard plan');
  await app.type('Search species', 'tomato');
  await app.tap(app.card('Tomato'));
  await app.tap('Use this plan');
  await expect(app.dialog()).toBeHidden();
  await app.tap('Save');
  await expect(app.figure('Balanced feed 20-20-20: 0.25 g/L')).toBeVisible();
  expect(app.actions).toBe(7);
});
