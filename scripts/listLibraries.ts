// Writes the list of libraries that the licences screen shows. Run it after changing dependencies.
import { readFileSync, writeFileSync } from 'node:fs';

const OUTPUT_PATH = 'src/features/settings/data/libraries.json';

interface Manifest {
  license?: string;
  dependencies?: Record<string, string>;
}

function readManifest(directory: string): Manifest {
  return JSON.parse(readFileSync(`${directory}/package.json`, 'utf8')) as Manifest;
}

function readLicense(name: string): string {
  const { license } = readManifest(`node_modules/${name}`);
  if (!license) throw new Error(`Package ${name} declares no license`);
  return license;
}

const names = Object.keys(readManifest('.').dependencies ?? {}).filter(
  name => !name.startsWith('@nextbell/'),
);
const licenseByName = Object.fromEntries(names.map(name => [name, readLicense(name)]));
writeFileSync(OUTPUT_PATH, `${JSON.stringify(licenseByName, null, 2)}\n`);
