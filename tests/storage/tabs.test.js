// Two browser tabs share one storage, but each has its own garden in memory.
import { deleteCrop } from '@/redux/thunks/crops';
import { OPEN, openApp, restartApp } from './support/app';
import { openSample, water } from './support/sample';

async function openTwoTabs() {
  const first = await openSample('web');
  return [first, await openApp(first.device)];
}

const poured = (tab) =>
  (tab.getState().garden.waterings.sage ?? []).map((entry) => entry.waterMl).sort();

test.each([0, 1])('after tab %i saves, the other takes that in and saves too', async (index) => {
  const tabs = await openTwoTabs();
  const [ahead, behind] = [tabs[index], tabs[1 - index]];
  await ahead.dispatch(water(ahead, 'sage', 1));
  await behind.dispatch(water(behind, 'sage', 2));
  expect(poured(behind)).toEqual([1, 2]);
  const later = await restartApp(behind);
  expect([later.startup(), later.records()]).toEqual([OPEN, behind.records()]);
});

test('tabs that save at the same moment lose no entry', async () => {
  const tabs = await openTwoTabs();
  const amounts = [1, 2, 3, 4, 5, 6];
  await Promise.all(amounts.map((ml) => tabs[ml % 2].dispatch(water(tabs[ml % 2], 'sage', ml))));
  expect(poured(await restartApp(tabs[0]))).toEqual(amounts);
});

test('a tab cannot log for a plant that the other has deleted', async () => {
  const [first, second] = await openTwoTabs();
  const save = water(second, 'sage');
  await first.dispatch(deleteCrop('herbs'));
  await expect(second.dispatch(save)).rejects.toThrow('has been deleted');
  expect(second.records()).toEqual(first.records());
});

test('Undo still works after the other tab has saved', async () => {
  const [first, second] = await openTwoTabs();
  const undo = await first.dispatch(water(first, 'sage', 1, { thresholdG: 790 }));
  await second.dispatch(water(second, 'sage', 2));
  await first.dispatch(undo);
  expect([poured(first), first.get('plants', 'sage').dryThresholdG]).toEqual([[2], 800]);
});

describe.each(['kill', 'full'])('when a tab is stopped at each write in turn (%s)', (kind) => {
  test.each([0, 1])('tab %i and the other lose nothing and show no half change', async (index) => {
    for (let writes = 0, hasFaulted = true; hasFaulted; writes++) {
      const tabs = await openTwoTabs();
      const [stopped, other] = [tabs[index], tabs[1 - index]];
      stopped.device.failAfter(writes, kind);
      const [deletion] = await Promise.allSettled([stopped.dispatch(deleteCrop('herbs'))]);
      hasFaulted = stopped.device.hasFaulted;
      stopped.device.mend();

      const living = kind === 'kill' ? [other] : [other, stopped];
      for (const tab of living) await tab.dispatch(water(tab, 'roma'));
      const later = await restartApp(other);
      const counts = ['crops', 'plants', 'waterings'].map((name) => later.list(name).length);
      expect(later.startup()).toEqual(OPEN);
      expect(counts).toEqual(
        deletion.status === 'fulfilled' ? [1, 1, 4 + living.length] : [2, 4, 15 + living.length],
      );
    }
  });
});

test('an old tab does not write over a newer version', async () => {
  const tab = await openSample('web');
  await tab.device.storage.setItem('garden:schema', '{"version":4}');
  const before = tab.device.onDisk();
  await expect(tab.dispatch(water(tab, 'mint'))).rejects.toThrow('newer version');
  expect(tab.device.onDisk()).toEqual(before);
});

test('a tab writes no half garden after the site’s data was cleared', async () => {
  const tab = await openSample('web');
  const { storage } = tab.device;
  await storage.multiRemove(await storage.getAllKeys());
  await expect(tab.dispatch(water(tab, 'mint'))).rejects.toThrow('has been deleted');
  expect(await storage.getAllKeys()).toEqual([]);
});
