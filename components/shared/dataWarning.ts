export const DATA_WARNING = {
  title: 'Your data lives only on this device',
  text: 'Uninstalling the app deletes your logs, plans and photos. To keep them, save a copy in Settings.',
};
