import { spawnSync } from 'node:child_process';
import { join } from 'node:path';

test('lint refuses the push calls of expo-notifications, by any way in', () => {
  const lines = [
    "export { getExpoPushTokenAsync } from 'expo-notifications';",
    "export { getDevicePushTokenAsync } from 'expo-notifications';",
    "export { subscribeToTopicAsync } from 'expo-notifications';",
    "export * as all from 'expo-notifications';",
    "export { addPushTokenListener } from 'expo-notifications/build/TokenEmitter';",
    "export { scheduleNotificationAsync } from 'expo-notifications';",
  ];
  const { stdout } = spawnSync(
    process.execPath,
    ['node_modules/eslint/bin/eslint.js', '--stdin', '--stdin-filename', 'db/a.ts', '-f', 'json'],
    { cwd: join(__dirname, '../..'), encoding: 'utf8', input: lines.join('\n') },
  );
  const refused = JSON.parse(stdout)[0].messages.filter(
    ({ ruleId }) => ruleId === 'no-restricted-imports',
  );
  expect(refused.map(({ line }) => line)).toEqual([1, 2, 3, 4, 5]);
});
