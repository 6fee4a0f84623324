import { execFileSync } from 'node:child_process';
import { readdirSync, rmSync } from 'node:fs';
import { basename } from 'node:path';
import { difference } from 'es-toolkit';
import * as z from 'zod';
import { listNativeFiles, readText } from './files';

const OUTPUT_DIRECTORY = 'build/codegen';
const PLATFORMS = ['android', 'ios'] as const;

const platformsSchema = z.record(z.string(), z.unknown());
const configSchema = z.object({
  project: platformsSchema,
  dependencies: z.record(z.string(), z.object({ platforms: platformsSchema })),
});
const localModuleSchema = z.object({
  name: z.string(),
  codegenConfig: z.object({ name: z.string() }),
});

function runReactNative(...commandArguments: string[]): string {
  return execFileSync('npx', ['react-native', ...commandArguments], { encoding: 'utf8' });
}

function listLocalModules(): z.infer<typeof localModuleSchema>[] {
  return listNativeFiles(/^modules\/[^/]+\/package\.json$/).map(path =>
    localModuleSchema.parse(JSON.parse(readText(path))),
  );
}

export function checkAutolinking(): string[] {
  const { project, dependencies } = configSchema.parse(JSON.parse(runReactNative('config')));
  return PLATFORMS.flatMap(platform => {
    if (!project[platform]) return `react-native config finds no ${platform} project`;
    return listLocalModules()
      .filter(({ name }) => !dependencies[name]?.platforms[platform])
      .map(({ name }) => `${name} is not autolinked on ${platform}`);
  });
}

export function checkCodegen(): string[] {
  rmSync(OUTPUT_DIRECTORY, { recursive: true, force: true });
  runReactNative('codegen', '--platform', 'all', '--outputPath', OUTPUT_DIRECTORY);
  const generatedNames = readdirSync(OUTPUT_DIRECTORY, { recursive: true, encoding: 'utf8' }).map(
    path => basename(path),
  );
  const expectedNames = [
    ...listLocalModules().map(({ codegenConfig }) => `${codegenConfig.name}.h`),
    ...listNativeFiles(/\/src\/Native\w+\.ts$/).map(path => `${basename(path, '.ts')}Spec.java`),
  ];
  return difference(expectedNames, generatedNames).map(name => `Codegen did not generate ${name}`);
}
