jest.mock('@nextbell/slideshow-encoder', () => ({
  encodeVideo: jest.fn(async () => undefined),
  getProgress: jest.fn(async () => 0),
}));
