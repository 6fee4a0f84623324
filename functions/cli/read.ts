import { isUtf8 } from 'node:buffer';
import { createReadStream } from 'node:fs';
import { AppError } from '@nextbell/contract';
import { getStreamAsBuffer, MaxBufferError } from 'get-stream';
import { decodeText, MAX_RESPONSE_BYTES } from '../src/http/httpClient';
import { readers } from './readers';
import type { SavedFile } from './types';

async function loadFile(path: string): Promise<SavedFile> {
  try {
    const body = await getStreamAsBuffer(createReadStream(path), { maxBuffer: MAX_RESPONSE_BYTES });
    return { path, body, text: decodeText(body) };
  } catch (error) {
    const reason =
      error instanceof MaxBufferError ? `it exceeds ${MAX_RESPONSE_BYTES} bytes` : String(error);
    throw new AppError('invalid-request', `Cannot read ${path}: ${reason}`);
  }
}

export async function readSavedFile(
  kind: string,
  paths: string[],
  warn: (message: string) => void,
): Promise<unknown> {
  const reader = new Map(Object.entries(readers)).get(kind.trim().toLowerCase());
  if (!reader) {
    throw new AppError(
      'invalid-request',
      `Unknown kind "${kind}"; expected one of ${Object.keys(readers).join(', ')}`,
    );
  }
  const [file, ...extraFiles] = await Promise.all(paths.map(loadFile));
  if (!file) throw new AppError('invalid-request', 'paths is empty');
  try {
    return await reader(file, { extraFiles, warn });
  } catch (error) {
    if (!(error instanceof AppError) || isUtf8(file.body)) throw error;
    throw new AppError(error.code, `${error.message} (${file.path} is not UTF-8 text)`);
  }
}
