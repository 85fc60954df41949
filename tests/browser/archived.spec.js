import { expect, test } from './support/app';
import { basil, showcase } from './support/garden';

const planned = (plant, crop) => ({
  ...basil(plant, { plan: 'Kitchen herbs', ...crop }),
  plans: showcase.plans,
});

test('an archived crop offers no water, feed or dose', async ({ app }) => {
  await app.open(planned({}, { archived: true }), '/crop/Herbs');
  await expect(app.button('Plan: Kitchen herbs')).toBeVisible();
  await expect(app.button('Water/Weigh')).toBeHidden();
  await expect(app.button('Feed')).toBeHidden();
  await expect(app.text('Seaweed')).toBeHidden();
});

test('a crop whose plants are all archived has no doses, but keeps its past', async ({ app }) => {
  const fed = { entries: [[7, null, 1000]], feedings: [[7, 'Seaweed', 1.5, 'ml']] };
  await app.open(planned({ ...fed, fields: { archived: true } }), '/dashboard');
  await expect(app.text('Nothing to feed yet')).toBeVisible();
  await app.tap('Week before');
  await expect(app.card('Herbs')).toContainText('Seaweed');
  await app.goTo('/crop/Herbs');
  await expect(app.text('Seaweed')).toBeHidden();
});

test('a card’s "Watered" leaves out archived plants', async ({ app }) => {
  const plants = [
    { name: 'Basil', entries: [[3, null, 200]] },
    { name: 'Dill', entries: [[0, null, 200]], fields: { archived: true } },
  ];
  await app.open({ crops: [{ name: 'Herbs', plants }] });
  await expect(app.card('Herbs')).toContainText('Watered17 May');
});
