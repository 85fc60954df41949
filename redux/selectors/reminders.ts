import { weakMapMemoize } from '@reduxjs/toolkit';
import { remindersFor } from '@/rules/watering/reminders';
import { instantOf } from '@/utils/days';
import type { RootState } from '../store';
import { selectNow, selectPlants, selectSettings, selectToday, selectWaterings } from './records';
import { selectCropSummaries } from './status';

export const selectReminders = weakMapMemoize((state: RootState) =>
  remindersFor(selectCropSummaries(state), selectSettings(state).reminderTime, selectNow(state)),
);

/** Not on the day of a first watering, which has enough to take in. */
export function selectOffersReminder(state: RootState) {
  if (selectSettings(state).wantsReminder !== null) return false;
  const midnight = instantOf(selectToday(state));
  return selectPlants(state).some(({ id, createdAt }) => {
    const first = selectWaterings(state, id).find(({ waterMl }) => waterMl);
    return first && Math.max(first.at, createdAt) < midnight;
  });
}
