/** The state of the phone. Tests set it to cause faults, and read it to see what the app did. */
export const device = {};

export const resetDevice = () =>
  Object.assign(device, {
    stored: new Map(),
    isFull: false,
    isUnreadable: false,
    felt: [],
    network: { isConnected: true, isInternetReachable: true },
    hasBrowser: true,
    openedPages: [],
    allowsCamera: true,
    /** What the grower picks next: an image, or null to cancel. */
    nextImage: null,
    /** The picker's result, as Android keeps it for an app that it killed. */
    pendingResult: null,
    killsAppInPicker: false,
    heldImages: new Set(),
    wakeLocks: new Set(),
    androidDatePicker: null,
    notificationStatus: 'undetermined',
    /** How the grower answers the system's question. */
    allowsNotifications: true,
    channel: {},
    notifications: new Map(),
    notificationsTaken: 0,
    beforeScheduling: async () => {},
    tray: [],
    lastTap: null,
  });

function read(key) {
  if (device.isUnreadable) throw new Error('The database is locked.');
  return device.stored.get(key) ?? null;
}

function write(key, text) {
  if (device.isFull) throw new Error('The database or disk is full.');
  device.stored.set(key, text);
}

export const storage = {
  getAllKeys: async () => [...device.stored.keys()],
  getItem: async (key) => read(key),
  multiGet: async (keys) => keys.map((key) => [key, read(key)]),
  setItem: async (key, text) => write(key, text),
  multiSet: async (pairs) => pairs.forEach(([key, text]) => write(key, text)),
  multiRemove: async (keys) => keys.forEach((key) => device.stored.delete(key)),
};

const feel = async (kind) => void device.felt.push(kind);

export const haptics = {
  NotificationFeedbackType: { Success: 'success', Warning: 'warning' },
  AndroidHaptics: { Virtual_Key: 'tick' },
  selectionAsync: () => feel('tick'),
  performAndroidHapticsAsync: feel,
  notificationAsync: feel,
};

export const keepAwake = {
  activate: async (tag) => void device.wakeLocks.add(tag),
  deactivate: async (tag) => void device.wakeLocks.delete(tag),
};

export const network = { getNetworkStateAsync: async () => device.network };

export const browser = {
  async openBrowserAsync(address) {
    if (!device.hasBrowser) throw new Error('No matching browser activity found.');
    device.openedPages.push(address);
  },
};
