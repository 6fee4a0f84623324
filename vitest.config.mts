import { fileURLToPath } from 'node:url';
import { defineConfig } from 'vitest/config';

export default defineConfig({
  resolve: {
    // A feature's index.ts also exports components, and Node cannot parse React Native's Flow source.
    alias: {
      '@': fileURLToPath(new URL('./src', import.meta.url)),
      'react-native': 'react-native-web',
    },
    extensions: ['.web.js', '.tsx', '.ts', '.mjs', '.js', '.json'],
  },
  ssr: { resolve: { mainFields: ['module', 'main'] } },
  test: {
    server: { deps: { inline: [/@react-navigation|react-native-(?!web)/] } },
    setupFiles: ['test/support/configureFastCheck.ts'],
    // The default leaves one core idle, which is half of a two-core machine.
    maxWorkers: '100%',
    testTimeout: 60_000,
    hookTimeout: 60_000,
    expect: { poll: { timeout: 30_000 } },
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
