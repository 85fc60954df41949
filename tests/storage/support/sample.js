// A small garden with something in every collection. Basil's entries fill more than one page.
import { add } from '@/db/garden';
import { DEFAULT_SETTINGS } from '@/redux/selectors/records';
import { saveEntries } from '@/redux/thunks/waterings';
import { buildEntry } from '@/rules/watering/entries';
import { DAY_MS } from '@/utils/days';
import { openApp } from './app';
import { createDevice } from './device';

export const NOW = Date.parse('2026-05-20T10:00:00Z');
export const LONG_NOTE = '葉'.repeat(1000);

const crop = (id, name, locationId, createdAt) => ({
  id,
  name,
  locationId,
  startDate: '2026-05-04',
  planId: 'summer',
  archived: false,
  createdAt,
});

const plant = (id, cropId, createdAt) => ({
  id,
  cropId,
  name: id,
  speciesKey: null,
  dryThresholdG: 800,
  createdAt,
});

export const entry = (id, plantId, daysAgo, note = '') =>
  buildEntry(
    id,
    { id: plantId },
    NOW - daysAgo * DAY_MS,
    { weightBeforeG: 850, waterMl: 300 },
    note,
  );

export const doseRow = (product, dosePerL) => ({
  product,
  period: 'cropWeeks',
  phaseName: null,
  weekFrom: 1,
  weekTo: 4,
  dosePerL,
  unit: 'ml',
  inTeaspoons: false,
});

const logsOf = (plantId) => [
  add('feedings', {
    id: `${plantId}-feeding`,
    plantId,
    at: NOW - DAY_MS,
    products: [{ productId: 'grow', amount: 4, unit: 'ml', inTeaspoons: false }],
  }),
  add('photos', { id: `${plantId}-photo`, plantId, uri: `photos/${plantId}.jpg`, takenAt: NOW }),
];

export const sampleChanges = [
  add('settings', DEFAULT_SETTINGS),
  ...['Kitchen', 'Balcony', 'Shed'].map((name) =>
    add('locations', { id: name.toLowerCase(), name, createdAt: 0 }),
  ),
  add('products', { id: 'grow', name: 'Grow', kind: 'fertilizer' }),
  add('products', { id: 'bloom', name: 'Bloom', kind: 'fertilizer' }),
  add('plans', { id: 'summer', name: 'Summer', source: 'custom', sourceSpeciesKey: null }),
  add('planRows', { id: 'summer-0', planId: 'summer', order: 0, ...doseRow('Grow', 2) }),
  add('planRows', { id: 'summer-1', planId: 'summer', order: 1, ...doseRow('Bloom', 1) }),
  add('crops', crop('herbs', 'Herbs', 'kitchen', 1)),
  add('crops', crop('tomatoes', 'Tomatoes', 'balcony', 2)),
  ...['herbs', 'tomatoes'].map((cropId) =>
    add('phases', { id: `${cropId}-0`, cropId, order: 0, name: 'Growing', durationDays: 90 }),
  ),
  ...['basil', 'mint', 'sage'].map((id, index) => add('plants', plant(id, 'herbs', index))),
  add('plants', plant('roma', 'tomatoes', 3)),
  ...Array.from({ length: 10 }, (_, index) =>
    add('waterings', entry(`basil-${index}`, 'basil', 28 - 3 * index, LONG_NOTE)),
  ),
  add('waterings', entry('mint-0', 'mint', 2)),
  ...[14, 11, 8, 5].map((days, index) => add('waterings', entry(`roma-${index}`, 'roma', days))),
  ...logsOf('basil'),
  ...logsOf('roma'),
];

export async function openSample(platform) {
  const photos = ['photos/basil.jpg', 'photos/roma.jpg'];
  const app = await openApp(createDevice(platform, { photos }));
  await app.repository.commit(() => sampleChanges);
  return app;
}

export const water = (app, plantId, waterMl = 100, more = {}) =>
  saveEntries([
    { plant: app.get('plants', plantId), amounts: { weightBeforeG: null, waterMl }, ...more },
  ]);

export const feedOf = (product, amount, unit = 'ml') => [
  { product, amount, unit, inTeaspoons: false },
];

/** What the Nutrient Log hands over. */
export const feeding = (app, plantIds, product, amount, waterMl) => ({
  feedings: plantIds.map((id) => ({
    plant: app.get('plants', id),
    feed: feedOf(product, amount),
    waterMl: waterMl || null,
  })),
  logsWater: true,
  at: null,
});

export const correction = (...feed) => ({ feed: feedOf(...feed), waterMl: null, at: null });

const plantInput = (id) => ({ id, name: id, speciesKey: null, dryThresholdG: 800 });

/** What the Crop Editor hands over. */
export const cropInput = (id, plantIds, more = {}) => ({
  id,
  name: id,
  locationName: 'Kitchen',
  startDate: '2026-05-04',
  growthStart: null,
  plan: { planId: null },
  phases: [{ id: `${id}-0`, name: 'Growing', durationDays: 90 }],
  plants: plantIds.map(plantInput),
  removedPlantIds: [],
  ...more,
});
