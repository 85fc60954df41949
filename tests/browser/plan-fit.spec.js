import { expect, test } from './support/app';
import { convertTo } from './support/chart';
import { basil } from './support/garden';

const chart = {
  name: 'Chart',
  rows: [
    ['Base', 1, null, 2, 'ml', 'Grow'],
    ['Base', 1, null, 6, 'ml', 'Flower'],
  ],
  fields: {
    phases: [
      { name: 'Grow', weeks: 5 },
      { name: 'Flower', weeks: 9 },
      { name: 'Flush', weeks: 1 },
    ],
  },
};

const openCrop = (app, crop) => app.open({ ...basil({}, crop), plans: [chart] }, '/crop/Herbs');
const phases = (lengths) => Object.entries(lengths);

async function attach(app) {
  await app.tap(/^Plan: /);
  await app.tap(app.card('Chart'));
}

test('a crop says where its phases are not as long as its plan’s', async ({ app }) => {
  await openCrop(app, { start: '2026-04-20', phases: phases({ Grow: 21, Flower: 63 }) });
  await attach(app);
  await expect(app.text('Grow has 21 days here, and 35 in the plan.')).toBeVisible();
  await app.tap('Use the plan’s lengths');
  await expect(app.text('This week (Grow week 5)')).toBeVisible();
  await expect(app.button('Use the plan’s lengths')).toBeHidden();
});

test('a phase that was moved for late plants is not pointed out', async ({ app }) => {
  const own = phases({ Grow: 35, Flower: 63 });
  await openCrop(app, { start: '2026-04-14', phases: own, plan: 'Chart' });
  await app.tap('Not yet');
  await expect(app.text('This week (Grow week 6)')).toBeVisible();
  await expect(app.button('Use the plan’s lengths')).toBeHidden();
});

test('a crop with the phases of another chart can take this one’s', async ({ app }) => {
  await openCrop(app, { phases: phases({ Veg: 21, Bloom: 56 }) });
  await attach(app);
  await app.tap(/^Use the plan’s phases/);
  await expect(app.text('This week (Grow week 3)')).toBeVisible();
  expect(await app.stored('phases')).toHaveLength(3);
});

test('a plan’s last phase of plain water is not its end', async ({ app }) => {
  const own = phases({ Grow: 35, Flower: 63, Flush: 7 });
  await openCrop(app, { start: '2026-02-09', phases: own, plan: 'Chart' });
  await expect(app.text('Plain water only')).toBeVisible();
});

test('a perennial is not promised that a phase’s doses come back', async ({ app }) => {
  await openCrop(app, {
    phases: phases({ Grow: 35, Flower: 63 }),
    fields: { growthStart: '03-01' },
  });
  await attach(app);
  await expect(app.dialog()).toContainText('Phases do not repeat');
  await app.answer('Each 1 March');
  await expect(app.text('Once a week.')).toBeVisible();
});

test('"My own feed" asks before it changes a dose that is in that bottle', async ({ app }) => {
  await app.open({}, '/plans/edit?species=tomato');
  await app.tap('Adapt');
  await convertTo(app, 'Shop', '438');
  await app.tap('Half strength');
  await app.tap('My own feed');
  await app.type('Nitrogen (N)', '1');
  await app.tap('Use this feed');
  await expect(app.dialog()).toContainText('0.5 ml/L (Weeks 3–4) becomes 0.625 ml/L');
  await app.answer('Keep its doses');
  await expect(app.button('Shop, Weeks 3–4: 0.5 ml/L')).toBeAttached();
});

test('a liquid that took a standard powder’s name is not dosed in its grams', async ({ app }) => {
  await app.open({}, '/plans/edit?species=tomato');
  await app.tap('Save');
  await app.tap('Plans');
  await app.tap('Products');
  await app.tap(/^Rename High-potash/);
  await app.type('Product name', 'Shop');
  await app.choose('ml');
  await app.tap('Save product');
  await expect
    .poll(() => app.stored('products'))
    .toContainEqual(expect.objectContaining({ name: 'Shop' }));
  await app.goTo('/plans/edit?species=tomato');
  await expect(app.button('High-potash feed 15-15-30, Weeks 9–22: 1 g/L')).toBeAttached();
});
