import { AppError } from '@nextbell/contract';
import { nanoid } from 'nanoid/non-secure';
import { Dirs, FileSystem } from 'react-native-file-access';
import type { MediaStore } from '../media';
import { removePath, removeTemporaryFiles } from './temporaryFiles';

function getDirectory(): string {
  return `${Dirs.DocumentDir}/media`;
}

function getPath(id: string): string {
  return `${getDirectory()}/${id}`;
}

async function createDirectory(): Promise<void> {
  try {
    await FileSystem.mkdir(getDirectory());
  } catch (error) {
    // On Android, mkdir rejects if the directory exists.
    if (!(await FileSystem.exists(getDirectory()))) throw error;
  }
}

export const mediaStore: MediaStore = {
  async save(source) {
    const id = `${nanoid()}.${source.extension}`;
    try {
      await createDirectory();
      if ('uri' in source) await FileSystem.cp(source.uri, getPath(id));
      else await FileSystem.writeFile(getPath(id), source.base64, 'base64');
    } catch {
      // A full disk leaves a partial file.
      await removePath(getPath(id));
      throw new AppError('storage-failed', `Writing media file ${id} failed`);
    }
    return id;
  },

  async get(id, format = 'uri') {
    const path = getPath(id);
    if (!(await FileSystem.exists(path))) return null;
    return format === 'uri' ? encodeURI(`file://${path}`) : FileSystem.readFile(path, 'base64');
  },

  remove: id => removePath(getPath(id)),

  async clear() {
    await Promise.all([removePath(getDirectory()), removeTemporaryFiles()]);
  },
};
