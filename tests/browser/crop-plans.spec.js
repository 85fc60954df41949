import { expect, test } from './support/app';
import { chartGarden, chillies } from './support/chartGarden';
import { basil } from './support/garden';

const phaseNames = async (app) => (await app.stored('phases')).map(({ name }) => name).sort();

async function takeStandardPlan(app, name) {
  await app.tap('Use standard plan');
  await app.type('Search species', name);
  await app.tap(app.dialog().getByText(name, { exact: true }));
  await app.tap('Use this plan');
  await expect(app.button(`Plan: ${name} (copy)`)).toBeVisible();
}

test('a crop with the default phase takes a chart’s phases in one answer', async ({ app }) => {
  await app.open(chartGarden({ name: 'Pots' }), '/crop/Pots');
  await app.tap('Plan: No plan');
  await app.tap(app.card('Three-part'));
  await app.answer('Use the plan’s phases: Grow (28 days) and Bloom (63 days)');
  await expect(app.text('This week (Grow week 3)')).toBeVisible();
  await expect(app.figure('Base: 5.5 ml/gal')).toBeVisible();
  await app.tap('Undo');
  await expect(app.text('Home · Growing, day 17 of 90')).toBeVisible();
  await expect(app.button('Plan: No plan')).toBeVisible();
});

test('a phase that the crop lacks is pointed out on it, and can be matched there', async ({
  app,
  page,
}) => {
  const phases = [
    ['Grow', 7],
    ['Flowering', 63],
  ];
  await app.open(chartGarden(chillies({ phases })), '/crop/Chillies');
  await expect(app.text('This crop has no phase Bloom')).toBeVisible();
  await expect(
    page.getByText(/misses doses of Base, Leaf and Flower \(Bloom, weeks 1–8\)/),
  ).toBeVisible();
  await app.tap('Add or match the phase');
  await app.answer('Rename Flowering to Bloom');
  await expect(app.figure('Base: 6 ml/gal')).toBeVisible();
});

for (const [when, start, days] of [
  ['early', '2026-05-04', 16],
  ['late', '2026-04-01', 49],
]) {
  test(`a phase that comes ${when} is started today`, async ({ app }) => {
    await app.open(chartGarden(chillies({ start })), '/crop/Chillies');
    await app.tap('Start this phase today');
    await expect(app.toast()).toContainText(`Bloom starts today, after ${days} days of Grow`);
    await expect(app.text('Home · Bloom, day 1 of 63')).toBeVisible();
    await expect(app.figure('Flower: 7 ml/gal')).toBeVisible();
    await app.tap('Undo');
    await expect(app.figure('Phase Grow')).toContainText('28 days');
  });
}

test('a phase that has not come yet leaves the crop on the last week before it', async ({
  app,
}) => {
  await app.open(chartGarden(chillies({ start: '2026-04-20' })), '/crop/Chillies');
  await app.tap('Not yet');
  await expect(app.text('This week (Grow week 5)')).toBeVisible();
  await expect(app.figure('Base: 7 ml/gal')).toBeVisible();
});

test('renaming a phase offers to rename it in the plan, and its other crops lose nothing', async ({
  app,
}) => {
  await app.open(
    chartGarden(chillies(), { ...chillies(), name: 'Old', plants: [], archived: true }),
    '/crop/Chillies',
  );
  await app.tap('Edit');
  await app.field('Phase name').first().fill('Veg');
  await app.tap('Save');
  await app.answer('Call it Veg in the plan and in Old (archived) too');
  await expect(app.text('This week (Veg week 3)')).toBeVisible();
  await expect(app.figure('Base: 5.5 ml/gal')).toBeVisible();
  expect(await phaseNames(app)).toEqual(['Bloom', 'Bloom', 'Veg', 'Veg']);
});

test('Monstera’s standard plan rests in winter and starts again in spring', async ({
  app,
  page,
}) => {
  await app.open(basil({}, { start: '2026-06-01' }), '/crop/Herbs');
  await takeStandardPlan(app, 'Monstera');
  await expect(app.text('Not started')).toBeVisible();
  for (const [day, text] of [
    ['2026-06-01', 'This week (week 14)'],
    ['2026-11-25', 'Home · Resting until 1 March'],
    ['2027-05-10', 'This week (week 11)'],
  ]) {
    await page.clock.setSystemTime(`${day}T10:00:00Z`);
    await page.reload();
    await expect(app.text(text)).toBeVisible();
  }
});

test('another standard plan stretches the default phase, in the Crop Editor too', async ({
  app,
  page,
}) => {
  await app.open(basil(), '/crop/edit?id=Herbs');
  await expect(page.getByRole('switch')).toBeHidden();
  await takeStandardPlan(app, 'Tomato');
  await expect(page.getByRole('switch')).not.toBeChecked();
  await app.tap(page.getByRole('switch'));
  await app.choose('1 September');
  await app.tap('Save');
  await expect(app.toast()).toContainText('Crop saved');
  const weeks = Math.max(...(await app.stored('planRows')).map((row) => row.weekTo));
  expect(await app.stored('phases')).toMatchObject([{ name: 'Growing', durationDays: weeks * 7 }]);
  expect(await app.stored('crops')).toMatchObject([{ growthStart: '09-01' }]);
});

test('a long chart does not outlast a default phase either', async ({ app }) => {
  await app.open(
    { ...basil(), plans: [{ name: 'Long', rows: [['Grow', 1, 16, 2]] }] },
    '/crop/Herbs',
  );
  await app.tap('Plan: No plan');
  await app.tap(app.card('Long'));
  await expect(app.text('Home · Growing, day 17 of 112')).toBeVisible();
});

test('a plan that has run out offers to repeat each year', async ({ app }) => {
  const plans = [{ name: 'Summer', rows: [['Grow', 1, 30, 2]] }];
  await app.open({ ...basil({}, { start: '2025-06-01', plan: 'Summer' }), plans }, '/crop/Herbs');
  await expect(app.text('The plan ended in week 30')).toBeVisible();
  await app.tap('Repeat it each year');
  await app.answer('1 March');
  await expect(app.text('This week (week 12)')).toBeVisible();
  await expect(app.text('Feed due')).toBeVisible();
  await expect(app.text('Home · Finished')).toBeHidden();
});
