// Records whose owner is lost for good, as in a browser, which has no second copy.
import { deleteCrop, deleteLocation, saveCrop } from '@/redux/thunks/crops';
import { OPEN, openApp, openWith, pageKeys, restartApp } from './support/app';
import { createDevice } from './support/device';
import { cropInput, NOW, openSample } from './support/sample';

jest.useFakeTimers({ now: NOW });

const names = (app, collection) => app.list(collection).map(({ name }) => name);

function withLastCharacterCut(app, ...collections) {
  const disk = app.device.onDisk();
  for (const key of pageKeys(disk.values, `(${collections.join('|')})`)) {
    disk.values.set(key, disk.values.get(key).slice(0, -1));
  }
  return openApp(createDevice('web', disk));
}

let sample;
beforeEach(async () => {
  sample = await openSample('web');
});

test.each([
  ['plants', ['Recovered plant 1', 'Recovered plant 2', 'Recovered plant 3']],
  ['crops', ['Recovered crop 1', 'Recovered crop 2']],
  ['phases', ['Recovered phase', 'Recovered phase']],
  ['locations', ['Recovered location 1', 'Recovered location 2']],
  ['products', ['Recovered product 1']],
  ['plans', ['Recovered plan 1']],
])('lost %s get stand-ins, which are stored', async (collection, expected) => {
  const app = await withLastCharacterCut(sample, collection);
  expect([app.startup(), names(app, collection).sort()]).toEqual([
    openWith('ownersLost'),
    expected,
  ]);
  const later = await restartApp(app);
  expect([later.startup(), later.records()]).toEqual([OPEN, app.records()]);
});

test('with every owner lost, each log can still be reached from a location', async () => {
  const owners = ['plants', 'crops', 'phases', 'locations', 'products', 'plans'];
  const app = await withLastCharacterCut(sample, ...owners);
  for (const collection of ['waterings', 'feedings', 'photos']) {
    expect(app.records()[collection]).toEqual(sample.records()[collection]);
    for (const { plantId } of app.list(collection)) {
      const crop = app.get('crops', app.get('plants', plantId).cropId);
      expect(app.get('locations', crop.locationId).name).toBe('Recovered location 1');
    }
  }
  expect(app.list('crops')).toMatchObject([{ startDate: '2026-04-22' }]);
  expect(app.list('phases')).toHaveLength(1);
});

test('a crop lets go of a plan that is lost with its rows', async () => {
  const app = await withLastCharacterCut(sample, 'plans', 'planRows');
  expect(app.list('crops').map(({ planId }) => planId)).toEqual([null, null]);
  expect(app.startup()).toEqual(openWith('damaged'));
});

test('a stand-in can be renamed and moved, and deleted with its records', async () => {
  const app = await withLastCharacterCut(sample, 'plants');
  const recovered = app.get('crops', app.get('plants', 'basil').cropId);
  await app.dispatch(saveCrop(cropInput('tomatoes', ['roma'])));
  await app.dispatch(deleteCrop(recovered.id));
  await app.dispatch(deleteLocation(app.get('locations', recovered.locationId)));
  const later = await restartApp(app);
  expect([later.startup(), names(later, 'plants')]).toEqual([OPEN, ['roma']]);
  expect([later.list('waterings').length, [...later.device.photos]]).toEqual([
    4,
    ['photos/roma.jpg'],
  ]);
});

test('a second loss takes no name twice', async () => {
  const app = await withLastCharacterCut(await withLastCharacterCut(sample, 'locations'), 'crops');
  expect(names(app, 'locations')).toEqual([1, 2, 3].map((n) => `Recovered location ${n}`));
});
