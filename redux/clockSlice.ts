import { createSlice, type PayloadAction } from '@reduxjs/toolkit';
import { dayOf } from '@/utils/days';
import { gardenChanged } from './gardenSlice';

const clockAt = (now: number) => ({ now, today: dayOf(now) });

export const clockSlice = createSlice({
  name: 'clock',
  initialState: () => clockAt(Date.now()),
  reducers: { ticked: (_, { payload }: PayloadAction<number>) => clockAt(payload) },
  // Or an entry made since the last tick would be ahead of the clock.
  extraReducers: (builder) =>
    builder.addCase(gardenChanged, (_, { payload }) => clockAt(payload.now)),
});

export const { ticked } = clockSlice.actions;
