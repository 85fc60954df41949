const { defineConfig } = require('eslint/config');
const expo = require('eslint-config-expo/flat');
const globals = require('globals');

// A folder imports only from layers after its own. `db` and `rules` share a layer.
const layers = [
  ['app'],
  ['components'],
  ['hooks'],
  ['redux'],
  ['db', 'rules'],
  ['utils'],
  ['types'],
];

const layerZones = layers.flatMap((layer, depth) =>
  layer.map((folder) => ({
    target: folder,
    from: [...layers.slice(0, depth + 1).flat(), 'bench', 'tests'].filter(
      (from) => from !== folder,
    ),
    message: 'Imports run one way: see docs/architecture.md.',
  })),
);

const basicPartZones = [
  { from: 'components', except: ['./ui'] },
  { from: 'rules', except: ['./input'] },
  { from: ['hooks', 'redux', 'db', 'types'] },
].map((zone) => ({
  ...zone,
  target: 'components/ui',
  message: 'A part that knows the store or plants belongs in components/shared.',
}));

// Any call that is not known to be local may reach a push service.
const noPush = {
  paths: [
    {
      name: 'expo-notifications',
      allowImportNames: [
        'addNotificationResponseReceivedListener',
        'AndroidImportance',
        'cancelScheduledNotificationAsync',
        'clearLastNotificationResponse',
        'dismissAllNotificationsAsync',
        'getAllScheduledNotificationsAsync',
        'getLastNotificationResponse',
        'getPermissionsAsync',
        'requestPermissionsAsync',
        'SchedulableTriggerInputTypes',
        'scheduleNotificationAsync',
        'setNotificationChannelAsync',
      ],
      message: 'Notifications are local only.',
    },
  ],
  patterns: ['expo-notifications/*'],
};

const zones = [...layerZones, ...basicPartZones];

module.exports = defineConfig([
  { ignores: ['dist', 'dist-phone', '.expo', 'android', 'ios', 'expo-env.d.ts'] },
  expo,
  {
    settings: { 'import/resolver': { typescript: true } },
    rules: {
      'import/no-restricted-paths': ['error', { basePath: __dirname, zones }],
      'import/order': [
        'error',
        {
          groups: ['builtin', 'external', 'internal', 'parent', 'sibling'],
          alphabetize: { order: 'asc', caseInsensitive: true },
        },
      ],
    },
  },
  {
    files: layers.flat().map((folder) => `${folder}/**`),
    rules: {
      'no-restricted-imports': ['error', noPush],
      // The compiler refuses what else Hermes lacks: see tsconfig.json.
      'no-restricted-properties': [
        'error',
        { property: 'toSorted', message: 'Hermes lacks it. Sort a copy.' },
      ],
      'no-restricted-globals': [
        'error',
        ...['crypto', 'Worker'].map((name) => ({ name, message: 'Hermes lacks it.' })),
      ],
    },
  },
  {
    files: ['rules/**'],
    rules: {
      'no-restricted-imports': [
        'error',
        { patterns: ['react*', 'expo*', '@react*', '@reduxjs/*'] },
      ],
      'no-restricted-syntax': [
        'error',
        {
          selector:
            "CallExpression[callee.object.name='Date'][callee.property.name='now'], NewExpression[callee.name='Date'][arguments.length=0]",
          message: 'Rules take the time as an argument.',
        },
      ],
    },
  },
  {
    files: ['hooks/**'],
    rules: {
      'no-restricted-exports': ['error', { restrictedNamedExportsPattern: '^(?!use[A-Z])[a-z]' }],
    },
  },
  {
    files: ['*.js', '{bench,plugins,scripts,tests}/**'],
    languageOptions: { globals: { ...globals.node, ...globals.jest } },
  },
]);
