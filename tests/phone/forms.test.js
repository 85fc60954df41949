import { screen } from 'expo-router/testing-library';
import { Platform } from 'react-native';
import { dayOf } from '@/utils/days';
import { basil } from '../browser/support/garden';
import {
  button,
  heading,
  openPicker,
  pick,
  press,
  pressAndroidBack,
  settle,
  startApp,
  stored,
  type,
} from './support/app';
import { device } from './support/device';

beforeEach(async () => {
  jest.setSystemTime(new Date(2026, 4, 20, 12, 0));
  await startApp('/', basil());
  await press('Water/Weigh Herbs');
});

describe('date and time pickers', () => {
  test('back-date an entry', async () => {
    type('Water amount', '300');
    await pick('Date', new Date(2026, 4, 17, 12, 0));
    await pick('Time', new Date(2025, 0, 15, 18, 45));
    await press('Save');
    expect(await stored('waterings')).toMatchObject([
      { at: new Date(2026, 4, 17, 18, 45).getTime() },
    ]);
  });

  test('open on the present, and offer no day after today', async () => {
    const date = await openPicker('Date');
    expect(date.mode).toBe('date');
    expect([date.value, date.maximumDate].map(dayOf)).toEqual(['2026-05-20', '2026-05-20']);
    const time = await openPicker('Time');
    expect(time.mode).toBe('time');
    expect([time.value.getHours(), time.value.getMinutes()]).toEqual([12, 0]);
  });

  test('a time later today is refused', async () => {
    type('Water amount', '300');
    await pick('Time', new Date(2025, 0, 15, 12, 30));
    expect(screen.getByRole('alert', { name: 'A log cannot be in the future.' })).toBeOnTheScreen();
    expect(button('Save')).toBeDisabled();
  });
});

describe('haptics', () => {
  beforeEach(() => void (device.felt = []));

  test('a press ticks, and a save confirms', async () => {
    type('Water amount', '300');
    await press('Save');
    expect(device.felt).toEqual(['tick', 'success']);
  });

  test('a "Water now" reading warns, but not the digits on the way to a heavier one', async () => {
    for (const text of ['8', '85', '850']) type('Weight before', text);
    await settle(2000);
    expect(device.felt).toEqual([]);

    type('Weight before', '790');
    await settle(2000);
    expect(device.felt).toEqual(['warning']);
  });
});

test('a failed write keeps the form open with "Not enough space"', async () => {
  type('Water amount', '300');
  device.isFull = true;
  await press('Save');
  expect(screen.getByText('Not enough space')).toBeOnTheScreen();
  expect(screen.getByLabelText('Water amount')).toHaveDisplayValue('300');
  expect(device.felt).not.toContain('success');
  expect(await stored('waterings')).toEqual([]);

  device.isFull = false;
  await press('Save');
  expect(screen).toHavePathname('/');
  expect(await stored('waterings')).toMatchObject([{ waterMl: 300 }]);
});

if (Platform.OS === 'android') {
  describe("Android's back button", () => {
    test('closes a sheet first, and then an untouched form', async () => {
      await press('Plant: Basil');
      expect(heading('Choose a plant')).toBeOnTheScreen();
      await pressAndroidBack();
      expect(heading('Choose a plant')).toBeNull();
      expect(screen).toHavePathname('/log/water');

      await pressAndroidBack();
      expect(screen).toHavePathname('/');
    });

    test('asks before it leaves an unsaved form', async () => {
      type('Water amount', '300');
      await pressAndroidBack();
      await press('Keep editing');
      expect(screen.getByLabelText('Water amount')).toHaveDisplayValue('300');

      await pressAndroidBack();
      await press('Discard');
      expect(screen).toHavePathname('/');
      expect(await stored('waterings')).toEqual([]);
    });
  });
}
