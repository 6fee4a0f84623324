jest.mock('@nextbell/text-translation', () => ({
  isModelDownloaded: jest.fn(async () => false),
  downloadModel: jest.fn(async () => undefined),
  getProgress: jest.fn(async () => 0),
  deleteModel: jest.fn(async () => undefined),
  translateText: jest.fn(async text => text),
}));
