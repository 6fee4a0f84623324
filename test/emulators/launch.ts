// Usage: tsx test/emulators/launch.ts "<command>"
// Runs <command> while the Firebase emulators are up, and exits with its exit code.
import { spawn, spawnSync } from 'node:child_process';
import { writeFileSync } from 'node:fs';
import { PROJECT_ID, SCHOOL_URL } from '../../dev/environment';
import { createFunctionSettings, FUNCTION_SECRETS } from '../../dev/functionSettings';

const PINNED_CLI = 'firebase-tools@14.27.0';

function writeEnvFile(path: string, values: Record<string, string>): void {
  const lines = Object.entries(values).map(([name, value]) => `${name}='${value}'\n`);
  writeFileSync(path, lines.join(''));
}

// The emulator reads these two files; a deployment ignores them.
writeEnvFile('functions/.env.local', createFunctionSettings(SCHOOL_URL));
writeEnvFile('functions/.secret.local', FUNCTION_SECRETS);

const env = {
  ...process.env,
  METADATA_SERVER_DETECTION: 'none',
  NO_UPDATE_NOTIFIER: '1',
  // Discovers functions through a file instead of a random port.
  FIREBASE_FUNCTIONS_DISCOVERY_OUTPUT_PATH: 'true',
  FUNCTIONS_DISCOVERY_TIMEOUT: '60',
};
const command = process.argv.slice(2).join(' ');
const cliArguments = [
  'emulators:exec',
  '--project',
  PROJECT_ID,
  '--only',
  'auth,firestore,functions',
  '--log-verbosity',
  'QUIET',
  command,
];
const isCliOnPath = spawnSync('firebase', ['--version'], { env }).status === 0;

// SIGINT reaches the CLI too; wait for its clean shutdown.
process.on('SIGINT', () => undefined);
const cli = isCliOnPath
  ? spawn('firebase', cliArguments, { env, stdio: 'inherit' })
  : spawn('npx', ['--yes', PINNED_CLI, ...cliArguments], { env, stdio: 'inherit' });
cli.on('exit', exitCode => process.exit(exitCode ?? 1));
