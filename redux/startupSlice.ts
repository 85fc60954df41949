import { createSlice, type PayloadAction } from '@reduxjs/toolkit';

type Startup =
  | { stage: 'opening' }
  | { stage: 'open'; showsDamage: boolean }
  | { stage: 'failed'; reason: string };

export const startupSlice = createSlice({
  name: 'startup',
  initialState: { stage: 'opening' } as Startup,
  reducers: {
    opened: (_, { payload }: PayloadAction<{ damaged: boolean }>) => ({
      stage: 'open',
      showsDamage: payload.damaged,
    }),
    openFailed: (_, { payload }: PayloadAction<string>) => ({ stage: 'failed', reason: payload }),
    damageNoted: () => ({ stage: 'open' as const, showsDamage: false }),
  },
});

export const { opened, openFailed, damageNoted } = startupSlice.actions;
