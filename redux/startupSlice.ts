import { createSlice, type PayloadAction } from '@reduxjs/toolkit';
import type { StartupNotice } from '@/db/repository';
import { gardenChanged } from './gardenSlice';

type Startup =
  | { stage: 'opening' }
  | { stage: 'open'; notice: StartupNotice | null }
  | { stage: 'failed'; reason: string };

export const startupSlice = createSlice({
  name: 'startup',
  initialState: { stage: 'opening' } as Startup,
  reducers: {
    // Opening repairs what it finds, so a second opening must not take the notice away.
    opened: (state, { payload }: PayloadAction<StartupNotice | null>) => ({
      stage: 'open',
      notice: payload ?? (state.stage === 'open' ? state.notice : null),
    }),
    openFailed: (_, { payload }: PayloadAction<string>) => ({ stage: 'failed', reason: payload }),
    noticeDismissed: () => ({ stage: 'open' as const, notice: null }),
  },
  extraReducers: (builder) =>
    builder.addCase(gardenChanged, (state) => {
      if (state.stage === 'open' && state.notice === 'full') state.notice = null;
    }),
});

export const { opened, openFailed, noticeDismissed } = startupSlice.actions;
