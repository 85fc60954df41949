import { choosePlan, repeatEachYear, setPhases } from '@/redux/thunks/cropPlans';
import {
  changeCrop,
  deleteCrop,
  deleteLocation,
  renameLocation,
  saveCrop,
} from '@/redux/thunks/crops';
import { correctFeeding, deleteFeeding, saveFeeding } from '@/redux/thunks/feedings';
import guide from '../../../fixtures/three-species.json';
import { correction, cropInput, feeding } from '../sample';
import { withUndo } from './withUndo';

export const CROP_CHANGES = {
  ...withUndo({
    saveFeeding: (app) => saveFeeding(feeding(app, ['basil', 'mint'], 'Kelp', 5, 500)),
    correctFeeding: (app) =>
      correctFeeding(app.get('feedings', 'roma-feeding'), correction('Kelp', 2, 'g')),
    deleteFeeding: (app) => deleteFeeding(app.get('feedings', 'roma-feeding')),
    choosePlan: () => choosePlan({ cropId: 'herbs' }, { planId: null, standard: guide[2] }),
    setPhases: () =>
      setPhases('herbs', [
        { name: 'Grow', durationDays: 28 },
        { name: 'Bloom', durationDays: 63 },
      ]),
    'setPhases that delays a shared plan': () =>
      setPhases('herbs', [{ name: 'Grow', durationDays: 28 }], 1),
    'saveCrop that moves and adds plants': () =>
      saveCrop(cropInput('herbs', ['roma', 'chili'], { locationName: 'Attic' })),
    repeatEachYear: () => repeatEachYear('herbs', '03-01'),
  }),
  'saveCrop with a new location and a standard plan': () =>
    saveCrop(
      cropInput('new', ['chili'], {
        locationName: 'Attic',
        plan: { planId: null, standard: guide[2] },
      }),
    ),
  'saveCrop that drops and moves plants': () =>
    saveCrop(cropInput('herbs', ['mint', 'roma'], { removedPlantIds: ['basil', 'sage'] })),
  changeCrop: () => changeCrop('herbs', { archived: true }),
  deleteCrop: () => deleteCrop('herbs'),
  renameLocation: (app) => renameLocation(app.get('locations', 'shed'), 'Barn'),
  deleteLocation: (app) => deleteLocation(app.get('locations', 'shed')),
};
