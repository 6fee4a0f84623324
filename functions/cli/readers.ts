import { feedReaders } from './feedReaders';
import { sisReaders } from './sisReaders';
import type { Reader } from './types';

export const readers: Record<string, Reader> = { ...sisReaders, ...feedReaders };
