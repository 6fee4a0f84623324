import type { PageCheck, Reader } from './types';

export const libraryReaders: Record<string, Reader> = {};

export const libraryChecks: Record<string, PageCheck> = {};
