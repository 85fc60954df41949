import { createSlice, type PayloadAction } from '@reduxjs/toolkit';

/** How the last try to schedule reminders ended. */
export type ReminderState = 'off' | 'refused' | 'scheduled' | 'failed';

export const reminderSlice = createSlice({
  name: 'reminder',
  initialState: 'off' as ReminderState,
  reducers: { reminderSettled: (_, { payload }: PayloadAction<ReminderState>) => payload },
});

export const { reminderSettled } = reminderSlice.actions;
