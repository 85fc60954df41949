import { expect, test } from './support/app';
import { steady } from './support/garden';

const gardenWith = (entries) => ({
  crops: [
    {
      name: 'Last year',
      archived: true,
      start: '2025-03-01',
      plants: [{ name: 'Old', entries: steady(300) }],
    },
    { name: 'Radishes', archived: true, plants: [{ name: 'Radish', entries: steady(5) }] },
    { name: 'Cacti', plants: [{ name: 'Cactus' }] },
    {
      name: 'Tomatoes',
      plants: [
        { name: 'Seedling' },
        { name: 'Wilted', entries: [[8, null, 9999]], fields: { archived: true } },
        { name: 'Roma', entries },
      ],
    },
  ],
});

const totals = (page) => page.getByRole('group', { name: /: [\d.,]+ (ml|L)$/ });
const headings = (page) => page.getByRole('heading', { level: 2 });

test('Statistics leads with what was watered and weighed, and marks what is archived', async ({
  app,
  page,
}) => {
  await app.open(gardenWith(steady(1)), '/statistics');
  await expect(app.button('Plant: Roma')).toBeVisible();
  await expect(headings(page)).toHaveText(['Totals', 'Weight', 'Water per crop and plant']);
  await expect
    .poll(() => totals(page).evaluateAll((all) => all.map((total) => total.ariaLabel)))
    .toEqual([
      'All water: 12.4 L',
      'Tomatoes: 11.2 L',
      'Roma: 1,200 ml',
      'Wilted (archived): 9,999 ml',
      'Seedling: 0 ml',
      'Radishes (archived): 1,200 ml',
      'Radish: 1,200 ml',
      'Cacti: 0 ml',
      'Cactus: 0 ml',
      'Last year (archived): 0 ml',
      'Old: 0 ml',
    ]);
});

test('the chart comes last when no growing plant was weighed', async ({ app, page }) => {
  await app.open(gardenWith([[1, null, 300]]), '/statistics');
  await expect(headings(page)).toHaveText(['Totals', 'Water per crop and plant', 'Weight']);
  await expect(app.button('Plant: Radish')).toBeVisible();
  await expect(app.text('This plant is archived.')).toBeVisible();
});

test('a crop of 300 plants is totalled whole, and drawn as it scrolls', async ({ app, page }) => {
  const plants = Array.from({ length: 300 }, (_, at) => ({
    name: `Pot ${at + 1}`,
    entries: [[1, null, 250]],
  }));
  await app.open({ crops: [{ name: 'Plugs', plants }] }, '/statistics');
  await expect(app.figure('Plugs: 75 L')).toBeVisible();
  expect(await totals(page).count()).toBeLessThan(100);
  await app.figure('Plugs: 75 L').hover();
  await expect(async () => {
    await page.mouse.wheel(0, 2000);
    expect(await app.figure('Pot 300: 250 ml').isVisible()).toBe(true);
  }).toPass({ intervals: [100] });
});
