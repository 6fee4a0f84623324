import { readFileSync } from 'node:fs';
import { join } from 'node:path';
import { readSavedFile } from '../../functions/cli/read';

/** Real saved responses belong to third parties, so they live outside the repository. */
export function getSamplePath(relativePath) {
  if (!process.env.SAMPLES_DIRECTORY) throw new Error('SAMPLES_DIRECTORY is not set');
  return join(process.env.SAMPLES_DIRECTORY, relativePath);
}

export function loadSampleJson(relativePath) {
  return JSON.parse(readFileSync(getSamplePath(relativePath), 'utf8'));
}

/** Runs `school read` on a sample and treats any warning as a failure. */
export function readSample(kind, ...relativePaths) {
  return readSavedFile(kind, relativePaths.map(getSamplePath), message => {
    throw new Error(message);
  });
}
