import { Paths } from 'expo-file-system';
import { act, fireEvent, screen } from 'expo-router/testing-library';
import { AppState, Linking, Platform } from 'react-native';
import { DAY_MS, dayOf, HOUR_MS, instantOf, MINUTE_MS, timeOf } from '@/utils/days';
import { basil, NOW, steady } from '../browser/support/garden';
import { heading, pick, press, restartApp, settle, startApp, stored, type } from './support/app';
import { device, resetDevice } from './support/device';
import { standInForOutsideFiles } from './support/files';
import { tapNotification } from './support/notifications';

standInForOutsideFiles();
// The library notes on iOS that channels are Android's.
beforeEach(() => jest.spyOn(console, 'debug').mockImplementation(() => {}));

const at = (date, time) => instantOf(`2026-05-${date}`, time);
const reminderSwitch = () => screen.getByRole('switch', { name: 'Daily reminder' });

const scheduled = () =>
  [...device.notifications.values()]
    .map(
      ({ trigger, content }) =>
        `${dayOf(trigger.timestamp).slice(5)} ${timeOf(trigger.timestamp)} ${content.body}`,
    )
    .sort();

async function flipSwitch() {
  fireEvent.press(reminderSwitch());
  await settle();
}

async function comeToFront() {
  const { calls, results } = AppState.addEventListener.mock;
  const listening = calls.filter((_, index) => results[index].value.remove.mock.calls.length === 0);
  act(() => listening.forEach(([event, listener]) => event === 'change' && listener('active')));
  await settle();
}

/** Basil was watered at 09:00 on 17 May, and is dry at 21:00 on the 20th. It is 07:00 that day. */
async function startOn(path, settings = { wantsReminder: true }) {
  jest.setSystemTime(at(20, '07:00'));
  if (settings.wantsReminder) device.notificationStatus = 'granted';
  await startApp(path, {
    ...basil({ entries: steady((NOW - at(17, '09:00')) / DAY_MS) }),
    settings,
  });
}

const TODAY = '05-20 08:00 Water Basil.';

async function waterBasil() {
  await press('Water/Weigh Herbs');
  type('Water amount', '300');
  await press('Save');
}

test('it is off until asked for, and Settings says when the next one comes', async () => {
  await startOn('/settings', {});
  expect([scheduled(), device.notificationStatus]).toEqual([[], 'undetermined']);
  await flipSwitch();
  expect(reminderSwitch()).toBeChecked();
  expect(scheduled().slice(0, 3)).toEqual([
    TODAY,
    '05-21 08:00 Water Basil.',
    '05-23 08:00 Water Basil.',
  ]);
  expect(screen.getByText(/^Next: 20 May, 0?8:00.* Water Basil\.$/)).toBeOnTheScreen();

  await pick('Reminder time', new Date(at(20, '18:30')));
  await settle();
  expect(scheduled().filter((line) => !line.includes('18:30'))).toEqual([]);
  expect(scheduled()).toHaveLength(12);
  await flipSwitch();
  expect(scheduled()).toEqual([]);
});

test('a watering before today’s reminder takes it away, and Undo brings it back', async () => {
  await startOn('/');
  await waterBasil();
  expect(scheduled()[0]).toBe('05-23 08:00 Water Basil.');
  await press('Undo');
  expect(scheduled()[0]).toBe(TODAY);
});

test('archiving and deleting take a plant out of them', async () => {
  await startOn('/plant/Basil');
  await press('Archive');
  expect(scheduled()).toEqual([]);
  await press('Bring back');
  expect(scheduled()[0]).toBe(TODAY);
  await press('Edit');
  await press('Remove Basil');
  await press('Remove');
  expect(scheduled()).toEqual([]);
});

test('after a restore on a new phone, the switch is off until the system allows it', async () => {
  await startOn('/settings');
  await press('Save a copy');
  screen.unmount();
  resetDevice();
  Paths.document.list().forEach((item) => item.delete());
  await startApp('/settings');
  await press('Restore from a copy');
  await press(/^(Restore|Replace everything)$/);
  expect(await stored('plants')).toHaveLength(1);
  expect(reminderSwitch()).not.toBeChecked();
  expect(scheduled()).toEqual([]);
  await flipSwitch();
  expect(reminderSwitch()).toBeChecked();
  expect(scheduled()[0]).toBe(TODAY);
});

test('a refusal says how to allow them, and the switch follows the system', async () => {
  const openSettings = jest.spyOn(Linking, 'openSettings').mockResolvedValue();
  device.allowsNotifications = false;
  await startOn('/settings', {});
  await flipSwitch();
  expect(reminderSwitch()).not.toBeChecked();
  expect(screen.getByText(/Allow them in the phone’s settings/)).toBeOnTheScreen();
  await press('Open the phone’s settings');
  expect(openSettings).toHaveBeenCalled();

  device.notificationStatus = 'granted';
  await comeToFront();
  expect(reminderSwitch()).toBeChecked();
  expect(scheduled()[0]).toBe(TODAY);

  // Android can also block the one channel.
  if (Platform.OS === 'android') device.channel = { importance: 2 };
  else device.notificationStatus = 'denied';
  await comeToFront();
  expect(reminderSwitch()).not.toBeChecked();
  expect(scheduled()).toEqual([]);
});

