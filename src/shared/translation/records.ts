import * as z from 'zod/mini';
import { defineRecord, type RecordDefinition } from '../storage/record';

/** Keyed by the original text. */
export type Translations = Record<string, string>;

/** Per language, originals and translations together. */
export const MAX_CACHE_CHARACTERS = 200_000;

const translationsSchema = z.record(z.string(), z.string());
const NO_TRANSLATIONS: Translations = {};

export const isTranslationEnabledRecord = defineRecord({
  key: 'isTranslationEnabled',
  scope: 'device',
  version: 1,
  schema: z.boolean(),
  initialValue: false,
});

function defineTranslationsRecord(key: string): RecordDefinition<Translations> {
  return { key, version: 1, schema: translationsSchema, initialValue: NO_TRANSLATIONS };
}

/** The names to show for the current term's courses that have no English name. */
export const translatedCourseNamesRecord = defineTranslationsRecord('translatedCourseNames');

export function getTranslationCacheRecord(language: string): RecordDefinition<Translations> {
  return defineTranslationsRecord(`translations/${language}`);
}

/** Evicts the oldest entries beyond `MAX_CACHE_CHARACTERS`. */
export function mergeTranslations(cached: Translations, added: Translations): Translations {
  const newestFirst = Object.entries({ ...cached, ...added }).reverse();
  const retained: [string, string][] = [];
  let characterCount = 0;
  for (const [original, translation] of newestFirst) {
    characterCount += original.length + translation.length;
    if (characterCount > MAX_CACHE_CHARACTERS) break;
    retained.push([original, translation]);
  }
  return Object.fromEntries(retained.reverse());
}
