import { fileURLToPath } from 'node:url';
import { defineConfig } from 'vitest/config';

export default defineConfig({
  resolve: { alias: { '@': fileURLToPath(new URL('./src', import.meta.url)) } },
  test: {
    setupFiles: ['test/support/configureFastCheck.ts'],
    testTimeout: 60_000,
    hookTimeout: 60_000,
    projects: [
      {
        extends: true,
        test: { name: 'unit', include: ['{src,packages,functions,dev}/**/*.test.ts'] },
      },
      {
        extends: true,
        test: { name: 'rules', include: ['test/rules/*.test.ts'], fileParallelism: false },
      },
      { extends: true, test: { name: 'samples', include: ['test/samples/*.test.ts'] } },
    ],
  },
});
