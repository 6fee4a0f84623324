import type { PageCheck, Reader } from './types';

export const campusLifeReaders: Record<string, Reader> = {};

export const campusLifeChecks: Record<string, PageCheck> = {};
