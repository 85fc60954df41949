import * as fc from 'fast-check';
import { everyRecordIn } from '@/db/garden';
import { migrate } from '@/db/migrations';
import { gardenFrom } from '@/db/wholeGarden';
import { seasonOf } from '@/rules/crops/phases';
import { dosesOn } from '@/rules/plans/dosing';
import { addDays } from '@/utils/days';
import formatOne from '../fixtures/garden-v1.json';
import { atEachWrite, OPEN, openApp, pageKeys, restartApp } from './support/app';
import { createDevice, FAULTS, PLATFORMS } from './support/device';
import { NOW, openSample } from './support/sample';

const values = Object.entries(formatOne);
const migrated = (records, collection) =>
  everyRecordIn(gardenFrom(1, records, NOW).garden, collection);

describe('plan rows', () => {
  const phaseName = fc.constantFrom('Grow', 'Bloom', 'bloom', 'Flush');
  const week = fc.oneof(fc.constantFrom(1, 1043), fc.integer({ min: 1, max: 20 }));
  const row = fc.tuple(fc.option(phaseName, { freq: 3 }), week, week);
  const phase = fc.record({ name: phaseName, durationDays: fc.integer({ min: 1, max: 40 }) });

  const rowRecord = ([name, ...weeks], order) => ({
    id: `r${order}`,
    planId: 'plan',
    order,
    product: `Product ${order}`,
    phaseName: name,
    weekFrom: Math.min(...weeks),
    weekTo: Math.max(...weeks),
    dosePerL: 1,
    unit: 'ml',
  });

  /** The rule of format 1: the crop's week is in range, and the phase, if any, is the present one. */
  function applied({ phaseName: name, weekFrom, weekTo }, phases, day) {
    const cropWeek = Math.floor(day / 7) + 1;
    const present = phases.flatMap((each) => Array(each.durationDays).fill(each.name))[day];
    const isInPhase = name === null || name.toLowerCase() === present?.toLowerCase();
    return weekFrom <= cropWeek && cropWeek <= weekTo && isInPhase;
  }

  test('apply on exactly the days that they did', () =>
    fc.assert(
      fc.property(
        fc.array(row, { minLength: 6 }),
        fc.array(phase, { minLength: 1, maxLength: 4 }),
        (rowParts, phases) => {
          const planRows = rowParts.map(rowRecord);
          const rows = migrated({ planRows }, 'planRows');
          const season = seasonOf('2026-03-01', phases);
          const days = Array.from({ length: 180 }, (_, index) => index - 8);
          const products = (doses) => doses.map(({ product }) => product).sort();
          expect(
            days.map((day) => products(dosesOn(rows, season, addDays('2026-03-01', day)))),
          ).toEqual(
            days.map((day) => products(planRows.filter((old) => applied(old, phases, day)))),
          );
        },
      ),
      { seed: 9, numRuns: 60 },
    ));

  test.each([
    [['Bloom', 1, 1043], { period: 'phaseWeeks', weekFrom: 1, weekTo: null }],
    [['Bloom', 2, 1043], { period: 'cropWeeks', weekFrom: 2, weekTo: 1043 }],
    [[null, 1, 1043], { period: 'cropWeeks', weekFrom: 1, weekTo: 1043 }],
  ])('%j becomes %j', (parts, expected) => {
    expect(migrated({ planRows: [rowRecord(parts, 0)] }, 'planRows')).toMatchObject([expected]);
  });
});

