import { selectFeedings, selectWaterings } from '@/redux/selectors/records';
import { selectWaterTotals } from '@/redux/selectors/statistics';
import { selectCropSummaries, selectStatus } from '@/redux/selectors/status';
import { deleteCrop, saveCrop } from '@/redux/thunks/crops';
import { correctFeeding, saveFeeding } from '@/redux/thunks/feedings';
import { savePlan } from '@/redux/thunks/plans';
import { deleteEntry, saveEntries } from '@/redux/thunks/waterings';
import { sortByLastWatering } from '@/rules/crops/cropOrder';
import { DAY_MS } from '@/utils/days';
import { CHANGES } from '../storage/support/changes';
import {
  correction,
  cropInput,
  doseRow,
  feeding,
  NOW,
  openSample,
  water,
} from '../storage/support/sample';

jest.useFakeTimers({ now: NOW });

const HERBS = ['basil', 'mint', 'sage'];
const amounts = { weightBeforeG: 850, waterMl: 300 };

let app;
beforeEach(async () => {
  app = await openSample();
});

const plant = (id) => app.get('plants', id);
const entriesOf = (id) => selectWaterings(app.getState(), id);
const productNames = () => app.list('products').map(({ name }) => name);
const weigh = (id, weightBeforeG) =>
  saveEntries([{ plant: plant(id), amounts: { weightBeforeG, waterMl: null } }]);

describe('entries', () => {
  test('one holds its weight after watering, and counts in order of time', async () => {
    await app.dispatch(saveEntries([{ plant: plant('mint'), amounts }], NOW - 9 * DAY_MS));
    expect(entriesOf('mint')).toMatchObject([
      { at: NOW - 9 * DAY_MS, weightAfterG: 1150 },
      { id: 'mint-0' },
    ]);
  });

  test('a weighing alone changes the status, but no last-watered date, order or total', async () => {
    const overview = () => [
      sortByLastWatering(selectCropSummaries(app.getState()), 'oldest').map(
        ({ crop, lastWateredAt }) => [crop.id, lastWateredAt],
      ),
      selectWaterTotals(app.getState(), { from: 0, to: NOW }).ml,
    ];
    const expected = [
      [
        ['tomatoes', NOW - 5 * DAY_MS],
        ['herbs', NOW - DAY_MS],
      ],
      4500,
    ];
    expect([overview(), selectStatus(app.getState(), plant('roma')).need]).toEqual([
      expected,
      'now',
    ]);
    await app.dispatch(weigh('roma', 820));
    expect([overview(), selectStatus(app.getState(), plant('roma')).need]).toEqual([
      expected,
      'soon',
    ]);
  });

  test('a save works out no other plant again', async () => {
    const status = selectStatus(app.getState(), plant('basil'));
    await app.dispatch(water(app, 'mint'));
    expect(selectStatus(app.getState(), plant('basil'))).toBe(status);
  });

  test('a round is stored whole, at one instant, or not at all', async () => {
    const round = saveEntries([...HERBS, 'roma'].map((id) => ({ plant: plant(id), amounts })));
    const ofRound = () => app.list('waterings').filter(({ at }) => at === NOW);
    const undo = await app.dispatch(round);
    expect(ofRound()).toHaveLength(4);
    await app.dispatch(undo);

    await app.dispatch(deleteCrop('tomatoes'));
    await expect(app.dispatch(round)).rejects.toThrow('That plant has been deleted.');
    expect(ofRound()).toEqual([]);
  });

  test('a correction keeps the id and the time', async () => {
    const [replaces] = entriesOf('mint');
    await app.dispatch(water(app, 'mint', 5, { replaces }));
    expect(entriesOf('mint')).toMatchObject([{ id: 'mint-0', at: replaces.at, waterMl: 5 }]);
  });

  test('a correction can move an entry to another plant', async () => {
    await app.dispatch(water(app, 'sage', 5, { replaces: entriesOf('mint')[0] }));
    expect([entriesOf('mint'), entriesOf('sage')]).toMatchObject([[], [{ id: 'mint-0' }]]);
  });

  test('a threshold set from an older form does not move its plant back', async () => {
    const saves = [
      water(app, 'mint', 5, { thresholdG: 500 }),
      saveEntries([{ plant: plant('sage'), thresholdG: 600 }]),
    ];
    await app.dispatch(saveCrop(cropInput('tomatoes', ['roma', 'mint', 'sage'])));
    for (const save of saves) await app.dispatch(save);
    expect([plant('mint'), plant('sage')]).toMatchObject([
      { cropId: 'tomatoes', dryThresholdG: 500 },
      { cropId: 'tomatoes', dryThresholdG: 600 },
    ]);
  });
});

