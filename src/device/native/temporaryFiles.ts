import { nanoid } from 'nanoid/non-secure';
import { Dirs, FileSystem } from 'react-native-file-access';
import { createDirectory, removePath, toFileUrl } from './files';

// One root for every copy of the student's data, so that sign-out can remove them all.
function getRoot(): string {
  return `${Dirs.CacheDir}/temporary`;
}

/** Returns the path of an empty directory. Whatever it held before is deleted. */
export async function resetTemporaryDirectory(name: string): Promise<string> {
  const directory = `${getRoot()}/${name}`;
  await removePath(directory);
  await FileSystem.mkdir(directory);
  return directory;
}

/** For a file that a library wrote to a directory of its own. Returns the file's new URL. */
export async function moveToTemporaryDirectory(uri: string, extension: string): Promise<string> {
  const directory = `${getRoot()}/picked`;
  const path = `${directory}/${nanoid()}.${extension}`;
  await createDirectory(directory);
  await FileSystem.mv(uri, path);
  return toFileUrl(path);
}

export function removeTemporaryFiles(): Promise<void> {
  return removePath(getRoot());
}
