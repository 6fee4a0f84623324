import type { Handler } from '../handler';

export const planningHandlers: Handler[] = [];
