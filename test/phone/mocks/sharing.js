jest.mock('react-native-share', () => ({ open: jest.fn(async () => ({ success: true })) }));
jest.mock('react-native-view-shot', () => ({ captureRef: jest.fn(async () => '') }));
jest.mock('@nextbell/device-calendar', () => ({
  openCalendar: jest.fn(async () => 'calendar-1'),
  listEvents: jest.fn(async () => []),
  applyChanges: jest.fn(async () => undefined),
}));
