import { ticked } from '@/redux/clockSlice';
import { selectPastPots } from '@/redux/selectors/records';
import { selectDuePlants, selectLogSummary, selectStatus } from '@/redux/selectors/status';
import { changePlant, savePlant } from '@/redux/thunks/plants';
import { deleteRepot } from '@/redux/thunks/pots';
import { saveEntries } from '@/redux/thunks/waterings';
import { joinedThreshold } from '@/rules/watering/pots';
import { DAY_MS, MINUTE_MS } from '@/utils/days';
import { NOW, openSample, water } from '../storage/support/sample';

let app;
beforeEach(async () => {
  jest.useFakeTimers({ now: NOW });
  app = await openSample();
});

const roma = () => app.get('plants', 'roma');
const summary = () => selectLogSummary(app.getState(), roma());
const need = () => selectStatus(app.getState(), roma()).need;
const thresholds = () => summary().log.pots.map((pot) => pot.thresholdG);
const change = (daysAgo, thresholdG, isNewPot) =>
  app.dispatch(saveEntries([{ plant: roma(), thresholdG, isNewPot }], NOW - daysAgo * DAY_MS));

test('a correction changes the pot of its time, and a back-dated repot splits that pot', async () => {
  await change(2, 1700, true);
  await change(10, 780);
  expect(thresholds()).toEqual([780, 1700]);
  await change(9, 900, true);
  await change(9, 950, true);
  expect(thresholds()).toEqual([780, 950, 1700]);
});

test.each([
  [1700, 1700],
  [null, 800],
])('deleting a repot to a threshold of %j leaves one pot at %d g', async (newG, joinedG) => {
  await change(2, newG, true);
  await app.dispatch(water(app, 'roma', null, { amounts: { weightBeforeG: 2000, waterMl: null } }));
  const [repot] = selectPastPots(app.getState(), 'roma');
  const { log } = selectLogSummary(app.getState(), app.get('plants', 'roma'));
  await app.dispatch(deleteRepot(repot, joinedThreshold(log, repot)));
  expect(thresholds()).toEqual([joinedG]);
});

test('each edit of a plant keeps what the others have set', async () => {
  const edits = [
    changePlant('roma', { rhythm: 4 }),
    changePlant('roma', { stillMoistAt: NOW }),
    changePlant('roma', { archived: true }),
    savePlant({ id: 'roma', name: 'Roma', speciesKey: 'tomato', dryThresholdG: 800 }),
    saveEntries([{ plant: roma(), thresholdG: 750 }]),
  ];
  await Promise.all(edits.map(app.dispatch));
  expect(roma()).toMatchObject({
    rhythm: 4,
    stillMoistAt: NOW,
    archived: true,
    name: 'Roma',
    dryThresholdG: 750,
  });
  expect(selectDuePlants(app.getState()).all).not.toContain(roma());
});

test('an entry saved between two ticks counts at once', async () => {
  expect(need()).toBe('now');
  jest.advanceTimersByTime(20_000);
  await app.dispatch(water(app, 'roma', 300));
  expect(need()).toBe('ok');
});

test('a tick reads no entry again, until an entry’s time comes', async () => {
  const amounts = { weightBeforeG: 850, waterMl: 300 };
  await app.dispatch(saveEntries([{ plant: roma(), amounts }], NOW + 2 * MINUTE_MS));
  const before = summary();
  app.dispatch(ticked(NOW + MINUTE_MS));
  expect([summary() === before, need()]).toEqual([true, 'now']);
  app.dispatch(ticked(NOW + 2 * MINUTE_MS));
  expect(need()).toBe('ok');
});
