import { expect, test } from './support/app';

const garden = (entries = []) => ({
  plans: [
    {
      name: 'Feed',
      rows: [
        ['Grow', 2, 4, 2.5],
        ['Bloom', 5, 8, 1],
      ],
    },
  ],
  crops: [
    {
      name: 'Pots',
      start: '2026-05-04',
      plan: 'Feed',
      plants: [{ name: 'A', entries }, { name: 'B' }, { name: 'C' }],
    },
  ],
});

test('acceptance 7: in week 3 the dashboard lists the row for weeks 2–4', async ({ app }) => {
  await app.open(garden());
  await app.tap('Dashboard');
  await expect(app.card('Pots')).toContainText('Week 3');
  await expect(app.figure('Grow: 2.5 ml/L')).toBeVisible();
  await app.tap('Week: This week');
  await app.tap(app.card('In 2 weeks'));
  await expect(app.figure('Bloom: 1 ml/L')).toBeVisible();
  await expect(app.figure('Grow: 2.5 ml/L')).toBeHidden();
});

test('feeding three plants 5 ml and correcting one to 2 leaves 2, 5 and 5', async ({ app }) => {
  await app.open(garden(), '/crop/Pots');
  await app.tap('Feed');
  await app.type('Water per plant', '2000');
  await expect(app.field('Amount of Grow')).toHaveValue('5');
  await app.tap('Save');
  await app.tap(app.card('A'));
  await expect(app.figure('Water: 2,000 ml')).toBeVisible();
  await app.tap(app.card('5 ml'));
  await app.type('Amount of Grow', '2');
  await app.tap('Save');
  await expect(app.figure('Grow: 2 ml')).toBeVisible();
  const amounts = async () =>
    (await app.stored('feedings')).map(({ plantId, amount }) => plantId + amount).sort();
  expect(await amounts()).toEqual(['A2', 'B5', 'C5']);

  await app.tap(app.card('2 ml'));
  await app.tap('Delete entry');
  await app.answer('Delete');
  await expect(app.toast()).toContainText('Entry deleted');
  expect(await amounts()).toEqual(['B5', 'C5']);
});

test('a plant that was just watered is not watered twice', async ({ app, page }) => {
  await app.open(garden([[0.01, null, 300]]), '/log/feed?plant=A');
  await expect(page.getByRole('switch')).not.toBeChecked();
  await app.tap('Feed: A');
  await app.tap(app.card('Whole crop (3 plants)'));
  await expect(page.getByRole('switch')).toBeChecked();
  await app.tap('Last: 300 ml');
  await app.tap('Save');
  await expect(app.toast()).toContainText('3 plants fed');
  expect((await app.stored('waterings')).map((entry) => entry.plantId).sort()).toEqual([
    'A',
    'B',
    'C',
  ]);
});

test('a back-dated feeding follows the plan of its day, and takes other products', async ({
  app,
  page,
}) => {
  await app.open(garden(), '/log/feed?plant=B');
  await page.getByLabel('Date', { exact: true }).fill('2026-05-05');
  await expect(app.field('Amount of Grow')).toBeHidden();
  await app.tap('Add product');
  await app.tap(app.card('Bloom'));
  await app.type('Amount of Bloom', '5001');
  await expect(app.text('Enter more than 0 and at most 5,000.')).toBeVisible();
  await app.type('Amount of Bloom', '.5');
  await app.tap(/^Unit: ml/);
  await app.tap('Save');
  await expect(app.toast()).toContainText('1 plant fed');
  expect(await app.stored('feedings')).toMatchObject([
    { plantId: 'B', productId: 'Bloom', amount: 0.5, unit: 'g' },
  ]);
  expect(await app.stored('waterings')).toEqual([]);
});
