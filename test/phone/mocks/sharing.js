jest.mock('react-native-share', () => ({ open: jest.fn(async () => ({ success: true })) }));
jest.mock('react-native-view-shot', () => ({ captureRef: jest.fn(async () => '') }));
jest.mock('@nextbell/device-calendar', () => ({
  openCalendar: jest.fn(async () => 'calendar-1'),
  listEvents: jest.fn(async () => []),
  applyChanges: jest.fn(async () => undefined),
}));
jest.mock('react-native-file-access', () => ({
  Dirs: { CacheDir: '/cache', DocumentDir: '/documents' },
  FileSystem: {
    exists: jest.fn(async () => false),
    mkdir: jest.fn(),
    mv: jest.fn(),
    unlink: jest.fn(),
  },
}));
jest.mock('@react-native-camera-roll/camera-roll', () => ({
  CameraRoll: { saveAsset: jest.fn() },
}));
