import { openingPlan } from '@/components/PlanEditor/openingPlan';
import { add, put } from '@/db/garden';
import { findSpecies } from '@/db/guide';
import { standardCopyChanges } from '@/redux/changes/plans';
import { selectPlanRows, selectSettings } from '@/redux/selectors/records';
import { selectRememberedBottle } from '@/redux/selectors/standardPlans';
import { deletePlan, editProduct, savePlan } from '@/redux/thunks/plans';
import { doseRow, openSample } from '../storage/support/sample';

// The editor's opening draft is made beside its links, and the router does not load in Node.
jest.mock('expo-router', () => ({}));

const LEAF_FEED = 'Leaf feed 24-8-16';
const BOTTLE = {
  name: 'Shop liquid',
  npk: [4, 3, 8],
  unit: 'ml',
  inTeaspoons: false,
  labelDosePerL: null,
  dosesPer: 'litre',
};

let app;
beforeEach(async () => {
  app = await openSample();
});

const plan = (id) => app.get('plans', id);
const rowsOf = (id) => selectPlanRows(app.getState(), id);
const dosesOf = (id) => rowsOf(id).map(({ product, dosePerL }) => `${product} ${dosePerL}`);
const productsOf = (id) => [...new Set(rowsOf(id).map((row) => row.product))];
const productNames = () => app.list('products').map(({ name }) => name);
const planIds = () => app.list('crops').map(({ planId }) => planId);
const rename = (name, to) => app.dispatch(editProduct({ name, to: { name: to } }));

async function copy(id) {
  const opening = openingPlan(app.getState(), { copy: id });
  await app.dispatch(savePlan(opening.plan, opening.doses.rows, []));
  return opening.plan.id;
}

const copyStandard = (id, more) =>
  app.repository.commit((garden) =>
    standardCopyChanges(garden, id, {
      ...findSpecies('monstera'),
      ownFeed: null,
      growthStart: '03-01',
      ...more,
    }),
  );

describe('copies', () => {
  test('have new ids throughout, and are named "X (copy)" and "X (copy 2)"', async () => {
    const ids = [await copy('summer'), await copy('summer')];
    expect(ids.map((id) => plan(id).name)).toEqual(['Summer (copy)', 'Summer (copy 2)']);
    expect(ids.map(dosesOf)).toEqual(Array(2).fill(['Grow 2', 'Bloom 1']));
    expect(new Set(app.list('planRows').map(({ id }) => id)).size).toBe(6);
    expect(planIds()).toEqual(['summer', 'summer']);
  });

  test('are edited and deleted with no change to their original', async () => {
    const before = JSON.stringify([plan('summer'), rowsOf('summer')]);
    const id = await copy('summer');
    await app.dispatch(savePlan(plan(id), [{ ...rowsOf(id)[0], dosePerL: 0.5 }], []));
    expect(dosesOf(id)).toEqual(['Grow 0.5']);
    await app.dispatch(deletePlan(plan(id)));
    expect(JSON.stringify([plan('summer'), rowsOf('summer')])).toBe(before);
  });

  test('of a standard plan are custom, know their species, and leave the guide as it is', async () => {
    const before = JSON.stringify(findSpecies('monstera'));
    await copyStandard('mine');
    expect(plan('mine')).toMatchObject({
      name: 'Monstera (copy)',
      source: 'custom',
      sourceSpeciesKey: 'monstera',
      feeds: 'weekly',
    });
    expect(rowsOf('mine')).toMatchObject(findSpecies('monstera').standardPlan);
    await rename(LEAF_FEED, 'Mine');
    expect(JSON.stringify(findSpecies('monstera'))).toBe(before);
  });

  test('remember a new bottle and spring, but saving an older plan does not', async () => {
    await copyStandard('old', { ownFeed: { ...BOTTLE, name: 'Old' } });
    await copyStandard('new', { ownFeed: BOTTLE, growthStart: '09-01', spring: '09-01' });
    await app.dispatch(savePlan(plan('old'), rowsOf('old'), [], { ownFeed: 'Old' }));
    expect(dosesOf('new')).toEqual(['Shop liquid 0.64', 'Shop liquid 1.28', 'Shop liquid 0.64']);
    expect(selectRememberedBottle(app.getState())).toEqual(BOTTLE);
    expect(selectSettings(app.getState()).spring).toBe('09-01');
  });
});

