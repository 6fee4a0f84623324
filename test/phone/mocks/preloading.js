// Preloading would outlast a test and import modules after Jest's teardown.
jest.mock('@/shared/runtime/lazyComponent', () => ({
  ...jest.requireActual('@/shared/runtime/lazyComponent'),
  preloadLazyComponents: async () => undefined,
}));
