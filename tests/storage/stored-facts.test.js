// The step from format 2 to 3. The fixtures were made through the screens of release 1.1, and the
// doses are those that it gave: never generate them again.
import { readFileSync } from 'node:fs';
import { everyRecordIn } from '@/db/garden';
import { migrate } from '@/db/migrations';
import { gardenFrom } from '@/db/wholeGarden';
import { selectCropDay } from '@/redux/selectors/feeding';
import { inOwnFeed } from '@/rules/plans/ownFeed';
import { addDays } from '@/utils/days';
import doseRuns from '../fixtures/garden-v2-browser-doses.json';
import stored from '../fixtures/garden-v2-browser.json';
import { atEachWrite, OPEN, openApp, restartApp } from './support/app';
import { restoring, withPhotoBytes } from './support/backup';
import { createDevice, FAULTS, PLATFORMS } from './support/device';
import { NOW } from './support/sample';

const contents = { values: Object.entries(stored.values), photos: Object.keys(stored.photos) };
const openStored = (platform = 'web') => openApp(createDevice(platform, contents));

async function openCopy() {
  const app = withPhotoBytes(await openApp(createDevice()));
  await app.dispatch(await restoring(readFileSync('tests/fixtures/backup-v2-browser.zip')));
  return app;
}

describe.each([
  ['garden', openStored],
  ['copy', openCopy],
])('a %s made in 1.1', (_, open) => {
  let app;
  beforeAll(async () => {
    app = await restartApp(await open());
  });
  const nameOf = (collection, id) => app.get(collection, id).name;

  test('opens whole', () => {
    const counts = ['crops', 'plants', 'waterings', 'pastPots', 'plans', 'photos'].map(
      (name) => app.list(name).length,
    );
    expect([app.startup(), counts]).toEqual([OPEN, [4, 6, 6, 2, 4, 1]]);
  });

  test('gives every crop the same doses on every day', () => {
    const runs = app.list('crops').map((crop) => {
      const own = [];
      for (let day = '2026-02-01'; day <= '2027-08-31'; day = addDays(day, 1)) {
        const { doses } = selectCropDay(app.getState(), crop, day);
        const texts = doses
          .map(({ product, dosePerL, unit }) => `${product} ${dosePerL} ${unit}`)
          .sort();
        if (own.at(-1)?.[1].join() !== texts.join()) own.push([day, texts]);
      }
      return [crop.name, own];
    });
    expect(Object.fromEntries(runs)).toEqual(doseRuns);
  });

  test('has one set of feed for each watering, in the plan’s order', () => {
    const lines = app.list('feedings').map(({ plantId, wateringId, waterMl, products }) => {
      const fed = products.map(
        ({ productId, amount }) => `${nameOf('products', productId)} ${+amount.toFixed(3)}`,
      );
      expect(app.get('waterings', wateringId)?.waterMl ?? null).toBe(waterMl);
      return `${nameOf('plants', plantId)} in ${waterMl}: ${fed.join(', ')}`;
    });
    expect(lines.sort()).toEqual([
      'Habanero in 250: Micro 0.396, Flower 0.528',
      'Monstera in null: Bottle 2',
      'Padron in 400: Micro 0.634, Flower 0.845',
      'Roma in 300: Epsom salt 0-0-0 0.09, Iron chelate 0.006',
      'Roma in 500: Epsom salt 0-0-0 0.15, Iron chelate 0.01',
      'Sungold in null: Epsom salt 0-0-0 0.18, Iron chelate 0.01',
    ]);
  });

  test('ties a repot to its entry', () => {
    const weights = app
      .list('pastPots')
      .map((pot) => [
        nameOf('plants', pot.plantId),
        app.get('waterings', pot.entryId)?.weightBeforeG,
      ]);
    expect(Object.fromEntries(weights)).toEqual({ Padron: 1750, Habanero: undefined });
  });

  test('knows the length only of a phase of plain water', () => {
    const phases = app
      .list('plans')
      .map((plan) => plan.phases.map(({ name, weeks }) => `${name} ${weeks}`));
    expect(phases).toEqual([
      [],
      ['Grow null', 'Bloom null'],
      ['Grow null', 'Flush 2', 'Bloom null'],
      [],
    ]);
  });

  test('takes a row’s origin only from a name, and an own feed’s from its numbers', () => {
    const bottle = { name: 'Next', npk: [8, 6, 16], unit: 'ml', labelDosePerL: null };
    const converted = app
      .list('planRows')
      .filter(({ period, weekFrom }) => period === 'cropWeeks' && [5, 9].includes(weekFrom))
      .map((row) => `${row.product} ${row.standsFor?.product}: ${inOwnFeed(row, bottle).dosePerL}`);
    expect(converted.sort()).toEqual([
      'Bottle Bottle: 0.64',
      'Epsom salt 0-0-0 Epsom salt 0-0-0: 0.3',
      'House feed Balanced feed 20-20-20: 1',
      'Iron chelate undefined: 0.02',
    ]);
  });

  test('is left as it is by a second migration', () => {
    expect(migrate(1, app.records())).toEqual(app.records());
  });
});

describe.each(PLATFORMS)('on %s', (platform) => {
  test.each(FAULTS)('a fault at any write loses no feed and doubles none (%s)', async (kind) => {
    const whole = (await openStored(platform)).records();
    await atEachWrite(async (writes) => {
      const device = createDevice(platform, contents);
      device.failAfter(writes, kind);
      const app = await openApp(device);
      const later = await restartApp(app);
      expect([app.records(), later.records(), later.startup()]).toEqual([whole, whole, OPEN]);
      return device;
    });
  });
});

test('a feeding whose products lay on several pages leaves none of them behind', async () => {
  const key = Object.keys(stored.values).find(
    (name) => name.startsWith('garden:feedings:') && JSON.parse(stored.values[name]).length === 4,
  );
  const records = JSON.parse(stored.values[key]);
  const values = new Map(contents.values)
    .set(key, JSON.stringify(records.filter((_, index) => index % 2 === 0)))
    .set('garden:feedings:99:1', JSON.stringify(records.filter((_, index) => index % 2 === 1)));
  const later = await restartApp(await openApp(createDevice('android', { ...contents, values })));
  expect([later.startup(), later.records()]).toEqual([OPEN, (await openStored()).records()]);
});

test.each([
  [[600, 300], null],
  [[300, 300], 300],
])('one feed beside waterings of %j in its minute was in %s ml', (amounts, waterMl) => {
  const moment = { plantId: 'fig', at: NOW };
  const { feedings } = migrate(2, {
    waterings: amounts.map((ml, index) => ({ ...moment, id: `w${index}`, waterMl: ml })),
    feedings: [{ ...moment, id: 'f', productId: 'kelp', amount: 0.6, unit: 'ml' }],
  });
  expect(feedings).toMatchObject([{ waterMl }]);
});

test('a damaged feeding costs only itself', () => {
  const fed = { plantId: 'fig', at: NOW, productId: 'kelp', amount: 1, unit: 'ml' };
  const feedings = [null, { ...fed, id: 'a' }, { ...fed, id: 'b', productId: 'iron', amount: -1 }];
  const { garden, refused } = gardenFrom(2, { feedings }, NOW);
  expect([everyRecordIn(garden, 'feedings'), refused]).toMatchObject([
    [{ products: [{ productId: 'kelp' }] }],
    2,
  ]);
});
