const { readdirSync } = require('node:fs');

// Runs the app on React Native's own renderer, with the native device services. Vitest runs the rest.
module.exports = {
  preset: '@react-native/jest-preset',
  roots: ['test/phone'],
  resolver: './test/phone/support/resolver.js',
  setupFiles: readdirSync('test/phone/mocks').map(name => `./test/phone/mocks/${name}`),
  // The two whole-app tests would otherwise transform the same modules at the same time.
  maxWorkers: 1,
  testTimeout: 900_000,
  transformIgnorePatterns: [
    'node_modules/(?!@?react-native|@react-navigation|@gorhom|@notifee|entities|nanoid|react-freeze|standard-navigation)',
  ],
};
