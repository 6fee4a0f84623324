import type { PageCheck, Reader } from './types';

export const recordsReaders: Record<string, Reader> = {};

export const recordsChecks: Record<string, PageCheck> = {};
