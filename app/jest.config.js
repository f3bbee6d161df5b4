const [nodeModules, ...others] = require('jest-expo/jest-preset').transformIgnorePatterns;

module.exports = {
  displayName: 'app',
  preset: 'jest-expo',
  setupFiles: ['./testing/deviceMocks.js'],
  setupFilesAfterEnv: ['./testing/eachTest.ts'],
  transformIgnorePatterns: [nodeModules.replace('(?!(', '(?!(uuid|@shopify/flash-list|'), ...others],
};
