import { sisChecks } from './sisChecks';
import type { PageCheck } from './types';

export const pageChecks: Record<string, PageCheck> = { ...sisChecks };
