// How many actions the common jobs take, counted from the overview.
import { expect, test } from './support/app';
import { basil, steady } from './support/garden';

const POTS = ['A', 'B', 'C', 'D', 'E', 'F'];
const shelf = (entriesOf) => ({
  crops: [
    { name: 'Shelf', plants: POTS.map((name, index) => ({ name, entries: entriesOf(index) })) },
  ],
});

async function amountsByPlant(app) {
  await expect(app.toast()).toContainText('logged');
  const entries = (await app.stored('waterings')).sort((a, b) => a.at - b.at);
  return Object.fromEntries(entries.map(({ plantId, waterMl }) => [plantId, waterMl]));
}

test('one typed watering takes 3 actions', async ({ app }) => {
  await app.open(basil());
  await app.tap('Water/Weigh Herbs');
  await app.type('Water amount', '250');
  await app.tap('Save');
  expect(await amountsByPlant(app)).toEqual({ Basil: 250 });
  expect(app.actions).toBe(3);
});

test('a watering with a weight takes 4 actions', async ({ app }) => {
  await app.open(basil());
  await app.tap('Water/Weigh Herbs');
  await app.type('Weight before', '850');
  await app.type('Water amount', '250');
  await app.tap('Save');
  await expect(app.toast()).toContainText('850 g + 250 ml logged');
  expect(app.actions).toBe(4);
});

test('a repeat takes 2 actions, and can be done again', async ({ app }) => {
  await app.open(basil({ entries: steady(4) }));
  await app.tap(app.card('Herbs'));
  await app.swipeLeft(app.card('Basil'));
  await expect(app.toast()).toContainText('Basil: 300 ml logged');
  expect(app.actions).toBe(2);
  await expect(app.card('Basil')).toContainText('OK');
  expect(await app.stored('waterings')).toHaveLength(5);

  await app.tap('Undo');
  await expect(app.card('Basil')).toContainText('Water now');
  await app.swipeLeft(app.card('Basil'));
  await expect(app.card('Basil')).toContainText('OK');
  await app.tap(app.card('Basil'));
  await expect(app.heading('Basil')).toBeVisible();
});

test('six plants with their own amounts take 8 actions', async ({ app }) => {
  await app.open(shelf(() => []));
  await app.tap('Water/Weigh Shelf');
  for (const [index, name] of POTS.entries())
    await app.type(`Water amount, ${name}`, `${index + 1}00`);
  await app.tap('Save');
  expect(await amountsByPlant(app)).toEqual({ A: 100, B: 200, C: 300, D: 400, E: 500, F: 600 });
  expect(app.actions).toBe(8);
});

test('six repeats take 3 actions', async ({ app }) => {
  await app.open(shelf((index) => [[3, null, 50 + index]]));
  await app.tap('Water/Weigh Shelf');
  await app.tap('Fill in last amounts');
  await app.tap('Save');
  expect(await amountsByPlant(app)).toEqual({ A: 50, B: 51, C: 52, D: 53, E: 54, F: 55 });
  expect(await app.stored('waterings')).toHaveLength(12);
  expect(app.actions).toBe(3);
});

test('fifteen plants in fifteen crops get their last amounts in 3 actions', async ({ app }) => {
  const amounts = Array.from({ length: 15 }, (_, index) => [`Pot ${index}`, 100 + index]);
  await app.open({
    crops: amounts.map(([name, ml]) => ({ name, plants: [{ name, entries: [[3, null, ml]] }] })),
  });
  await app.tap('Water all');
  await app.tap('Fill in last amounts');
  await app.tap('Save');
  expect(await amountsByPlant(app)).toEqual(Object.fromEntries(amounts));
  expect(await app.stored('waterings')).toHaveLength(30);
  expect(app.actions).toBe(3);
});

test.describe('on a plan that feeds at every watering', () => {
  const [crop] = shelf((index) => [[3, 850, 100 * (index + 1)]]).crops;
  const garden = {
    plans: [{ name: 'Coco', rows: [['Grow', 1, 9, 2]], fields: { feeds: 'everyWatering' } }],
    crops: [{ ...crop, plan: 'Coco' }],
  };
  const fedByPlant = async (app) =>
    Object.fromEntries((await app.fed()).map(({ plantId, amount }) => [plantId, amount]));

  test('six pots are weighed, given their last amounts and fed in 9 actions', async ({ app }) => {
    await app.open(garden);
    await expect(app.card('Shelf')).toContainText('Feed due');
    await app.tap('Water/Weigh Shelf');
    for (const name of POTS) await app.type(`Weight before, ${name}`, '840');
    await app.tap('Fill in last amounts');
    await app.tap('Save');
    await expect(app.toast()).toContainText('6 plants logged with feed');
    expect(await fedByPlant(app)).toEqual({ A: 0.2, B: 0.4, C: 0.6, D: 0.8, E: 1, F: 1.2 });
    expect(app.actions).toBe(9);

    await app.tap('Undo');
    await expect(app.toast()).toHaveText('Undone');
    expect([await fedByPlant(app), (await app.stored('waterings')).length]).toEqual([{}, 6]);
  });

  test('a swipe feeds too and says so, and the log can leave the feed out', async ({
    app,
    page,
  }) => {
    await app.open(garden, '/crop/Shelf');
    await app.swipeLeft(app.card('A'));
    await expect(app.toast()).toContainText('A: 100 ml logged with feed');
    await app.tap('Water/Weigh B');
    await app.tap('Last: 200 ml');
    await app.tap(page.getByRole('switch', { name: "With this week's feed" }));
    await app.tap('Save');
    await expect(app.toast()).toContainText('B: 200 ml logged');
    expect(await fedByPlant(app)).toEqual({ A: 0.2 });
  });
});