describe('feedings', () => {
  const fedNow = (id) => selectFeedings(app.getState(), id).filter(({ at }) => at === NOW);

  test('feeding three plants 5 ml and correcting one to 2 leaves 2, 5 and 5', async () => {
    await app.dispatch(saveFeeding(feeding(app, HERBS, 'grow', 5)));
    await app.dispatch(correctFeeding(fedNow('basil')[0], correction('Grow', 2)));
    expect(HERBS.flatMap(fedNow).map(({ products }) => products[0].amount)).toEqual([2, 5, 5]);
    expect([productNames(), app.list('waterings').length]).toEqual([['Bloom', 'Grow'], 15]);
  });

  test.each([true, false])(
    'it knows its water, which is a watering too if %s',
    async (logsWater) => {
      await app.dispatch(saveFeeding({ ...feeding(app, ['sage'], 'Grow', 5, 500), logsWater }));
      const [watering] = entriesOf('sage');
      expect(watering?.waterMl).toBe(logsWater ? 500 : undefined);
      expect(fedNow('sage')).toMatchObject([{ waterMl: 500, wateringId: watering?.id ?? null }]);
    },
  );

  test('a correction of its water cannot scale it past the limit', async () => {
    await app.dispatch(saveFeeding(feeding(app, ['sage'], 'Grow', 600, 1000)));
    const before = app.records();
    const scaled = water(app, 'sage', 9000, { replaces: entriesOf('sage')[0], withFeed: true });
    await expect(app.dispatch(scaled)).rejects.toThrow('too much feed');
    expect(app.records()).toEqual(before);
  });

  test('a watering is not undone from under feed that has gone into it since', async () => {
    const undo = await app.dispatch(water(app, 'sage', 500));
    const input = feeding(app, ['sage'], 'Grow', 5, 500);
    const feedings = [{ ...input.feedings[0], wateringId: entriesOf('sage')[0].id }];
    await app.dispatch(saveFeeding({ ...input, feedings }));
    await expect(app.dispatch(undo)).rejects.toThrow('Too late to undo');
    expect([entriesOf('sage'), fedNow('sage')]).toMatchObject([[{}], [{}]]);
  });

  test('a deleted plant cannot be fed', async () => {
    const saves = [
      saveFeeding(feeding(app, HERBS, 'Grow', 5)),
      correctFeeding(app.get('feedings', 'basil-feeding'), correction('Grow', 2)),
    ];
    await app.dispatch(deleteCrop('herbs'));
    for (const save of saves) await expect(app.dispatch(save)).rejects.toThrow('has been deleted');
    expect(app.list('feedings')).toHaveLength(1);
  });
});

describe('undo', () => {
  test.each(Object.keys(CHANGES).filter((name) => name.startsWith('Undo')))(
    '%s brings the garden back, and a second tap does nothing',
    async (name) => {
      const before = app.records();
      const undo = await CHANGES[name](app);
      expect(app.records()).not.toEqual(before);
      await Promise.all([app.dispatch(undo), app.dispatch(undo)]);
      expect(app.records()).toEqual(before);
    },
  );

  test('keeps what was logged in between', async () => {
    const undo = await app.dispatch(water(app, 'sage', 1));
    await app.dispatch(water(app, 'sage', 2));
    await app.dispatch(undo);
    expect(entriesOf('sage')).toMatchObject([{ waterMl: 2 }]);
  });

  test('brings back nothing of a crop that was deleted in between', async () => {
    const undos = [
      await app.dispatch(deleteEntry(entriesOf('mint')[0])),
      await app.dispatch(water(app, 'sage', 5, { thresholdG: 500 })),
    ];
    await app.dispatch(deleteCrop('herbs'));
    for (const undo of undos)
      await expect(app.dispatch(undo)).rejects.toThrow(/deleted|changed since/);
    expect(JSON.stringify(app.records())).not.toMatch(/mint|sage/);
  });

  test.each([
    ['a plan', () => savePlan(app.get('plans', 'summer'), [doseRow('Kelp', 1)], [])],
    ['another feeding', () => saveFeeding(feeding(app, ['mint'], 'Kelp', 1))],
  ])('keeps a new product that %s has used since', async (_, use) => {
    const undo = await app.dispatch(saveFeeding(feeding(app, ['sage'], 'Kelp', 5)));
    await app.dispatch(use());
    await app.dispatch(undo);
    expect(selectFeedings(app.getState(), 'sage')).toEqual([]);
    expect(productNames()).toContain('Kelp');
  });
});

test('a feeding in another unit leaves a bottle’s own unit alone', async () => {
  await app.repository.put('products', {
    ...app.get('products', 'grow'),
    unit: 'g',
    npk: [20, 20, 20],
  });
  await app.dispatch(saveFeeding(feeding(app, ['mint'], 'Grow', 2)));
  expect(app.get('products', 'grow').unit).toBe('g');
});
