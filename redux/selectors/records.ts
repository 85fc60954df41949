import { createSelector, weakMapMemoize } from '@reduxjs/toolkit';
import { recordsIn, type Garden } from '@/db/garden';
import {
  newRecord,
  type Collection,
  type Crop,
  type Feeding,
  type WateringEvent,
} from '@/types/records';
import { groupBy, NONE } from '@/utils/lists';
import type { RootState } from '../store';

export const DEFAULT_SETTINGS = newRecord('settings', { id: 'settings' });

const all =
  <C extends Collection>(collection: C) =>
  (state: RootState) =>
    recordsIn(state.garden, collection);

const ownedBy =
  <C extends Collection>(collection: C) =>
  (state: RootState, ownerId: string | null | undefined) =>
    ownerId ? recordsIn(state.garden, collection, ownerId) : NONE;

function byId<Item extends { id: string }>(selectAll: (state: RootState) => readonly Item[]) {
  const index = weakMapMemoize(
    (items: readonly Item[]) => new Map(items.map((item) => [item.id, item])),
  );
  return (state: RootState, id: string | null | undefined) =>
    id ? index(selectAll(state)).get(id) : undefined;
}

function grouped<Item>(
  selectAll: (state: RootState) => readonly Item[],
  keyOf: (item: Item) => string | null,
) {
  const index = weakMapMemoize((items: readonly Item[]) => groupBy(items, keyOf));
  return (state: RootState, key: string | undefined): readonly Item[] =>
    (key && index(selectAll(state)).get(key)) || NONE;
}

export const selectLocations = all('locations');
export const selectCrops = all('crops');
export const selectPlants = all('plants');
export const selectProducts = all('products');
export const selectPlans = all('plans');

export const selectLocation = byId(selectLocations);
export const selectCrop = byId(selectCrops);
export const selectPlant = byId(selectPlants);
export const selectProduct = byId(selectProducts);
export const selectPlan = byId(selectPlans);

export const selectPhases = ownedBy('phases');
export const selectPastPots = ownedBy('pastPots');
export const selectWaterings = ownedBy('waterings');
export const selectFeedings = ownedBy('feedings');
export const selectPhotos = ownedBy('photos');
export const selectPlanRows = ownedBy('planRows');

export const selectPlantsOfCrop = grouped(selectPlants, (plant) => plant.cropId);
export const selectCropsOnPlan = grouped(selectCrops, (crop) => crop.planId);
export const selectCropsAtLocation = grouped(selectCrops, (crop) => crop.locationId);

export const selectActiveCrops = createSelector(selectCrops, (crops) =>
  crops.filter((crop) => !crop.archived),
);

/** It is archived, or all of its plants are. */
export function selectIsPutAway(state: RootState, crop: Crop) {
  const plants = selectPlantsOfCrop(state, crop.id);
  return crop.archived || (plants.length > 0 && plants.every(({ archived }) => archived));
}

export const feedLoggedWith = (garden: Garden, { id, plantId }: WateringEvent) =>
  recordsIn(garden, 'feedings', plantId).filter(({ wateringId }) => wateringId === id);

export const repotLoggedWith = (garden: Garden, { id, plantId }: WateringEvent) =>
  recordsIn(garden, 'pastPots', plantId).find(({ entryId }) => entryId === id);

export const wateringOf = (
  garden: Garden,
  { plantId, wateringId }: Pick<Feeding, 'plantId' | 'wateringId'>,
) => recordsIn(garden, 'waterings', plantId).findLast(({ id }) => id === wateringId);

export const settingsIn = (garden: Garden) => recordsIn(garden, 'settings')[0] ?? DEFAULT_SETTINGS;

export const selectSettings = (state: RootState) => settingsIn(state.garden);

export const selectNow = (state: RootState) => state.clock.now;
export const selectToday = (state: RootState) => state.clock.today;
