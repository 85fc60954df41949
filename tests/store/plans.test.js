import { selectPlanRows } from '@/redux/selectors/records';
import { selectProductTotals } from '@/redux/selectors/statistics';
import { saveCrop } from '@/redux/thunks/crops';
import {
  copyPlan,
  copyStandardPlan,
  deletePlan,
  savePlan,
  saveProduct,
} from '@/redux/thunks/plans';
import guide from '../fixtures/three-species.json';
import { cropInput, doseRow, NOW, openSample } from '../storage/support/sample';

const [basil] = guide;

let app;
beforeEach(async () => {
  app = await openSample();
});

const plan = (id) => app.get('plans', id);
const rowsOf = (id) => selectPlanRows(app.getState(), id);
const dosesOf = (id) => rowsOf(id).map(({ product, dosePerL }) => [product, dosePerL]);
const planIds = () => app.list('crops').map(({ planId }) => planId);

test('copies have new ids throughout, and are named "X (copy)" and "X (copy 2)"', async () => {
  const copy = () => app.dispatch(copyPlan(plan('summer')));
  const ids = await Promise.all([copy(), copy()]);
  expect(ids.map((id) => plan(id).name)).toEqual(['Summer (copy)', 'Summer (copy 2)']);
  expect(ids.map(dosesOf)).toEqual(
    Array(2).fill([
      ['Grow', 2],
      ['Bloom', 1],
    ]),
  );
  expect(new Set(app.list('planRows').map(({ id }) => id)).size).toBe(6);
  expect(planIds()).toEqual(['summer', 'summer']);
});

test('editing or deleting a copy never changes its original', async () => {
  const before = JSON.stringify([plan('summer'), rowsOf('summer')]);
  const id = await app.dispatch(copyPlan(plan('summer')));
  await app.dispatch(
    savePlan({ ...plan(id), name: 'Lean' }, [{ ...rowsOf(id)[0], dosePerL: 0.5 }], []),
  );
  expect(dosesOf(id)).toEqual([['Grow', 0.5]]);
  expect(JSON.stringify([plan('summer'), rowsOf('summer')])).toBe(before);
  await app.dispatch(deletePlan(plan(id)));
  expect(JSON.stringify([plan('summer'), rowsOf('summer')])).toBe(before);
});

test('a standard copy is custom, knows its species, and goes on the chosen crops', async () => {
  const id = await app.dispatch(copyStandardPlan(basil, ['herbs']));
  expect(plan(id)).toEqual({
    id,
    name: 'Basil (copy)',
    source: 'custom',
    dosesPer: 'litre',
    feeds: 'weekly',
    ownFeedId: null,
    sourceSpeciesKey: 'basil',
  });
  expect(rowsOf(id)).toMatchObject(basil.standardPlan);
  expect(planIds()).toEqual([id, 'summer']);
  expect(plan(await app.dispatch(copyPlan(plan(id))))).toMatchObject({
    name: 'Basil (copy 2)',
    sourceSpeciesKey: 'basil',
  });
});

test('editing a standard copy or its product never changes the guide', async () => {
  const before = JSON.stringify(guide);
  const id = await app.dispatch(copyStandardPlan(basil));
  await app.dispatch(savePlan(plan(id), [{ ...rowsOf(id)[0], dosePerL: 9 }], []));
  const product = app.list('products').find(({ name }) => name === 'Leaf feed');
  await app.dispatch(saveProduct({ ...product, name: 'Mine' }));
  expect(dosesOf(id)).toEqual([['Mine', 9]]);
  expect(JSON.stringify(guide)).toBe(before);
});

test('a standard plan chosen in the Crop Editor is copied as the crop is saved', async () => {
  await app.dispatch(saveCrop(cropInput('new', [], { plan: { planId: null, standard: basil } })));
  const { planId } = app.get('crops', 'new');
  expect(plan(planId)).toMatchObject({ source: 'custom', sourceSpeciesKey: 'basil' });
  expect(rowsOf(planId)).toMatchObject(basil.standardPlan);
});

test('saving a plan puts it on exactly the chosen crops, and adds each new product once', async () => {
  const feedings = app.list('feedings');
  const rows = [doseRow('grow', 1), doseRow('Kelp', 2), doseRow('KELP', 3)];
  await app.dispatch(savePlan(plan('summer'), rows, ['tomatoes']));
  expect(planIds()).toEqual([null, 'summer']);
  expect(dosesOf('summer')).toEqual([
    ['Grow', 1],
    ['Kelp', 2],
    ['Kelp', 3],
  ]);
  expect(app.list('products').map(({ name }) => name)).toEqual(['Bloom', 'Grow', 'Kelp']);
  expect(app.list('feedings')).toEqual(feedings);
});

test('deleting a plan detaches its crops, and leaves logged feedings and products', async () => {
  const { feedings, products } = app.records();
  await app.dispatch(deletePlan(plan('summer')));
  expect(planIds()).toEqual([null, null]);
  expect(app.records()).toMatchObject({ plans: [], planRows: [], feedings, products });
});

test('a product is renamed in every plan and logged feeding', async () => {
  const copyId = await app.dispatch(copyPlan(plan('summer')));
  await app.dispatch(saveProduct({ ...app.get('products', 'grow'), name: 'Leaf' }));
  expect(['summer', copyId].map(dosesOf)).toEqual(
    Array(2).fill([
      ['Leaf', 2],
      ['Bloom', 1],
    ]),
  );
  expect(selectProductTotals(app.getState(), { from: 0, to: NOW })).toMatchObject([
    { product: { name: 'Leaf' }, amounts: [{ amount: 8 }] },
  ]);
});

test("a product cannot take another's name, which would merge their rows", async () => {
  const renamed = { ...app.get('products', 'grow'), name: 'bloom' };
  await expect(app.dispatch(saveProduct(renamed))).rejects.toThrow('That name is taken.');
  expect(dosesOf('summer')).toEqual([
    ['Grow', 2],
    ['Bloom', 1],
  ]);
});
