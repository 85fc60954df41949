import { collections, everyRecordIn } from '@/db/garden';
import { createStorageRepository } from '@/db/storageRepository';
import { createAppStore } from '@/redux/store';
import { openGarden } from '@/redux/thunks/startup';

export const repositoryOn = (device) => createStorageRepository(device.storage, device.safeguards);

/** The real store, opened on a device as it is now. */
export async function openApp(device, repository = repositoryOn(device)) {
  const { dispatch, getState } = createAppStore({ repository, photoFiles: device.photoFiles });
  await dispatch(openGarden());
  const list = (collection) => everyRecordIn(getState().garden, collection);
  return {
    device,
    repository,
    dispatch,
    getState,
    list,
    get: (collection, id) => list(collection).find((record) => record.id === id),
    startup: () => getState().startup,
    records: () => recordsOf(getState().garden),
  };
}

export function restartApp({ device }) {
  device.restart();
  return openApp(device);
}

/** All that a grower can see, in an order that does not depend on which owner came first. */
export const recordsOf = (garden) =>
  Object.fromEntries(
    collections
      .filter((collection) => collection !== 'looseFiles')
      .map((collection) => [
        collection,
        Object.keys(garden[collection])
          .sort()
          .flatMap((owner) => garden[collection][owner]),
      ]),
  );

export const openWith = (notice) => ({ stage: 'open', notice });
export const OPEN = openWith(null);

export const pageKeys = (values, collection = '\\w+') =>
  [...values.keys()].filter((key) => new RegExp(`^garden:${collection}:\\d+:\\d+$`).test(key));

/** Runs `attempt` with a fault at the first write, then the second, until it gets through. */
export async function atEachWrite(attempt) {
  for (let writes = 0; (await attempt(writes)).hasFaulted; writes++);
}

/** Makes the ids that follow repeatable, so that two runs can be compared. */
export function seedIds(seed) {
  let state = seed;
  Math.random = () => (state = (state * 48271) % 2147483647) / 2147483647;
}
