import * as z from 'zod/mini';
import { LANGUAGES } from './i18n/languages';
import { defineRecord } from './storage/record';

export const APPEARANCES = ['system', 'light', 'dark'] as const;

export const preferencesRecord = defineRecord({
  key: 'preferences',
  scope: 'device',
  version: 1,
  schema: z.object({
    /** Null follows the system language. */
    language: z.nullable(z.enum(LANGUAGES)),
    appearance: z.enum(APPEARANCES),
  }),
  initialValue: { language: null, appearance: 'system' },
});
