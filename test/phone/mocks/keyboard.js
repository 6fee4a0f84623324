jest.mock('@nextbell/key-commands', () => ({
  setMenus: jest.fn(),
  onCommand: jest.fn(() => ({ remove: jest.fn() })),
}));
