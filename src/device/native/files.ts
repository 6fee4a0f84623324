import { FileSystem } from 'react-native-file-access';

export async function removePath(path: string): Promise<void> {
  if (await FileSystem.exists(path)) await FileSystem.unlink(path);
}

export async function createDirectory(path: string): Promise<void> {
  try {
    await FileSystem.mkdir(path);
  } catch (error) {
    // On Android, mkdir rejects if the directory exists.
    if (!(await FileSystem.exists(path))) throw error;
  }
}

export function toFileUrl(path: string): string {
  return `file://${encodeURI(path)}`;
}
