import { createAction, type Reducer } from '@reduxjs/toolkit';
import { emptyGarden, type Garden } from '@/db/garden';

export const gardenChanged = createAction<{ garden: Garden; now: number }>('garden/changed');

/** A plain reducer: Immer would walk and freeze the whole history. */
export const gardenReducer: Reducer<Garden> = (garden = emptyGarden, action) =>
  gardenChanged.match(action) ? action.payload.garden : garden;
