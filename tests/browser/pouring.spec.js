import { expect, test } from './support/app';
import { addLine, cell, pasteChart, storedRows, typeDose } from './support/chart';
import { chartGarden, chillies } from './support/chartGarden';
import { basil } from './support/garden';

const TEASPOON = 4.92892159375;
const onPlan = (...rows) => ({ ...basil({}, { plan: 'Plan' }), plans: [{ name: 'Plan', rows }] });

test('amounts are rounded for pouring, and stored exactly', async ({ app }) => {
  await app.open(onPlan(['A', 1, 8, 0.906], ['B', 1, 8, 6.051], ['C', 1, 8, 0.136]), '/crop/Herbs');
  await app.tap('Mix for my can');
  for (const figure of ['A: 0.91 ml', 'B: 6.1 ml', 'C: 0.14 ml (3 drops)']) {
    await expect(app.figure(figure)).toBeVisible();
  }
  await app.goTo('/log/feed?plant=Basil');
  await app.type('Water per plant', '1000');
  await expect(app.field('Amount of A')).toHaveValue('0.91');
  await expect(app.text('3 drops')).toBeVisible();
  await app.tap('Save');
  await expect.poll(app.fed).toMatchObject([0.906, 6.051, 0.136].map((amount) => ({ amount })));
});

test('teaspoons are picked as fractions, and stay teaspoons in Statistics', async ({ app }) => {
  await app.open(
    onPlan(['A', 1, 8, TEASPOON, 'ml', null, { inTeaspoons: true }]),
    '/log/feed?plant=Basil',
  );
  await app.type('Water per plant', '1000');
  await app.tap('½');
  await expect(app.field('Amount of A')).toHaveValue('1½');
  await app.tap('Save');
  await expect.poll(app.fed).toHaveLength(1);
  await app.goTo('/statistics');
  await expect(app.figure('A: 1.5 tsp')).toBeVisible();
});

test('a cell in teaspoons offers fractions, and so does its row', async ({ app, page }) => {
  await app.open(onPlan(['A', 1, 8, TEASPOON, 'ml', null, { inTeaspoons: true }]), '/crop/Herbs');
  await app.tap('Edit plan');
  await app.tap(cell(page, 'A, Weeks 1–8'));
  await app.tap('¼');
  await app.tap('Done');
  await expect(app.button('A, Weeks 1–8: 0.25 tsp/L')).toBeVisible();
  await app.tap('Rows');
  await app.tap('¾');
  await expect(app.field('Dose, row 1')).toHaveValue('¾');
});

test('a plan in gallons is mixed for a can in litres, which is remembered', async ({
  app,
  page,
}) => {
  await app.open(chartGarden(chillies()), '/crop/Chillies');
  await app.tap('Mix for my can');
  await app.type('Water in the can', '500ml');
  await expect(app.figure('Base: 0.73 ml')).toBeVisible();
  await app.type('Water in the can', '5 l');
  await expect(app.figure('Base: 7.3 ml')).toBeVisible();
  await app.type('Water in the can', '10');
  await expect(app.figure('Base: 14.5 ml')).toBeVisible();
  await app.tap('Close');
  await expect.poll(() => app.stored('settings')).toMatchObject([{ canMl: 10_000 }]);
  await page.reload();
  await app.tap('Mix for my can');
  await expect(app.field('Water in the can')).toHaveValue('10');
  await app.type('Water in the can', '2');
  await app.tap('Unit: L. Change to gal');
  await expect(app.figure('Base: 11 ml')).toBeVisible();
});

test('the mix knows a last phase of plain water', async ({ app }) => {
  const rows = [['A', 1, null, 2, 'ml', 'Grow']];
  const fields = {
    phases: [
      { name: 'Grow', weeks: 1 },
      { name: 'Flush', weeks: 2 },
    ],
  };
  const crop = chillies({
    plan: 'Plan',
    phases: [
      ['Grow', 7],
      ['Flush', 14],
    ],
  });
  await app.open({ plans: [{ name: 'Plan', rows, fields }], crops: [crop] }, '/crop/Chillies');
  await app.tap('Mix for my can');
  await expect(app.dialog().getByText('Plain water only')).toBeVisible();
});

for (const [where, start, name] of [
  ['in its second phase', '2026-03-10', 'Base, Bloom, weeks 6–7'],
  ['past the plan’s end', '2026-01-01', 'Base, Bloom, weeks 9+'],
]) {
  test(`the chart opens on the week of a crop ${where}`, async ({ app, page }) => {
    await app.open(
      chartGarden(chillies({ name: 'Young', plants: [] }), chillies({ start })),
      '/crop/Chillies',
    );
    await app.tap('Edit plan');
    await expect(cell(page, name)).toBeInViewport();
    await expect(cell(page, 'Base, Grow, week 1')).not.toBeInViewport();
  });
}

test('lines keep the order typed or pasted, whichever phase they start in', async ({
  app,
  page,
}) => {
  const lines = () => page.getByRole('button', { name: /^Line of/ });
  await app.open({}, '/plans');
  await app.tap('New plan');
  await app.type('Plan name', 'Mine');
  await pasteChart(app, 'ml/L,Veg week 1,Bloom week 1\nLate,-,2\nEarly,1,1');
  await expect(lines()).toContainText(['Late', 'Early']);
  await addLine(app, 'Later');
  await app.tap('Next phase');
  await typeDose(app, page, 'Later, Bloom, weeks 1+', '3');
  await addLine(app, 'Last');
  await typeDose(app, page, 'Last, Veg, weeks 1+', '4');
  await app.tap('Save');
  await app.tap(app.card('Mine'));
  await expect(lines()).toContainText(['Late', 'Early', 'Later', 'Last']);
});

test('a strong dose is asked about once before it is saved', async ({ app, page }) => {
  await app.open(onPlan(['A', 1, 8, 20], ['B', 1, 8, 2, 'g']), '/crop/Herbs');
  await app.tap('Edit plan');
  await typeDose(app, page, 'B, Weeks 1–8', '5.5');
  await app.tap('Save');
  await expect(app.dialog()).toContainText('B at 5.5 g/L');
  await expect(app.dialog()).not.toContainText('A at');
  await app.answer('Cancel');
  expect((await storedRows(app))[1].dosePerL).toBe(2);
  await app.tap('Save');
  await app.answer('Save as it is');
  await expect.poll(async () => (await storedRows(app))[1].dosePerL).toBe(5.5);
  await app.tap('Edit plan');
  await typeDose(app, page, 'A, Weeks 1–8', '15');
  await app.tap('Save');
  await expect(app.heading('Herbs')).toBeVisible();
});

test('a standard plan for a crop of several species names those with a plan of their own', async ({
  app,
  page,
}) => {
  const plants = ['monstera', 'snake-plant', null].map((species, at) => ({
    name: `Pot ${at}`,
    species,
  }));
  const warning = () =>
    page
      .getByText(
        /^All 3 plants of (this crop|Room) get this plan\. Snake plant has a standard plan of its own/,
      )
      .filter({ visible: true });
  await app.open({ crops: [{ name: 'Room', plants }] }, '/crop/Room');
  await app.tap('Use standard plan');
  await app.tap(app.card('Monstera'));
  await expect(warning()).toBeVisible();
  await app.tap('Use this plan');
  await app.tap('Edit plan');
  await expect(warning()).toBeVisible();
});
