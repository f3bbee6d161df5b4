// The other app tests resolve modules as iOS. This project resolves them as Android, with that system's own components.
const SCRIPTS = '\\.[jt]sx?$';
const [babelJest, babel] = require('jest-expo/jest-preset').transform[SCRIPTS];

module.exports = {
  ...require('./jest.config'),
  displayName: 'android',
  preset: 'jest-expo/android',
  // Unlike the default preset, Android's does not find Expo's Babel preset in a project with no Babel config.
  transform: { [SCRIPTS]: [babelJest, { ...babel, caller: { ...babel.caller, platform: 'android' } }] },
  testMatch: ['<rootDir>/navigation/everyScreen.test.tsx'],
};
