import { changePlant, deletePlant, savePlant } from '@/redux/thunks/plants';
import { deleteRepot } from '@/redux/thunks/pots';
import { deleteEntry, saveEntries } from '@/redux/thunks/waterings';
import { feedOf, LONG_NOTE, water } from '../sample';
import { withUndo } from './withUndo';

const amounts = { weightBeforeG: 820, waterMl: 300 };
const feed = feedOf('Kelp', 1);

const repotMint = (app) =>
  app.dispatch(water(app, 'mint', 100, { thresholdG: null, isNewPot: true }));

export const PLANT_CHANGES = {
  ...withUndo({
    'saveEntries that starts a page': (app) => water(app, 'basil', 100, { note: LONG_NOTE }),
    'saveEntries for a round with new pots and feed': (app) =>
      saveEntries(
        app
          .list('plants')
          .map((plant) => ({ plant, amounts, feed, thresholdG: 700, isNewPot: true })),
      ),
    'saveEntries with a flush, and a new pot that is still moist': (app) =>
      saveEntries([
        { plant: app.get('plants', 'basil'), amounts: { ...amounts, isFlush: true } },
        { plant: app.get('plants', 'mint'), isMoist: true, thresholdG: 700, isNewPot: true },
      ]),
    'saveEntries that moves an entry': (app) =>
      water(app, 'roma', 100, { replaces: app.get('waterings', 'mint-0') }),
    deleteEntry: (app) => deleteEntry(app.get('waterings', 'mint-0')),
    savePlant: () =>
      savePlant({ id: 'mint', name: 'Mint', speciesKey: null, dryThresholdG: 500, isNewPot: true }),
    changePlant: () => changePlant('mint', { archived: true }),
  }),
  deletePlant: () => deletePlant('basil'),
  async deleteRepot(app) {
    await repotMint(app);
    return deleteRepot(
      app.list('pastPots').find(({ plantId }) => plantId === 'mint'),
      800,
    );
  },
};
