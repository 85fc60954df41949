// The crop starts on 4 May, so today is in week 3. Week 2 was 3 to 9 days ago.
import { expect, test } from './support/app';
import { cell } from './support/chart';

/** Each feeding goes in a litre. */
const fedPlant = (name, feedings, fields) => ({
  name,
  fields,
  entries: [...new Set(feedings.map(([days]) => days))].map((days) => [days, null, 1000]),
  feedings: feedings.map(([days, product, ml]) => [days, product, ml, 'ml']),
});

const garden = (plants, crop) => ({
  plans: [
    {
      name: 'Plan',
      rows: [
        ['Grow', 1, 8, 2],
        ['Bloom', 2, 8, 1],
      ],
    },
  ],
  crops: [{ name: 'Herbs', plan: 'Plan', plants, ...crop }],
});

test('a past week on the Dashboard shows what was given, and then the plan as it is now', async ({
  app,
}) => {
  const plants = [
    fedPlant('Basil', [
      [8, 'Old feed', 4],
      [5, 'Old feed', 5],
    ]),
    fedPlant('Mint', []),
  ];
  await app.open(garden(plants), '/dashboard');
  await app.tap('Week before');
  await expect(app.figure('Old feed: 4.5 ml/L · ×2 · 1 of 2')).toBeVisible();
  await expect(app.text('The plan now says: Grow 2 ml/L and Bloom 1 ml/L')).toBeVisible();
  await expect(app.figure('Grow: 2 ml/L')).toHaveCount(0);
  await app.tap('Week before');
  await expect(app.text('No feed was logged.')).toBeVisible();
});

test('a five-day phase between two weeks is on the Dashboard, ahead and afterwards', async ({
  app,
}) => {
  const short = (start) => ({
    plans: [{ name: 'Plan', rows: [['Tonic', 1, null, 3, 'ml', 'Boost']] }],
    crops: [
      {
        name: start,
        start,
        plan: 'Plan',
        phases: [
          ['Veg', 10],
          ['Boost', 5],
          ['Bloom', 30],
        ],
        plants: [fedPlant(`Pot ${start}`, start < '2026-05-10' ? [[4, 'Tonic', 2.5]] : [])],
      },
    ],
  });
  const [ahead, past] = [short('2026-05-11'), short('2026-05-04')];
  await app.open({ ...ahead, crops: [...ahead.crops, ...past.crops] }, '/dashboard');
  await expect(app.card('2026-05-11')).toContainText('From 21 May: Week 2 · Boost week 1');
  await expect(app.card('2026-05-11')).toContainText('From 26 May: Week 3 · Bloom');
  await app.tap('Week before');
  await expect(app.card('2026-05-04').getByRole('group')).toHaveText(['Tonic2.5 ml/L']);
});

test('What was fed marks a missed week and a dose that was off, and lists other products', async ({
  app,
  page,
}) => {
  const basil = fedPlant('Basil', [
    [12, 'Grow', 2.4],
    [5, 'Grow', 2.5],
    [4, 'Kelp', 1],
  ]);
  await app.open(garden([basil]), '/crop/Herbs');
  await app.tap('What was fed');
  const says = (name, text) => expect(cell(page, name)).toHaveAccessibleName(`${name}: ${text}`);
  await says('Grow, week 1', '2.4 ml/L given. The plan now says 2 ml/L.');
  await says('Grow, week 2', '2.5 ml/L given, over a fifth more. The plan now says 2 ml/L.');
  await says('Bloom, week 2', 'missed. The plan now says 1 ml/L.');
  await says('Grow, week 3', 'none yet. The plan now says 2 ml/L.');
  await says('Kelp, week 2', '1 ml/L given. The plan has none.');
  await app.tap(cell(page, 'Bloom, week 2'));
  await expect(app.text('Bloom, week 2 (11 May – 17 May)')).toBeVisible();
});

test('What was fed opens on this week of a long crop, and needs no plan', async ({ app, page }) => {
  const crop = { plan: null, start: '2016-05-04', fields: { growthStart: '03-01' } };
  await app.open(garden([fedPlant('Fig', [[1, 'Kelp', 3]])], crop), '/crop/Herbs');
  await app.tap('What was fed');
  await expect(cell(page, 'Kelp, week 12')).toBeInViewport();
  await expect(cell(page, 'Kelp, week 12')).toHaveText('3');
  expect(await app.figure('Feed chart').getByRole('button').count()).toBeLessThan(30);
});

test('a plant that is archived still counts in the weeks before', async ({ app }) => {
  await app.open(
    garden([fedPlant('Basil', [[5, 'Grow', 2]]), fedPlant('Mint', [])]),
    '/plant/Mint/edit',
  );
  await app.tap('Archive');
  await expect(app.toast()).toContainText('Mint is archived');
  await app.goTo('/dashboard');
  await app.tap('Week before');
  await expect(app.figure('Grow: 2 ml/L · 1 of 2')).toBeVisible();
});
