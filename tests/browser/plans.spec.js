import { expect, test } from './support/app';
import { basil, showcase } from './support/garden';

const EDITOR = '/plans/edit?id=Tomato feed';

test('acceptance 6: editing a standard-plan copy leaves the guide unchanged', async ({
  app,
  page,
}) => {
  await app.open({}, '/guide');
  await app.type('Search species', ' TOMÁTO ');
  await app.tap(app.card('Tomato'));
  await app.tap('Use standard plan');
  await expect(app.field('Dose, row 1')).toHaveValue('0.25');
  await app.type('Dose, row 1', '0.4');
  await app.tap('Save');
  await expect(app.figure('Balanced feed 20-20-20: 0.25 g/L')).toBeVisible();
  await expect(page.getByText('0.4 g/L')).toBeHidden();

  await app.goTo('/plans');
  await expect(app.figure('From standard plan: Tomato')).toBeVisible();
  await app.tap(app.card('Tomato (copy)'));
  await expect(app.field('Dose, row 1')).toHaveValue('0.4');
  await app.tap('Adapt');
  await app.tap('Reset to standard');
  await expect(app.field('Dose, row 1')).toHaveValue('0.25');
});

test('a plan is typed in from a bottle and attached to a crop', async ({ app, page }) => {
  await app.open(basil(), '/plans');
  await app.tap('New plan');
  await app.type('Plan name', 'Bottle');
  await app.tap('Add weekly row');
  await app.type('Search products', 'Fish mix');
  await app.tap('Add “Fish mix”');
  await app.choose('Additive');
  await app.tap('Add product');
  await expect(app.button('Product: Fish mix')).toBeVisible();
  await expect(app.button('Save')).toBeDisabled();
  await app.type('Dose, row 1', '2');
  await app.tap('Add weekly row');
  await expect(app.field('From week, row 2')).toHaveValue('5');
  await app.type('Dose, row 2', '3');
  await app.type('To week, row 2', '4');
  await expect(app.figure('Row 2')).toContainText('The last week is before the first.');
  await expect(app.button('Save')).toBeDisabled();
  await app.type('From week, row 2', '3');
  await expect(app.figure('Row 2')).toContainText('Overlaps another row');
  await app.tap('Attach to a crop');
  await app.tap(app.card('Herbs'));
  await expect(app.text('Changes affect Herbs.')).toBeVisible();
  await app.tap('Add phase row');
  await app.type('Phase, row 3', 'Bloom');
  await app.type('Dose, row 3', '1');
  await expect(app.figure('Row 3')).toContainText('No phase named “Bloom” in Herbs');
  await app.tap('Growing');
  await expect(page.getByText('No phase named')).toBeHidden();
  await app.tap('Save');
  await expect(app.card('Bottle')).toContainText('Fish mixSpanWeeks 1–4Used byHerbs');
  await app.goTo('/crop/Herbs');
  await expect(app.figure('Fish mix: 6 ml/L')).toBeVisible();
  expect(await app.stored('products')).toMatchObject([{ name: 'Fish mix', kind: 'additive' }]);
});

test('rows are duplicated and removed, and unsaved work is not dropped unasked', async ({
  app,
}) => {
  await app.open(showcase, EDITOR);
  await app.tap('Duplicate row 1');
  await expect(app.field('To week, row 2')).toHaveValue('4');
  await app.tap('Remove row 1');
  await expect(app.field('To week, row 2')).toHaveValue('8');
  await app.tap('Undo');
  await expect(app.field('To week, row 2')).toHaveValue('4');
  await app.tap('Back');
  await app.answer('Discard');
  await expect(app.heading('Home Plant Care')).toBeVisible();
  expect(await app.stored('planRows')).toHaveLength(5);
});

test('a whole plan is scaled and shifted, each with undo', async ({ app }) => {
  await app.open(showcase, EDITOR);
  await app.tap('Adapt');
  await app.tap('Half strength');
  await expect(app.field('Dose, row 3')).toHaveValue('1.25');
  await app.type('Shift all weeks by', '2');
  await app.tap('Earlier');
  await expect(app.text('That would start a row before week 1.')).toBeVisible();
  await app.tap('Later');
  await expect(app.button('Bloom, Weeks 9–18: 1.25 ml/L')).toBeVisible();
  await expect(app.button('Epsom salt, Fruiting phase: 0.15 g/L')).toBeVisible();
  await app.tap('Undo');
  await app.tap('Undo');
  await app.type('Scale every dose to', '110');
  await app.tap('Scale');
  await expect(app.button('Bloom, Weeks 7–16: 2.75 ml/L')).toBeVisible();
});