test('a wish that was refused can be withdrawn', async () => {
  device.allowsNotifications = false;
  await startOn('/settings', {});
  await flipSwitch();
  await press('No reminder');
  device.notificationStatus = 'granted';
  await comeToFront();
  expect([screen.queryByText(/^Notifications are off/), scheduled()]).toEqual([null, []]);
});

test('opening the app clears the reminders that have come', async () => {
  await startOn('/');
  device.tray = [TODAY];
  await comeToFront();
  expect(device.tray).toEqual([]);
});

test('a failure to schedule fails no save, is shown in Settings, and is tried again', async () => {
  await startOn('/');
  device.beforeScheduling = () => Promise.reject(new Error('Too many alarms.'));
  await waterBasil();
  expect(screen.getByText('Basil: 300 ml logged')).toBeOnTheScreen();
  expect(scheduled()).not.toContain(TODAY);
  await press('Settings');
  expect(screen.getByText(/did not take the reminders/)).toBeOnTheScreen();
  device.beforeScheduling = async () => {};
  await settle(MINUTE_MS);
  expect(screen.getByText(/^Next: 23 May/)).toBeOnTheScreen();
});

test('no save waits for the schedule, and the last one wins', async () => {
  await startOn('/');
  const waiting = [];
  device.beforeScheduling = () => new Promise((resolve) => waiting.push(resolve));
  await waterBasil();
  await press('Undo');
  expect(screen.getByText('Undone')).toBeOnTheScreen();
  device.beforeScheduling = async () => {};
  waiting.forEach((resolve) => resolve());
  await settle();
  expect([scheduled()[0], scheduled().length]).toEqual([TODAY, 12]);
});

test('what changes no reminder schedules nothing, but coming to the front renews them', async () => {
  await startOn('/');
  await press(/^Last watering/);
  await settle(2 * MINUTE_MS);
  expect(device.notificationsTaken).toBe(12);
  await comeToFront();
  expect(device.notificationsTaken).toBe(24);
});

test('after travel they come at the same local time', async () => {
  await startOn('/');
  const instants = () => [...device.notifications.values()].map(({ trigger }) => trigger.timestamp);
  const atHome = instants();
  const offset = -new Date().getTimezoneOffset() * MINUTE_MS - 5 * HOUR_MS;
  const restore = moveToZone(offset);
  await comeToFront();
  restore();
  expect(instants().slice(0, 3)).toEqual(atHome.slice(0, 3).map((time) => time + 5 * HOUR_MS));
});

/** Jest cannot change its zone, so this shifts what `Date` reads and builds. */
function moveToZone(offset) {
  const HomeDate = Date;
  class AwayDate extends HomeDate {
    constructor(...parts) {
      super(parts.length > 1 ? HomeDate.UTC(...parts) - offset : (parts[0] ?? HomeDate.now()));
    }
    getTimezoneOffset = () => -offset / MINUTE_MS;
  }
  for (const part of ['FullYear', 'Month', 'Date', 'Hours', 'Minutes']) {
    AwayDate.prototype[`get${part}`] = function () {
      return new HomeDate(this.getTime() + offset)[`getUTC${part}`]();
    };
  }
  globalThis.Date = AwayDate;
  return () => void (globalThis.Date = HomeDate);
}

test('a tap opens Needs water once, also from a closed app', async () => {
  await startOn('/');
  act(tapNotification);
  await settle();
  expect(heading('Needs water')).toBeOnTheScreen();

  screen.unmount();
  tapNotification();
  await startApp();
  expect(heading('Needs water')).toBeOnTheScreen();
  await press('Back');
  expect(heading('Home Plant Care')).toBeOnTheScreen();
  await restartApp();
  expect(heading('Needs water')).toBeNull();
});

describe('the overview offers it', () => {
  const offer = () => screen.queryByText('Get a daily reminder?');

  test('from the day after the first watering, and once', async () => {
    await startApp('/', basil());
    await waterBasil();
    expect(offer()).toBeNull();
    jest.setSystemTime(NOW + DAY_MS);
    await comeToFront();
    await press('No reminder');
    await restartApp();
    expect([offer(), device.notificationStatus]).toEqual([null, 'undetermined']);
  });

  test.each([
    [true, /^Daily reminder on/, 12],
    [false, /^Allow them/, 0],
  ])('in one tap, where allowing is %j', async (allows, words, count) => {
    device.allowsNotifications = allows;
    await startOn('/', {});
    await press('Turn on');
    expect(screen.getByText(words)).toBeOnTheScreen();
    expect([offer(), scheduled().length]).toEqual([null, count]);
  });
});
