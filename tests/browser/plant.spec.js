import { expect, test } from './support/app';
import { basil, showcase, steady } from './support/garden';

const chart = (page) => page.getByRole('img', { name: /^Weight chart/ });

test('Plant Detail shows the estimate, the daily loss and the suggestion', async ({ app }) => {
  await app.open(basil({ entries: steady(2) }), '/plant/Basil');
  for (const figure of [
    'Estimated weight: ≈ 950 g',
    'Last weight: 850 g, 2 days ago',
    'Last watered: 2 days ago',
    'Daily loss: 100 g',
    'Suggested next watering: 22 May, 00:00',
  ]) {
    await expect(app.figure(figure)).toBeVisible();
  }
});

test('the chart has a summary, ranges, and values on touch', async ({ app, page }) => {
  await app.open(basil({ entries: [[60, 700, 450], ...steady(2)] }), '/plant/Basil');
  await expect(chart(page)).toHaveAccessibleName(/4 weighings.*latest 850 g\. Dry at 800 g/);
  await app.choose('3 months');
  await expect(chart(page)).toHaveAccessibleName(/5 weighings\. Lightest 700 g/);
  await chart(page).click({ position: { x: 50, y: 90 } });
  await expect(app.text('21 Mar, 11:00: 700 g + 450 ml = 1,150 g')).toBeVisible();
});

test('the chart is right with 0, 1 and 5,000 entries', async ({ app, page }) => {
  const many = Array.from({ length: 5000 }, (_, index) => [index * 0.7, 820 + (index % 50), 300]);
  const plants = [
    { name: 'None' },
    { name: 'One', entries: [[0, 900, null]] },
    { name: 'Many', threshold: 800, entries: many },
  ];
  await app.open({ crops: [{ name: 'Pots', plants }] }, '/plant/None');
  await expect(app.heading('Weight')).toBeHidden();

  await app.goTo('/plant/One');
  await expect(chart(page).locator('circle')).toBeInViewport();
  await expect(chart(page).getByText('900', { exact: true })).toBeVisible();

  await app.goTo('/plant/Many');
  await app.choose('All');
  await expect(chart(page)).toHaveAccessibleName(/5000 weighings\. Lightest 820 g, heaviest 869 g/);
  const line = await page.getByTestId('weight-line').getAttribute('d');
  expect(line).not.toContain('NaN');
  expect(line.split('L').length).toBeLessThan(700);
  await app.tap('All 5000 entries');
  await expect(app.card('20 May, 12:00')).toBeVisible();
  expect(await page.getByRole('button', { name: /Before/ }).count()).toBeLessThan(100);
});

test('the timeline runs from past logs through today to phases and feedings', async ({
  app,
  page,
}) => {
  await app.open(showcase, '/plant/Sungold');
  const top = async (locator) => (await locator.boundingBox()).y;
  const marks = [
    app.figure('Grow: 0.6 ml · 1.974 ml/L'),
    app.text('Today, 20 May'),
    app.text('Fed this week'),
    app.text('Week 6 feeding'),
    app.text('Fruiting phase starts'),
  ];
  const tops = [];
  for (const mark of marks) tops.push(await top(mark));
  expect(tops).toEqual([...tops].sort((a, b) => a - b));
  await app.tap('Show all that is planned');
  await expect(page.getByRole('group', { name: 'Epsom salt: 0.3 g/L' }).first()).toBeAttached();
});

test('acceptance 11: 300 ml and 200 ml in range make 500 ml', async ({ app, page }) => {
  const feedings = [
    [1, 'Grow', 2, 'ml'],
    [2, 'Grow', 0.1, 'g'],
    [3, 'Grow', 0.2, 'g'],
  ];
  await app.open(
    basil({
      entries: [
        [40, null, 1000],
        [5, null, 300],
        [2, 900, null],
      ],
      feedings,
    }),
  );
  await app.tap('Water/Weigh Herbs');
  await app.type('Water amount', '200');
  await app.tap('Save');
  await app.tap('Statistics');
  await expect(app.figure('Basil: 500 ml')).toBeVisible();
  await expect(app.figure('Herbs: 500 ml')).toBeVisible();
  await expect(app.figure('Grow: 0.3 g and 2 ml')).toBeVisible();
  await expect(chart(page)).toBeVisible();
  await page.getByLabel('From', { exact: true }).fill('2026-04-10');
  await page.getByLabel('To', { exact: true }).fill('2026-05-15');
  await expect(app.figure('Basil: 1,300 ml')).toBeVisible();
  await page.getByLabel('To', { exact: true }).fill('2026-04-09');
  await expect(app.text('The first day is after the last.')).toBeVisible();
});

test('a pot that was weighed over 100 entries ago is not called never weighed', async ({ app }) => {
  const entries = Array.from({ length: 110 }, (_, at) => [110 - at, at < 5 ? 850 : null, 300]);
  await app.open(basil({ entries, fields: { rhythm: 'never' } }), '/plant/Basil');
  await expect(app.text('The last 100 entries hold no weight of this pot.')).toBeVisible();
});
