jest.mock('@nextbell/arrival-alerts', () => ({ replaceAll: jest.fn(async () => undefined) }));
