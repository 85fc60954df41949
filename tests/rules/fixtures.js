import { buildEntry } from '@/rules/watering/entries';
import { DAY_MS } from '@/utils/days';

export const ENGLISH = { decimal: '.', group: ',', units: 'metric' };
export const GERMAN = { decimal: ',', group: '.', units: 'metric' };
export const FRENCH = { decimal: ',', group: '\u202f', units: 'metric' };
export const IMPERIAL = { ...ENGLISH, units: 'imperial' };

export const SEEDED = { seed: 20260323, numRuns: 300 };

export const ODD_NAMES = [
  '🌱 Basil 👩‍🌾',
  `"Mum's" fern`,
  '<b>Bold</b>',
  '100% $& %s',
  'a/../b',
  'ريحان',
];

export const PLANT = { id: 'p', cropId: 'c', name: 'Basil', speciesKey: null, dryThresholdG: 800 };

/** Day 0 is local 09:00 on 1 June 2026, far from a clock change in any tested zone. */
export const onDay = (day) => new Date(2026, 5, 1, 9).getTime() + Math.round(day * DAY_MS);

export const entry = (day, weightBeforeG, waterMl = null) =>
  buildEntry(`${day} ${weightBeforeG} ${waterMl}`, PLANT, onDay(day), { weightBeforeG, waterMl });

export const flush = (...logged) => ({ ...entry(...logged), isFlush: true });
export const stayedIn = (...logged) => ({ ...entry(...logged), isFlush: false });

/** A pot that loses 100 g a day. */
export const STEADY = [0, 3, 6, 9].map((day) => entry(day, 850, 300));

export const typed = (text) => ({ text });

export const weekly = (product, weekFrom, weekTo, dosePerL = 1, more = {}) => ({
  id: `${product} ${weekFrom}`,
  product,
  period: 'cropWeeks',
  phaseName: null,
  weekFrom,
  weekTo,
  dosePerL,
  unit: 'ml',
  inTeaspoons: false,
  ...more,
});

export const inPhase = (product, phaseName, dosePerL = 1) =>
  weekly(product, 1, null, dosePerL, {
    id: `${product} ${phaseName}`,
    period: 'phaseWeeks',
    phaseName,
  });
