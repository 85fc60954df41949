import { expect, test } from './support/app';

const rows = [
  ['Micro', 1, 2, 1],
  ['Micro', 3, 9, 2],
  ['Bloom', 1, 9, 1],
];
const garden = (plants, plan = {}) => ({
  plans: [{ name: 'Feed', rows, ...plan }],
  crops: [{ name: 'Pots', plan: 'Feed', plants }],
});

/** Watered with 500 ml and fed in it. */
const fed = (name, days, products = ['Micro', 'Bloom']) => ({
  name,
  entries: [[days, null, 500]],
  feedings: products.map((product) => [days, product, product === 'Micro' ? 1 : 0.5, 'ml']),
});

async function saveAndExpect(app, toast, ...totals) {
  await app.tap('Save');
  await expect(app.toast()).toContainText(toast);
  await app.goTo('/statistics');
  for (const total of totals) await expect(app.figure(total)).toBeVisible();
}

for (const [feeds, days] of [
  ['weekly', 1],
  ['weekly', 0.01],
  ['everyWatering', 0.01],
]) {
  test(`Feed on a plan that is ${feeds} leaves out a plant fed ${days} days ago`, async ({
    app,
  }) => {
    await app.open(garden([fed('A', days), { name: 'B' }], { feeds }), '/log/feed?crop=Pots');
    await app.type('Water per plant', '1000');
    await expect(app.text('Left out, as no feed is due: A.')).toBeVisible();
    await saveAndExpect(app, '1 plant fed', 'All water: 1,500 ml', 'Micro: 3 ml');
  });
}

test('Feed gives each plant only the products that it is due', async ({ app }) => {
  await app.open(garden([fed('A', 1, ['Micro']), { name: 'B' }]), '/log/feed?crop=Pots');
  await app.type('Water per plant', '1000');
  await expect(app.text('Not for A.')).toBeVisible();
  await saveAndExpect(app, '2 plants fed', 'Micro: 3 ml', 'Bloom: 2 ml');
});

test('Feed offers nothing that is in the water already', async ({ app, page }) => {
  await app.open(garden([fed('A', 0.01)]), '/log/feed?plant=A');
  await expect(app.text('Add a product to save.')).toBeVisible();
  await app.tap(page.getByRole('switch'));
  await expect(app.text('Nothing is due, so this is a second feed.')).toBeVisible();
  await app.type('Water per plant', '1000');
  await saveAndExpect(app, '1 plant fed', 'Micro: 3 ml');
});

test('nor does it then offer a second feed to the others', async ({ app }) => {
  await app.open(garden([fed('A', 0.01), fed('B', 1)]), '/log/feed?crop=Pots');
  await expect(app.text('Add a product to save.')).toBeVisible();
});

test('feed in last night’s water has the dose of last night’s week', async ({ app, page }) => {
  // Sunday 17 May at 23:31.
  await app.open(garden([{ name: 'A', entries: [[2.52, null, 500]] }]), '/log/feed?plant=A');
  await page.getByLabel('Date', { exact: true }).fill('2026-05-18');
  await page.getByLabel('Time', { exact: true }).fill('00:10');
  await saveAndExpect(app, '1 plant fed', 'All water: 500 ml', 'Micro: 0.5 ml');
});

test('a typed amount shows its strengths, and may not be more than the water', async ({ app }) => {
  await app.open(garden([{ name: 'A' }, { name: 'B' }]), '/log/feed?crop=Pots');
  await app.tap('Different amounts');
  await app.type('Water for A', '100');
  await app.type('Water for B', '500');
  await app.type('Amount of Micro', '3');
  await expect(app.text('Amount, at 6 ml/L to 30 ml/L')).toBeVisible();
  await app.type('Amount of Micro', '140');
  await expect(app.text('That is more feed than water.')).toBeVisible();
  await expect(app.button('Save')).toBeDisabled();
});

test('a round that leaves a plant out says how many had feed', async ({ app, page }) => {
  await app.open(garden([fed('A', 1), { name: 'B' }]), '/log/round?crop=Pots');
  await app.type('Water amount, A', '500');
  await app.type('Water amount, B', '500');
  await app.tap(page.getByRole('switch', { name: "With this week's feed" }));
  await saveAndExpect(app, '2 plants logged, 1 with feed', 'Micro: 2 ml');
});

test('an entry that loses its water says that the feed would be deleted', async ({ app }) => {
  await app.open(garden([fed('A', 1)]), '/log/water?plant=A&id=A-0');
  await app.type('Weight before', '900');
  await app.type('Water amount', '');
  await app.tap('Save');
  await app.answer('Delete the feed too');
  await expect.poll(() => app.stored('feedings')).toEqual([]);
});
