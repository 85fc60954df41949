import { expect, test } from './support/app';
import { cell, storedRows, typeDose } from './support/chart';
import { basil } from './support/garden';

const openPlan = (app, rows, garden) =>
  app.open({ ...garden, plans: [{ name: 'Plan', rows }] }, '/plans/edit?id=Plan');

async function savedDoses(app) {
  await app.tap('Save');
  await expect(app.toast()).toHaveText('Plan saved');
  return (await storedRows(app)).map(
    (row) => `${row.product} ${row.weekFrom}-${row.weekTo} ${row.dosePerL}`,
  );
}

test('one week of a span is changed, and the rows show the same draft', async ({ app, page }) => {
  await openPlan(app, [['Grow', 1, 8, 2]]);
  await app.tap('Grow, Weeks 1–8: 2 ml/L');
  await app.tap('Split weeks');
  await app.tap('Next');
  await page.keyboard.press('Backspace');
  await app.tap('Rows');
  await expect(app.field('From week, row 2')).toHaveValue('3');
  await app.type('Dose, row 2', '3');
  await app.tap('Chart');
  await expect(app.button('Grow, Weeks 3–8: 3 ml/L')).toBeVisible();
  expect(await savedDoses(app)).toEqual(['Grow 1-1 2', 'Grow 3-8 3']);
});

test('a mistyped dose is named, blocks Save and Next, and changes nothing', async ({
  app,
  page,
}) => {
  await openPlan(app, [['Grow', 1, 8, 2]]);
  await app.tap(cell(page, 'Grow, Weeks 1–8'));
  await page.keyboard.type('1500');
  await page.keyboard.press('Enter');
  await expect(app.text('Enter more than 0 and at most 1,000.')).toBeVisible();
  await expect(app.button('Save')).toBeDisabled();
  await app.tap('Done');
  await expect(app.button('Grow, Weeks 1–8: 2 ml/L')).toBeVisible();
  await app.tap('Back');
  await expect(app.heading('Home Plant Care')).toBeVisible();
});

test('overlapping rows show their sum, and Undo takes a typed dose back whole', async ({
  app,
  page,
}) => {
  await openPlan(app, [
    ['Grow', 1, 4, 2],
    ['Grow', 4, 6, 1],
  ]);
  await expect(app.text('Rows of Grow overlap: the doses add up.')).toBeVisible();
  await app.tap('Grow, Week 4: 3 ml/L');
  await page.keyboard.type('2.5');
  await expect(page.getByText('overlap')).toBeHidden();
  await app.tap('Undo');
  await expect(app.field('Grow, Week 4')).toHaveValue('');
  expect(await savedDoses(app)).toEqual(['Grow 1-4 2', 'Grow 4-6 1']);
});

for (const [answer, shown, stored] of [
  ['Convert: 7.571 ml/gal', '7.571', '2'],
  ['Keep the numbers: 2 ml/gal', '2', '0.5283441047163'],
]) {
  test(`switching to gallons asks, and does as told: ${answer}`, async ({ app }) => {
    await openPlan(app, [['Grow', 1, 8, 2]]);
    await app.choose('Per gallon');
    await expect(app.dialog()).toContainText('3.8 times weaker');
    await app.answer(answer);
    await expect(app.button(`Grow, Weeks 1–8: ${shown} ml/gal`)).toBeVisible();
    expect(await savedDoses(app)).toEqual([`Grow 1-8 ${stored}`]);
  });
}

test('a grower with ounces types teaspoons per gallon, and the product remembers them', async ({
  app,
  page,
}) => {
  await app.open({ units: 'imperial' }, '/plans');
  await app.tap('New plan');
  await app.type('Plan name', 'Spoons');
  await app.type('Add a product', 'Big');
  await app.tap('Add to the chart');
  await typeDose(app, page, 'Big, Week 1', '2');
  await app.tap('Line of Big, in ml/gal');
  await app.answer('Change to tsp/gal');
  await app.answer('Keep the numbers: 2 tsp/gal');
  expect(await savedDoses(app)).toEqual(['Big 1-1 2.6041666666667']);
  await app.tap('New plan');
  await app.tap('Add Big');
  await expect(app.button('Line of Big, in tsp/gal')).toBeVisible();
});

test('a line is copied to another product', async ({ app }) => {
  await openPlan(app, [
    ['Part A', 1, 2, 1],
    ['Part A', 3, 8, 2],
  ]);
  await app.tap('Line of Part A, in ml/L');
  await app.answer('Copy to another product');
  await app.type('Search products', 'Part B');
  await app.tap('Add “Part B”');
  await app.tap('Add product');
  await expect(app.text('Copied to Part B')).toBeVisible();
  expect((await savedDoses(app)).slice(2)).toEqual(['Part B 1-2 1', 'Part B 3-8 2']);
});

test('a chart of 40 products and 104 weeks opens on this week, and draws only what is near', async ({
  app,
  page,
}) => {
  const rows = Array.from({ length: 40 * 104 }, (_, index) => {
    const week = (index % 104) + 1;
    return [`Feed ${Math.floor(index / 104) + 1}`, week, week, week];
  });
  await openPlan(app, rows, basil({}, { plan: 'Plan', start: '2025-05-21' }));
  await expect(cell(page, 'Feed 1, Week 53')).toBeInViewport();
  await cell(page, 'Feed 1, Week 53').hover();
  await page.mouse.wheel(0, 1800);
  await typeDose(app, page, 'Feed 40, Week 53', '0.5');
  await expect(app.button('Line of Feed 40, in ml/L')).toBeInViewport();
  await expect(app.button('Change Crop weeks').getByText('53')).toBeInViewport();
  expect(await app.figure('Feed chart').getByRole('button').count()).toBeLessThan(300);
});
