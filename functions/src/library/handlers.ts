import type { Handler } from '../handler';

export const libraryHandlers: Handler[] = [];
