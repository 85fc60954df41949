export const DATA_WARNING = {
  title: 'Your data lives only on this device',
  text: 'There is no account and no backup. Uninstalling the app deletes your logs, plans and photos.',
};
