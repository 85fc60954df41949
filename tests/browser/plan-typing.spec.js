import { doseText } from '@/rules/plans/doseUnits';
import { dosesIn } from '@/rules/plans/dosing';
import { expect, test } from './support/app';
import { cell, storedRows, typeDose } from './support/chart';

const MARKS = { decimal: '.', group: ',' };

// A chart as a grower types it: only the weeks in which a dose changes.
const GALLONS = {
  Base: { Grow: { 1: 2, 2: 4, 3: 5.5, 4: 7 }, Bloom: { 1: 6, 3: 5, 6: 4, 8: 2.5, 9: 0 } },
  Leaf: { Grow: { 1: 2, 2: 3.8, 3: 5, 4: 6.5 }, Bloom: { 1: 5.5, 3: 5, 6: 4, 8: 2.5, 9: 0 } },
  Flower: { Grow: { 1: 2, 2: 3, 3: 4, 4: 5 }, Bloom: { 1: 7, 3: 7.5, 6: 4.5, 8: 3.5, 9: 0 } },
};
const ORGANIC = {
  Roots: { 1: 4, 2: 0 },
  Grow: { 2: 2, 5: 3, 7: 4, 11: 0 },
  Bloom: { 3: 1, 4: 2, 6: 3, 8: 4, 11: '-' },
  Booster: { 3: 1, 8: 4, 11: 0 },
  Tonic: { 1: 2, 5: 3, 6: 4, 8: 5, 11: 0 },
  'Cal-mag': { 1: 0.3, 7: '.5', 10: 0.8, 12: 0 },
};
const SPREADSHEET = {
  'Seaweed; liquid': { 1: 1, 3: '1,5', 9: 0 },
  'Tomato feed': { 3: '0,5', 5: 2, 9: '3,5', 17: 0 },
  'Epsom salt': { 5: '1/4', 17: 0 },
};

const dosesAt = async (app, position, per) =>
  dosesIn(await storedRows(app), position).map(
    (dose) => `${dose.product} ${doseText(dose, MARKS, per)}`,
  );

/** With the keyboard alone: Enter is its "Next". The cursor and the name must stay in view. */
async function typeAlong(app, page, product, doses) {
  await app.type('Add a product', product);
  for (let week = 1; week <= Math.max(...Object.keys(doses)); week++) {
    await page.keyboard.press('Enter');
    await expect(app.field(`${product}, Week ${week}`)).toBeInViewport({ ratio: 0.95 });
    await page.keyboard.type(String(doses[week] ?? ''));
  }
  await expect(app.button(new RegExp(`^Line of ${product},`))).toBeInViewport({ ratio: 0.95 });
  await app.tap('Next product');
  await expect(app.field('Add a product')).toBeFocused();
}

for (const { actions, ...viewport } of [
  { width: 390, height: 844, actions: 39 },
  { width: 320, height: 568, actions: 42 },
]) {
  test.describe(`${viewport.width} points wide`, () => {
    test.use({ viewport });
    test.slow();

    test(`a US chart with two phases is typed in ${actions} actions, with no swipe`, async ({
      app,
      page,
    }) => {
      await app.open({});
      await app.tap('Plans');
      await app.tap('New plan');
      await app.type('Plan name', 'Three-part');
      await app.choose('Per gallon');
      for (const phase of ['Grow', 'Bloom']) {
        await app.tap('Add phase');
        await app.answer(phase);
      }
      for (const [product, phases] of Object.entries(GALLONS)) {
        await app.type('Add a product', product);
        // The key that reaches the first cell.
        await page.keyboard.press('Enter');
        for (const [phase, doses] of Object.entries(phases)) {
          for (const [week, dose] of Object.entries(doses)) {
            // The first line makes the weeks, so each is the phase's last as it is typed.
            const isLast = product === 'Base' || week === Object.keys(doses).at(-1);
            const name = `${product}, ${phase}, ${isLast ? `weeks ${week}+` : `week ${week}`}`;
            const { x, width } = await cell(page, name).boundingBox();
            if (x + width > viewport.width) await app.tap('Next');
            await expect(cell(page, name)).toBeInViewport({ ratio: 0.95 });
            await typeDose(app, page, name, String(dose));
          }
        }
      }
      await app.tap('Save');
      await expect(app.card('Three-part')).toContainText('SpanGrow, Bloom');
      expect(app.actions).toBe(actions);

      const inPhase = (phaseName, phaseWeek) =>
        dosesAt(app, { week: 1, phaseName, phaseWeek }, 'gallon');
      expect(await inPhase('Bloom', 3)).toEqual([
        'Base 5 ml/gal',
        'Leaf 5 ml/gal',
        'Flower 7.5 ml/gal',
      ]);
      expect(await inPhase('Grow', 6)).toEqual([
        'Base 7 ml/gal',
        'Leaf 6.5 ml/gal',
        'Flower 5 ml/gal',
      ]);
      expect(await inPhase('Bloom', 9)).toEqual([]);
      await app.tap(app.card('Three-part'));
      await expect(app.button('Leaf, Grow, week 2: 3.8 ml/gal')).toBeVisible();
    });

    test('six products over twelve weeks are typed with "Next"', async ({ app, page }) => {
      await app.open({}, '/plans/edit');
      await app.type('Plan name', 'Organic');
      for (const line of Object.entries(ORGANIC)) await typeAlong(app, page, ...line);
      await app.tap('Save');
      await expect(app.toast()).toHaveText('Plan saved');
      expect(await dosesAt(app, { week: 5 })).toEqual([
        'Grow 3 ml/L',
        'Bloom 2 ml/L',
        'Booster 1 ml/L',
        'Tonic 3 ml/L',
        'Cal-mag 0.3 ml/L',
      ]);
      expect(await dosesAt(app, { week: 11 })).toEqual(['Cal-mag 0.8 ml/L']);
    });

    test('a chart with commas and a powder reopens in the spans that it was printed in', async ({
      app,
      page,
    }) => {
      await app.open({}, '/plans');
      await app.tap('New plan');
      await app.type('Plan name', 'Chillies');
      for (const line of Object.entries(SPREADSHEET)) {
        if (line[0] === 'Epsom salt') await app.tap('Unit: ml/L. Change to g/L');
        await typeAlong(app, page, ...line);
      }
      await app.tap('Save');
      await app.tap(app.card('Chillies'));
      await expect(app.button('Seaweed; liquid, Weeks 3–4: 1.5 ml/L')).toBeVisible();
      await expect(app.button('Tomato feed, Weeks 3–4: 0.5 ml/L')).toBeVisible();
      await expect(app.button('Epsom salt, Weeks 9–16: 0.25 g/L')).toBeVisible();
    });
  });
}
