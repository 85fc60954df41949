// A closed page cannot show a notification without a server.
export const hasNotifications = false;
export const mayNotify = async () => false;
export const askToNotify = mayNotify;
export const replaceNotifications = async () => {};
export const watchNotificationTaps = () => () => {};
export const clearShownNotifications = async () => {};
