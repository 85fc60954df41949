import { createSlice, type PayloadAction } from '@reduxjs/toolkit';
import { dayOf } from '@/utils/days';

const clockAt = (now: number) => ({ now, today: dayOf(now) });

export const clockSlice = createSlice({
  name: 'clock',
  initialState: () => clockAt(Date.now()),
  reducers: { ticked: (_, { payload }: PayloadAction<number>) => clockAt(payload) },
});

export const { ticked } = clockSlice.actions;
