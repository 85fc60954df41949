// Drives the real screens, as a grower would.
import { act, fireEvent, renderRouter, screen } from 'expo-router/testing-library';
import { DeviceEventEmitter, Platform } from 'react-native';
import { createStorageRepository } from '@/db/storageRepository';
import { gardenChanges } from '../../browser/support/garden';
import { device, storage } from './device';

/** Lets writes and navigation finish, on the fake clock. */
export const settle = (ms = 500) => act(() => jest.advanceTimersByTimeAsync(ms));

async function openRepository() {
  const repository = createStorageRepository(storage);
  await repository.open();
  return repository;
}

/** What a fresh start would read. */
export const stored = async (collection) => (await openRepository()).list(collection);

export async function startApp(path = '/', garden) {
  if (garden) await (await openRepository()).commit(() => gardenChanges(garden));
  renderRouter('app', { initialUrl: path });
  await settle();
}

export async function restartApp(path) {
  screen.unmount();
  await startApp(path);
}

export const button = (name) => screen.getByRole('button', { name });
export const heading = (name) => screen.queryByRole('heading', { name });

export async function press(name) {
  fireEvent.press(button(name));
  await settle();
}

export const type = (label, text) => fireEvent.changeText(screen.getByLabelText(label), text);

export async function pressAndroidBack() {
  act(() => DeviceEventEmitter.emit('hardwareBackPress'));
  await settle();
}

/** The props of a date or time picker: iOS draws it in the form, and Android opens a dialog. */
export async function openPicker(label) {
  if (Platform.OS === 'ios') return screen.getByLabelText(label).props;
  await press(new RegExp(`^${label}: `));
  return device.androidDatePicker;
}

export async function pick(label, date) {
  const { onValueChange } = await openPicker(label);
  await act(async () => onValueChange({ nativeEvent: { timestamp: date.getTime() } }, date));
}
