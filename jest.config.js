const { transformIgnorePatterns } = require('jest-expo/jest-preset');

const shared = {
  resolver: 'react-native-worklets/jest/resolver',
  moduleNameMapper: { '^@/(.*)$': '<rootDir>/$1' },
  transformIgnorePatterns: transformIgnorePatterns.map((pattern) =>
    pattern.replace('(?!(', '(?!(react-redux|@reduxjs|immer|'),
  ),
};

// Code with no React Native in it runs once, in plain Node, where large gardens stay quick.
const logic = {
  displayName: 'logic',
  moduleNameMapper: shared.moduleNameMapper,
  testMatch: ['<rootDir>/tests/{rules,storage,store,guide,project}/**/*.test.js'],
};

const phone = (platform) => ({
  ...shared,
  displayName: platform,
  preset: `jest-expo/${platform}`,
  testMatch: ['<rootDir>/tests/phone/**/*.test.js'],
  setupFilesAfterEnv: ['<rootDir>/tests/phone/setup.js'],
});

module.exports = { projects: [logic, phone('ios'), phone('android')], testTimeout: 60_000 };
