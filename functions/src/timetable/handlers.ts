import type { Handler } from '../handler';

export const timetableHandlers: Handler[] = [];
