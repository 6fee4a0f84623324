jest.mock('@nextbell/app-switcher-privacy', () => ({ setContentHidden: jest.fn() }));
jest.mock('@sbaiahmed1/react-native-biometrics', () => ({
  authenticateWithOptions: jest.fn(async () => ({ success: false })),
  isSensorAvailable: jest.fn(async () => ({ available: false })),
}));
jest.mock('react-native-change-icon', () => ({
  changeIcon: jest.fn(async name => name),
  getIcon: jest.fn(async () => 'Default'),
}));
