// Puts stand-ins in place of what only a phone has. Files use expo-file-system's own mock.
import { readdirSync } from 'node:fs';
import { dirname } from 'node:path';
import { Paths } from 'expo-file-system';
import { NOW } from '../browser/support/garden';
import { resetDevice } from './support/device';

const NOTIFICATION_MODULES = readdirSync(dirname(require.resolve('expo-notifications'))).flatMap(
  (file) => /^(\w+)\.native\.js$/.exec(file)?.[1] ?? [],
);

jest.mock('@/assets/guide/species.json', () => require('../fixtures/three-species.json'));
jest.mock('@react-native-async-storage/async-storage', () => require('./support/device').storage);
jest.mock('expo', () => ({ ...jest.requireActual('expo'), isRunningInExpoGo: () => false }));
jest.mock('expo-haptics', () => require('./support/device').haptics);
jest.doMock(
  `${dirname(require.resolve('expo-keep-awake'))}/ExpoKeepAwake`,
  () => require('./support/device').keepAwake,
);
jest.mock('expo-document-picker', () => require('./support/files').documentPicker);
jest.mock('expo-sharing', () => require('./support/files').sharing);
jest.mock('expo-network', () => require('./support/device').network);
jest.mock('expo-web-browser', () => require('./support/device').browser);
jest.mock('expo-image-picker', () => require('./support/images').picker);
jest.mock('expo-image-manipulator', () => require('./support/images').manipulator);
for (const name of NOTIFICATION_MODULES) {
  jest.doMock(`expo-notifications/build/${name}`, () => ({
    __esModule: true,
    default: require('./support/notifications').nativeModules[name] ?? {},
  }));
}
jest.mock('react-native-keyboard-controller', () =>
  require('react-native-keyboard-controller/jest'),
);
jest.mock('@gorhom/bottom-sheet', () => require('./support/widgets').bottomSheet);
jest.mock('@react-native-community/datetimepicker', () => require('./support/widgets').datePicker);

// What Hermes lacks, so that a library that calls it fails here too.
delete Array.prototype.toSorted;
delete Array.fromAsync;
delete Object.groupBy;
delete Map.groupBy;

// With an empty cache, the first test also has to compile the whole app.
jest.setTimeout(240_000);

let complaints;

beforeEach(() => {
  jest.useFakeTimers({ now: NOW });
  resetDevice();
  for (const item of [...Paths.document.list(), ...Paths.cache.list()]) item.delete();
  complaints = [];
  for (const level of ['warn', 'error']) {
    jest.spyOn(console, level).mockImplementation((...parts) => complaints.push(parts.join(' ')));
  }
});

afterEach(() => {
  if (complaints.length > 0) throw new Error(`The app complained:\n${complaints.join('\n')}`);
});
