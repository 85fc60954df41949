import { expect, test } from './support/app';

const crop = (name, plan, ml, feedings) => ({
  name,
  plan,
  plants: [{ name: `${name} 1`, threshold: 800, entries: [[1, 100, ml]], feedings }],
});

const room = {
  plans: [
    { name: 'Always', rows: [['Base', 1, 9, 2]], fields: { feeds: 'everyWatering' } },
    {
      name: 'Weekly',
      rows: [
        ['Kelp', 1, 2, 1],
        ['Kelp', 3, 9, 5],
      ],
    },
  ],
  crops: [
    crop('Coco', 'Always', 500),
    crop('Due', 'Weekly', 400),
    crop('Done', 'Weekly', 300, [[1, 'Kelp', 1.5, 'ml']]),
    crop('Bare', null, 200),
  ],
};

const amountsOf = async (app) => (await app.fed()).map(({ amount }) => amount).sort();
const feedSwitch = (page, name = "With this week's feed") => page.getByRole('switch', { name });

test('a round across crops feeds only those whose switch is on, with one Undo', async ({
  app,
  page,
}) => {
  await app.open(room, '/log/round');
  await app.tap('Fill in last amounts');
  await expect(feedSwitch(page, 'Feed Coco')).toBeChecked();
  await expect(feedSwitch(page, 'Feed Done')).not.toBeChecked();
  await expect(app.text('Fed on Tuesday')).toBeVisible();
  await app.tap(feedSwitch(page, 'Feed Due'));
  await expect(app.figure('Kelp: 2 ml')).toBeVisible();
  await app.tap('Save');
  await expect.poll(() => amountsOf(app)).toEqual([1, 1.5, 2]);
  await app.tap('Undo');
  await expect.poll(() => amountsOf(app)).toEqual([1.5]);
  expect(await app.stored('waterings')).toHaveLength(4);
});

test('a back-dated watering takes the feed of its own week', async ({ app, page }) => {
  await app.open(room, '/log/water?plant=Due 1');
  await app.type('Water amount', '3000');
  await expect(feedSwitch(page)).not.toBeChecked();
  await app.tap(feedSwitch(page));
  await page.getByLabel('Date', { exact: true }).fill('2026-05-12');
  await app.tap('Save');
  await expect.poll(() => amountsOf(app)).toEqual([1.5, 3]);
});

test('correcting or deleting a watering can take its feed along', async ({ app }) => {
  const fed = { ...room, crops: [crop('Coco', 'Always', 3000, [[1, 'Base', 6, 'ml']])] };
  const entry = '/log/water?plant=Coco 1&id=Coco 1-0';
  await app.open(fed, entry);
  await app.type('Water amount', '300');
  await app.tap('Save');
  await app.answer('Change the feed too');
  await expect.poll(() => amountsOf(app)).toEqual([0.6]);
  await app.goTo(entry);
  await app.tap('Delete entry');
  await app.answer('Delete with its feed');
  await expect.poll(() => amountsOf(app)).toEqual([]);
});
