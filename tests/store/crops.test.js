import { selectPlantsOfCrop, selectWaterings } from '@/redux/selectors/records';
import { selectProductTotals, selectWaterTotals } from '@/redux/selectors/statistics';
import { selectDuePlants } from '@/redux/selectors/status';
import {
  changeCrop,
  deleteCrop,
  deleteLocation,
  renameLocation,
  saveCrop,
} from '@/redux/thunks/crops';
import { addPhoto, deletePhoto, locatePhoto } from '@/redux/thunks/photos';
import { restartApp } from '../storage/support/app';
import { cropInput, NOW, openSample } from '../storage/support/sample';

jest.useFakeTimers({ now: NOW });

const ALWAYS = { from: 0, to: NOW };

let app;
beforeEach(async () => {
  app = await openSample();
});

const plantsOf = (cropId) => selectPlantsOfCrop(app.getState(), cropId).map(({ id }) => id);
const waterMl = () => selectWaterTotals(app.getState(), ALWAYS).ml;
const growMl = () => selectProductTotals(app.getState(), ALWAYS)[0].amounts[0].amount;

describe('crops', () => {
  test('deleting one removes its phases, plants, logs and photo files, and the totals drop', async () => {
    expect([waterMl(), growMl()]).toEqual([4500, 8]);
    await app.dispatch(deleteCrop('herbs'));
    expect([waterMl(), growMl()]).toEqual([1200, 4]);
    expect(JSON.stringify([...app.device.onDisk().values])).not.toMatch(/herbs|basil|mint|sage/);
    expect([...app.device.photos]).toEqual(['photos/roma.jpg']);
    expect([app.list('plans').length, app.list('locations').length]).toEqual([1, 3]);
  });

  test('a plant picked for another crop moves with its history, and outlives its old crop', async () => {
    await app.dispatch(saveCrop(cropInput('tomatoes', ['roma', 'basil'])));
    expect([plantsOf('herbs'), plantsOf('tomatoes')]).toEqual([
      ['mint', 'sage'],
      ['basil', 'roma'],
    ]);
    await app.dispatch(deleteCrop('herbs'));
    expect(selectWaterings(app.getState(), 'basil')).toHaveLength(10);
    expect(app.get('feedings', 'basil-feeding')).toBeDefined();
    expect(app.device.photos).toContain('photos/basil.jpg');
  });

  test('a removed plant goes with its logs and photo files, and one unknown to the form stays', async () => {
    await app.dispatch(saveCrop(cropInput('herbs', ['mint'], { removedPlantIds: ['basil'] })));
    expect(plantsOf('herbs')).toEqual(['mint', 'sage']);
    expect(JSON.stringify(app.records())).not.toContain('basil');
    expect([...app.device.photos]).toEqual(['photos/roma.jpg']);
  });

  test('new plants keep the order typed, and phases are replaced', async () => {
    const phases = ['b', 'a'].map((id) => ({ id, name: id, durationDays: 7 }));
    await app.dispatch(saveCrop(cropInput('tomatoes', ['roma', 'z', 'y', 'x'], { phases })));
    expect(plantsOf('tomatoes')).toEqual(['roma', 'z', 'y', 'x']);
    expect(app.getState().garden.phases.tomatoes.map(({ name }) => name)).toEqual(['b', 'a']);
  });

  test('an archived crop stays in the statistics, is never due, and stays archived when edited', async () => {
    const due = () => selectDuePlants(app.getState()).now.map(({ id }) => id);
    expect(due()).toEqual(['roma']);
    await app.dispatch(changeCrop('tomatoes', { archived: true }));
    await app.dispatch(saveCrop(cropInput('tomatoes', ['roma'])));
    expect([due(), waterMl(), growMl()]).toEqual([[], 4500, 8]);
  });
});

describe('locations', () => {
  const names = () => app.list('locations').map(({ name }) => name);

  test('a typed name is matched without regard to case, or else added', async () => {
    await app.dispatch(saveCrop(cropInput('a', [], { locationName: 'SHED' })));
    await app.dispatch(saveCrop(cropInput('b', [], { locationName: 'Attic' })));
    expect(app.get('crops', 'a').locationId).toBe('shed');
    expect(names()).toEqual(['Attic', 'Balcony', 'Kitchen', 'Shed']);
  });

  test('a new name must be free, though its own case may change', async () => {
    const shed = app.get('locations', 'shed');
    await expect(app.dispatch(renameLocation(shed, 'kitchen'))).rejects.toThrow('name is taken');
    await app.dispatch(renameLocation(shed, 'SHED'));
    expect(names()).toEqual(['Balcony', 'Kitchen', 'SHED']);
  });

  test('one in use cannot be deleted, even by an archived crop', async () => {
    await app.dispatch(changeCrop('herbs', { archived: true }));
    await expect(app.dispatch(deleteLocation(app.get('locations', 'kitchen')))).rejects.toThrow(
      'Kitchen cannot be deleted: it is used by Herbs (archived).',
    );
    await app.dispatch(deleteLocation(app.get('locations', 'shed')));
    expect(names()).toEqual(['Balcony', 'Kitchen']);
  });

  test('nor can one whose first crop is still being saved', async () => {
    const saving = app.dispatch(saveCrop(cropInput('a', [], { locationName: 'Shed' })));
    const deleting = app.dispatch(deleteLocation(app.get('locations', 'shed')));
    await expect(deleting).rejects.toThrow('it is used by a');
    await saving;
    expect(names()).toContain('Shed');
  });
});

describe('photos', () => {
  test('one is stored by a relative uri, and deleting it erases its file', async () => {
    await app.dispatch(addPhoto('mint', 'file:///cache/new.jpg', NOW));
    const [photo] = app.getState().garden.photos.mint;
    expect(photo.uri).toMatch(/^photos\/[\w-]+\.jpg$/);
    expect(await app.dispatch(locatePhoto(photo))).toBe(`file:///documents/${photo.uri}`);
    await app.dispatch(deletePhoto(photo));
    expect(await app.dispatch(locatePhoto(photo))).toBeNull();
  });

  test('one on its way survives the clean-up of another, but not the deletion of its plant', async () => {
    const [kept, refused] = await Promise.allSettled([
      app.dispatch(addPhoto('roma', 'a.jpg', NOW)),
      app.dispatch(addPhoto('mint', 'b.jpg', NOW)),
      app.dispatch(deleteCrop('herbs')),
    ]);
    expect([kept.status, refused.reason.message]).toEqual([
      'fulfilled',
      'That plant has been deleted.',
    ]);
    const uris = (await restartApp(app)).list('photos').map(({ uri }) => uri);
    expect([uris.length, app.device.photos]).toEqual([2, new Set(uris)]);
  });
});
