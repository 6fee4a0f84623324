// Runs the app on React Native's own renderer, with the native device services. Vitest runs the rest.
module.exports = {
  preset: '@react-native/jest-preset',
  roots: ['test/phone'],
  resolver: './test/phone/support/resolver.js',
  setupFiles: ['./test/phone/support/setup.js'],
  testTimeout: 240_000,
  transformIgnorePatterns: [
    'node_modules/(?!@?react-native|@react-navigation|@gorhom|@notifee|@shopify|entities|react-freeze|standard-navigation)',
  ],
};
