import { parseArgs } from 'node:util';
import { getErrorCode } from '@nextbell/contract';
import { runCheck } from './check';
import { readSavedFile } from './read';
import { readers } from './readers';

const USAGE = `Usage:
  npm run -s school -- read <kind> <file> [<file>...]
  npm run school -- check [--settings <env file>]
Kinds: ${Object.keys(readers).join(', ')}`;

async function runCommand(): Promise<number> {
  const { positionals, values } = parseArgs({
    allowPositionals: true,
    options: { settings: { type: 'string' } },
  });
  const [command, kind, ...paths] = positionals;

  if (command === 'read' && kind && paths.length > 0) {
    console.log(JSON.stringify(await readSavedFile(kind, paths, console.error), null, 2));
    return 0;
  }
  if (command === 'check') {
    if (values.settings) process.loadEnvFile(values.settings);
    return (await runCheck(process.env)) ? 0 : 1;
  }
  console.error(USAGE);
  return 2;
}

runCommand().then(
  exitCode => {
    process.exitCode = exitCode;
  },
  (error: unknown) => {
    console.error(
      `${getErrorCode(error)}: ${error instanceof Error ? error.message : 'no message'}`,
    );
    process.exitCode = 1;
  },
);
