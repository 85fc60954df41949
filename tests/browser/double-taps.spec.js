import { expect, test } from './support/app';
import { createFinger, middleOf } from './support/finger';
import { basil, showcase } from './support/garden';

test.use({ hasTouch: true });

const manyPlants = Array.from({ length: 12 }, (_, index) => ({ name: `Plant ${index + 1}` }));

for (const gapMs of [60, 160, 260]) {
  test.describe(`a second touch after ${gapMs} ms`, () => {
    let finger;
    const doubleTap = async (target) => finger.doubleTap(await middleOf(target), gapMs);
    test.beforeEach(async ({ page }) => void (finger = await createFinger(page)));

    test('on Save neither undoes the entry nor opens a new log', async ({ app }) => {
      await app.open(basil(), '/plant/Basil');
      for (const [index, x] of [265, 100].entries()) {
        await finger.tap(await middleOf(app.button('Water/Weigh')));
        await app.type('Water amount', '300');
        await finger.doubleTap({ ...(await middleOf(app.button('Save'))), x }, gapMs);
        await app.button('Undo').click({ trial: true });
        await expect(app.heading('Basil')).toBeVisible();
        expect(await app.stored('waterings')).toHaveLength(index + 1);
      }
    });

    test("on Delete in a crop's menu does not answer the question", async ({ app }) => {
      const name = 'Tomatoes and peppers along the south wall';
      await app.open(basil({}, { name }));
      await app.hold(app.card(name));
      const offered = await middleOf(app.button('Delete'));
      await app.answer('Delete');
      await expect(app.heading(`Delete ${name}?`)).toBeVisible();
      const confirming = await middleOf(app.button('Delete'));
      expect(Math.abs(offered.y - confirming.y)).toBeLessThan(36);
      await app.answer('Cancel');

      await app.hold(app.card(name));
      await finger.doubleTap({ x: offered.x, y: (offered.y + confirming.y) / 2 }, gapMs);
      await app.answer('Cancel');
      expect(await app.stored('crops')).toHaveLength(1);
    });

    test("on a phase's bin removes one phase", async ({ app, page }) => {
      const phases = ['Seed', 'Leaf', 'Bud', 'Bloom', 'Fruit', 'Rest'].map((name) => [name, 20]);
      await app.open(basil({}, { phases }), '/crop/edit?id=Herbs');
      // At the end of the page, the rows above slide down under the finger.
      await app.button('Add phase').hover();
      await page.mouse.wheel(0, 2000);
      await doubleTap(app.button('Remove phase 6'));
      await app.tap('Save');
      await expect.poll(() => app.stored('phases')).toHaveLength(5);
    });

    test('on Half strength halves once', async ({ app }) => {
      await app.open(
        { plans: [{ name: 'Feed', rows: [['Grow', 1, 4, 2]] }] },
        '/plans/edit?id=Feed',
      );
      await app.tap('Adapt');
      await doubleTap(app.button('Half strength'));
      await app.tap('Save');
      await expect.poll(() => app.stored('planRows')).toMatchObject([{ dosePerL: 1 }]);
    });

    test('on Undo does not open the plant under the toast', async ({ app }) => {
      await app.open({ crops: [{ name: 'Herbs', plants: manyPlants }] }, '/crop/Herbs');
      await app.tap('Water/Weigh Plant 1');
      await app.type('Water amount', '300');
      await app.tap('Save');
      await doubleTap(app.button('Undo'));
      await app.text('Undone').click({ trial: true });
      await expect(app.heading('Herbs')).toBeVisible();
    });

    test('on Edit does not ask to delete the crop', async ({ app }) => {
      await app.open(basil(), '/crop/Herbs');
      await doubleTap(app.button('Edit'));
      await app.field('Crop name').click();
      await expect(app.dialog()).toBeHidden();
    });

    test('on a picker leaves its sheet open', async ({ app }) => {
      await app.open(showcase, '/log/water?plant=Basil');
      await doubleTap(app.button('Plant: Basil'));
      await app.tap(app.dialog().getByRole('button', { name: /^Roma/ }));
      await expect(app.button('Plant: Roma')).toBeVisible();
    });

    test('on a water button leaves the cursor where the log puts it', async ({ app }) => {
      const plants = manyPlants.map((plant) => ({ ...plant, threshold: 800 }));
      await app.open({ crops: [{ name: 'Herbs', plants }] }, '/crop/Herbs');
      const point = await middleOf(app.button('Water/Weigh Plant 2'));
      await finger.tap(point);
      await expect(app.field('Weight before')).toBeFocused();
      await finger.tapAgain(point, gapMs);
      await app.button('Back').click({ trial: true });
      await expect(app.field('Weight before')).toBeFocused();
    });

    test('somewhere else counts', async ({ app }) => {
      await app.open(basil(), '/crop/Herbs');
      const back = await middleOf(app.button('Back'));
      await finger.tap(await middleOf(app.button('Edit')));
      await expect(app.heading('Edit crop')).toBeVisible();
      await finger.tapAgain(back, gapMs);
      await expect(app.heading('Herbs')).toBeVisible();
    });
  });
}

