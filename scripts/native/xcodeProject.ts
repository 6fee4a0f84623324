import { existsSync } from 'node:fs';
import { join } from 'node:path';
import { parse } from '@bacons/xcode/json';
import { difference } from 'es-toolkit';
import * as z from 'zod';
import { listNativeFiles, readText } from './files';

const PROJECT_PATH = 'ios/Nextbell.xcodeproj/project.pbxproj';

const idListSchema = z.array(z.string()).default([]);
const objectSchema = z.object({
  path: z.string().default(''),
  sourceTree: z.string().optional(),
  fileRef: z.string().default(''),
  mainGroup: z.string().default(''),
  children: idListSchema,
  targets: idListSchema,
  buildPhases: idListSchema,
  files: idListSchema,
  buildSettings: z
    .object({ INFOPLIST_FILE: z.string(), CODE_SIGN_ENTITLEMENTS: z.string() })
    .partial()
    .default({}),
});
const projectSchema = z.object({
  rootObject: z.string(),
  objects: z.record(z.string(), objectSchema),
});

export function checkXcodeProject(): string[] {
  const { rootObject, objects } = projectSchema.parse(parse(readText(PROJECT_PATH)));

  function getObject(id: string): z.infer<typeof objectSchema> {
    const object = objects[id];
    if (!object) throw new Error(`${PROJECT_PATH} refers to the undefined object ${id}`);
    return object;
  }

  /** Skips SDK files and build products, which are not in the repository. */
  function listPathEntries(id: string, parentPath: string): [id: string, path: string][] {
    const { path, sourceTree, children } = getObject(id);
    if (sourceTree !== '<group>' && sourceTree !== 'SOURCE_ROOT') return [];
    const fullPath = join(sourceTree === 'SOURCE_ROOT' ? 'ios' : parentPath, path);
    return [[id, fullPath], ...children.flatMap(childId => listPathEntries(childId, fullPath))];
  }

  const { mainGroup, targets } = getObject(rootObject);
  const pathById = new Map(listPathEntries(mainGroup, 'ios'));
  const settingPaths = Object.values(objects)
    .flatMap(({ buildSettings }) => Object.values(buildSettings))
    .map(path => join('ios', path));
  const builtPaths = targets
    .flatMap(id => getObject(id).buildPhases)
    .flatMap(id => getObject(id).files)
    .flatMap(id => pathById.get(getObject(id).fileRef) ?? []);
  const sourcePaths = listNativeFiles(/^ios\/.*\.(swift|mm?|storyboard|xcstrings|xcprivacy)$/);

  return [
    ...[...pathById.values(), ...settingPaths]
      .filter(path => !path.startsWith('ios/Pods') && !existsSync(path))
      .map(path => `${path} is in the project but does not exist`),
    ...difference(sourcePaths, builtPaths).map(path => `${path} belongs to no target`),
  ];
}
