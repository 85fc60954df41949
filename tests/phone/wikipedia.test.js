import { screen } from 'expo-router/testing-library';
import { press, startApp } from './support/app';
import { device } from './support/device';

test.each([
  ['in airplane mode', { network: { isConnected: false, isInternetReachable: false } }],
  ['on Wi-Fi with no internet', { network: { isConnected: true, isInternetReachable: false } }],
  ['when the browser fails to open', { hasBrowser: false }],
])('acceptance 9: Wikipedia says "Needs connection" %s, and works later', async (_, fault) => {
  const { network, hasBrowser } = device;
  await startApp('/guide/monstera');
  Object.assign(device, fault);
  await press('Wikipedia');
  expect(screen.getByText('Needs connection')).toBeOnTheScreen();
  expect(device.openedPages).toEqual([]);

  Object.assign(device, { network, hasBrowser });
  await press('Wikipedia');
  expect(device.openedPages).toEqual(['https://en.wikipedia.org/wiki/Monstera_deliciosa']);
});
