import { Dirs, FileSystem } from 'react-native-file-access';

// One root for every copy of the student's data, so that sign-out can remove them all.
function getRoot(): string {
  return `${Dirs.CacheDir}/temporary`;
}

export async function removePath(path: string): Promise<void> {
  if (await FileSystem.exists(path)) await FileSystem.unlink(path);
}

/** Returns the path of an empty directory. Whatever it held before is deleted. */
export async function resetTemporaryDirectory(name: string): Promise<string> {
  const directory = `${getRoot()}/${name}`;
  await removePath(directory);
  await FileSystem.mkdir(directory);
  return directory;
}

export function removeTemporaryFiles(): Promise<void> {
  return removePath(getRoot());
}
