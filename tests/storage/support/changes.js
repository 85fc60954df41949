// Every kind of change to the sample garden. A name starts with the thunk that it runs.
import {
  changeCrop,
  deleteCrop,
  deleteLocation,
  renameLocation,
  saveCrop,
} from '@/redux/thunks/crops';
import { correctFeeding, deleteFeeding, saveFeeding } from '@/redux/thunks/feedings';
import { addPhoto, deletePhoto } from '@/redux/thunks/photos';
import {
  copyPlan,
  copyStandardPlan,
  deletePlan,
  savePlan,
  saveProduct,
} from '@/redux/thunks/plans';
import { changeSettings } from '@/redux/thunks/settings';
import { deleteEntry, saveEntries, setThreshold } from '@/redux/thunks/waterings';
import guide from '../../fixtures/three-species.json';
import { cropInput, doseRow, feeding, LONG_NOTE, NOW, water } from './sample';

const amounts = { weightBeforeG: 820, waterMl: 300 };

const undoable = {
  'saveEntries that starts a page': (app) => water(app, 'basil', 100, { note: LONG_NOTE }),
  'saveEntries for a round': (app) =>
    saveEntries(app.list('plants').map((plant) => ({ plant, amounts, thresholdG: 700 }))),
  'saveEntries that moves an entry': (app) =>
    water(app, 'roma', 100, { replaces: app.get('waterings', 'mint-0') }),
  deleteEntry: (app) => deleteEntry(app.get('waterings', 'mint-0')),
  saveFeeding: (app) => saveFeeding(feeding(app, ['basil', 'mint'], 'Kelp', 5, 500)),
  correctFeeding: (app) =>
    correctFeeding(
      app.get('feedings', 'roma-feeding'),
      { product: 'Kelp', amount: 2, unit: 'g' },
      null,
    ),
  deleteFeeding: (app) => deleteFeeding(app.get('feedings', 'roma-feeding')),
};

/** Each gives its thunk, after any change that has to come first. */
export const CHANGES = {
  ...undoable,
  ...Object.fromEntries(
    Object.entries(undoable).map(([name, make]) => [
      `Undo of ${name}`,
      (app) => app.dispatch(make(app)),
    ]),
  ),
  setThreshold: (app) => setThreshold(app.get('plants', 'mint'), 500),
  'saveCrop with a new location and a standard plan': () =>
    saveCrop(
      cropInput('new', ['chili'], {
        locationName: 'Attic',
        plan: { planId: null, standard: guide[2] },
      }),
    ),
  'saveCrop that drops and moves plants': () => saveCrop(cropInput('herbs', ['mint', 'roma'])),
  changeCrop: () => changeCrop('herbs', { archived: true }),
  deleteCrop: () => deleteCrop('herbs'),
  renameLocation: (app) => renameLocation(app.get('locations', 'shed'), 'Barn'),
  deleteLocation: (app) => deleteLocation(app.get('locations', 'shed')),
  savePlan: (app) =>
    savePlan({ ...app.get('plans', 'summer'), name: 'Lean' }, [doseRow('Kelp', 3)], ['herbs']),
  copyPlan: (app) => copyPlan(app.get('plans', 'summer')),
  copyStandardPlan: () => copyStandardPlan(guide[0], ['herbs']),
  deletePlan: (app) => deletePlan(app.get('plans', 'summer')),
  saveProduct: (app) => saveProduct({ ...app.get('products', 'grow'), name: 'Leaf' }),
  addPhoto: () => addPhoto('mint', 'file:///cache/new.jpg', NOW),
  deletePhoto: (app) => deletePhoto(app.get('photos', 'basil-photo')),
  changeSettings: () => changeSettings({ units: 'imperial' }),
};
