import { expect, test } from './support/app';
import { typeDose } from './support/chart';
import { basil, showcase } from './support/garden';

const EDITOR = '/plans/edit?id=Tomato feed';

test('a plan is typed in as rows and attached to a crop', async ({ app, page }) => {
  await app.open(basil(), '/plans');
  await app.tap('New plan');
  await app.type('Plan name', 'Bottle');
  await app.tap('Rows');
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
  await expect(app.field('Phase, row 3')).not.toHaveAttribute('placeholder');
  await expect(app.figure('Row 3')).toContainText('Enter a name.');
  await app.type('Phase, row 3', 'Bloom');
  await app.type('Dose, row 3', '1');
  await expect(app.figure('Row 3')).toContainText('Herbs has no phase Bloom');
  await app.tap('Growing');
  await expect(page.getByText('has no phase')).toBeHidden();
  await app.tap('Save');
  await expect(app.card('Bottle')).toContainText('Fish mixSpanWeeks 1–4, GrowingUsed byHerbs');
  await app.goTo('/crop/Herbs');
  await expect(app.figure('Fish mix: 6 ml/L')).toBeVisible();
  expect(await app.stored('products')).toMatchObject([{ name: 'Fish mix', kind: 'additive' }]);
});

test('rows are duplicated and removed, and unsaved work is not dropped unasked', async ({
  app,
}) => {
  await app.open(showcase, EDITOR);
  await app.tap('Rows');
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
  await app.tap('Half strength');
  await expect(app.text('Doses scaled to 25%')).toBeVisible();
  await app.tap('Undo');
  await app.type('Shift all weeks by', '2');
  await app.tap('Earlier');
  await expect(app.text('That would start a row before week 1.')).toBeVisible();
  await app.tap('Later');
  await expect(app.text('Doses scaled to 50%, shifted 2 weeks later')).toBeVisible();
  await expect(app.button('Bloom, Weeks 11–18: 1.25 ml/L')).toBeVisible();
  await app.tap('Undo');
  await app.tap('Undo');
  await app.type('Scale every dose to', '110');
  await app.tap('Scale');
  await expect(app.button('Bloom, Weeks 9–16: 2.75 ml/L')).toBeVisible();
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

test('the mix follows the draft before it is saved', async ({ app, page }) => {
  await app.open({ plans: [{ name: 'Mix', rows: [['Grow', 1, 4, 5]] }] }, '/plans/edit?id=Mix');
  await typeDose(app, page, 'Grow, Weeks 1–4', '1.1');
  await app.tap('Mix for my can');
  await app.type('Water in the can', '3');
  await expect(app.figure('Grow: 3.3 ml')).toBeVisible();
});

test('a copy is stored only by Save, with all that its original has', async ({ app, page }) => {
  await app.open(showcase, '/plans');
  await app.tap(app.card('Kitchen herbs'));
  await app.choose('At every watering');
  await app.choose('Per gallon');
  await app.answer('Convert: 5.678 ml/gal');
  await app.tap('Save');
  await app.tap('Copy Kitchen herbs');
  await typeDose(app, page, 'Seaweed, Weeks 1–12', '9');
  await app.tap('Back');
  await app.answer('Discard');
  expect(await app.stored('plans')).toHaveLength(2);
  await app.tap('Copy Kitchen herbs');
  await app.tap('Save');
  await expect(app.card('Kitchen herbs (copy)')).toContainText('No crop');
  expect(await app.stored('plans')).toContainEqual(
    expect.objectContaining({
      name: 'Kitchen herbs (copy)',
      dosesPer: 'gallon',
      feeds: 'everyWatering',
    }),
  );
});
