import { add } from '@/db/garden';
import { expect, test } from './support/app';
import { showcase } from './support/garden';

const namesIn = async (app) => (await app.stored('products')).map(({ name }) => name).sort();

async function renameGrowInPlan(app) {
  await app.open(showcase, '/plans/edit?id=Tomato feed');
  await app.tap('Rows');
  await app.tap(app.button('Product: Grow').first());
  await app.tap('Rename Grow');
  await app.type('Product name', 'Leafy');
  await app.tap('Save product');
  await expect(app.button('Rename Leafy')).toBeVisible();
}

test('a product is renamed everywhere as its plan is saved', async ({ app }) => {
  await renameGrowInPlan(app);
  await app.tap('Close');
  await expect(app.button('Product: Leafy')).toHaveCount(2);
  await app.tap('Save');
  await expect(app.toast()).toHaveText('Plan saved');
  await app.goTo('/plant/Sungold');
  await expect(app.figure('Leafy: 0.6 ml · 1.974 ml/L')).toBeVisible();
});

test('Discard drops a rename and a new product', async ({ app }) => {
  await renameGrowInPlan(app);
  await app.type('Search products', 'Kelp');
  await app.tap('Add “Kelp”');
  await app.tap('Add product');
  await app.tap('Back');
  await app.answer('Discard');
  await expect(app.heading('Home Plant Care')).toBeVisible();
  expect(await namesIn(app)).toEqual(['Bloom', 'Epsom salt', 'Grow', 'Seaweed']);
});

test('from Plans, products are merged, and an unused one is deleted', async ({ app }) => {
  const changes = [add('products', { id: 'typo', name: 'Gorw', kind: 'fertilizer' })];
  await app.open({ ...showcase, changes }, '/plans');
  await app.tap('Products');
  await app.tap('Rename Grow');
  await expect(app.dialog()).toContainText('Used in 1 plan and 1 logged feeding');
  await expect(app.button('Delete product')).toBeHidden();
  await app.type('Product name', 'seaweed');
  await expect(app.text('That name is taken.')).toBeVisible();
  await app.tap('Merge into Seaweed');
  await app.tap('Merge');
  await app.tap('Rename Gorw');
  await app.tap('Delete product');
  await app.answer('Delete');
  await expect.poll(() => namesIn(app)).toEqual(['Bloom', 'Epsom salt', 'Seaweed']);
  await app.goTo('/plant/Sungold');
  await expect(app.figure('Seaweed: 0.6 ml · 1.974 ml/L')).toBeVisible();
});
