import { useEffect } from 'react';
import { AppState } from 'react-native';
import { useStore } from 'react-redux';
import { watchNotificationTaps } from '@/db/notifications';
import { keepRemindersScheduled } from '@/redux/reminderSchedule';
import type { AppStore } from '@/redux/store';
import { openDuePlants } from '@/utils/routes';

export function useReminders() {
  const store = useStore() as AppStore;
  useEffect(() => watchNotificationTaps(openDuePlants), []);
  useEffect(() => {
    const { stop, scheduleAfresh } = keepRemindersScheduled(store);
    const listener = AppState.addEventListener(
      'change',
      (state) => state === 'active' && scheduleAfresh(),
    );
    return () => {
      stop();
      listener.remove();
    };
  }, [store]);
}