test('a bar of a 52-week chart leads to its row', async ({ app }) => {
  const rows = Array.from({ length: 52 }, (_, index) => ['Grow', index + 1, index + 1, index + 1]);
  await app.open({ plans: [{ name: 'Year', rows }] }, '/plans/edit?id=Year');
  await app.figure('Feed chart').getByText('Week 48').scrollIntoViewIfNeeded();
  await app.tap('Grow, Week 48: 48 ml/L');
  await expect(app.field('Dose, row 48')).toBeInViewport();
  await app.tap('Adapt');
  await app.tap('Grow, Week 20: 20 ml/L');
  await expect(app.field('Dose, row 20')).toBeInViewport();
});

test('the mix gives each amount for a can, and asks for a phase', async ({ app }) => {
  const rows = [
    ['Grow', 1, 4, 1.1],
    ['Bloom', 1, null, 0.15, 'ml', 'Flower'],
  ];
  await app.open({ plans: [{ name: 'Mix', rows }] }, '/plans/edit?id=Mix');
  await app.tap('Mix for my can');
  await expect(app.text('Choose the phase that your crop is in.')).toBeVisible();
  await app.choose('Flower');
  await app.type('Water in the can', '3');
  await expect(app.figure('Grow: 3.3 ml')).toBeVisible();
  await app.type('Water in the can', '0,3');
  await expect(app.figure('Bloom: 0.045 ml')).toBeVisible();
  await app.type('Week', '5');
  await expect(app.figure('Grow: 0.33 ml')).toBeHidden();
  await app.tap('Close');
  await expect(app.field('Week')).toBeHidden();
});

test('a product is renamed everywhere at once', async ({ app }) => {
  await app.open(showcase, EDITOR);
  await app.button('Product: Grow').first().click();
  await app.tap('Rename Grow');
  await app.type('Product name', 'bloom');
  await expect(app.text('That name is taken.')).toBeVisible();
  await app.type('Product name', 'Leafy');
  await app.tap('Save product');
  await expect(app.button('Rename Leafy')).toBeVisible();
  await app.tap('Close');
  await expect(app.button('Product: Leafy')).toHaveCount(2);
  await app.goTo('/plant/Sungold');
  await expect(app.figure('Leafy: 0.6 ml')).toBeVisible();
  await expect(app.figure('Leafy: 2 ml/L').first()).toBeVisible();
});

test('deleting a plan in use names its crops and detaches them', async ({ app }) => {
  await app.open(showcase, '/plans');
  await app.swipeLeft(app.card('Tomato feed'));
  await expect(app.dialog()).toContainText('Tomatoes will be left with no plan.');
  await app.answer('Cancel');
  await app.tap('Delete Tomato feed');
  await app.answer('Delete');
  await expect(app.card('Tomato feed')).toBeHidden();
  await app.goTo('/crop/Tomatoes');
  await app.tap('Plan: No plan');
  await app.tap(app.card('Kitchen herbs'));
  await expect(app.figure('Seaweed: 1.5 ml/L')).toBeVisible();
  expect(await app.stored('feedings')).toHaveLength(1);
});

test('the empty list leads to a standard plan, with the grower’s species first', async ({
  app,
}) => {
  await app.open(basil({ species: 'monstera' }), '/plans');
  await app.tap('Use standard plan');
  await app.tap(app.dialog().getByRole('button').nth(1));
  await expect(app.heading('Monstera')).toBeVisible();
  expect(await app.stored('plans')).toEqual([]);
  await app.tap('Use this plan');
  await expect(app.field('Plan name')).toHaveValue('Monstera (copy)');
});

test('the Crop Editor keeps its input while a standard plan is chosen', async ({ app }) => {
  await app.open({}, '/crop/edit');
  await app.type('Crop name', 'Unsaved');
  await app.tap('Use standard plan');
  await app.tap(app.card('Apple'));
  await app.tap('Use this plan');
  await expect(app.button('Plan: Apple (copy)')).toBeVisible();
  await expect(app.field('Crop name')).toHaveValue('Unsaved');
});

test('acceptance 9: Wikipedia says "Needs connection" when offline', async ({
  app,
  page,
  context,
}) => {
  await app.open({}, '/guide/tomato');
  // The icon font comes over the network here; a phone has it built in.
  await page.evaluate(() => document.fonts.load('1em material-community'));
  await context.setOffline(true);
  await app.tap('Wikipedia');
  await expect(app.toast()).toHaveText('Needs connection');
  await context.setOffline(false);
  await app.tap('Use standard plan');
  await expect(app.field('Plan name')).toHaveValue('Tomato (copy)');
});
