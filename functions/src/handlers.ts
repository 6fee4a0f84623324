import { authHandlers } from './auth/handlers';
import { feedHandlers } from './feeds/handlers';
import type { Handler } from './handler';
import { sisHandlers } from './sis/handlers';

export const handlers: Handler[] = [...authHandlers, ...sisHandlers, ...feedHandlers];
