// Each native module is replaced by its library's own mock, where the library ships one.
require('react-native-gesture-handler/jestSetup');

jest.mock('@notifee/react-native', () => require('@notifee/react-native/jest-mock'));
jest.mock('@react-native-async-storage/async-storage', () =>
  require('@react-native-async-storage/async-storage/jest'),
);
jest.mock('@react-native-community/netinfo', () =>
  require('@react-native-community/netinfo/jest/netinfo-mock'),
);
jest.mock('react-native-device-info', () =>
  require('react-native-device-info/jest/react-native-device-info-mock'),
);
jest.mock('react-native-localize', () => require('react-native-localize/mock'));
jest.mock('react-native-permissions', () => require('react-native-permissions/mock'));
jest.mock(
  'react-native-safe-area-context',
  () => require('react-native-safe-area-context/jest/mock').default,
);

jest.mock('@react-native-community/geolocation', () => ({}));
jest.mock('@swan-io/react-native-browser', () => ({ openBrowser: jest.fn(async () => undefined) }));
jest.mock('react-native-background-fetch', () => ({
  configure: jest.fn(async () => 2),
  registerHeadlessTask: jest.fn(),
  finish: jest.fn(),
}));
jest.mock('react-native-bootsplash', () => ({ hide: jest.fn() }));
jest.mock('react-native-haptic-feedback', () => ({ trigger: jest.fn() }));
jest.mock('react-native-keychain', () => {
  const entries = new Map();
  return {
    ...jest.requireActual('react-native-keychain/lib/commonjs/enums'),
    setGenericPassword: async (username, password, { service }) =>
      entries.set(service, { username, password }),
    getGenericPassword: async ({ service }) => entries.get(service) ?? false,
    getAllGenericPasswordServices: async () => [...entries.keys()],
    resetGenericPassword: async ({ service }) => entries.delete(service),
  };
});
