import { askToNotify } from '@/db/notifications';
import { changeSettings } from '@/redux/thunks/settings';
import { useAppDispatch } from './useStore';

export const HOW_TO_ALLOW = 'Allow them in the phone’s settings, under this app and Notifications.';

/** Says whether the reminder is on. A wish that the system refuses is kept, for when it allows it. */
export function useReminderSwitch() {
  const dispatch = useAppDispatch();
  return async (wantsReminder: boolean) => {
    const isOn = wantsReminder && (await askToNotify());
    await dispatch(changeSettings({ wantsReminder }));
    return isOn;
  };
}
