jest.mock('@nextbell/system-extensions', () => ({
  publishTimeline: jest.fn(async () => undefined),
  clearTimeline: jest.fn(async () => undefined),
  setCurrentScreen: jest.fn(),
  setFilterCriteria: jest.fn(async () => undefined),
}));
