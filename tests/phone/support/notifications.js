// The native halves of expo-notifications, as its Kotlin and Swift sources behave. Its JavaScript runs as it is.
import { EventEmitter } from 'expo';
import { Platform } from 'react-native';
import { device } from './device';

const silent = () => Object.assign(new EventEmitter(), { __expo_module_name__: 'Stand-in' });

const scheduler = {
  getAllScheduledNotificationsAsync: async () => [...device.notifications.values()],
  cancelScheduledNotificationAsync: async (id) => void device.notifications.delete(id),
  async scheduleNotificationAsync(identifier, content, trigger) {
    device.notificationsTaken++;
    await device.beforeScheduling();
    // ExpoSchedulingDelegate.kt drops a date that has passed, and TriggerRecords.swift throws.
    if (trigger.timestamp > Date.now()) {
      device.notifications.set(identifier, { identifier, content, trigger });
    } else if (Platform.OS === 'ios') throw new Error('time interval must be greater than 0');
    return identifier;
  },
};

// NotificationPermissionsModule.kt gives `granted` by the runtime permission alone.
const permission = async () => ({
  status: device.notificationStatus,
  granted: device.notificationStatus === 'granted' || Platform.OS === 'android',
});

const permissions = {
  getPermissionsAsync: permission,
  requestPermissionsAsync() {
    if (device.notificationStatus === 'undetermined') {
      device.notificationStatus = device.allowsNotifications ? 'granted' : 'denied';
    }
    return permission();
  },
};

// AndroidXNotificationsChannelManager.java gives the channel as the grower has left it.
const channels = {
  setNotificationChannelAsync: async (id, channel) => ({ id, ...channel, ...device.channel }),
};

const emitter = Object.assign(silent(), {
  getLastNotificationResponse: () => device.lastTap,
  clearLastNotificationResponse: () => void (device.lastTap = null),
});

/** The library reads this as it loads. With nothing stored, it asks for no push token. */
const registration = { getRegistrationInfoAsync: async () => null };

export const nativeModules = {
  NotificationScheduler: scheduler,
  NotificationPermissionsModule: permissions,
  NotificationChannelManager: channels,
  NotificationsEmitterModule: emitter,
  NotificationPresenterModule: {
    dismissAllNotificationsAsync: async () => void (device.tray = []),
  },
  NotificationsHandlerModule: silent(),
  PushTokenManager: silent(),
  ServerRegistrationModule: registration,
};

export function tapNotification() {
  const [request] = device.notifications.values();
  device.lastTap = { notification: { request } };
  emitter.emit('onDidReceiveNotificationResponse', device.lastTap);
}
