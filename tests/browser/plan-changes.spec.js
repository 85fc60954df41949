// One plan, bottle or product after another: what the first leaves behind must not bend the second.
import { expect, test } from './support/app';
import { cell, convertTo, pasteChart, typeDose } from './support/chart';
import { basil } from './support/garden';

async function takeStandard(app, name) {
  await app.tap('Use standard plan');
  await app.type('Search species', name);
  await app.tap(app.dialog().getByRole('button').filter({ hasText: name }).first());
  await app.tap('Use this plan');
  await expect(app.button(new RegExp(`^Plan: ${name}`))).toBeVisible();
}

async function attachToHerbs(app) {
  await app.tap('Attach to a crop');
  await app.tap(app.card('Herbs'));
  await expect(app.dialog()).toBeHidden();
}

const growthStart = async (app) => (await app.stored('crops'))[0].growthStart;

test('a phase with no feed stays in its chart, and reaches the crop', async ({ app }) => {
  await app.open(basil(), '/plans/edit');
  await app.type('Plan name', 'Chart');
  await pasteChart(app, 'ml/L,Seedling,,Grow,,Bloom,\nWeek,1,2,1,2,1,2\nBase,-,-,1,2,4,5');
  await app.tap('Adapt');
  await app.tap('Half strength');
  await app.tap('Save');
  await expect(app.toast()).toHaveText('Plan saved');
  await app.goTo('/crop/Herbs');
  await app.tap(/^Plan: /);
  await app.tap(app.card('Chart'));
  await app.answer(/^Use the plan’s phases: Seedling \(14 days\), Grow/);
  await expect(app.figure('Base: 0.5 ml/L')).toBeVisible();
  await app.tap('Edit plan');
  await expect(app.button('Change Seedling')).toBeAttached();
});

test('a second bottle starts from the standard dose, also after a shift', async ({ app }) => {
  await app.open({}, '/plans/edit?species=tomato');
  await app.tap('Adapt');
  await convertTo(app, 'Bloomy', '154');
  await app.tap('Later');
  await app.tap('Half strength');
  await convertTo(app, 'Shop', '438');
  await expect(app.button('Shop, Weeks 6–9: 1 ml/L')).toBeAttached();
  await expect(app.button('Shop, Weeks 10–23: 1.875 ml/L')).toBeAttached();
});

test('a bottle that is labelled per gallon puts its plan in gallons', async ({ app }) => {
  await app.open({ units: 'imperial' }, '/plans/edit?species=tomato');
  await app.tap('Adapt');
  await convertTo(app, 'Shop', '438');
  await expect(app.button(/^Line of Shop, in \w+\/gal$/)).toBeAttached();
});

test('a perennial’s mix takes a week before its start from the next year', async ({ app }) => {
  await app.open(basil(), '/crop/Herbs');
  await takeStandard(app, 'Monstera');
  await app.tap('Mix for my can');
  await app.type('Week', '2');
  await app.type('Water in the can', '10');
  await expect(app.field('Week')).toHaveValue('2');
  await expect(app.figure('Leaf feed 24-8-16: 2 g')).toBeVisible();
});

test('a winter grower’s plan after a summer one offers to move the year on by half', async ({
  app,
}) => {
  await app.open(basil(), '/crop/Herbs');
  await takeStandard(app, 'Monstera');
  await app.goTo('/plans/edit?species=cyclamen');
  await attachToHerbs(app);
  await app.tap('Save');
  await app.answer('Each 1 September');
  await expect.poll(() => growthStart(app)).toBe('09-01');
});

test('the editor mixes for the week that a crop will be in once saved', async ({ app }) => {
  await app.open(basil(), '/plans/edit?species=monstera');
  await attachToHerbs(app);
  await app.tap('Mix for my can');
  await expect(app.field('Week')).toHaveValue('12');
});

test('a chart pasted over a standard copy is no longer that standard plan', async ({ app }) => {
  await app.open(basil(), '/plans/edit?species=monstera');
  await pasteChart(app, 'ml/L,Week 1,Week 2,Week 3\nBase,1,2,3');
  await attachToHerbs(app);
  await app.tap('Save');
  await expect(app.toast()).toHaveText('Plan saved');
  expect(await growthStart(app)).toBeNull();
});

test('the perennial switch keeps its day while it is off', async ({ app, page }) => {
  await app.open(basil(), '/crop/edit?id=Herbs');
  await takeStandard(app, 'Cyclamen');
  await app.tap(page.getByRole('switch'));
  await app.tap(page.getByRole('switch'));
  await app.tap('Save');
  await expect.poll(() => growthStart(app)).toBe('09-01');
});

test('a second standard plan stretches the phase that the first one did', async ({ app }) => {
  await app.open(basil(), '/crop/Herbs');
  await takeStandard(app, 'Basil');
  await takeStandard(app, 'Tomato');
  expect(await app.stored('phases')).toMatchObject([{ durationDays: 154 }]);
});

test('a mistyped cell stays open when another is tapped', async ({ app, page }) => {
  await app.open({}, '/plans/edit?species=tomato');
  await typeDose(app, page, 'Balanced feed 20-20-20, Weeks 3–4', '2..5');
  await app.tap(cell(page, 'Balanced feed 20-20-20, Weeks 5–8'));
  await expect(app.field('Balanced feed 20-20-20, Weeks 3–4')).toHaveValue('2..5');
});

test('another product in the Nutrient Log does not take the plan’s amount', async ({ app }) => {
  const rows = [
    ['Base', 1, 9, 5],
    ['Kelp', 20, 20, 1],
  ];
  await app.open(
    { ...basil({}, { plan: 'P' }), plans: [{ name: 'P', rows }] },
    '/log/feed?crop=Herbs',
  );
  await app.type('Water per plant', '1000');
  await app.tap('Product: Base');
  await app.tap(app.card('Kelp'));
  await expect(app.field('Amount of Kelp')).toHaveValue('');
});
