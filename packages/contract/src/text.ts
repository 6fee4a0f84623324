import * as z from 'zod/mini';

/** School or city content: the Chinese original, and an English form where one exists. */
export const localizedTextSchema = z.object({ zh: z.string(), en: z.nullish(z.string()) });
export type LocalizedText = z.infer<typeof localizedTextSchema>;

/** Folds width, case, whitespace and 台/臺, for comparison only. */
export function normalizeText(text: string): string {
  return text.normalize('NFKC').toLowerCase().replace(/\s/g, '').replaceAll('台', '臺');
}
