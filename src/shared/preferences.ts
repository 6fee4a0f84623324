import * as z from 'zod/mini';
import { THEME_COLORS } from './design-system/tokens';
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
    themeColor: z._default(z.enum(THEME_COLORS), 'green'),
  }),
  initialValue: { language: null, appearance: 'system', themeColor: 'green' },
});
