// Two browser tabs share one storage, but each has its own garden in memory.
import { deleteCrop } from '@/redux/thunks/crops';
import { addPhoto } from '@/redux/thunks/photos';
import { OPEN, openApp, restartApp } from './support/app';
import { NOW, openSample, water } from './support/sample';

const OVERTAKEN = 'changed in another window';

async function openTwoTabs() {
  const first = await openSample('web');
  return [first, await openApp(first.device)];
}

async function expectStored(tab) {
  const later = await restartApp(tab);
  expect([later.startup(), later.records()]).toEqual([OPEN, tab.records()]);
}

test.each([0, 1])('after tab %i saves, the other must reload before it saves', async (index) => {
  const tabs = await openTwoTabs();
  const [ahead, behind] = [tabs[index], tabs[1 - index]];
  await ahead.dispatch(water(ahead, 'mint'));
  await expect(behind.dispatch(water(behind, 'mint'))).rejects.toThrow(OVERTAKEN);
  await expect(behind.dispatch(addPhoto('mint', 'new.jpg', NOW))).rejects.toThrow(OVERTAKEN);
  await expectStored(ahead);

  const reloaded = await restartApp(behind);
  await reloaded.dispatch(water(reloaded, 'mint'));
  expect(reloaded.list('waterings')).toHaveLength(17);
  await expectStored(reloaded);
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

      let saves = 0;
      for (const tab of kind === 'kill' ? [other] : [other, stopped]) {
        await tab.dispatch(water(tab, 'roma')).then(
          () => saves++,
          (error) => expect(error.message).toContain(OVERTAKEN),
        );
      }
      const later = await restartApp(other);
      const counts = ['crops', 'plants', 'waterings'].map((name) => later.list(name).length);
      expect(later.startup()).toEqual(OPEN);
      expect(counts).toEqual(
        deletion.status === 'fulfilled' ? [1, 1, 4 + saves] : [2, 4, 15 + saves],
      );
    }
  });
});

test('an old tab does not write over a newer version', async () => {
  const tab = await openSample('web');
  await tab.device.storage.setItem('garden:schema', '{"version":2}');
  const before = tab.device.onDisk();
  await expect(tab.dispatch(water(tab, 'mint'))).rejects.toThrow(OVERTAKEN);
  expect(tab.device.onDisk()).toEqual(before);
});
