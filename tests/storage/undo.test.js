import { add, put, remove } from '@/db/garden';
import { commitWithUndo } from '@/redux/thunks/undo';
import { restartApp } from './support/app';
import { entry, NOW, openSample } from './support/sample';

let app;
beforeEach(async () => {
  app = await openSample();
});

const changePlant = (fields) => put('plants', { ...app.get('plants', 'mint'), ...fields });

const repotAndFeed = () =>
  app.dispatch(
    commitWithUndo(() => [
      add('pastPots', { id: 'pot', plantId: 'mint', until: NOW, dryThresholdG: 800 }),
      changePlant({ dryThresholdG: 1700 }),
      add('waterings', entry('new', 'mint', 0)),
      add('products', { id: 'kelp', name: 'Kelp', kind: 'fertilizer' }),
      put('feedings', {
        ...app.list('feedings')[0],
        id: 'fed',
        plantId: 'mint',
        productId: 'kelp',
      }),
    ]),
  );

test('one Undo takes back a repot with its entry and feed', async () => {
  const before = app.records();
  await app.dispatch(await repotAndFeed());
  expect((await restartApp(app)).records()).toEqual(before);
});

test('it says so, and takes back nothing, once the plant was edited again', async () => {
  const undo = await repotAndFeed();
  await app.repository.commit(() => [changePlant({ dryThresholdG: 1750 })]);
  const before = app.records();
  await expect(app.dispatch(undo)).rejects.toThrow('Too late to undo: it has been edited since.');
  expect(app.records()).toEqual(before);
});

test('a feeding does not come back without its product', async () => {
  const undo = await app.dispatch(
    commitWithUndo(() => app.list('feedings').map((feeding) => remove('feedings', feeding))),
  );
  await app.repository.remove('products', 'grow');
  await expect(app.dispatch(undo)).rejects.toThrow('has been deleted');
  expect(app.list('feedings')).toEqual([]);
});