describe('a later standard copy takes the product that was', () => {
  beforeEach(() => copyStandard('first'));

  test.each([
    ['renamed twice', 'Green', () => rename(LEAF_FEED, 'Mine').then(() => rename('mine', 'Green'))],
    [
      'merged',
      'Powder',
      async () => {
        const powder = { id: 'powder', name: 'Powder', kind: 'fertilizer', unit: 'g' };
        await app.repository.commit(() => [add('products', powder)]);
        await rename(LEAF_FEED, 'Powder');
        await app.dispatch(deletePlan(plan('first')));
      },
    ],
  ])('%s', async (_, name, change) => {
    await change();
    await copyStandard('second');
    expect(productsOf('second')).toEqual([name]);
    expect(productNames()).not.toContain(LEAF_FEED);
  });
});

describe('saving a plan', () => {
  test('puts it on exactly the chosen crops, and adds each new product once, in its unit', async () => {
    const feedings = app.list('feedings');
    const rows = [doseRow('grow', 1), { ...doseRow('Kelp', 2), unit: 'g' }, doseRow('KELP', 3)];
    await app.dispatch(savePlan(plan('summer'), rows, [{ cropId: 'tomatoes' }]));
    expect(planIds()).toEqual([null, 'summer']);
    expect(dosesOf('summer')).toEqual(['Grow 1', 'Kelp 2', 'Kelp 3']);
    expect(app.list('products').map(({ name, unit }) => `${name} ${unit}`)).toEqual([
      'Bloom ml',
      'Grow ml',
      'Kelp g',
    ]);
    expect(app.list('feedings')).toEqual(feedings);
  });

  test('keeps the stored fields that its form does not know', async () => {
    await app.repository.commit(() => [
      put('plans', { ...plan('summer'), later: 1 }),
      put('products', { ...app.get('products', 'grow'), later: 2 }),
    ]);
    const fields = { id: 'summer', name: 'Lean', source: 'custom', sourceSpeciesKey: null };
    const productEdits = [{ name: 'Grow', to: { name: 'Leaf' } }];
    await app.dispatch(savePlan(fields, [doseRow('Leaf', 1)], [], { productEdits }));
    expect([plan('summer'), app.get('products', 'grow')]).toMatchObject([
      { name: 'Lean', later: 1 },
      { name: 'Leaf', later: 2 },
    ]);
    expect(dosesOf('summer')).toEqual(['Leaf 1']);
  });

  test('leaves a product the unit that was just chosen for it', async () => {
    const productEdits = [{ name: 'Grow', to: { name: 'Grow', unit: 'g' } }];
    await app.dispatch(savePlan(plan('summer'), rowsOf('summer'), [], { productEdits }));
    expect([app.get('products', 'grow').unit, rowsOf('summer')[0].unit]).toEqual(['g', 'ml']);
  });

  test('refuses the name of another', async () => {
    await expect(
      app.dispatch(savePlan({ ...plan('summer'), id: 'other' }, [], [])),
    ).rejects.toThrow('That name is taken.');
  });
});

test('deleting a plan detaches its crops, and leaves logged feedings and products', async () => {
  const { feedings, products } = app.records();
  await app.dispatch(deletePlan(plan('summer')));
  expect(planIds()).toEqual([null, null]);
  expect(app.records()).toMatchObject({ plans: [], planRows: [], feedings, products });
});

describe('a product', () => {
  test('is renamed in every plan, and keeps its logged feedings', async () => {
    const copyId = await copy('summer');
    const feedings = app.list('feedings');
    await rename('Grow', 'GROW');
    expect(['summer', copyId].map(dosesOf)).toEqual(Array(2).fill(['GROW 2', 'Bloom 1']));
    expect([app.get('products', 'grow').name, app.list('feedings')]).toEqual(['GROW', feedings]);
  });

  test('is merged with its rows, feedings and label, and no amount changes', async () => {
    await copyStandard('mine', { ownFeed: { ...BOTTLE, name: 'Grow' } });
    const feedings = app.list('feedings');
    await rename('Grow', 'Bloom');
    expect(productNames()).toEqual(['Bloom']);
    expect(dosesOf('summer')).toEqual(['Bloom 2', 'Bloom 1']);
    expect(app.list('feedings')).toEqual(
      feedings.map((one) => ({ ...one, products: [{ ...one.products[0], productId: 'bloom' }] })),
    );
    expect(plan('mine').ownFeedId).toBe('bloom');
    expect(selectRememberedBottle(app.getState())).toEqual({ ...BOTTLE, name: 'Bloom' });
  });

  test('is deleted only when no plan and no logged feeding uses it', async () => {
    const deleteAll = () =>
      Promise.all(productNames().map((name) => app.dispatch(editProduct({ name, to: null }))));
    await deleteAll();
    expect(productNames()).toEqual(['Bloom', 'Grow']);
    await app.dispatch(deletePlan(plan('summer')));
    await deleteAll();
    expect(productNames()).toEqual(['Grow']);
  });
});
