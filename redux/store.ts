import {
  combineReducers,
  configureStore,
  type ThunkAction,
  type UnknownAction,
} from '@reduxjs/toolkit';
import type { Repository } from '@/db/repository';
import type { PhotoFiles } from '@/types/photoFiles';
import { clockSlice } from './clockSlice';
import { gardenChanged, gardenReducer } from './gardenSlice';
import { reminderSlice } from './reminderSlice';
import { startupSlice } from './startupSlice';

export interface Services {
  repository: Repository;
  photoFiles: PhotoFiles;
}

const reducer = combineReducers({
  garden: gardenReducer,
  clock: clockSlice.reducer,
  startup: startupSlice.reducer,
  reminder: reminderSlice.reducer,
});

export function createAppStore(services: Services) {
  const store = configureStore({
    reducer,
    devTools: false,
    // The two development checks walk the whole history on every action.
    middleware: (defaults) =>
      defaults({
        thunk: { extraArgument: services },
        immutableCheck: false,
        serializableCheck: false,
      }),
  });
  // The repository speaks only after a write succeeded, so the store never shows unsaved data.
  services.repository.onChange((garden) =>
    store.dispatch(gardenChanged({ garden, now: Date.now() })),
  );
  return store;
}

export type RootState = ReturnType<typeof reducer>;
export type AppStore = ReturnType<typeof createAppStore>;
export type AppThunk<Result = void> = ThunkAction<
  Promise<Result>,
  RootState,
  Services,
  UnknownAction
>;
