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

const amountsOf = async (app) =>
  (await app.fed()).map(({ plantId, amount }) => plantId + amount).sort();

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
  await app.tap(app.card('5 ml · 2.5 ml/L'));
  await app.type('Amount of Grow', '2');
  await app.tap('Save');
  await expect(app.figure('Grow: 2 ml · 1 ml/L')).toBeVisible();
  expect(await amountsOf(app)).toEqual(['A2', 'B5', 'C5']);

  await app.tap(app.card('2 ml · 1 ml/L'));
  await app.tap('Delete entry');
  await app.answer('Delete');
  await expect(app.toast()).toContainText('Entry deleted');
  expect(await amountsOf(app)).toEqual(['B5', 'C5']);
});

test('a plant that was just watered is not watered twice', async ({ app, page }) => {
  await app.open(garden([[0.01, null, 300]]), '/log/feed?plant=A');
  await expect(page.getByRole('switch')).toHaveAccessibleName('In the 300 ml logged at 11:45');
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
  await expect(app.text('No water is typed, so no watering is logged.')).toBeVisible();
  await app.tap('Save');
  await expect(app.toast()).toContainText('1 plant fed');
  expect(await app.fed()).toMatchObject([
    { plantId: 'B', productId: 'Bloom', amount: 0.5, unit: 'g' },
  ]);
  expect(await app.stored('waterings')).toEqual([]);
});

test('with a line removed, the others still follow the date', async ({ app, page }) => {
  const rows = [
    ['Grow', 2, 2, 1],
    ['Grow', 3, 3, 4],
    ['Iron', 1, 9, 1],
  ];
  await app.open({ ...garden(), plans: [{ name: 'Feed', rows }] }, '/log/feed?plant=A');
  await app.type('Water per plant', '1000');
  await app.tap('Remove Iron');
  await page.getByLabel('Date', { exact: true }).fill('2026-05-01');
  await expect(app.text('Not started')).toBeVisible();
  await page.getByLabel('Date', { exact: true }).fill('2026-05-12');
  await expect(app.text('From week 2 of Feed.')).toBeVisible();
  await app.tap('Save');
  await expect(app.toast()).toContainText('1 plant fed');
  expect(await app.fed()).toMatchObject([{ productId: 'Grow', amount: 1 }]);
});

test('clearing a typed amount brings the plan’s back', async ({ app }) => {
  await app.open(garden(), '/log/feed?plant=A');
  await app.type('Water per plant', '1000');
  await app.type('Amount of Grow', '9');
  await app.type('Amount of Grow', '');
  await expect(app.field('Amount of Grow')).toHaveAttribute('placeholder', '2.5');
  await expect(app.button('Save')).toBeEnabled();
  await app.type('Water per plant', '2000');
  await expect(app.field('Amount of Grow')).toHaveValue('5');
});

const unequalPots = (daysAgo) => {
  const pot = (name, ml, fields) => ({ name, entries: [[daysAgo, null, ml]], fields });
  const plants = [pot('A', 500), pot('B', 300), pot('Dead', 900, { archived: true })];
  return { ...garden(), crops: [{ name: 'Pots', plan: 'Feed', plants }] };
};

test('pots that were just watered are each fed by their own water', async ({ app }) => {
  await app.open(unequalPots(0.01), '/crop/Pots');
  await expect(app.text('Feed due')).toBeVisible();
  await app.tap('Feed');
  await app.tap('Save');
  await expect(app.text('Fed today')).toBeVisible();
  expect(await amountsOf(app)).toEqual(['A1.25', 'B0.75']);
  expect(await app.stored('waterings')).toHaveLength(3);
});

test('a whole crop takes each pot’s own last amount', async ({ app }) => {
  await app.open(unequalPots(3), '/log/feed?crop=Pots');
  await app.tap('Last amounts');
  await app.type('Water for A', '400');
  await app.tap('Save');
  await expect(app.toast()).toContainText('2 plants fed');
  expect(await amountsOf(app)).toEqual(['A1', 'B0.75']);
  const waters = (await app.stored('waterings')).map(({ plantId, waterMl }) => plantId + waterMl);
  expect(waters.sort()).toEqual(['A400', 'A500', 'B300', 'B300', 'Dead900']);
});

test('teaspoons a gallon stay so on the dashboard and in the log', async ({ app }) => {
  const row = ['Grow', 1, 9, (2 * 4.92892159375) / 3.785411784, 'ml', null, { inTeaspoons: true }];
  const plans = [{ name: 'Feed', rows: [row], fields: { dosesPer: 'gallon' } }];
  await app.open({ ...garden(), plans, units: 'imperial' }, '/dashboard');
  await expect(app.figure('Grow: 2 tsp/gal')).toBeVisible();
  await expect(app.card('Pots')).toContainText('Feed due');
  await app.tap(app.card('Pots'));
  await app.tap('Feed');
  await app.type('Water per plant', '32');
  await expect(app.field('Amount of Grow')).toHaveValue('0.5');
  await app.tap('Save');
  await expect(app.toast()).toContainText('3 plants fed');
  const [{ id, plantId, amount }] = await app.fed();
  expect(amount).toBeCloseTo(2.4645, 4);
  await app.goTo(`/log/feed?plant=${plantId}&id=${id}`);
  await expect(app.field('Amount of Grow')).toHaveValue('0.5');
  await expect(app.button(/^Unit: tsp/)).toBeVisible();
});

test('a product renamed in the log is stored only with the feeding', async ({ app }) => {
  const names = async () => (await app.stored('products')).map(({ name }) => name).sort();
  async function rename() {
    await app.tap('Feed');
    await app.tap('Product: Grow');
    await app.tap('Rename Grow');
    await app.type('Product name', 'Green');
    await app.answer('Save product');
    await app.tap('Close');
    await app.type('Water per plant', '1000');
    await expect(app.field('Amount of Green')).toHaveValue('2.5');
  }
  await app.open(garden(), '/crop/Pots');
  await rename();
  await app.tap('Back');
  await app.answer('Discard');
  expect(await names()).toEqual(['Bloom', 'Grow']);
  await rename();
  await app.tap('Save');
  await expect(app.text('Fed today')).toBeVisible();
  expect(await names()).toEqual(['Bloom', 'Green']);
});
