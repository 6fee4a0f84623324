import type { Handler } from '../handler';

export const campusLifeHandlers: Handler[] = [];
