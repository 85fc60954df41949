import { createSlice, type PayloadAction } from '@reduxjs/toolkit';

type Startup =
  | { stage: 'opening' }
  | { stage: 'open'; showsDamage: boolean }
  | { stage: 'failed'; reason: string };

export const startupSlice = createSlice({
  name: 'startup',
  initialState: { stage: 'opening' } as Startup,
  reducers: {
    // Opening repairs the damage, so a second opening must not take the notice away.
    opened: (state, { payload }: PayloadAction<{ damaged: boolean }>) => ({
      stage: 'open',
      showsDamage: payload.damaged || (state.stage === 'open' && state.showsDamage),
    }),
    openFailed: (_, { payload }: PayloadAction<string>) => ({ stage: 'failed', reason: payload }),
    damageNoted: () => ({ stage: 'open' as const, showsDamage: false }),
  },
});

export const { opened, openFailed, damageNoted } = startupSlice.actions;
