import { expect, test } from './support/app';
import { typeDose } from './support/chart';
import { basil } from './support/garden';

const BALANCED = 'Balanced feed 20-20-20';

async function typeLabel(app, name, n, p, k) {
  await app.type('Name of your feed', name);
  await app.type('Nitrogen (N)', n);
  await app.type('Phosphorus (P)', p);
  await app.type('Potassium (K)', k);
}

async function reset(app) {
  await app.tap('Adapt');
  await app.tap('Reset to standard');
}

test('acceptance 6: editing a standard-plan copy leaves the guide unchanged', async ({
  app,
  page,
}) => {
  await app.open({}, '/guide');
  await app.type('Search species', ' TOMÁTO ');
  await app.tap(app.card('Tomato'));
  await app.tap('Use standard plan');
  await typeDose(app, page, `${BALANCED}, Weeks 3–4`, '0.4');
  await app.tap('Save');
  await expect(app.figure(`${BALANCED}: 0.25 g/L`)).toBeVisible();
  await expect(page.getByText('0.4 g/L')).toBeHidden();

  await app.goTo('/plans');
  await expect(app.figure('From standard plan: Tomato')).toBeVisible();
  await app.tap(app.card('Tomato (copy)'));
  await expect(app.button(`${BALANCED}, Weeks 3–4: 0.4 g/L`)).toBeVisible();
  await reset(app);
  await expect(app.button(`${BALANCED}, Weeks 3–4: 0.25 g/L`)).toBeVisible();
});

test('a discarded standard copy leaves no plan, product, bottle or day', async ({ app }) => {
  await app.open({}, '/guide/monstera');
  const settings = await app.stored('settings');
  await app.choose('My own feed');
  await typeLabel(app, 'Mum’s 100%25 & more?', '0', '0', '0');
  await expect(app.text('A feed has at least one number above 0.')).toBeVisible();
  await expect(app.button('Use standard plan')).toBeDisabled();
  await app.type('Potassium (K)', '10');
  await expect(app.text(/gives under half the nitrogen/)).toBeVisible();
  await app.choose('1 September');
  await app.tap('Use standard plan');
  await expect(app.button('Mum’s 100%25 & more?, Weeks 5–26: 1.92 ml/L')).toBeVisible();
  await app.tap('Back');
  await app.answer('Discard');
  await expect(app.heading('Monstera')).toBeVisible();
  expect([await app.stored('plans'), await app.stored('products')]).toEqual([[], []]);
  expect(await app.stored('settings')).toEqual(settings);
});

test('the preview’s day reaches the crop, and is remembered, half a year on for a winter grower', async ({
  app,
  page,
}) => {
  await app.open(basil(), '/guide/monstera');
  await app.choose('1 September');
  await app.tap('Use standard plan');
  await app.tap('Attach to a crop');
  await app.tap(app.card('Herbs'));
  await app.tap('Save');
  await expect(app.toast()).toHaveText('Plan saved');
  expect(await app.stored('crops')).toMatchObject([{ growthStart: '09-01' }]);
  await app.goTo('/guide/cyclamen');
  await expect(page.getByRole('radio', { name: '1 March' })).toBeChecked();
});

test('an own feed converts an edited copy, and Reset keeps the feed', async ({ app, page }) => {
  await app.open({}, '/plans/edit?species=tomato');
  await typeDose(app, page, `${BALANCED}, Weeks 5–8`, '0.4');
  await app.tap('Adapt');
  await app.tap('My own feed');
  await typeLabel(app, 'Shop', '4', '3', '8');
  await app.type('Dose on the label', '3');
  await app.tap('Use this feed');
  await expect(app.button('Shop, Weeks 5–8: 1.6 ml/L')).toBeVisible();
  await expect(app.button('Shop, Weeks 9–22: 3 ml/L')).toBeVisible();
  await expect(app.button('Epsom salt 0-0-0, Weeks 9–22: 0.3 g/L')).toBeVisible();
  await app.tap('Save');
  await app.tap('Plans');
  await app.tap(app.card('Tomato (copy)'));
  await reset(app);
  await expect(app.button('Shop, Weeks 5–8: 2 ml/L')).toBeVisible();
  await app.tap('My own feed');
  await app.tap('Reset to the standard feeds');
  await expect(app.button(`${BALANCED}, Weeks 5–8: 0.5 g/L`)).toBeVisible();
});

test('a renamed standard product keeps its name through Reset, and in the next standard plan', async ({
  app,
}) => {
  await app.open({}, '/guide/monstera');
  await app.tap('Use standard plan');
  await app.tap(/^Line of Leaf feed/);
  await app.answer('Change or rename product');
  await app.tap('Rename Leaf feed 24-8-16');
  await app.type('Product name', 'Green tub');
  await app.tap('Save product');
  await app.tap('Close');
  await app.tap(/^Line of Green tub/);
  await app.answer('Remove line');
  await reset(app);
  await app.tap('Save');
  await expect(app.figure('Green tub: 0.4 g/L')).toBeVisible();
  expect(await app.stored('products')).toMatchObject([{ name: 'Green tub', unit: 'g' }]);
});

test('a second standard plan says which plan it replaces', async ({ app }) => {
  const plans = [{ name: 'First', rows: [['Grow', 1, 9, 1]] }];
  await app.open({ ...basil({ species: 'basil' }, { plan: 'First' }), plans }, '/crop/Herbs');
  await app.tap('Use standard plan');
  await app.tap(app.dialog().getByRole('button').nth(1));
  await expect(app.dialog()).toContainText('This replaces First on this crop.');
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
