import { deleteEntry, saveEntries, setThreshold } from '@/redux/thunks/waterings';
import { LONG_NOTE, water } from '../sample';
import { withUndo } from './withUndo';

const amounts = { weightBeforeG: 820, waterMl: 300 };

export const PLANT_CHANGES = {
  ...withUndo({
    'saveEntries that starts a page': (app) => water(app, 'basil', 100, { note: LONG_NOTE }),
    'saveEntries for a round': (app) =>
      saveEntries(app.list('plants').map((plant) => ({ plant, amounts, thresholdG: 700 }))),
    'saveEntries that moves an entry': (app) =>
      water(app, 'roma', 100, { replaces: app.get('waterings', 'mint-0') }),
    deleteEntry: (app) => deleteEntry(app.get('waterings', 'mint-0')),
  }),
  setThreshold: (app) => setThreshold(app.get('plants', 'mint'), 500),
};
