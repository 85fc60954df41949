// The fixture is a promise to every grower who has the first release: never generate it again.
import { newRecord } from '@/types/records';
import stored from '../fixtures/garden-v1.json';
import { OPEN, openApp, restartApp } from './support/app';
import { createDevice, PLATFORMS } from './support/device';
import { water } from './support/sample';

const T = 1777888800000;
const DAY = 86400000;

const RECORDS = {
  locations: [{ id: 'home', name: 'a/b %zz 100%', createdAt: T }],
  crops: [
    {
      id: 'herbs',
      name: '🌱 <b>Herbs</b>',
      locationId: 'home',
      startDate: '2026-05-04',
      planId: 'plan',
      archived: false,
      createdAt: T,
    },
    {
      id: 'old',
      name: 'Old',
      locationId: 'home',
      startDate: '2025-03-01',
      planId: null,
      archived: true,
      createdAt: T + 1,
    },
  ],
  phases: [
    { id: 'p0', cropId: 'herbs', order: 0, name: 'Seedling', durationDays: 14 },
    { id: 'p1', cropId: 'herbs', order: 1, name: 'Blüte', durationDays: 30 },
    { id: 'p2', cropId: 'old', order: 0, name: 'Growing', durationDays: 90 },
  ],
  plants: [
    {
      id: 'basil',
      cropId: 'herbs',
      name: 'ريحان',
      speciesKey: 'basil',
      dryThresholdG: 800,
      createdAt: T,
    },
    {
      id: 'mint',
      cropId: 'old',
      name: 'Mint',
      speciesKey: null,
      dryThresholdG: null,
      createdAt: T + 1,
    },
  ],
  pastPots: [],
  waterings: [
    ...Array.from({ length: 60 }, (_, n) => ({
      id: `w${n}`,
      plantId: 'basil',
      at: T + n * DAY,
      weightBeforeG: 850,
      waterMl: 300,
      weightAfterG: 1150,
      thresholdG: 800,
      note: n % 20 ? '' : '葉'.repeat(1000),
    })),
    {
      id: 'weighing',
      plantId: 'mint',
      at: T,
      weightBeforeG: 820.5,
      waterMl: null,
      weightAfterG: null,
      thresholdG: null,
      note: 'Two\nlines',
    },
    {
      id: 'pour',
      plantId: 'mint',
      at: T + DAY,
      weightBeforeG: null,
      waterMl: 295.735295625,
      weightAfterG: null,
      thresholdG: null,
      note: '',
    },
  ],
  feedings: [
    {
      id: 'f0',
      plantId: 'basil',
      at: T,
      waterMl: 300,
      wateringId: 'w0',
      products: [{ productId: 'grow', amount: 0.045, unit: 'ml', inTeaspoons: false }],
    },
  ],
  products: [
    { id: 'salt', name: 'Epsom salt', kind: 'additive', unit: 'g' },
    { id: 'grow', name: 'Grow "A" \\ B', kind: 'fertilizer' },
  ],
  plans: [
    {
      id: 'plan',
      name: 'Basil (copy)',
      source: 'custom',
      sourceSpeciesKey: 'basil',
      phases: [{ name: 'Blüte', weeks: null }],
    },
  ],
  planRows: [
    {
      id: 'r0',
      planId: 'plan',
      order: 0,
      product: 'Grow "A" \\ B',
      period: 'cropWeeks',
      phaseName: null,
      weekFrom: 2,
      weekTo: 4,
      dosePerL: 0.125,
      unit: 'ml',
    },
    {
      id: 'r1',
      planId: 'plan',
      order: 1,
      product: 'Epsom salt',
      period: 'phaseWeeks',
      phaseName: 'Blüte',
      weekFrom: 1,
      weekTo: null,
      dosePerL: 0.3,
      unit: 'g',
    },
  ],
  photos: [{ id: 'photo', plantId: 'basil', uri: 'photos/photo.jpg', takenAt: T }],
  settings: [{ id: 'settings', units: 'imperial', noticeSeen: true, cameraPlantId: null }],
};

const GARDEN = Object.fromEntries(
  Object.entries(RECORDS).map(([name, list]) => [name, list.map((old) => newRecord(name, old))]),
);

// Besides its current pages it holds replaced ones, a deleted one and an unfinished commit.
const contents = {
  values: Object.entries(stored),
  photos: ['photos/photo.jpg', 'photos/loose.jpg'],
};

test.each(PLATFORMS)(
  'a garden in format version 1 opens whole on %s, and grows',
  async (platform) => {
    const app = await openApp(createDevice(platform, contents));
    expect([app.startup(), app.records()]).toEqual([OPEN, GARDEN]);
    expect([...app.device.photos]).toEqual(['photos/photo.jpg']);

    await app.dispatch(water(app, 'mint', 5));
    const later = await restartApp(app);
    const waterings = [...GARDEN.waterings, expect.objectContaining({ waterMl: 5 })];
    expect([later.startup(), later.records()]).toEqual([OPEN, { ...GARDEN, waterings }]);
  },
);
