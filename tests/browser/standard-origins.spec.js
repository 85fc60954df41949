import { expect, test } from './support/app';
import { addLine, convertTo, pasteChart, storedRows } from './support/chart';
import { basil } from './support/garden';

const dosesOf = async (app) =>
  (await storedRows(app)).map((row) => `${row.product} ${row.dosePerL}`);

async function removeLine(app, name) {
  await app.tap(new RegExp(`^Line of ${name}`));
  await app.answer('Remove line');
}

/** Tomato's copy, with iron where its high-potash feed was, saved and opened again. */
async function withIron(app, page) {
  await app.open({}, '/plans/edit?species=tomato');
  await removeLine(app, 'High-potash');
  await app.tap('Unit: ml/L. Change to g/L');
  await addLine(app, 'Iron chelate');
  for (let column = 0; column < 3; column++) await page.keyboard.press('Enter');
  await app.type('Iron chelate, Weeks 9–22', '0.02');
  await app.tap('Save');
  await app.tap('Plans');
  await app.tap(app.card('Tomato (copy)'));
  await app.tap('Adapt');
}

async function savedDoses(app) {
  await app.tap('Save');
  await expect(app.toast()).toHaveText('Plan saved');
  return dosesOf(app);
}

test('Reset removes an added product, and never gives it a standard dose', async ({
  app,
  page,
}) => {
  await withIron(app, page);
  await app.tap('Reset to standard');
  await expect(app.button('High-potash feed 15-15-30, Weeks 9–22: 1 g/L')).toBeAttached();
  await expect(app.text('Reset to the standard plan, without Iron chelate')).toBeVisible();
  expect((await savedDoses(app)).join()).not.toContain('Iron');
});

test('"My own feed" leaves an added product alone', async ({ app, page }) => {
  await withIron(app, page);
  await convertTo(app, 'Shop', '438');
  expect(await savedDoses(app)).toEqual([
    'Shop 1',
    'Shop 2',
    'Epsom salt 0-0-0 0.3',
    'Iron chelate 0.02',
  ]);
});

test('with no standard feed left, "My own feed" says so', async ({ app }) => {
  await app.open({}, '/plans/edit?species=tomato');
  await removeLine(app, 'High-potash');
  await removeLine(app, 'Balanced');
  await app.tap('Adapt');
  await app.tap('My own feed');
  await expect(app.dialog()).toContainText('no standard feed left to convert');
});

test('Reset goes back to once a week, and Undo to every watering', async ({ app, page }) => {
  await app.open({}, '/plans/edit?species=tomato');
  await app.choose('At every watering');
  await app.tap('Adapt');
  await app.tap('Reset to standard');
  await expect(page.getByRole('radio', { name: 'Once a week' })).toBeChecked();
  await app.tap('Undo');
  await expect(page.getByRole('radio', { name: 'At every watering' })).toBeChecked();
});

async function strawberriesInJune(app, page) {
  const plans = [{ name: 'Five weeks', rows: [['Kelp', 1, 5, 2]] }];
  await app.open(
    { ...basil({ species: 'strawberry' }, { start: '2026-01-10' }), plans },
    '/crop/Herbs',
  );
  await page.clock.setSystemTime('2026-06-10T10:00:00Z');
  await page.reload();
  await app.tap('Use standard plan');
  await app.tap(app.dialog().getByText('Strawberry', { exact: true }));
  await app.tap('Use this plan');
  await expect(app.text('This week (week 15)')).toBeVisible();
}

test('a perennial that takes a chart is asked when week 1 starts', async ({ app, page }) => {
  await strawberriesInJune(app, page);
  async function take(answer) {
    await app.tap(/^Plan: /);
    await app.tap(app.card('Five weeks'));
    await app.answer(answer);
  }
  await take('Cancel');
  await expect(app.button('Plan: Strawberry (copy)')).toBeVisible();
  await take('Today, and each 10 June');
  await expect(app.text('This week (week 1)')).toBeVisible();
  await expect(app.figure('Kelp: 2 ml/L')).toBeVisible();
});

test('so is one whose plan is pasted over, and the chart’s phases then start today', async ({
  app,
  page,
}) => {
  await strawberriesInJune(app, page);
  await app.tap('Edit plan');
  await pasteChart(app, 'ml/L, Grow weeks 1-2, Bloom weeks 1-3\nKelp, 2, 3');
  await app.tap('Save');
  await app.answer('Today, and each 10 June');
  await app.tap(/^Use the plan’s phases/);
  await expect(app.text('This week (Grow week 1)')).toBeVisible();
});

test.describe('in Sydney', () => {
  test.use({ locale: 'en-AU', timezoneId: 'Australia/Sydney' });

  test('growth is offered from 1 September', async ({ app, page }) => {
    await app.open({}, '/guide/monstera');
    await expect(page.getByRole('radio', { name: '1 September' })).toBeChecked();
  });
});
