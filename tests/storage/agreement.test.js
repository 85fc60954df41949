import * as fc from 'fast-check';
import { createMemoryRepository } from '@/db/memoryRepository';
import { changeCrop, deleteCrop, deleteLocation, saveCrop } from '@/redux/thunks/crops';
import { deleteFeeding, saveFeeding } from '@/redux/thunks/feedings';
import { addPhoto, deletePhoto } from '@/redux/thunks/photos';
import { deletePlan, editProduct, savePlan } from '@/redux/thunks/plans';
import { deleteEntry, saveEntries } from '@/redux/thunks/waterings';
import { DAY_MS } from '@/utils/days';
import { Refusal } from '@/utils/refusal';
import { OPEN, openApp, restartApp, seedIds } from './support/app';
import { createDevice, PLATFORMS } from './support/device';
import {
  cropInput,
  doseRow,
  feeding,
  LONG_NOTE,
  NOW,
  openSample,
  sampleChanges,
  water,
} from './support/sample';

jest.useFakeTimers({ now: NOW });

const note = (n) => LONG_NOTE.slice(0, n % 1001);

/** By the collection that each picks its record from. `n` is a random number. */
const ACTIONS = [
  [
    'plants',
    (plant, n) =>
      saveEntries(
        Array.from({ length: 1 + (n % 9) }, () => ({
          plant,
          amounts: { weightBeforeG: 900, waterMl: 1 + (n % 500) },
          note: note(n),
        })),
        NOW - (n % 40) * DAY_MS,
      ),
  ],
  [
    'plants',
    (plant, n, app) =>
      water(app, plant.id, 50, { thresholdG: n % 900, replaces: app.list('waterings')[n % 20] }),
  ],
  ['plants', (plant, n, app) => saveFeeding(feeding(app, [plant.id], `Feed ${n % 3}`, 5, n % 2))],
  ['plants', (plant) => addPhoto(plant.id, 'new.jpg', NOW)],
  ['plants', (plant, n) => saveCrop(cropInput(`crop-${n % 3}`, [plant.id, `plant-${n}`]))],
  [
    'settings',
    (_, n) => saveCrop(cropInput(`crop-${n}`, [`plant-${n}`], { locationName: `Room ${n % 3}` })),
  ],
  [
    'waterings',
    (entry, n, app) => water(app, entry.plantId, 70, { note: note(n), replaces: entry }),
  ],
  ['waterings', deleteEntry],
  ['feedings', deleteFeeding],
  ['photos', deletePhoto],
  ['crops', (crop) => changeCrop(crop.id, { archived: !crop.archived })],
  ['crops', (crop) => deleteCrop(crop.id)],
  ['locations', deleteLocation],
  [
    'plans',
    (plan, n) =>
      savePlan({ ...plan, id: `copy-${n}`, name: `Copy ${n}` }, [doseRow('Grow', 1)], []),
  ],
  ['plans', deletePlan],
  [
    'plans',
    (plan, n) => savePlan(plan, Array(n % 150).fill(doseRow('Grow', 1)), [{ cropId: 'herbs' }]),
  ],
  ['products', (product, n) => editProduct({ name: product.name, to: { name: `Feed ${n % 5}` } })],
];

const steps = fc.array(
  fc.record({
    action: fc.nat(ACTIONS.length - 1),
    n: fc.noBias(fc.nat(1_000_000)),
    next: fc.constantFrom('go on', 'undo', 'restart'),
  }),
  { minLength: 40, maxLength: 60 },
);

async function act(app, { action, n, next }, index) {
  const [collection, make] = ACTIONS[action];
  const records = app.records()[collection];
  if (records.length === 0) return 'nothing to act on';
  seedIds(index + 1);
  try {
    const result = await app.dispatch(make(records[n % records.length], n, app));
    if (next === 'undo' && typeof result === 'function') await app.dispatch(result);
    return 'done';
  } catch (error) {
    if (error instanceof Refusal) return error.message;
    throw error;
  }
}

test.each(PLATFORMS)(
  'random actions and restarts on %s agree with the repository in memory',
  (platform) =>
    fc.assert(
      fc.asyncProperty(steps, async (run) => {
        let stored = await openSample(platform);
        const { photos } = stored.device.onDisk();
        let memory = await openApp(createDevice(platform, { photos }), createMemoryRepository());
        await memory.repository.commit(() => sampleChanges);

        for (const [index, step] of run.entries()) {
          expect(await act(stored, step, index)).toBe(await act(memory, step, index));
          if (step.next !== 'restart' && index < run.length - 1) continue;
          stored = await restartApp(stored);
          memory = await openApp(memory.device, memory.repository);
          expect(JSON.stringify(stored.records())).toBe(JSON.stringify(memory.records()));
          expect([stored.startup(), stored.device.photos]).toEqual([OPEN, memory.device.photos]);
        }
      }),
      { seed: 1 + PLATFORMS.indexOf(platform), numRuns: 10 },
    ),
);
