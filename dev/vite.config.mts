import { resolve } from 'node:path';
import { transformAsync } from '@babel/core';
import react from '@vitejs/plugin-react';
import { defineConfig, type Plugin } from 'vite';

// Libraries ship their own `.web` files; the app has none.
const extensions = ['.web.tsx', '.web.ts', '.web.js', '.tsx', '.ts', '.mjs', '.js', '.json'];
// Some React Native libraries ship JSX in .js files.
const moduleTypes = { '.js': 'jsx' } as const;
// Matches WEB_URL in environment.ts.
const server = { host: '127.0.0.1', port: 5173, strictPort: true };

const sourceDirectory = resolve(import.meta.dirname, '../src');

/** Excludes the language packs, of which launch loads one. */
function isAppModule(path: string): boolean {
  return path.startsWith(sourceDirectory) && !path.includes('/locales/');
}

const workletsPlugin: Plugin = {
  name: 'worklets',
  transform: {
    filter: {
      id: { include: /\.[jt]sx?$/, exclude: /\.vite\/deps/ },
      code: /['"]worklet['"]|react-native-(reanimated|gesture-handler)/,
    },
    async handler(code, filename) {
      const result = await transformAsync(code, {
        filename,
        babelrc: false,
        configFile: false,
        sourceMaps: true,
        parserOpts: { plugins: filename.endsWith('.ts') ? ['typescript'] : ['jsx', 'typescript'] },
        plugins: ['react-native-worklets/plugin'],
      });
      return result?.code ? { code: result.code, map: result.map } : null;
    },
  },
};

export default defineConfig(({ mode }) => ({
  root: import.meta.dirname,
  plugins: [react(), workletsPlugin],
  define: { __DEV__: String(mode !== 'production'), global: 'globalThis' },
  resolve: {
    extensions,
    tsconfigPaths: true,
    alias: [{ find: /^react-native$/, replacement: 'react-native-web' }],
  },
  optimizeDeps: {
    rolldownOptions: { resolve: { extensions }, moduleTypes, plugins: [workletsPlugin] },
  },
  build: {
    rolldownOptions: {
      moduleTypes,
      input: ['index.html', 'preview.html'].map(page => resolve(import.meta.dirname, page)),
      output: {
        // As on a phone, code arrives in bundles and each module is evaluated on first use.
        strictExecutionOrder: true,
        codeSplitting: {
          groups: [
            // The preview frame's style sheet must not reach the app.
            {
              name: 'launch',
              tags: ['$initial'],
              test: (path: string) => !path.includes('/dev/preview'),
            },
            { name: 'app', test: isAppModule },
          ],
        },
      },
    },
  },
  server,
  preview: server,
}));
