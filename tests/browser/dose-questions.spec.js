// No edit changes a dose in silence.
import { expect, test } from './support/app';
import { typeDose } from './support/chart';

const garden = {
  plans: [
    {
      name: 'Feed',
      rows: [
        ['Grow', 1, 4, 1],
        ['Bloom', 1, 4, 3],
      ],
    },
  ],
};
const EDITOR = '/plans/edit?id=Feed';

async function onLine(app, product, action) {
  await app.tap(`Line of ${product}, in ml/L`);
  await app.answer(action);
}

async function mergeGrowIntoBloom(app) {
  await app.tap('Rename Grow');
  await app.type('Product name', 'Bloom');
  await app.tap('Merge into Bloom');
  await expect(app.dialog()).toContainText('1 ml/L and 3 ml/L become 4 ml/L');
  await expect(app.dialog()).not.toContainText('the same amounts');
  await app.tap('Merge');
}

test('a merge says that doses add up, and has Undo', async ({ app }) => {
  const products = async () => (await app.stored('planRows')).map(({ product }) => product);
  await app.open(garden, '/plans');
  await app.tap('Products');
  await mergeGrowIntoBloom(app);
  await expect.poll(products).toEqual(['Bloom', 'Bloom']);
  await app.tap('Undo');
  await expect.poll(products).toEqual(['Grow', 'Bloom']);
  expect(await app.stored('products')).toHaveLength(2);
});

test('so does one in the Plan Editor', async ({ app }) => {
  await app.open(garden, EDITOR);
  await onLine(app, 'Grow', 'Change or rename product');
  await mergeGrowIntoBloom(app);
  await expect(app.text('Grow merged into Bloom')).toBeVisible();
  await app.tap('Undo');
  await expect(app.button('Grow, Weeks 1–4: 1 ml/L')).toBeVisible();
});

test('the Rows view asks before 1 ml becomes 1 tsp', async ({ app }) => {
  await app.open(garden, EDITOR);
  await app.tap('Rows');
  await app.tap(app.button(/^Unit: ml/).first());
  await app.answer('Change to tsp/L');
  await expect(app.dialog()).toContainText('4.9 times stronger');
  await app.answer('Convert: 0.203 tsp/L');
  await expect(app.field('Dose, row 1')).toHaveValue('0.202884');
});

test('the chart asks before ml become g', async ({ app }) => {
  await app.open(garden, EDITOR);
  await onLine(app, 'Grow', 'Change to g/L');
  await expect(app.dialog()).toContainText('Weight and volume do not convert');
  await app.answer('Keep the numbers: 1 g/L');
  await expect(app.button('Grow, Weeks 1–4: 1 g/L')).toBeVisible();
});

for (const [action, answer, dose] of [
  ['Copy to another product', 'Replace', 1],
  ['Change or rename product', 'Join the lines', 4],
]) {
  test(`"${action}" asks before it changes another line`, async ({ app }) => {
    await app.open(garden, EDITOR);
    for (const [given, shown] of [
      ['Cancel', 3],
      [answer, dose],
    ]) {
      await onLine(app, 'Grow', action);
      await app.tap(app.dialog().getByText('Bloom', { exact: true }));
      await app.answer(given);
      await expect(app.button(`Bloom, Weeks 1–4: ${shown} ml/L`)).toBeVisible();
    }
  });
}

test('leaving a mistyped cell says that its dose is as it was', async ({ app, page }) => {
  await app.open(garden, EDITOR);
  await typeDose(app, page, 'Grow, Weeks 1–4', '2..5');
  await app.tap('Done');
  await expect(app.toast()).toContainText('“2..5” was not taken, so that dose is as it was.');
  await expect(app.button('Grow, Weeks 1–4: 1 ml/L')).toBeVisible();
});
