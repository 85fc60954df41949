import { createSlice, type PayloadAction } from '@reduxjs/toolkit';
import type { Finding } from '@/db/repository';
import { gardenChanged } from './gardenSlice';

type Startup =
  | { stage: 'opening' }
  | { stage: 'open'; finding: Finding | null }
  | { stage: 'failed'; reason: string };

export const startupSlice = createSlice({
  name: 'startup',
  initialState: { stage: 'opening' } as Startup,
  reducers: {
    // Opening repairs what it finds, so a second opening must not take the notice away.
    opened: (state, { payload }: PayloadAction<Finding | null>) => ({
      stage: 'open',
      finding: payload ?? (state.stage === 'open' ? state.finding : null),
    }),
    openFailed: (_, { payload }: PayloadAction<string>) => ({ stage: 'failed', reason: payload }),
    findingNoted: () => ({ stage: 'open' as const, finding: null }),
  },
  extraReducers: (builder) =>
    builder.addCase(gardenChanged, (state) => {
      if (state.stage === 'open' && state.finding === 'full') state.finding = null;
    }),
});

export const { opened, openFailed, findingNoted } = startupSlice.actions;