describe('pots', () => {
  const entry = ([at, thresholdG, weightBeforeG = 900], index) => ({
    id: `e${index}`,
    plantId: 'fig',
    at,
    weightBeforeG,
    waterMl: 100,
    weightAfterG: null,
    thresholdG,
    note: '',
  });

  // prettier-ignore
  test.each([
    ['one threshold', [[1, 800], [2, 800]], []],
    ['two repots', [[1, 800], [2, 800], [3, 1700], [4, 800]], [[3, 800], [4, 1700]]],
    ['entries typed out of order', [[3, 1700], [1, 800]], [[3, 800]]],
    ['weighings before a threshold was set', [[1, null], [2, 800]], []],
    ['a threshold that was removed and set again', [[1, 800], [2, null], [3, 800]], []],
    ['a change across a time with none', [[1, 800], [2, null], [3, 900]], [[3, 800]]],
    ['water with no weight', [[1, 800], [2, 1700, null], [3, 1700]], [[3, 800]]],
    ['two changes in one instant', [[1, 800], [2, 900], [2, 950]], [[2, 800]]],
  ])('%s', (_, entries, pots) => {
    const found = migrated({ waterings: entries.map(entry) }, 'pastPots');
    expect(found.map((pot) => [pot.until, pot.dryThresholdG])).toEqual(pots);
  });

  // prettier-ignore
  test.each([
    ['raised threefold', [[1, 800], [2, 800]], { dryThresholdG: 2500 }, [[3, 800]]],
    ['raised, with water before and after', [[1, 800], [5, 800, null], [9, 2500, null]], { dryThresholdG: 2500 }, [[6, 800]]],
    ['lowered by over a quarter', [[1, 800]], { dryThresholdG: 599 }, [[2, 800]]],
    ['raised by a quarter', [[1, 800]], { dryThresholdG: 1000 }, []],
    ['removed', [[1, 800]], { dryThresholdG: null }, []],
    ['corrected in a later release', [[1, 800]], { dryThresholdG: 2500, rhythm: null }, []],
  ])('a threshold that was %s since the last weighing', (_, entries, plant, pots) => {
    const records = { plants: [{ id: 'fig', ...plant }], waterings: entries.map(entry) };
    expect(migrated(records, 'pastPots').map((pot) => [pot.until, pot.dryThresholdG])).toEqual(pots);
  });
});

test('a migration leaves newer records as they are', async () => {
  const records = (await openSample()).records();
  expect(migrate(1, records)).toEqual(records);
});

test('damage in a garden of format 1 costs only the damaged record', async () => {
  const key = 'garden:planRows:1:1';
  const text = formatOne[key].replace('[', '[null,7,');
  const app = await openApp(createDevice('web', { values: new Map(values).set(key, text) }));
  expect(app.startup().notice).toBe('damaged');
  const later = await restartApp(app);
  expect([later.startup(), later.list('planRows').length]).toEqual([OPEN, 2]);
});

test('a garden of format 1 that has lost its head is still migrated', async () => {
  const headless = values.filter(([key]) => key !== 'garden:schema');
  const later = await restartApp(await openApp(createDevice('web', { values: headless })));
  expect(later.list('planRows').map((row) => row.period)).toEqual(['cropWeeks', 'phaseWeeks']);
});

test('pages of entries are not written again, so a nearly full browser migrates', async () => {
  const device = createDevice('web', { values });
  device.leaveRoom(1000);
  expect((await openApp(device)).startup()).toEqual(OPEN);
  const after = device.onDisk().values;
  expect(JSON.parse(after.get('garden:schema')).version).toBe(3);
  expect(pageKeys(after, 'waterings').map((key) => key in formatOne)).toEqual([true, true, true]);
});

describe.each(PLATFORMS)('on %s', (platform) => {
  // With a repot, so that the migration adds a page as well as changing some.
  const first = 'garden:waterings:1:1';
  const repotted = new Map(values).set(first, formatOne[first].replace(':800', ':500'));

  test.each(FAULTS)('a fault at any write leaves a whole garden (%s)', async (kind) => {
    const whole = await openApp(createDevice(platform, { values: repotted }));
    expect(whole.list('pastPots')).toMatchObject([{ plantId: 'basil', dryThresholdG: 500 }]);
    const versions = new Set();
    await atEachWrite(async (writes) => {
      const device = createDevice(platform, { values: repotted });
      device.failAfter(writes, kind);
      const app = await openApp(device);
      const stored = device.onDisk().values;
      const { version, commit } = JSON.parse(stored.get('garden:schema'));
      versions.add(version);
      if (version === 1) {
        const rows = 'garden:planRows:1:1';
        expect([commit, stored.get(rows)]).toEqual([2, formatOne[rows]]);
      }
      const later = await restartApp(app);
      expect(later.startup()).toEqual(OPEN);
      expect([app.records(), later.records()]).toEqual([whole.records(), whole.records()]);
      return device;
    });
    expect(versions).toContain(3);
  });
});

test('a damaged head does not bring back a migrated pot that was deleted', async () => {
  const repotted = Object.entries(formatOne).map(([key, text]) => [
    key,
    text.replace('"thresholdG":800', '"thresholdG":500'),
  ]);
  const app = await openApp(createDevice('web', { values: repotted }));
  expect(app.list('pastPots')).not.toEqual([]);
  for (const { id } of app.list('pastPots')) await app.repository.remove('pastPots', id);
  await app.device.storage.setItem('garden:schema', '{');
  expect((await restartApp(app)).list('pastPots')).toEqual([]);
});
