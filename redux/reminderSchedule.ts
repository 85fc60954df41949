import { clearShownNotifications, mayNotify, replaceNotifications } from '@/db/notifications';
import { reminderSettled, type ReminderState } from './reminderSlice';
import { selectSettings } from './selectors/records';
import { selectReminders } from './selectors/reminders';
import type { AppStore } from './store';

/** Keeps the phone's reminders in step with the garden and the clock. No save waits for it. */
export function keepRemindersScheduled(store: AppStore) {
  let queue = Promise.resolve();
  let scheduled: string | undefined;
  let { clock } = store.getState();

  async function schedule(isAfresh: boolean): Promise<ReminderState> {
    if (isAfresh) {
      scheduled = undefined;
      await clearShownNotifications();
    }
    const isWanted = selectSettings(store.getState()).wantsReminder;
    const isAllowed = isWanted && (await mayNotify());
    const reminders = isAllowed ? selectReminders(store.getState()) : [];
    const text = JSON.stringify(reminders);
    if (text !== scheduled) {
      scheduled = undefined;
      await replaceNotifications(reminders);
      scheduled = text;
    }
    return isAllowed ? 'scheduled' : isWanted ? 'refused' : 'off';
  }

  function update(isAfresh = false) {
    queue = queue.then(async () => {
      const outcome = await schedule(isAfresh).catch(() => 'failed' as const);
      if (outcome !== store.getState().reminder) store.dispatch(reminderSettled(outcome));
    });
  }

  update(true);
  // The clock is set at each minute, and by each save, undo and restore.
  const stop = store.subscribe(() => {
    if (clock === store.getState().clock) return;
    ({ clock } = store.getState());
    update();
  });
  // Android drops the alarms of an app that it stops, and goes on listing them.
  return { stop, scheduleAfresh: () => update(true) };
}
