import type { PageCheck, Reader } from './types';

export const timetableReaders: Record<string, Reader> = {};

export const timetableChecks: Record<string, PageCheck> = {};
