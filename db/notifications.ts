// Local notifications only. ESLint refuses the library's other calls.
import {
  addNotificationResponseReceivedListener,
  AndroidImportance,
  cancelScheduledNotificationAsync,
  clearLastNotificationResponse,
  dismissAllNotificationsAsync,
  getAllScheduledNotificationsAsync,
  getLastNotificationResponse,
  getPermissionsAsync,
  requestPermissionsAsync,
  SchedulableTriggerInputTypes,
  scheduleNotificationAsync,
  setNotificationChannelAsync,
} from 'expo-notifications';
import { dayOf } from '@/utils/days';

const CHANNEL = 'reminder';

export const hasNotifications: boolean = true;

/** Android lets a grower switch off a single channel. Setting it again leaves that as it is. */
async function isAllowed(permission: typeof getPermissionsAsync) {
  const channel = await setNotificationChannelAsync(CHANNEL, {
    name: 'Daily reminder',
    importance: AndroidImportance.DEFAULT,
  });
  // On Android, `granted` can stay true while `status` says that notifications are off.
  const { status } = await permission();
  return status === 'granted' && channel?.importance !== AndroidImportance.NONE;
}

export const mayNotify = () => isAllowed(getPermissionsAsync);

export const askToNotify = () =>
  isAllowed(() => requestPermissionsAsync({ ios: { allowAlert: true, allowSound: true } }));

export const clearShownNotifications = dismissAllNotificationsAsync;

/** Each takes the place of its day's earlier one, so an app that is ended halfway leaves no gap. */
export async function replaceNotifications(wanted: readonly { at: number; text: string }[]) {
  const days = wanted.map(({ at }) => dayOf(at));
  for (const { identifier } of await getAllScheduledNotificationsAsync()) {
    if (!days.includes(identifier)) await cancelScheduledNotificationAsync(identifier);
  }
  await Promise.all(
    wanted.map(({ at, text }) =>
      scheduleNotificationAsync({
        identifier: dayOf(at),
        content: { title: 'Needs water', body: text, sound: true },
        trigger: { type: SchedulableTriggerInputTypes.DATE, date: at, channelId: CHANNEL },
      }),
    ),
  );
}

/** It also hears of the tap that started the app. Returns a call that stops it. */
export function watchNotificationTaps(listener: () => void) {
  function take() {
    clearLastNotificationResponse();
    listener();
  }
  if (getLastNotificationResponse()) take();
  const subscription = addNotificationResponseReceivedListener(take);
  return () => subscription.remove();
}
