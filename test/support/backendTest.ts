import { test as baseTest } from 'vitest';
import { startBackend } from './backend';

/** Vitest's `test` with a `backend` fixture: the real handlers and a new mock school. */
export const test = baseTest.extend({
  backend: async ({}, provide) => {
    const backend = await startBackend();
    await provide(backend);
    await backend.close();
  },
});
