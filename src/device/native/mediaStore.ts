import { AppError } from '@nextbell/contract';
import { nanoid } from 'nanoid/non-secure';
import { Dirs, FileSystem } from 'react-native-file-access';
import type { MediaStore } from '../media';
import { createDirectory, removePath, toFileUrl } from './files';
import { removeTemporaryFiles } from './temporaryFiles';

function getDirectory(): string {
  return `${Dirs.DocumentDir}/media`;
}

function getPath(id: string): string {
  return `${getDirectory()}/${id}`;
}

export const mediaStore: MediaStore = {
  async save(source) {
    const id = `${nanoid()}.${source.extension}`;
    try {
      await createDirectory(getDirectory());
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
    return format === 'uri' ? toFileUrl(path) : FileSystem.readFile(path, 'base64');
  },

  remove: id => removePath(getPath(id)),

  async clear() {
    await Promise.all([removePath(getDirectory()), removeTemporaryFiles()]);
  },
};
