import { expect, test } from './support/app';
import { chartGarden, chillies } from './support/chartGarden';
import { showcase } from './support/garden';

test('the mix’s phase follows its week, and it names and remembers a can that works', async ({
  app,
  page,
}) => {
  await app.open(showcase, '/crop/Tomatoes');
  await app.tap('Mix for my can');
  await app.type('Week', '9');
  await expect(page.getByRole('radio', { name: 'Fruiting' })).toBeChecked();
  await expect(app.figure('Epsom salt: 0.3 g')).toBeVisible();
  await app.tap('Use 2 L');
  await expect(app.figure('Epsom salt: 0.6 g')).toBeVisible();
  await app.tap('Close');
  await expect.poll(() => app.stored('settings')).toMatchObject([{ canMl: 2000 }]);
  await page.reload();
  await app.tap('Mix for my can');
  await expect(app.field('Water in the can')).toHaveValue('2');
});

test('a chart in gallons is mixed by the gallon, in weeks of its phases', async ({ app }) => {
  await app.open(chartGarden(chillies()), '/crop/Chillies');
  await app.tap('Mix for my can');
  await app.type('Water in the can', '2');
  await expect(app.figure('Base: 11 ml')).toBeVisible();
  await app.choose('Bloom');
  await expect(app.field('Week')).toHaveValue('1');
  await app.type('Week', '3');
  await expect(app.figure('Flower: 15 ml')).toBeVisible();
});

test('from a crop’s plan, the mix opens on that crop', async ({ app }) => {
  const older = chillies({ name: 'Older', start: '2026-04-20', plants: [] });
  await app.open(chartGarden(older, chillies()), '/crop/Chillies');
  await app.tap('Edit plan');
  await app.tap('Mix for my can');
  await expect(app.figure('Base: 5.5 ml')).toBeVisible();
  await app.choose('Older');
  await expect(app.figure('Base: 6 ml')).toBeVisible();
});

test('a plan on no crop asks for the phase', async ({ app }) => {
  await app.open({ plans: showcase.plans }, '/plans/edit?id=Tomato feed');
  await app.tap('Mix for my can');
  await expect(app.text('Choose the phase that your crop is in.')).toBeVisible();
  await app.choose('Another phase');
  await expect(app.figure('Grow: 1 ml')).toBeVisible();
  await expect(app.figure('Epsom salt: 0.3 g')).toBeHidden();
  await app.choose('Fruiting');
  await expect(app.figure('Epsom salt: 0.3 g')).toBeVisible();
});
