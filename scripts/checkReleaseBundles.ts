// Builds both release bundles with Metro, compiles them with hermesc, and checks their contents.
import { execFileSync } from 'node:child_process';
import { mkdirSync, readFileSync, statSync } from 'node:fs';
import { relative } from 'node:path';
import logins from '../dev/logins.json';

const OUTPUT_DIRECTORY = 'build/bundles';
const HERMESC_PATH = `node_modules/hermes-compiler/hermesc/${process.platform === 'darwin' ? 'osx' : 'linux64'}-bin/hermesc`;

function buildBundle(platform: string, bundlePath: string): void {
  const bundleArguments = [
    '--platform',
    platform,
    '--dev',
    'false',
    '--minify',
    'false',
    '--entry-file',
    'index.js',
  ];
  const outputArguments = [
    '--bundle-output',
    bundlePath,
    '--sourcemap-output',
    `${bundlePath}.map`,
  ];
  execFileSync('npx', ['react-native', 'bundle', ...bundleArguments, ...outputArguments]);
  execFileSync(HERMESC_PATH, ['-O', '-w', '-emit-binary', '-out', `${bundlePath}.hbc`, bundlePath]);
}

function listDevelopmentContent(bundlePath: string): string[] {
  const { sources } = JSON.parse(readFileSync(`${bundlePath}.map`, 'utf8')) as {
    sources: string[];
  };
  const paths = sources.map(source => relative('.', source));
  if (!paths.includes('index.js')) throw new Error(`${bundlePath}.map does not list index.js`);
  const code = readFileSync(bundlePath, 'utf8');
  return [
    ...paths.filter(path => /^(bench|dev|functions|test)\/|^src\/.*\.test\./.test(path)),
    ...logins
      .filter(({ password }) => code.includes(password))
      .map(({ studentId }) => `the password of ${studentId}`),
  ];
}

mkdirSync(OUTPUT_DIRECTORY, { recursive: true });
for (const platform of ['android', 'ios']) {
  const bundlePath = `${OUTPUT_DIRECTORY}/${platform}.js`;
  buildBundle(platform, bundlePath);
  const developmentContent = listDevelopmentContent(bundlePath);
  if (developmentContent.length > 0)
    throw new Error(`${bundlePath} contains ${developmentContent.join(', ')}`);
  console.log(
    `${platform}: ${(statSync(`${bundlePath}.hbc`).size / 1e6).toFixed(1)} MB of bytecode`,
  );
}
