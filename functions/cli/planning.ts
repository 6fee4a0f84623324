import type { PageCheck, Reader } from './types';

export const planningReaders: Record<string, Reader> = {};

export const planningChecks: Record<string, PageCheck> = {};