test.describe('on the spot of the last tap', () => {
  test.beforeEach(({ app }) => app.open(basil(), '/crop/Herbs'));

  test('a touch after a short look counts', async ({ app, page }) => {
    const finger = await createFinger(page);
    const point = await middleOf(app.button('Edit'));
    await finger.tap(point);
    await expect(app.heading('Edit crop')).toBeVisible();
    await finger.tapAgain(point, 320);
    await expect(app.heading('Delete Herbs?')).toBeVisible();
  });

  test('of steady taps, only the second is taken for a slip', async ({ app, page }) => {
    await app.goTo('/plans/edit?species=tomato');
    await app.tap('Adapt');
    for (let step = 0; step < 6; step++) await app.tap('Later');
    const finger = await createFinger(page);
    const point = await middleOf(app.button('Undo'));
    await finger.tap(point);
    for (let tap = 1; tap < 6; tap++) await finger.tapAgain(point, 200);
    await expect(app.text('Shifted 1 week later')).toBeVisible();
  });

  test('three taps on Back go back two screens', async ({ app, page }) => {
    await app.tap(app.card('Basil'));
    await app.tap('Gallery');
    const finger = await createFinger(page);
    const point = await middleOf(app.button('Back'));
    await finger.doubleTap(point, 200);
    await finger.tapAgain(point, 200);
    await expect(app.heading('Herbs')).toBeVisible();
  });

  test("a mouse's second click does nothing", async ({ app }) => {
    await app.button('Edit').dblclick();
    await app.field('Crop name').click();
    await expect(app.dialog()).toBeHidden();
  });

  test('every press of a key counts', async ({ app, page }) => {
    await app.goTo('/dashboard');
    await app.tap('Week after');
    await page.keyboard.press('Enter');
    await page.keyboard.press('Enter');
    await expect(app.button('Week: In 3 weeks')).toBeVisible();
  });

  test('every tap on a stepper counts', async ({ app, page }) => {
    await app.goTo('/dashboard');
    await (await createFinger(page)).doubleTap(await middleOf(app.button('Week after')), 100);
    await expect(app.button('Week: In 2 weeks')).toBeVisible();
  });
});

test('lifting the finger after a long press picks nothing from its menu', async ({ app, page }) => {
  await app.open({ crops: ['Beans', 'Chard', 'Herbs', 'Leeks'].map((name) => ({ name })) });
  await app.hold(app.card('Beans'));
  const point = await middleOf(app.button('Archive'));
  await app.answer('Cancel');
  await (await createFinger(page)).tap({ ...point, x: 100 }, 700);
  await app.answer('Cancel');
  expect((await app.stored('crops')).filter((crop) => crop.archived)).toEqual([]);
});

test("a tap on a sheet's backdrop closes it", async ({ app }) => {
  await app.open(showcase, '/log/water?plant=Basil');
  await app.tap('Plant: Basil');
  await expect(app.button('Close')).toBeInViewport({ ratio: 1 });
  await app.button('Close').click({ trial: true });
  await app.button('Dismiss').tap({ position: { x: 40, y: 20 } });
  await expect(app.dialog()).toBeHidden();
});

test('a second touch on a stepper does not reach the Undo that the first brought up', async ({
  app,
  page,
}) => {
  await app.open(showcase, '/plans/edit?id=Tomato feed');
  await app.tap('Adapt');
  await app.button('Later').evaluate((button) => button.scrollIntoView({ block: 'end' }));
  await (await createFinger(page)).doubleTap(await middleOf(app.button('Later')), 160);
  await page.waitForTimeout(300);
  await expect(app.text(/^Shifted \d weeks? later/)).toBeVisible();
});
